import type { Tag } from "@protocol/records";
import { nameKey } from "@protocol/text";
import { groupBy } from "@/logic/groupBy";
import { bySortIndex } from "@/logic/ordering";
import type { RecordDraft } from "@/types/recordEdits";
import { byAge, traceMerges } from "./tagMerges";
import { numberedName } from "./tagNames";

export interface TagNode {
  id: string;
  /** The stored record. Its name and parent differ from the node's where the tree was repaired. */
  tag: Tag;
  name: string;
  /** `nameKey` of the name; no two siblings have the same. */
  key: string;
  parentId: string | null;
  children: readonly TagNode[];
  /** 0 at the top level. */
  depth: number;
  /** The subtree, this tag first, is `order.slice(index, end)`. */
  index: number;
  end: number;
}

export interface TagTree {
  nodes: ReadonlyMap<string, TagNode>;
  /** Depth first, as the fully opened tree reads. */
  order: readonly TagNode[];
  roots: readonly TagNode[];
  /** From each merged tag's id to the live tag that now stands for it. */
  forwards: ReadonlyMap<string, string>;
  /** Tags shown as "Name (2)" because sync gave them an older sibling's name. */
  clashes: readonly TagNode[];
  /** What the tree was built from. */
  records: readonly Tag[];
}

interface GrowingNode extends TagNode {
  children: GrowingNode[];
}

export const PATH_SEPARATOR = " › ";
const LONGEST_LABEL_PATH = 6;

// An edit replaces only the records it touches, so rebuilding the tree folds only those names.
const storedKeys = new WeakMap<Tag, string>();
const namesakesByTree = new WeakMap<TagTree, Map<string, TagNode[]>>();
const labels = new WeakMap<TagNode, string>();

/**
 * Reads tag records, deleted ones included, as a tree. Edits from several phones can leave a cycle,
 * a missing parent or same-named siblings; each is repaired the same way whatever their order.
 */
export function buildTagTree(records: readonly Tag[]): TagTree {
  const nodes = new Map<string, GrowingNode>();
  const merged = new Map<string, Tag>();
  for (const tag of records) {
    if (!tag.deleted) nodes.set(tag.id, nodeFor(tag));
    else if (tag.mergedInto) merged.set(tag.id, tag);
  }
  const forwards = forwardMerged(nodes, merged);
  breakCycles(nodes);

  const roots: GrowingNode[] = [];
  for (const node of nodes.values()) {
    const parent = parentIn(nodes, node);
    if (!parent) node.parentId = null;
    (parent?.children ?? roots).push(node);
  }

  const order: GrowingNode[] = [];
  const clashes: TagNode[] = [];
  const waiting: GrowingNode[] = [];
  const enter = (siblings: GrowingNode[], depth: number) => {
    if (siblings.length > 1) {
      siblings.sort((a, b) => bySortIndex(a.tag, b.tag));
      clashes.push(...numberNamesakes(siblings));
    }
    for (let at = siblings.length - 1; at >= 0; at--) {
      siblings[at]!.depth = depth;
      waiting.push(siblings[at]!);
    }
  };
  enter(roots, 0);
  for (let node = waiting.pop(); node; node = waiting.pop()) {
    node.index = order.push(node) - 1;
    if (node.children.length > 0) enter(node.children, node.depth + 1);
  }
  for (let at = order.length - 1; at >= 0; at--) {
    const node = order[at]!;
    node.end = node.children[node.children.length - 1]?.end ?? at + 1;
  }
  return { nodes, order, roots, forwards, clashes, records };
}

/** The tree as it will be once these tags are stored. */
export function treeWith(tree: TagTree, drafts: readonly RecordDraft<"tags">[]): TagTree {
  if (drafts.length === 0) return tree;
  const records = new Map(tree.records.map((tag) => [tag.id, tag]));
  for (const draft of drafts) records.set(draft.id, { userId: "", updatedAt: "", ...draft });
  return buildTagTree([...records.values()]);
}

/** The live tag that an id stands for: itself, or what it was merged into. Undefined if deleted. */
export function liveTagId(tree: TagTree, id: string): string | undefined {
  return tree.nodes.has(id) ? id : tree.forwards.get(id);
}

function nodeFor(tag: Tag): GrowingNode {
  let key = storedKeys.get(tag);
  if (key === undefined) storedKeys.set(tag, (key = nameKey(tag.name)));
  const { id, name, parentId } = tag;
  return { id, tag, name, key, parentId, children: [], depth: 0, index: 0, end: 0 };
}

function parentIn<Node extends TagNode>(nodes: ReadonlyMap<string, Node>, node: TagNode) {
  return node.parentId === null ? undefined : nodes.get(node.parentId);
}

/** Also moves into the target any tag that another phone put inside a merged one. */
function forwardMerged(nodes: Map<string, GrowingNode>, merged: ReadonlyMap<string, Tag>) {
  const { ends, revived } = traceMerges(merged);
  for (const tag of revived) nodes.set(tag.id, nodeFor(tag));
  const forwards = new Map([...ends].filter(([id, end]) => id !== end && nodes.has(end)));
  if (forwards.size > 0) {
    for (const node of nodes.values()) {
      if (node.parentId !== null) node.parentId = forwards.get(node.parentId) ?? node.parentId;
    }
  }
  return forwards;
}

function breakCycles(nodes: ReadonlyMap<string, GrowingNode>): void {
  const reachedFrom = new Map<TagNode, TagNode>();
  for (const start of nodes.values()) {
    let node: GrowingNode | undefined = start;
    while (node && !reachedFrom.has(node)) {
      reachedFrom.set(node, start);
      node = parentIn(nodes, node);
    }
    if (!node || reachedFrom.get(node) !== start) continue;

    let oldest = node;
    for (let member = parentIn(nodes, node)!; member !== node; member = parentIn(nodes, member)!) {
      if (byAge(member.tag, oldest.tag) < 0) oldest = member;
    }
    oldest.parentId = null;
  }
}

/** Renames all but the oldest of each name, and returns those it renamed. */
function numberNamesakes(siblings: readonly TagNode[]): TagNode[] {
  const taken = new Set(siblings.map((node) => node.key));
  if (taken.size === siblings.length) return [];

  const renamed: TagNode[] = [];
  const lastNumbers = new Map<string, number>();
  for (const node of [...siblings].sort((a, b) => byAge(a.tag, b.tag))) {
    const storedKey = node.key;
    let number = (lastNumbers.get(storedKey) ?? 0) + 1;
    if (number > 1) {
      while (taken.has(nameKey(numberedName(node.name, number)))) number++;
      node.name = numberedName(node.name, number);
      node.key = nameKey(node.name);
      taken.add(node.key);
      renamed.push(node);
    }
    lastNumbers.set(storedKey, number);
  }
  return renamed;
}

/** Undefined for the top level, and for a tag that is gone. */
export function nodeOf(tree: TagTree, id: string | null): TagNode | undefined {
  return id === null ? undefined : tree.nodes.get(id);
}

export function parentOf(tree: TagTree, node: TagNode): TagNode | undefined {
  return parentIn(tree.nodes, node);
}

/** The top-level tags when `parentId` is null. */
export function childrenOf(tree: TagTree, parentId: string | null): readonly TagNode[] {
  return parentId === null ? tree.roots : (tree.nodes.get(parentId)?.children ?? []);
}

/** The tag and everything inside it. */
export function subtreeOf(tree: TagTree, node: TagNode): readonly TagNode[] {
  return tree.order.slice(node.index, node.end);
}

/** Also true of the tag itself. */
export function isWithin(node: TagNode, ancestor: TagNode): boolean {
  return node.index >= ancestor.index && node.index < ancestor.end;
}

/** Nearest first. */
export function ancestorsOf(tree: TagTree, node: TagNode): TagNode[] {
  const ancestors: TagNode[] = [];
  for (let above = parentOf(tree, node); above; above = parentOf(tree, above)) {
    ancestors.push(above);
  }
  return ancestors;
}

/** The tag's name, after as much of its path as tells it from others of that name. */
export function tagLabel(tree: TagTree, id: string): string {
  const node = tree.nodes.get(id);
  if (!node) return "Deleted tag";
  let label = labels.get(node);
  if (label === undefined) labels.set(node, (label = shortestLabel(tree, node)));
  return label;
}

function shortestLabel(tree: TagTree, node: TagNode): string {
  const path = [node.name];
  let rivals = tagsNamed(tree, node.key).filter((other) => other !== node);
  for (let above = parentOf(tree, node); above && rivals.length > 0;) {
    if (path.length === LONGEST_LABEL_PATH) {
      return `${["…", ...path].join(PATH_SEPARATOR)} (level ${node.depth + 1})`;
    }
    const { key, name } = above;
    path.unshift(name);
    rivals = rivals.flatMap((rival) => parentOf(tree, rival) ?? []).filter((up) => up.key === key);
    above = parentOf(tree, above);
  }
  return path.join(PATH_SEPARATOR);
}

/** Every tag, at any depth, whose name has this `nameKey`. */
export function tagsNamed(tree: TagTree, wanted: string): readonly TagNode[] {
  let namesakes = namesakesByTree.get(tree);
  if (!namesakes) namesakesByTree.set(tree, (namesakes = groupBy(tree.order, ({ key }) => [key])));
  return namesakes.get(wanted) ?? [];
}
