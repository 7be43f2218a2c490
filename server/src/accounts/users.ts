import { sql } from "kysely";
import { randomUUID } from "node:crypto";
import type { Database, Tables } from "../database/tables";

export type User = Tables["users"];

export function findUser(db: Database, email: string): Promise<User | undefined> {
  return db.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();
}

/** Gives nothing if the address is taken. */
export function createUser(
  db: Database,
  email: string,
  passwordHash: string
): Promise<User | undefined> {
  return db
    .insertInto("users")
    .values({
      id: randomUUID(),
      email,
      password_hash: passwordHash,
      email_proven: 0,
      last_receipt: Date.now(),
      purged_receipt: 0,
      record_count: 0
    })
    .onConflict((conflict) => conflict.column("email").doNothing())
    .returningAll()
    .executeTakeFirst();
}

/**
 * Holds the user's row until the transaction ends, and must come first in it.
 * An update that changes nothing is the one lock that both databases understand.
 */
export function lockUser(trx: Database, id: string): Promise<User | undefined> {
  return trx
    .updateTable("users")
    .set({ last_receipt: sql.ref("last_receipt") })
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirst();
}
