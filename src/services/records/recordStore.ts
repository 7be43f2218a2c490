import { z } from "zod";
import { RECORD_KINDS, type RecordKind, type RecordOf } from "@protocol/records";
import { isOnlyReordered } from "@/logic/sync/merging";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import type { Entries, RecordDraft, RecordEdits, RecordEntry } from "@/types/recordEdits";
import type { UnsentSummary } from "@/types/syncStatus";
import { openRecordTables } from "./recordTables";
import { downloadAgain, openSyncCursor, type SyncCursor } from "./syncCursor";
import { indexUnsent, summarizeUnsent, type UnsentIndexes } from "./unsentIndex";

interface RecordChange<Kind extends RecordKind> {
  before: RecordOf<Kind> | undefined;
  after: RecordOf<Kind> | undefined;
}

type ChangeLists = { [Kind in RecordKind]: RecordChange<Kind>[] };

/** The lists are empty when only push states changed. */
export type RecordEvent = ChangeLists & { origin: "local" | "sync" };

export type EntryUpdates = {
  [Kind in RecordKind]?: { put: readonly RecordEntry<Kind>[]; drop?: readonly string[] };
};

/** One account's synced records. Every change shows at once and is stored in the background. */
export interface RecordStore {
  userId: string;
  entries<Kind extends RecordKind>(kind: Kind): Entries<Kind>;
  /** Soft deletes included. */
  all<Kind extends RecordKind>(kind: Kind): RecordOf<Kind>[];
  live<Kind extends RecordKind>(kind: Kind): RecordOf<Kind>[];
  /** Stamps and queues the user's edits. */
  commit(edits: RecordEdits): void;
  /** Stores entries exactly as given. For sync only. */
  applyFromSync(updates: EntryUpdates): void;
  subscribe(listener: (event: RecordEvent) => void): () => void;
  /** The server's time, as far as this phone knows it. */
  now(): string;
  setServerTime(serverTime: string): void;
  cursor: SyncCursor;
  queued<Kind extends RecordKind>(kind: Kind): RecordOf<Kind>[];
  unsent(): UnsentSummary;
  requeueRefused(): void;
}

export function openRecordStore(
  storage: ScopedStorage,
  userId: string,
  phoneClock: () => number = Date.now
): RecordStore {
  const cursor = openSyncCursor(storage);
  const tables = openRecordTables(storage, userId, (kind) => downloadAgain(cursor, kind));
  const unsent = Object.fromEntries(
    RECORD_KINDS.map((kind) => [kind, indexUnsent<RecordKind>(tables[kind].rows.values())])
  ) as UnsentIndexes;
  const listeners = new Set<(event: RecordEvent) => void>();
  let clockOffset = storage.read("clockOffset", z.int()) ?? 0;

  const now = () => new Date(phoneClock() + clockOffset).toISOString();
  const all = <Kind extends RecordKind>(kind: Kind) =>
    Array.from(tables[kind].rows.values()).map(({ record }) => record);

  function store<Kind extends RecordKind>(kind: Kind, updates: EntryUpdates, into: ChangeLists) {
    const table = tables[kind];
    const { put = [], drop = [] } = updates[kind] ?? {};
    const note = (before: RecordOf<Kind> | undefined, after: RecordOf<Kind> | undefined) => {
      if (before !== after) into[kind].push({ before, after });
    };
    for (const id of drop) note(table.rows.get(id)?.record, undefined);
    const replaced = table.update(put, drop);
    put.forEach(({ record }, at) => note(replaced[at]?.record, record));
    unsent[kind].update(put, drop);
  }

  function apply(updates: EntryUpdates, origin: RecordEvent["origin"]) {
    const lists = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, []]));
    const event = { ...lists, origin } as RecordEvent;
    // Writing can stop at any value, so a tag is stored before it gains links, and deleted after.
    const deletesTag = updates.tags?.put.some(({ record }) => record.deleted);
    const kinds = deletesTag ? [...RECORD_KINDS].reverse() : RECORD_KINDS;
    for (const kind of kinds) store(kind, updates, event);
    for (const listener of [...listeners]) listener(event);
  }

  function stamp<Kind extends RecordKind>(kind: Kind, drafts: readonly RecordDraft<Kind>[]) {
    const time = now();
    const put: RecordEntry<Kind>[] = [];
    const lastDrafts = new Map<string | undefined, RecordDraft<Kind>>();
    for (const draft of drafts) lastDrafts.set((draft as { id?: string }).id, draft);
    for (const draft of lastDrafts.values()) {
      const before = tables[kind].rows.find(draft)?.record;
      // A reorder adds only 1 ms to the time, so it loses to any real edit made on another phone.
      const updatedAt =
        before && (before.updatedAt >= time || isOnlyReordered(before, draft))
          ? new Date(Date.parse(before.updatedAt) + 1).toISOString()
          : time;
      put.push({ record: { ...draft, userId, updatedAt } as RecordOf<Kind>, pushState: "queued" });
    }
    return { put };
  }

  return {
    userId,
    cursor,
    now,
    entries: (kind) => tables[kind].rows,
    all,
    live: (kind) => all(kind).filter((record) => !record.deleted),
    commit(edits) {
      const stamped = RECORD_KINDS.map((kind) => [kind, stamp(kind, edits[kind] ?? [])] as const);
      apply(Object.fromEntries(stamped), "local");
    },
    applyFromSync: (updates) => apply(updates, "sync"),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setServerTime(serverTime) {
      clockOffset = Date.parse(serverTime) - phoneClock();
      storage.write("clockOffset", clockOffset);
    },
    queued: (kind) => [...unsent[kind].queued.values()],
    unsent: () => summarizeUnsent(unsent),
    requeueRefused() {
      for (const kind of RECORD_KINDS) {
        const put = [...unsent[kind].refused.values()].map(({ record }) => ({
          record,
          pushState: "queued"
        }));
        apply({ [kind]: { put } }, "sync");
      }
    }
  };
}
