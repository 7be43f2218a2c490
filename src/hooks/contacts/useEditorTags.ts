import { useState } from "react";
import type { BulkTagging } from "@/components/contacts/BulkTagSheet";
import {
  cycleTag,
  hasTagChanges,
  labelsAfter,
  NO_TAG_CHANGES,
  tagsToCreate,
  type TagChanges
} from "@/logic/contacts/bulkTagging";
import { liveTagId, treeWith } from "@/logic/tags/tagTree";
import { useBulkTagging, useSaveTags } from "./useBulkTagging";

/**
 * The Tags row of the contact editor; `contactId` is undefined for a new contact. Nothing is stored
 * until `saveFor`, and the choice stays after it, for the next person.
 */
export function useEditorTags(contactId: string | undefined, startTagIds: readonly string[] = []) {
  const stored = useBulkTagging(contactId === undefined ? [] : [contactId]);
  const saveTags = useSaveTags();
  const [chosen, setChosen] = useState<TagChanges>({ ...NO_TAG_CHANGES, add: startTagIds });
  const [isTouched, setIsTouched] = useState(false);

  const held = stored.people[0] ?? [];
  const grown = treeWith(stored.tree, chosen.created);
  // Another phone can merge or delete a chosen tag while the form is open.
  const changes = { ...chosen, add: chosen.add.flatMap((id) => liveTagId(grown, id) ?? []) };

  function choose(next: TagChanges) {
    setChosen({ ...next, created: tagsToCreate(next) });
    setIsTouched(true);
    return undefined;
  }

  const sheet: BulkTagging = {
    ...stored,
    people: [held],
    onlyName: stored.onlyName ?? "the new contact",
    initialChanges: changes,
    onSave: choose
  };

  return {
    tags: labelsAfter(stored.tree, held, changes),
    sheet,
    isChanged: isTouched && hasTagChanges(changes),
    remove: (tagId: string) => choose(cycleTag(changes, tagId, held.includes(tagId))),
    /** Answers with the reason if the tags can't be stored. */
    saveFor(savedContactId: string) {
      const refusal = saveTags([savedContactId], changes);
      if (refusal) return refusal;
      setChosen({ ...changes, created: [] });
      setIsTouched(false);
      return undefined;
    }
  };
}
