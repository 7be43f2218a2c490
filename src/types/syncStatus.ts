import type { RecordKind, RecordOf } from "@protocol/records";

export interface SyncStatus {
  isSyncing: boolean;
  /** The phone lost its connection, or the last sync failed. */
  isOffline: boolean;
  /** Why the last sync failed, in words for the user. */
  problem?: string;
  /** How many records wait to be pushed. */
  queued: number;
  /** How many records the server turned down. */
  refused: number;
}

/** A record that the server turned down, and why. */
export type Refusal = {
  [Kind in RecordKind]: { kind: Kind; record: RecordOf<Kind>; reason: string };
}[RecordKind];
