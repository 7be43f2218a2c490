import { useIsFocused, useRouter } from "expo-router";
import { useEffect, useMemo, useState } from "react";
import type { CardActions } from "@/components/sending/RecipientCard";
import { useAddressBook, useAddressBookStore } from "@/context/AddressBookContext";
import { useComposer } from "@/context/ComposerContext";
import { useMissingKinds } from "@/context/RecordsContext";
import { useNotFoundCount } from "@/context/TaggingContext";
import { useContactSearch } from "@/hooks/contacts/useContactSearch";
import { useWhileFocused } from "@/hooks/shell/useWhileFocused";
import { contactWithId } from "@/logic/contacts/directory";
import { contactsAt } from "@/logic/contacts/listOrder";
import { countPeople } from "@/logic/counting";
import { describeFilter } from "@/logic/filter/describeFilter";
import { areSamePeople } from "@/logic/sending/audience";
import * as drafts from "@/logic/sending/draft";
import { fixNearMisses } from "@/logic/sending/nearMisses";
import * as cardRules from "@/logic/sending/previewCards";
import type { PreviewCard } from "@/logic/sending/previewCards";
import { withoutPlaceholders } from "@/logic/sending/rendering";
import { missingTagsError, obstacleTo } from "@/logic/sending/sendRules";
import { showNotice } from "@/services/notices";
import type { Contact } from "@/types/contact";
import type { CardChange, Draft } from "@/types/draft";
import { NO_FILTER } from "@/types/tagFilter";
import { useCanText } from "./useCanText";
import { useCards, useDraftAudience, type ShownAudience } from "./useCards";
import { useDoNotTextActions } from "./useDoNotText";
import { useCanStartSend, useStartSend, useWaitingSend } from "./useSends";

/**
 * Holds the people on screen still while a sync or the address book changes who matches. The
 * contact whom the user opened from a card is the exception: that change is their own.
 */
function useSteadyAudience(live: ShownAudience, openedId: string | undefined) {
  const [shown, setShown] = useState(live);
  const isBehind = useMemo(
    () =>
      shown !== live &&
      shown.people.length > 0 &&
      !areSamePeople(shown.people, live.people, openedId),
    [shown, live, openedId]
  );
  if (shown !== live && !isBehind) setShown(live);
  return {
    audience: isBehind ? shown : live,
    catchUp: isBehind ? () => setShown(live) : undefined
  };
}

/** Opens a contact's editor, and keeps their pick and their card's changes through the edit. */
function useContactEditing() {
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

/** What can be done to cards. The functions last, so that a change to one card draws no other. */
function useCardActions(openContact: (contact: Contact) => void): CardActions {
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

export function usePreview() {
  const composer = useComposer();
  const update = composer.draft.setState;
  const canText = useCanText();
  const startSend = useStartSend();
  // The draft is emptied as its send starts, while this screen is still fading away.
  const [sentDraft, setSentDraft] = useState<Draft>();
  const { openedId, openContact } = useContactEditing();
  const { stored, draft, audience: live } = useDraftAudience(sentDraft);
  const { audience, catchUp } = useSteadyAudience(live, openedId);
  const { cards, facts } = useCards(audience, draft, draft);
  const { tree } = audience.index;
  const filter = draft.source === "filter" ? draft.filter : undefined;
  const sentence = filter && describeFilter(tree, filter);
  const message = drafts.messageOf(draft);

  const included = cardRules.includedCards(cards);
  const syncObstacle = useCanStartSend();
  const missing = useMissingKinds();
  const obstacle = syncObstacle ?? missingTagsError(draft, missing) ?? obstacleTo(draft, included);

  function send() {
    if (obstacle || catchUp || composer.draft.getState() !== stored) return;
    if (!canText) return showNotice("Nothing was sent. Use Copy, then paste into another app.");
    setSentDraft(stored);
    startSend({
      message,
      mode: draft.mode,
      templateId: draft.templateId,
      replaces: draft.replaces ?? undefined,
      audience: sentence ?? `${countPeople(cards.length)} you picked`,
      people: cardRules.peopleToSend(cards, draft)
    });
    update(drafts.EMPTY_DRAFT);
    composer.arrivals.setState((count) => count + 1);
  }

  return {
    draft,
    cards,
    facts,
    sentence,
    canText,
    obstacle,
    catchUp,
    send,
    recipientCount: included.length,
    isEmpty: cards.length === 0 || draft.body.trim() === "",
    lost: audience.lost,
    notFound: useNotFoundCount(filter ?? NO_FILTER),
    waiting: useWaitingSend(message),
    earlierLeaveOuts: drafts.countEarlierLeaveOuts(stored),
    actions: useCardActions(openContact),
    keepChanges: () => update(drafts.keepChanges),
    discardEdits: () => update(drafts.dropHandEdits),
    editGroupText: (text?: string) => update((now) => drafts.editGroupText(now, text)),
    fixPlaceholders: () => update((now) => drafts.correctMessage(now, fixNearMisses)),
    removePlaceholders: () => update((now) => drafts.correctMessage(now, withoutPlaceholders)),
    switchToIndividual: () => update({ mode: "individual" })
  };
}

/** The ids of the contacts that a search finds, or undefined for a blank one. */
export function useFoundIds(query: string): ReadonlySet<string> | undefined {
  const directory = useWhileFocused(useAddressBook((book) => book.directory));
  const found = useContactSearch(query);
  return found && new Set(contactsAt(directory, found).map((each) => each.deviceContactId));
}
