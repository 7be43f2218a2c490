import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN_WIDTH, CORNER, SPACE } from "@/constants/tokens";
import { Heading } from "./Heading";
import { IconAction } from "./IconAction";
import { layout, Row, SCROLLS_BY_KEYBOARD } from "./Layout";
import { Overlay } from "./Overlay";
import { themedStyles } from "./themedStyles";

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** For a sheet that is one long list: it is full height, and the list scrolls itself. */
  list?: boolean;
  children?: ReactNode;
}

/** Every dialog and menu. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, list, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Overlay label={title} onClose={onClose}>
      <View
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, { paddingTop: insets.top + SPACE.lg }]}
      >
        <View
          style={[styles.sheet, list && layout.fill, { paddingBottom: insets.bottom + SPACE.md }]}
        >
          <Row style={styles.header}>
            <Heading level={1} style={layout.fill}>
              {title}
            </Heading>
            <IconAction icon="close" label="Close" tone="muted" onPress={onClose} />
          </Row>
          {list ? (
            <View style={[layout.fill, styles.content]}>{children}</View>
          ) : (
            <ScrollView
              {...SCROLLS_BY_KEYBOARD}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
  stage: { flex: 1, justifyContent: "flex-end", alignItems: "center", pointerEvents: "box-none" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: CORNER.lg,
    borderTopRightRadius: CORNER.lg,
    backgroundColor: palette.page
  },
  header: { paddingStart: SPACE.md, paddingEnd: SPACE.xs, paddingVertical: SPACE.sm },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.md },
  footer: { gap: SPACE.xs, paddingTop: SPACE.md }
}));
