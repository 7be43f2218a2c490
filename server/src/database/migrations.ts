import { sql, type ColumnDefinitionBuilder, type Kysely, type Migration } from "kysely";

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const key = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
const owner = (column: ColumnDefinitionBuilder) =>
  column.notNull().references("users.id").onDelete("cascade");

async function createTables({ schema }: Kysely<unknown>): Promise<void> {
  const steps = [
    schema
      .createTable("users")
      .addColumn("id", "text", key)
      .addColumn("email", "text", (column) => column.notNull().unique())
      .addColumn("password_hash", "text")
      .addColumn("email_proven", "integer", required)
      .addColumn("last_receipt", "bigint", required)
      .addColumn("purged_receipt", "bigint", required)
      .addColumn("record_count", "integer", required),
    schema
      .createTable("sessions")
      .addColumn("token_hash", "text", key)
      .addColumn("user_id", "text", owner)
      .addColumn("expires_at", "bigint", required),
    schema.createIndex("sessions_by_user").on("sessions").column("user_id"),
    schema
      .createTable("mail_proofs")
      .addColumn("token_hash", "text", key)
      .addColumn("code_hash", "text", required)
      .addColumn("user_id", "text", owner)
      .addColumn("purpose", "text", required)
      .addColumn("code_tries", "integer", required)
      .addColumn("expires_at", "bigint", required),
    schema.createIndex("mail_proofs_by_user").on("mail_proofs").column("user_id"),
    schema
      .createTable("try_counts")
      .addColumn("key", "text", key)
      .addColumn("tries", "integer", required)
      .addColumn("expires_at", "bigint", required),
    schema
      .createTable("records")
      .addColumn("key", "text", key)
      .addColumn("user_id", "text", owner)
      .addColumn("kind", "text", required)
      .addColumn("receipt", "bigint", required)
      .addColumn("updated_at", "text", required)
      .addColumn("deleted", "integer", required)
      .addColumn("body", "text", required),
    schema.createIndex("records_by_receipt").on("records").columns(["user_id", "receipt", "key"]),
    schema
      .createIndex("deleted_records")
      .on("records")
      .column("receipt")
      .where(sql.ref("deleted"), "=", 1),
    schema
      .createTable("epoch")
      .addColumn("slot", "integer", key)
      .addColumn("value", "text", required)
  ];
  for (const step of steps) await step.execute();
}

async function addDeletedAccounts({ schema }: Kysely<unknown>): Promise<void> {
  // Restoring a version 1 backup into PostgreSQL leaves these behind, with rows from after it.
  for (const table of ["deleted_accounts", "write_test"]) {
    await schema.dropTable(table).ifExists().execute();
  }
  await schema.createTable("deleted_accounts").addColumn("id", "text", key).execute();
  await schema
    .createTable("write_test")
    .addColumn("slot", "integer", key)
    .addColumn("filler", "text", required)
    .execute();
}

/** They run in the order of their names. Add new ones; never change one that has shipped. */
export const MIGRATIONS: Record<string, Migration> = {
  "0001-accounts-and-records": { up: createTables },
  "0002-deleted-accounts-and-write-test": { up: addDeletedAccounts }
};
