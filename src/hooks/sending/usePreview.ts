import { useRouter } from "expo-router";
import { useMemo, useState } from "react";
import { useAddressBook } from "@/context/AddressBookContext";
import { useComposer, useDraft } from "@/context/ComposerContext";
import { describeFilter } from "@/logic/filter/describeFilter";
import { EMPTY_DRAFT } from "@/logic/sending/draft";
import { newBatch } from "@/logic/sending/newBatch";
import { buildCards, includedCards } from "@/logic/sending/previewCards";
import { areSamePeople, listRecipients } from "@/logic/sending/recipients";
import { obstacleTo } from "@/logic/sending/sendRules";
import { newId } from "@/services/newId";
import { showNotice } from "@/services/notices";
import type { Draft } from "@/types/draft";
import { useAudience } from "./useAudience";
import { useCanText } from "./useCanText";

/** Holds the people on screen still while a sync or the address book changes who matches. */
function useSteadyAudience(draft: Draft) {
  const live = useAudience(draft);
  const [shown, setShown] = useState({ audience: live, picks: draft.picks });
  const catchUp = () => setShown({ audience: live, picks: draft.picks });

  const wasTrimmedByUser = shown.picks !== draft.picks;
  const hasJustLoaded = shown.audience.people.length === 0 && live.people.length > 0;
  if (wasTrimmedByUser || hasJustLoaded) catchUp();

  const isBehind = useMemo(
    () => shown.audience !== live && !areSamePeople(shown.audience.people, live.people),
    [shown, live]
  );
  return { ...shown.audience, catchUp: isBehind ? catchUp : undefined };
}

export function usePreview() {
  const router = useRouter();
  const composer = useComposer();
  const region = useAddressBook((book) => book.region);
  const canText = useCanText();
  // The draft is emptied as its batch starts, while this screen is still sliding away.
  const [sentDraft, setSentDraft] = useState<Draft>();
  const draft = useDraft((current) => sentDraft ?? current);
  const { people, lost, index, catchUp } = useSteadyAudience(draft);

  const { recipients, numberless } = useMemo(
    () => listRecipients(people, region),
    [people, region]
  );
  const cards = useMemo(
    () => buildCards(index.directory, recipients, draft),
    [index, recipients, draft]
  );
  const included = includedCards(cards);
  const obstacle = obstacleTo(draft, included);

  function send() {
    if (obstacle || catchUp || composer.draft.getState() !== draft) return;
    if (!canText) return showNotice("Nothing was sent. Use Copy, then paste into another app.");
    const occasion = { id: newId(), now: new Date().toISOString(), region };
    const { batch, contents } = newBatch(draft, cards, occasion);
    composer.batches.add(batch, contents);
    setSentDraft(draft);
    composer.draft.setState(EMPTY_DRAFT);
    composer.arrivals.setState((count) => count + 1);
    router.replace({ pathname: "/send/queue", params: { id: batch.id } });
    composer.queue.resume(batch.id);
  }

  return {
    draft,
    cards,
    included,
    numberless,
    lost,
    canText,
    obstacle,
    catchUp,
    send,
    isEmpty: people.length === 0 || draft.body.trim() === "",
    sentence: draft.source === "picked" ? undefined : describeFilter(index.tree, draft.filter)
  };
}
