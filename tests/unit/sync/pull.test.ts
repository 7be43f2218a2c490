import { expect, test, vi } from "vitest";
import { aContact, aLink, aTag, DAY, LONG_AGO } from "../../support/builders";
import { disksIfKilled } from "../../support/memoryKeyValueStore";
import { pullAll } from "../../support/syncBackends";
import {
  backend,
  missingKinds,
  openPhone,
  openPhoneForEachTest,
  phone,
  requests,
  restartFrom,
  server,
  session,
  status,
  watchLine
} from "./watchedPhone";

openPhoneForEachTest();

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
    await restartFrom(disk);
    const isWhole = phone.records.live("contactTags").length === 1;
    if (!isWhole) expect(missingKinds()).toEqual(["contactTags"]);
    await phone.sync();
    expect([phone.records.live("contactTags").length, missingKinds()]).toEqual([1, []]);
  }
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
    await restartFrom(disk);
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

test("takes only the newer version of a link that changes between two pages", async () => {
  const ana = aContact("Ana", "+12025550101");
  const [changed, ...others] = ["A", "B", "C"].map((tag) => aLink(tag, ana));
  await server.push({ contactTags: [changed, ...others] });
  const removed = { ...changed, deleted: true, updatedAt: phone.records.now() };
  watchLine(() => requests.length === 1 && server.push({ contactTags: [removed] }));
  const arrivals = [];
  phone.records.subscribe((event) => arrivals.push(...event.contactTags));
  await phone.sync();
  expect(arrivals).toHaveLength(3);
  expect(phone.records.live("contactTags")).toMatchObject(others.map(({ id }) => ({ id })));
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

test("stores a big first sync in slices, writing each link about once", async () => {
  await openPhone();
  const people = Array.from({ length: 1000 }, (_, n) => aContact(`P${n}`, `+1202555${n}`));
  for (const tag of "ABCDEFGHIJ")
    await server.push({ contactTags: people.map((p) => aLink(tag, p)) });
  const sliceSizes = [];
  phone.records.subscribe((event) => sliceSizes.push(event.contactTags.length));
  const write = vi.spyOn(phone.storage, "write");
  await phone.sync();

  expect(phone.records.live("contactTags")).toHaveLength(10_000);
  expect(Math.max(...sliceSizes)).toBeLessThan(8100);
  const linksWritten = write.mock.calls.reduce(
    (sum, [, data]) => sum + (data.links?.split(/[ ;]/).length ?? 0),
    0
  );
  expect(linksWritten).toBeGreaterThanOrEqual(10_000);
  expect(linksWritten).toBeLessThan(10_000 * 1.2);
});
