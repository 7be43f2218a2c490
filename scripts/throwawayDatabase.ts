import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";

export async function onPostgres(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Settings for an empty database: on PostgreSQL if a cluster's address is given, else SQLite. */
export async function createThrowawayDatabase(clusterUrl: string | undefined) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), "group-texting-"));
  const removeFolder = () => rmSync(DATA_DIR, { recursive: true, force: true });
  if (!clusterUrl)
    return { env: { DATA_DIR, DATABASE_URL: "" }, remove: async () => removeFolder() };

  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await onPostgres(clusterUrl, `create database ${name}`);
  return {
    env: { DATA_DIR, DATABASE_URL: new URL(name, clusterUrl).href },
    async remove() {
      removeFolder();
      await onPostgres(clusterUrl, `drop database ${name} with (force)`);
    }
  };
}
