import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, dirname, join } from "node:path";
import which from "which";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";

/** The folder of PostgreSQL's programs, which Debian keeps off the PATH. */
export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort().reverse() : [];
  const folders = versions.map((version) => join(DEBIAN_VERSIONS, version, "bin"));
  const path = [process.env.PATH, ...folders].join(delimiter);
  const initdb = which.sync("initdb", { path, nothrow: true });
  return initdb ? dirname(initdb) : undefined;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string) => Number(execFileSync("id", [flag, "nobody"]));
  return { uid: idOf("-u"), gid: idOf("-g") };
}

/** Starts a new cluster in a temporary folder, on a free loopback port. */
export async function startThrowawayPostgres(): Promise<{ url: string; stop(): void }> {
  const programs = findPostgres();
  if (!programs)
    throw new Error("PostgreSQL was not found. Install it, and put initdb on the PATH.");

  const { default: getPort } = await import("get-port");
  const port = await getPort({ host: "127.0.0.1" });
  const folder = mkdtempSync(join(tmpdir(), "group-texting-postgres-"));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program: string, ...args: string[]) =>
    execFileSync(join(programs, program), ["--pgdata", "data", ...args], { cwd: folder, ...user });

  const password = randomUUID();
  writeFileSync(join(folder, "password"), password);
  const access = ["--username=test", "--pwfile=password", "--auth=scram-sha-256"];
  run("initdb", ...access, "--encoding=UTF8", "--no-sync");
  run("pg_ctl", "start", "--wait", "--log=log", "-o", `-h 127.0.0.1 -p ${port} -k ''`);

  return {
    url: `postgres://test:${password}@127.0.0.1:${port}/postgres`,
    stop() {
      run("pg_ctl", "stop", "--mode=immediate");
      rmSync(folder, { recursive: true });
    }
  };
}
