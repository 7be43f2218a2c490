import { useEffect, useMemo, type PropsWithChildren } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { watchConnection } from "@/services/sync/connectivity";
import { httpSyncApi } from "@/services/sync/httpSyncApi";
import { createSyncEngine, type SyncEngine } from "@/services/sync/syncEngine";
import type { SyncStatus } from "@/types/syncStatus";
import { useAccountStorage, useRecordStore } from "./RecordsContext";
import { requiredContext } from "./requiredContext";
import { useSession, useSessionStore } from "./SessionContext";
import { useTaggingEngine } from "./TaggingContext";

const [SyncContext, useSyncEngine] = requiredContext<SyncEngine>("SyncProvider");

export { useSyncEngine };

/** Syncs at launch, on foreground, on reconnect and after edits, until told to stop. */
function keepInSync(engine: SyncEngine): () => void {
  engine.start();
  const stopWatching = watchConnection(engine.setConnected);
  const appState = AppState.addEventListener("change", (state) => {
    const isLeavingWithEdits = state === "background" && engine.status.getState().queued > 0;
    if (state === "active" || isLeavingWithEdits) void engine.sync();
  });

  return () => {
    appState.remove();
    stopWatching();
    engine.stop();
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
        api: httpSyncApi(sessions.clientFor(session)),
        records,
        storage,
        settleBeforePush: () => tagging.settleBeforePush()
      }),
    [sessions, session, records, storage, tagging]
  );
  useEffect(() => session && keepInSync(engine), [session, engine]);
  useEffect(() => session && tagging.onSettleDue(engine.sync), [session, tagging, engine]);

  return <SyncContext value={engine}>{children}</SyncContext>;
}

export function useSyncStatus<Slice>(select: (status: SyncStatus) => Slice): Slice {
  return useStore(useSyncEngine().status, select);
}
