import { countPeople, formatNumber } from "@/logic/counting";
import type { ItemStatus, LeftOutReason, QueueState, SendBatch, SendItem } from "@/types/sendBatch";
import { positionsWith } from "./queue";

const COUNTED_AS = [
  "sent",
  "cancelled",
  "failed",
  "skipped",
  "pending",
  "with no number",
  "left out"
] as const;

export type ResultWord = (typeof COUNTED_AS)[number];

/** Each result's word, and the reason where the word alone doesn't give it. */
const RESULTS: Record<ItemStatus, { word: ResultWord; reason?: string }> = {
  sent: { word: "sent" },
  cancelled: { word: "cancelled" },
  failed: { word: "failed" },
  pending: { word: "pending" },
  noNumber: { word: "with no number" },
  excluded: { word: "left out" },
  doNotText: { word: "skipped", reason: "On Do not text" },
  repeat: { word: "skipped", reason: "Already got this message" },
  numberChanged: { word: "skipped", reason: "Their number changed" },
  contactGone: { word: "skipped", reason: "Their contact was deleted or replaced" },
  replaced: { word: "skipped", reason: "Moved to the changed message" }
};

const LEFT_OUT: Record<LeftOutReason, string> = {
  noNumber: "No number to text",
  doNotText: "On Do not text",
  repeat: "Already got this message",
  sameNumber: "Same number as someone else",
  leftOutTag: "Their number is in a tag that was left out",
  shortCode: "A short code or emergency number",
  byHand: "You left them out"
};

export function explainResult(result: ItemStatus, { leftOut }: SendItem) {
  return {
    word: RESULTS[result].word,
    reason: leftOut ? LEFT_OUT[leftOut] : RESULTS[result].reason
  };
}

export function countResults({ results }: QueueState, ...words: ResultWord[]): number {
  return results.filter((result) => words.includes(RESULTS[result].word)).length;
}

/** "2 sent, 1 cancelled". */
export function describeResults(state: QueueState): string {
  return COUNTED_AS.flatMap((word) => {
    const count = countResults(state, word);
    return count > 0 || word === "sent" ? `${formatNumber(count)} ${word}` : [];
  }).join(", ");
}

/** Those whom Preview let through. */
export function countIncluded(state: QueueState): number {
  return state.results.length - countResults(state, "left out", "with no number");
}

/** "4 of 12". */
export function describeTurn(state: QueueState): string {
  const pending = countResults(state, "pending");
  if (state.mode === "group") return `One text to ${countPeople(pending)}`;
  return `${countIncluded(state) - pending + 1} of ${countIncluded(state)}`;
}

/** Positions in the order of the summary: those who missed it come first, and the sent last. */
export function summaryOrder(state: QueueState): number[] {
  return [
    ...positionsWith(state, "failed", "cancelled"),
    ...positionsWith(state, "doNotText", "repeat", "numberChanged", "contactGone"),
    ...positionsWith(state, "noNumber"),
    ...positionsWith(state, "excluded"),
    ...positionsWith(state, "pending", "replaced"),
    ...positionsWith(state, "sent")
  ];
}

/** "In Buyers · Batch 2 of 3 · Jan 6, 2027, 9:41 AM". */
export function describeBatch({ audience, mode, part, parts, createdAt }: SendBatch): string {
  return [
    audience,
    mode === "group" && "Group",
    parts > 1 && `Batch ${part} of ${parts}`,
    new Date(createdAt).toLocaleString("en-US", { dateStyle: "medium", timeStyle: "short" })
  ]
    .filter(Boolean)
    .join(" · ");
}

/** "Send next 200". */
export function nextBatchLabel(batch: SendBatch): string {
  return `Send next ${formatNumber(countResults(batch, "pending"))}`;
}

export const NOT_SYNCED =
  "Your Do not text list hasn't reached this phone yet. Go online and let it sync, then send.";
