import { useState } from "react";
import { QuestionSheet } from "@/components/ui/QuestionSheet";
import { quoted } from "@/logic/tags/tagNames";
import type { DraftTags } from "@/logic/tags/tagPaths";
import { mergeTag } from "@/logic/tags/tagRemoval";
import { tagLabel, treeWith, type TagNode, type TagTree } from "@/logic/tags/tagTree";
import { describeMerge } from "@/logic/tags/tagWording";
import type { TagDraft } from "@/logic/tags/treeEdits";
import { TagPickerSheet } from "./TagPickerSheet";

export interface MergeTagSheetProps {
  tree: TagTree;
  node: TagNode;
  /** Skips choosing one. */
  targetId?: string;
  peopleCount: number | undefined;
  draftTags: DraftTags;
  onMerge: (targetId: string, created: readonly TagDraft[]) => void;
  onClose: () => void;
}

/** Picks the tag to merge into, then says what merging will do. */
export function MergeTagSheet(props: MergeTagSheetProps) {
  const { tree, node, peopleCount, draftTags, onMerge, onClose } = props;
  const [choice, setChoice] = useState<{ id?: string; created?: TagDraft[] }>({
    id: props.targetId
  });
  const { id: targetId, created = [] } = choice;
  const grown = treeWith(tree, created);
  const source = quoted(tagLabel(grown, node.id));
  const preview = targetId === undefined ? undefined : mergeTag(grown, [], node.id, targetId);

  if (targetId === undefined || !preview?.ok) {
    return (
      <TagPickerSheet
        title={`Merge ${source} into…`}
        tree={tree}
        revealIds={[node.id]}
        error={preview?.ok === false ? preview.message : undefined}
        choiceFor={({ id }) => ({
          detail: id === node.id ? "This tag" : undefined,
          onPress: () => setChoice({ id })
        })}
        onCreate={(path) => {
          const tags = draftTags(tree, path);
          setChoice({ id: tags.at(-1)!.id, created: tags });
        }}
        onClose={onClose}
      />
    );
  }

  const target = quoted(tagLabel(grown, targetId));
  return (
    <QuestionSheet
      title={`Merge ${source} into ${target}?`}
      message={`${describeMerge(source, target, peopleCount, preview)} You can undo this.`}
      answers={[
        { label: "Choose another tag", kind: "second", onPress: () => setChoice({}) },
        { label: "Merge tags", onPress: () => onMerge(targetId, created) }
      ]}
      onClose={onClose}
    />
  );
}
