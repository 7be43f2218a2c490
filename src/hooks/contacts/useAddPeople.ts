import { useState } from "react";
import type { AddPeopleSheetProps } from "@/components/contacts/AddPeopleSheet";
import { NO_TAG_CHANGES } from "@/logic/contacts/bulkTagging";
import { liveTagId } from "@/logic/tags/tagTree";
import { useSaveTags } from "./useBulkTagging";
import { usePickList } from "./usePickList";

/** Fills a tag from the address book. Render `sheet`, when there is one, with `AddPeopleSheet`. */
export function useAddPeople() {
  const list = usePickList();
  const saveTags = useSaveTags();
  const [openedId, setOpenedId] = useState<string>();
  const tagId = openedId && (liveTagId(list.index.tree, openedId) ?? openedId);

  const sheet: AddPeopleSheetProps | undefined = tagId
    ? {
        list,
        tagId,
        onAdd: (contactIds) => saveTags(contactIds, { ...NO_TAG_CHANGES, add: [tagId] }),
        onClose: () => setOpenedId(undefined)
      }
    : undefined;
  return { sheet, open: (id: string) => setOpenedId(id) };
}
