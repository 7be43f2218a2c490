import type { SendBatch } from "@/types/sendBatch";
import { isUnfinished } from "./batchSummary";
import { DAY_MS } from "./texted";

export const HISTORY_BOUND = { days: 30, batches: 50, bytes: 250_000 } as const;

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
