import { useState } from "react";
import { cleanName } from "@protocol/text";
import { useAccountStorage, useRecordStore } from "@/context/RecordsContext";
import { useTaggingEngine, useTagTree } from "@/context/TaggingContext";
import { useUndoableCommit } from "@/context/UndoContext";
import { useGoBack } from "@/hooks/shell/useGoBack";
import { useLeaveGuard } from "@/hooks/shell/useLeaveGuard";
import { quoted } from "@/logic/tags/tagNames";
import { afterCreating, createTag, editTag } from "@/logic/tags/tagRules";
import { liveTagId, treeWith } from "@/logic/tags/tagTree";
import { whereIs } from "@/logic/tags/tagWording";
import type { TagDraft } from "@/logic/tags/treeEdits";
import { newId } from "@/services/newId";
import { openTagsOf } from "@/services/openTags";
import { useDraftTags } from "./useDraftTags";
import { useTagDialogs } from "./useTagDialogs";

/** With no `id` it makes a new tag. `name` and `parent` fill the form in. */
export type TagEditorParams = { id?: string; name?: string; parent?: string };

export function useTagEditor(params: TagEditorParams) {
  const tree = useTagTree();
  const engine = useTaggingEngine();
  const draftTags = useDraftTags();
  const records = useRecordStore();
  const commit = useUndoableCommit();
  const openTags = openTagsOf(useAccountStorage());
  const goBack = useGoBack("/tags");

  const [id] = useState(() => params.id ?? newId());
  // An untouched field follows the tag, so that saving never reverts another phone's edit.
  const [typedName, setTypedName] = useState(params.name);
  const [pickedParent, setPickedParent] = useState<string | null | undefined>(params.parent);
  const [created, setCreated] = useState<readonly TagDraft[]>([]);
  const [error, setError] = useState<string>();
  const [isDone, setIsDone] = useState(false);

  const node = params.id === undefined ? undefined : tree.nodes.get(id);
  const name = typedName ?? node?.name ?? "";
  const parentId =
    pickedParent === undefined
      ? (node?.parentId ?? null)
      : pickedParent && (liveTagId(tree, pickedParent) ?? pickedParent);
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
    const result = afterCreating(tree, created, (grown) =>
      node
        ? editTag(grown, id, { name, parentId })
        : createTag(grown, { id, name, parentId, now: records.now() })
    );
    if (!result.ok) return setError(result.message);

    const newName = quoted(cleanName(name));
    const where = whereIs(treeWith(tree, created), parentId);
    if (!node) commit(`Created ${newName} ${where}.`, result.edits);
    else if (isRenamed || isMoved) {
      const changes = [isRenamed && newName, isMoved && where].filter(Boolean).join(", ");
      commit(`${quoted(node.name)} is now ${changes}.`, result.edits);
    }
    openTags.reveal(engine.store.getState().index.tree, id);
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
    created,
    draftTags,
    error,
    leaveQuestion: question,
    goBack,
    save,
    setName(text: string) {
      setTypedName(text);
      setError(undefined);
    },
    setParent(next: string | null, typedIn: readonly TagDraft[] = []) {
      setCreated(typedIn);
      setPickedParent(next);
      setError(undefined);
    }
  };
}
