import { useRouter } from "expo-router";
import { useDeferredValue, useState } from "react";
import { useStore } from "zustand";
import { useComposer } from "@/context/ComposerContext";
import * as drafts from "@/logic/sending/draft";
import { lengthError } from "@/logic/sending/messageLength";
import { includedCards } from "@/logic/sending/previewCards";
import { withoutPlaceholders } from "@/logic/sending/rendering";
import { bodyError } from "@/logic/sending/sendRules";
import { copyText } from "@/services/clipboard";
import type { Contact } from "@/types/contact";
import type { Draft, Wording } from "@/types/draft";
import type { SendMode } from "@/types/sendBatch";
import type { TagFilter } from "@/types/tagFilter";
import { useCards, useDraftAudience } from "./useCards";

/** The Send tab only counts people, so typing need not work out their cards again. */
const ANY_WORDING: Wording = { mode: "group", body: "", groupText: null };

/** The Send tab's view of the draft, and what can be done to it there. */
export function useComposing() {
  const router = useRouter();
  const composer = useComposer();
  const update = composer.draft.setState;
  const { stored, draft, audience } = useDraftAudience();
  const { cards } = useCards(useDeferredValue(audience), draft, ANY_WORDING);
  const arrivals = useStore(composer.arrivals);
  const [wasRefused, setWasRefused] = useState(false);
  const [cleared, setCleared] = useState<Draft>();
  if (cleared && stored !== drafts.EMPTY_DRAFT && stored !== cleared) setCleared(undefined);

  const { body } = draft;
  const isForNobody = audience.people.length === 0;
  const hasContent = body !== "" || draft.picks.size > 0 || drafts.audienceKey(draft).length > 0;

  function startOver() {
    setCleared(stored);
    setWasRefused(false);
    update(drafts.EMPTY_DRAFT, true);
  }

  return {
    draft,
    audience,
    arrivals,
    recipientCount: includedCards(cards).length,
    peopleError: wasRefused && isForNobody ? "Choose at least one person first." : undefined,
    messageError: wasRefused ? bodyError(body) : lengthError(body),
    startOver: hasContent ? startOver : undefined,
    undoStartOver: cleared && !hasContent ? () => update(cleared) : undefined,
    setSource: (source: Draft["source"]) => update({ source }),
    setFilter: (filter: TagFilter) => update({ filter, source: "filter" }),
    setMode: (mode: SendMode) => update({ mode }),
    setBody: (text: string) => update((now) => drafts.writeBody(now, text)),
    pick: (people: readonly Contact[]) => update((now) => drafts.adjustPicks(now, people)),
    removePlaceholders: () => update((now) => drafts.correctMessage(now, withoutPlaceholders)),
    openPreview() {
      const isReady = !isForNobody && bodyError(body) === undefined;
      setWasRefused(!isReady);
      if (isReady) router.navigate("/send/preview");
    },
    copyBody: () => (body.trim() === "" ? setWasRefused(true) : void copyText(body)),
    saveAsTemplate: () => router.navigate("/template/edit?from=message")
  };
}

/** The template that is waiting for an answer, if any, and the answers. */
export function useTemplateOffer(shown: Draft) {
  const { draft, offered } = useComposer();
  const template = useStore(offered, (state) => state.template);
  if (!template) return undefined;

  const onClose = () => offered.setState({ template: undefined });
  const answer = (settle: (draft: Draft) => Draft) => () => {
    draft.setState((now) => settle(drafts.adoptTemplate(now, template)));
    onClose();
  };
  return {
    title: template.title,
    editCount: drafts.countHandEdits(shown),
    onClose,
    onKeepEdits: answer(drafts.keepChanges),
    onReplace: answer(drafts.dropHandEdits)
  };
}
