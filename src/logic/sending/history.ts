import type { QueueState, SendBatch } from "@/types/sendBatch";
import { countResults } from "./batchSummary";
import { DAY_MS } from "./texted";

export const HISTORY_BOUND = { days: 30, batches: 50, bytes: 250_000 } as const;

export function isUnfinished({ status }: QueueState): boolean {
  return status !== "done";
}

export interface WaitingSend {
  /** The batch to go on with. */
  next: SendBatch;
  /** How many texts wait, in all of the send's batches. */
  left: number;
}

/** The sends that still have texts waiting, in the order of `batches`. */
export function waitingSends(batches: readonly SendBatch[]): WaitingSend[] {
  const sends = new Map<string, WaitingSend>();
  for (const batch of batches.filter(isUnfinished)) {
    const { next = batch, left = 0 } = sends.get(batch.sendId) ?? {};
    sends.set(batch.sendId, { next, left: left + countResults(batch, "pending") });
  }
  return [...sends.values()];
}

/**
 * The batches that no longer fit, of those given newest first. Those of the last 30 days always
 * stay, as do those of an unfinished send and the one whose summary is on screen.
 */
export function batchesToForget<Batch extends SendBatch & { bytes: number }>(
  batches: readonly Batch[],
  shown: Batch,
  now: number
): Batch[] {
  const kept = new Set([shown, ...batches.filter(isUnfinished)].map(({ sendId }) => sendId));
  let bytes = 0;
  return batches.filter((batch, index) => {
    bytes += batch.bytes;
    const fits = index < HISTORY_BOUND.batches && bytes <= HISTORY_BOUND.bytes;
    const isRecent = Date.parse(batch.activeAt) > now - HISTORY_BOUND.days * DAY_MS;
    return !fits && !isRecent && !kept.has(batch.sendId);
  });
}
