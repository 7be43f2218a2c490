import { useBatches } from "@/context/ComposerContext";
import { isUnfinished } from "@/logic/sending/batchSummary";

export function useHasWaitingBatch(): boolean {
  return useBatches((batches) => batches.some(isUnfinished));
}
