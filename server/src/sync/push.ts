import type { PushReply } from "@protocol/api";
import { arrivalWins, clampStamp } from "@protocol/lastWriteWins";
import type { RecordKind, RecordOf } from "@protocol/records";
import { sql } from "kysely";
import { notSignedIn } from "../accounts/sessions";
import { lockUser } from "../accounts/users";
import type { Database } from "../database/tables";
import { replyJson, type StoredJson } from "./replyJson";
import type { ScreenedPush } from "./screenPush";

interface Version {
  updatedAt: string;
  body: string;
}

type Winner = Version & { deleted: boolean };

const ACCOUNT_FULL = "This account is full. Deleted items make room after 30 days.";

/** Merges a push into the account, all or nothing, and gives the reply as JSON. */
export function storePush(
  db: Database,
  userId: string,
  push: ScreenedPush,
  recordLimit: number
): Promise<string> {
  return db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, userId);
    if (!user) throw notSignedIn();

    // Taken under the lock, so an account's receipts become visible in their own order.
    const now = Date.now();
    const receipt = Math.max(now, user.last_receipt + 1);
    const serverTime = new Date(now).toISOString();
    const refused: PushReply["refused"] = [...push.refused];
    const current: StoredJson[] = [];
    let recordCount = user.record_count;

    for (const { kind, records } of push.valid) {
      const stored = await readVersions(trx, userId, kind, records);
      const winners = new Map<string, Winner>();
      const toEcho = new Set<string>();

      for (const pushed of records) {
        const { id, deleted } = pushed;
        const held = winners.get(id) ?? stored.get(id);
        if (!held && recordCount >= recordLimit) {
          refused.push({ kind, id, status: 403, message: ACCOUNT_FULL });
          continue;
        }
        if (!held) recordCount++;

        const record = clampStamp(pushed, serverTime);
        const wins = arrivalWins(record, held);
        if (wins) {
          const body = JSON.stringify({ ...record, userId });
          winners.set(id, { updatedAt: record.updatedAt, deleted, body });
        }
        if (!wins || record !== pushed) toEcho.add(id);
      }

      await writeVersions(trx, userId, kind, receipt, winners);
      for (const id of toEcho) {
        const version = winners.get(id) ?? stored.get(id);
        if (version) current.push({ kind, body: version.body });
      }
    }

    await trx
      .updateTable("users")
      .set({ last_receipt: receipt, record_count: recordCount })
      .where("id", "=", userId)
      .execute();
    const head = JSON.stringify({ refused, serverTime }).slice(0, -1);
    return `${head},"current":${replyJson(current)}}`;
  });
}

async function readVersions(
  trx: Database,
  userId: string,
  kind: RecordKind,
  records: RecordOf<RecordKind>[]
): Promise<Map<string, Version>> {
  const ids = records.map((record) => record.id);
  const rows = await trx
    .selectFrom("records")
    .select(["id", "updated_at as updatedAt", "body"])
    .where("user_id", "=", userId)
    .where("kind", "=", kind)
    .where("id", "in", ids)
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

async function writeVersions(
  trx: Database,
  userId: string,
  kind: RecordKind,
  receipt: number,
  winners: Map<string, Winner>
): Promise<void> {
  if (winners.size === 0) return;
  const rows = [...winners].map(([id, { updatedAt, deleted, body }]) => ({
    user_id: userId,
    kind,
    id,
    receipt,
    updated_at: updatedAt,
    deleted: deleted ? (1 as const) : (0 as const),
    body
  }));
  await trx
    .insertInto("records")
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(["user_id", "kind", "id"]).doUpdateSet({
        receipt: sql.ref("excluded.receipt"),
        updated_at: sql.ref("excluded.updated_at"),
        deleted: sql.ref("excluded.deleted"),
        body: sql.ref("excluded.body")
      })
    )
    .execute();
}
