import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout, Words } from "@/components/ui/Layout";
import { Tappable } from "@/components/ui/Tappable";
import { Tick } from "@/components/ui/Tick";
import { SPACE } from "@/constants/tokens";
import type { TagNode } from "@/logic/tags/tagTree";
import type { TreeRow } from "@/logic/tags/treeRows";
import { TagRowText, TreeIndent } from "./TreeRowParts";

/** What one tag's row shows and does. */
export interface TagChoice {
  onPress: () => void;
  /** Makes the row a checkbox. Without it the row is a button. */
  checked?: boolean | "mixed";
  /** Replaces the tick's picture. */
  mark?: ReactNode;
  /** A second line, which is spoken too. */
  detail?: string;
  /** A further control, beside the row. */
  end?: ReactNode;
}

interface TagPickerRowProps {
  row: TreeRow;
  /** From `tagLabel`, so that two tags of one name are spoken differently. */
  label: string;
  choiceFor: (node: TagNode) => TagChoice;
  onToggle: (node: TagNode) => void;
}

export const TagPickerRow = memo(function TagPickerRow(props: TagPickerRowProps) {
  const { row, label, choiceFor, onToggle } = props;
  const { name, depth, children } = row.node;
  const { checked, mark, detail, end, onPress } = choiceFor(row.node);
  const spoken = [label, detail, depth > 0 && `level ${depth + 1}`];

  const choice = (
    <Tappable
      role={checked === undefined ? "button" : "checkbox"}
      label={spoken.filter(Boolean).join(", ")}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.choice, !end && layout.fill]}
    >
      <View style={layout.fill}>
        <TagRowText
          {...{ name, depth }}
          childCount={children.length}
          isContext={row.isContext}
          details={[detail]}
        />
      </View>
      {mark ?? (checked !== undefined && <Tick checked={checked} />)}
    </Tappable>
  );

  return (
    <View style={layout.row}>
      <TreeIndent name={label} depth={depth} open={row.open} onToggle={() => onToggle(row.node)} />
      {end ? (
        <View style={[layout.fill, layout.row, layout.wrap, styles.controls]}>
          <Words>{choice}</Words>
          {end}
        </View>
      ) : (
        choice
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  controls: { justifyContent: "flex-end" },
  choice: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    minHeight: SPACE.xxl,
    paddingVertical: 4,
    paddingEnd: SPACE.sm
  }
});
