import { describe, expect, test } from "vitest";
import { landingOf, spotUnder } from "@/logic/tags/tagDrop";
import { buildTagTree } from "@/logic/tags/tagTree";
import { searchTree, visibleRows } from "@/logic/tags/treeRows";
import { idOf, someTags } from "../../support/builders";

const tree = buildTagTree(
  someTags("Buy", "Buy>East", "Buy>East>Café Row", "Buy>West", "Sell", "Sell>East", "VIP (*)")
);
const nodeAt = (path) => tree.nodes.get(idOf(path));
const namesOf = (rows) => rows.map((row) => row.node.name);

function found(query, opened = [], hidden?) {
  const search = searchTree(tree, query, hidden);
  const isOpen = (node) => search.ancestors.has(node) || opened.includes(node.name);
  return visibleRows(tree, { isOpen, search, hidden });
}

describe("rows", () => {
  test("a closed tag hides its whole subtree", () => {
    const rows = visibleRows(tree, { isOpen: (node) => node.name !== "Buy" });
    expect(rows.map(({ node, open }) => [node.name, open])).toEqual([
      ["Buy", false],
      ["Sell", true],
      ["East", undefined],
      ["VIP (*)", undefined]
    ]);
  });

  test("a search ignores case, accents and word order, and keeps ancestors in view", () => {
    expect(found(" row CAFE").map(({ node, isContext }) => [node.name, isContext])).toEqual([
      ["Buy", true],
      ["East", true],
      ["Café Row", false]
    ]);
    expect(namesOf(found("(*"))).toEqual(["VIP (*)"]);
    expect(searchTree(tree, "  ")).toBeUndefined();
  });

  test("a very deep match keeps only the top of its path and its parent", () => {
    const names = [..."ABCDEFGH"];
    const chain = buildTagTree(someTags(...names.map((_, at) => names.slice(0, at + 1).join(">"))));
    const rows = visibleRows(chain, { isOpen: () => true, search: searchTree(chain, "h") });
    expect(namesOf(rows)).toEqual([..."ABCDGH"]);
  });

  test("a match can be opened to show children that don't match", () => {
    expect(namesOf(found("buy"))).toEqual(["Buy"]);
    expect(namesOf(found("buy", ["Buy"]))).toEqual(["Buy", "East", "West"]);
  });

  test("a hidden tag and its subtree are neither listed nor found", () => {
    const hidden = nodeAt("Buy");
    const listed = visibleRows(tree, { isOpen: () => true, hidden });
    expect(namesOf(listed)).toEqual(["Sell", "East", "VIP (*)"]);
    expect(namesOf(found("east", [], hidden))).toEqual(["Sell", "East"]);
  });
});

describe("dropping", () => {
  const rows = visibleRows(tree, { isOpen: () => true });
  // "Café Row" wraps onto a second line.
  const heightOf = ({ node }) => (node.name === "Café Row" ? 200 : 100);

  test.each([
    [0, undefined],
    [-30, undefined],
    [-60, "inside “Buy › East”, after “Café Row”"],
    [-250, "inside “Buy › East”, before “Café Row”"],
    [-300, "inside “Buy › East”"],
    [-340, "inside “Buy”, before “East”"],
    [-150, "inside “Café Row”"],
    [-9000, "at the top level, before “Buy”"],
    [60, "at the top level, after “Buy”"],
    [140, "inside “Sell”, before “East”"],
    [240, "inside “Sell”, after “East”"],
    [9000, "at the top level, after “VIP (*)”"]
  ])("Buy › West, dragged by %i, lands %s", (distance, expected) => {
    const west = nodeAt("Buy>West");
    const { index, zone } = spotUnder(rows, heightOf, west.index, distance);
    expect(landingOf(tree, west, rows[index].node, zone).destination).toBe(expected);
  });
});
