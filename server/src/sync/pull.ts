import { sql } from "kysely";
import { z } from "zod";
import { notSignedIn } from "../accounts/sessions";
import type { User } from "../accounts/users";
import type { Database } from "../database/tables";
import { Refusal } from "../refusal";
import { replyJson } from "./replyJson";

export const RECORDS_PER_PAGE = 2000;

const positionSchema = z.object({
  receipt: z.int(),
  /** Stands for the record's kind and id. */
  key: z.string().regex(/^[\w-]+$/),
  /** Settled by a pull's first page and carried through the rest. */
  reset: z.boolean()
});

/** The last record of the page before. Unlike an offset, it stays true while others push. */
type PagePosition = z.output<typeof positionSchema>;

function encodePosition({ receipt, key, reset }: PagePosition): string {
  return Buffer.from(JSON.stringify({ receipt, key, reset })).toString("base64url");
}

function decodePosition(page: string): PagePosition {
  try {
    return positionSchema.parse(JSON.parse(Buffer.from(page, "base64url").toString()));
  } catch {
    throw new Refusal(400, "`page` must be the `nextPage` of an earlier reply.");
  }
}

interface PullRequest {
  since?: number;
  /** The `nextPage` of the reply before. */
  page?: string;
}

/**
 * One page of what the account received after `since`, as JSON.
 * `user` was read before the records, so all up to its last receipt have been committed.
 */
export async function readPage(db: Database, user: User, request: PullRequest): Promise<string> {
  const { since } = request;
  const after = request.page ? decodePosition(request.page) : undefined;
  const missedPurge = (purgedReceipt: number) => since !== undefined && since < purgedReceipt;
  const reset = after?.reset ?? missedPurge(user.purged_receipt);
  const from = reset ? 0 : (since ?? 0);

  const rows = from < user.last_receipt ? await readRows(db, user, from, after) : [];
  const page = rows.slice(0, RECORDS_PER_PAGE);
  const last = rows.length > page.length ? page.at(-1) : undefined;

  const latest = await db
    .selectFrom(["users", "epoch"])
    .select(["purged_receipt", "epoch.value as epoch"])
    .where("id", "=", user.id)
    .executeTakeFirst();
  if (!latest) throw notSignedIn();

  // If a purge overtook this pull, the cursor stays where it was, and the next pull resets.
  const complete = !last && (reset || !missedPurge(latest.purged_receipt));
  return replyJson(page, {
    nextPage: last ? encodePosition({ ...last, reset }) : null,
    lastSyncAt: new Date(complete ? user.last_receipt : (since ?? 0)).toISOString(),
    reset,
    epoch: latest.epoch,
    serverTime: new Date().toISOString()
  });
}

function readRows(db: Database, user: User, from: number, after: PagePosition | undefined) {
  return db
    .selectFrom("records")
    .select(["receipt", "key", "kind", "body"])
    .where("user_id", "=", user.id)
    .where(
      after
        ? sql<boolean>`(receipt, key) > (${after.receipt}, ${after.key})`
        : sql<boolean>`receipt > ${from}`
    )
    .orderBy("receipt")
    .orderBy("key")
    .limit(RECORDS_PER_PAGE + 1)
    .execute();
}
