import type { TagTree } from "@/logic/tags/tagTree";
import type { TagFilter } from "@/types/tagFilter";
import { emptyPeopleSet, type PeopleSet, type TagIndex } from "./tagIndex";

export function isEmptyFilter({ tagIds, withoutIds, untagged }: TagFilter): boolean {
  return tagIds.length === 0 && withoutIds.length === 0 && !untagged;
}

/** The filter's tags, included or left out, that are no longer in the tree. */
export function missingTagIds(tree: TagTree, filter: TagFilter): string[] {
  return [...filter.tagIds, ...filter.withoutIds].filter((tagId) => !tree.nodes.has(tagId));
}

/**
 * The positions of the people who match, in A–Z order. A deleted tag never widens the result: if
 * it was included it holds nobody, and if it was left out, nobody is known to be outside it.
 */
export function matchFilter(index: TagIndex, filter: TagFilter): readonly number[] {
  if (filter.withoutIds.some((tagId) => !index.subtrees.has(tagId))) return [];

  const peopleIn = (tagId: string) =>
    index.subtrees.get(tagId)?.people ?? emptyPeopleSet(index.directory);
  const conditions = filter.tagIds.map(peopleIn);
  if (filter.untagged) conditions.push(everyone(index).difference(index.tagged));

  const [first, ...others] = conditions;
  const matches = first?.clone() ?? everyone(index);
  for (const people of others) {
    if (filter.match === "all") matches.intersection(people);
    else matches.union(people);
  }
  for (const tagId of filter.withoutIds) matches.difference(peopleIn(tagId));
  return matches.array();
}

function everyone({ directory }: TagIndex): PeopleSet {
  const people = emptyPeopleSet(directory);
  people.addRange(0, directory.contacts.length);
  return people;
}
