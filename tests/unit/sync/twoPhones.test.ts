import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from "vitest";
import { mergeTag } from "@/logic/tags/tagRemoval";
import { buildTagTree } from "@/logic/tags/tagTree";
import { downloadAgain } from "@/services/records/syncCursor";
import { aContact, aLink, aTag, aTemplate, DAY, idOf, LONG_AGO } from "../../support/builders";
import { PASSWORD, pullAll, SYNC_BACKENDS } from "../../support/syncBackends";
import { syncingPhone } from "../../support/syncingPhone";

const wait = (milliseconds) => vi.setSystemTime(Date.now() + milliseconds);
const treeOf = (phone) => buildTagTree(phone.records.live("tags"));
const outline = (phone) => treeOf(phone).order.map((node) => "-".repeat(node.depth) + node.name);

describe.each(SYNC_BACKENDS)("two phones, $name", ({ start }) => {
  let backend, session, one, two;
  const syncInTurn = async (...phones) => {
    for (const phone of phones) await phone.sync();
  };
  beforeAll(async () => void (backend = await start()));
  afterAll(() => backend.stop());
  beforeEach(async () => {
    vi.useFakeTimers({ toFake: ["Date"], now: new Date("2027-01-04") });
    session = await backend.newAccount();
    [one, two] = [await syncingPhone(backend, session), await syncingPhone(backend, session)];
    one.edit({ tags: [aTag("A"), aTag("B", { createdAt: "2026-06-01T00:00:00.000Z" })] });
    await syncInTurn(one, two);
    wait(1000);
  });
  afterEach(() => {
    for (const phone of [one, two]) phone.engine.stop();
    vi.useRealTimers();
  });

  test("show the same tree after each puts the other's tag under its own", async () => {
    one.edit({ tags: [aTag("A", { parentId: idOf("B"), createdAt: LONG_AGO })] });
    two.edit({
      tags: [{ ...two.records.entries("tags").get(idOf("B")).record, parentId: idOf("A") }]
    });
    await syncInTurn(one, two, one);
    expect([outline(one), outline(two)]).toEqual([
      ["A", "-B"],
      ["A", "-B"]
    ]);
  });

  test("keep VIP and vip with their members, and can merge them", async () => {
    const [ana, bob] = [aContact("Ana", "+12025550101"), aContact("Bob", "+12025550102")];
    one.edit({ tags: [aTag("VIP")], contactTags: [aLink("VIP", ana)] });
    const younger = aTag("vip", { createdAt: "2026-07-01T00:00:00.000Z" });
    two.edit({ tags: [younger], contactTags: [aLink("vip", bob)] });
    await syncInTurn(one, two, one);
    const members = (phone) =>
      phone.records
        .live("contactTags")
        .map(
          (link) => `${treeOf(phone).nodes.get(link.tagId).name}: ${link.contactKey.slice(0, 3)}`
        )
        .sort();
    expect(members(one)).toEqual(["VIP: Ana", "vip (2): Bob"]);
    expect(members(two)).toEqual(members(one));

    one.edit(mergeTag(treeOf(one), one.records.live("contactTags"), younger.id, idOf("VIP")).edits);
    await syncInTurn(one, two);
    expect(members(two)).toEqual(["VIP: Ana", "VIP: Bob"]);
  });

  test("pass on Monday's offline edit on Wednesday, to a phone that synced on Tuesday", async () => {
    one.edit({ tags: [aTag("A", { name: "Monday" })] });
    wait(DAY);
    two.edit({ tags: [aTag("Tuesday")] });
    await syncInTurn(two, two);
    wait(DAY);
    await syncInTurn(one, two);
    expect(two.tagNames()).toEqual(["B", "Monday", "Tuesday"]);
  });

  test.each([365, -365])("let later edits win when one clock is off by %i days", async (days) => {
    one.skew = days * DAY;
    one.edit({ tags: [aTag("A", { name: "First" })] });
    await one.sync();
    wait(1000);
    two.edit({ tags: [aTag("A", { name: "Second" })] });
    await syncInTurn(two, one);
    expect(one.tagNames()).toEqual(["B", "Second"]);

    await one.launch();
    wait(1000);
    two.edit({ tags: [aTag("A", { name: "Third" })] });
    wait(1000);
    one.edit({ tags: [aTag("A", { name: "Fourth" })] });
    await syncInTurn(one, two);
    expect(two.tagNames()).toEqual(["B", "Fourth"]);
  });

  test("don't let a fast clock win by retrying a push whose reply was lost", async () => {
    one.skew = 365 * DAY;
    one.edit({ tags: [aTag("A", { name: "Fast" })] });
    one.line = async (send, method) => {
      const reply = await send();
      if (method === "push") throw new Error("The reply was lost");
      return reply;
    };
    await one.sync();
    wait(1000);
    two.edit({ tags: [aTag("A", { name: "Honest" })] });
    await two.sync();
    wait(1000);
    await one.launch();
    one.line = (send) => send();
    await syncInTurn(one, two);
    expect([one.tagNames(), two.tagNames()]).toEqual([
      ["B", "Honest"],
      ["B", "Honest"]
    ]);
  });

  test("drop what was purged while one was away, and keep what it had not pushed", async () => {
    one.edit({ tags: [aTag("A", { deleted: true })] });
    await one.sync();
    two.edit({ tags: [aTag("Unpushed")] });
    wait(31 * DAY);
    await backend.purge();
    await syncInTurn(two, one);
    for (const phone of [one, two]) {
      expect(phone.tagNames()).toEqual(["B", "Unpushed"]);
      expect([...phone.records.entries("tags").values()]).toHaveLength(2);
    }
  });

  test("put this week's changes back after last week's backup is restored", async () => {
    const restore = backend.backUp();
    wait(7 * DAY);
    one.edit({ tags: [aTag("A", { name: "Renamed" })], templates: [aTemplate("Hi", "Hello")] });
    await syncInTurn(one, two);
    two.edit({ tags: [aTag("B", { deleted: true })] });
    await two.sync();
    await restore();
    await syncInTurn(one, two, one);

    const onServer = await pullAll(backend.connect(session.token));
    expect(onServer.tags.filter((tag) => !tag.deleted)).toMatchObject([{ name: "Renamed" }]);
    expect(onServer.templates).toMatchObject([{ title: "Hi" }]);
    expect([one.tagNames(), two.tagNames()]).toEqual([["Renamed"], ["Renamed"]]);
  });

  test.each(["as it is", "after damage"])(
    "leave a purged untagging alone when a long-idle phone meets a restored server %s",
    async (state) => {
      const link = aLink("A", aContact("Ana", "+12025550101"));
      one.edit({ contactTags: [link] });
      await syncInTurn(one, two);
      wait(1000);
      one.edit({ contactTags: [{ ...link, deleted: true }] });
      await one.sync();
      two.edit({ tags: [aTag("Unpushed")] });
      wait(31 * DAY);
      await backend.purge();
      await backend.backUp()();
      if (state === "after damage") downloadAgain(two.records.cursor, "templates");
      await syncInTurn(two, one);

      for (const phone of [one, two]) {
        expect(phone.records.live("contactTags")).toEqual([]);
        expect(phone.tagNames()).toEqual(["A", "B", "Unpushed"]);
      }
    }
  );

  test.each([
    ["move", { parentId: idOf("B") }],
    ["merge", { deleted: true, mergedInto: idOf("B") }],
    ["deletion", { deleted: true }]
  ])("keep one's %s when the other only reorders that tag later", async (_, change) => {
    one.edit({ tags: [aTag("A", change)] });
    await one.sync();
    wait(DAY);
    two.edit({ tags: [aTag("A", { sortIndex: 5000 })] });
    two.edit({ tags: [aTag("A", { sortIndex: 6000 })] });
    await syncInTurn(two, one);
    for (const phone of [one, two]) {
      expect(phone.records.entries("tags").get(idOf("A")).record).toMatchObject(change);
    }
  });

  test("share a reorder, a join and a number on Do not text", async () => {
    const edits = {
      tags: [aTag("A", { sortIndex: 5000 })],
      joins: [{ id: "5550101abcd+5550102abcd", deleted: false }],
      doNotText: [{ id: "+12025550101", deleted: false }]
    };
    one.edit(edits);
    await syncInTurn(one, two);
    await two.launch();
    for (const [kind, [record]] of Object.entries(edits)) {
      const { userId, updatedAt, ...fields } = record;
      expect(two.records.entries(kind).get(record.id).record).toMatchObject(fields);
    }
  });

  test("keep edits through a 401, away from the next account, until their owner returns", async () => {
    const owner = await backend.newAccount();
    const phone = await syncingPhone(backend, owner);
    phone.edit({ tags: [aTag("Private")] });
    await backend.endSession(owner.token);
    await phone.sync();
    phone.engine.stop();
    expect(phone.records.unsent()).toMatchObject({ queued: 1, refused: 0 });

    const other = await syncingPhone(backend, session, phone.disk);
    await syncInTurn(other, two);
    expect([other.tagNames(), two.tagNames()]).toEqual([
      ["A", "B"],
      ["A", "B"]
    ]);

    const again = await backend.connect().login({ email: owner.user.email, password: PASSWORD });
    await (await syncingPhone(backend, again, phone.disk)).sync();
    expect((await backend.connect(again.token).pull({})).tags).toMatchObject([{ name: "Private" }]);
  });
});
