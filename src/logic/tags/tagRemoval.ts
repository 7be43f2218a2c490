import { contactTagId, type ContactTag } from "@protocol/records";
import type { RecordDraft, Ruling } from "@/types/recordEdits";
import { quoted } from "./tagNames";
import { placeOf } from "./tagRules";
import { isWithin, subtreeOf, type TagNode, type TagTree } from "./tagTree";
import {
  adopt,
  siblingsBesides,
  TAG_IS_GONE,
  treeEdits,
  type Renaming,
  type TagDraft
} from "./treeEdits";

export type ChildrenFate = "moveUp" | "delete";

// `links` is every live link, matched on this phone or not, so that other phones lose nothing.

export function deleteTag(
  tree: TagTree,
  links: readonly ContactTag[],
  id: string,
  children: ChildrenFate
): Ruling<{ renamings: Renaming[] }> {
  const node = tree.nodes.get(id);
  if (!node) return TAG_IS_GONE;

  const going = children === "delete" ? subtreeOf(tree, node) : [node];
  const goingIds = new Set(going.map((each) => each.id));
  const { drafts, renamings } = adopt(
    node.parentId,
    siblingsBesides(tree, node.parentId, id),
    children === "moveUp" ? node.children : [],
    placeOf(tree, node).position
  );
  const edits = {
    ...treeEdits(tree, [...going.map(({ tag }) => asDeleted(tag)), ...drafts]),
    contactTags: links.filter((link) => goingIds.has(link.tagId)).map(asDeleted)
  };
  return { ok: true, edits, renamings };
}

export interface MergeOutcome {
  /** Tags inside the source that joined a namesake. */
  joinedCount: number;
  /** Tags that moved across whole. */
  movedCount: number;
}

/** The source's people and children go to the target; same-named children merge in turn. */
export function mergeTag(
  tree: TagTree,
  links: readonly ContactTag[],
  sourceId: string,
  targetId: string
): Ruling<MergeOutcome> {
  const source = tree.nodes.get(sourceId);
  const target = tree.nodes.get(targetId);
  if (!source || !target) return TAG_IS_GONE;
  if (isWithin(target, source)) {
    const into = target === source ? "itself" : `${quoted(target.name)}, which is inside it`;
    return { ok: false, message: `${quoted(source.name)} can't be merged into ${into}.` };
  }

  const drafts: TagDraft[] = [];
  const heirs = new Map<string, string>();
  let movedCount = 0;
  const pairs: [TagNode, TagNode][] = [[source, target]];
  for (const [from, into] of pairs) {
    heirs.set(from.id, into.id);
    // The source may itself be among these, when it merges into a tag above it.
    const residents = siblingsBesides(tree, into.id, sourceId);
    const byKey = new Map(residents.map((node) => [node.key, node]));
    const moved: TagNode[] = [];
    for (const child of from.children) {
      const namesake = byKey.get(child.key);
      if (namesake) pairs.push([child, namesake]);
      else moved.push(child);
    }
    movedCount += moved.length;
    drafts.push(asDeleted(from.tag), ...adopt(into.id, residents, moved).drafts);
  }

  const edits = { ...treeEdits(tree, drafts), contactTags: passLinksOn(links, heirs) };
  return { ok: true, edits, joinedCount: pairs.length - 1, movedCount };
}

function passLinksOn(links: readonly ContactTag[], heirs: ReadonlyMap<string, string>) {
  const heirIds = new Set(heirs.values());
  const held = new Set(links.filter((link) => heirIds.has(link.tagId)).map((link) => link.id));
  const drafts: RecordDraft<"contactTags">[] = [];
  for (const link of links) {
    const tagId = heirs.get(link.tagId);
    if (tagId === undefined) continue;
    drafts.push(asDeleted(link));
    const id = contactTagId(tagId, link.contactKey);
    if (!held.has(id)) drafts.push({ ...link, id, tagId });
  }
  return drafts;
}

function asDeleted<Item extends { deleted: boolean }>(record: Item): Item {
  return { ...record, deleted: true };
}
