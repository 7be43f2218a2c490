import { useState } from "react";
import { QuestionSheet } from "@/components/ui/QuestionSheet";
import { quoted } from "@/logic/tags/tagNames";
import { mergeTag } from "@/logic/tags/tagRemoval";
import { tagLabel, type TagNode, type TagTree } from "@/logic/tags/tagTree";
import { describeMerge } from "@/logic/tags/tagWording";
import { TagPickerSheet } from "./TagPickerSheet";

interface MergeTagSheetProps {
  tree: TagTree;
  node: TagNode;
  peopleCount: number | undefined;
  onMerge: (targetId: string) => void;
  onClose: () => void;
}

/** Picks the tag to merge into, then says what merging will do. */
export function MergeTagSheet({ tree, node, peopleCount, onMerge, onClose }: MergeTagSheetProps) {
  const [targetId, setTargetId] = useState<string>();
  const source = quoted(tagLabel(tree, node.id));
  const preview = targetId === undefined ? undefined : mergeTag(tree, [], node.id, targetId);

  if (targetId === undefined || !preview?.ok) {
    return (
      <TagPickerSheet
        title={`Merge ${source} into…`}
        tree={tree}
        revealIds={[node.id]}
        error={preview?.ok === false ? preview.message : undefined}
        choiceFor={({ id }) => ({
          detail: id === node.id ? "This tag" : undefined,
          onPress: () => setTargetId(id)
        })}
        onClose={onClose}
      />
    );
  }

  const target = quoted(tagLabel(tree, targetId));
  return (
    <QuestionSheet
      title={`Merge ${source} into ${target}?`}
      message={`${describeMerge(source, target, peopleCount, preview)} You can undo this.`}
      answers={[
        { label: "Choose another tag", kind: "second", onPress: () => setTargetId(undefined) },
        { label: "Merge tags", onPress: () => onMerge(targetId) }
      ]}
      onClose={onClose}
    />
  );
}
