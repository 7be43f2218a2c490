import { quoted } from "@/logic/tags/tagNames";
import { readPath, type DraftTags } from "@/logic/tags/tagPaths";
import {
  isWithin,
  liveTagId,
  nodeOf,
  subtreeOf,
  tagLabel,
  treeWith,
  type TagNode,
  type TagTree
} from "@/logic/tags/tagTree";
import type { TagDraft } from "@/logic/tags/treeEdits";
import { searchTree } from "@/logic/tags/treeRows";

/** What the user has chosen so far. It is saved together, so that one Undo takes all of it back. */
export interface TagChanges {
  add: readonly string[];
  remove: readonly string[];
  /** Tags typed in the sheet, which are not stored yet. */
  created: readonly TagDraft[];
}

/** The ids of the tags that each selected person has. */
export type TagsOfPeople = readonly (readonly string[])[];

/** How many of the selected people have a tag itself, and how many are in it or in one inside it. */
export interface Holders {
  direct: number;
  within: number;
}

type Coverage = boolean | "mixed";

export const NO_TAG_CHANGES: TagChanges = { add: [], remove: [], created: [] };

export function hasTagChanges({ add, remove }: TagChanges): boolean {
  return add.length + remove.length > 0;
}

/** Has an entry only for tags that find somebody. */
export function countHolders(tree: TagTree, people: TagsOfPeople): Map<string, Holders> {
  const holders = new Map<string, Holders & { lastPerson: number }>();
  people.forEach((tagIds, person) => {
    for (const tagId of tagIds) {
      for (let node = nodeOf(tree, tagId); node; node = nodeOf(tree, node.parentId)) {
        let counts = holders.get(node.id);
        if (!counts) holders.set(node.id, (counts = { direct: 0, within: 0, lastPerson: -1 }));
        if (node.id === tagId) counts.direct++;
        if (counts.lastPerson === person) break;
        counts.lastPerson = person;
        counts.within++;
      }
    }
  });
  return holders;
}

export function coverageOf(holders: Holders | undefined, peopleCount: number): Coverage {
  return holders !== undefined && (holders.direct === peopleCount || "mixed");
}

export function coverageAfter(changes: TagChanges, tagId: string, now: Coverage): Coverage {
  return changes.add.includes(tagId) || (!changes.remove.includes(tagId) && now);
}

/** A tag that some have goes to all, then to none, then back to how it was. */
export function cycleTag(changes: TagChanges, tagId: string, now: Coverage): TagChanges {
  const shown = coverageAfter(changes, tagId, now);
  const next = shown === true ? false : shown === false && now === "mixed" ? now : true;
  const listed = (ids: readonly string[], wanted: boolean) =>
    ids.filter((id) => id !== tagId).concat(next === wanted && next !== now ? tagId : []);
  return { ...changes, add: listed(changes.add, true), remove: listed(changes.remove, false) };
}

/** Adds the last of a path's new tags. */
export function withNewPath(changes: TagChanges, tags: readonly TagDraft[]): TagChanges {
  const created = [...changes.created, ...tags];
  return { ...changes, created, add: [...changes.add, tags.at(-1)!.id] };
}

/**
 * What saving should make of text that was typed but never tapped. It is not `isSure` when the text
 * may have been only a search. Undefined if there is nothing to add.
 */
export function readTypedTag(
  tree: TagTree,
  changes: TagChanges,
  text: string,
  isTicked: (tagId: string) => boolean,
  draftTags: DraftTags
): { changes: TagChanges; isSure: boolean } | { problem: string } | undefined {
  const path = readPath(tree, text);
  if (!path || path.found.some(({ id }) => isTicked(id) || changes.remove.includes(id))) {
    return undefined;
  }
  if (path.problem) return { problem: path.problem };
  const [found, other] = path.found;
  if (other) {
    return {
      problem: `Several tags are named ${quoted(other.name)}. Tap one, or clear the search.`
    };
  }
  if (found) {
    const add = [...changes.add, found.id];
    return { changes: { ...changes, add }, isSure: !hasTagChanges(changes) };
  }
  const isSure = searchTree(tree, text)?.matches.size === 0;
  return { changes: withNewPath(changes, draftTags(tree, path)), isSure };
}

/** The new tags that are still wanted: those being added, and the levels above them. */
export function tagsToCreate({ add, created }: TagChanges): TagDraft[] {
  const wanted = new Set<string | null>(add);
  // A level always comes before the ones inside it.
  for (const tag of [...created].reverse()) if (wanted.has(tag.id)) wanted.add(tag.parentId);
  return created.filter((tag) => wanted.has(tag.id));
}

/** The changes in terms of today's tags, after any merge. Undefined if one to add was deleted. */
export function inLiveTags(tree: TagTree, changes: TagChanges): TagChanges | undefined {
  if (changes.add.some((id) => !liveTagId(tree, id))) return undefined;
  const live = (ids: readonly string[]) => [
    ...new Set(ids.flatMap((id) => liveTagId(tree, id) ?? []))
  ];
  const add = live(changes.add);
  return { ...changes, add, remove: live(changes.remove).filter((id) => !add.includes(id)) };
}

export interface Staying {
  /** The removed tags that would still find some of these people. */
  parentIds: string[];
  /** The tags inside them that keep those people there. */
  throughIds: string[];
  count: number;
}

/**
 * Who would still be in `removedIds` through tags inside them. Adding one of those in the same
 * save means moving people down a level, so that parent is passed over.
 */
export function whoStays(
  tree: TagTree,
  people: TagsOfPeople,
  { add, remove }: TagChanges,
  removedIds = remove
): Staying | undefined {
  const nodesOf = (ids: readonly string[]) => ids.flatMap((id) => tree.nodes.get(id) ?? []);
  const parents = nodesOf(removedIds).filter(
    (parent) => parent.children.length > 0 && !nodesOf(add).some((node) => isWithin(node, parent))
  );
  if (parents.length === 0) return undefined;

  const kept = new Set(parents.flatMap((parent) => subtreeOf(tree, parent)).map(({ id }) => id));
  for (const id of remove) kept.delete(id);
  const staying = people.filter((tagIds) => tagIds.some((id) => kept.has(id)));
  if (staying.length === 0) return undefined;

  const held = new Set(staying.flat());
  const through = nodesOf([...kept].filter((id) => held.has(id)));
  const hasStayers = (parent: TagNode) => through.some((node) => isWithin(node, parent));
  return {
    parentIds: parents.filter(hasStayers).map(({ id }) => id),
    throughIds: through.map(({ id }) => id),
    count: staying.length
  };
}

/** One person's tags as they will be after the changes, in the tree's order. */
export function labelsAfter(tree: TagTree, held: readonly string[], changes: TagChanges) {
  const grown = treeWith(tree, changes.created);
  return [...new Set([...held, ...changes.add])]
    .flatMap((id) => (changes.remove.includes(id) ? [] : (grown.nodes.get(id) ?? [])))
    .sort((a, b) => a.index - b.index)
    .map(({ id }) => ({ id, label: tagLabel(grown, id) }));
}
