import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { AppText } from "@/components/ui/AppText";
import { Glyph } from "@/components/ui/Glyph";
import { themedStyles } from "@/components/ui/themedStyles";
import { CORNER, SPACE } from "@/constants/tokens";
import { formatNumber } from "@/logic/counting";
import type { TagNode } from "@/logic/tags/tagTree";
import { tagsInside } from "@/logic/tags/tagWording";
import { aimOnScreen, type DragValues } from "./dragValues";

/** Room for the chip at any text size, centred on the point that is aimed at. */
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
  count: { flexShrink: 0 }
}));
