import { useEffect, useMemo, type PropsWithChildren } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { watchConnection } from "@/services/sync/connectivity";
import { httpSyncApi } from "@/services/sync/httpSyncApi";
import type { SyncApi } from "@/services/sync/syncApi";
import { createSyncEngine, type SyncEngine } from "@/services/sync/syncEngine";
import { whenIdle } from "@/services/whenIdle";
import type { SyncStatus } from "@/types/syncStatus";
import { useAccountStorage, useRecordStore } from "./RecordsContext";
import { requiredContext } from "./requiredContext";
import { useSession, useSessionStore } from "./SessionContext";
import { useTaggingEngine } from "./TaggingContext";

const [SyncContext, useSyncEngine] = requiredContext<SyncEngine>("SyncProvider");

export { useSyncEngine };

/** Syncs at launch, on foreground, on reconnect and after edits, until told to stop. */
function keepInSync(engine: SyncEngine, hasEverything: boolean): () => void {
  // A phone that has its records shows them first.
  const cancelStart = hasEverything ? whenIdle(engine.start) : void engine.start();
  const stopWatching = watchConnection(engine.setConnected);
  const appState = AppState.addEventListener("change", (state) => {
    const isLeavingWithEdits = state === "background" && engine.status.getState().queued > 0;
    if (state === "active" || isLeavingWithEdits) void engine.sync();
  });

  return () => {
    cancelStart?.();
    appState.remove();
    stopWatching();
    engine.stop();
  };
}

/** Loading the HTTP client and its schemas would otherwise hold up the first screen. */
function openedOnFirstCall(open: () => SyncApi): SyncApi {
  let opened: SyncApi | undefined;
  const api = () => (opened ??= open());
  return {
    login: (credentials) => api().login(credentials),
    pull: (position) => api().pull(position),
    push: (records) => api().push(records)
  };
}

export function SyncProvider({ children }: PropsWithChildren) {
  const sessions = useSessionStore();
  const current = useSession();
  const records = useRecordStore();
  const storage = useAccountStorage();
  const tagging = useTaggingEngine();
  // These records must never travel under another account's token, even for one render.
  const session = current?.user.id === records.userId ? current : undefined;

  const engine = useMemo(
    () =>
      createSyncEngine({
        api: openedOnFirstCall(() => httpSyncApi(sessions.clientFor(session))),
        records,
        storage,
        settleBeforePush: () => tagging.settleBeforePush()
      }),
    [sessions, session, records, storage, tagging]
  );
  useEffect(
    () => session && keepInSync(engine, records.cursor.getState().missing.length === 0),
    [session, engine, records]
  );
  useEffect(() => session && tagging.onSettleDue(engine.sync), [session, tagging, engine]);

  return <SyncContext value={engine}>{children}</SyncContext>;
}

export function useSyncStatus<Slice>(select: (status: SyncStatus) => Slice): Slice {
  return useStore(useSyncEngine().status, select);
}
