import { useRouter } from "expo-router";
import { useBatches, useComposer } from "@/context/ComposerContext";
import { useWhileFocused } from "@/hooks/shell/useWhileFocused";
import { isUnfinished, waitingSends } from "@/logic/sending/history";
import { digestText } from "@/logic/sending/texted";

export const queueRoute = (id: string) => ({ pathname: "/send/queue", params: { id } }) as const;

/** The history, held still while the screen is behind the queue. */
export function useHistory() {
  return useWhileFocused(useBatches((batches) => batches));
}

export function useHasWaitingBatch(): boolean {
  return useBatches((batches) => batches.some(isUnfinished));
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
