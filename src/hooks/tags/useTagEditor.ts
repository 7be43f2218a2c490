import { useState } from "react";
import { cleanName } from "@protocol/text";
import { useAccountStorage, useRecordStore } from "@/context/RecordsContext";
import { useTagTree } from "@/context/TaggingContext";
import { useUndoableCommit } from "@/context/UndoContext";
import { useGoBack } from "@/hooks/shell/useGoBack";
import { useLeaveGuard } from "@/hooks/shell/useLeaveGuard";
import { quoted } from "@/logic/tags/tagNames";
import { createTag, editTag } from "@/logic/tags/tagRules";
import { whereIs } from "@/logic/tags/tagWording";
import { newId } from "@/services/newId";
import { openTagsOf } from "@/services/openTags";
import { useTagDialogs } from "./useTagDialogs";

/** With no `id` it makes a new tag. `name` and `parent` fill the form in. */
export type TagEditorParams = { id?: string; name?: string; parent?: string };

export function useTagEditor(params: TagEditorParams) {
  const tree = useTagTree();
  const records = useRecordStore();
  const commit = useUndoableCommit();
  const openTags = openTagsOf(useAccountStorage());
  const goBack = useGoBack("/tags");

  const [id] = useState(() => params.id ?? newId());
  // An untouched field follows the tag, so that saving never reverts another phone's edit.
  const [typedName, setTypedName] = useState(params.name);
  const [pickedParent, setPickedParent] = useState<string | null | undefined>(params.parent);
  const [error, setError] = useState<string>();
  const [isDone, setIsDone] = useState(false);

  const node = params.id === undefined ? undefined : tree.nodes.get(id);
  const name = typedName ?? node?.name ?? "";
  const parentId = pickedParent === undefined ? (node?.parentId ?? null) : pickedParent;
  const isRenamed = cleanName(name) !== (node?.name ?? "");
  const isMoved = node !== undefined && parentId !== node.parentId;
  const isMissing = params.id !== undefined && !node;

  const { question, leave } = useLeaveGuard(!isMissing && (isRenamed || isMoved));
  function finish() {
    setIsDone(true);
    leave(goBack);
  }
  const dialogs = useTagDialogs(finish);

  function save() {
    if (isDone) return;
    const ruling = node
      ? editTag(tree, id, { name, parentId })
      : createTag(tree, { id, name, parentId, now: records.now() });
    if (!ruling.ok) return setError(ruling.message);

    if (!node) records.commit(ruling.edits);
    else if (isRenamed || isMoved) {
      const changes = [isRenamed && quoted(cleanName(name)), isMoved && whereIs(tree, parentId)];
      commit(`${quoted(node.name)} is now ${changes.filter(Boolean).join(", ")}.`, ruling.edits);
    }
    openTags.reveal(tree, id, parentId);
    finish();
  }

  return {
    ...dialogs,
    tree,
    node,
    isMissing,
    isDone,
    name,
    parentId,
    error,
    leaveQuestion: question,
    goBack,
    save,
    setName(text: string) {
      setTypedName(text);
      setError(undefined);
    },
    setParent(next: string | null) {
      setPickedParent(next);
      setError(undefined);
    }
  };
}
