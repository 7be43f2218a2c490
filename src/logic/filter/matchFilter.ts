import { liveTagId, type TagTree } from "@/logic/tags/tagTree";
import type { TagFilter } from "@/types/tagFilter";
import { emptyPeopleSet, type PeopleSet, type TagIndex } from "./tagIndex";

export function isEmptyFilter({ tagIds, withoutIds, untagged }: TagFilter): boolean {
  return tagIds.length === 0 && withoutIds.length === 0 && !untagged;
}

/** The filter with each merged tag replaced by the one it went into. The same object if none was. */
export function followMerges(tree: TagTree, filter: TagFilter): TagFilter {
  const follow = (tagId: string) => liveTagId(tree, tagId) ?? tagId;
  const { tagIds, withoutIds } = filter;
  if ([...tagIds, ...withoutIds].every((tagId) => follow(tagId) === tagId)) return filter;
  return {
    ...filter,
    tagIds: [...new Set(tagIds.map(follow))],
    withoutIds: [...new Set(withoutIds.map(follow))]
  };
}

/** The filter's tags, included or left out, that have been deleted. */
export function missingTagIds(tree: TagTree, filter: TagFilter): string[] {
  return [...filter.tagIds, ...filter.withoutIds].filter((tagId) => !liveTagId(tree, tagId));
}

/** The positions of the people who match, in A–Z order. */
export function matchFilter(index: TagIndex, filter: TagFilter): readonly number[] {
  return peopleMatching(index, filter).array();
}

/**
 * A deleted tag never widens the result: if it was included it holds nobody, and if it was left
 * out, nobody is known to be outside it.
 */
export function peopleMatching(index: TagIndex, asked: TagFilter): PeopleSet {
  const filter = followMerges(index.tree, asked);
  const nobody = () => emptyPeopleSet(index.directory);
  if (filter.withoutIds.some((tagId) => !index.subtrees.has(tagId))) return nobody();

  const peopleIn = (tagId: string) => index.subtrees.get(tagId)?.people ?? nobody();
  const conditions = filter.tagIds.map(peopleIn);
  if (filter.untagged) conditions.push(everyone(index).difference(index.tagged));

  const [first, ...others] = conditions;
  const matches = first?.clone() ?? everyone(index);
  for (const people of others) {
    if (filter.match === "all") matches.intersection(people);
    else matches.union(people);
  }
  for (const tagId of filter.withoutIds) matches.difference(peopleIn(tagId));
  return matches;
}

/** How many people the filter gives, among those that a search `found` if there is one. */
export function countMatches(index: TagIndex, filter: TagFilter, found?: readonly number[]) {
  const people = peopleMatching(index, filter);
  return found ? found.filter((position) => people.has(position)).length : people.size();
}

/**
 * Whether the user has asked for some people rather than for the whole address book. A tag that
 * happens to hold everyone counts. "Untagged" before anyone is tagged does not.
 */
export function narrowsDown(index: TagIndex, filter: TagFilter): boolean {
  if (filter.tagIds.length > 0 && !filter.untagged) return true;
  return !isEmptyFilter(filter) && countMatches(index, filter) < index.directory.contacts.length;
}

function everyone({ directory }: TagIndex): PeopleSet {
  const people = emptyPeopleSet(directory);
  people.addRange(0, directory.contacts.length);
  return people;
}
