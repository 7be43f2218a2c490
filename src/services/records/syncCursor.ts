import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";
import { RECORD_KINDS, timeSchema, type RecordKind } from "@protocol/records";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import { openStoredState } from "@/services/storage/storedState";

const cursorSchema = z.object({
  /** The server's `lastSyncAt` that the stored records reach. */
  since: timeSchema.optional(),
  /** Changes when the server is restored from a backup. */
  epoch: z.string().optional(),
  /** When a sync last finished. */
  syncedAt: timeSchema.optional(),
  /** The next pull takes everything. `since` is kept, to tell whether a purge was missed. */
  startOver: z.boolean(),
  /** The kinds that may be incomplete here until that pull has been stored. */
  missing: z.array(z.enum(RECORD_KINDS))
});

export type SyncCursor = StoreApi<z.output<typeof cursorSchema>>;

/** Format 1's cursor may have passed kinds and fields that its release ignored, so it starts over. */
function fromFormat1(data: unknown) {
  const old = cursorSchema.omit({ startOver: true, missing: true }).parse(data);
  return { ...old, startOver: true, missing: old.since === undefined ? RECORD_KINDS : [] };
}

export function openSyncCursor(storage: ScopedStorage): SyncCursor {
  const newPhone = { startOver: true, missing: [...RECORD_KINDS] };
  return openStoredState(storage, "syncCursor", cursorSchema, newPhone, { fromFormat1 });
}

export function downloadAgain(cursor: SyncCursor, kind: RecordKind): void {
  cursor.setState(({ missing }) => ({
    startOver: true,
    missing: [...new Set([...missing, kind])]
  }));
}
