import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { contactTagId } from "@protocol/records";
import { unpackLinks } from "@/services/records/linkPacking";
import { openLinkTable } from "@/services/records/linkTable";
import { openScopedStorage } from "@/services/storage/scopedStorage";
import { aContact, aLink } from "../../support/builders";
import { memoryKeyValueStore } from "../../support/memoryKeyValueStore";

const SOME_TAGS = fc.sample(fc.uuid(), { numRuns: 3, seed: 1 });
const text = fc.oneof(fc.string({ unit: "binary" }), fc.constantFrom("7:A|+12025550101", "a,b c"));
const link = fc
  .record({
    tagId: fc.oneof(fc.uuid(), fc.constantFrom(...SOME_TAGS, SOME_TAGS[0].toUpperCase())),
    contactKey: text,
    nameHint: fc.option(text),
    updatedAt: fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
    sole: fc.constantFrom(true, undefined),
    parked: fc.constantFrom(true, undefined),
    deleted: fc.boolean()
  })
  .map((fields) => ({ ...fields, id: contactTagId(fields.tagId, fields.contactKey), userId: "u" }));
const pushState = fc.oneof(fc.constantFrom("pushed", "queued"), fc.record({ refused: text }));
const step = fc.record({
  restart: fc.boolean(),
  put: fc.array(fc.record({ record: link, pushState })),
  drop: fc.array(link.map(({ id }) => id))
});

test("any links come back from storage exactly as they went in, through any edits", async () => {
  const property = fc.asyncProperty(fc.array(step), async (steps) => {
    const disk = memoryKeyValueStore();
    const expected = new Map();
    let storage, table;
    for (const { put, drop, restart } of steps) {
      if (restart || !table) {
        storage = await openScopedStorage(disk, "test");
        table = openLinkTable(storage, "u");
      }
      table.update(put, drop);
      await storage.flush();
      for (const id of drop) expected.delete(id);
      for (const entry of put) expected.set(entry.record.id, entry);
    }

    const onDamaged = vi.fn();
    const { rows } = openLinkTable(await openScopedStorage(disk, "test"), "u", onDamaged);
    expect(onDamaged).not.toHaveBeenCalled();
    expect([...rows.values()]).toHaveLength(expected.size);
    for (const [id, entry] of expected) expect(rows.get(id)).toEqual(entry);
  });
  await fc.assert(property, { seed: 1 });
});

test("a dropped link leaves nothing of itself in storage", async () => {
  const [kept, dropped] = ["Ana", "Ben"].map((name) => ({
    record: aLink(name, aContact(name, "+12025550101"), { nameHint: `hint of ${name}` }),
    pushState: "pushed"
  }));
  async function storedAfter(put, drop) {
    const disk = memoryKeyValueStore();
    const storage = await openScopedStorage(disk, "test");
    const table = openLinkTable(storage, "u");
    table.update(put, []);
    table.update([], drop);
    await storage.flush();
    return disk.values;
  }

  const neverHeld = await storedAfter([kept], []);
  expect(await storedAfter([dropped, kept], [dropped.record.id])).toEqual(neverHeld);
});

test("a stored link that is cut short or points nowhere is rejected, not guessed at", () => {
  const unpacking =
    (links, tags = "=tag") =>
    () =>
      unpackLinks({ keys: ["key"], links, tags, notes: [] }, "u");

  expect(unpacking("0,1")).not.toThrow();
  expect(unpacking("0")).toThrow("cut short");
  expect(unpacking("0,1", "AAAAAA")).toThrow("cut short");
  expect(unpacking("5,1")).toThrow("missing");
  expect(unpacking("0,1;0,1")).toThrow("missing");
});
