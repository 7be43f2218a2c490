import { RECORD_KINDS } from "@protocol/records";
import { Hono, type Context } from "hono";
import { accepts } from "hono/accepts";
import { promisify } from "node:util";
import { constants, gzip } from "node:zlib";
import { z } from "zod";
import type { Database } from "../database/tables";
import type { Settings } from "../settings";
import { readPage } from "../sync/pull";
import { storePush } from "../sync/push";
import { limitBody, parseInput, readJson } from "./readInput";
import type { SignedInGuard } from "./signedIn";

/** The app pushes at most 300,000 characters at a time, and each takes at most 3 bytes. */
const PUSH_KILOBYTES = 1024;
/** Most pulls bring a few records or none, and compressing those only delays them. */
const COMPRESSED_FROM_LENGTH = 4096;
const AS_JSON = { "content-type": "application/json" };

// Not z.array, which would walk an overlong list before its length is refused.
const list = z.custom<unknown[]>(Array.isArray, "Each kind of record must be a list.").optional();
// Strict, because a misspelled list would otherwise be acknowledged and not stored.
const pushBody = z.strictObject(Object.fromEntries(RECORD_KINDS.map((kind) => [kind, list])));
const sinceSchema = z.iso
  .datetime({ offset: true, error: "`since` must be the `lastSyncAt` of an earlier reply." })
  .transform((time) => Date.parse(time));

const gzipAsync = promisify(gzip);

/** Compresses in one step on a worker thread, which costs far less than a compression stream. */
async function sendPage(c: Context, json: string): Promise<Response> {
  const encoding = accepts(c, { header: "Accept-Encoding", supports: ["gzip"], default: "none" });
  if (json.length < COMPRESSED_FROM_LENGTH || encoding !== "gzip") {
    return c.body(json, 200, AS_JSON);
  }
  const body = await gzipAsync(json, { level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 });
  return c.body(body, 200, { ...AS_JSON, "content-encoding": "gzip" });
}

export function syncRoutes(db: Database, settings: Settings, signedIn: SignedInGuard) {
  return new Hono()
    .get("/sync", signedIn, async (c) => {
      const { since, page } = c.req.query();
      const reply = await readPage(db, c.var.user, {
        since: since ? parseInput(sinceSchema, since) : undefined,
        page
      });
      return sendPage(c, reply);
    })
    .post("/sync", signedIn, limitBody(PUSH_KILOBYTES), async (c) => {
      const push = await readJson(c, pushBody);
      const reply = await storePush(db, c.var.user.id, push, settings.RECORDS_PER_ACCOUNT);
      return c.body(reply, 200, AS_JSON);
    });
}
