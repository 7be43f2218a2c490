import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from "vitest";
import { aCategory, aContact, aLink, aTag, aTemplate, DAY, LONG_AGO } from "../../support/builders";
import { memoryBackend, PASSWORD, pullAll, SYNC_BACKENDS } from "../../support/syncBackends";

const LATER = "2026-02-01T00:00:00.000Z";
const manyTags = (count, from = 0) => Array.from({ length: count }, (_, n) => aTag(`T${from + n}`));

describe.each(SYNC_BACKENDS)("SyncApi $name", ({ start }) => {
  let backend, session, api;
  beforeAll(async () => void (backend = await start()));
  afterAll(() => backend.stop());
  beforeEach(async () => {
    vi.useFakeTimers({ toFake: ["Date"], now: new Date("2027-01-01") });
    session = await backend.newAccount();
    api = backend.connect(session.token);
  });
  afterEach(() => vi.useRealTimers());

  test("signs in whatever the address's case and spacing, and refuses a wrong password", async () => {
    const email = ` ${session.user.email.toUpperCase()} `;
    const { token, user } = await backend.connect().login({ email, password: PASSWORD });
    expect(user).toEqual(session.user);
    expect(await backend.connect(token).pull({})).toMatchObject({ tags: [], nextPage: null });
    await expect(backend.connect().login({ email, password: "not the one" })).rejects.toMatchObject(
      { status: 401, message: "Wrong email or password" }
    );
  });

  test("answers 401 once the session has ended", async () => {
    await backend.endSession(session.token);
    await expect(api.pull({})).rejects.toMatchObject({ status: 401 });
    await expect(api.push({ tags: [aTag("A")] })).rejects.toMatchObject({ status: 401 });
  });

  test("gives back every kind of record, owned by the session's user and no other", async () => {
    const lists = {
      tags: [aTag("🎉 Café", { userId: "someone else" })],
      contactTags: [aLink("🎉 Café", aContact("Ana", "+12025550101"), { nameHint: "abc" })],
      categories: [aCategory("Work")],
      templates: [aTemplate("Hi", "Hi {First Name}\n<b>")]
    };
    expect((await api.push(lists)).refused).toEqual([]);
    const pulled = await api.pull({});
    for (const [kind, [record]] of Object.entries(lists)) {
      expect(pulled[kind]).toEqual([{ ...record, userId: session.user.id }]);
    }
    expect((await backend.connect((await backend.newAccount()).token).pull({})).tags).toEqual([]);
  });

  test("keeps the later stamp, gives a tie to the later arrival, and returns what won", async () => {
    await api.push({ tags: [aTag("A", { name: "First", updatedAt: LATER })] });
    const lost = await api.push({ tags: [aTag("A", { name: "Older" })] });
    expect(lost.current.tags).toMatchObject([{ name: "First" }]);
    const tied = await api.push({ tags: [aTag("A", { name: "Tied", updatedAt: LATER })] });
    expect(tied.current.tags).toEqual([]);
    expect((await api.pull({})).tags).toMatchObject([{ name: "Tied" }]);
  });

  test("clamps a stamp from the future to its own time", async () => {
    const reply = await api.push({ tags: [aTag("A", { updatedAt: "2099-01-01T00:00:00.000Z" })] });
    expect(reply.current.tags).toMatchObject([{ updatedAt: reply.serverTime }]);
  });

  test("lists a bad record as refused and stores the rest", async () => {
    const bad = aTag("B", { name: "x".repeat(41) });
    const { refused } = await api.push({ tags: [aTag("A"), bad] });
    expect(refused).toEqual([
      { kind: "tags", id: bad.id, status: 422, message: expect.stringContaining("at most 40") }
    ]);
    expect((await api.pull({})).tags).toMatchObject([{ name: "A" }]);
  });

  test("refuses more than 1,000 records at once", async () => {
    await expect(api.push({ tags: manyTags(1001) })).rejects.toMatchObject({ status: 413 });
  });

  test("goes by when a record arrived, however old its stamp", async () => {
    await api.push({ tags: [aTag("A")] });
    const { lastSyncAt } = await api.pull({});
    expect((await api.pull({ since: lastSyncAt })).tags).toEqual([]);
    await api.push({ tags: [aTag("B", { updatedAt: LONG_AGO })] });
    expect((await api.pull({ since: lastSyncAt })).tags).toMatchObject([{ name: "B" }]);
  });

  test("pages through everything once", async () => {
    for (const from of [0, 700, 1400]) await api.push({ tags: manyTags(700, from) });
    const { tags, pageCount } = await pullAll(api);
    expect(pageCount).toBeGreaterThan(1);
    expect(tags).toHaveLength(2100);
    expect(new Set(tags.map((tag) => tag.id)).size).toBe(2100);
  });

  test("sends the full state, as a reset, only to a phone that missed a purge", async () => {
    await api.push({ tags: [aTag("Kept"), aTag("Gone")] });
    const stale = (await api.pull({})).lastSyncAt;
    await api.push({ tags: [aTag("Gone", { deleted: true, updatedAt: LATER })] });
    const fresh = (await api.pull({})).lastSyncAt;
    vi.setSystemTime(Date.now() + 31 * DAY);
    await backend.purge();
    expect(await api.pull({ since: fresh })).toMatchObject({ reset: false, tags: [] });
    const reply = await api.pull({ since: stale });
    expect(reply).toMatchObject({ reset: true, tags: [{ name: "Kept" }] });
    expect((await api.pull({ since: reply.lastSyncAt })).reset).toBe(false);
  });

  test("changes its epoch when a backup is restored", async () => {
    const restore = backend.backUp();
    await api.push({ tags: [aTag("A")] });
    const { epoch } = await api.pull({});
    await restore();
    const restored = await api.pull({});
    expect(restored.tags).toEqual([]);
    expect(restored.epoch).not.toBe(epoch);
  });
});

test("the in-memory server can be set to time out or to refuse", async () => {
  const backend = memoryBackend();
  const api = backend.connect((await backend.newAccount()).token);
  backend.faults.timesOut = true;
  await expect(api.push({ tags: [aTag("A")] })).rejects.toMatchObject({ status: undefined });
  Object.assign(backend.faults, { timesOut: false, refuse: () => "Not today." });
  expect((await api.push({ tags: [aTag("A")] })).refused).toMatchObject([
    { message: "Not today." }
  ]);
  expect((await api.pull({})).tags).toEqual([]);
});
