import { useEffect, useRef, useState, type WheelEvent } from "react";
import {
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewStyle
} from "react-native";
import { DOUBLE_TAP_MS, useDoubleTapGuard } from "@/components/ui/doubleTap";
import { useStableCallback } from "@/components/ui/useStableCallback";
import { rowAtPoint, rowFrame, type ListShape } from "@/logic/contacts/listLayout";
import type { DateSection } from "@/logic/contacts/listOrder";
import { TICK_LANE_WIDTH } from "./ContactRow";
import type { Ticks } from "./useTicks";

interface TickLaneProps {
  shape: ListShape;
  /** How much of the list's header is in view, which the lane must not cover. */
  top: number;
  scrollOffset: () => number;
  scrollTo: (offset: number) => void;
  ticks: Ticks;
  onHeading: (section: DateSection) => void;
}

interface Drag {
  /** The list's top edge on the screen, and the finger's distance below it. */
  listTop: number;
  y: number;
  startY: number;
  row: number;
  extendTo: (row: number) => void;
  takeBack: () => void;
}

/** How near an edge, in points, the list starts to scroll. */
const EDGE = 48;
/** In points a millisecond, at the very edge. */
const TOP_SPEED = 1;
const LONGEST_FRAME_MS = 100;
/** A finger that has moved less than this is tapping. */
const TAP_SLOP = 10;

/**
 * Takes the touches on the ticks: a tap flips one, and a drag flips a range. It lies over the list
 * rather than in it, so that the list can't take the drag, nor drop the row on which it began.
 */
export function TickLane({ shape, top, scrollOffset, scrollTo, ticks, onHeading }: TickLaneProps) {
  const { view, isWaiting, takeTap } = useDoubleTapGuard({ repeatable: true });
  const drag = useRef<Drag>(undefined);
  const lastTap = useRef({ spot: "", time: 0 });
  const [isDragging, setIsDragging] = useState(false);
  const [height, setHeight] = useState(0);
  const lastRow = rowFrame(shape, shape.rowCount - 1);
  const contentEnd = lastRow.offset + lastRow.length;

  function follow() {
    const now = drag.current;
    if (!now) return;
    const y = Math.max(0, Math.min(now.y, height - 1));
    const { index } = rowAtPoint(shape, scrollOffset() + y);
    if (index === now.row) return;
    now.row = index;
    now.extendTo(index);
  }

  const scrollNearEdge = useStableCallback((elapsed: number) => {
    if (!drag.current) return;
    const { y, startY } = drag.current;
    const nearness = (distance: number) => Math.max(0, Math.min(1 - distance / EDGE, 1));
    const pull = y < startY ? -nearness(y) : nearness(height - y);
    if (pull === 0) return;
    const offset = scrollOffset() + pull * TOP_SPEED * elapsed;
    scrollTo(Math.max(0, Math.min(offset, contentEnd - height)));
    follow();
  });

  useEffect(() => {
    if (!isDragging) return;
    let lastTime: number | undefined;
    let frame = requestAnimationFrame(function step(time) {
      scrollNearEdge(Math.min(time - (lastTime ?? time), LONGEST_FRAME_MS));
      lastTime = time;
      frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [isDragging, scrollNearEdge]);

  function start(event: GestureResponderEvent) {
    if (isWaiting || !takeTap(event)) return;
    const { nativeEvent } = event;
    // On Android `locationY` goes wrong once the finger leaves the lane, so it is read only here.
    const y = top + nativeEvent.locationY;
    if (scrollOffset() + y > contentEnd) return;
    const { index, section } = rowAtPoint(shape, scrollOffset() + y);
    const tap = { spot: section?.title ?? String(index), time: nativeEvent.timestamp };
    const { spot, time } = lastTap.current;
    if (tap.spot === spot && tap.time - time < DOUBLE_TAP_MS) return;
    lastTap.current = tap;
    if (section) return onHeading(section);
    const range = ticks.toggle(index);
    drag.current = { listTop: nativeEvent.pageY - y, y, startY: y, row: index, ...range };
  }

  function move({ nativeEvent }: GestureResponderEvent) {
    const now = drag.current;
    if (!now) return;
    now.y = nativeEvent.pageY - now.listTop;
    if (!isDragging && Math.abs(now.y - now.startY) < TAP_SLOP) return;
    setIsDragging(true);
    follow();
  }

  function stop() {
    drag.current = undefined;
    setIsDragging(false);
  }

  // The system has taken the touch, as for Android's back swipe, which starts at this edge.
  function cancel() {
    drag.current?.takeBack();
    stop();
  }

  const wheel = Platform.select({
    web: { onWheel: (event: WheelEvent) => scrollTo(Math.max(0, scrollOffset() + event.deltaY)) }
  });

  return (
    <View
      ref={view}
      aria-hidden
      testID="tick-lane"
      {...wheel}
      onLayout={({ nativeEvent }) => setHeight(top + nativeEvent.layout.height)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={start}
      onResponderMove={move}
      onResponderRelease={stop}
      onResponderTerminate={cancel}
      style={[styles.lane, holdsTouch, { top }]}
    />
  );
}

const holdsTouch = Platform.select({
  web: { touchAction: "none", cursor: "pointer", userSelect: "none" } as ViewStyle
});

const styles = StyleSheet.create({
  lane: { position: "absolute", bottom: 0, start: 0, width: TICK_LANE_WIDTH }
});
