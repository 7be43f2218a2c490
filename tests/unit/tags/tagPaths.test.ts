import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { nameKey } from "@protocol/text";
import { describeNewPath, draftPath, readPath } from "@/logic/tags/tagPaths";
import { ancestorsOf, buildTagTree, tagLabel, treeWith } from "@/logic/tags/tagTree";
import { searchTree } from "@/logic/tags/treeRows";
import { idOf, LONG_AGO, someTags } from "../../support/builders";
import { brokenTags } from "./brokenTags";

const tree = buildTagTree(
  someTags(
    ...["Clients", "Clients>Hot", "Clients>Buy/Sell", "Clients>Warm"],
    ...["Leads", "Leads>Hot", "Leads>Hot>Today", "Buy"]
  )
);
const labels = (nodes) => [...nodes].map((node) => tagLabel(tree, node.id));

describe("a typed path", () => {
  test.each([
    [" clients / HOT ", ["Clients › Hot"]],
    ["Clients › Hot", ["Clients › Hot"]],
    ["Clients//Hot/", ["Clients › Hot"]],
    ["hot", ["Clients › Hot", "Leads › Hot"]],
    ["Hot/Today", ["Today"]],
    ["Buy/Sell", ["Buy/Sell"]],
    ["clients/buy / sell", ["Buy/Sell"]],
    ["Leads\u200b", ["Leads"]]
  ])("%j finds %j", (text, expected) => {
    expect(labels(readPath(tree, text).found)).toEqual(expected);
  });

  test.each([
    ["VIP", "“VIP”", undefined],
    ["clients/Cold", "“Cold” inside “Clients”", undefined],
    ["Warm/Calls", "“Calls” inside “Warm”", undefined],
    ["/Warm", "“Warm”", undefined],
    ["Clients/Buy/Sell/Now", "“Now” inside “Buy/Sell”", undefined],
    ["Hot/New", "“New” inside “Hot”", "“Hot” is new too"],
    ["Leads/A/B/C", "“C” inside “Leads › A › B”", "“A”, “B” are new too"]
  ])("%j would create %s", (text, what, alsoNew) => {
    expect(describeNewPath(tree, readPath(tree, text))).toEqual({ what, alsoNew });
  });

  test("is nothing when blank, and holds each level to the length of a name", () => {
    expect(readPath(tree, " / \u200b/")).toBeUndefined();
    expect(readPath(tree, `${"a".repeat(40)}/${"b".repeat(40)}`).problem).toBeUndefined();
    expect(readPath(tree, `Clients/${"b".repeat(41)}`).problem).toMatch(/at most 40/);
  });

  test.each([
    ["cli/ho", ["Clients › Hot"]],
    ["leads/today", ["Today"]],
    ["leads/", ["Leads › Hot", "Today"]],
    ["buy/sell", ["Buy/Sell"]],
    ["hot/clients", []]
  ])("a search for %j matches %j", (text, expected) => {
    expect(labels(searchTree(tree, text).matches)).toEqual(expected);
  });

  test("once created, is found and searchable, and has made no namesake and moved nothing", () => {
    const level = fc.constantFrom(
      "Hot",
      " HOT ",
      "Hot (2)",
      "Cafe\u0301",
      "VIP\u200b",
      "New",
      "🎉"
    );
    const typed = fc.tuple(fc.boolean(), fc.array(level, { minLength: 1, maxLength: 4 }));

    const property = fc.property(brokenTags, typed, (tags, [isFromTop, levels]) => {
      const before = buildTagTree(tags);
      const text = (isFromTop ? "/" : "") + levels.join("/");
      let made = 0;
      const created = draftPath(before, readPath(before, text), () => idOf(`n${made++}`), LONG_AGO);
      const after = treeWith(before, created);

      const { found, newNames } = readPath(after, text);
      expect(newNames).toEqual([]);
      if (created.length > 0) expect(found.map(({ id }) => id)).toEqual([created.at(-1).id]);
      for (const node of found) {
        const keys = [node, ...ancestorsOf(after, node)].map(({ key }) => key).reverse();
        expect(isFromTop ? keys : keys.slice(-levels.length)).toEqual(levels.map(nameKey));
        expect(searchTree(after, text).matches).toContain(node);
      }
      const shape = ({ order }) =>
        order.filter(({ id }) => before.nodes.has(id)).map((n) => [n.id, n.name, n.parentId]);
      expect(shape(after)).toEqual(shape(before));
      expect(after.clashes).toHaveLength(before.clashes.length);
    });
    fc.assert(property, { seed: 21, numRuns: 400 });
  });
});
