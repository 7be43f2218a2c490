import { sql } from "kysely";
import type { Database } from "../database/tables";
import { HOUR } from "../durations";
import { Refusal } from "../refusal";
import { digestOf } from "./secrets";

export interface TryCounter {
  /** What is counted, such as `["password", email]`. Only a digest of it is stored. */
  subject: string[];
  windowMs: number;
}

export interface TryLimit extends TryCounter {
  tries: number;
  message: string;
}

/** Where a request comes from. Many people can share one, as behind a mobile carrier. */
export interface Network {
  address: string;
  triesPerHour: number;
}

/** Each activity is counted apart, so that a flood of one never blocks another. */
export const networkLimit = (
  { address, triesPerHour }: Network,
  activity: "signUp" | "wrongGuess" | "mail"
): TryLimit => ({
  subject: ["network", activity, address],
  tries: triesPerHour,
  windowMs: HOUR,
  message:
    activity === "wrongGuess"
      ? "Too many wrong tries from this network. Open an emailed link, or try again later."
      : "Too many tries from this network. Try again later."
});

const keyOf = (counter: TryCounter) => digestOf(JSON.stringify(counter.subject));

function readCount(db: Database, counter: TryCounter) {
  return db
    .selectFrom("try_counts")
    .select(["tries", "expires_at"])
    .where("key", "=", keyOf(counter))
    .where("expires_at", ">", Date.now())
    .executeTakeFirst();
}

export async function triesSoFar(db: Database, counter: TryCounter): Promise<number> {
  return (await readCount(db, counter))?.tries ?? 0;
}

/** Counts a try unless there are `most` already. One statement, so it holds across processes. */
export async function countTry(db: Database, counter: TryCounter, most: number): Promise<boolean> {
  const now = Date.now();
  const lapsed = sql`(try_counts.expires_at <= ${now} or try_counts.tries = 0)`;
  const counted = await db
    .insertInto("try_counts")
    .values({ key: keyOf(counter), tries: 1, expires_at: now + counter.windowMs })
    .onConflict((conflict) =>
      conflict
        .column("key")
        .doUpdateSet({
          tries: sql`case when ${lapsed} then 1 else try_counts.tries + 1 end`,
          expires_at: sql`case when ${lapsed} then excluded.expires_at else try_counts.expires_at end`
        })
        .where(sql<boolean>`${lapsed} or try_counts.tries < ${most}`)
    )
    .returning("tries")
    .executeTakeFirst();
  return counted !== undefined;
}

/** Counts a try against every limit, or refuses it and counts it against none. */
export async function spendTries(db: Database, limits: TryLimit[]): Promise<void> {
  for (const [index, limit] of limits.entries()) {
    if (await countTry(db, limit, limit.tries)) continue;
    await refundTries(db, limits.slice(0, index));
    const retryAfterMs = ((await readCount(db, limit))?.expires_at ?? 0) - Date.now();
    throw new Refusal(429, limit.message, { retryAfterMs });
  }
}

/** Takes back one try from each, because it turned out to be right or to have no effect. */
export async function refundTries(db: Database, counters: TryCounter[]): Promise<void> {
  // One row at a time, so that two refunds can't each hold a row that the other waits for.
  for (const counter of counters) {
    await db
      .updateTable("try_counts")
      .set((row) => ({ tries: row("tries", "-", 1) }))
      .where("key", "=", keyOf(counter))
      .where("tries", ">", 0)
      .execute();
  }
}

export async function forgetTries(db: Database, counters: TryCounter[]): Promise<void> {
  await db.deleteFrom("try_counts").where("key", "in", counters.map(keyOf)).execute();
}
