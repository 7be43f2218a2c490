import type { SendBatch } from "@/types/sendBatch";
import { isUnfinished } from "./batchSummary";

export const HISTORY_BOUND = { batches: 50, bytes: 250_000 } as const;

/**
 * The finished batches that no longer fit, of those given newest first. An unfinished batch always
 * stays, and so does the one that has just finished, whose summary is on screen.
 */
export function batchesToForget<Batch extends SendBatch & { bytes: number }>(
  batches: readonly Batch[],
  justFinished: Batch
): Batch[] {
  let count = 1;
  let bytes = justFinished.bytes;
  return batches.filter((batch) => {
    if (isUnfinished(batch) || batch.id === justFinished.id) return false;
    count += 1;
    bytes += batch.bytes;
    return count > HISTORY_BOUND.batches || bytes > HISTORY_BOUND.bytes;
  });
}
