import { beforeEach, expect, test, vi } from "vitest";
import { mergeTag } from "@/logic/tags/tagRemoval";
import { buildTagTree } from "@/logic/tags/tagTree";
import { openRecordStore } from "@/services/records/recordStore";
import { openScopedStorage } from "@/services/storage/scopedStorage";
import {
  aCategory,
  aContact,
  aLink,
  aTag,
  aTemplate,
  idOf,
  someTags
} from "../../support/builders";
import { memoryKeyValueStore } from "../../support/memoryKeyValueStore";
import { commitUndoably } from "../../support/undoable";

const NOON = "2027-01-01T12:00:00.000Z";
let disk, storage, records, clock;

async function restart() {
  await storage?.flush();
  storage = await openScopedStorage(disk, "user/rae");
  records = openRecordStore(storage, "rae", () => clock);
}
const entryOf = (name) => records.entries("tags").get(idOf(name));

beforeEach(() => {
  [disk, storage, clock] = [memoryKeyValueStore(), undefined, Date.parse(NOON)];
  return restart();
});

test("stamps, owns and queues every kind of edit, and finds them so after a restart", async () => {
  const lists = {
    tags: [aTag("A")],
    contactTags: [aLink("A", aContact("Ana", "+12025550101"))],
    categories: [aCategory("Work")],
    templates: [aTemplate("Hi", "Hello")]
  };
  records.commit(lists);
  await restart();
  for (const [kind, [record]] of Object.entries(lists)) {
    expect(records.queued(kind)).toEqual([{ ...record, userId: "rae", updatedAt: NOON }]);
  }
  expect(records.unsent()).toEqual({ queued: 4, refused: 0, firstRefusals: [] });
});

test.each([
  ["stands still", 0],
  ["goes back", 3_600_000]
])("stamps each edit later than the last, even when the clock %s", (_, lost) => {
  records.commit({ tags: [aTag("A")] });
  clock -= lost;
  records.commit({ tags: [aTag("A", { name: "B" })] });
  expect(entryOf("A").record.updatedAt).toBe("2027-01-01T12:00:00.001Z");
});

test("goes by the server's clock, also after a restart", async () => {
  records.setServerTime("2026-05-05T08:00:00.000Z");
  await restart();
  clock += 1000;
  expect(records.now()).toBe("2026-05-05T08:00:01.000Z");
});

test("reports one change for a record named twice, and none for a new push state", () => {
  const listener = vi.fn();
  records.subscribe(listener);
  records.commit({ tags: [aTag("A", { name: "First" }), aTag("A", { name: "Last" })] });
  records.applyFromSync({ tags: { put: [{ ...entryOf("A"), pushState: "pushed" }] } });
  expect(listener.mock.calls.flat()).toMatchObject([
    { origin: "local", tags: [{ before: undefined, after: { name: "Last" } }] },
    { origin: "sync", tags: [] }
  ]);
  expect(records.unsent().queued).toBe(0);
});

test("lists only the first refusals, and queues one again when it is edited", () => {
  const tags = Array.from({ length: 50 }, (_, n) => aTag(`T${n}`));
  const put = tags.map((record) => ({ record, pushState: { refused: "Full." } }));
  records.applyFromSync({ tags: { put } });
  records.commit({ tags: [tags[0]] });
  expect(records.unsent()).toMatchObject({ queued: 1, refused: 49, firstRefusals: { length: 20 } });
  records.requeueRefused();
  expect(records.unsent()).toMatchObject({ queued: 50, refused: 0 });
});

test("an edit writes about as much among 10,000 links as among 200", async () => {
  const bytesToTagOne = async (from, to) => {
    const people = Array.from({ length: to - from }, (_, n) => aContact(`P${from + n}`, "+1202"));
    records.commit({ contactTags: people.map((person) => aLink("A", person)) });
    await storage.flush();
    disk.bytesWritten = 0;
    records.commit({ contactTags: [aLink("B", people[0])] });
    await storage.flush();
    return disk.bytesWritten;
  };
  const few = await bytesToTagOne(0, 200);
  expect(await bytesToTagOne(200, 10_000)).toBeLessThan(few * 1.5);
});

test("a merge or its Undo that is cut off after one write leaves nobody untagged", async () => {
  const ana = aContact("Ana", "+12025550101");
  records.commit({ tags: someTags("A", "B"), contactTags: [aLink("A", ana)] });
  const merge = () => {
    const tree = buildTagTree(records.live("tags"));
    return commitUndoably(
      records,
      mergeTag(tree, records.live("contactTags"), idOf("A"), idOf("B")).edits
    );
  };
  async function tagsOfAnaIfCutOff(change) {
    await storage.flush();
    const left = memoryKeyValueStore(Object.fromEntries(disk.values));
    const setItem = vi.spyOn(disk, "setItem");
    change();
    await storage.flush();
    for (const [key, text] of setItem.mock.calls.slice(0, 1)) left.values.set(key, text);
    setItem.mockRestore();
    const found = openRecordStore(await openScopedStorage(left, "user/rae"), "rae");
    const links = found.live("contactTags");
    return found.live("tags").filter((tag) => links.some((link) => link.tagId === tag.id));
  }

  let undo;
  expect(await tagsOfAnaIfCutOff(() => (undo = merge()))).toHaveLength(1);
  expect(await tagsOfAnaIfCutOff(undo)).toHaveLength(1);
});

test("sets aside a stored record that has any value of the wrong type", async () => {
  const row = ["pushed", idOf("A"), 0, NOON, false, "A", null, NOON, null];
  const namesAfterStoring = async (values) => {
    storage.write("tags/0", [values]);
    await restart();
    return records.live("tags").map((tag) => tag.name);
  };
  expect(await namesAfterStoring(row)).toEqual(["A"]);
  for (const at of row.keys()) expect(await namesAfterStoring(row.with(at, {}))).toEqual([]);
  expect(await namesAfterStoring(row.with(3, "noon"))).toEqual([]);
});
