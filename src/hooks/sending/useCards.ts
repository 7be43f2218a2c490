import { useMemo } from "react";
import { useStore } from "zustand";
import { useAddressBook } from "@/context/AddressBookContext";
import { useDraft } from "@/context/ComposerContext";
import { useTaggingEngine } from "@/context/TaggingContext";
import { useWhileFocused } from "@/hooks/shell/useWhileFocused";
import {
  listRecipients,
  resolveAudience,
  type Audience,
  type Recipient
} from "@/logic/sending/audience";
import { currentDraft, leftOutTagIds, messageOf } from "@/logic/sending/draft";
import { applyChanges, buildCards, type CardFacts } from "@/logic/sending/previewCards";
import { liveTagId, tagLabel } from "@/logic/tags/tagTree";
import type { TaggingEngine } from "@/services/tagging/taggingEngine";
import type { Contact } from "@/types/contact";
import type { Draft, Wording } from "@/types/draft";
import { useDoNotText } from "./useDoNotText";
import { useTextedRecord } from "./useSends";

type Tagging = ReturnType<TaggingEngine["store"]["getState"]>;

export type ShownAudience = Audience & Pick<Tagging, "index"> & Pick<CardFacts, "leftOutTagOf">;

// Preview opens on the audience that the Send tab has already worked out.
const audiences = new WeakMap<Tagging, { choice: unknown; audience: ShownAudience }>();
const recipientLists = new WeakMap<readonly Contact[], { country: string; list: Recipient[] }>();

function audienceOf(tagging: Tagging, draft: Draft): ShownAudience {
  const choice = draft.source === "picked" ? draft.picks : draft.filter;
  const known = audiences.get(tagging);
  if (known?.choice === choice) return known.audience;

  const { index } = tagging;
  const leftOutTagIdOf = tagging.leftOutBy(leftOutTagIds(draft));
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

/** The draft and who it is for, as they last were while this screen was in front. */
export function useDraftAudience(frozen?: Draft) {
  const stored = useWhileFocused(useDraft((whole) => frozen ?? whole));
  const tagging = useWhileFocused(useStore(useTaggingEngine().store));
  const draft = useMemo(() => currentDraft(stored), [stored]);
  return { stored, draft, audience: audienceOf(tagging, draft) };
}

/** A card for each person. A change to one card repeats none of the look-ups for the others. */
export function useCards(audience: ShownAudience, draft: Draft, wording: Wording) {
  const { people, index, leftOutTagOf } = audience;
  const { mode, body, groupText } = wording;
  const country = useAddressBook((book) => book.homeCountry);
  const doNotText = useWhileFocused(useDoNotText());
  const texted = useWhileFocused(useTextedRecord(messageOf(wording), draft.replaces ?? undefined));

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
    () => buildCards(recipientsOf(people, country), facts),
    [people, country, facts]
  );
  const cards = useMemo(
    () => applyChanges(unchanged, index.directory, draft.cardChanges, facts),
    [unchanged, index, draft.cardChanges, facts]
  );
  return { cards, facts };
}
