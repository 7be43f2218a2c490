import { RECORD_KINDS, type RecordKind, type RecordOf, type Tag } from "@protocol/records";
import { isKept } from "@/logic/matching/cards";
import type { Entries, RecordEdits } from "@/types/recordEdits";
import { claimNumberedName, quoted } from "./tagNames";
import { childrenOf, liveTagId, tagLabel, treeWith, type TagTree } from "./tagTree";
import { cycleCuts, keysInUse, namesakeOf } from "./treeEdits";

export interface UndoStep {
  /** What the change wrote. */
  made: RecordEdits;
  /** The same records as they were; one that did not exist yet counts as deleted. */
  previous: RecordEdits;
  /** Tells repairs that were already there from trouble that undoing would cause. */
  treeBefore: TagTree;
}

interface CurrentRecords {
  entries<Kind extends RecordKind>(kind: Kind): Entries<Kind>;
  live<Kind extends RecordKind>(kind: Kind): RecordOf<Kind>[];
}

/** The fields of each kind, grouped where one means nothing without the other. */
const UNDONE_TOGETHER: { [Kind in RecordKind]: (keyof RecordOf<Kind>)[][] } = {
  tags: [["deleted", "mergedInto"], ["name"], ["parentId", "sortIndex"]],
  contactTags: [
    ["deleted", "parked"],
    ["nameHint", "sole"]
  ],
  categories: [["deleted"], ["name"], ["sortIndex"]],
  templates: [["deleted"], ["title"], ["body"], ["categoryId", "sortIndex"]],
  joins: [["deleted"]],
  doNotText: [["deleted"]]
};

/** What Undo needs to know about `made`. Call it before those edits are stored. */
export function undoStepFor(made: RecordEdits, records: CurrentRecords, tree: TagTree): UndoStep {
  const previous = RECORD_KINDS.map((kind) => [
    kind,
    listed(made, kind).map(
      (draft) =>
        records.entries(kind).get(draft.id)?.record ?? {
          ...draft,
          deleted: true,
          parked: undefined
        }
    )
  ]);
  return { made, previous: Object.fromEntries(previous), treeBefore: tree };
}

/**
 * Takes back what the change wrote and nothing else, so edits made since, here or on another
 * phone, stay. `notes` tells the user wherever that kept things from being exactly as they were.
 */
export function planUndo(
  step: UndoStep,
  records: CurrentRecords,
  treeNow: TagTree
): { edits: RecordEdits; notes: string[] } {
  const notes: string[] = [];
  const noteKept = (name: string) =>
    notes.push(`${quoted(name)} has been changed since, and stays as it is.`);
  const links = takeBack("contactTags", step, records);
  const restored = takeBack("tags", step, records, (tag) => noteKept(tag.name));
  const tags = new Map(restored.map((tag) => [tag.id, tag]));

  keepTagsInUse(tags, links, records, notes);
  let tree = treeWith(treeNow, [...tags.values()]);
  if (tags.size > 0) {
    followMergedParents(tags, tree);
    const isReshaped = liftStrays(tags, tree, step.treeBefore, notes);
    if (isReshaped) tree = treeWith(treeNow, [...tags.values()]);
    renameClashes(tags, tree, step.treeBefore, notes);
  }

  notes.push(...mergeNotes(step, records, tree));
  const contactTags = links.filter((link) => link.deleted || liveTagId(tree, link.tagId));
  if (contactTags.length !== links.length) notes.push("A tag has been deleted since.");
  const edits: Required<RecordEdits> = {
    tags: [...tags.values()],
    contactTags,
    categories: takeBack("categories", step, records, (category) => noteKept(category.name)),
    templates: takeBack("templates", step, records, (template) => noteKept(template.title)),
    joins: takeBack("joins", step, records),
    doNotText: takeBack("doNotText", step, records)
  };
  return { edits, notes };
}

function listed<Kind extends RecordKind>(edits: RecordEdits, kind: Kind) {
  return (edits[kind] ?? []) as readonly unknown[] as readonly RecordOf<Kind>[];
}

function takeBack<Kind extends RecordKind>(
  kind: Kind,
  step: UndoStep,
  records: CurrentRecords,
  onKept?: (record: RecordOf<Kind>) => void
) {
  type Item = RecordOf<Kind>;
  const made = new Map(listed(step.made, kind).map((record) => [record.id, record]));
  const groups: (keyof Item)[][] = UNDONE_TOGETHER[kind];

  return listed(step.previous, kind).flatMap((before) => {
    const after = made.get(before.id)!;
    const current = records.entries(kind).get(before.id)?.record ?? { ...after, deleted: true };
    // An optional flag may come back from storage as false or as absent.
    const differs = (from: Item) => (field: keyof Item) =>
      (from[field] ?? false) !== (after[field] ?? false);
    const changed = groups.filter((group) => group.some(differs(before)));
    const undone = changed.filter((group) => !group.some(differs(current)));

    const restored = { ...current };
    for (const field of undone.flat()) restored[field] = before[field];
    if (undone.length > 0 && (isKept(current) || isKept(restored))) return [restored];
    if (changed.length > 0) onKept?.(current);
    return [];
  });
}

/** A tag that the change created stays if it has since been given people or children. */
function keepTagsInUse(
  tags: Map<string, Tag>,
  links: readonly { id: string }[],
  records: CurrentRecords,
  notes: string[]
): void {
  const isGoing = (tag: Tag | undefined): tag is Tag => Boolean(tag?.deleted && !tag.mergedInto);
  if (![...tags.values()].some(isGoing)) return;
  const undoneLinks = new Set(links.map((link) => link.id));
  const usedIds = new Set([
    ...records.live("contactTags").flatMap((link) => (undoneLinks.has(link.id) ? [] : link.tagId)),
    ...records.live("tags").flatMap((tag) => (tags.has(tag.id) ? [] : (tag.parentId ?? [])))
  ]);
  for (const id of usedIds) {
    const tag = tags.get(id);
    if (!isGoing(tag)) continue;
    tags.delete(id);
    notes.push(`${quoted(tag.name)} stays, because it has been used since.`);
    // The loop reaches this too, so a path that was created together stays together.
    if (tag.parentId !== null) usedIds.add(tag.parentId);
  }
}

/** A merge since the change has copied its links to another tag, where Undo leaves them. */
function mergeNotes({ made }: UndoStep, records: CurrentRecords, tree: TagTree): string[] {
  const mergedIds = (made.contactTags ?? [])
    .filter(({ tagId }) => tree.forwards.has(tagId))
    .filter(({ id, deleted }) => !deleted && records.entries("contactTags").get(id)?.record.deleted)
    .map(({ tagId }) => tagId);
  return [...new Set(mergedIds)].map((id) => {
    const source = quoted(records.entries("tags").get(id)?.record.name ?? "");
    const target = quoted(tagLabel(tree, tree.forwards.get(id)!));
    return `${source} has since been merged into ${target}, and its people stay there.`;
  });
}

function followMergedParents(tags: Map<string, Tag>, tree: TagTree): void {
  for (const tag of tags.values()) {
    const parentId = tag.parentId && tree.forwards.get(tag.parentId);
    if (parentId) tags.set(tag.id, { ...tag, parentId });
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
    const lostParent = tag.parentId !== null && !liveTagId(tree, tag.parentId);
    if (lostParent && tags.has(id) && before.nodes.get(id)?.parentId === tag.parentId) {
      lift(tag, "the tag it was in has been deleted");
    }
  }
  const oldCuts = new Set(cycleCuts(before).map((node) => node.id));
  for (const cut of cycleCuts(tree).filter((node) => !oldCuts.has(node.id))) {
    let member = cut;
    do member = tree.nodes.get(liveTagId(tree, member.tag.parentId!)!)!;
    while (member !== cut && !tags.has(member.id));
    if (tags.has(member.id)) lift(member.tag, "the tag it was in is now inside it");
  }
  return notes.length > noteCount;
}

/** Numbers each restored tag whose name has been taken since. */
function renameClashes(tags: Map<string, Tag>, tree: TagTree, before: TagTree, notes: string[]) {
  const takenByParent = new Map<string | null, Set<string>>();
  for (const node of tree.clashes) {
    if (before.nodes.get(node.id)?.name === node.name) continue;
    const siblings = childrenOf(tree, node.parentId);
    const { id, tag } = tags.has(node.id) ? node : namesakeOf(tree, node);
    if (tags.get(id)?.name !== tag.name) continue;

    const others = siblings.filter((other) => other !== node);
    const taken = takenByParent.get(node.parentId) ?? keysInUse(others);
    takenByParent.set(node.parentId, taken);
    const name = claimNumberedName(tag.name, taken);
    tags.set(id, { ...tag, name });
    notes.push(`${quoted(tag.name)} is now ${quoted(name)}, because its name has been taken.`);
  }
}
