import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { themedStyles } from "@/components/ui/themedStyles";
import { CORNER, SPACE, TOUCH_TARGET } from "@/constants/tokens";
import type { TagNode } from "@/logic/tags/tagTree";
import { indentOf } from "./TreeIndent";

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

const useStyles = themedStyles((palette) => ({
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
  }
}));
