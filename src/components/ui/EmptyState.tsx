import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { CORNER, SPACE } from "@/constants/tokens";
import { AppText } from "./AppText";
import { Glyph, type GlyphName } from "./Glyph";
import { Heading } from "./Heading";
import { layout } from "./Layout";
import { themedStyles } from "./themedStyles";

interface EmptyStateProps {
  icon: GlyphName;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
      <View style={styles.badge}>
        <Glyph name={icon} size={32} tone="accent" />
      </View>
      <Heading size="title" style={layout.centeredText}>
        {title}
      </Heading>
      {message ? (
        <AppText tone="muted" style={layout.centeredText}>
          {message}
        </AppText>
      ) : null}
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  empty: { flexGrow: 1, justifyContent: "center", gap: SPACE.md, padding: SPACE.lg },
  badge: {
    alignSelf: "center",
    padding: SPACE.md,
    borderRadius: CORNER.full,
    backgroundColor: palette.tint
  }
}));
