import {
  Platform,
  StyleSheet,
  View,
  type PointerEvent,
  type ViewProps,
  type ViewStyle
} from "react-native";
import { TOUCH_TARGET } from "@/constants/tokens";
import { Glyph } from "./Glyph";

interface DragHandleProps {
  /** The draggable list's `drag`. */
  onGrab: () => void;
  testID?: string;
}

// Without this a browser scrolls the list under a finger instead of reporting its moves.
const holdsTouch = Platform.select({
  web: { touchAction: "none", cursor: "grab", userSelect: "none" } as unknown as ViewStyle
});

/**
 * A browser sends a drag's events to the element that was pressed. A long list unmounts that row
 * once it has scrolled far away, and would then never hear the finger lift.
 */
function handPointerToList({ currentTarget, nativeEvent }: PointerEvent) {
  let list = currentTarget as unknown as HTMLElement | null;
  while (list && getComputedStyle(list).overflowY !== "auto") list = list.parentElement;
  list?.setPointerCapture(nativeEvent.pointerId);
}

/** Hidden from screen readers and the keyboard, which reorder through the row's menu. */
export function DragHandle({ onGrab, testID }: DragHandleProps) {
  const grabbing = Platform.select<ViewProps>({
    // In a browser, a responder whose row is redrawn by the drop would swallow the next touch.
    web: {
      onPointerDown(event) {
        if (event.nativeEvent.button !== 0) return;
        handPointerToList(event);
        onGrab();
      }
    },
    default: { onStartShouldSetResponder: () => true, onResponderGrant: () => onGrab() }
  });

  return (
    <View aria-hidden testID={testID} {...grabbing} style={[styles.handle, holdsTouch]}>
      <Glyph name="drag-vertical" size={24} tone="muted" />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    width: TOUCH_TARGET,
    minHeight: TOUCH_TARGET
  }
});
