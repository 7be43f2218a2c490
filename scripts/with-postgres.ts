// Runs a command with TEST_DATABASE_URL set to a cluster that lasts as long as the command:
//   npx tsx scripts/with-postgres.ts npx vitest run tests/server
import { spawn } from "node:child_process";
import { once } from "node:events";
import { exitWithReason } from "../server/src/foreground";
import { startThrowawayPostgres } from "./throwawayPostgres";

async function runWithPostgres([command, ...args]: string[]): Promise<void> {
  if (!command) throw new Error("Usage: tsx scripts/with-postgres.ts COMMAND [ARGUMENTS]");
  const cluster = await startThrowawayPostgres();
  try {
    const env = { ...process.env, TEST_DATABASE_URL: cluster.url };
    const child = spawn(command, args, { stdio: "inherit", env });
    for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => child.kill());
    await once(child, "exit");
    process.exitCode = child.exitCode ?? 1;
  } finally {
    cluster.stop();
  }
}

runWithPostgres(process.argv.slice(2)).catch(exitWithReason);
