import type { BulkTagging } from "@/components/contacts/BulkTagSheet";
import { useRecordStore } from "@/context/RecordsContext";
import { useTaggingEngine, useTagIndex } from "@/context/TaggingContext";
import { useUndoableCommit } from "@/context/UndoContext";
import { countHolders, describeTagChanges, withNewTags } from "@/logic/contacts/bulkTagging";
import { contactWithId } from "@/logic/contacts/directory";
import { displayName } from "@/logic/contacts/names";
import { countPeople } from "@/logic/counting";
import { newId } from "@/services/newId";

/** The props of `BulkTagSheet`, for one person or thousands. */
export function useBulkTagging(contactIds: readonly string[]): BulkTagging {
  const index = useTagIndex();
  const engine = useTaggingEngine();
  const records = useRecordStore();
  const commit = useUndoableCommit();
  const only = contactIds.length === 1 && contactWithId(index.directory, contactIds[0] ?? "");
  const who = only ? displayName(only) : countPeople(contactIds.length);

  return {
    tree: index.tree,
    who,
    peopleCount: contactIds.length,
    holders: countHolders(index, contactIds),
    newTag: (name) => ({ id: newId(), name, now: records.now() }),
    onSave(changes) {
      const grown = withNewTags(index.tree, changes.created);
      if (!grown.ok) return grown.message;
      if (changes.add.some((id) => !grown.tree.nodes.has(id))) {
        return "A tag that you chose has just been deleted. Close this and choose again.";
      }
      const edits = { ...grown.edits, ...engine.linkEdits(contactIds, changes) };
      commit(describeTagChanges(grown.tree, changes, who), edits);
      return undefined;
    }
  };
}
