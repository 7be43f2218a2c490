import Sqlite from "better-sqlite3";
import { execFileSync } from "node:child_process";
import { existsSync, renameSync, writeFileSync } from "node:fs";
import type { Settings } from "../settings";
import { renewEpoch } from "./epoch";
import { openDatabase } from "./openDatabase";
import { prepareSqliteFile } from "./sqlite";

/** Safe while the server runs. The copy holds no epoch. */
export function backUp({ DATABASE_URL, DATA_DIR }: Settings, file: string): void {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose a new name.`);
  const empty = () => writeFileSync(file, "", { mode: 0o600 });

  if (DATABASE_URL) {
    empty();
    runPostgresTool("pg_dump", DATABASE_URL, ["-Fc", "--exclude-table-data=epoch", "-f", file]);
    return;
  }
  const source = openSqliteData(prepareSqliteFile(DATA_DIR));
  empty();
  source.prepare("vacuum into ?").run(file);
  source.close();
  new Sqlite(file).exec("delete from epoch").close();
}

/**
 * Replaces everything in the database with the backup, under a new epoch.
 * If the SQLite file was damaged, gives the path where it is now kept.
 */
export async function restore(settings: Settings, file: string): Promise<string | undefined> {
  let damagedCopy: string | undefined;
  if (settings.DATABASE_URL) {
    const flags = ["--clean", "--if-exists", "--no-owner", "--single-transaction"];
    runPostgresTool("pg_restore", settings.DATABASE_URL, [...flags, file]);
  } else {
    // The backup is checked first, so that a bad one moves nothing.
    const source = openSqliteData(file);
    const target = prepareSqliteFile(settings.DATA_DIR);
    if (existsSync(target) && isDamaged(target)) damagedCopy = moveAside(target);
    await source.backup(target);
    source.close();
  }
  await announceRestore(settings);
  return damagedCopy;
}

function isDamaged(file: string): boolean {
  // Read-only, so that looking changes nothing that a recovery tool might need.
  const database = new Sqlite(file, { readonly: true });
  try {
    return database.pragma("integrity_check(1)", { simple: true }) !== "ok";
  } catch (error) {
    if (error instanceof Sqlite.SqliteError && error.code.startsWith("SQLITE_BUSY")) throw error;
    return true;
  } finally {
    database.close();
  }
}

function moveAside(file: string): string {
  const kept = `${file}.damaged-${new Date().toISOString().replace(/[:.]/g, "-")}`;
  for (const suffix of ["-wal", "-shm", ""]) {
    if (existsSync(file + suffix)) renameSync(file + suffix, kept + suffix);
  }
  return kept;
}

export async function announceRestore(settings: Settings): Promise<void> {
  const db = await openDatabase(settings);
  await renewEpoch(db);
  await db.destroy();
}

function openSqliteData(file: string): Sqlite.Database {
  try {
    const database = new Sqlite(file, { fileMustExist: true });
    database.prepare("select 1 from users, records, epoch");
    if (database.pragma("quick_check", { simple: true }) === "ok") return database;
  } catch {
    // Every way of failing gets the message below.
  }
  throw new Error(`${file} is missing, damaged, or not a Group Texting database.`);
}

function runPostgresTool(tool: string, databaseUrl: string, args: string[]): void {
  // Other users of the machine can read a command's arguments, so the password goes separately.
  const address = new URL(databaseUrl);
  const PGPASSWORD = decodeURIComponent(address.password) || process.env.PGPASSWORD;
  address.password = "";
  execFileSync(tool, ["--dbname", address.href, ...args], {
    env: { ...process.env, PGPASSWORD },
    stdio: ["ignore", "inherit", "pipe"]
  });
}
