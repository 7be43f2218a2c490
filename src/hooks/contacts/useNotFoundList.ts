import { parsePhoneNumberFromString } from "libphonenumber-js/max";
import { useState } from "react";
import { useAddressBook } from "@/context/AddressBookContext";
import { useMissingKinds } from "@/context/RecordsContext";
import { useNotFound, useTaggingEngine, useTagTree } from "@/context/TaggingContext";
import { useUndoableCommit } from "@/context/UndoContext";
import { displayName } from "@/logic/contacts/names";
import { asDeleted } from "@/logic/matching/linkEdits";
import type { NotFoundPerson } from "@/logic/matching/notFound";
import { tagLabel } from "@/logic/tags/tagTree";
import { canRead } from "@/services/addressBook/addressBookStore";
import type { Contact } from "@/types/contact";

function titleOf({ numbers }: NotFoundPerson): string {
  const shown = numbers.map(
    (number) => parsePhoneNumberFromString(number)?.formatInternational() ?? number
  );
  return shown.join(", ") || "Someone with no number";
}

export function useNotFoundList() {
  const tagging = useTaggingEngine();
  const commit = useUndoableCommit();
  const tree = useTagTree();
  const access = useAddressBook((book) => book.access);
  const isRead = useAddressBook((book) => book.status === "ready");
  const isSynced = !useMissingKinds().includes("contactTags");
  const [asked, setAsked] = useState<NotFoundPerson>();

  function identify(person: NotFoundPerson, contact: Contact | undefined) {
    setAsked(undefined);
    if (!contact) return;
    const edits = tagging.joinEdits(person.card, contact.deviceContactId);
    commit(`${displayName(contact)} now has the tags of ${titleOf(person)}.`, edits);
  }

  return {
    people: useNotFound(),
    canTell: isRead && canRead(access) && isSynced,
    isLimited: access === "limited",
    /** The props of `NotFoundCard`. */
    cardFor: (person: NotFoundPerson) => ({
      title: titleOf(person),
      tags: person.tagIds.map((id) => tagLabel(tree, id)),
      onIdentify: () => setAsked(person),
      onRemove: () =>
        commit(`Removed the tags of ${titleOf(person)}.`, {
          contactTags: person.links.map(asDeleted)
        })
    }),
    /** The props of `PickPeopleSheet`. */
    question: asked && {
      title: asked.numbers.length > 0 ? `Who is ${titleOf(asked)}?` : "Who is this?",
      onPick: ([contact]: readonly Contact[]) => identify(asked, contact),
      onClose: () => setAsked(undefined)
    }
  };
}
