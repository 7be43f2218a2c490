import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { noAnswer, RequestFailure } from "@/services/session/requestFailure";
import { aContact, aLink, aTag, aTemplate, DAY, LONG_AGO } from "../../support/builders";
import { disksIfKilled } from "../../support/memoryKeyValueStore";
import { memoryBackend, pullAll } from "../../support/syncBackends";
import { syncingPhone } from "../../support/syncingPhone";

let backend, session, server, phone, requests;

/** Lists the phone's requests, and calls `during` while each reply is on its way back. */
function watchLine(during = (_method, _request) => {}) {
  requests = [];
  phone.line = async (send, method, request) => {
    requests.push({ method, request });
    const reply = await send();
    await during(method, request);
    return reply;
  };
}
const methods = () => requests.map(({ method }) => method).join(" ");
const status = () => phone.engine.status.getState();
const missingKinds = () => phone.records.cursor.getState().missing;
const tagsOnServer = async () => (await pullAll(server)).tags.map((tag) => tag.name).sort();

async function openPhone(options?) {
  backend = memoryBackend(options);
  session = await backend.newAccount();
  server = backend.connect(session.token);
  phone = await syncingPhone(backend, session);
  watchLine();
}

beforeEach(() => {
  vi.useFakeTimers({ now: new Date("2027-01-01") });
  return openPhone({ pageSize: 2 });
});
afterEach(() => vi.useRealTimers());

test("syncs at launch, and once for a burst of edits", async () => {
  phone.engine.start();
  await vi.advanceTimersByTimeAsync(0);
  for (const name of ["A", "B", "C"]) phone.edit({ tags: [aTag(name)] });
  expect(status().queued).toBe(3);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(methods()).toBe("pull pull push");
  expect(status()).toMatchObject({ queued: 0, isOffline: false, isSyncing: false });
});

test("runs one sync at a time, and one more for all who asked meanwhile", async () => {
  await Promise.all([phone.sync(), phone.sync(), phone.sync()]);
  expect(methods()).toBe("pull pull");
});

test("keeps an edit made during a push, and pushes it next", async () => {
  phone.edit({ tags: [aTag("A")] });
  watchLine((method) => {
    if (method === "push" && requests.length === 2)
      phone.edit({ tags: [aTag("A", { name: "B" })] });
  });
  phone.engine.start();
  await vi.advanceTimersByTimeAsync(1000);
  expect([phone.tagNames(), await tagsOnServer()]).toEqual([["B"], ["B"]]);
});

test("settles links only after a whole pull, and pushes what that changed", async () => {
  await server.push({ tags: [aTag("A"), aTag("B"), aTag("C")] });
  phone.settleBeforePush = vi.fn(() => phone.edit({ tags: [aTag(phone.tagNames().join(""))] }));
  watchLine((_, { page }) => page && Promise.reject(new Error("The line dropped")));
  await phone.sync();
  expect(phone.settleBeforePush).not.toHaveBeenCalled();
  watchLine();
  await phone.sync();
  expect(await tagsOnServer()).toContain("ABC");
});

test("shows offline after a timeout, retries less and less often, and recovers", async () => {
  backend.faults.timesOut = true;
  phone.edit({ tags: [aTag("A")] });
  phone.engine.start();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(status()).toMatchObject({ isOffline: true, queued: 1, refused: 0 });
  expect(requests).toHaveLength(5);
  backend.faults.timesOut = false;
  await vi.advanceTimersByTimeAsync(60_000);
  expect(status()).toMatchObject({ isOffline: false, problem: undefined, queued: 0 });
});

test("waits as long as a 429 asks", async () => {
  watchLine(() => Promise.reject(new RequestFailure("Slow down.", 429, 50_000)));
  await phone.sync();
  await vi.advanceTimersByTimeAsync(49_000);
  expect([methods(), status().problem]).toEqual(["pull", "Slow down."]);
  await vi.advanceTimersByTimeAsync(2000);
  expect(methods()).toBe("pull pull");
});

test("keeps a refused record and its reason across a restart, until Retry", async () => {
  backend.faults.refuse = (record) => (record.name === "Mine" ? "Not that one." : undefined);
  await server.push({ tags: [aTag("A")] });
  phone.edit({ tags: [aTag("A", { name: "Mine" }), aTag("Fine")] });
  await phone.sync();
  await phone.launch();
  watchLine();
  await phone.sync();
  expect(methods()).not.toContain("push");
  expect(phone.tagNames()).toEqual(["Fine", "Mine"]);
  expect(status().firstRefusals).toMatchObject([{ kind: "tags", reason: "Not that one." }]);

  backend.faults.refuse = undefined;
  await phone.engine.retryRefused();
  expect(await tagsOnServer()).toEqual(["Fine", "Mine"]);
  expect(phone.records.unsent().refused).toBe(0);
});

test.each(["pull", "push"])("drops the reply to a %s from an earlier session", async (step) => {
  if (step === "pull") await server.push({ tags: [aTag("Theirs")] });
  phone.edit({ tags: [aTag("Mine")] });
  watchLine((method) => method === step && phone.engine.stop());
  await phone.sync();
  await vi.advanceTimersByTimeAsync(DAY);
  expect(requests.at(-1).method).toBe(step);
  expect(phone.tagNames()).toEqual(["Mine"]);
  expect(phone.records.unsent().queued).toBe(1);
});

test.each([
  ["no answer", noAnswer(), true],
  ["a proxy that can't reach the server", new RequestFailure("Bad gateway.", 502), true],
  ["a server error", new RequestFailure("Something broke.", 500), false],
  ["a full server", new RequestFailure("Out of space.", 507), false],
  ["a bug in the app", new TypeError("undefined is not a function"), false]
])("says whether it is offline after %s", async (_, failure, isOffline) => {
  watchLine(() => Promise.reject(failure));
  await phone.sync();
  expect(status()).toMatchObject({ isOffline, problem: expect.stringMatching(/\w/) });
});

test("counts a first sync's records as they arrive, and lacks them until all are stored", async () => {
  await server.push({ tags: [aTag("A"), aTag("B"), aTag("C")] });
  const seen = [];
  watchLine(() => void seen.push([status().downloaded, missingKinds().length]));
  await phone.sync();
  expect([...seen, [status().downloaded, missingKinds().length]]).toEqual([
    [0, 6],
    [2, 6],
    [3, 0]
  ]);
});

test("pulls from the start once after format 1, whose release ignored some kinds", async () => {
  await server.push({ doNotText: [{ id: "+12025550101", deleted: false, updatedAt: LONG_AGO }] });
  const { lastSyncAt: since, epoch } = await pullAll(server);
  const key = `groupTexting/user/${session.user.id}/syncCursor`;
  phone.disk.values.set(key, JSON.stringify({ format: 1, data: { since, epoch } }));
  await phone.launch();
  expect(missingKinds()).toEqual([]);
  await phone.sync();
  await phone.launch();
  await phone.sync();
  expect(phone.records.live("doNotText")).toHaveLength(1);
  expect(requests.map(({ request }) => request.since)).toEqual([undefined, since]);
});

test.each([
  ["damaged", (values, key) => values.set(key, "{broken")],
  ["missing", (values, key) => values.delete(key)]
])("downloads a %s chunk of links again, at whichever write it is killed", async (_, harm) => {
  const contactTags = [aLink("A", aContact("Ana", "+12025550101"))];
  await server.push({ tags: [aTag("A")], contactTags });
  await phone.sync();
  await phone.storage.flush();
  harm(phone.disk.values, `groupTexting/user/${session.user.id}/contactTags/0`);

  const disks = await disksIfKilled(phone.disk, async () => {
    await phone.launch();
    await phone.sync();
    await phone.storage.flush();
  });

  expect(disks.length).toBeGreaterThan(4);
  for (const disk of disks) {
    phone = await syncingPhone(backend, session, disk);
    const isWhole = phone.records.live("contactTags").length === 1;
    if (!isWhole) expect(missingKinds()).toEqual(["contactTags"]);
    await phone.sync();
    expect([phone.records.live("contactTags").length, missingKinds()]).toEqual([1, []]);
  }
});

test("forgets a deleted tag after 30 days, but never a merged one", async () => {
  const merged = aTag("Merged", { deleted: true, mergedInto: aTag("Kept").id });
  phone.edit({ tags: [aTag("Gone", { deleted: true }), merged] });
  await phone.sync();
  vi.setSystemTime(Date.now() + 31 * DAY);
  backend.purge();
  await phone.sync();
  const held = [...phone.records.entries("tags").values()].map(({ record }) => record.name);
  expect([held, await tagsOnServer()]).toEqual([["Merged"], ["Merged"]]);
});

test("on a full disk, still pushes edits, and pulls again what it could not store", async () => {
  await phone.sync();
  await server.push({ tags: [aTag("Theirs")] });
  await phone.storage.flush();
  phone.disk.failWrites = true;
  phone.edit({ tags: [aTag("Mine")] });
  await phone.sync();
  await phone.launch();
  expect(phone.tagNames()).toEqual([]);
  phone.disk.failWrites = false;
  await phone.sync();
  expect(phone.tagNames()).toEqual(["Mine", "Theirs"]);
});

test("misses nothing pulled on a full disk, if it is killed as room returns", async () => {
  await phone.sync();
  await phone.storage.flush();
  phone.disk.failWrites = true;
  vi.setSystemTime(Date.now() + 1000);
  await phone.sync();
  await server.push({ tags: [aTag("Theirs")] });
  await phone.sync();
  phone.disk.failWrites = false;
  for (const disk of await disksIfKilled(phone.disk, phone.storage.flush)) {
    phone = await syncingPhone(backend, session, disk);
    await phone.sync();
    expect(phone.tagNames()).toEqual(["Theirs"]);
  }
});

test.each(["purge", "restore"])("starts over when a %s lands between two pages", async (event) => {
  await server.push({ tags: [aTag("Old"), aTag("Gone")] });
  await phone.sync();
  await server.push({ tags: [aTag("Gone", { deleted: true, updatedAt: phone.records.now() })] });
  vi.setSystemTime(Date.now() + 31 * DAY);
  const restore = backend.backUp();
  phone.line = async (send, _method, { page, since }) => {
    if (page && since) await (event === "purge" ? backend.purge() : restore());
    return send();
  };
  await server.push({ tags: [aTag("X"), aTag("Y")] });
  await phone.sync();
  expect(phone.tagNames()).toEqual(event === "purge" ? ["Old", "X", "Y"] : ["Old"]);
});

test("learns of a deletion that was purged before its page was read", async () => {
  await server.push({ tags: [aTag("Gone")] });
  await phone.sync();
  const gone = aTag("Gone", { deleted: true, updatedAt: phone.records.now() });
  await server.push({ tags: [aTag("X"), aTag("Y"), gone] });
  vi.setSystemTime(Date.now() + 31 * DAY);
  watchLine(() => backend.purge());
  await phone.sync();
  expect(phone.tagNames()).toEqual(["X", "Y"]);
});

test("keeps a purged record that is edited while the rest are being stored", async () => {
  await server.push({ tags: [aTag("Edited"), aTag("Gone")] });
  await phone.sync();
  const deleted = { deleted: true, updatedAt: phone.records.now() };
  await server.push({ tags: [aTag("Edited", deleted), aTag("Gone", deleted)] });
  vi.setSystemTime(Date.now() + 31 * DAY);
  await server.push({ tags: [aTag("New")] });
  backend.purge();
  const stop = phone.records.subscribe(() => {
    stop();
    phone.edit({ tags: [aTag("Edited")] });
  });
  await phone.sync();
  expect(phone.tagNames()).toEqual(["Edited", "New"]);
});

test("splits a big queue into pushes that the server and a slow line can take", async () => {
  const templates = Array.from({ length: 400 }, (_, n) => aTemplate(`T${n}`, "é".repeat(1600)));
  phone.edit({ templates, tags: Array.from({ length: 2500 }, (_, n) => aTag(`T${n}`)) });
  await phone.sync();
  expect(phone.records.unsent()).toMatchObject({ queued: 0, refused: 0 });
  const sizes = requests.map(({ request }) => Buffer.byteLength(JSON.stringify(request)));
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
});

test("stores a big first sync in slices, writing each link about once", async () => {
  await openPhone();
  const people = Array.from({ length: 1000 }, (_, n) => aContact(`P${n}`, `+1202555${n}`));
  for (const tag of "ABCDEF") await server.push({ contactTags: people.map((p) => aLink(tag, p)) });
  const sliceSizes = [];
  phone.records.subscribe((event) => sliceSizes.push(event.contactTags.length));
  const write = vi.spyOn(phone.storage, "write");
  await phone.sync();

  expect(phone.records.live("contactTags")).toHaveLength(6000);
  expect(Math.max(...sliceSizes)).toBeLessThan(4100);
  const linksWritten = write.mock.calls.reduce(
    (sum, [, data]) => sum + (data.links?.split(/[ ;]/).length ?? 0),
    0
  );
  expect(linksWritten).toBeGreaterThanOrEqual(6000);
  expect(linksWritten).toBeLessThan(6000 * 1.2);
});

test("tells no screen when its own push comes back unchanged", async () => {
  phone.edit({ tags: [aTag("A")] });
  await phone.sync();
  const listener = vi.fn();
  phone.records.subscribe(listener);
  await phone.sync();
  expect(listener).not.toHaveBeenCalled();
});
