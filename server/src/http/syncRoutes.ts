import { RECORD_KINDS } from "@protocol/records";
import { Hono } from "hono";
import { compress } from "hono/compress";
import { z } from "zod";
import type { Database } from "../database/tables";
import type { Settings } from "../settings";
import { decodePosition } from "../sync/pagePosition";
import { readPage } from "../sync/pull";
import { storePush } from "../sync/push";
import { limitBody, parseInput, readJson } from "./readInput";
import type { SignedInGuard } from "./signedIn";

/** Room for a full push of the longest templates, in any script. */
const PUSH_KILOBYTES = 12 * 1024;
const AS_JSON = { "content-type": "application/json" };

// Not z.array, which would walk an overlong list before its length is refused.
const list = z.custom<unknown[]>(Array.isArray, "Each kind of record must be a list.").optional();
// Strict, because a misspelt list would otherwise be acknowledged and not stored.
const pushBody = z.strictObject(Object.fromEntries(RECORD_KINDS.map((kind) => [kind, list])));
const sinceSchema = z.iso
  .datetime({ offset: true, error: "`since` must be the `lastSyncAt` of an earlier reply." })
  .transform((time) => Date.parse(time));

export function syncRoutes(db: Database, settings: Settings, signedIn: SignedInGuard) {
  return new Hono()
    .get("/sync", signedIn, compress(), async (c) => {
      const { since, page } = c.req.query();
      const reply = await readPage(db, c.var.user, {
        since: since ? parseInput(sinceSchema, since) : undefined,
        after: page ? decodePosition(page) : undefined
      });
      return c.body(reply, 200, AS_JSON);
    })
    .post("/sync", signedIn, limitBody(PUSH_KILOBYTES), async (c) => {
      const push = await readJson(c, pushBody);
      const reply = await storePush(db, c.var.user.id, push, settings.RECORDS_PER_ACCOUNT);
      return c.body(reply, 200, AS_JSON);
    });
}
