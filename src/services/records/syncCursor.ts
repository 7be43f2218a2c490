import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";
import { timeSchema } from "@protocol/records";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import { openStoredState } from "@/services/storage/storedState";

const cursorSchema = z.object({
  /** The server's `lastSyncAt` that the stored records reach. Without it, a pull takes everything. */
  since: timeSchema.optional(),
  /** Changes when the server is restored from a backup. */
  epoch: z.string().optional(),
  /** When a sync last finished. */
  syncedAt: timeSchema.optional()
});

export type SyncCursor = StoreApi<z.output<typeof cursorSchema>>;

/** Damage rewinds the stored cursor, so the full pull that repairs it survives a restart. */
export function openSyncCursor(storage: ScopedStorage, damaged: boolean): SyncCursor {
  const cursor: SyncCursor = openStoredState(storage, "syncCursor", cursorSchema, {});
  if (damaged) cursor.setState({ since: undefined });
  return cursor;
}
