import { createStore } from "zustand/vanilla";
import { numberMap } from "@/logic/numbers/sameNumber";
import { doNotTextList } from "@/logic/sending/doNotText";
import { checkNextSheet, type GateFacts, type NumberQuestion } from "@/logic/sending/gate";
import { newBatches } from "@/logic/sending/newBatch";
import { markOf } from "@/logic/sending/personMarks";
import { currentPosition, positionsWith, sheetPositions } from "@/logic/sending/queue";
import { findContact } from "@/logic/sending/sendItems";
import { canRead, type AddressBook } from "@/services/addressBook/addressBookStore";
import type { RecordStore } from "@/services/records/recordStore";
import type {
  NewSend,
  NumberAnswer,
  PauseCause,
  SheetAnswer,
  SheetOutcome
} from "@/types/sendBatch";
import type { BatchStore } from "./batchStore";

/** How long Stop stays in view after a cancelled sheet. */
export const STOP_WINDOW_MS = 3000;

interface QueuePorts {
  batches: BatchStore;
  /** Resolves once every step so far is stored. */
  flush(): Promise<void>;
  openSheet(numbers: string[], body: string): Promise<SheetOutcome>;
  records: RecordStore;
  addressBook: Pick<AddressBook, "store" | "refresh">;
  isScreenReaderOn(): Promise<boolean>;
  clock(): number;
  newId(): string;
}

/** One batch runs at a time, so each of these is about at most one. */
interface RunnerState {
  /** The sheet that is being waited for. */
  awaited?: { batchId: string };
  /** The gap after a cancelled sheet. */
  gap?: { batchId: string; untilTap: boolean };
  question?: NumberQuestion & { batchId: string };
  problem?: { batchId: string; cause: PauseCause };
}

/** Drives the queue's state machine with real sheets, one at a time. */
export function createQueueRunner(ports: QueuePorts) {
  const { batches, records, addressBook, flush, openSheet } = ports;
  const state = createStore<RunnerState>(() => ({}));
  /** The positions of the running batch that the user chose to text at their old number. */
  let confirmed = new Set<number>();

  const batchesOfSend = (sendId: string | undefined) =>
    batches.history.getState().batches.filter((batch) => batch.sendId === sendId);

  function facts(): GateFacts {
    const { directory, status, access, homeCountry } = addressBook.store.getState();
    const isRead = canRead(access) && (status === "ready" || directory.contacts.length > 0);
    const isListWhole = !records.cursor.getState().missing.includes("doNotText");
    const listed = records.live("doNotText").map(({ id }) => id);
    return {
      doNotText: isListWhole ? doNotTextList(listed) : undefined,
      directory: isRead ? directory : undefined,
      homeCountry,
      texted: batches.loadTextedRecord()
    };
  }

  /** The gate's verdict, or undefined if the batch is not running. */
  function check(batchId: string) {
    const batch = batches.find(batchId);
    if (batch?.status !== "sending") return undefined;
    return checkNextSheet(batch, batches.itemsOf(batchId), facts(), confirmed);
  }

  function pause(batchId: string, cause?: PauseCause) {
    batches.step(batchId, { type: "didNotOpen" });
    batches.step(batchId, { type: "stop" });
    state.setState({ awaited: undefined, problem: cause && { batchId, cause } });
  }

  async function openNext(batchId: string): Promise<void> {
    if (batches.find(batchId)?.sheetOpened !== false) return;
    let verdict = check(batchId);
    if (verdict) state.setState({ gap: undefined, question: undefined });
    for (; verdict?.type === "skip"; verdict = check(batchId)) {
      const { position, reason } = verdict;
      batches.step(batchId, { type: "skip", positions: [position], reason });
    }
    if (!verdict) return;
    if (verdict.type === "pause") return pause(batchId, verdict.cause);
    if (verdict.type === "ask")
      return state.setState({ question: { ...verdict.question, batchId } });

    const awaited = { batchId };
    const stillAwaited = () => state.getState().awaited === awaited;
    state.setState({ awaited });
    batches.step(batchId, { type: "open" });
    const isStored = await flush().then(
      () => true,
      () => false
    );
    if (!stillAwaited()) return;
    if (!isStored) return pause(batchId, "notStored");

    // A sync, a contact's edit or Stop may have come while that was being stored.
    const { positions, numbers, text } = verdict;
    const again = check(batchId);
    if (again?.type !== "open" || again.positions.join() !== positions.join()) {
      pause(batchId);
      return again && run(batchId);
    }

    const outcome = await openSheet(numbers, text);
    if (!stillAwaited()) {
      if (outcome === "sent") batches.step(batchId, { type: "result", positions, result: outcome });
      return;
    }
    if (outcome === "busy" || outcome === "unavailable") return pause(batchId, outcome);
    // Closing the sheet after Stop is part of stopping, so that person is still to be texted.
    if (outcome === "cancelled" && batches.find(batchId)?.status === "paused") {
      return pause(batchId);
    }
    if (outcome !== "unknown")
      batches.step(batchId, { type: "result", positions, result: outcome });
    state.setState({ awaited: undefined });
    return outcome === "cancelled" ? leaveGap(batchId) : openNext(batchId);
  }

  /** An iPhone's sheet covers Stop, so cancelling one leaves time to reach it. */
  async function leaveGap(batchId: string) {
    if (batches.find(batchId)?.status !== "sending") return;
    const gap = { batchId, untilTap: false };
    const isCurrent = () => state.getState().gap === gap;
    state.setState({ gap });
    const untilTap = await ports.isScreenReaderOn();
    if (!untilTap) setTimeout(() => isCurrent() && openNext(batchId), STOP_WINDOW_MS);
    else if (isCurrent()) state.setState({ gap: { batchId, untilTap } });
  }

  function stop(batchId: string) {
    if (!batches.step(batchId, { type: "stop" })) return;
    state.setState({ gap: undefined, question: undefined });
  }

  /** Makes a batch that was at rest the one that runs, and says whether it did. */
  function takeOver(batchId: string): boolean {
    if (batches.find(batchId)?.sheetOpened !== false) return false;
    if (!batches.step(batchId, { type: "resume" })) return false;
    for (const { id } of batches.history.getState().batches) if (id !== batchId) stop(id);
    confirmed = new Set();
    state.setState({ gap: undefined, question: undefined, problem: undefined });
    return true;
  }

  function run(batchId: string) {
    if (takeOver(batchId)) void openNext(batchId);
  }

  /** A batch that was at rest reads the address book again, since a number may have been fixed. */
  function resume(batchId: string) {
    if (!takeOver(batchId)) {
      if (state.getState().gap?.batchId === batchId) void openNext(batchId);
      return;
    }
    const thisRun = confirmed;
    void addressBook.refresh().then(() => {
      if (confirmed === thisRun) void openNext(batchId);
    });
  }

  /** Withdraws the waiting texts of the people whom a changed message takes over. */
  function withdraw({ replaces, people }: NewSend) {
    const { directory } = addressBook.store.getState();
    const numbers = numberMap();
    for (const { number } of people) numbers.add(number, true);
    const ids = new Set(people.map(({ contact }) => contact.deviceContactId));
    for (const batch of batchesOfSend(replaces)) {
      const items = batches.itemsOf(batch.id);
      const positions = positionsWith(batch, "pending").filter((position) => {
        const item = items?.[position];
        const contact = item && findContact(directory, item).contact;
        return item && (numbers.has(item.phone) || (contact && ids.has(contact.deviceContactId)));
      });
      batches.step(batch.id, { type: "skip", positions, reason: "replaced" });
    }
  }

  return {
    state,
    stop,
    resume,
    /** Stores a send, starts its first batch and returns that batch's id. */
    start(send: NewSend): string | undefined {
      const parts = newBatches(send, new Date(ports.clock()).toISOString(), ports.newId);
      const firstId = parts[0]?.batch.id;
      if (firstId === undefined) return undefined;
      // The old texts are withdrawn first, so a kill never leaves someone waiting for both.
      if (send.replaces) withdraw(send);
      batches.addSend(parts, send.message);
      run(firstId);
      return firstId;
    },
    /** `position` names the item that was asked about, so a double tap can't answer for the next. */
    answer(batchId: string, position: number, said: SheetAnswer) {
      const batch = batches.find(batchId);
      if (!batch?.sheetOpened || currentPosition(batch) !== position) return;
      if (state.getState().awaited?.batchId === batchId) {
        if (batch.status === "sending") return;
        state.setState({ awaited: undefined });
      }
      if (said === "keep") return void batches.step(batchId, { type: "didNotOpen" });
      batches.step(batchId, { type: "result", positions: sheetPositions(batch), result: said });
      if (batch.status === "sending") void openNext(batchId);
      else resume(batchId);
    },
    /** Answers the gate's question about a number. The gate then looks at the text again. */
    answerNumber(asked: NonNullable<RunnerState["question"]>, said: NumberAnswer) {
      if (state.getState().question !== asked) return;
      const { batchId, position, reason, contact, newNumber } = asked;
      state.setState({ question: undefined });
      if (said === "skip") {
        batches.step(batchId, { type: "skip", positions: [position], reason });
      } else if (said === "oldNumber") {
        confirmed.add(position);
      } else if (contact && newNumber) {
        batches.readdress(batchId, position, { mark: markOf(contact), phone: newNumber.dialable });
      }
      void openNext(batchId);
    },
    /** Cancels every waiting text of a send. */
    cancelRest(sendId: string) {
      for (const { id } of batchesOfSend(sendId)) {
        stop(id);
        batches.step(id, { type: "cancelRest" });
      }
    }
  };
}
