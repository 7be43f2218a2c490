import { once } from "node:events";
import { createServer } from "node:http";
import { afterAll, beforeAll, beforeEach, expect, test, vi } from "vitest";
import { openSessionStore } from "@/services/session/sessionStore";
import { openScopedStorage } from "@/services/storage/scopedStorage";
import { httpSyncApi } from "@/services/sync/httpSyncApi";
import { memoryKeyValueStore } from "../../support/memoryKeyValueStore";

const ANA = { token: "ana-token", user: { id: "ana", email: "ana@example.com" } };
const BOB = { token: "bob-token", user: { id: "bob", email: "bob@example.com" } };

let disk, vault, reply, seen;
const server = createServer((request, response) => {
  seen.push(`${request.url} ${request.headers.authorization}`);
  response.writeHead(reply.status, reply.headers).end(reply.body);
});
const launch = async () =>
  openSessionStore(
    await openScopedStorage(disk, "device"),
    vault,
    () => `http://127.0.0.1:${server.address().port}`
  );
const pullAs = (sessions, session) => httpSyncApi(sessions.clientFor(session)).pull({});

beforeAll(() => once(server.listen(0, "127.0.0.1"), "listening"));
afterAll(() => void server.close());
beforeEach(() => {
  [disk, seen, reply] = [memoryKeyValueStore(), [], { status: 204 }];
  vault = {
    token: null,
    read: async () => vault.token,
    write: async (token) => void (vault.token = token),
    clear: async () => void (vault.token = null)
  };
});

test("a session outlives a restart, with its token in the vault only", async () => {
  await (await launch()).begin(ANA);
  expect((await launch()).state.getState()).toEqual({ session: ANA });
  expect([...disk.values.values()].join()).not.toContain(ANA.token);
});

test("a crash while switching accounts never pairs one user with another's token", async () => {
  const sessions = await launch();
  await sessions.begin(ANA);
  disk.failWrites = true;
  await expect(sessions.begin(BOB)).rejects.toThrow("full");
  expect((await launch()).state.getState()).toEqual({});
});

test("a 401 ends the session it was for, and no later one", async () => {
  const sessions = await launch();
  await sessions.begin(ANA);
  await sessions.begin(BOB);
  await vi.waitFor(() => expect(seen).toEqual(["/auth/logout Bearer ana-token"]));
  reply = { status: 401, body: '{"message":"Sign in."}' };
  await expect(pullAs(sessions, ANA)).rejects.toThrow("Sign in.");
  await expect(pullAs(sessions, undefined)).rejects.toThrow("Sign in.");
  expect([sessions.state.getState().session, vault.token]).toEqual([BOB, BOB.token]);

  await expect(pullAs(sessions, BOB)).rejects.toThrow("Sign in.");
  expect((await launch()).state.getState()).toEqual({ expiredEmail: BOB.user.email });
});

test.each([
  [{ status: 200, body: "<h1>Hotel Wi-Fi</h1>" }, { message: expect.stringContaining("reach") }],
  [{ status: 502, body: "<h1>Bad gateway</h1>" }, { message: expect.stringContaining("502") }],
  [
    { status: 429, headers: { "Retry-After": "30" } },
    { status: 429, retryAfterMs: 30_000 }
  ]
])("the answer %j fails with a cause, and keeps the session", async (answer, failure) => {
  const sessions = await launch();
  await sessions.begin(ANA);
  reply = answer;
  await expect(pullAs(sessions, ANA)).rejects.toMatchObject(failure);
  expect(sessions.state.getState().session).toEqual(ANA);
});
