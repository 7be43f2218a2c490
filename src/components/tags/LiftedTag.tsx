import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { AppText } from "@/components/ui/AppText";
import { Glyph } from "@/components/ui/Glyph";
import { themedStyles } from "@/components/ui/themedStyles";
import { CORNER, SPACE } from "@/constants/tokens";
import { countOf } from "@/logic/counting";
import type { TagNode } from "@/logic/tags/tagTree";
import { tagsInside } from "@/logic/tags/tagWording";
import type { DragValues } from "./useTreeDrag";

interface LiftedTagProps {
  node: TagNode;
  values: DragValues;
}

/** The dragged tag, kept small and to the side so that the rows beneath it can be read. */
export function LiftedTag({ node, values }: LiftedTagProps) {
  const styles = useStyles();
  const { hoverOffset, scrollOffset, activeCellSize } = values;
  const follow = useAnimatedStyle(() => ({
    height: activeCellSize.get(),
    transform: [{ translateY: hoverOffset.get() - scrollOffset.get() }]
  }));
  const inside = tagsInside(node);

  return (
    <Animated.View aria-hidden style={[styles.track, follow]}>
      <View style={styles.chip}>
        <AppText strong size="secondary" tone="onAccent" numberOfLines={1} style={styles.name}>
          {node.name}
        </AppText>
        {inside > 0 && (
          <AppText size="caption" tone="onAccent">
            + {countOf(inside, "tag")}
          </AppText>
        )}
        <Glyph name="drag" size={24} tone="onAccent" />
      </View>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    position: "absolute",
    top: 0,
    start: "42%",
    end: SPACE.xs,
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
    paddingEnd: SPACE.sm,
    borderRadius: CORNER.full,
    backgroundColor: palette.accent
  },
  name: { flexShrink: 1 }
}));
