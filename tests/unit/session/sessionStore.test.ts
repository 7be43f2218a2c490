import { once } from "node:events";
import { createServer } from "node:http";
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from "vitest";
import { openSessionStore } from "@/services/session/sessionStore";
import { openScopedStorage } from "@/services/storage/scopedStorage";
import { httpSyncApi } from "@/services/sync/httpSyncApi";
import { memoryKeyValueStore } from "../../support/memoryKeyValueStore";
import { TOKEN_KEY } from "../../support/session";

const ANA = { token: "ana-token", user: { id: "ana", email: "ana@example.com" } };
const BOB = { token: "bob-token", user: { id: "bob", email: "bob@example.com" } };
const SIGN_IN = { status: 401, body: '{"message":"Sign in."}' };
const HOTEL_PAGE = { status: 200, body: "<h1>Hotel Wi-Fi</h1>" };
const LOST = "no reply";

// `deleted` is what the server says of each account. It gives `reply` for all else.
let disk, keychain, onPhone, reply, deleted, seen;
const server = createServer((request, response) => {
  const id = /^\/auth\/deleted\/(.+)/.exec(request.url)?.[1];
  if (id in deleted) return response.end(JSON.stringify({ id, deleted: deleted[id] }));
  if (!id) seen.push(`${request.url} ${request.headers.authorization}`);
  if (reply === LOST) return response.destroy();
  response.writeHead(reply.status, reply.headers).end(reply.body);
});

const launch = async () =>
  openSessionStore({
    storage: await openScopedStorage(disk, "device"),
    vault: (key) => ({
      read: async () => keychain.get(key) ?? null,
      write: async (token) => void keychain.set(key, token),
      clear: async () => void keychain.delete(key)
    }),
    accounts: { ids: async () => [...onPhone], erase: async (id) => void onPhone.delete(id) },
    address: () => `http://127.0.0.1:${server.address().port}`
  });

async function signedIn(session = ANA) {
  const sessions = await launch();
  await sessions.begin(session);
  onPhone.add(session.user.id);
  return sessions;
}

const pullAs = (sessions, session) => httpSyncApi(sessions.clientFor(session)).pull({});
const endedAs = ({ user }, wasDeleted) => ({ ended: { user, wasDeleted } });
const expectState = (sessions, state) =>
  expect.poll(sessions.state.getState, { timeout: 20_000 }).toEqual(state);

beforeAll(() => once(server.listen(0, "127.0.0.1"), "listening"));
afterAll(() => void server.close());
beforeEach(() => {
  [disk, keychain, onPhone] = [memoryKeyValueStore(), new Map(), new Set()];
  [reply, deleted, seen] = [{ status: 204 }, {}, []];
});

test("a session outlives a restart, with its token in the vault only", async () => {
  await signedIn();
  expect((await launch()).state.getState()).toEqual({ session: ANA });
  expect([...disk.values.values()].join()).not.toContain(ANA.token);
});

test("a crash while switching accounts never pairs one user with another's token", async () => {
  const sessions = await signedIn();
  disk.failWrites = true;
  await expect(sessions.begin(BOB)).rejects.toThrow("full");
  expect((await launch()).state.getState()).toEqual({});
});

test("a 401 ends the session it was for, and no later one", async () => {
  const sessions = await signedIn();
  await sessions.begin(BOB);
  await vi.waitFor(() => expect(seen).toEqual(["/auth/logout Bearer ana-token"]), 20_000);
  reply = SIGN_IN;
  await expect(pullAs(sessions, ANA)).rejects.toThrow("Sign in.");
  await expect(pullAs(sessions, undefined)).rejects.toThrow("Sign in.");
  expect([sessions.state.getState().session, keychain.get(TOKEN_KEY)]).toEqual([BOB, BOB.token]);

  await expect(pullAs(sessions, BOB)).rejects.toThrow("Sign in.");
  await expectState(sessions, endedAs(BOB, false));
  expect((await launch()).state.getState()).toEqual(endedAs(BOB, false));
});

test.each([
  [HOTEL_PAGE, { message: expect.stringContaining("reach") }],
  [{ status: 502, body: "<h1>Bad gateway</h1>" }, { message: expect.stringContaining("502") }],
  [
    { status: 429, headers: { "Retry-After": "30" } },
    { status: 429, retryAfterMs: 30_000 }
  ]
])("the answer %j fails with a cause, and keeps the session", async (answer, failure) => {
  const sessions = await signedIn();
  reply = answer;
  await expect(pullAs(sessions, ANA)).rejects.toMatchObject(failure);
  expect(sessions.state.getState().session).toEqual(ANA);
});

test.each([LOST, HOTEL_PAGE, { status: 503 }])(
  "sign-outs answered by %j are finished once the server is back, even after a restart",
  async (answer) => {
    reply = answer;
    const sessions = await signedIn();
    await sessions.signOut();
    await sessions.begin(BOB);
    await sessions.signOut();
    await sessions.catchUp();

    [reply, seen] = [{ status: 204 }, []];
    const restarted = await launch();
    await Promise.all([restarted.catchUp(), restarted.catchUp()]);
    expect(seen).toEqual(["/auth/logout Bearer ana-token", "/auth/logout Bearer bob-token"]);
    expect([restarted.state.getState(), keychain.size]).toEqual([{}, 0]);
  }
);

describe("a deleted account", () => {
  test("is cleared from another phone at its next request, which says so once", async () => {
    const sessions = await signedIn();
    [reply, deleted] = [SIGN_IN, { ana: true }];
    await expect(pullAs(sessions, ANA)).rejects.toThrow();
    await expectState(sessions, endedAs(ANA, true));
    expect([onPhone.size, keychain.size, (await launch()).state.getState()]).toEqual([0, 0, {}]);
  });

  test("is not assumed from a 401, and is cleared later if the server then says so", async () => {
    const sessions = await signedIn();
    [reply, deleted] = [SIGN_IN, { ana: false }];
    await expect(pullAs(sessions, ANA)).rejects.toThrow();
    await expectState(sessions, endedAs(ANA, false));
    await sessions.catchUp();
    expect([...onPhone]).toEqual(["ana"]);

    deleted.ana = true;
    const restarted = await launch();
    await restarted.catchUp();
    expect([onPhone.size, restarted.state.getState()]).toEqual([0, endedAs(ANA, true)]);
  });

  test("is cleared from a phone that someone else now uses, who stays signed in", async () => {
    await (await signedIn()).signOut();
    const sessions = await signedIn(BOB);
    deleted.ana = true;
    await sessions.catchUp();
    expect([[...onPhone], sessions.state.getState()]).toEqual([["bob"], { session: BOB }]);
  });

  test("is cleared from the deleting phone even if the reply is lost", async () => {
    const sessions = await signedIn();
    [reply, deleted] = [LOST, { ana: true }];
    await sessions.deleteAccount(ANA);
    expect([onPhone.size, keychain.size, sessions.state.getState()]).toEqual([0, 0, {}]);
  });

  test.each([HOTEL_PAGE, { status: 200, body: '{"id":"bob","deleted":true}' }, LOST])(
    "is not assumed from the answer %j",
    async (answer) => {
      const sessions = await signedIn();
      reply = answer;
      await expect(sessions.deleteAccount(ANA)).rejects.toThrow("reach");
      expect([[...onPhone], sessions.state.getState()]).toEqual([["ana"], { session: ANA }]);
    }
  );
});
