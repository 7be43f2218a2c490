import { useRouter } from "expo-router";
import { useMemo, useState } from "react";
import { useBatches, useComposer } from "@/context/ComposerContext";
import { useMissingKinds } from "@/context/RecordsContext";
import { useWhileFocused } from "@/hooks/shell/useWhileFocused";
import { isUnfinished, NOT_SYNCED, waitingSends } from "@/logic/sending/batchSummary";
import { digestText, textedLookup, type TextedLookup } from "@/logic/sending/texted";
import type { NewSend } from "@/types/sendBatch";

export const queueRoute = (id: string) => ({ pathname: "/send/queue", params: { id } }) as const;

/** The history, held still while the screen is behind the queue. */
export function useHistory() {
  return useWhileFocused(useBatches((batches) => batches));
}

export function useHasWaitingBatch(): boolean {
  return useBatches((batches) => batches.some(isUnfinished));
}

/** Why no send can start yet, if so. */
export function useCanStartSend(): string | undefined {
  return useMissingKinds().includes("doNotText") ? NOT_SYNCED : undefined;
}

/** Stores a send, opens its first sheet, and puts the queue in place of the calling screen. */
export function useStartSend(): (send: NewSend) => void {
  const router = useRouter();
  const { queue } = useComposer();
  return (send) => {
    const id = queue.start(send);
    if (id) router.replace(queueRoute(id));
  };
}

/** Who has had `message`, and who was texted lately. `replaces` is as in `NewSend`. */
export function useTextedRecord(message: string, replaces?: string): TextedLookup {
  const { batches } = useComposer();
  const history = useHistory();
  const [openedAt] = useState(Date.now);
  return useMemo(
    () => textedLookup(batches.textedRecord(history), openedAt, message, replaces),
    [batches, history, openedAt, message, replaces]
  );
}

/** The send of this message that still has texts waiting, if there is one. */
export function useWaitingSend(message: string) {
  const router = useRouter();
  const digest = digestText(message);
  const send = waitingSends(useHistory()).find(({ next }) => next.messageDigest === digest);
  return send && { left: send.left, open: () => router.replace(queueRoute(send.next.id)) };
}

/** The props of `WaitingSendNotes`. */
export function useWaitingSends() {
  const router = useRouter();
  const { queue } = useComposer();
  const onOpen = (id: string) => router.navigate(queueRoute(id));
  return {
    sends: waitingSends(useHistory()),
    onOpen,
    onSendNext(id: string) {
      onOpen(id);
      queue.resume(id);
    }
  };
}
