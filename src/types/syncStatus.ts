import type { RecordKind, RecordOf } from "@protocol/records";

/** A record that the server turned down, and why. */
export type Refusal = {
  [Kind in RecordKind]: { kind: Kind; record: RecordOf<Kind>; reason: string };
}[RecordKind];

/** The records that exist only on this phone. */
export interface UnsentSummary {
  queued: number;
  refused: number;
  /** Enough to show; a full account can refuse thousands. */
  firstRefusals: Refusal[];
}

export interface SyncStatus extends UnsentSummary {
  isSyncing: boolean;
  /** How many records the running sync has downloaded. */
  downloaded: number;
  /** The phone lost its connection, or the last sync could not reach the server. */
  isOffline: boolean;
  /** Why the last sync failed, in words for the user. */
  problem?: string;
}
