import { SOFT_DELETE_LIFETIME_MS } from "@protocol/limits";
import { sql } from "kysely";
import { lockUser } from "../accounts/users";
import type { Database } from "./tables";

/** Removes soft deletes received over 30 days ago, and whatever has expired. */
export async function purge(db: Database, now: number): Promise<void> {
  const cutoff = now - SOFT_DELETE_LIFETIME_MS;
  const owners = await db
    .selectFrom("records")
    .select("user_id")
    .distinct()
    .where("deleted", "=", sql.lit(1))
    .where("receipt", "<", cutoff)
    .execute();
  for (const owner of owners) await purgeRecordsOf(db, owner.user_id, cutoff);

  for (const table of ["sessions", "mail_proofs", "try_counts"] as const) {
    await db.deleteFrom(table).where("expires_at", "<=", now).execute();
  }
}

function purgeRecordsOf(db: Database, userId: string, cutoff: number): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, userId);
    if (!user) return;

    const purged = await trx
      .deleteFrom("records")
      .where("user_id", "=", userId)
      .where("deleted", "=", 1)
      .where("receipt", "<", cutoff)
      .returning("receipt")
      .execute();
    await trx
      .updateTable("users")
      .set({
        purged_receipt: purged.reduce(
          (last, row) => Math.max(last, row.receipt),
          user.purged_receipt
        ),
        record_count: user.record_count - purged.length
      })
      .where("id", "=", userId)
      .execute();
  });
}
