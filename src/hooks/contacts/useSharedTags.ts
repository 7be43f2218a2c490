import { useStore } from "zustand";
import { useTaggingEngine } from "@/context/TaggingContext";
import { useUndoableCommit } from "@/context/UndoContext";
import { displayName } from "@/logic/contacts/names";

/** What to say and offer when this contact and one of another name are taken for one person. */
export function useSharedTags(contactId: string) {
  const commit = useUndoableCommit();
  const sharing = useStore(useTaggingEngine().store, (state) => state.findSharing)(contactId);
  if (!sharing) return undefined;

  const name = displayName(sharing.other);
  return {
    message: `This contact and ${name} count as one person, so they have the same tags.`,
    onSeparate: () => commit(`Separated from ${name}.`, sharing.edits)
  };
}
