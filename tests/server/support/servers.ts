import { randomUUID } from "node:crypto";
import { rmSync } from "node:fs";
import { resolve } from "node:path";
import { afterAll, beforeAll, onTestFinished, vi } from "vitest";
import { bundleServer } from "../../../scripts/bundleServer";
import { startServerProcess } from "../../../scripts/serverProcess";
import { createThrowawayDatabase } from "../../../scripts/throwawayDatabase";
import { openDatabase } from "../../../server/src/database/openDatabase";
import { startTestServer } from "../../support/testServer";

export async function serverForTest(env = {}) {
  const server = await startTestServer(env);
  onTestFinished(server.stop);
  return server;
}

/** Filled in before the file's first test. */
export function serverForFile(makeEnv = () => ({})) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startTestServer(makeEnv())));
  afterAll(() => server.stop());
  return server;
}

export async function databaseOf(server) {
  const db = await openDatabase(server.settings);
  onTestFinished(() => db.destroy());
  return db;
}

export async function emptyDatabase() {
  const database = await createThrowawayDatabase(process.env.TEST_DATABASE_URL);
  onTestFinished(database.remove);
  return database.env;
}

/** The server as a program of its own, compiled as it is for release. */
export function serverProgram() {
  const file = resolve(`build/cache/server-${randomUUID()}.cjs`);
  beforeAll(() => bundleServer(file));
  afterAll(() => rmSync(file));
  return {
    file,
    async start(env) {
      const server = await startServerProcess([file], { REQUESTS_PER_MINUTE: "1000000", ...env });
      onTestFinished(async () => void (await server.stop("SIGKILL")));
      return server;
    }
  };
}

/** Moves the clock of this process, and so of a server in it, until the test ends. */
export function passTime(ms) {
  const later = Date.now() + ms;
  vi.useFakeTimers({ toFake: ["Date"], now: later });
  onTestFinished(() => void vi.useRealTimers());
}

/** Keeps expected errors out of the test's output, and gives the spy that heard them. */
export function catchErrorLog() {
  const log = vi.spyOn(console, "error").mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  return log;
}
