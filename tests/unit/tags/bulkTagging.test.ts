import { describe, expect, test } from "vitest";
import {
  countHolders,
  coverageAfter,
  cycleTag,
  inLiveTags,
  NO_TAG_CHANGES,
  readTypedTag,
  tagsToCreate,
  whoStays
} from "@/logic/contacts/bulkTagging";
import { describeHolders, describeTagChanges } from "@/logic/contacts/bulkTagWording";
import { draftPath } from "@/logic/tags/tagPaths";
import { buildTagTree } from "@/logic/tags/tagTree";
import { aTag, idOf, LONG_AGO, someTags } from "../../support/builders";

const paths = ["Buyers", "Buyers>First-time", "Buyers>Investors", "Gym", "Gym>Hot", "Buyers>Hot"];
const [buyers, firstTime, investors, gym] = paths.map(idOf);
const tree = buildTagTree([
  ...someTags(...paths),
  aTag("Old gym", { deleted: true, mergedInto: gym })
]);
const times = (count, tagIds) => Array(count).fill(tagIds);
const change = (fields) => ({ ...NO_TAG_CHANGES, ...fields });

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

describe("a parent that finds 9 people, 8 of them through its children", () => {
  const people = [[buyers], ...times(5, [firstTime]), ...times(3, [firstTime, investors])];
  const removal = change({ remove: [buyers] });
  const rowFor = (selected) =>
    describeHolders(tree, tree.nodes.get(buyers), countHolders(tree, selected), selected.length);

  test("says how they are in it", () => {
    expect(rowFor(people)).toBe("9 of 9, 8 of them through First-time and Investors");
    expect(rowFor([[investors]])).toBe("In it through Investors");
    expect(rowFor([[firstTime, buyers], [gym]])).toBe("1 of 2");
  });

  test("when removed, is removed from 1, and says who stays", () => {
    expect(describeTagChanges(tree, people, removal)).toBe(
      "Removed “Buyers” from 1 person. " +
        "8 people are still in “Buyers” through “First-time” and “Investors”."
    );
  });

  test("keeps nobody once those children are removed too", () => {
    const remove = [buyers, ...whoStays(tree, people, removal).throughIds];
    expect(describeTagChanges(tree, people, change({ remove }))).toBe(
      "Removed 3 tags from 9 people."
    );
  });

  test("asks nothing when people are being moved down into a child", () => {
    expect(whoStays(tree, people, { ...removal, add: [investors] })).toBeUndefined();
  });
});

test("a message counts only those who change, and there is none if nobody does", () => {
  const people = [...times(150, [gym, buyers]), ...times(150, [buyers])];
  const say = (fields) => describeTagChanges(tree, people, change(fields));
  expect(say({ remove: [gym, investors] })).toBe("Removed “Gym” from 150 people.");
  expect(say({ add: [gym, buyers] })).toBe("Added “Gym” to 150 people.");
  expect(say({ add: [buyers], remove: [investors] })).toBeUndefined();
});

test("a chosen tag follows a merge, and one that was deleted is noticed", () => {
  expect(inLiveTags(tree, change({ add: [idOf("Old gym")], remove: [gym] }))).toEqual(
    change({ add: [gym] })
  );
  expect(inLiveTags(tree, change({ add: [idOf("Gone")] }))).toBeUndefined();
});

describe("text left in the search box at Save", () => {
  function read(text, changes = NO_TAG_CHANGES) {
    let made = 0;
    const draft = (grown, path) => draftPath(grown, path, () => `new${made++}`, LONG_AGO);
    return readTypedTag(tree, changes, text, (id) => changes.add.includes(id), draft);
  }

  test("is created and added, but not created once it is unticked", () => {
    const { changes, isSure } = read("Lists/VIP");
    expect(isSure).toBe(true);
    expect(changes.add).toEqual(["new1"]);
    expect(tagsToCreate(changes).map((tag) => tag.name)).toEqual(["Lists", "VIP"]);
    expect(tagsToCreate(cycleTag(changes, "new1", false))).toEqual([]);
  });

  test("adds the tag that it names, unless that was already decided", () => {
    expect(read("gym")).toEqual({ changes: change({ add: [gym] }), isSure: true });
    expect(read("gym", change({ add: [gym] }))).toBeUndefined();
    expect(read("gym", change({ remove: [gym] }))).toBeUndefined();
  });

  test("is asked about when it may have been only a search", () => {
    expect(read("inv").isSure).toBe(false);
    expect(read("gym", change({ add: [buyers] })).isSure).toBe(false);
    expect(read("hot").problem).toMatch(/Several tags are named “Hot”/);
  });
});
