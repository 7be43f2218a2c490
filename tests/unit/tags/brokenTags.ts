import fc from "fast-check";
import { aTag, idOf } from "../../support/builders";

/** Few enough that they often clash. */
export const clashingName = fc.constantFrom("Hot", "hot", "Hot (2)", "Warm", "Café", "CAFÉ", "VIP");

const tagFields = fc.record({
  name: clashingName,
  parent: fc.option(fc.nat(13), { freq: 4 }),
  sortIndex: fc.nat(3),
  day: fc.integer({ min: 1, max: 3 })
});

/** Tags with cycles, missing parents, namesakes, and ties in order and age. */
export const brokenTags = fc.array(tagFields, { maxLength: 14, size: "max" }).map((list) =>
  list.map(({ name, parent, sortIndex, day }, at) =>
    aTag(name, {
      id: idOf(`${at}`),
      parentId: parent === null ? null : idOf(`${parent}`),
      sortIndex,
      createdAt: `2026-03-0${day}T00:00:00.000Z`
    })
  )
);
