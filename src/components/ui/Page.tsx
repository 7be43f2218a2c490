import type { ReactNode } from "react";
import { View } from "react-native";
import { SPACE } from "@/constants/tokens";
import { FormScroll } from "./FormScroll";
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
  const bottom = footer ? <View style={styles.footer}>{footer}</View> : null;

  return (
    <View role="main" style={styles.page}>
      <View style={[styles.header, onBack && styles.withBack]}>
        {onBack && <IconAction icon="arrow-left" label="Back" tone="text" onPress={onBack} />}
        <Heading level={1} style={styles.title}>
          {title}
        </Heading>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
      {list ? (
        <>
          <View style={layout.fill}>{children}</View>
          {bottom}
        </>
      ) : (
        <FormScroll footer={bottom} contentContainerStyle={styles.content}>
          {children}
        </FormScroll>
      )}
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
    minHeight: 56,
    paddingHorizontal: SPACE.md
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  actions: { flexDirection: "row", alignItems: "center", gap: SPACE.xs, marginStart: "auto" },
  withBack: { paddingStart: SPACE.xs },
  content: {
    flexGrow: 1,
    gap: SPACE.lg,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.lg
  },
  footer: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm }
}));
