import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { themedStyles } from "@/components/ui/themedStyles";
import { CORNER, SPACE, TOUCH_TARGET } from "@/constants/tokens";

/** `compact` is for a list of them. */
export function TextBubble({ text, compact }: { text: string; compact?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, compact && styles.compact]}>
      <AppText testID="text-bubble" size={compact ? "secondary" : "body"}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bubble: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.md,
    borderBottomEndRadius: SPACE.xs,
    backgroundColor: palette.tint
  },
  compact: {
    justifyContent: "center",
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: CORNER.sm
  }
}));
