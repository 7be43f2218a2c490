import { createStore } from "zustand/vanilla";
import { currentPosition, sheetPositions } from "@/logic/sending/queue";
import type { PauseCause, SheetAnswer, SheetOutcome } from "@/types/sendBatch";
import type { BatchStore } from "./batchStore";

interface QueuePorts {
  batches: BatchStore;
  /** Resolves once every step so far is stored. */
  flush(): Promise<void>;
  openSheet(numbers: string[], body: string): Promise<SheetOutcome>;
}

interface RunnerState {
  /** The one sheet that is being waited for. */
  awaited?: { batchId: string };
  problem?: { batchId: string; cause: PauseCause };
}

/** Drives the queue's state machine with real sheets, one at a time. */
export function createQueueRunner({ batches, flush, openSheet }: QueuePorts) {
  const state = createStore<RunnerState>(() => ({}));

  function pauseUnopened(batchId: string, cause?: PauseCause) {
    batches.step(batchId, { type: "didNotOpen" });
    state.setState({ awaited: undefined, problem: cause && { batchId, cause } });
  }

  async function openNext(batchId: string) {
    const batch = batches.step(batchId, { type: "open" }) && batches.find(batchId);
    if (!batch) return;
    const awaited = { batchId };
    const stillAwaited = () => state.getState().awaited === awaited;
    state.setState({ awaited, problem: undefined });

    const position = currentPosition(batch);
    const contents = batches.contentsOf(batchId);
    const items = sheetPositions(batch, position).flatMap((at) => contents?.[at] ?? []);
    if (!items[0]) return pauseUnopened(batchId, "unreadable");

    const isStored = await flush().then(
      () => true,
      () => false
    );
    if (!stillAwaited()) return;
    if (!isStored) return pauseUnopened(batchId, "notStored");
    const latest = batches.find(batchId);
    if (latest?.status !== "sending" || currentPosition(latest) !== position) {
      return pauseUnopened(batchId);
    }

    const numbers = new Set(items.map((item) => item.phone));
    const outcome = await openSheet([...numbers], items[0].renderedText);
    if (!stillAwaited()) {
      if (outcome === "sent") batches.step(batchId, { type: "result", position, result: outcome });
      return;
    }
    if (outcome === "busy" || outcome === "unavailable") return pauseUnopened(batchId, outcome);
    // Closing the sheet after Stop is part of stopping, so that person is still to be texted.
    if (outcome === "cancelled" && batches.find(batchId)?.status === "paused") {
      return pauseUnopened(batchId);
    }
    state.setState({ awaited: undefined });
    if (outcome === "unknown") return;
    batches.step(batchId, { type: "result", position, result: outcome });
    void openNext(batchId);
  }

  function stop(batchId: string) {
    batches.step(batchId, { type: "stop" });
  }

  function resume(batchId: string) {
    if (batches.find(batchId)?.sheetOpened !== false) return;
    for (const { id } of batches.history.getState().batches) if (id !== batchId) stop(id);
    batches.step(batchId, { type: "resume" });
    void openNext(batchId);
  }

  /** `position` names the item that was asked about, so a double tap can't answer for the next. */
  function answer(batchId: string, position: number, said: SheetAnswer) {
    const batch = batches.find(batchId);
    if (!batch?.sheetOpened || currentPosition(batch) !== position) return;
    if (state.getState().awaited?.batchId === batchId) {
      if (batch.status === "sending") return;
      state.setState({ awaited: undefined });
    }
    if (said === "keep") return void batches.step(batchId, { type: "didNotOpen" });
    batches.step(batchId, { type: "result", position, result: said });
    resume(batchId);
  }

  return { state, resume, stop, answer };
}
