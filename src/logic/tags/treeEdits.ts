import { nameKey } from "@protocol/text";
import { placeAmong } from "@/logic/ordering";
import type { RecordDraft, RecordEdits } from "@/types/recordEdits";
import { claimNumberedName } from "./tagNames";
import { childrenOf, liveTagId, treeWith, type TagNode, type TagTree } from "./tagTree";

export type TagDraft = RecordDraft<"tags">;

/** What a rule answers: the edits to make, or why not, in words for the user. */
export type RuleResult<Extra = unknown> =
  ({ ok: true; edits: RecordEdits } & Extra) | { ok: false; message: string };

export interface Renaming {
  from: string;
  to: string;
}

export const TAG_IS_GONE = { ok: false, message: "That tag has been deleted." } as const;

export function siblingsBesides(tree: TagTree, parentId: string | null, id: string): TagNode[] {
  return childrenOf(tree, parentId).filter((node) => node.id !== id);
}

/** Tags that show at the top level only because the repair cut their cycle there. */
export function cycleCuts(tree: TagTree): TagNode[] {
  return tree.roots.filter(({ tag }) => tag.parentId !== null && liveTagId(tree, tag.parentId));
}

/**
 * Every change to the tree leaves through here. It also stores the repairs that the change would
 * upset: where a cycle was cut, or a tag would jump back to its stored parent, and the number in
 * "VIP (2)", or that tag would be renamed unannounced when the other "VIP" goes.
 */
export function treeEdits(tree: TagTree, drafts: readonly TagDraft[]): RecordEdits {
  const byId = new Map<string, TagDraft>(drafts.map((draft) => [draft.id, draft]));
  for (const { id, tag } of cycleCuts(tree)) {
    const draft = byId.get(id) ?? tag;
    if (draft.parentId === tag.parentId && !draft.deleted)
      byId.set(id, { ...draft, parentId: null });
  }
  keepNumbers(tree, byId);
  return { tags: [...byId.values()] };
}

/** Stores the shown name of each numbered tag that the drafts would rename in passing. */
function keepNumbers(tree: TagTree, drafts: Map<string, TagDraft>): void {
  if (tree.clashes.length === 0) return;
  const { nodes } = treeWith(tree, [...drafts.values()]);
  const upset = tree.clashes.filter(({ id, tag, name }) => {
    const after = nodes.get(id);
    return after?.tag.name === tag.name && after.name !== name;
  });
  for (const { id, tag, name } of upset) drafts.set(id, { ...(drafts.get(id) ?? tag), name });
  // Keeping one number can free a lower one for another tag.
  if (upset.length > 0) keepNumbers(tree, drafts);
}

/** The older sibling whose name a numbered tag shares. */
export function namesakeOf(tree: TagTree, clash: TagNode): TagNode {
  const key = nameKey(clash.tag.name);
  return childrenOf(tree, clash.parentId).find((node) => node.key === key)!;
}

/** Puts `moved` among `siblings` inside `parentId`, numbering any whose name is in use there. */
export function adopt(
  parentId: string | null,
  siblings: readonly TagNode[],
  moved: readonly TagNode[],
  position?: number
): { drafts: TagDraft[]; renamings: Renaming[] } {
  if (moved.length === 0) return { drafts: [], renamings: [] };
  const inUse = keysInUse(siblings);
  const taken = new Set([...inUse, ...moved.filter(hasOwnName).map((node) => node.key)]);
  const renamings: Renaming[] = [];

  const arrivals = moved.map((node) => {
    if (hasOwnName(node) && !inUse.has(node.key)) return { ...node.tag, parentId };
    const name = claimNumberedName(node.tag.name, taken);
    if (name !== node.name) renamings.push({ from: node.name, to: name });
    return { ...node.tag, parentId, name };
  });
  const settled = siblings.map((node) => node.tag);
  return { drafts: placeAmong(settled, arrivals, position), renamings };
}

/** Every name that these tags are shown or stored under. */
export function keysInUse(nodes: readonly TagNode[]): Set<string> {
  const keys = new Set<string>();
  for (const node of nodes) {
    keys.add(node.key);
    if (!hasOwnName(node)) keys.add(nameKey(node.tag.name));
  }
  return keys;
}

/** False for a tag that the repair shows as "Name (2)". */
function hasOwnName(node: TagNode): boolean {
  return node.name === node.tag.name;
}
