import { cleanName, nameKey } from "@protocol/text";
import { placeAmong } from "@/logic/ordering";
import { nameProblem, quoted } from "./tagNames";
import {
  childrenOf,
  PATH_SEPARATOR,
  tagLabel,
  tagsNamed,
  type TagNode,
  type TagTree
} from "./tagTree";
import type { TagDraft } from "./treeEdits";

/** A slash, or the mark that the app itself shows between levels. */
export const LEVEL_BREAK = /[/›]/;

/** What typed text such as "Clients/Hot" means in a tree. */
export interface TagPath {
  /** The tags that it names. Several if it doesn't start at the top level and fits more than one. */
  found: readonly TagNode[];
  /** The levels that don't exist yet, outermost first. Empty if anything was found. */
  newNames: readonly string[];
  /** Where the first new level goes. Undefined for the top level. */
  parent?: TagNode;
  /** Why the new levels can't be made. */
  problem?: string;
}

/**
 * Reuses every level that exists. A path starts at the top level if it can, or else at a deeper tag
 * of its first name; a leading slash always means the top level. Undefined for blank text.
 */
export function readPath(tree: TagTree, text: string): TagPath | undefined {
  const names = text
    .split(LEVEL_BREAK)
    .map(cleanName)
    .filter((name) => nameKey(name) !== "");
  if (names.length === 0) return undefined;
  const keys = names.map(nameKey);

  let { nodes, used } = deepestMatches(tree.roots, keys);
  if (used < keys.length && text.trim().search(LEVEL_BREAK) !== 0) {
    const namesakes = tagsNamed(tree, nameKey(text));
    if (namesakes.length > 0) return { found: namesakes, newNames: [] };
    if (used === 0) {
      const deeper = deepestMatches(tree.order, keys);
      if (deeper.used === keys.length || deeper.nodes.length === 1) ({ nodes, used } = deeper);
    }
  }
  if (used === keys.length) return { found: nodes, newNames: [] };

  const newNames = names.slice(used);
  const problem = newNames.map(nameProblem).find(Boolean);
  return { found: [], newNames, parent: nodes[0], problem };
}

/** The tags that use up the most `keys`, going down from `starts`. A name with a slash uses several. */
function deepestMatches(starts: readonly TagNode[], keys: readonly string[]) {
  const matching = (nodes: readonly TagNode[], from: number) =>
    nodes.flatMap((node) => {
      if (from === keys.length || !node.key.startsWith(keys[from]!)) return [];
      const parts = node.key.split(LEVEL_BREAK);
      const fits = parts.every((part, at) => part.trim() === keys[from + at]);
      return fits ? { node, used: from + parts.length } : [];
    });

  const matches = matching(starts, 0);
  for (const { node, used } of matches) matches.push(...matching(node.children, used));
  const used = matches.reduce((most, match) => Math.max(most, match.used), 0);
  return { used, nodes: matches.filter((match) => match.used === used).map(({ node }) => node) };
}

/** `draftPath`, with ids and the time supplied. */
export type DraftTags = (tree: TagTree, path: TagPath) => TagDraft[];

/** The records of a path's new levels. The last is the tag that the path names. */
export function draftPath(
  tree: TagTree,
  { parent, newNames }: TagPath,
  newId: () => string,
  createdAt: string
): TagDraft[] {
  let parentId = parent?.id ?? null;
  return newNames.map((name) => {
    const tag = { id: newId(), name, parentId, sortIndex: 0, createdAt, deleted: false };
    const last = childrenOf(tree, parentId).slice(-1);
    const siblings: TagDraft[] = last.map((node) => node.tag);
    parentId = tag.id;
    return placeAmong(siblings, [tag]).at(-1)!;
  });
}

/** "“Hot” inside “Clients”", and which of the levels above it are new as well. */
export function describeNewPath(tree: TagTree, { parent, newNames }: TagPath) {
  const name = quoted(newNames.at(-1)!);
  const newAbove = newNames.slice(0, -1);
  const above = parent ? [tagLabel(tree, parent.id), ...newAbove] : newAbove;
  const verb = newAbove.length === 1 ? "is" : "are";
  return {
    what: above.length > 0 ? `${name} inside ${quoted(above.join(PATH_SEPARATOR))}` : name,
    alsoNew: newAbove.length > 0 ? `${newAbove.map(quoted).join(", ")} ${verb} new too` : undefined
  };
}
