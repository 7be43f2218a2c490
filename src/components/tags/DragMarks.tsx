import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { AppText } from "@/components/ui/AppText";
import { Glyph } from "@/components/ui/Glyph";
import { layout, Row } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { themedStyles, usePalette } from "@/components/ui/themedStyles";
import { CORNER, SPACE, TOUCH_TARGET } from "@/constants/tokens";
import { formatNumber } from "@/logic/counting";
import type { DropSpot } from "@/logic/tags/tagDrop";
import type { TagNode } from "@/logic/tags/tagTree";
import { tagsInside } from "@/logic/tags/tagWording";
import { aimOnScreen, type DragValues } from "./dragValues";
import { indentOf } from "./TreeRowParts";

/** Room for the chip at any text size, centered on the point that is aimed at. */
const TRACK_HEIGHT = 120;

interface LiftedTagProps {
  node: TagNode;
  values: DragValues;
}

/** The dragged tag, kept small and to the side so that the rows beneath it can be read. */
export function LiftedTag({ node, values }: LiftedTagProps) {
  const styles = useStyles();
  const follow = useAnimatedStyle(() => ({
    transform: [{ translateY: aimOnScreen(values) }]
  }));
  const inside = tagsInside(node);

  return (
    <Animated.View aria-hidden style={[styles.track, follow]}>
      <View style={styles.chip}>
        <AppText strong size="secondary" tone="onAccent" numberOfLines={1} style={styles.name}>
          {node.name}
        </AppText>
        {inside > 0 && (
          <AppText size="pill" tone="onAccent" style={styles.count}>
            +{formatNumber(inside)}
          </AppText>
        )}
        <Glyph name="drag-vertical" size={24} tone="onAccent" />
      </View>
    </Animated.View>
  );
}

/** The outline left where a dragged tag came from. */
export function VacatedRow({ node }: { node: TagNode }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.outline, { marginStart: SPACE.xs + indentOf(node.depth) }]}>
      <AppText tone="muted" numberOfLines={1}>
        {node.name}
      </AppText>
    </View>
  );
}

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

interface DropCaptionProps {
  /** Where the tag would land. Undefined while it would stay put. */
  destination: string | undefined;
  refusal: string | undefined;
}

/** Says what letting go will do. It sits above the list, where no finger covers it. */
export function DropCaption({ destination, refusal }: DropCaptionProps) {
  const styles = useStyles();
  const tone = refusal ? "danger" : destination ? "accent" : "muted";
  const advice = "Drop it on a tag to go inside, or between two tags.";

  return (
    <Row testID="drop-caption" style={[styles.caption, Boolean(refusal) && styles.refused]}>
      <Glyph name={refusal ? "cancel" : "subdirectory-arrow-right"} tone={tone} />
      <LiveText size="pill" strong={tone !== "muted"} tone={tone} style={layout.fill}>
        {refusal ?? (destination ? `Put it ${destination}` : advice)}
      </LiveText>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    position: "absolute",
    top: -TRACK_HEIGHT / 2,
    height: TRACK_HEIGHT,
    start: "48%",
    end: SPACE.sm,
    alignItems: "flex-end",
    justifyContent: "center",
    pointerEvents: "none"
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    maxWidth: "100%",
    paddingVertical: SPACE.xs,
    paddingStart: SPACE.md,
    paddingEnd: SPACE.xs,
    borderRadius: CORNER.full,
    backgroundColor: palette.accent
  },
  name: { flexShrink: 1 },
  count: { flexShrink: 0 },
  outline: {
    flex: 1,
    justifyContent: "center",
    marginVertical: 4,
    marginEnd: SPACE.xs,
    paddingStart: TOUCH_TARGET - 1,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: palette.outline
  },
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
  rule: { flex: 1, height: 3, borderRadius: CORNER.full },
  caption: {
    position: "absolute",
    bottom: "100%",
    start: SPACE.md,
    end: SPACE.md,
    minHeight: SPACE.xxl,
    marginBottom: SPACE.xs,
    paddingHorizontal: SPACE.md - 2,
    paddingVertical: 4,
    borderRadius: CORNER.md,
    backgroundColor: palette.tint
  },
  refused: { backgroundColor: palette.field }
}));
