import { describe, expect, test, vi } from "vitest";
import { purge } from "../../server/src/database/purge";
import { DAY, HOUR } from "../../server/src/durations";
import { RECORDS_PER_PAGE } from "../../server/src/sync/pull";
import { aTag, aTemplate } from "../support/builders";
import { manyTags, namesOf, signUp } from "./support/client";
import { databaseOf, passTime, serverForFile, serverForTest } from "./support/servers";

const server = serverForFile();
const purgeNow = async () => purge(await databaseOf(server), Date.now());

/** The first page ends in the middle of a push, among records with one receipt. */
async function pushOverOnePage(account) {
  const tags = manyTags("Tag", RECORDS_PER_PAGE + 100);
  for (let at = 0; at < tags.length; at += 700)
    await account.push({ tags: tags.slice(at, at + 700) });
  return tags;
}

describe("the cursor", () => {
  test("an edit made on Monday and pushed on Wednesday reaches a phone that synced on Tuesday", async () => {
    const account = await signUp(server.url);
    const monday = new Date().toISOString();
    passTime(DAY);
    await account.push({ tags: [aTag("Seen already")] });
    const tuesday = await account.pull();
    passTime(DAY);
    await account.push({ tags: [aTag("Offline edit", { updatedAt: monday })] });

    const wednesday = await account.pull(tuesday.lastSyncAt);
    expect(namesOf(wednesday.tags)).toEqual(["Offline edit"]);
    expect(await account.pull(wednesday.lastSyncAt)).toMatchObject({ tags: [], reset: false });
  });

  test("nothing is missed while the server's clock stands still or goes back", async () => {
    const account = await signUp(server.url);
    let { lastSyncAt } = await account.pull();
    for (const [index, step] of [0, 0, -HOUR].entries()) {
      passTime(step);
      await account.push({ tags: [aTag(`Tag ${index}`)] });
      const reply = await account.pull(lastSyncAt);
      expect(namesOf(reply.tags)).toEqual([`Tag ${index}`]);
      lastSyncAt = reply.lastSyncAt;
    }
  });

  test("pages hold every record, even when others are pushed between them", async () => {
    const account = await signUp(server.url);
    const tags = await pushOverOnePage(account);
    const first = await account.pullPage();
    expect(first.tags).toHaveLength(RECORDS_PER_PAGE);
    expect((await account.pullPage({ since: first.lastSyncAt })).tags).toEqual(first.tags);

    await account.push({
      tags: [{ ...tags[0], name: "Renamed" }],
      templates: [aTemplate("New", "Hi")]
    });
    const rest = await account.pull(undefined, first.nextPage);
    expect(namesOf([...first.tags, ...rest.tags])).toEqual([...namesOf(tags), "Renamed"].sort());
    expect(rest.templates).toHaveLength(1);
  });

  test("a cursor or page that the server never gave is refused by name", async () => {
    const account = await signUp(server.url);
    for (const name of ["since", "page"]) {
      const { status, body } = await account.send("GET", `/sync?${name}=3`);
      expect([status, body.message]).toEqual([400, expect.stringContaining(name)]);
    }
  });
});

describe("the purge", () => {
  test("a delete is kept for 30 days from its receipt; a phone that missed it gets a reset", async () => {
    const account = await signUp(server.url);
    await account.push({ tags: [aTag("Kept"), aTag("Gone")] });
    const behind = await account.pull();
    await account.push({ tags: [aTag("Gone", { deleted: true })] });

    passTime(29 * DAY);
    await purgeNow();
    const upToDate = await account.pull(behind.lastSyncAt);
    expect(upToDate).toMatchObject({ reset: false, tags: [{ name: "Gone", deleted: true }] });

    passTime(2 * DAY);
    await purgeNow();
    const reset = await account.pull(behind.lastSyncAt);
    expect(reset).toMatchObject({ reset: true, tags: [{ name: "Kept" }], epoch: behind.epoch });
    for (const { lastSyncAt } of [upToDate, reset]) {
      expect(await account.pull(lastSyncAt)).toMatchObject({ reset: false, tags: [] });
    }
    expect((await account.pull()).reset).toBe(false);
  });

  test("any number of deletes go, and a merged tag stays for good", async () => {
    const account = await signUp(server.url);
    for (const prefix of ["A", "B"])
      await account.push({ tags: manyTags(prefix, 700, { deleted: true }) });
    const merged = aTag("Merged", { deleted: true, mergedInto: aTag("Kept").id });
    await account.push({ tags: [merged, aTag('"mergedInto":', { deleted: true })] });

    passTime(31 * DAY);
    await purgeNow();
    expect((await account.pull()).tags).toMatchObject([{ mergedInto: merged.mergedInto }]);
  });

  test("a purge between two pages leads to a reset, which every page then states", async () => {
    const account = await signUp(server.url);
    const { lastSyncAt: since } = await account.pull();
    const tags = await pushOverOnePage(account);
    await account.push({ tags: [{ ...tags[0], deleted: true }] });
    const first = await account.pullPage({ since });

    passTime(31 * DAY);
    await purgeNow();
    const rest = await account.pull(since, first.nextPage);
    expect(rest).toMatchObject({ reset: false, lastSyncAt: since });
    const again = await account.pull(rest.lastSyncAt);
    expect(again.pages.map((page) => page.reset)).toEqual([true, true]);
    expect(namesOf(again.tags)).toEqual(namesOf(tags.slice(1)));
  });

  test("a running server purges each hour, which makes room and clears expired rows", async () => {
    vi.useFakeTimers({ toFake: ["Date", "setInterval", "clearInterval"] });
    const own = await serverForTest({ RECORDS_PER_ACCOUNT: "1" });
    const db = await databaseOf(own);
    const account = await signUp(own.url);
    await account.push({ tags: [aTag("Gone", { deleted: true })] });

    vi.setSystemTime(Date.now() + 30 * DAY);
    const due = Date.now();
    await vi.advanceTimersByTimeAsync(HOUR);
    vi.useRealTimers();
    const expired = () =>
      db.selectFrom("try_counts").selectAll().where("expires_at", "<", due).execute();
    await expect.poll(expired, { timeout: 20_000 }).toEqual([]);
    expect((await account.push({ tags: [aTag("New")] })).refused).toEqual([]);
  });
});
