import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { layout } from "@/components/ui/Layout";
import { themedStyles } from "@/components/ui/themedStyles";

export function BuildLabel() {
  return (
    <View role="banner" style={useStyles().label}>
      <AppText size="caption" tone="muted" maxFontSizeMultiplier={1.1} style={layout.centeredText}>
        Practice mode: no real texts are sent
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  label: { paddingVertical: 3, backgroundColor: palette.field }
}));
