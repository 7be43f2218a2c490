import { useState } from "react";
import type { TagDialogProps } from "@/components/tags/TagDialog";
import { useRecordStore } from "@/context/RecordsContext";
import { useTagIndex } from "@/context/TaggingContext";
import { useUndoableCommit } from "@/context/UndoContext";
import { quoted } from "@/logic/tags/tagNames";
import { deleteTag, mergeTag, type ChildrenFate } from "@/logic/tags/tagRemoval";
import { tagLabel } from "@/logic/tags/tagTree";
import { describeDeletion, tagsInside } from "@/logic/tags/tagWording";
import { useKnowsPeople } from "./useKnowsPeople";
import { useMoveTag } from "./useMoveTag";

type DialogKind = TagDialogProps["kind"];

/** Move to, Merge into and Delete. `onRemoved` runs once the tag has been merged or deleted. */
export function useTagDialogs(onRemoved?: () => void) {
  const index = useTagIndex();
  const knowsPeople = useKnowsPeople();
  const records = useRecordStore();
  const commit = useUndoableCommit();
  const move = useMoveTag();
  const [asked, setAsked] = useState<{ kind: DialogKind; id: string }>();

  const { tree } = index;
  const ask = (kind: DialogKind, id: string) => setAsked({ kind, id });
  const onClose = () => setAsked(undefined);
  const node = asked && tree.nodes.get(asked.id);
  if (!asked || !node) return { ask, dialog: undefined };

  const dialog: TagDialogProps = {
    kind: asked.kind,
    tree,
    node,
    people: knowsPeople
      ? {
          direct: index.peopleByTag.get(node.id)?.size() ?? 0,
          subtree: index.subtrees.get(node.id)?.count ?? 0
        }
      : undefined,
    onClose,
    onMove(parentId) {
      const refusal = parentId === node.parentId ? undefined : move(node.id, { parentId });
      if (!refusal) onClose();
      return refusal;
    },
    onMerge(targetId) {
      const ruling = mergeTag(tree, records.live("contactTags"), node.id, targetId);
      if (!ruling.ok) return;
      const [source, target] = [node.id, targetId].map((id) => quoted(tagLabel(tree, id)));
      commit(`Merged ${source} into ${target}.`, ruling.edits);
      onClose();
      onRemoved?.();
    },
    onDelete(children: ChildrenFate) {
      const ruling = deleteTag(tree, records.live("contactTags"), node.id, children);
      if (!ruling.ok) return;
      const alsoDeleted = children === "delete" ? tagsInside(node) : 0;
      commit(describeDeletion(node, alsoDeleted, ruling.renamings), ruling.edits);
      onClose();
      onRemoved?.();
    }
  };
  return { ask, dialog };
}
