import { StyleSheet, View } from "react-native";
import { themedStyles, usePalette } from "@/components/ui/themedStyles";
import { CORNER, SPACE, TOUCH_TARGET } from "@/constants/tokens";
import type { DropSpot } from "@/logic/tags/tagDrop";
import { indentOf } from "./TreeIndent";

const DOT = 11;

interface DropMarkProps {
  zone: DropSpot["zone"];
  /** Of the row that it is drawn on. */
  depth: number;
  isRefused: boolean;
}

/** A ring around the tag that a drop would go inside, or a line starting at the landing depth. */
export function DropMark({ zone, depth, isRefused }: DropMarkProps) {
  const styles = useStyles();
  const palette = usePalette();
  const color = isRefused ? palette.danger : palette.accent;

  if (zone === "inside") {
    const look = {
      start: indentOf(depth),
      backgroundColor: isRefused ? palette.field : palette.tint
    };
    return <View style={[styles.ring, look, { borderColor: color }]} />;
  }
  const start = indentOf(zone === "end" ? 0 : depth) + (TOUCH_TARGET - DOT) / 2;
  return (
    <View style={[styles.line, zone === "before" ? styles.above : styles.below, { start }]}>
      <View style={[styles.dot, { borderColor: color }]} />
      <View style={[styles.rule, { backgroundColor: color }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  ring: { ...StyleSheet.absoluteFill, borderRadius: CORNER.md, borderWidth: 2 },
  line: { position: "absolute", end: SPACE.xs, flexDirection: "row", alignItems: "center" },
  above: { top: -DOT / 2 },
  below: { bottom: -DOT / 2 },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: CORNER.full,
    borderWidth: 3,
    backgroundColor: palette.page
  },
  rule: { flex: 1, height: 3, borderRadius: CORNER.full }
}));
