import type { PracticeSheetProps } from "@/types/sendBatch";

/** A phone has a message sheet of its own. */
export function usePracticeSheet(): PracticeSheetProps | undefined {
  return undefined;
}
