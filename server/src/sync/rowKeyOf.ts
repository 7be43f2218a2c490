import type { RecordKind } from "@protocol/records";
import { hash } from "node:crypto";

/**
 * A short name for one account's record, from 96 bits of a digest. Indexing whole ids had a push
 * write several times as many pages. The start of the user's id keeps an account's keys together.
 */
export function rowKeyOf(userId: string, kind: RecordKind, id: string): string {
  return userId.slice(0, 4) + hash("sha256", `${userId} ${kind} ${id}`, "base64url").slice(0, 16);
}
