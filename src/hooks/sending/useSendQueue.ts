import { useFocusEffect } from "expo-router";
import { useCallback, useMemo } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { useBatches, useComposer } from "@/context/ComposerContext";
import { phaseOf } from "@/logic/sending/batchSummary";
import { currentPosition } from "@/logic/sending/queue";
import { sheetPlatform } from "@/services/messageSheet/messageSheet";
import type { SheetAnswer } from "@/types/sendBatch";

/** One batch and its controls. It runs only while the screen that calls this is in front. */
export function useSendQueue(id: string) {
  const { batches, queue } = useComposer();
  const batch = useBatches((all) => all.find((each) => each.id === id));
  const isAwaited = useStore(queue.state, ({ awaited }) => awaited?.batchId === id);
  const cause = useStore(queue.state, ({ problem }) =>
    problem?.batchId === id ? problem.cause : undefined
  );
  const contents = useMemo(() => batches.contentsOf(id), [batches, id]);

  useFocusEffect(
    useCallback(() => {
      // On iOS the sheets cover Stop, so leaving the app stops too. Android's sheet is another app.
      const leaving = AppState.addEventListener("change", (state) => {
        if (state === "background" && sheetPlatform() === "ios") queue.stop(id);
      });
      return () => {
        leaving.remove();
        queue.stop(id);
      };
    }, [queue, id])
  );

  if (!batch) return undefined;
  const position = currentPosition(batch);
  return {
    batch,
    contents: contents ?? [],
    phase: phaseOf(batch, isAwaited),
    cause: contents ? cause : ("unreadable" as const),
    controls: {
      onStop: () => queue.stop(id),
      onResume: () => queue.resume(id),
      onAnswer: (said: SheetAnswer) => queue.answer(id, position, said),
      onCancelRest: () => void batches.step(id, { type: "cancelRest" }),
      onRetry: () => void batches.step(id, { type: "retryUnsent" })
    }
  };
}
