import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { nameKey } from "@protocol/text";
import { buildTagTree, subtreeOf, tagLabel } from "@/logic/tags/tagTree";
import { aTag, idOf, someTags } from "../../support/builders";
import { brokenTags } from "./brokenTags";
import { outlineOf } from "./tagAccount";

const on = (day) => `2026-03-0${day}T00:00:00.000Z`;
const outline = (tags) => outlineOf(buildTagTree(tags).roots);

describe("repair", () => {
  test("the oldest tag of a cycle shows at the top level, even if an older one hangs from it", () => {
    const tags = [
      aTag("Tail", { parentId: idOf("C"), createdAt: on(1), sortIndex: 1 }),
      aTag("A", { parentId: idOf("C"), createdAt: on(3) }),
      aTag("B", { parentId: idOf("A"), createdAt: on(2) }),
      aTag("C", { parentId: idOf("B"), createdAt: on(4) })
    ];
    expect(outline(tags)).toBe("B(C(A, Tail))");
  });

  test("a tag whose parent is gone, or is itself, shows at the top level", () => {
    const selfParent = aTag("Self", { parentId: idOf("Self") });
    expect(outline([selfParent, ...someTags("Gone>A", "Gone>A>B")])).toBe("Self, A(B)");
  });

  test("the younger namesake is numbered, past any number that is a real name", () => {
    const tags = [
      aTag("vip", { createdAt: on(2), sortIndex: 1 }),
      aTag("VIP", { createdAt: on(1), sortIndex: 2 }),
      aTag("Vip (2)", { createdAt: on(3), sortIndex: 3 })
    ];
    expect(outline(tags)).toBe("vip (3), VIP, Vip (2)");
  });

  test("any broken tags give one sound tree, whatever their order", () => {
    const twoOrders = brokenTags.chain((tags) =>
      fc.tuple(fc.constant(tags), fc.shuffledSubarray(tags, { minLength: tags.length }))
    );
    const shape = ({ order }) => order.map((node) => [node.id, node.name, node.parentId]);

    const property = fc.property(twoOrders, ([tags, shuffled]) => {
      const tree = buildTagTree(tags);
      expect(shape(buildTagTree(shuffled))).toEqual(shape(tree));
      expect(tree.order.map((node) => node.id).sort()).toEqual(tags.map((tag) => tag.id).sort());

      const places = tree.order.map((node) => `${node.parentId}/${nameKey(node.name)}`);
      expect(new Set(places).size).toBe(tags.length);
      expect(new Set(tags.map((tag) => tagLabel(tree, tag.id))).size).toBe(tags.length);

      const walk = (node) => [node.id, ...node.children.flatMap(walk)];
      for (const node of tree.order) {
        expect(subtreeOf(tree, node).map(({ id }) => id)).toEqual(walk(node));
        expect(node.depth).toBe((tree.nodes.get(node.parentId)?.depth ?? -1) + 1);
        expect([null, node.tag.parentId]).toContain(node.parentId);
      }
    });
    fc.assert(property, { seed: 7, numRuns: 300 });
  });
});

test("a label has just enough of the path to tell namesakes apart", () => {
  const paths = ["Buy", "Buy>East", "Buy>East>Hot", "Sell", "Sell>East", "Sell>East>Hot", "Hot"];
  const tree = buildTagTree(someTags(...paths, "Buy>Condo"));
  const labels = ["Hot", "Buy>East", "Sell>East>Hot", "Buy>Condo"].map((path) =>
    tagLabel(tree, idOf(path))
  );
  expect(labels).toEqual(["Hot", "Buy › East", "Sell › East › Hot", "Condo"]);
});

test("a label stays short in a deep chain of namesakes", () => {
  const chain = Array.from({ length: 1000 }, (_, at) =>
    aTag("A", { id: idOf(`${at}`), parentId: at ? idOf(`${at - 1}`) : null })
  );
  expect(tagLabel(buildTagTree(chain), idOf("999"))).toBe("… › A › A › A › A › A › A (level 1000)");
});
