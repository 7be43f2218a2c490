import { labelsAfter, NO_TAG_CHANGES } from "@/logic/contacts/bulkTagging";
import { useBulkTagging } from "./useBulkTagging";

/** One contact's tags in tree order, and the props of the sheet that changes them. */
export function useContactTags(contactId: string) {
  const sheet = useBulkTagging([contactId]);
  return {
    tags: labelsAfter(sheet.tree, sheet.people[0] ?? [], NO_TAG_CHANGES),
    sheet,
    remove: (tagId: string) => void sheet.onSave({ ...NO_TAG_CHANGES, remove: [tagId] })
  };
}
