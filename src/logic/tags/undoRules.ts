import type { RecordKind, RecordOf, Tag } from "@protocol/records";
import { nameKey } from "@protocol/text";
import type { Entries, RecordEdits } from "@/types/recordEdits";
import { claimNumberedName, quoted } from "./tagNames";
import { buildTagTree, childrenOf, type TagTree } from "./tagTree";
import { cycleCuts, hasOwnName, keysInUse } from "./treeEdits";

export interface UndoStep {
  /** What the action wrote. */
  made: RecordEdits;
  /** The same records as they were; one that did not exist yet counts as deleted. */
  previous: RecordEdits;
  /** The live tags just before, which tell old repairs from trouble that undoing would cause. */
  tagsBefore: readonly Tag[];
}

interface CurrentRecords {
  entries<Kind extends RecordKind>(kind: Kind): Entries<Kind>;
  live<Kind extends RecordKind>(kind: Kind): RecordOf<Kind>[];
}

/** The fields of each kind, grouped where one means nothing without the other. */
const UNDONE_TOGETHER: { [Kind in RecordKind]: (keyof RecordOf<Kind>)[][] } = {
  tags: [["deleted"], ["name"], ["parentId", "sortIndex"]],
  contactTags: [["deleted"], ["nameHint"]],
  categories: [["deleted"], ["name"], ["sortIndex"]],
  templates: [["deleted"], ["title"], ["body"], ["categoryId", "sortIndex"]]
};

/**
 * Takes back what the action changed and nothing else, so edits made since, here or on another
 * phone, stay. `notes` tells the user wherever that kept things from being exactly as they were.
 */
export function planUndo(
  step: UndoStep,
  records: CurrentRecords
): { edits: RecordEdits; notes: string[] } {
  const notes: string[] = [];
  const links = takeBack("contactTags", step, records);
  const noteKept = ({ name }: Tag) =>
    notes.push(`${quoted(name)} has been changed since, and stays as it is.`);
  const tags = new Map(takeBack("tags", step, records, noteKept).map((tag) => [tag.id, tag]));

  keepTagsInUse(tags, links, records, notes);
  if (tags.size > 0) {
    const others = records.live("tags").filter((tag) => !tags.has(tag.id));
    const treeWith = () => buildTagTree([...others, ...tags.values()].filter(isLive));
    const [tree, before] = [treeWith(), buildTagTree(step.tagsBefore)];
    const reshaped = liftStrays(tags, tree, before, notes);
    renameClashes(tags, reshaped ? treeWith() : tree, before, notes);
  }

  const hasTag = (id: string) => isLive(tags.get(id) ?? records.entries("tags").get(id)?.record);
  const edits: RecordEdits = {
    tags: [...tags.values()],
    contactTags: links.filter((link) => link.deleted || hasTag(link.tagId)),
    categories: takeBack("categories", step, records),
    templates: takeBack("templates", step, records)
  };
  if (edits.contactTags?.length !== links.length) notes.push("A tag has been deleted since.");
  return { edits, notes };
}

function isLive(record: { deleted: boolean } | undefined): boolean {
  return record !== undefined && !record.deleted;
}

function takeBack<Kind extends RecordKind>(
  kind: Kind,
  step: UndoStep,
  records: CurrentRecords,
  onKept?: (record: RecordOf<Kind>) => void
) {
  type Item = RecordOf<Kind>;
  const listed = (edits: RecordEdits) => (edits[kind] ?? []) as readonly unknown[] as Item[];
  const made = new Map(listed(step.made).map((record) => [record.id, record]));
  const groups: (keyof Item)[][] = UNDONE_TOGETHER[kind];

  return listed(step.previous).flatMap((before) => {
    const after = made.get(before.id)!;
    const current = records.entries(kind).get(before.id)?.record ?? { ...after, deleted: true };
    const differs = (from: Item) => (field: keyof Item) => from[field] !== after[field];
    const changed = groups.filter((group) => group.some(differs(before)));
    const undone = changed.filter((group) => !group.some(differs(current)));

    const restored = { ...current };
    for (const field of undone.flat()) restored[field] = before[field];
    if (undone.length > 0 && (isLive(current) || isLive(restored))) return [restored];
    if (changed.length > 0) onKept?.(current);
    return [];
  });
}

/** A tag that the action created stays if it has since been given people or children. */
function keepTagsInUse(
  tags: Map<string, Tag>,
  links: readonly { id: string }[],
  records: CurrentRecords,
  notes: string[]
): void {
  const going = [...tags.values()].filter((tag) => tag.deleted);
  if (going.length === 0) return;
  const undoneLinks = new Set(links.map((link) => link.id));
  const inUse = new Set([
    ...records.live("contactTags").flatMap((link) => (undoneLinks.has(link.id) ? [] : link.tagId)),
    ...records.live("tags").flatMap((tag) => (tags.has(tag.id) ? [] : tag.parentId))
  ]);
  for (const tag of going.filter(({ id }) => inUse.has(id))) {
    tags.delete(tag.id);
    notes.push(`${quoted(tag.name)} stays, because it has been used since.`);
  }
}

/** Sends to the top level each restored tag whose parent is now gone, or is now inside it. */
function liftStrays(tags: Map<string, Tag>, tree: TagTree, before: TagTree, notes: string[]) {
  const lift = (tag: Tag, reason: string) => {
    tags.set(tag.id, { ...tag, parentId: null });
    notes.push(`${quoted(tag.name)} is at the top level, because ${reason}.`);
  };
  const noteCount = notes.length;

  for (const { id, tag } of tree.roots) {
    const lostParent = tag.parentId !== null && !tree.nodes.has(tag.parentId);
    if (lostParent && tags.has(id) && before.nodes.get(id)?.parentId === tag.parentId) {
      lift(tag, "the tag it was in has been deleted");
    }
  }
  const oldCuts = new Set(cycleCuts(before).map((node) => node.id));
  for (const cut of cycleCuts(tree).filter((node) => !oldCuts.has(node.id))) {
    let member = cut;
    do member = tree.nodes.get(member.tag.parentId!)!;
    while (member !== cut && !tags.has(member.id));
    if (tags.has(member.id)) lift(member.tag, "the tag it was in is now inside it");
  }
  return notes.length > noteCount;
}

/** Numbers each restored tag whose name has been taken since. */
function renameClashes(tags: Map<string, Tag>, tree: TagTree, before: TagTree, notes: string[]) {
  const takenByParent = new Map<string | null, Set<string>>();
  for (const node of tree.order) {
    if (hasOwnName(node) || before.nodes.get(node.id)?.name === node.name) continue;
    const siblings = childrenOf(tree, node.parentId);
    const key = nameKey(node.tag.name);
    const { id, tag } = tags.has(node.id) ? node : siblings.find((other) => other.key === key)!;
    if (tags.get(id) !== tag) continue;

    const others = siblings.filter((other) => other !== node);
    const taken = takenByParent.get(node.parentId) ?? keysInUse(others);
    takenByParent.set(node.parentId, taken);
    const name = claimNumberedName(tag.name, taken);
    tags.set(id, { ...tag, name });
    notes.push(`${quoted(tag.name)} is now ${quoted(name)}, because its name has been taken.`);
  }
}
