import { contactTagId, type ContactTag } from "@protocol/records";
import { cardOfLink } from "@/logic/matching/cards";
import { asDeleted, underOwnKey } from "@/logic/matching/linkEdits";
import type { RecordDraft } from "@/types/recordEdits";
import { quoted } from "./tagNames";
import { placeOf } from "./tagRules";
import { isWithin, liveTagId, subtreeOf, type TagNode, type TagTree } from "./tagTree";
import {
  adopt,
  siblingsBesides,
  TAG_IS_GONE,
  treeEdits,
  type Renaming,
  type RuleResult,
  type TagDraft
} from "./treeEdits";

type LinkDraft = RecordDraft<"contactTags">;

export type ChildrenFate = "moveUp" | "delete";

// `links` is every live or parked link, found on this phone or not, so other phones lose nothing.

/** Its links are parked, so that its people return if another phone's later edit revives it. */
export function deleteTag(
  tree: TagTree,
  links: readonly ContactTag[],
  id: string,
  children: ChildrenFate,
  keepsPeopleInParent = false
): RuleResult<{ renamings: Renaming[] }> {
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
  const parked = links
    .filter((link) => !link.deleted && goingIds.has(link.tagId))
    .map((link) => ({ ...link, deleted: true, parked: true }));
  const heirId = keepsPeopleInParent ? node.parentId : null;
  const kept = copyLinks(tree, links, (tagId) => (goingIds.has(tagId) ? heirId : null));
  const edits = {
    ...treeEdits(tree, [...going.map(({ tag }) => ({ ...tag, deleted: true })), ...drafts]),
    contactTags: [...kept, ...parked]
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
): RuleResult<MergeOutcome> {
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
    drafts.push({ ...from.tag, deleted: true, mergedInto: into.id });
    drafts.push(...adopt(into.id, residents, moved).drafts);
  }

  const copies = copyLinks(tree, links, (tagId) => heirs.get(tagId));
  const originals = links.filter((link) => heirs.has(link.tagId)).map(asDeleted);
  const edits = { ...treeEdits(tree, drafts), contactTags: [...copies, ...originals] };
  return { ok: true, edits, joinedCount: pairs.length - 1, movedCount };
}

/**
 * Each link again, for its tag's heir. A link that the heir already has is written afresh, since
 * another phone may be deleting it in a merge the other way. A parked link never replaces a live one.
 */
function copyLinks(
  tree: TagTree,
  links: readonly ContactTag[],
  heirOf: (tagId: string) => string | null | undefined
): LinkDraft[] {
  const stored = new Map(links.map((link) => [link.id, link]));
  const copies = new Map<string, LinkDraft>();
  for (const link of links) {
    const tagId = heirOf(liveTagId(tree, link.tagId) ?? link.tagId);
    if (!tagId) continue;
    let copy: LinkDraft = { ...link, id: contactTagId(tagId, link.contactKey), tagId };
    const holderOf = ({ id }: LinkDraft) => copies.get(id) ?? stored.get(id);
    if (isSomeoneElse(holderOf(copy), copy)) copy = underOwnKey(copy);
    const holder = holderOf(copy);
    copies.set(copy.id, holder && !holder.deleted ? holder : copy);
  }
  return [...copies.values()];
}

/** Phones reuse ids, so two people who share a number can have the same key. */
function isSomeoneElse(a: LinkDraft | undefined, b: LinkDraft) {
  return Boolean(a?.nameHint && b.nameHint && cardOfLink(a).name !== cardOfLink(b).name);
}
