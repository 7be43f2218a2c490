import { useMemo } from "react";
import { useAddressBook } from "@/context/AddressBookContext";
import { useDraft } from "@/context/ComposerContext";
import { useTagIndex } from "@/context/TaggingContext";
import { useWhileFocused } from "@/hooks/shell/useWhileFocused";
import type { TagIndex } from "@/logic/filter/tagIndex";
import { listRecipients, resolveAudience, type Recipient } from "@/logic/sending/audience";
import { currentDraft, messageOf } from "@/logic/sending/draft";
import { applyChanges, buildCards, type CardFacts } from "@/logic/sending/previewCards";
import { tagLabel } from "@/logic/tags/tagTree";
import type { Contact } from "@/types/contact";
import type { Draft, Wording } from "@/types/draft";
import { useDoNotText } from "./useDoNotText";
import { useTextedRecord } from "./useSends";

export type ShownAudience = ReturnType<typeof resolveAudience> & { index: TagIndex };

// Preview opens on the audience that the Send tab has already worked out.
const audiences = new WeakMap<TagIndex, { choice: unknown; audience: ShownAudience }>();
const recipientLists = new WeakMap<readonly Contact[], { country: string; list: Recipient[] }>();

function audienceOf(index: TagIndex, draft: Draft): ShownAudience {
  const choice = draft.source === "picked" ? draft.picks : draft.filter;
  let known = audiences.get(index);
  if (known?.choice !== choice) {
    known = { choice, audience: { ...resolveAudience(index, draft), index } };
    audiences.set(index, known);
  }
  return known.audience;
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
  const index = useWhileFocused(useTagIndex());
  const draft = useMemo(() => currentDraft(stored), [stored]);
  return { stored, draft, audience: audienceOf(index, draft) };
}

/** A card for each person. A change to one card repeats none of the look-ups for the others. */
export function useCards({ people, index }: ShownAudience, draft: Draft, wording: Wording) {
  const { mode, body, groupText } = wording;
  const country = useAddressBook((book) => book.homeCountry);
  const doNotText = useWhileFocused(useDoNotText());
  const texted = useWhileFocused(useTextedRecord(messageOf(wording), draft.replaces ?? undefined));
  const leftOutTagIdOf = useMemo(
    () =>
      (_: string): string | undefined =>
        undefined,
    []
  );
  const { tree } = index;

  const facts = useMemo(
    (): CardFacts => ({
      wording: { mode, body, groupText },
      country,
      doNotText,
      texted,
      leftOutTagOf(dialable) {
        const tagId = leftOutTagIdOf(dialable);
        return tagId && (tree.nodes.has(tagId) ? tagLabel(tree, tagId) : "a tag that you left out");
      }
    }),
    [mode, body, groupText, country, doNotText, texted, leftOutTagIdOf, tree]
  );
  const unchanged = useMemo(
    () => buildCards(recipientsOf(people, facts.country), facts),
    [people, facts]
  );
  const cards = useMemo(
    () => applyChanges(unchanged, index.directory, draft.cardChanges, facts),
    [unchanged, index, draft.cardChanges, facts]
  );
  return { cards, facts };
}
