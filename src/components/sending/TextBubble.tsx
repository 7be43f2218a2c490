import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { themedStyles } from "@/components/ui/themedStyles";
import { CORNER, SPACE } from "@/constants/tokens";

export function TextBubble({ text }: { text: string }) {
  return (
    <View style={useStyles().bubble}>
      <AppText testID="text-bubble">{text}</AppText>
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
  }
}));
