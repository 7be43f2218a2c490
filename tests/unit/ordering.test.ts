import fc from "fast-check";
import { expect, it } from "vitest";
import { MAX_SORT_INDEX } from "@protocol/limits";
import { bySortIndex, placeAmong } from "@/logic/ordering";

it("rewrites only the moved record while there is room", () => {
  const siblings = placeAmong(
    [],
    ["a", "b", "c"].map((id) => ({ id, sortIndex: 0 }))
  );
  for (const position of [0, 1, 2, 3]) {
    expect(placeAmong(siblings, [{ id: "x", sortIndex: 0 }], position)).toHaveLength(1);
  }
});

it("lands records where asked and in range, whatever the siblings' indexes", () => {
  const sortIndex = fc.oneof(fc.nat(3), fc.integer({ min: -MAX_SORT_INDEX, max: MAX_SORT_INDEX }));
  fc.assert(
    fc.property(fc.array(sortIndex), fc.nat(), fc.nat(3), (indexes, spot, extra) => {
      const siblings = indexes
        .map((sortIndex, n) => ({ id: `s${n}`, sortIndex }))
        .sort(bySortIndex);
      const moved = Array.from({ length: extra + 1 }, (_, n) => ({ id: `m${n}`, sortIndex: 0 }));
      const position = spot % (siblings.length + 1);

      const written = placeAmong(siblings, moved, position);

      const after = new Map([...siblings, ...written].map((item) => [item.id, item]));
      const ids = (items) => items.map((item) => item.id);
      expect(ids([...after.values()].sort(bySortIndex))).toEqual(
        ids(siblings.toSpliced(position, 0, ...moved))
      );
      expect(written.every((item) => Math.abs(item.sortIndex) <= MAX_SORT_INDEX)).toBe(true);
    }),
    { seed: 2, numRuns: 500 }
  );
});
