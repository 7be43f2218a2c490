import { cleanName, nameKey } from "@protocol/text";
import { placeAmong } from "@/logic/ordering";
import { nameProblem, quoted } from "./tagNames";
import { childrenOf, isWithin, nodeOf, treeWith, type TagNode, type TagTree } from "./tagTree";
import {
  siblingsBesides,
  TAG_IS_GONE,
  treeEdits,
  type RuleResult,
  type TagDraft
} from "./treeEdits";

export interface Place {
  parentId: string | null;
  /** Among the parent's other children. Last when left out. */
  position?: number;
}

interface NewTag {
  id: string;
  name: string;
  parentId: string | null;
  now: string;
}

export function createTag(tree: TagTree, { id, name, parentId, now }: NewTag): RuleResult {
  const problem = nameProblem(name);
  if (problem) return { ok: false, message: problem };
  const draft = {
    id,
    name: cleanName(name),
    parentId,
    sortIndex: 0,
    createdAt: now,
    deleted: false
  };
  return put(tree, draft, { parentId });
}

/** Changes the name, the parent or both. A tag that keeps its parent keeps its place. */
export function editTag(
  tree: TagTree,
  id: string,
  { name, parentId }: { name: string; parentId: string | null }
): RuleResult {
  const node = tree.nodes.get(id);
  if (!node) return TAG_IS_GONE;
  const staysPut = parentId === node.parentId;
  if (staysPut && cleanName(name) === node.name) return { ok: true, edits: {} };

  const problem = nameProblem(name);
  if (problem) return { ok: false, message: problem };
  const draft = { ...node.tag, name: cleanName(name) };
  if (!staysPut) return put(tree, draft, { parentId });
  const message = nameRefusal(tree, draft, parentId);
  return message ? { ok: false, message } : { ok: true, edits: treeEdits(tree, [draft]) };
}

/** The subtree goes with the tag. */
export function moveTag(tree: TagTree, id: string, place: Place): RuleResult {
  const node = tree.nodes.get(id);
  if (!node) return TAG_IS_GONE;
  // "VIP (2)" keeps its number wherever it goes.
  const name = place.parentId === node.parentId ? node.tag.name : node.name;
  return put(tree, { ...node.tag, name }, place);
}

/** Runs a rule on the tree as it will be with the `created` tags, and stores those with its edits. */
export function afterCreating<Extra>(
  tree: TagTree,
  created: readonly TagDraft[],
  rule: (grown: TagTree) => RuleResult<Extra>
): RuleResult<Extra> {
  const result = rule(treeWith(tree, created));
  if (!result.ok) return result;
  return {
    ...result,
    edits: { ...result.edits, tags: [...created, ...(result.edits.tags ?? [])] }
  };
}

/** Why the tag can't go inside `parentId`, if it can't. */
export function placeRefusal(tree: TagTree, tag: TagDraft, parentId: string | null) {
  const node = tree.nodes.get(tag.id);
  const parent = nodeOf(tree, parentId);
  if (parentId !== null && !parent) return "The tag it was to go inside has been deleted.";
  if (node && parent === node) return `${quoted(node.name)} can't go inside itself.`;
  if (node && parent && isWithin(parent, node)) {
    return `${quoted(node.name)} can't go inside ${quoted(parent.name)}, which is inside it.`;
  }
  return node?.parentId === parentId ? undefined : nameRefusal(tree, tag, parentId);
}

/** Where the tag stands now. */
export function placeOf(tree: TagTree, node: TagNode): Required<Place> {
  return { parentId: node.parentId, position: childrenOf(tree, node.parentId).indexOf(node) };
}

function put(tree: TagTree, tag: TagDraft, { parentId, position }: Place): RuleResult {
  const message = placeRefusal(tree, tag, parentId);
  if (message) return { ok: false, message };
  const siblings: TagDraft[] = siblingsBesides(tree, parentId, tag.id).map((node) => node.tag);
  const at = Math.max(0, Math.min(position ?? siblings.length, siblings.length));
  return { ok: true, edits: treeEdits(tree, placeAmong(siblings, [{ ...tag, parentId }], at)) };
}

function nameRefusal(tree: TagTree, tag: TagDraft, parentId: string | null): string | undefined {
  const key = nameKey(tag.name);
  const namesake = childrenOf(tree, parentId).find(
    (node) => node.key === key && node.id !== tag.id
  );
  if (!namesake) return undefined;
  const parent = nodeOf(tree, parentId);
  const where = parent ? `inside ${quoted(parent.name)}` : "at the top level";
  return `There is already a tag named ${quoted(namesake.name)} ${where}.`;
}
