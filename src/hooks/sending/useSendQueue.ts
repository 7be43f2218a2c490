import { useFocusEffect, useRouter } from "expo-router";
import { useCallback } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { useBatches, useComposer } from "@/context/ComposerContext";
import { waitingSends } from "@/logic/sending/batchSummary";
import { currentPosition } from "@/logic/sending/queue";
import { sheetPlatform } from "@/services/messageSheet/messageSheet";
import type { NumberAnswer, QueuePhase, SheetAnswer } from "@/types/sendBatch";

/** One batch and its controls. It runs only while the screen that calls this is in front. */
export function useSendQueue(id: string) {
  const router = useRouter();
  const { batches, queue } = useComposer();
  const history = useBatches((all) => all);
  const items = useBatches(() => batches.itemsOf(id));
  const { awaited, gap, question, problem } = useStore(queue.state);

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

  const batch = history.find((each) => each.id === id);
  if (!batch) return undefined;
  const own = <About extends { batchId: string }>(about?: About) =>
    about?.batchId === id ? about : undefined;
  const rest = waitingSends(history).find(({ next }) => next.sendId === batch.sendId);

  function phaseOf({ status, sheetOpened }: NonNullable<typeof batch>): QueuePhase {
    if (status === "paused") return sheetOpened ? "pausedAsking" : "paused";
    if (status !== "sending") return status;
    if (sheetOpened) return own(awaited) ? "waiting" : "asking";
    return own(question) ? "checking" : own(gap) ? "gap" : "waiting";
  }

  return {
    batch,
    items: items ?? [],
    /** What still waits in this batch's send. */
    rest,
    phase: phaseOf(batch),
    cause: items ? own(problem)?.cause : ("unreadable" as const),
    question: own(question),
    waitsForTap: own(gap)?.untilTap ?? false,
    controls: {
      onStop: () => queue.stop(id),
      onResume: () => queue.resume(id),
      onAnswer: (said: SheetAnswer) => queue.answer(id, currentPosition(batch), said),
      onAnswerNumber: (said: NumberAnswer) => question && queue.answerNumber(question, said),
      onRetry: () => void batches.step(id, { type: "retryUnsent" }),
      onNextBatch() {
        if (!rest) return;
        router.setParams({ id: rest.next.id });
        if (rest.next.status === "draft") queue.resume(rest.next.id);
      }
    }
  };
}
