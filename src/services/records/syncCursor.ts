import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";
import { RECORD_KINDS, timeSchema, type RecordKind } from "@protocol/records";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import { openStoredState } from "@/services/storage/storedState";

const cursorSchema = z.object({
  /** The server's `lastSyncAt` that the stored records reach. Without it, a pull takes everything. */
  since: timeSchema.optional(),
  /** Changes when the server is restored from a backup. */
  epoch: z.string().optional(),
  /** When a sync last finished. */
  syncedAt: timeSchema.optional(),
  /** The kinds that may be incomplete here until a pull from the start has been stored. */
  missing: z.array(z.enum(RECORD_KINDS))
});

export type SyncCursor = StoreApi<z.output<typeof cursorSchema>>;

/** Format 1's cursor may have passed kinds and fields that its release ignored, so it starts over. */
function fromFormat1(data: unknown) {
  const { since, ...rest } = cursorSchema.omit({ missing: true }).parse(data);
  return { ...rest, missing: since === undefined ? RECORD_KINDS : [] };
}

export function openSyncCursor(storage: ScopedStorage): SyncCursor {
  const newPhone = { missing: [...RECORD_KINDS] };
  return openStoredState(storage, "syncCursor", cursorSchema, newPhone, { fromFormat1 });
}

export function downloadAgain(cursor: SyncCursor, kind: RecordKind): void {
  cursor.setState(({ missing }) => ({
    since: undefined,
    missing: [...new Set([...missing, kind])]
  }));
}
