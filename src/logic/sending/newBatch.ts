import { normalizeNumber } from "@/logic/numbers/phoneNumbers";
import { makeContactKey } from "@/logic/matching/claim";
import type { Draft } from "@/types/draft";
import type { ItemContent, SendBatch } from "@/types/sendBatch";
import { groupTextOf } from "./draft";
import { cardText, type PreviewCard } from "./previewCards";

const EXCERPT_LENGTH = 80;

interface Occasion {
  id: string;
  now: string;
  region: string;
}

/** Fixes the previewed texts and numbers. Nothing that happens to the contacts changes them after. */
export function newBatch(
  draft: Draft,
  cards: readonly PreviewCard[],
  { id, now, region }: Occasion
): { batch: SendBatch; contents: ItemContent[] } {
  const isGroup = draft.mode === "group";
  const words = (isGroup ? groupTextOf(draft) : draft.body).trim().replace(/\s+/g, " ");
  return {
    batch: {
      id,
      mode: draft.mode,
      templateId: draft.templateId,
      createdAt: now,
      status: "draft",
      excerpt: [...words].slice(0, EXCERPT_LENGTH).join(""),
      results: cards.map((card) => (card.excluded ? "excluded" : "pending")),
      sheetOpened: false
    },
    contents: cards.map((card) => ({
      contactKey: makeContactKey(
        card.recipient.contact.deviceContactId,
        normalizeNumber(card.recipient.phone.number, region)
      ),
      phone: card.recipient.dialable,
      renderedText: card.excluded ? "" : cardText(card, draft),
      edited: isGroup ? draft.groupText !== null : card.editedText !== undefined
    }))
  };
}
