import { Kysely, Migrator, PostgresDialect, sql } from "kysely";
import pg from "pg";
import { logFailure } from "../logFailure";
import type { Settings } from "../settings";
import { ensureEpoch } from "./epoch";
import { MIGRATIONS } from "./migrations";
import { sqliteDialect } from "./sqlite";
import type { Database, Tables } from "./tables";

/** Opens the database and brings its tables up to date. */
export async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings): Promise<Database> {
  const dialect = DATABASE_URL ? postgresDialect(DATABASE_URL) : sqliteDialect(DATA_DIR);
  const db = new Kysely<Tables>({ dialect });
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

function postgresDialect(connectionString: string): PostgresDialect {
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // A dropped connection is an error event, which ends the process unless something listens.
  pool.on("error", (error) => logFailure("A database connection", error));
  pool.on("connect", (client) => client.on("error", () => {}));
  return new PostgresDialect({ pool });
}

async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
