import type { PullReply, PushReply } from "@protocol/api";
import { arrivalWins, clampStamp } from "@protocol/lastWriteWins";
import { SOFT_DELETE_LIFETIME_MS } from "@protocol/limits";
import { emptyRecordLists, isKeptForGood, RECORD_KINDS, RECORD_SCHEMAS } from "@protocol/records";
import type { RecordKind, RecordLists, RecordOf } from "@protocol/records";

type AnyRecord = RecordOf<RecordKind>;

/** Gives the reason to refuse a record, or nothing to accept it. */
export type RefusalRule = (record: AnyRecord) => string | undefined;

/** Plain data, so that a copy of it is a backup. Times are receipt times in milliseconds. */
export interface MemoryAccount {
  id: string;
  email: string;
  password: string;
  /** By kind and id, oldest arrival first. */
  rows: Map<string, { kind: RecordKind; record: AnyRecord; receipt: number; arrival: number }>;
  arrivals: number;
  lastReceipt: number;
  newestPurged: number;
}

const toTime = (milliseconds: number) => new Date(milliseconds).toISOString();

function add(lists: RecordLists, kind: RecordKind, record: AnyRecord) {
  (lists[kind] as AnyRecord[]).push({ ...record });
}

export function storeInAccount(
  account: MemoryAccount,
  lists: Partial<RecordLists>,
  now: number,
  refuse?: RefusalRule
): PushReply {
  const reply: PushReply = { refused: [], current: emptyRecordLists(), serverTime: toTime(now) };
  const receipt = (account.lastReceipt = Math.max(now, account.lastReceipt + 1));

  for (const kind of RECORD_KINDS) {
    for (const sent of lists[kind] ?? []) {
      const { data, error } = RECORD_SCHEMAS[kind].safeParse(sent);
      const message = data ? refuse?.(data) : error.issues[0]?.message;
      if (!data || message !== undefined) {
        reply.refused.push({ kind, id: sent.id, status: 422, message: message ?? "" });
        continue;
      }
      const key = `${kind}/${data.id}`;
      const stored = account.rows.get(key)?.record;
      const record = clampStamp({ ...data, userId: account.id }, reply.serverTime);
      if (stored && !arrivalWins(record, stored)) {
        add(reply.current, kind, stored);
        continue;
      }
      account.rows.delete(key);
      account.rows.set(key, { kind, record, receipt, arrival: (account.arrivals += 1) });
      if (record.updatedAt !== data.updatedAt) add(reply.current, kind, record);
    }
  }
  return reply;
}

export function readFromAccount(
  account: MemoryAccount,
  { since, page }: { since?: string; page?: string },
  pageSize: number
): Omit<PullReply, "epoch" | "serverTime"> {
  const reset = since !== undefined && Date.parse(since) < account.newestPurged;
  const after = since === undefined || reset ? -1 : Date.parse(since);
  const rows = [...account.rows.values()].filter(
    (row) => row.receipt > after && row.arrival > Number(page ?? 0)
  );

  const lists = emptyRecordLists();
  for (const { kind, record } of rows.slice(0, pageSize)) add(lists, kind, record);
  const nextPage = rows.length > pageSize ? String(rows[pageSize - 1]?.arrival) : null;
  return { ...lists, nextPage, reset, lastSyncAt: toTime(account.lastReceipt) };
}

export function purgeAccount(account: MemoryAccount, now: number): void {
  for (const [key, { record, receipt }] of account.rows) {
    if (!record.deleted || isKeptForGood(record) || receipt > now - SOFT_DELETE_LIFETIME_MS)
      continue;
    account.rows.delete(key);
    account.newestPurged = Math.max(account.newestPurged, receipt);
  }
}
