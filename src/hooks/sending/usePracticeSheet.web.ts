import { useEffect } from "react";
import { useStore } from "zustand";
import { practiceSheet } from "@/services/messageSheet/practiceSheet";
import type { PracticeSheetProps } from "@/types/sendBatch";

export function usePracticeSheet(): PracticeSheetProps | undefined {
  // The browser's Back button can leave with the sheet up. It then never reports, as on a kill.
  useEffect(() => () => practiceSheet.setState({ shown: undefined }), []);
  return useStore(practiceSheet, (state) => state.shown);
}
