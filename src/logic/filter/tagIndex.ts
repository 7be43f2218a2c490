import { TypedFastBitSet } from "typedfastbitset";
import { nodeOf, type TagNode, type TagTree } from "@/logic/tags/tagTree";
import type { Directory } from "@/types/contact";

/** One bit for each position in the directory. */
export type PeopleSet = TypedFastBitSet;

/** The people in a tag or inside it. They are counted when first asked for. */
class Subtree {
  private counted: number | undefined;
  readonly people: PeopleSet;

  constructor(people: PeopleSet) {
    this.people = people;
  }

  get count(): number {
    return (this.counted ??= this.people.size());
  }

  flip(position: number) {
    this.people.flip(position);
    if (this.counted !== undefined) this.counted += this.people.has(position) ? 1 : -1;
  }
}

/**
 * Who is in each tag's subtree. An update changes the collections in place and returns a new
 * index around them, so use only the newest one.
 */
export interface TagIndex {
  readonly tree: TagTree;
  readonly directory: Directory;
  /** These two keep tags that are not in the tree, which may yet arrive or be restored. */
  readonly tagsByPerson: (readonly string[] | undefined)[];
  readonly peopleByTag: Map<string, PeopleSet>;
  readonly subtrees: Map<string, Subtree>;
  /** Everyone with a tag that is in the tree. */
  readonly tagged: PeopleSet;
}

export function emptyPeopleSet(directory: Directory): PeopleSet {
  return new TypedFastBitSet(undefined, new Uint32Array(Math.ceil(directory.contacts.length / 32)));
}

export function buildTagIndex(
  tree: TagTree,
  directory: Directory,
  tagsByPerson: (readonly string[] | undefined)[]
): TagIndex {
  const index: TagIndex = {
    tree,
    directory,
    tagsByPerson,
    peopleByTag: new Map(),
    subtrees: new Map(),
    tagged: emptyPeopleSet(directory)
  };
  tagsByPerson.forEach((tagIds, position) => {
    tagIds?.forEach((tagId) => ensureDirectPeople(index, tagId).add(position));
  });
  gatherSubtrees(index, tree.order);
  return { ...index, tagged: everyoneTagged(index) };
}

/** Replaces some people's tags, touching only those tags and their ancestors. */
export function withPeopleTags(
  index: TagIndex,
  changes: Iterable<readonly [position: number, tagIds: readonly string[]]>
): TagIndex {
  for (const [position, tagIds] of changes) {
    const before = index.tagsByPerson[position] ?? [];
    // A lost tag may share ancestors with a kept one, so after a loss all are put back afresh.
    const kept = before.every((tagId) => tagIds.includes(tagId)) ? before : [];
    if (kept !== before) for (const tagId of before) setMembership(index, position, tagId, false);
    for (const tagId of tagIds) {
      if (!kept.includes(tagId)) setMembership(index, position, tagId, true);
    }
    index.tagged.remove(position);
    if (tagIds.some((tagId) => index.tree.nodes.has(tagId))) index.tagged.add(position);
    index.tagsByPerson[position] = tagIds;
  }
  return { ...index };
}

/** Follows a change of the tree, gathering again only the subtrees that gained or lost a tag. */
export function withTree(index: TagIndex, tree: TagTree): TagIndex {
  const stale = new Set<TagNode>();
  const markUpwards = (tagId: string | null) => {
    let node = nodeOf(tree, tagId);
    for (; node && !stale.has(node); node = nodeOf(tree, node.parentId)) stale.add(node);
  };

  let hasSameTags = tree.order.length === index.tree.order.length;
  for (const before of index.tree.order) {
    const after = tree.nodes.get(before.id);
    if (after?.parentId === before.parentId) continue;
    markUpwards(before.parentId);
    if (after) markUpwards(after.parentId);
    else {
      index.subtrees.delete(before.id);
      hasSameTags = false;
    }
  }
  if (!hasSameTags) {
    for (const { id } of tree.order) if (!index.subtrees.has(id)) markUpwards(id);
  }

  const next = { ...index, tree };
  gatherSubtrees(next, [...stale].sort(inTreeOrder));
  return hasSameTags ? next : { ...next, tagged: everyoneTagged(next) };
}

/** The tags put on this person, in the tree's order, without their ancestors. */
export function tagsOfPerson(index: TagIndex, position: number): readonly string[] {
  return (index.tagsByPerson[position] ?? [])
    .flatMap((tagId) => index.tree.nodes.get(tagId) ?? [])
    .sort(inTreeOrder)
    .map((node) => node.id);
}

/** The number of distinct people in each tag's subtree. */
export function countMembers(index: TagIndex): ReadonlyMap<string, number> {
  const counts = new Map<string, number>();
  index.subtrees.forEach(({ count }, tagId) => counts.set(tagId, count));
  return counts;
}

function inTreeOrder(a: TagNode, b: TagNode): number {
  return a.index - b.index;
}

function ensureDirectPeople(index: TagIndex, tagId: string): PeopleSet {
  let people = index.peopleByTag.get(tagId);
  if (!people) index.peopleByTag.set(tagId, (people = emptyPeopleSet(index.directory)));
  return people;
}

/** Taking someone out also takes them out of the ancestors, whatever other tags they have. */
function setMembership(index: TagIndex, position: number, tagId: string, isMember: boolean) {
  const direct = ensureDirectPeople(index, tagId);
  if (direct.has(position) !== isMember) direct.flip(position);
  for (let node = nodeOf(index.tree, tagId); node; node = nodeOf(index.tree, node.parentId)) {
    const subtree = index.subtrees.get(node.id);
    if (!subtree || subtree.people.has(position) === isMember) return;
    subtree.flip(position);
  }
}

function addSubtrees(index: TagIndex, people: PeopleSet, nodes: readonly TagNode[]): PeopleSet {
  for (const { id } of nodes) {
    const subtree = index.subtrees.get(id);
    if (subtree) people.union(subtree.people);
  }
  return people;
}

/** `nodes` are in the tree's order, so going backwards meets children before their parents. */
function gatherSubtrees(index: TagIndex, nodes: readonly TagNode[]) {
  for (const { id, children } of [...nodes].reverse()) {
    const people = addSubtrees(index, ensureDirectPeople(index, id).clone(), children);
    index.subtrees.set(id, new Subtree(people));
  }
}

function everyoneTagged(index: TagIndex): PeopleSet {
  return addSubtrees(index, emptyPeopleSet(index.directory), index.tree.roots);
}
