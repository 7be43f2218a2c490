import { useComposer } from "@/context/ComposerContext";
import {
  changeCard,
  dropHandEdits,
  pickOnly,
  removeGroupPlaceholders,
  writeBody
} from "@/logic/sending/draft";
import { markOf } from "@/logic/sending/personMarks";
import type { PreviewCard } from "@/logic/sending/previewCards";
import type { Recipient } from "@/logic/sending/recipients";
import { renderMessage } from "@/logic/sending/rendering";
import { RECIPIENT_LIMITS } from "@/logic/sending/sendRules";
import type { Contact } from "@/types/contact";
import type { Draft, PersonMark } from "@/types/draft";
import type { SendMode } from "@/types/sendBatch";
import type { TagFilter } from "@/types/tagFilter";

export function useDraftActions() {
  const update = useComposer().draft.setState;

  return {
    setSource: (source: Draft["source"]) => update({ source }),
    setFilter: (filter: TagFilter) => update({ filter, source: "filter" }),
    setMode: (mode: SendMode) => update({ mode }),
    setBody: (body: string) => update((draft) => writeBody(draft, body)),
    pick: (people: readonly Contact[]) => update(pickOnly(people)),
    keepFirst: (included: readonly PreviewCard[]) =>
      update(({ mode }) =>
        pickOnly(included.slice(0, RECIPIENT_LIMITS[mode]).map((card) => card.recipient.contact))
      ),
    removePlaceholders: () => update(removeGroupPlaceholders),
    keepEdits: () => update(({ body }) => ({ editedFrom: body })),
    discardEdits: () => update(dropHandEdits),
    /** With no text, or the text that the message gives anyway, the card is no longer edited. */
    editCard: ({ contact }: Recipient, mark: PersonMark | undefined, text?: string) =>
      update((draft) => {
        const isEdit = text !== renderMessage(draft.body, contact);
        return changeCard(draft, mark ?? markOf(contact), { text: isEdit ? text : undefined });
      }),
    editGroupText: (text?: string) =>
      update(({ body }) => ({
        groupText: text === undefined || text === body.trim() ? null : text,
        editedFrom: body
      })),
    setExcluded: ({ contact }: Recipient, mark: PersonMark | undefined, excluded: boolean) =>
      update((draft) => changeCard(draft, mark ?? markOf(contact), { excluded }))
  };
}
