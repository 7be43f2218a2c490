import type { PracticeSheetProps } from "@/types/sendBatch";

/** A phone has a message sheet of its own. */
export function PracticeSheet(_: PracticeSheetProps) {
  return null;
}
