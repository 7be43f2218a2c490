import fc from "fast-check";
import { expect, test } from "vitest";
import { NO_KEYED_ROWS, rekey } from "@/logic/tags/rowKeys";

const IDS = Array.from({ length: 60 }, (_, index) => `tag${index}`);
const rowsOf = (ids) => ids.map((id) => ({ node: { id } }));
const keyedAll = rekey(NO_KEYED_ROWS, rowsOf(IDS));

test("every row has a key of its own, through any changes", () => {
  const change = fc.tuple(fc.shuffledSubarray(IDS), fc.constantFrom(...IDS));
  const property = fc.property(fc.array(change), (changes) => {
    let keyed = NO_KEYED_ROWS;
    for (const [ids, movedId] of changes) {
      keyed = rekey(keyed, rowsOf(ids), movedId);
      expect(new Set(ids.flatMap((id) => keyed.keys.get(id) ?? [])).size).toBe(ids.length);
    }
  });
  fc.assert(property, { seed: 1 });
});

test("tags from afar take over the cells of those that left", () => {
  const { keys } = rekey(keyedAll, rowsOf(IDS.slice(30)));

  expect(keys.get("tag30")).toBe(keyedAll.keys.get("tag0"));
});

test("a tag that stays near keeps its cell, and so does the moved tag however far it goes", () => {
  const { keys } = rekey(keyedAll, rowsOf([...IDS.slice(1), "tag0"]), "tag0");

  expect(keys).toEqual(keyedAll.keys);
});
