import { describe, expect, test } from "vitest";
import { createTag } from "@/logic/tags/tagRules";
import {
  aCategory,
  aContact,
  aLink,
  aTemplate,
  idOf,
  LONG_AGO,
  someTags
} from "../../support/builders";
import { openTagAccount } from "./tagAccount";

const ana = aContact("Ana", "+12025550101");
const bob = aContact("Bob", "+12025550102");
const [A, B, C, AB] = ["A", "B", "C", "A>B"].map(idOf);

const open = (paths, links = []) =>
  openTagAccount({ tags: someTags(...paths), links, contacts: [ana, bob] });

describe("Undo, after other changes", () => {
  test("keeps a rename made since the move", async () => {
    const account = await open(["A", "B"]);
    const { undo } = account.move(B, A);
    account.edit(B, "Renamed");

    expect(undo()).toEqual([]);
    expect(account.outline()).toBe("A, Renamed");
  });

  test("leaves a tag that was moved again where it is, and says so", async () => {
    const account = await open(["A", "B", "C"]);
    const { undo } = account.move(C, A);
    account.move(C, B);

    expect(undo()).toEqual(["“C” has been changed since, and stays as it is."]);
    expect(account.outline()).toBe("A, B(C)");
  });

  test("does not bring back a tag that was deleted since the move", async () => {
    const account = await open(["A", "B"]);
    const { undo } = account.move(B, A);
    account.remove(B, "delete");
    undo();
    expect(account.outline()).toBe("A");
  });

  test("never makes a cycle", async () => {
    const account = await open(["A", "A>B", "C"]);
    const { undo } = account.move(AB, C);
    account.move(A, AB);

    expect(undo()).toEqual([
      "“B” is at the top level, because the tag it was in is now inside it."
    ]);
    expect(account.outline()).toBe("B(A), C");
  });

  test("restores a tag at the top level when its parent has gone", async () => {
    const account = await open(["A", "A>B"], [aLink("A>B", ana)]);
    const { undo } = account.remove(AB, "delete");
    account.remove(A, "delete");

    expect(undo()).toEqual([
      "“B” is at the top level, because the tag it was in has been deleted."
    ]);
    expect(account.matching({ tagIds: [AB] })).toEqual(["Ana"]);
  });

  test("numbers a restored tag whose name has been taken", async () => {
    const account = await open(["A"]);
    const { undo } = account.remove(A, "delete");
    account.create(B, "a");

    expect(undo()).toEqual(["“A” is now “A (2)”, because its name has been taken."]);
    expect(account.outline()).toBe("A (2), a");
  });

  test("of a merge keeps people who were put in the target before or since", async () => {
    const account = await open(["A", "B"], [aLink("A", ana), aLink("B", ana)]);
    const { undo } = account.merge(A, B);
    account.tag(["Bob"], [B]);
    undo();

    expect(account.matching({ tagIds: [A] })).toEqual(["Ana"]);
    expect(account.matching({ tagIds: [B] })).toEqual(["Ana", "Bob"]);
  });

  test("of untagging restores no link to a tag that has since been deleted", async () => {
    const account = await open(["A"], [aLink("A", ana)]);
    const { undo } = account.tag(["Ana"], [], [A]);
    account.remove(A, "delete");

    expect(undo()).toHaveLength(1);
    expect(account.linkIds()).toEqual([]);
  });

  test("removes a tag made while tagging, unless it has been used since", async () => {
    const account = await open([]);
    const tagAna = (id, name) => {
      const { edits } = createTag(account.tree(), { id, name, parentId: null, now: LONG_AGO });
      const links = account.linkEdits(["Ana"], { add: [id], remove: [] });
      return account.apply({ ok: true, edits: { ...edits, ...links } });
    };
    tagAna(A, "A").undo();
    expect(account.snapshot()).toEqual([]);

    const { undo } = tagAna(B, "B");
    account.tag(["Bob"], [B]);
    expect(undo()).toEqual(["“B” stays, because it has been used since."]);
    expect(account.matching({ tagIds: [B] })).toEqual(["Bob"]);
  });

  test("is exact after sync has restamped the records, or purged the deleted ones", async () => {
    const account = await open(["A", "A>B"], [aLink("A", ana)]);
    const before = account.snapshot();
    const { undo } = account.remove(A, "moveUp");
    const record = { ...account.records.entries("tags").get(AB).record, updatedAt: LONG_AGO };
    account.records.applyFromSync({
      tags: { put: [{ record, pushState: "pushed" }], drop: [A] },
      contactTags: { put: [], drop: [aLink("A", ana).id] }
    });

    expect(undo()).toEqual([]);
    expect(account.snapshot()).toEqual(before);
  });

  test("of tagging says that people stay in the tag that it has been merged into", async () => {
    const account = await open(["A", "B"]);
    const { undo } = account.tag(["Ana", "Bob"], [A]);
    account.merge(A, B);

    expect(undo()).toEqual(["“A” has since been merged into “B”, and its people stay there."]);
    expect(account.matching({ tagIds: [B] })).toEqual(["Ana", "Bob"]);
  });

  test("keeps the levels above a new tag that has been used since", async () => {
    const account = await open([]);
    const { undo } = account.apply({ ok: true, edits: { tags: someTags("A", "A>B", "C") } });
    account.tag(["Bob"], [AB]);
    undo();
    expect(account.outline()).toBe("A(B)");
  });

  test.each([
    ["templates", aTemplate("Hello", "Hi")],
    ["categories", aCategory("Events")],
    ["joins", { id: "5550101abc+5550102abc", deleted: false }],
    ["doNotText", { id: "+12025550101", deleted: false }]
  ])("takes back deleting one of the %s, and then making it", async (kind, record) => {
    const account = await open([]);
    const change = (fields) =>
      account.apply({ ok: true, edits: { [kind]: [{ ...record, ...fields }] } });
    const [making, deleting] = [change({}), change({ deleted: true })];

    expect(deleting.undo()).toEqual([]);
    expect(account.records.live(kind)).toMatchObject([{ id: record.id }]);
    expect(making.undo()).toEqual([]);
    expect(account.records.live(kind)).toEqual([]);
  });
});
