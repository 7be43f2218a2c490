import type { KeyboardEvent, ReactNode } from "react";
import { Platform, Pressable, StyleSheet } from "react-native";
import type { PressableProps, Role, StyleProp, ViewStyle } from "react-native";
import { TOUCH_TARGET } from "@/constants/tokens";
import { useDoubleTapGuard } from "./doubleTap";

export interface TappableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  /** What a screen reader says. It should include any words shown on the control. */
  label: string;
  role?: Role;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  /** For a control that is meant to be tapped again and again, each tap counting. */
  repeatable?: boolean;
}

/** The base of every control: named, thumb-sized, visibly pressed, and acting once on a double tap. */
export function Tappable(props: TappableProps) {
  const { label, role = "button", onPress, style, repeatable, disabled, ...rest } = props;
  const { view, isWaiting, takeTap } = useDoubleTapGuard({ disabled: !!disabled, repeatable });
  // react-native-web presses only buttons with the space bar.
  const spaceBar = Platform.OS === "web" &&
    role !== "button" && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== " " || event.target !== event.currentTarget || disabled) return;
        event.preventDefault();
        onPress?.();
      }
    };

  return (
    <Pressable
      ref={view}
      role={role}
      aria-label={label}
      disabled={disabled || undefined}
      aria-disabled={isWaiting}
      onPress={onPress && ((event) => takeTap(event) && onPress())}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled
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
