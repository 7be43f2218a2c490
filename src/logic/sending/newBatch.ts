import { numberMap } from "@/logic/numbers/sameNumber";
import type { ItemStatus, NewSend, SendBatch, SendItem } from "@/types/sendBatch";
import { markOf } from "./personMarks";
import { digestText } from "./texted";

export const BATCH_SIZE = 200;
export const SEND_LIMIT = 2000;
export const EXCERPT_LENGTH = 80;

function firstResult({ leftOut }: SendItem): ItemStatus {
  if (!leftOut) return "pending";
  return leftOut === "noNumber" ? "noNumber" : "excluded";
}

/** Freezes the previewed texts and numbers into batches. The first also lists those left out. */
export function newBatches(
  { mode, templateId, message, audience, people }: NewSend,
  now: string,
  newId: () => string
): { batch: SendBatch; items: SendItem[] }[] {
  // Putting back one of two people who share a number asks for both texts, in either order.
  const putBack = numberMap();
  for (const each of people) if (each.putBack && !each.leftOut) putBack.add(each.number, true);

  const items = people.map(({ contact, number, text, edited, leftOut }) => ({
    mark: markOf(contact),
    phone: number,
    renderedText: leftOut ? "" : text,
    edited,
    putBack: putBack.has(number),
    ...(leftOut && { leftOut })
  }));
  const included = items.filter((item) => !item.leftOut);
  const parts = Math.ceil(included.length / BATCH_SIZE);
  const shared = {
    sendId: newId(),
    parts,
    mode,
    templateId,
    audience,
    createdAt: now,
    activeAt: now,
    excerpt: [...message.trim().replace(/\s+/g, " ")].slice(0, EXCERPT_LENGTH).join(""),
    messageDigest: digestText(message),
    status: "draft",
    sheetOpened: false
  } as const;

  return Array.from({ length: parts }, (_, index) => {
    const own = included.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE);
    if (index === 0) own.push(...items.filter((item) => item.leftOut));
    const id = index === 0 ? shared.sendId : newId();
    return { batch: { ...shared, id, part: index + 1, results: own.map(firstResult) }, items: own };
  });
}
