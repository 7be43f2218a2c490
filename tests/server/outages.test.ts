import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { expect, onTestFinished, test, vi } from "vitest";
import which from "which";
import { onPostgres } from "../../scripts/throwawayDatabase";
import { DAY } from "../../server/src/durations";
import { readSettings } from "../../server/src/settings";
import { aTag } from "../support/builders";
import { clientOf, namesOf, signUp } from "./support/client";
import { databaseOf, emptyDatabase, serverProgram } from "./support/servers";

const program = serverProgram();
const isOnPostgres = Boolean(process.env.TEST_DATABASE_URL);
const eventually = (check) => vi.waitUntil(check, { timeout: 30_000, interval: 20 });
const healthOf = (url) => clientOf(url).send("GET", "/health");

async function listenOnLoopback(onConnection) {
  const sockets = new Set();
  const listener = createServer((socket) => {
    sockets.add(socket.on("error", () => {}));
    onConnection(socket);
  });
  await once(listener.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => {
    for (const socket of sockets) socket.destroy();
    listener.close();
  });
  return listener.address().port;
}

/** Stands before the test's PostgreSQL, and passes nothing on from when it sees `freezeAt`. */
async function freezableDatabase(databaseUrl) {
  const address = new URL(databaseUrl);
  const realPort = Number(address.port);
  const link = { isFrozen: false, freezeAt: undefined };
  address.port = await listenOnLoopback((client) => {
    const database = connect(realPort, address.hostname).on("error", () => {});
    client.on("data", (bytes) => {
      if (link.freezeAt && bytes.includes(link.freezeAt)) link.isFrozen = true;
      if (!link.isFrozen) database.write(bytes);
    });
    client.on("close", () => database.destroy());
    database.pipe(client);
  });
  return Object.assign(link, { url: address.href });
}

test.runIf(isOnPostgres)(
  "a PostgreSQL that freezes mid-push fails requests, and loses nothing later",
  async () => {
    const env = await emptyDatabase();
    const link = await freezableDatabase(env.DATABASE_URL);
    const server = await program.start({ ...env, DATABASE_URL: link.url, TIMEOUT_MS: "2000" });
    const account = await signUp(server.url);

    link.freezeAt = 'insert into "records"';
    expect((await account.post("/sync", { tags: [aTag("Frozen")] })).status).toBe(500);
    expect((await healthOf(server.url)).status).toBe(503);

    Object.assign(link, { isFrozen: false, freezeAt: undefined });
    await eventually(async () => (await healthOf(server.url)).status === 200);
    await account.push({ tags: [aTag("Thawed")] });
    const { rows } = await onPostgres(env.DATABASE_URL, "select body from records");
    expect(rows.map((row) => JSON.parse(row.body).name)).toEqual(["Thawed"]);
  }
);

test.each([
  ["never greets", () => {}],
  ["greets and goes quiet", (socket) => socket.write("220 ready\r\n")]
])("a mail server that %s is given up on, and the server stops cleanly", async (_, behave) => {
  const SMTP_URL = `smtp://127.0.0.1:${await listenOnLoopback(behave)}`;
  const server = await program.start({ ...(await emptyDatabase()), SMTP_URL, TIMEOUT_MS: "1500" });
  const account = await signUp(server.url);
  await account.post("/auth/reset", { email: account.email });

  expect(await server.stop("SIGTERM")).toBe(0);
  expect(server.output()).toContain("Sending an email failed: ETIMEDOUT");
});

/** Makes every write fail as it does on a full disk, and gives the way to make room again. */
async function fillDisk(server, { DATABASE_URL }) {
  if (!DATABASE_URL) {
    const limitFiles = (size) =>
      execFileSync("prlimit", [`--pid=${server.pid}`, `--fsize=${size}:`]);
    limitFiles(1);
    return () => limitFiles("unlimited");
  }
  const triggers = ["users", "sessions", "records", "write_test"].map(
    (table) =>
      `create trigger no_room before insert or update on ${table} execute function no_room();`
  );
  await onPostgres(
    DATABASE_URL,
    `create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end';
    ${triggers.join("\n")}`
  );
  return () => onPostgres(DATABASE_URL, "drop function no_room cascade");
}

test.runIf(isOnPostgres || which.sync("prlimit", { nothrow: true }))(
  "on a full disk, pulls work, and pushes and /health say why they fail",
  async () => {
    const env = await emptyDatabase();
    const server = await program.start(env);
    const account = await signUp(server.url);
    await account.push({ tags: [aTag("Before")] });
    // A session of this age is extended when it is next used, which is a write.
    const db = await databaseOf({ settings: readSettings(env) });
    await db
      .updateTable("sessions")
      .set({ expires_at: Date.now() + 30 * DAY })
      .execute();
    expect((await healthOf(server.url)).status).toBe(200);

    const makeRoom = await fillDisk(server, env);
    const body = { message: expect.stringContaining("disk is full") };
    expect(namesOf((await account.pull()).tags)).toEqual(["Before"]);
    expect(await account.post("/sync", { tags: [aTag("During")] })).toMatchObject({
      status: 507,
      body
    });
    expect(await healthOf(server.url)).toMatchObject({ status: 503, body });

    await makeRoom();
    expect((await healthOf(server.url)).status).toBe(200);
    await account.push({ tags: [aTag("After")] });
    expect(namesOf((await account.pull()).tags)).toEqual(["After", "Before"]);
  }
);
