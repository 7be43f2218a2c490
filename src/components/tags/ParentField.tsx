import { useState } from "react";
import { AppText } from "@/components/ui/AppText";
import { FieldLabel } from "@/components/ui/FieldLabel";
import { Glyph } from "@/components/ui/Glyph";
import { Column, layout } from "@/components/ui/Layout";
import { Tappable } from "@/components/ui/Tappable";
import { themedStyles } from "@/components/ui/themedStyles";
import { CORNER, SPACE } from "@/constants/tokens";
import type { DraftTags } from "@/logic/tags/tagPaths";
import { tagLabel, treeWith, type TagTree } from "@/logic/tags/tagTree";
import type { TagDraft } from "@/logic/tags/treeEdits";
import { ParentPickerSheet } from "./ParentPickerSheet";

interface ParentFieldProps {
  tree: TagTree;
  /** The tag being edited, which is not offered, nor is anything inside it. */
  tagId: string | undefined;
  parentId: string | null;
  /** The parent and the levels above it, if they were typed here and are not stored yet. */
  created: readonly TagDraft[];
  draftTags: DraftTags;
  onChange: (parentId: string | null, created?: readonly TagDraft[]) => void;
}

export function ParentField(props: ParentFieldProps) {
  const { tree, tagId, parentId, created, draftTags, onChange } = props;
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
  const label = parentId === null ? "Top level" : tagLabel(treeWith(tree, created), parentId);
  const parent = created.length > 0 ? `${label} (new)` : label;

  return (
    <Column gap="xs">
      <FieldLabel>Parent</FieldLabel>
      <Tappable label={`Parent: ${parent}`} onPress={() => setIsPicking(true)} style={styles.box}>
        <AppText style={layout.fill}>{parent}</AppText>
        <Glyph name="chevron-down" tone="muted" />
      </Tappable>
      <AppText size="secondary" tone="muted">
        Filtering by a parent also finds the people in every tag inside it.
      </AppText>
      {isPicking && (
        <ParentPickerSheet
          title="Choose a parent"
          tree={tree}
          parentId={parentId}
          hiddenId={tagId}
          draftTags={draftTags}
          onPick={(picked, typedIn) => {
            onChange(picked, typedIn);
            setIsPicking(false);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: SPACE.xxl,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.md,
    backgroundColor: palette.field
  }
}));
