import { Platform, StyleSheet, View, type ViewProps } from "react-native";
import { CORNER, SPACE } from "@/constants/tokens";
import { themedStyles } from "./themedStyles";
import { useFontScale } from "./useFontScale";

interface SpacedProps extends ViewProps {
  gap?: keyof typeof SPACE;
}

export function Column({ gap = "sm", style, ...rest }: SpacedProps) {
  return <View {...rest} style={[{ gap: SPACE[gap] }, style]} />;
}

export function Row({ gap = "sm", wrap, style, ...rest }: SpacedProps & { wrap?: boolean }) {
  return (
    <View {...rest} style={[layout.row, wrap && layout.wrap, { columnGap: SPACE[gap] }, style]} />
  );
}

const LONG_WORD_WIDTH = 110;

/** The text of a wrapping Row. The controls beside it drop below before its words would break. */
export function Words({ style, ...rest }: ViewProps) {
  const flexBasis = LONG_WORD_WIDTH * useFontScale();
  return <View {...rest} style={[{ flexGrow: 1, flexShrink: 1, flexBasis }, style]} />;
}

export function OutlinedCard({ style, ...rest }: SpacedProps) {
  return <Column {...rest} style={[useStyles().card, style]} />;
}

/** Props for a scrolling area that may hold no control, which a keyboard could then not scroll. */
export const SCROLLS_BY_KEYBOARD = Platform.select({ web: { tabIndex: 0 } as const });

export const layout = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  fill: { flex: 1 },
  centeredText: { textAlign: "center" }
});

const useStyles = themedStyles((palette) => ({
  card: { padding: SPACE.md, borderRadius: CORNER.md, borderWidth: 1, borderColor: palette.outline }
}));
