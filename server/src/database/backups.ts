import Sqlite from "better-sqlite3";
import { execFileSync } from "node:child_process";
import { existsSync, writeFileSync } from "node:fs";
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

/** Replaces everything in the database with the backup, under a new epoch. */
export async function restore(settings: Settings, file: string): Promise<void> {
  if (settings.DATABASE_URL) {
    const flags = ["--clean", "--if-exists", "--no-owner", "--single-transaction"];
    runPostgresTool("pg_restore", settings.DATABASE_URL, [...flags, file]);
  } else {
    const source = openSqliteData(file);
    await source.backup(prepareSqliteFile(settings.DATA_DIR));
    source.close();
  }
  await announceRestore(settings);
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
