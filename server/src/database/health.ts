import { randomBytes } from "node:crypto";
import { statfsSync } from "node:fs";
import { Refusal } from "../refusal";
import type { Settings } from "../settings";
import type { Database } from "./tables";

/** Shorter than the time that most health checkers wait. */
const ANSWER_WITHIN_MS = 3000;
const WRITE_TEST_EVERY_MS = 5000;
const LARGEST_PUSH_BYTES = 2 ** 20;

const diskFull = (status: 503 | 507) =>
  new Refusal(status, "The server's disk is full or can't be written to. Try again later.");
const notAnswering = () => new Refusal(503, "The database is not answering.");

/** SQLite reports a quota as an I/O error. 53100 is PostgreSQL's `disk_full`. */
function isDiskFailure(error: unknown): boolean {
  return /^(SQLITE_FULL|SQLITE_IOERR|53100$)/.test(String((error as { code?: string }).code));
}

/** Knows whether the database can be read and written. */
export function watchHealth(db: Database, { DATABASE_URL, DATA_DIR, TIMEOUT_MS }: Settings) {
  let hasFailedWrite = false;
  let lastWriteTest = -Infinity;
  let checking: Promise<void> | undefined;

  const writeFiller = (filler: string) =>
    db
      .insertInto("write_test")
      .values({ slot: 1, filler })
      .onConflict((conflict) => conflict.column("slot").doUpdateSet({ filler }))
      .execute();

  async function testWriting() {
    // A small write can fit where a push did not, so after a failure the test is as big as a push.
    if (hasFailedWrite) await writeFiller(randomBytes(LARGEST_PUSH_BYTES / 2).toString("hex"));
    await writeFiller(String(Date.now()));
    hasFailedWrite = false;
    lastWriteTest = performance.now();
  }

  function isOutOfRoom(): boolean {
    if (DATABASE_URL) return false;
    const { bavail, bsize, blocks } = statfsSync(DATA_DIR);
    // Some file systems report no sizes at all.
    return blocks > 0 && bavail * bsize < LARGEST_PUSH_BYTES;
  }

  async function runChecks() {
    await db.selectFrom("epoch").select("slot").execute();
    if (isOutOfRoom()) throw diskFull(503);
    if (hasFailedWrite || performance.now() - lastWriteTest > WRITE_TEST_EVERY_MS)
      await testWriting();
  }

  function checkInTime(): Promise<void> {
    return new Promise((resolve, reject) => {
      const wait = Math.min(ANSWER_WITHIN_MS, TIMEOUT_MS);
      const timer = setTimeout(() => reject(notAnswering()), wait);
      runChecks()
        .then(resolve, (error: unknown) => {
          if (error instanceof Refusal) reject(error);
          else reject(isDiskFailure(error) ? diskFull(503) : notAnswering());
        })
        .finally(() => clearTimeout(timer));
    });
  }

  return {
    /** Rejects with a refusal that says what is wrong. Callers at the same moment share one check. */
    check: () => (checking ??= checkInTime().finally(() => (checking = undefined))),

    /** Records a request's failure, and gives a refusal for it if the disk was the cause. */
    noteFailure(error: unknown): Refusal | undefined {
      if (!isDiskFailure(error)) return undefined;
      hasFailedWrite = true;
      return diskFull(507);
    }
  };
}
