import { sql } from "kysely";
import type { Database } from "../database/tables";
import { Refusal } from "../refusal";
import { digestOf } from "./secrets";

export interface TryLimit {
  /** What is counted, such as `["password", email]`. Only a digest of it is stored. */
  subject: string[];
  tries: number;
  windowMs: number;
  message: string;
}

const keyOf = (limit: TryLimit) => digestOf(JSON.stringify(limit.subject));

/** Counts a try, in one statement so that it holds across processes, and refuses one too many. */
export async function spendTry(db: Database, limit: TryLimit): Promise<void> {
  const now = Date.now();
  const lapsed = sql`try_counts.expires_at <= ${now}`;
  const count = await db
    .insertInto("try_counts")
    .values({ key: keyOf(limit), tries: 1, expires_at: now + limit.windowMs })
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet({
        tries: sql`case when ${lapsed} then 1 else try_counts.tries + 1 end`,
        expires_at: sql`case when ${lapsed} then excluded.expires_at else try_counts.expires_at end`
      })
    )
    .returning(["tries", "expires_at"])
    .executeTakeFirstOrThrow();
  if (count.tries > limit.tries) throw new Refusal(429, limit.message, count.expires_at - now);
}

export async function forgetTries(db: Database, limits: TryLimit[]): Promise<void> {
  await db.deleteFrom("try_counts").where("key", "in", limits.map(keyOf)).execute();
}
