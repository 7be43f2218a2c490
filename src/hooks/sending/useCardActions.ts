import { useIsFocused, useRouter } from "expo-router";
import { useEffect, useState } from "react";
import type { CardActions } from "@/components/sending/PreviewList";
import { useAddressBookStore } from "@/context/AddressBookContext";
import { useComposer } from "@/context/ComposerContext";
import { contactWithId } from "@/logic/contacts/directory";
import * as drafts from "@/logic/sending/draft";
import * as cardRules from "@/logic/sending/previewCards";
import type { PreviewCard } from "@/logic/sending/previewCards";
import type { Contact } from "@/types/contact";
import type { CardChange, Draft } from "@/types/draft";
import { useDoNotTextActions } from "./useDoNotText";

/** What can be done to cards. The functions are stable, so changing one card redraws no other. */
export function useCardActions(openContact: (contact: Contact) => void): CardActions {
  const update = useComposer().draft.setState;
  const { setSelection } = useDoNotTextActions();

  const change = (
    cards: readonly PreviewCard[],
    to: (card: PreviewCard, now: Draft) => CardChange
  ) =>
    update((now) =>
      drafts.changeCards(
        now,
        cardRules.changesTo(cards, (card) => to(card, now))
      )
    );

  return {
    leaveOut: (cards) => change(cards, cardRules.leaveOut),
    putBack: (cards, only) => change(cards, (card) => cardRules.putBack(card, only)),
    takeLikelyNames: (cards) => change(cards, () => ({ likelyName: true })),
    chooseNumber: (card, number) => change([card], () => cardRules.chooseNumber(card, number)),
    editText: (card, text) => change([card], (_, now) => cardRules.editText(card, now.body, text)),
    undoEdit: (card) => change([card], () => ({ text: undefined, likelyName: undefined })),
    addToDoNotText: ({ contact }) => setSelection([contact], true),
    openContact: ({ contact }) => openContact(contact)
  };
}

/** Opens a contact's editor, and keeps their pick and their card's changes through the edit. */
export function useContactEditing() {
  const router = useRouter();
  const update = useComposer().draft.setState;
  const [opened, setOpened] = useState<Contact>();
  const addressBook = useAddressBookStore();
  const isAway = !useIsFocused();

  useEffect(() => {
    if (!opened || !isAway) return undefined;
    let known = opened;
    return addressBook.subscribe(({ directory }) => {
      const [before, after] = [known, contactWithId(directory, opened.deviceContactId)];
      if (!after || after === before) return;
      known = after;
      update((draft) => drafts.followEdit(draft, before, after));
    });
  }, [opened, isAway, addressBook, update]);

  function openContact(contact: Contact) {
    setOpened(contact);
    router.push({ pathname: "/contact/edit", params: { id: contact.deviceContactId } });
  }
  return { openedId: opened?.deviceContactId, openContact };
}
