import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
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

/** Hidden from screen readers and the keyboard, which reorder through the row's menu. */
export function DragHandle({ onGrab, testID }: DragHandleProps) {
  return (
    <View
      aria-hidden
      testID={testID}
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => onGrab()}
      style={[styles.handle, holdsTouch]}
    >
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
