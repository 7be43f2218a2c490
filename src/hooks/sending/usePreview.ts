import { useRouter } from "expo-router";
import { useMemo, useState } from "react";
import { useStore } from "zustand";
import { useAddressBook } from "@/context/AddressBookContext";
import { useComposer, useDraft } from "@/context/ComposerContext";
import { useMissingKinds } from "@/context/RecordsContext";
import { useNotFoundCount, useTaggingEngine } from "@/context/TaggingContext";
import { useWhileFocused } from "@/hooks/shell/useWhileFocused";
import { countPeople } from "@/logic/counting";
import { describeFilter } from "@/logic/filter/describeFilter";
import {
  areSamePeople,
  listRecipients,
  resolveAudience,
  type Audience,
  type Recipient
} from "@/logic/sending/audience";
import { NOT_SYNCED } from "@/logic/sending/batchSummary";
import * as drafts from "@/logic/sending/draft";
import { fixNearMisses } from "@/logic/sending/nearMisses";
import * as cardRules from "@/logic/sending/previewCards";
import type { CardFacts } from "@/logic/sending/previewCards";
import { withoutPlaceholders } from "@/logic/sending/rendering";
import { missingTagsError, sendError } from "@/logic/sending/sendRules";
import { textedLookup, type TextedLookup } from "@/logic/sending/texted";
import { liveTagId, tagLabel } from "@/logic/tags/tagTree";
import { showNotice } from "@/services/notices";
import type { TaggingEngine } from "@/services/tagging/taggingEngine";
import type { Contact } from "@/types/contact";
import type { Draft, Wording } from "@/types/draft";
import { NO_FILTER } from "@/types/tagFilter";
import { useCanText } from "./useCanText";
import { useCardActions, useContactEditing } from "./useCardActions";
import { useDoNotText } from "./useDoNotText";
import { queueRoute, useHistory, useWaitingSend } from "./useHistory";

type Tagging = ReturnType<TaggingEngine["store"]["getState"]>;

type ShownAudience = Audience & Pick<Tagging, "index"> & Pick<CardFacts, "leftOutTagOf">;

/** The cards that Preview shows, and `send`, which hands exactly those to the queue. */
export function usePreview() {
  const router = useRouter();
  const composer = useComposer();
  const update = composer.draft.setState;
  const canText = useCanText();
  // The draft is emptied as its send starts, while this screen is still fading away.
  const [sentDraft, setSentDraft] = useState<Draft>();
  const { openedId, openContact } = useContactEditing();
  const { stored, draft, audience: live } = useDraftAudience(sentDraft);
  const { audience, showNewList } = useHeldAudience(live, openedId);
  const { cards, facts } = useCards(audience, draft, draft);
  const { tree } = audience.index;
  const filter = draft.source === "filter" ? draft.filter : undefined;
  const sentence = filter && describeFilter(tree, filter);
  const message = drafts.messageOf(draft);

  const included = cardRules.includedCards(cards);
  const missing = useMissingKinds();
  const syncError = missing.includes("doNotText") ? NOT_SYNCED : undefined;
  const error = syncError ?? missingTagsError(draft, missing) ?? sendError(draft, included);

  /** Stores the send, opens its first sheet, and puts the queue in place of this screen. */
  function send() {
    if (error || showNewList || composer.draft.getState() !== stored) return;
    if (!canText) return showNotice("Nothing was sent. Use Copy, then paste into another app.");
    setSentDraft(stored);
    const batchId = composer.queue.start({
      message,
      mode: draft.mode,
      templateId: draft.templateId,
      replaces: draft.replaces ?? undefined,
      audience: sentence ?? `${countPeople(cards.length)} you picked`,
      people: cardRules.peopleToSend(cards, draft)
    });
    if (batchId) router.replace(queueRoute(batchId));
    update(drafts.EMPTY_DRAFT);
    composer.freshStarts.setState((count) => count + 1);
  }

  return {
    draft,
    cards,
    facts,
    sentence,
    canText,
    error,
    showNewList,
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

/** The draft and who it is for, as they last were while this screen was in front. */
export function useDraftAudience(frozen?: Draft) {
  const stored = useWhileFocused(useDraft((whole) => frozen ?? whole));
  const tagging = useWhileFocused(useStore(useTaggingEngine().store));
  const draft = useMemo(() => drafts.currentDraft(stored), [stored]);
  return { stored, draft, audience: audienceOf(tagging, draft) };
}

/** A card for each person. A change to one card repeats none of the look-ups for the others. */
export function useCards(audience: ShownAudience, draft: Draft, wording: Wording) {
  const { people, index, leftOutTagOf } = audience;
  const { mode, body, groupText } = wording;
  const country = useAddressBook((book) => book.homeCountry);
  const doNotText = useWhileFocused(useDoNotText());
  const texted = useWhileFocused(
    useTextedRecord(drafts.messageOf(wording), draft.replaces ?? undefined)
  );

  const facts = useMemo(
    (): CardFacts => ({
      wording: { mode, body, groupText },
      doNotText,
      texted,
      leftOutTagOf
    }),
    [mode, body, groupText, doNotText, texted, leftOutTagOf]
  );
  const unchanged = useMemo(
    () => cardRules.buildCards(recipientsOf(people, country), facts),
    [people, country, facts]
  );
  const cards = useMemo(
    () => cardRules.applyChanges(unchanged, index.directory, draft.cardChanges, facts),
    [unchanged, index, draft.cardChanges, facts]
  );
  return { cards, facts };
}

/**
 * Holds the people on screen still while a sync or the address book changes who matches. The
 * contact whom the user opened from a card is the exception: that change is their own.
 */
function useHeldAudience(live: ShownAudience, openedId: string | undefined) {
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
    showNewList: isBehind ? () => setShown(live) : undefined
  };
}

/** Who has had `message`, and who was texted lately. `replaces` is as in `NewSend`. */
function useTextedRecord(message: string, replaces?: string): TextedLookup {
  const { batches } = useComposer();
  const history = useHistory();
  const [openedAt] = useState(Date.now);
  return useMemo(
    () => textedLookup(batches.loadTextedRecord(history), openedAt, message, replaces),
    [batches, history, openedAt, message, replaces]
  );
}

// Preview opens on the audience that the Send tab has already worked out.
const audiences = new WeakMap<Tagging, { choice: unknown; audience: ShownAudience }>();
const recipientLists = new WeakMap<readonly Contact[], { country: string; list: Recipient[] }>();

function audienceOf(tagging: Tagging, draft: Draft): ShownAudience {
  const choice = draft.source === "picked" ? draft.picks : draft.filter;
  const known = audiences.get(tagging);
  if (known?.choice === choice) return known.audience;

  const { index } = tagging;
  const leftOutTagIdOf = tagging.leftOutBy(drafts.leftOutTagIds(draft));
  function leftOutTagOf(dialable: string) {
    const tagId = leftOutTagIdOf(dialable);
    return tagId && tagLabel(index.tree, liveTagId(index.tree, tagId) ?? tagId);
  }
  const audience = { ...resolveAudience(index, draft), index, leftOutTagOf };
  audiences.set(tagging, { choice, audience });
  return audience;
}

function recipientsOf(people: readonly Contact[], country: string): Recipient[] {
  let known = recipientLists.get(people);
  if (known?.country !== country) {
    known = { country, list: listRecipients(people, country) };
    recipientLists.set(people, known);
  }
  return known.list;
}
