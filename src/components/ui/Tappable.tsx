import type { KeyboardEvent, ReactNode, Ref } from "react";
import { Platform, Pressable, StyleSheet } from "react-native";
import type { PressableProps, Role, StyleProp, View, ViewStyle } from "react-native";
import { TOUCH_TARGET } from "@/constants/tokens";

export interface TappableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  /** What a screen reader says. It should include any words shown on the control. */
  label: string;
  role?: Role;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of every control: named, thumb-sized, and visibly pressed. */
export function Tappable({ label, role = "button", onPress, style, ...rest }: TappableProps) {
  // react-native-web presses only buttons with the space bar.
  const spaceBar = Platform.OS === "web" &&
    role !== "button" && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== " " || event.target !== event.currentTarget || rest.disabled) return;
        event.preventDefault();
        onPress?.();
      }
    };

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={onPress && (() => onPress())}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled
      ]}
      {...spaceBar}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: "center" },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 }
});
