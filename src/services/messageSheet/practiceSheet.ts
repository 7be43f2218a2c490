import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { readPractice, writePractice } from "@/services/practice/practiceStorage";
import type { PracticeAction, PracticeSheetProps } from "@/types/sendBatch";

export const practiceSheet = createStore<{ shown?: PracticeSheetProps }>(() => ({}));

export function showPracticeSheet(numbers: string[], body: string): Promise<PracticeAction> {
  return new Promise((resolve) => {
    const shown: PracticeSheetProps = {
      numbers,
      body,
      onClose(action) {
        if (practiceSheet.getState().shown !== shown) return;
        practiceSheet.setState({ shown: undefined });
        resolve(action);
        const earlier = readPractice("sheets", z.array(z.unknown())) ?? [];
        writePractice("sheets", [...earlier, { numbers, body, action }]);
      }
    };
    practiceSheet.setState({ shown });
  });
}
