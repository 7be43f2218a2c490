import { useEffect, type RefObject } from "react";
import type { FlatList } from "react-native-gesture-handler";
import type { TreeRow } from "@/logic/tags/treeRows";
import { aimOnScreen, type DragValues } from "./dragValues";

/** How near an edge, in points, the list starts to scroll. */
const EDGE = 32;
/** In points a millisecond, at the very edge. */
const TOP_SPEED = 0.8;
const LONGEST_FRAME_MS = 100;

/**
 * Scrolls while a tag is dragged towards an edge and held there. The list's own edge scrolling is
 * off, because it lurches whenever a row is grabbed after scrolling.
 */
export function useEdgeScroll(
  listRef: RefObject<FlatList<TreeRow> | null>,
  values: DragValues | undefined,
  isDragging: boolean
) {
  useEffect(() => {
    if (!values || !isDragging) return;
    let offset = values.scrollOffset.get();
    let lastTime: number | undefined;

    let frame = requestAnimationFrame(function step(time) {
      const elapsed = Math.min(time - (lastTime ?? time), LONGEST_FRAME_MS);
      const end = Math.max(0, values.scrollViewSize.get() - values.containerSize.get());
      const next = Math.max(0, Math.min(offset + pull(values) * TOP_SPEED * elapsed, end));
      if (next !== offset) listRef.current?.scrollToOffset({ offset: next, animated: false });
      [offset, lastTime] = [next, time];
      frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [listRef, values, isDragging]);
}

/** From -1 at the top edge to 1 at the bottom. Merely grabbing a row near an edge scrolls nothing. */
function pull(values: DragValues): number {
  if (!values.isDraggingCell.get()) return 0;
  const aim = aimOnScreen(values);
  const moved = values.touchTranslate.get();
  const nearness = (distance: number) => Math.max(0, 1 - distance / EDGE);
  if (moved < 0) return -nearness(aim);
  return moved > 0 ? nearness(values.containerSize.get() - aim) : 0;
}
