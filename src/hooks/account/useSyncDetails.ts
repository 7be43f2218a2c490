import { useStore } from "zustand";
import { useLiveRecords, useRecordStore } from "@/context/RecordsContext";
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
