import type { Tag } from "@protocol/records";
import { foldText } from "@/logic/foldText";
import { LEVEL_BREAK } from "./tagPaths";
import { isWithin, parentOf, type TagNode, type TagTree } from "./tagTree";

export interface TreeRow {
  node: TagNode;
  /** Undefined when there is nothing inside to show. */
  open: boolean | undefined;
  /** Shown only because a search matches something inside it. */
  isContext: boolean;
}

interface TreeSearch {
  matches: ReadonlySet<TagNode>;
  /** Every tag with a match inside it. */
  ancestors: ReadonlySet<TagNode>;
}

interface RowOptions {
  isOpen: (node: TagNode) => boolean;
  search?: TreeSearch;
  /** Left out, with its subtree. */
  hidden?: TagNode;
}

/** Below this a search shows only a match's parent, or a deep match would be screens away. */
const FULL_PATH_DEPTH = 4;

const foldedNames = new WeakMap<Tag, string>();

function foldedName({ name, tag }: TagNode): string {
  if (name !== tag.name) return foldText(name);
  let folded = foldedNames.get(tag);
  if (folded === undefined) foldedNames.set(tag, (folded = foldText(name)));
  return folded;
}

/**
 * Tags whose name holds every word of the query. In a path such as "cli/hot", the earlier parts
 * must match tags above it, in order; "clients/" finds all that is inside. Undefined if blank.
 */
export function searchTree(tree: TagTree, query: string, hidden?: TagNode): TreeSearch | undefined {
  const levels = foldText(query)
    .split(LEVEL_BREAK)
    .map((level) => level.split(/\s+/).filter(Boolean))
    .filter((words, at, all) => words.length > 0 || at === all.length - 1);
  if (levels[0]!.length === 0) return undefined;

  const matches = new Set<TagNode>();
  const ancestors = new Set<TagNode>();
  // By depth: how many levels of the query the tags above have matched.
  const matchedAbove = [0];
  for (const node of tree.order) {
    let matched = matchedAbove[node.depth]!;
    const name = foldedName(node);
    for (const part of levels.length > 1 ? name.split(LEVEL_BREAK) : [name]) {
      if (levels[matched]?.every((word) => part.includes(word))) matched++;
    }
    matchedAbove[node.depth + 1] = Math.min(matched, levels.length - 1);
    if (matched < levels.length || (hidden && isWithin(node, hidden))) continue;
    matches.add(node);
    for (let up = parentOf(tree, node); up && !ancestors.has(up); up = parentOf(tree, up)) {
      ancestors.add(up);
    }
  }
  return { matches, ancestors };
}

/** The rows on show, top to bottom. Closed subtrees are stepped over, so they cost nothing. */
export function visibleRows(tree: TagTree, { isOpen, search, hidden }: RowOptions): TreeRow[] {
  const rows: TreeRow[] = [];
  for (let node = tree.order[0]; node;) {
    const shown: boolean = node !== hidden && (!search || survives(tree, node, search));
    const hasRows: boolean = node.children.length > (hidden?.parentId === node.id ? 1 : 0);
    const open: boolean | undefined = shown && hasRows ? isOpen(node) : undefined;
    const isContext =
      search !== undefined && search.ancestors.has(node) && !search.matches.has(node);
    const isSkipped =
      isContext &&
      open &&
      node.depth >= FULL_PATH_DEPTH &&
      !node.children.some((child) => search.matches.has(child));
    if (shown && !isSkipped) rows.push({ node, open, isContext });
    node = tree.order[open ? node.index + 1 : node.end];
  }
  return rows;
}

/** A search thins out only the levels that lead to a match; a match opens to all its children. */
function survives(tree: TagTree, node: TagNode, { matches, ancestors }: TreeSearch): boolean {
  const parent = parentOf(tree, node);
  return (
    matches.has(node) || ancestors.has(node) || (parent !== undefined && !ancestors.has(parent))
  );
}
