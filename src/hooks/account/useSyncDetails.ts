import { useRouter } from "expo-router";
import { useStore } from "zustand";
import type { RecordKind } from "@protocol/records";
import { useLiveRecords, useMissingKinds, useRecordStore } from "@/context/RecordsContext";
import { useSyncEngine, useSyncStatus } from "@/context/SyncContext";
import { describeRefused } from "@/logic/sync/wording";

/** The props of `SyncSummary` and `RefusedChanges`. */
export function useSyncDetails() {
  const engine = useSyncEngine();
  const status = useSyncStatus((all) => all);
  const syncedAt = useStore(useRecordStore().cursor, (cursor) => cursor.syncedAt);
  const tags = useLiveRecords("tags");
  const tagName = (id: string) => tags.find((tag) => tag.id === id)?.name;

  return {
    summary: { status, syncedAt, onSync: () => void engine.sync() },
    refused: {
      count: status.refused,
      changes: status.firstRefusals.map((refusal) => ({
        key: `${refusal.kind}/${refusal.record.id}`,
        subject: describeRefused(refusal, tagName),
        reason: refusal.reason
      })),
      onRetry: () => void engine.retryRefused()
    }
  };
}

/** The props of `FirstSyncNote`, for as long as the account may hold more of `kind` than is here. */
export function useFirstSync(kind: RecordKind) {
  const engine = useSyncEngine();
  const isMissing = useMissingKinds().includes(kind);
  const downloaded = useSyncStatus((status) => (isMissing ? status.downloaded : 0));
  const problem = useSyncStatus((status) => (status.isSyncing ? undefined : status.problem));
  return isMissing ? { downloaded, problem, onRetry: () => void engine.sync() } : undefined;
}

/** The props of `SyncBanner`. */
export function useSyncBanner() {
  const router = useRouter();
  return {
    isOffline: useSyncStatus((status) => status.isOffline),
    hasFailed: useSyncStatus((status) => status.problem !== undefined),
    refusedCount: useSyncStatus((status) => status.refused),
    onReview: () => router.navigate("/settings/account")
  };
}
