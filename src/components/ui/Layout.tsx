import { StyleSheet, View, type ViewProps } from "react-native";
import { CORNER, SPACE } from "@/constants/tokens";
import { themedStyles } from "./themedStyles";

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

export function OutlinedCard({ style, ...rest }: SpacedProps) {
  return <Column {...rest} style={[useStyles().card, style]} />;
}

export const layout = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  fill: { flex: 1 },
  centredText: { textAlign: "center" }
});

const useStyles = themedStyles((palette) => ({
  card: { padding: SPACE.md, borderRadius: CORNER.md, borderWidth: 1, borderColor: palette.outline }
}));
