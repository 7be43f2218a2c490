import { describe, expect, test } from "vitest";
import { buildDirectory } from "@/logic/contacts/directory";
import { describeFilter } from "@/logic/filter/describeFilter";
import { filterFromParams, filterToParams } from "@/logic/filter/filterParams";
import {
  countMatches,
  followMerges,
  isEmptyFilter,
  matchFilter,
  missingTagIds,
  narrowsDown
} from "@/logic/filter/matchFilter";
import {
  buildTagIndex,
  countMembers,
  tagsOfPerson,
  withPeopleTags,
  withTree
} from "@/logic/filter/tagIndex";
import { buildTagTree } from "@/logic/tags/tagTree";
import { NO_FILTER } from "@/types/tagFilter";
import { aContact, aTag, idOf, someTags } from "../../support/builders";

const PATHS = ["Clients", "Clients>Hot", "Clients>Warm", "Buyers", "Closed", "Closed>2026"];
const TREE = buildTagTree(someTags(...PATHS));

const treeWithout = (gone) => buildTagTree(someTags(...PATHS.filter((p) => !p.startsWith(gone))));

function indexOf(tagsByName, tree = TREE) {
  const directory = buildDirectory(Object.keys(tagsByName).map((name) => aContact(name)));
  const tags = directory.contacts.map((contact) => tagsByName[contact.firstName].map(idOf));
  return buildTagIndex(tree, directory, tags);
}

function filterOf({ all = [], any, without = [], untagged = false }) {
  const tagIds = (any ?? all).map(idOf);
  return { tagIds, match: any ? "any" : "all", withoutIds: without.map(idOf), untagged };
}

const who = (index, filter) =>
  matchFilter(index, filterOf(filter)).map((at) => index.directory.contacts[at].firstName);

const people = () =>
  indexOf({
    Dee: [],
    Cy: ["Buyers"],
    Bo: ["Clients>Warm"],
    Ana: ["Closed>2026", "Clients>Hot", "Clients>Warm", "Buyers"]
  });

describe("filtering", () => {
  test("no filter lists everyone, A to Z", () => {
    expect(who(people(), {})).toEqual(["Ana", "Bo", "Cy", "Dee"]);
    expect(isEmptyFilter(NO_FILTER)).toBe(true);
    expect(isEmptyFilter(filterOf({ without: ["Closed"] }))).toBe(false);
  });

  test("someone in two children of a tag is listed and counted once", () => {
    expect(who(people(), { all: ["Clients"] })).toEqual(["Ana", "Bo"]);
    expect(countMembers(people()).get(idOf("Clients"))).toBe(2);
  });

  test("All needs every tag, and Any needs one", () => {
    expect(who(people(), { all: ["Clients", "Buyers"] })).toEqual(["Ana"]);
    expect(who(people(), { any: ["Clients", "Buyers"] })).toEqual(["Ana", "Bo", "Cy"]);
  });

  test("All of a tag and its child is exactly the child's people", () => {
    expect(who(people(), { all: ["Clients", "Clients>Hot"] })).toEqual(["Ana"]);
  });

  test("leaving a tag out leaves out its whole subtree", () => {
    expect(who(people(), { all: ["Buyers"], without: ["Closed"] })).toEqual(["Cy"]);
    expect(who(people(), { without: ["Closed"] })).toEqual(["Bo", "Cy", "Dee"]);
  });

  test("Untagged is one more condition", () => {
    expect(who(people(), { untagged: true })).toEqual(["Dee"]);
    expect(who(people(), { any: ["Clients>Hot"], untagged: true })).toEqual(["Ana", "Dee"]);
    expect(who(people(), { all: ["Clients>Hot"], untagged: true })).toEqual([]);
  });

  test("a person's tags come in the tree's order", () => {
    expect(tagsOfPerson(people(), 0)).toEqual(
      ["Clients>Hot", "Clients>Warm", "Buyers", "Closed>2026"].map(idOf)
    );
  });

  test("a chain 1,000 deep and 2,000 siblings are filtered and counted", () => {
    const chain = Array.from({ length: 1000 }, (_, depth) =>
      aTag(`deep ${depth}`, { parentId: depth > 0 ? idOf(`deep ${depth - 1}`) : null })
    );
    const siblings = Array.from({ length: 2000 }, (_, at) => aTag(`Wide>${at}`));
    const tree = buildTagTree([...chain, aTag("Wide"), ...siblings]);
    const index = withPeopleTags(indexOf({ Ana: [], Bo: ["Wide>1999"] }, tree), [
      [0, [idOf("deep 999")]]
    ]);
    expect(who(index, { all: ["deep 0"] })).toEqual(["Ana"]);
    expect(who(index, { all: ["Wide"] })).toEqual(["Bo"]);
    expect(countMembers(index).get(idOf("deep 500"))).toBe(1);
  });
});

test.each([
  [{}, false],
  [{ untagged: true }, true],
  [{ any: ["Buyers", "Clients"], untagged: true }, false],
  [{ without: ["Closed"] }, true],
  [{ all: ["Buyers"] }, true]
])("whether %j asks for less than the whole address book is %s", (filter, narrows) => {
  expect(narrowsDown(people(), filterOf(filter))).toBe(narrows);
});

test("before anyone is tagged, only a tag narrows the list, even one that holds everyone", () => {
  const untagged = indexOf({ Ana: [], Bo: [] });
  expect(narrowsDown(untagged, filterOf({ untagged: true }))).toBe(false);
  expect(narrowsDown(untagged, filterOf({ without: ["Closed"] }))).toBe(false);
  expect(narrowsDown(indexOf({ Ana: ["Buyers"] }), filterOf({ all: ["Buyers"] }))).toBe(true);
});

test("a count can be kept to what a search found", () => {
  const filter = filterOf({ any: ["Buyers", "Clients"] });
  expect([countMatches(people(), filter), countMatches(people(), filter, [1, 3])]).toEqual([3, 1]);
});

describe("a merged tag", () => {
  const merged = aTag("Investors", { deleted: true, mergedInto: idOf("Buyers") });
  const index = () => withTree(people(), buildTagTree([...someTags(...PATHS), merged]));

  test("is followed, whether it was included or left out", () => {
    expect(who(index(), { all: ["Investors"] })).toEqual(["Ana", "Cy"]);
    expect(who(index(), { all: ["Clients"], without: ["Investors"] })).toEqual(["Bo"]);
    const filter = filterOf({ all: ["Investors", "Buyers"] });
    expect(describeFilter(index().tree, filter)).toBe("In Buyers");
    expect(missingTagIds(index().tree, filter)).toEqual([]);
    expect(followMerges(index().tree, filter).tagIds).toEqual([idOf("Buyers")]);
  });

  test("that was left out keeps everyone out of the tag that it went into", () => {
    expect(who(index(), { all: ["Buyers"], without: ["Investors"] })).toEqual([]);
  });
});

describe("a deleted tag", () => {
  test("that was included matches nobody, never everyone", () => {
    const index = withTree(people(), treeWithout("Buyers"));
    expect(who(index, { all: ["Buyers"] })).toEqual([]);
    expect(who(index, { all: ["Buyers", "Clients"] })).toEqual([]);
    expect(who(index, { any: ["Buyers", "Clients"] })).toEqual(["Ana", "Bo"]);
  });

  test("that was left out does not let its people back in", () => {
    const index = withTree(people(), treeWithout("Closed"));
    const filter = { all: ["Buyers"], without: ["Closed"] };
    expect(who(index, filter)).toEqual([]);
    expect(missingTagIds(index.tree, filterOf(filter))).toEqual([idOf("Closed")]);
  });

  test("shows on nobody, and has its people again if it is restored", () => {
    const deleted = withTree(people(), treeWithout("Buyers"));
    expect(tagsOfPerson(deleted, 2)).toEqual([]);
    expect(who(deleted, { untagged: true })).toEqual(["Cy", "Dee"]);
    expect(who(withTree(deleted, TREE), { all: ["Buyers"] })).toEqual(["Ana", "Cy"]);
  });
});

test.each([
  [{}, "Everyone"],
  [{ all: ["Buyers", "Clients>Hot"], without: ["Closed"] }, "In Buyers and Hot, not in Closed"],
  [{ any: ["Buyers", "Clients", "Closed"] }, "In Buyers, Clients or Closed"],
  [{ without: ["Buyers", "Closed"] }, "Not in Buyers or Closed"],
  [{ untagged: true }, "Untagged"],
  [{ any: ["Buyers"], untagged: true }, "In Buyers or untagged"],
  [{ all: ["Buyers"], without: ["Gone"] }, "In Buyers, not in a deleted tag"]
])("the filter %j reads as %j", (filter, sentence) => {
  expect(describeFilter(TREE, filterOf(filter))).toBe(sentence);
});

describe("the address of a filter", () => {
  test("gives the same filter back", () => {
    const filter = filterOf({ any: ["Buyers", "Clients"], without: ["Closed"], untagged: true });
    expect(filterFromParams(filterToParams(filter))).toEqual(filter);
    expect(filterFromParams(filterToParams(NO_FILTER))).toEqual(NO_FILTER);
  });

  test("may have spaces, repeats and capitals", () => {
    expect(filterFromParams({ tags: [" a, b,", "a"], match: "ANY" })).toEqual({
      ...NO_FILTER,
      tagIds: ["a", "b"],
      match: "any"
    });
  });

  test("matches nobody when it names no real tag", () => {
    expect(matchFilter(people(), filterFromParams({ tags: "mistyped" }))).toEqual([]);
  });
});
