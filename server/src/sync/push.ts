import { sql } from "kysely";
import { notSignedIn } from "../accounts/sessions";
import { lockUser } from "../accounts/users";
import type { Database, Tables } from "../database/tables";
import { mergePush, type Arrival, type Version } from "./mergePush";
import { replyJson } from "./replyJson";
import { validatePush, type RawPush } from "./validatePush";

/** Merges a push into the account, all or nothing, and gives the reply as JSON. */
export async function storePush(
  db: Database,
  userId: string,
  push: RawPush,
  recordLimit: number
): Promise<string> {
  const { arrivals, refused } = validatePush(push, userId);
  return db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, userId);
    if (!user) throw notSignedIn();

    // Read under the lock, so that an account's pushes commit in the order of their receipts.
    const now = Date.now();
    const receipt = Math.max(now, user.last_receipt + 1);
    const serverTime = new Date(now).toISOString();
    const terms = { serverTime, room: recordLimit - user.record_count };
    const merged = mergePush(arrivals, await readVersions(trx, arrivals), terms);

    // In the order of the indexes and of a pull, so that neither has to jump about.
    const winners = [...merged.winners].sort(([a], [b]) => (a < b ? -1 : 1));
    await writeRows(
      trx,
      winners.map(([key, { kind, updatedAt, deleted, body }]) => ({
        key,
        user_id: userId,
        kind,
        receipt,
        updated_at: updatedAt,
        deleted: deleted ? 1 : 0,
        body
      }))
    );
    await trx
      .updateTable("users")
      .set({ last_receipt: receipt, record_count: user.record_count + merged.added })
      .where("id", "=", userId)
      .execute();

    const allRefused = JSON.stringify([...refused, ...merged.refused]);
    return `{"refused":${allRefused},"current":${replyJson(merged.current)},"serverTime":"${serverTime}"}`;
  });
}

async function readVersions(trx: Database, arrivals: Arrival[]): Promise<Map<string, Version>> {
  const keys = arrivals.map(({ key }) => key);
  if (keys.length === 0) return new Map();
  const rows = await trx
    .selectFrom("records")
    .select(["key", "kind", "updated_at as updatedAt", "body"])
    .where("key", "in", keys)
    .execute();
  return new Map(rows.map((row) => [row.key, row]));
}

async function writeRows(trx: Database, rows: Tables["records"][]): Promise<void> {
  if (rows.length === 0) return;
  await trx
    .insertInto("records")
    .values(rows)
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet({
        receipt: sql.ref("excluded.receipt"),
        updated_at: sql.ref("excluded.updated_at"),
        deleted: sql.ref("excluded.deleted"),
        body: sql.ref("excluded.body")
      })
    )
    .execute();
}
