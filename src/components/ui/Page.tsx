import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { SPACE } from "@/constants/tokens";
import { Heading } from "./Heading";
import { IconAction } from "./IconAction";
import { layout } from "./Layout";
import { themedStyles } from "./themedStyles";

interface PageProps {
  title: string;
  onBack?: () => void;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** Stays within thumb reach, above the keyboard. */
  footer?: ReactNode;
  /** For a page that is one long list, which then scrolls and pads itself. */
  list?: boolean;
  children?: ReactNode;
}

export function Page({ title, onBack, actions, footer, list, children }: PageProps) {
  const styles = useStyles();
  const sides = list ? styles.listSides : styles.sides;

  return (
    <View role="main" style={styles.page}>
      <View style={[styles.header, onBack ? styles.backSides : sides]}>
        {onBack && <IconAction icon="arrow-left" label="Back" tone="text" onPress={onBack} />}
        <Heading level={1} style={styles.title}>
          {title}
        </Heading>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
      {list ? (
        <View style={layout.fill}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, sides]}
        >
          {children}
        </ScrollView>
      )}
      {footer ? <View style={[styles.footer, sides]}>{footer}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    minHeight: 56
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  actions: { flexDirection: "row", alignItems: "center", gap: SPACE.xs, marginStart: "auto" },
  sides: { paddingHorizontal: SPACE.lg },
  listSides: { paddingHorizontal: SPACE.md },
  backSides: { paddingStart: SPACE.xs, paddingEnd: SPACE.md },
  content: { flexGrow: 1, gap: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
  footer: { gap: SPACE.xs, paddingVertical: SPACE.sm }
}));
