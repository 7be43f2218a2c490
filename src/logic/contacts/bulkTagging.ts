import type { Tag } from "@protocol/records";
import { withId } from "@/logic/withId";
import type { RecordDraft, Ruling } from "@/types/recordEdits";
import { countOf } from "../counting";
import { tagsOfPerson, type TagIndex } from "../filter/tagIndex";
import { quoted } from "../tags/tagNames";
import { createTag } from "../tags/tagRules";
import { buildTagTree, tagLabel, type TagTree } from "../tags/tagTree";

export interface NewTag {
  id: string;
  name: string;
  now: string;
}

/** What the user has chosen so far. It is saved together, so that one Undo takes all of it back. */
export interface TagChanges {
  add: readonly string[];
  remove: readonly string[];
  created: readonly NewTag[];
}

type Coverage = boolean | "mixed";

export const NO_TAG_CHANGES: TagChanges = { add: [], remove: [], created: [] };

/** How many of these people have each tag itself, rather than one inside it. */
export function countHolders(index: TagIndex, contactIds: readonly string[]): Map<string, number> {
  const holders = new Map<string, number>();
  for (const contactId of contactIds) {
    const position = index.directory.positionOf.get(contactId);
    if (position === undefined) continue;
    for (const id of tagsOfPerson(index, position)) holders.set(id, (holders.get(id) ?? 0) + 1);
  }
  return holders;
}

export function coverageOf(holders: number, people: number): Coverage {
  return holders > 0 && (holders === people || "mixed");
}

export function coverageAfter(changes: TagChanges, tagId: string, now: Coverage): Coverage {
  return changes.add.includes(tagId) || (!changes.remove.includes(tagId) && now);
}

/** A tag that some have goes to all, then to none, then back to how it was. */
export function cycleTag(changes: TagChanges, tagId: string, now: Coverage): TagChanges {
  const shown = coverageAfter(changes, tagId, now);
  const next = shown === true ? false : shown === false && now === "mixed" ? now : true;
  const listed = (ids: readonly string[], wanted: boolean) =>
    withId(ids, tagId, next === wanted && next !== now);
  return { ...changes, add: listed(changes.add, true), remove: listed(changes.remove, false) };
}

/** The tree as it will be with these top-level tags, and the edits that make it so. */
export function withNewTags(tree: TagTree, created: readonly NewTag[]): Ruling<{ tree: TagTree }> {
  const drafts: RecordDraft<"tags">[] = [];
  let grown = tree;
  for (const tag of created) {
    const ruling = createTag(grown, { ...tag, parentId: null });
    if (!ruling.ok) return ruling;
    const tags = new Map<string, Tag>(grown.order.map((node) => [node.id, node.tag]));
    for (const draft of ruling.edits.tags ?? []) {
      drafts.push(draft);
      tags.set(draft.id, { ...draft, userId: "", updatedAt: tag.now });
    }
    grown = buildTagTree([...tags.values()]);
  }
  return { ok: true, edits: { tags: drafts }, tree: grown };
}

/** "Added “VIP” to 12 people." */
export function describeTagChanges(tree: TagTree, changes: TagChanges, who: string): string {
  const name = ([first = "", ...more]: readonly string[]) =>
    more.length === 0 ? quoted(tagLabel(tree, first)) : countOf(more.length + 1, "tag");
  const { add, remove } = changes;
  if (add.length > 0 && remove.length > 0) {
    return `Added ${name(add)} and removed ${name(remove)} for ${who}.`;
  }
  if (add.length > 0) return `Added ${name(add)} to ${who}.`;
  if (remove.length > 0) return `Removed ${name(remove)} from ${who}.`;
  return `Created ${name(changes.created.map((tag) => tag.id))}.`;
}
