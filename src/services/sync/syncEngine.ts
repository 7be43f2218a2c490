import { createStore } from "zustand/vanilla";
import { RECORD_KINDS } from "@protocol/records";
import type { RecordStore } from "@/services/records/recordStore";
import { explainFailure, RequestFailure } from "@/services/session/requestFailure";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import type { SyncStatus } from "@/types/syncStatus";
import type { SyncRun } from "./pull";
import type { SyncApi } from "./syncApi";
import { syncOnce } from "./syncOnce";

const AFTER_EDIT_MS = 500;
const RETRY_MS = { first: 3_000, longest: 5 * 60_000 };
/** No answer at all, or a proxy saying that the server didn't answer. */
const UNREACHABLE = [undefined, 502, 504];

interface SyncParts {
  api: SyncApi;
  records: RecordStore;
  storage: Pick<ScopedStorage, "flush">;
  /** Called between a complete pull and its push. */
  settleBeforePush(): void;
  letScreenDraw?(): Promise<void>;
}

const nextTask = () => new Promise<void>((resolve) => setTimeout(resolve));

/** Decides when one session syncs: one sync at a time, with retries, and never after it stops. */
export function createSyncEngine(parts: SyncParts) {
  const { api, records, storage, settleBeforePush, letScreenDraw = nextTask } = parts;
  const status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    downloaded: 0,
    isOffline: false,
    ...records.unsent()
  }));
  let isStopped = false;
  let isConnected = true;
  let running: Promise<void> | undefined;
  let isWantedAgain = false;
  let retryMs = RETRY_MS.first;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: (() => void) | undefined;

  // Every wait goes through this, so a reply for a session that has ended changes nothing.
  async function unlessStopped<Value>(waiting: Promise<Value>): Promise<Value> {
    const value = await waiting;
    if (isStopped) throw new Error("The session has ended");
    return value;
  }

  const run: SyncRun = {
    records,
    api: {
      async pull(position) {
        const page = await unlessStopped(api.pull(position));
        const before = position.page === undefined ? 0 : status.getState().downloaded;
        const downloaded = RECORD_KINDS.reduce((sum, kind) => sum + page[kind].length, before);
        status.setState({ downloaded });
        return page;
      },
      push: (batch) => unlessStopped(api.push(batch))
    },
    letScreenDraw: () => unlessStopped(letScreenDraw()),
    flush: () =>
      unlessStopped(
        storage.flush().then(
          () => true,
          () => false
        )
      )
  };

  function syncIn(milliseconds: number) {
    clearTimeout(timer);
    timer = setTimeout(sync, milliseconds);
  }

  function reportFailure(error: unknown) {
    const failure = error instanceof RequestFailure ? error : undefined;
    const isUnreachable = failure !== undefined && UNREACHABLE.includes(failure.status);
    status.setState({ isOffline: isUnreachable, problem: explainFailure(error) });
    syncIn(Math.max(retryMs, failure?.retryAfterMs ?? 0));
    retryMs = Math.min(retryMs * 2, RETRY_MS.longest);
  }

  async function syncWhileWanted() {
    status.setState({ isSyncing: true });
    do {
      isWantedAgain = false;
      clearTimeout(timer);
      try {
        await syncOnce(run, settleBeforePush);
        status.setState({ isOffline: false, problem: undefined });
        retryMs = RETRY_MS.first;
        if (records.unsent().queued === 0) clearTimeout(timer);
      } catch (error) {
        if (!isStopped) reportFailure(error);
      }
    } while (isWantedAgain && !isStopped);
    running = undefined;
    status.setState({ isSyncing: false });
  }

  /** Resolves after a sync that began after the call. A failure shows in `status`. */
  function sync(): Promise<void> {
    if (isStopped) return Promise.resolve();
    isWantedAgain = true;
    return (running ??= syncWhileWanted());
  }

  return {
    status,
    sync,

    /** Syncs now and after each edit. */
    start() {
      isStopped = false;
      status.setState(records.unsent());
      unsubscribe = records.subscribe(({ origin }) => {
        const unsent = records.unsent();
        status.setState(unsent);
        if (origin === "local" && unsent.queued > 0) syncIn(AFTER_EDIT_MS);
      });
      void sync();
    },

    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe?.();
    },

    setConnected(isNowConnected: boolean) {
      if (isNowConnected === isConnected) return;
      isConnected = isNowConnected;
      if (isConnected) void sync();
      else status.setState({ isOffline: true });
    },

    retryRefused(): Promise<void> {
      records.requeueRefused();
      return sync();
    }
  };
}

export type SyncEngine = ReturnType<typeof createSyncEngine>;
