import Sqlite from "better-sqlite3";
import { Kysely, Migrator, PostgresDialect, sql, SqliteDialect } from "kysely";
import { mkdirSync } from "node:fs";
import { join } from "node:path";
import pg from "pg";
import { logFailure } from "../logFailure";
import type { Settings } from "../settings";
import { ensureEpoch } from "./epoch";
import { MIGRATIONS } from "./migrations";
import type { Database, Tables } from "./tables";

/** Opens the database and brings its tables up to date. */
export async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings): Promise<Database> {
  const db = DATABASE_URL ? connectPostgres(DATABASE_URL) : connectSqlite(DATA_DIR);
  try {
    // Kysely takes a lock for migrations on PostgreSQL, but none on SQLite.
    if (!DATABASE_URL) await sql`begin immediate`.execute(db);
    await migrate(db);
    if (!DATABASE_URL) await sql`commit`.execute(db);
    await ensureEpoch(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** The SQLite file's path. Its folder is made, for its owner's eyes only, if it is missing. */
export function prepareSqliteFile(dataDir: string): string {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return join(dataDir, "group-texting.sqlite");
}

function connectSqlite(dataDir: string): Database {
  const database = new Sqlite(prepareSqliteFile(dataDir));
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  return new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
}

function connectPostgres(connectionString: string): Database {
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // A dropped connection is an error event, which ends the process unless something listens.
  pool.on("error", (error) => logFailure("A database connection", error));
  pool.on("connect", (client) => client.on("error", () => {}));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
