import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Glyph } from "@/components/ui/Glyph";
import { Row, Words } from "@/components/ui/Layout";
import { themedStyles } from "@/components/ui/themedStyles";
import { CORNER, SPACE } from "@/constants/tokens";

export function Welcome() {
  const styles = useStyles();
  return (
    <Row wrap gap="md" style={styles.card}>
      <View style={styles.mark}>
        <Glyph name="tag-multiple-outline" size={28} tone="onAccent" />
      </View>
      <Words>
        <AppText strong>Group Texting</AppText>
        <AppText size="secondary" tone="muted">
          Tag your people, then text each one by name.
        </AppText>
      </Words>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    rowGap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: CORNER.lg,
    backgroundColor: palette.tint
  },
  mark: { padding: SPACE.sm, borderRadius: CORNER.md, backgroundColor: palette.accent }
}));
