import type { PushReply } from "@protocol/api";
import { arrivalWins, clampStamp } from "@protocol/lastWriteWins";
import type { RecordKind, RecordOf } from "@protocol/records";

export interface Arrival {
  key: string;
  kind: RecordKind;
  record: RecordOf<RecordKind>;
}

export interface Version {
  kind: RecordKind;
  updatedAt: string;
  body: string;
}

interface MergeTerms {
  serverTime: string;
  /** How many new records the account can still take. */
  room: number;
}

const ACCOUNT_FULL = "This account is full. Deleted items make room after 30 days.";

/** Decides each arrival in turn, so that a record repeated in one push is merged like any other. */
export function mergePush(
  arrivals: Arrival[],
  stored: ReadonlyMap<string, Version>,
  { serverTime, room }: MergeTerms
) {
  const winners = new Map<string, Version & { deleted: boolean }>();
  const overruled = new Set<string>();
  const refused: PushReply["refused"] = [];
  const latest = (key: string) => winners.get(key) ?? stored.get(key);
  let added = 0;

  for (const { key, kind, record: pushed } of arrivals) {
    const held = latest(key);
    if (!held && added >= room) {
      refused.push({ kind, id: pushed.id, status: 403, message: ACCOUNT_FULL });
      continue;
    }
    if (!held) added++;

    const record = clampStamp(pushed, serverTime);
    const wins = arrivalWins(record, held);
    if (wins) {
      const body = JSON.stringify(record);
      winners.set(key, { kind, updatedAt: record.updatedAt, deleted: record.deleted, body });
    }
    if (!wins || record !== pushed) overruled.add(key);
  }

  const current = [...overruled].flatMap((key) => latest(key) ?? []);
  return { winners, added, refused, current };
}
