import { SOFT_DELETE_LIFETIME_MS } from "@protocol/limits";
import { sql } from "kysely";
import { finishDeletions } from "../accounts/deleteAccount";
import { lockUser } from "../accounts/users";
import { inBatches } from "./inBatches";
import type { Database } from "./tables";

/** Removes soft deletes received over 30 days ago, and whatever has expired. */
export async function purge(db: Database, now: number): Promise<void> {
  await finishDeletions(db);

  const cutoff = now - SOFT_DELETE_LIFETIME_MS;
  const owners = await oldDeletes(db, cutoff).select("user_id").distinct().execute();
  for (const owner of owners) {
    await inBatches((size) => purgeRecordsOf(db, owner.user_id, cutoff, size));
  }

  for (const table of ["sessions", "mail_proofs", "try_counts"] as const) {
    await db.deleteFrom(table).where("expires_at", "<=", now).execute();
  }
}

/** A merged tag stays for good, since links made on other phones reach its successor through it. */
function oldDeletes(db: Database, cutoff: number) {
  return db
    .selectFrom("records")
    .where("deleted", "=", sql.lit(1))
    .where("receipt", "<", cutoff)
    .where("body", "not like", '%"mergedInto":%');
}

function purgeRecordsOf(db: Database, userId: string, cutoff: number, size: number) {
  return db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, userId);
    if (!user) return 0;

    const batch = oldDeletes(trx, cutoff).select("key").where("user_id", "=", userId).limit(size);
    const purged = await trx
      .deleteFrom("records")
      .where("key", "in", batch)
      .returning("receipt")
      .execute();
    await trx
      .updateTable("users")
      .set({
        purged_receipt: Math.max(user.purged_receipt, ...purged.map((row) => row.receipt)),
        record_count: user.record_count - purged.length
      })
      .where("id", "=", userId)
      .execute();
    return purged.length;
  });
}
