import { useTagIndex } from "@/context/TaggingContext";
import { NO_TAG_CHANGES } from "@/logic/contacts/bulkTagging";
import { tagsOfPerson } from "@/logic/filter/tagIndex";
import { tagLabel } from "@/logic/tags/tagTree";
import { useBulkTagging } from "./useBulkTagging";

/** One contact's tags in tree order, and the props of the sheet that changes them. */
export function useContactTags(contactId: string) {
  const index = useTagIndex();
  const sheet = useBulkTagging([contactId]);
  const position = index.directory.positionOf.get(contactId);
  const tagIds = position === undefined ? [] : tagsOfPerson(index, position);
  const tags = tagIds.map((id) => ({ id, label: tagLabel(index.tree, id) }));

  return {
    tags,
    sheet,
    remove: (tagId: string) => void sheet.onSave({ ...NO_TAG_CHANGES, remove: [tagId] })
  };
}
