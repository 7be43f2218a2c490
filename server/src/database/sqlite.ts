import Sqlite from "better-sqlite3";
import { SqliteDialect } from "kysely";
import { mkdirSync } from "node:fs";
import { join } from "node:path";

const MAX_KEPT_STATEMENTS = 64;

/** The SQLite file's path. A missing folder is made, readable only by its owner. */
export function prepareSqliteFile(dataDir: string): string {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return join(dataDir, "group-texting.sqlite");
}

export function sqliteDialect(dataDir: string): SqliteDialect {
  const database = new Sqlite(prepareSqliteFile(dataDir));
  // A push makes far fewer writes than with the default size. It must be set first.
  database.pragma("page_size = 16384");
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  // Otherwise each full push spills to a temporary file.
  database.pragma("temp_store = MEMORY");

  // Kysely would compile the same SQL again for every query.
  const statements = new Map<string, Sqlite.Statement>();
  function prepare(source: string): Sqlite.Statement {
    // After a disk error SQLite rolls back by itself, and a second rollback's error would hide why.
    if (source === "rollback" && !database.inTransaction) return prepare("select 1");
    if (statements.size > MAX_KEPT_STATEMENTS) statements.clear();
    const statement = statements.get(source) ?? database.prepare(source);
    statements.set(source, statement);
    return statement;
  }
  return new SqliteDialect({ database: { prepare, close: () => database.close() } });
}
