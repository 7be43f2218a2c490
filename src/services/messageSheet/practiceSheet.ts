import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { readPractice, writePractice } from "@/services/practice/practiceStorage";

type PracticeAction = "send" | "cancel";

export interface ShownSheet {
  numbers: string[];
  body: string;
  onClose(action: PracticeAction): void;
}

export const practiceSheet = createStore<{ shown?: ShownSheet }>(() => ({}));

export function showPracticeSheet(numbers: string[], body: string): Promise<PracticeAction> {
  return new Promise((resolve) => {
    const shown: ShownSheet = {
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
