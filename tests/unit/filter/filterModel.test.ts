import fc from "fast-check";
import { expect, test } from "vitest";
import { buildDirectory } from "@/logic/contacts/directory";
import { matchFilter } from "@/logic/filter/matchFilter";
import { buildTagIndex, countMembers, withPeopleTags, withTree } from "@/logic/filter/tagIndex";
import { buildTagTree } from "@/logic/tags/tagTree";
import { aContact, aTag } from "../../support/builders";

const TAG_IDS = [..."abcdefgh"];
const tagId = fc.constantFrom(...TAG_IDS);
const tagIds = fc.uniqueArray(tagId, { maxLength: 3 });
// A parent may be missing or close a cycle, as after a merge of two phones' edits.
const tagEdit = fc.record({
  id: tagId,
  parentId: fc.option(tagId),
  deleted: fc.constantFrom(false, false, false, true)
});
const step = fc.oneof(
  fc.record({ tagEdits: fc.array(tagEdit, { minLength: 1, maxLength: 3 }) }),
  fc.record({ person: fc.nat(), tagIds })
);
const filter = fc.record({
  tagIds,
  match: fc.constantFrom("all", "any"),
  withoutIds: fc.uniqueArray(tagId, { maxLength: 1 }),
  untagged: fc.constantFrom(false, false, true)
});

function isInside(tree, id, ancestorId) {
  const node = tree.nodes.get(id);
  return node !== undefined && (id === ancestorId || isInside(tree, node.parentId, ancestorId));
}

function naiveMatches(tree, tagsByPerson, { tagIds, match, withoutIds, untagged }) {
  return [...tagsByPerson.keys()].filter((person) => {
    const isIn = (id) => tagsByPerson[person].some((own) => isInside(tree, own, id));
    if (withoutIds.some((id) => isIn(id) || !tree.nodes.has(id))) return false;
    const conditions = tagIds.map(isIn);
    if (untagged) conditions.push(!TAG_IDS.some(isIn));
    const test = match === "all" ? "every" : "some";
    return conditions.length === 0 || conditions[test](Boolean);
  });
}

test("after any edits, the updated index filters and counts as a walk of the tree does", () => {
  const run = fc.property(
    fc.constantFrom(1, 32, 45).chain((n) => fc.array(tagIds, { minLength: n, maxLength: n })),
    fc.array(tagEdit, { minLength: 8 }),
    fc.array(fc.tuple(step, filter), { minLength: 10, maxLength: 25 }),
    (firstTags, firstEdits, steps) => {
      const tagsByPerson = [...firstTags];
      const tags = new Map();
      const treeAfter = (edits) => {
        for (const edit of edits) tags.set(edit.id, aTag(edit.id, edit));
        return buildTagTree([...tags.values()].filter((tag) => !tag.deleted));
      };
      const directory = buildDirectory(tagsByPerson.map((_, at) => aContact(`P${at}`)));
      let index = buildTagIndex(treeAfter(firstEdits), directory, [...firstTags]);

      for (const [{ tagEdits, person, tagIds }, chosen] of steps) {
        const before = index;
        if (tagEdits) index = withTree(index, treeAfter(tagEdits));
        else {
          tagsByPerson[person % tagsByPerson.length] = tagIds;
          index = withPeopleTags(index, [[person % tagsByPerson.length, tagIds]]);
        }

        const naive = (one) => naiveMatches(index.tree, tagsByPerson, one);
        const membersOf = (id) => naive({ tagIds: [id], match: "all", withoutIds: [] }).length;
        expect(index === before).toBe(false);
        expect(matchFilter(index, chosen)).toEqual(naive(chosen));
        expect(Object.fromEntries(countMembers(index))).toEqual(
          Object.fromEntries(index.tree.order.map(({ id }) => [id, membersOf(id)]))
        );
      }
    }
  );
  fc.assert(run, { seed: 31, numRuns: 100 });
});
