import type { RecordKind } from "@protocol/records";
import type { Kysely } from "kysely";

/** SQLite has no booleans. */
type Flag = 0 | 1;

/** Times are milliseconds since 1970, except a record's own stamp. */
export interface Tables {
  users: {
    id: string;
    email: string;
    password_hash: string | null;
    email_proven: Flag;
    last_receipt: number;
    purged_receipt: number;
    record_count: number;
  };
  sessions: { token_hash: string; user_id: string; expires_at: number };
  mail_proofs: {
    token_hash: string;
    code_hash: string;
    user_id: string;
    purpose: string;
    code_tries: number;
    expires_at: number;
  };
  try_counts: { key: string; tries: number; expires_at: number };
  records: {
    key: string;
    user_id: string;
    kind: RecordKind;
    receipt: number;
    updated_at: string;
    deleted: Flag;
    /** The whole record as JSON, which a pull sends on without parsing. */
    body: string;
  };
  epoch: { slot: 1; value: string };
  /** All that is kept of a deleted account, so that its phones can learn of it. */
  deleted_accounts: { id: string };
  write_test: { slot: 1; filler: string };
}

export type Database = Kysely<Tables>;
