import { once } from "node:events";
import { request } from "node:http";
import { expect, test, vi } from "vitest";
import { onPostgres } from "../../scripts/throwawayDatabase";
import { aTag } from "../support/builders";
import { clientOf, logIn, manyTags, namesOf, newEmail, signUp } from "./support/client";
import { emptyDatabase, serverProgram } from "./support/servers";

const program = serverProgram();
const times = (count, work) =>
  Promise.all(Array.from({ length: count }, (_, index) => work(index)));
const eventually = (check) => vi.waitUntil(check, { timeout: 30_000, interval: 5 });
const isHealthy = (url) =>
  fetch(`${url}/health`).then(
    (reply) => reply.ok,
    () => false
  );

test("processes that start at once on an empty database share its tables, epoch and limits", async () => {
  const env = { ...(await emptyDatabase()), AUTH_TRIES_PER_HOUR: "2" };
  const servers = await times(4, () => program.start(env));
  const { token, email } = await signUp(servers[0].url);
  const replies = await Promise.all(servers.map(({ url }) => clientOf(url, token).pull()));
  expect(new Set(replies.map((reply) => reply.epoch)).size).toBe(1);
  expect((await logIn(servers[1].url, email)).status).toBe(200);
  const guesses = [];
  for (const { url } of servers) guesses.push((await logIn(url, newEmail())).status);
  expect(guesses).toEqual([401, 401, 429, 429]);
});

test("a phone that keeps pulling misses nothing that two processes take at once", async () => {
  const env = await emptyDatabase();
  const servers = await times(2, () => program.start(env));
  const { token } = await signUp(servers[0].url);
  const clients = servers.map(({ url }) => clientOf(url, token));

  let finished = false;
  const pushing = times(6, async (writer) => {
    for (let round = 0; round < 30; round++) {
      await clients[writer % 2].push({ tags: manyTags(`${writer}.${round}`, 5) });
    }
  }).finally(() => (finished = true));

  const seen = new Set();
  let since;
  for (let turn = 0, isLast = false; !isLast; turn++) {
    isLast = finished;
    const reply = await clients[turn % 2].pull(since);
    for (const tag of reply.tags) seen.add(tag.id);
    since = reply.lastSyncAt;
  }
  await pushing;
  expect(seen.size).toBe(900);
});

test("SIGKILL under load loses no acknowledged record, and stores no half of a push", async () => {
  const env = await emptyDatabase();
  const first = await program.start(env);
  const account = await signUp(first.url);
  const acknowledged = [];
  const pushing = times(6, async (writer) => {
    for (let round = 0; ; round++) {
      const tags = manyTags(`${writer}.${round}`, 20);
      const reply = await account.post("/sync", { tags }).catch(() => undefined);
      if (reply?.status !== 200) return;
      acknowledged.push(...namesOf(tags));
    }
  });
  await eventually(() => acknowledged.length >= 1000);
  await first.stop("SIGKILL");
  await pushing;

  const second = await program.start(env);
  const stored = new Set(namesOf((await clientOf(second.url, account.token).pull()).tags));
  expect(acknowledged.filter((name) => !stored.has(name))).toEqual([]);
  expect(stored.size % 20).toBe(0);
});

test("SIGTERM lets a request in flight finish, and nothing private was logged", async () => {
  const env = await emptyDatabase();
  const server = await program.start(env);
  const { token } = await signUp(server.url);
  const headers = { authorization: `Bearer ${token}`, expect: "100-continue" };
  const upload = request(`${server.url}/sync`, { method: "POST", headers });
  await once(upload, "continue");

  const exitCode = server.stop("SIGTERM");
  await eventually(async () => !(await isHealthy(server.url)));
  upload.end(JSON.stringify({ tags: [aTag("Last minute")] }));
  const [reply] = await once(upload, "response");
  expect([reply.resume().statusCode, await exitCode]).toEqual([200, 0]);
  expect(server.output()).toMatch(/^Group Texting is listening .*\n$/);

  const next = await program.start(env);
  expect(namesOf((await clientOf(next.url, token).pull()).tags)).toEqual(["Last minute"]);
});

test("a port that is taken ends the start with advice", async () => {
  const env = await emptyDatabase();
  const PORT = new URL((await program.start(env)).url).port;
  await expect(program.start({ ...env, PORT })).rejects.toThrow("Set PORT to a free port.");
});

test.runIf(process.env.TEST_DATABASE_URL)(
  "the server outlives a PostgreSQL outage, and /health reports it",
  async () => {
    const env = await emptyDatabase();
    const { url } = await program.start(env);
    const name = new URL(env.DATABASE_URL).pathname.slice(1);
    const onCluster = (statement) => onPostgres(process.env.TEST_DATABASE_URL, statement);

    await onCluster(`alter database ${name} allow_connections false`);
    await onCluster(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`
    );
    await eventually(async () => (await fetch(`${url}/health`)).status === 503);
    await onCluster(`alter database ${name} allow_connections true`);
    expect(await eventually(() => isHealthy(url))).toBe(true);
  }
);
