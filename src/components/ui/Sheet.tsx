import { useLayoutEffect, type Context, type ReactNode } from "react";
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  View,
  VirtualizedList
} from "react-native";
import type { GestureResponderEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN_WIDTH, CORNER, SPACE } from "@/constants/tokens";
import { useDoubleTapGuard } from "./doubleTap";
import { FormErrorsContext, FormScroll } from "./FormScroll";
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

const NO_FORM = {};

// A sheet may be opened from inside a list. Its own list would then count as part of that one, and
// would not scroll. The types leave this context out.
const EnclosingList = (VirtualizedList as unknown as { contextType: Context<null> }).contextType;

/** Every dialog and menu. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, list, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null;

  // KeyboardAvoidingView notices only a keyboard that opens later, so an open one is closed first.
  useLayoutEffect(() => {
    if (Platform.OS !== "web") Keyboard.dismiss();
  }, []);

  return (
    <Overlay label={title} onClose={onClose}>
      <Scrim onPress={onClose} />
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
            <FormErrorsContext value={NO_FORM}>
              <View style={[layout.fill, styles.content]}>
                <EnclosingList value={null}>{children}</EnclosingList>
              </View>
              {bottom}
            </FormErrorsContext>
          ) : (
            <FormScroll
              {...SCROLLS_BY_KEYBOARD}
              footer={bottom}
              contentContainerStyle={styles.content}
            >
              {children}
            </FormScroll>
          )}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

/** Not a control: the keyboard and screen readers have Close. */
function Scrim({ onPress }: { onPress: () => void }) {
  const { view, takeTap } = useDoubleTapGuard();
  const press = (event: GestureResponderEvent) => takeTap(event) && onPress();
  const pressing = Platform.select<object>({
    web: { onClick: press },
    default: { onStartShouldSetResponder: () => true, onResponderRelease: press }
  });
  return <View ref={view} testID="scrim" style={useStyles().scrim} {...pressing} />;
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
