import { Kysely, Migrator, PostgresDialect, sql } from "kysely";
import pg from "pg";
import { logFailure } from "../logFailure";
import type { Settings } from "../settings";
import { ensureEpoch } from "./epoch";
import { MIGRATIONS } from "./migrations";
import { sqliteDialect } from "./sqlite";
import type { Database, Tables } from "./tables";

/** Opens the database and brings its tables up to date. */
export async function openDatabase(settings: Settings): Promise<Database> {
  const { DATABASE_URL, DATA_DIR, TIMEOUT_MS } = settings;
  const pool = DATABASE_URL ? postgresPool(DATABASE_URL, TIMEOUT_MS) : undefined;
  const dialect = pool ? new PostgresDialect({ pool }) : sqliteDialect(DATA_DIR);
  const db = new Kysely<Tables>({ dialect });
  try {
    // Kysely takes a lock for migrations on PostgreSQL, but none on SQLite.
    if (!pool) await sql`begin immediate`.execute(db);
    await migrate(db);
    if (!pool) await sql`commit`.execute(db);
    await ensureEpoch(db);
    // The time limit starts after the migrations, which may take long.
    if (pool) closeOverdueConnections(pool, TIMEOUT_MS);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

function postgresPool(connectionString: string, connectionTimeoutMillis: number): pg.Pool {
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis });
  // A dropped connection is an error event, which ends the process unless something listens.
  pool.on("error", (error) => logFailure("A database connection", error));
  pool.on("connect", (client) => client.on("error", () => {}));
  return pool;
}

/**
 * Fails a query or transaction that takes too long. pg's own `query_timeout` would return the
 * connection to the pool with its transaction still open, and later writes would be lost in it.
 */
function closeOverdueConnections(pool: pg.Pool, timeoutMs: number): void {
  const timers = new WeakMap<object, Parameters<typeof clearTimeout>[0]>();
  pool.on("acquire", (client) => {
    const close = () => void (client as unknown as pg.Client).end();
    timers.set(client, setTimeout(close, timeoutMs));
  });
  pool.on("release", (_error, client) => clearTimeout(timers.get(client)));
}

async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
