import { describe, expect, test } from "vitest";
import {
  coverageAfter,
  cycleTag,
  describeTagChanges,
  NO_TAG_CHANGES,
  withNewTags
} from "@/logic/contacts/bulkTagging";
import { buildDirectory } from "@/logic/contacts/directory";
import { contactIdsAt } from "@/logic/contacts/listOrder";
import { pillsThatFit, rowTags } from "@/logic/contacts/rowTags";
import { NOBODY_SELECTED, selectedPositions, withSelected } from "@/logic/contacts/selection";
import { quickTagIds, toggleStance } from "@/logic/filter/filterEditing";
import { buildTagTree } from "@/logic/tags/tagTree";
import { NO_FILTER } from "@/types/tagFilter";
import { aContact, idOf, LONG_AGO, someTags } from "../../support/builders";

const tree = buildTagTree(someTags("Friends", "Clients", "Clients>Hot", "Hot"));

describe("a selection", () => {
  const ana = aContact("Ana", "+12025550101");
  const selection = withSelected(NOBODY_SELECTED, [ana], true);
  const selectedIn = (contacts) => {
    const directory = buildDirectory(contacts);
    return contactIdsAt(directory, selectedPositions(selection, directory));
  };

  test("follows its people when others are added, or when a name or a number is edited", () => {
    expect(selectedIn([aContact("Aaron"), { ...ana }])).toEqual(["Ana"]);
    expect(selectedIn([{ ...ana, firstName: "Zana" }])).toEqual(["Ana"]);
    expect(selectedIn([aContact("Ana", "+12025550199")])).toEqual(["Ana"]);
  });

  test("never passes to a stranger who took over an id", () => {
    expect(selectedIn([aContact("Bo", "+12025550102", { deviceContactId: "Ana" })])).toEqual([]);
  });
});

describe("the filter's controls", () => {
  test("a tag is included or left out, never both", () => {
    const included = toggleStance(NO_FILTER, "a", "included");
    const leftOut = toggleStance(included, "a", "leftOut");
    expect(included).toMatchObject({ tagIds: ["a"], withoutIds: [] });
    expect(leftOut).toMatchObject({ tagIds: [], withoutIds: ["a"] });
    expect(toggleStance(leftOut, "a", "leftOut")).toEqual(NO_FILTER);
  });

  test("pills start at the top level, and stay few in a huge tree", () => {
    expect(quickTagIds(tree)).toEqual(["Friends", "Clients", "Hot", "Clients>Hot"].map(idOf));
    const children = Array.from({ length: 2000 }, (_, number) => `Top>${number}`);
    expect(quickTagIds(buildTagTree(someTags("Top", ...children)))).toHaveLength(12);
  });

  test("a row always shows the child tag that its person was matched through", () => {
    const tags = rowTags(tree, [idOf("Friends"), idOf("Clients>Hot")], [idOf("Clients")]);
    expect(tags.slice(0, pillsThatFit(tags, 5))).toEqual([
      { label: "Clients › Hot", matched: true }
    ]);
    expect(pillsThatFit(tags, 40)).toBe(2);
  });
});

describe("bulk tagging", () => {
  test.each([
    [false, [true, false]],
    [true, [false, true]],
    ["mixed", [true, false, "mixed"]]
  ])("taps take a tag from %s through %j, and then nothing is changed", (now, steps) => {
    let changes = NO_TAG_CHANGES;
    for (const expected of steps) {
      changes = cycleTag(changes, "a", now);
      expect(coverageAfter(changes, "a", now)).toBe(expected);
    }
    expect(changes).toEqual(NO_TAG_CHANGES);
  });

  test("new tags obey the tree's rules, among themselves too", () => {
    const create = (...names) =>
      withNewTags(
        tree,
        names.map((name, id) => ({ id: String(id), name, now: LONG_AGO }))
      );
    expect(
      create("VIP", "Gym")
        .tree.roots.map((node) => node.name)
        .slice(-2)
    ).toEqual(["VIP", "Gym"]);
    expect(create("VIP", " vip ").message).toContain("already a tag named “VIP”");
    expect(create("x".repeat(41)).message).toContain("at most 40");
  });

  test("the message says what was added and removed", () => {
    const changes = { add: [idOf("Friends")], remove: [idOf("Hot"), idOf("Clients")], created: [] };
    expect(describeTagChanges(tree, changes, "3 people")).toBe(
      "Added “Friends” and removed 2 tags for 3 people."
    );
  });
});
