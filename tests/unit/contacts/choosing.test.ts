import { describe, expect, test } from "vitest";
import { buildDirectory } from "@/logic/contacts/directory";
import { contactIdsAt } from "@/logic/contacts/listOrder";
import { pillsThatFit, rowTags } from "@/logic/contacts/rowTags";
import { contactsWithNumber } from "@/logic/contacts/savedNumbers";
import { NOBODY_SELECTED, selectedPositions, withSelected } from "@/logic/contacts/selection";
import { drillTo, offeredTags, toggleRole } from "@/logic/filter/filterEditing";
import { buildTagTree } from "@/logic/tags/tagTree";
import { NO_FILTER } from "@/types/tagFilter";
import { aContact, idOf, someTags } from "../../support/builders";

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
    const included = toggleRole(NO_FILTER, "a", "included");
    const leftOut = toggleRole(included, "a", "leftOut");
    expect(included).toMatchObject({ tagIds: ["a"], withoutIds: [] });
    expect(leftOut).toMatchObject({ tagIds: [], withoutIds: ["a"] });
    expect(toggleRole(leftOut, "a", "leftOut")).toEqual(NO_FILTER);
  });

  test("a row first shows the child tag that its person was matched through", () => {
    const tags = rowTags(tree, [idOf("Friends"), idOf("Clients>Hot")], [idOf("Clients")]);
    expect(tags.slice(0, pillsThatFit(tags, 10))).toEqual([
      { label: "Clients › Hot", matched: true }
    ]);
    expect(pillsThatFit(tags, 40)).toBe(2);
  });
});

describe("drilling down", () => {
  const paths = ["Gym", "Clients", "Clients>Hot", "Clients>Warm", "Clients>Hot>East"];
  const nested = buildTagTree(someTags(...paths));
  const choose = (...chosen) =>
    chosen.reduce(
      (filter, path) => drillTo(nested, filter, nested.nodes.get(idOf(path))),
      NO_FILTER
    );
  const names = (nodes) => nodes.map((node) => node.name);
  const pillsAfter = (...chosen) => {
    const { up, children, topLevel } = offeredTags(nested, choose(...chosen));
    return [up?.name, names(children), names(topLevel)];
  };

  test.each([
    [[], [undefined, [], ["Gym", "Clients"]]],
    [["Gym"], [undefined, [], ["Gym", "Clients"]]],
    [["Clients"], [undefined, ["Hot", "Warm"], ["Gym"]]],
    [
      ["Clients", "Clients>Warm"],
      ["Clients", ["Hot", "Warm"], ["Gym"]]
    ],
    [
      ["Clients", "Clients>Hot"],
      ["Clients", ["East"], ["Gym"]]
    ],
    [["Clients>Hot>East"], ["Hot", ["East"], ["Gym"]]]
  ])("after %j the way up, the children and the top level are %j", (chosen, pills) => {
    expect(pillsAfter(...chosen)).toEqual(pills);
  });

  test("a child takes its parent's place, and going up takes the place of every child", () => {
    expect(choose("Gym", "Clients", "Clients>Hot").tagIds).toEqual(
      ["Gym", "Clients>Hot"].map(idOf)
    );
    expect(choose("Clients>Warm", "Gym", "Clients>Hot>East", "Clients").tagIds).toEqual(
      ["Gym", "Clients"].map(idOf)
    );
  });

  test("no pill that includes a tag lifts a leave-out of another", () => {
    const filter = { ...choose("Clients>Warm"), withoutIds: [idOf("Clients>Hot")] };
    expect(drillTo(nested, filter, nested.nodes.get(idOf("Clients"))).withoutIds).toEqual(
      filter.withoutIds
    );
    expect(offeredTags(nested, { ...filter, withoutIds: [idOf("Clients")] }).up).toBeUndefined();
  });

  test("pills stay few in a huge tree", () => {
    const children = Array.from({ length: 2000 }, (_, number) => `Top>${number}`);
    const wide = buildTagTree(someTags("Top", ...children));
    const offered = offeredTags(wide, { ...NO_FILTER, tagIds: [idOf("Top")] });
    expect(offered.children).toHaveLength(12);
    expect(offered.hasMoreChildren).toBe(true);
  });
});

test("a typed number finds those who have it, however either is written", () => {
  const directory = buildDirectory([
    aContact("Ana", "+1 (202) 555-01-04"),
    aContact("Bo", "202.555.0104"),
    aContact("Cy", "+1 303 555 0104"),
    aContact("Di")
  ]);
  const holders = (number) => contactsWithNumber(directory, number).map((each) => each.firstName);
  expect(holders("2025550104")).toEqual(["Ana", "Bo"]);
  expect(["0104", "", "(*\\", "202 555 0105"].flatMap(holders)).toEqual([]);
});
