import fc from "fast-check";
import { expect, test } from "vitest";
import { contactTagId } from "@protocol/records";
import { packedLinksSchema, packLinks, unpackLinks } from "@/services/records/linkPacking";

const text = fc.oneof(fc.string({ unit: "binary" }), fc.constantFrom("7|+12025550101", "a,b", "0"));
const link = fc
  .record({
    tagId: fc.uuid(),
    contactKey: text,
    nameHint: fc.option(text),
    updatedAt: fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
    deleted: fc.boolean()
  })
  .map((fields) => ({ ...fields, id: contactTagId(fields.tagId, fields.contactKey), userId: "u" }));
const pushState = fc.oneof(fc.constantFrom("pushed", "queued"), fc.record({ refused: text }));

test("any links come back from storage exactly as they went in", () => {
  const property = fc.property(fc.array(fc.record({ record: link, pushState })), (entries) => {
    const stored = JSON.parse(JSON.stringify(packLinks(entries)));
    expect(unpackLinks(packedLinksSchema.parse(stored), "u")).toEqual(entries);
  });
  fc.assert(property, { seed: 1 });
});

test("a row that is cut short or points nowhere is rejected, not guessed at", () => {
  expect(packedLinksSchema.safeParse({ texts: ["a", "b"], rows: ["0,1"] }).success).toBe(false);
  expect(() => unpackLinks({ texts: ["a"], rows: ["0,5,1,0"] }, "u")).toThrow("missing");
});
