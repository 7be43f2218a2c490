import type { Tag } from "@protocol/records";
import { nameKey } from "@protocol/text";
import { groupBy } from "@/logic/groupBy";
import { bySortIndex, compareText } from "@/logic/ordering";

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
}

interface GrowingNode extends TagNode {
  children: GrowingNode[];
}

const PATH_SEPARATOR = " › ";
const LONGEST_LABEL_PATH = 6;

// An edit replaces only the records it touches, so rebuilding the tree folds only those names.
const storedKeys = new WeakMap<Tag, string>();
const namesakesByTree = new WeakMap<TagTree, Map<string, TagNode[]>>();
const labels = new WeakMap<TagNode, string>();

/**
 * Reads live tags as a tree. Edits merged from several phones can leave a cycle, a missing parent
 * or same-named siblings; each is repaired the same way whatever the order of `tags`.
 */
export function buildTagTree(tags: readonly Tag[]): TagTree {
  const nodes = new Map<string, GrowingNode>();
  for (const tag of tags) nodes.set(tag.id, nodeFor(tag));
  breakCycles(nodes);

  const roots: GrowingNode[] = [];
  for (const node of nodes.values()) {
    const parent = parentIn(nodes, node);
    if (!parent) node.parentId = null;
    (parent?.children ?? roots).push(node);
  }

  const order: GrowingNode[] = [];
  const waiting: GrowingNode[] = [];
  const enter = (siblings: GrowingNode[], depth: number) => {
    if (siblings.length > 1) numberNamesakes(siblings.sort((a, b) => bySortIndex(a.tag, b.tag)));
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
  return { nodes, order, roots };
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

/** By creation, so that a rename or a move never changes which of two tags is the older. */
function byAge(a: TagNode, b: TagNode): number {
  return compareText(a.tag.createdAt, b.tag.createdAt) || compareText(a.id, b.id);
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
      if (byAge(member, oldest) < 0) oldest = member;
    }
    oldest.parentId = null;
  }
}

function numberNamesakes(siblings: readonly TagNode[]): void {
  const taken = new Set(siblings.map((node) => node.key));
  if (taken.size === siblings.length) return;

  const lastNumbers = new Map<string, number>();
  for (const node of [...siblings].sort(byAge)) {
    const storedKey = node.key;
    let number = (lastNumbers.get(storedKey) ?? 0) + 1;
    if (number > 1) {
      while (taken.has(`${storedKey} (${number})`)) number++;
      node.name = `${node.name} (${number})`;
      node.key = `${storedKey} (${number})`;
      taken.add(node.key);
    }
    lastNumbers.set(storedKey, number);
  }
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
  let rivals = namesakesOf(tree, node).filter((other) => other !== node);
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

function namesakesOf(tree: TagTree, node: TagNode): readonly TagNode[] {
  let namesakes = namesakesByTree.get(tree);
  if (!namesakes) namesakesByTree.set(tree, (namesakes = groupBy(tree.order, ({ key }) => [key])));
  return namesakes.get(node.key) ?? [];
}
