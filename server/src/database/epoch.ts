import { randomUUID } from "node:crypto";
import type { Database } from "./tables";

/** A backup holds no epoch, so a restored database gets a new one here, however it was restored. */
export async function ensureEpoch(db: Database): Promise<void> {
  await db
    .insertInto("epoch")
    .values({ slot: 1, value: randomUUID() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Tells every phone that the server may have lost changes, so that each pushes all it has. */
export async function renewEpoch(db: Database): Promise<void> {
  await db.updateTable("epoch").set({ value: randomUUID() }).execute();
}
