import type { PushReply } from "@protocol/api";
import { MAX_RECORDS_PER_PUSH } from "@protocol/limits";
import { RECORD_KINDS, RECORD_SCHEMAS, type RecordKind, type RecordOf } from "@protocol/records";
import { hash } from "node:crypto";
import { z } from "zod";
import { Refusal } from "../refusal";
import type { Arrival } from "./mergePush";

export type RawPush = Partial<Record<RecordKind, unknown[]>>;

interface ValidatedPush {
  arrivals: Arrival[];
  refused: PushReply["refused"];
}

/** The same rules, which Zod has turned into quicker code. */
const COMPILED_SCHEMAS = Object.fromEntries(
  RECORD_KINDS.map((kind) => [kind, z.compile(RECORD_SCHEMAS[kind])])
) as typeof RECORD_SCHEMAS;

// The text limits leave out padding, so this bounds what is really stored.
const MAX_FIELD_LENGTH = 8000;

function isOversized(record: RecordOf<RecordKind>): boolean {
  return Object.values(record).some(
    (field) => typeof field === "string" && field.length > MAX_FIELD_LENGTH
  );
}

/**
 * A short name for one account's record, from 96 bits of a digest. Indexing whole ids had a push
 * write several times as many pages. The start of the user's id keeps an account's keys together.
 */
function rowKeyOf(userId: string, kind: RecordKind, id: string): string {
  return userId.slice(0, 4) + hash("sha256", `${userId} ${kind} ${id}`, "base64url").slice(0, 16);
}

function claimedId(raw: unknown): string {
  const id = (raw as { id?: unknown } | null)?.id;
  return typeof id === "string" ? id : "";
}

/** Sorts a push into good records and refused ones, so that one bad record holds up no other. */
export function validatePush(push: RawPush, userId: string): ValidatedPush {
  const total = RECORD_KINDS.reduce((sum, kind) => sum + (push[kind]?.length ?? 0), 0);
  if (total > MAX_RECORDS_PER_PUSH) {
    throw new Refusal(413, `Push at most ${MAX_RECORDS_PER_PUSH} records at a time.`);
  }

  const validated: ValidatedPush = { arrivals: [], refused: [] };
  for (const kind of RECORD_KINDS) {
    for (const raw of push[kind] ?? []) {
      const { data, error } = COMPILED_SCHEMAS[kind].safeParse(raw);
      if (data && !isOversized(data)) {
        data.userId = userId;
        validated.arrivals.push({ key: rowKeyOf(userId, kind, data.id), kind, record: data });
      } else {
        const message = error?.issues[0]?.message ?? "This record is too large.";
        validated.refused.push({ kind, id: claimedId(raw), status: error ? 422 : 413, message });
      }
    }
  }
  return validated;
}
