import type { BulkTagging } from "@/components/contacts/BulkTagSheet";
import { useMissingKinds } from "@/context/RecordsContext";
import { useTaggingEngine, useTagIndex } from "@/context/TaggingContext";
import { useUndoableCommit } from "@/context/UndoContext";
import { useDraftTags } from "@/hooks/tags/useDraftTags";
import { inLiveTags, tagsToCreate, type TagChanges } from "@/logic/contacts/bulkTagging";
import { describeTagChanges } from "@/logic/contacts/bulkTagWording";
import { contactWithId } from "@/logic/contacts/directory";
import { displayName } from "@/logic/contacts/names";
import type { TagIndex } from "@/logic/filter/tagIndex";
import { treeWith } from "@/logic/tags/tagTree";

function selectionOf({ directory, tagsByPerson }: TagIndex, contactIds: readonly string[]) {
  const positions = contactIds.flatMap((id) => directory.positionOf.get(id) ?? []);
  const only = contactIds.length === 1 ? contactWithId(directory, contactIds[0]!) : undefined;
  return {
    people: positions.map((position) => tagsByPerson[position] ?? []),
    onlyName: only && displayName(only)
  };
}

/** Stores tag changes as one step of Undo, and answers with the reason if it can't. */
export function useSaveTags() {
  const engine = useTaggingEngine();
  const commit = useUndoableCommit();

  return (contactIds: readonly string[], chosen: TagChanges): string | undefined => {
    // Read now and not at render, since the caller may have just saved the contact.
    const { index } = engine.store.getState();
    const tags = tagsToCreate(chosen);
    const tree = treeWith(index.tree, tags);
    const changes = inLiveTags(tree, chosen);
    if (!changes) return "A tag that you chose has just been deleted. Choose your tags again.";

    const { people, onlyName } = selectionOf(index, contactIds);
    if (people.length === 0 && changes.add.length > 0) {
      return "The tags weren't saved, because this phone can't find the contact.";
    }
    const message = describeTagChanges(tree, people, changes, onlyName);
    if (message) commit(message, { ...engine.linkEdits(contactIds, changes), tags });
    return undefined;
  };
}

/** The props of `BulkTagSheet`, for one person or thousands. */
export function useBulkTagging(contactIds: readonly string[]): BulkTagging {
  const index = useTagIndex();
  const saveTags = useSaveTags();
  return {
    tree: index.tree,
    ...selectionOf(index, contactIds),
    draftTags: useDraftTags(),
    isLoading: useMissingKinds().includes("tags"),
    onSave: (changes) => saveTags(contactIds, changes)
  };
}
