import { inBatches } from "../database/inBatches";
import type { Database } from "../database/tables";
import { endProofs } from "./mailProofs";
import { endSessionsOf } from "./sessions";
import { lockUser } from "./users";

/** Closes the account and frees its address in one step, then removes its records. */
export async function deleteAccount(db: Database, id: string): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, id);
    if (!user) return;
    await trx
      .insertInto("deleted_accounts")
      .values({ id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await endSessionsOf(trx, id);
    await endProofs(trx, user);
    // The id replaces the email address, so nobody can sign in while the records are removed.
    await trx
      .updateTable("users")
      .set({ email: id, password_hash: null })
      .where("id", "=", id)
      .execute();
  });
  await removeClosedAccount(db, id);
}

async function removeClosedAccount(db: Database, id: string): Promise<void> {
  await inBatches(async (size) => {
    const batch = db
      .selectFrom("records")
      .select("key")
      .where("user_id", "=", id)
      .orderBy("receipt")
      .limit(size);
    const result = await db
      .deleteFrom("records")
      .where("key", "in", batch)
      .executeTakeFirstOrThrow();
    return Number(result.numDeletedRows);
  });
  await db.deleteFrom("users").where("id", "=", id).execute();
}

/** Removes what is left of accounts whose deletion a crash or a stop cut short. */
export async function finishDeletions(db: Database): Promise<void> {
  const closed = await db
    .selectFrom("users")
    .innerJoin("deleted_accounts", "deleted_accounts.id", "users.id")
    .select("users.id")
    .execute();
  for (const { id } of closed) await removeClosedAccount(db, id);
}

/** False for an account that this database never knew, as after restoring an older backup. */
export async function wasDeleted(db: Database, id: string): Promise<boolean> {
  const row = await db
    .selectFrom("deleted_accounts")
    .select("id")
    .where("id", "=", id)
    .executeTakeFirst();
  return row !== undefined;
}
