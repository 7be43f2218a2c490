import { contactTagId, type ContactTag, type Join, type Tag } from "@protocol/records";
import { compareText } from "@/logic/ordering";
import { traceMerges } from "@/logic/tags/tagMerges";
import { liveTagId, type TagTree } from "@/logic/tags/tagTree";
import type { Entries, RecordDraft } from "@/types/recordEdits";
import type { Entry, SyncedCard } from "./cardFile";
import { cardOfLink, cardsInJoin, makeContactKey, type Card } from "./cards";
import type { Matcher } from "./matcher";

type LinkDraft = RecordDraft<"contactTags">;

export interface TagChange {
  add?: readonly string[];
  remove?: readonly string[];
}

export const asDeleted = (link: ContactTag): LinkDraft => ({
  ...link,
  deleted: true,
  parked: undefined
});

/** The tag that a link stands for. A parked link counts only while that tag is in the tree. */
export function tagOfLink(tree: TagTree, link: ContactTag, countParked: boolean) {
  if (!link.deleted) return (tree.forwards.size > 0 && tree.forwards.get(link.tagId)) || link.tagId;
  return countParked && link.parked ? liveTagId(tree, link.tagId) : undefined;
}

export function tagsOfEntry(tree: TagTree, entry: Entry): string[] {
  const tagIds: string[] = [];
  for (let next = 0; next < entry.cards.length; next++) {
    const { links, isSure } = entry.cards[next] as SyncedCard;
    for (let at = 0; at < links.length; at++) {
      const tagId = tagOfLink(tree, links[at] as ContactTag, isSure);
      if (tagId !== undefined && !tagIds.includes(tagId)) tagIds.push(tagId);
    }
  }
  return tagIds;
}

function newLink(
  tagId: string,
  deviceId: string,
  card: Card,
  sole: boolean | undefined
): LinkDraft {
  const contactKey = makeContactKey(deviceId, card.number);
  const id = contactTagId(tagId, contactKey);
  return { id, tagId, contactKey, nameHint: card.name, sole: sole || undefined, deleted: false };
}

/** Phones reuse ids, so two people on one number can have one key. The second gets their name in it. */
export function underOwnKey(link: LinkDraft): LinkDraft {
  const card = cardOfLink(link);
  return newLink(link.tagId, `${card.deviceId}~${card.name}`, card, link.sole);
}

export function planTagging(
  { matcher, tree, links }: { matcher: Matcher; tree: TagTree; links: Entries<"contactTags"> },
  entry: Entry,
  { add = [], remove = [] }: TagChange
): LinkDraft[] {
  const shown = tagsOfEntry(tree, entry);
  const drafts = (remove.length > 0 ? entry.cards : [])
    .flatMap((card) => card.links)
    .filter((link) => {
      const tagId = tagOfLink(tree, link, true) ?? "";
      return remove.includes(tagId) && !add.includes(tagId);
    })
    .map(asDeleted);

  for (const tagId of add.filter((one) => !shown.includes(one))) {
    const card = matcher.cardOf(entry);
    const isNamesake = (other: Entry) => matcher.digestOf(other) === entry.digest;
    const isShared =
      !matcher.neighborsOfNumber(card.number).entries.every(isNamesake) &&
      !matcher.entriesWith(card.number).every(isNamesake);
    const sole = card.number !== "" && !isShared;
    const link = newLink(tagId, entry.contact.deviceContactId, card, sole);
    const stored = links.get(link.id)?.record;
    const isTaken = stored && !entry.cards.some((own) => own.isSure && own.links.includes(stored));
    drafts.push(isTaken ? underOwnKey(link) : link);
  }
  return drafts;
}

/** Revives parked links, and follows up links made on one phone while another removed their tag. */
export function planUpkeep(
  cards: readonly SyncedCard[],
  tree: TagTree,
  isTagDeleted: (tagId: string) => boolean
): LinkDraft[] {
  const drafts: LinkDraft[] = [];
  cards.forEach(({ links, isSure }) =>
    links.forEach((link) => {
      if (link.deleted) {
        if (tagOfLink(tree, link, isSure))
          drafts.push({ ...link, deleted: false, parked: undefined });
      } else if (!tree.nodes.has(link.tagId) && isTagDeleted(link.tagId)) {
        const tagId = liveTagId(tree, link.tagId);
        if (tagId) drafts.push({ ...link, id: contactTagId(tagId, link.contactKey), tagId });
        drafts.push({ ...link, deleted: true, parked: tagId ? undefined : true });
      }
    })
  );
  return drafts;
}

/** Brings back each tag that one phone deleted before another merged a tag into it. */
export function reviveMergeTargets({ records, forwards }: TagTree): RecordDraft<"tags">[] {
  const merged = records.filter((tag) => tag.deleted && tag.mergedInto);
  const stranded = merged.filter(({ id }) => !forwards.has(id));
  if (stranded.length === 0) return [];
  const { ends } = traceMerges(new Map(merged.map((tag) => [tag.id, tag])));
  const isWanted = ({ id, updatedAt }: Tag) =>
    stranded.some((tag) => ends.get(tag.id) === id && tag.updatedAt > updatedAt);
  return records
    .filter((tag) => tag.deleted && !tag.mergedInto && isWanted(tag))
    .map((tag) => ({ ...tag, deleted: false }));
}

/** A contact of another name who is joined to this one, and the edit that takes the join back. */
export function findSharing(matcher: Matcher, contactId: string, liveJoins: () => Join[]) {
  const entry = matcher.entryWithId(contactId);
  if (!entry) return undefined;
  const isOther = (one: Entry) => matcher.digestOf(one) !== matcher.digestOf(entry);
  const shared = entry.cards.filter((card) => card.isSure && card.shownOn.some(isOther));
  const other = shared[0]?.shownOn.find(isOther);
  if (!other) return undefined;
  const [newest] = liveJoins()
    .filter(({ id }) => {
      const [a, b] = cardsInJoin(id);
      return a && a.name !== b?.name && shared.some((card) => card === matcher.find(a));
    })
    .sort((a, b) => compareText(b.updatedAt, a.updatedAt));
  return newest && { other: other.contact, edits: { joins: [{ id: newest.id, deleted: true }] } };
}
