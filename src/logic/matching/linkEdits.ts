import { contactTagId, type ContactTag } from "@protocol/records";
import { compareText } from "@/logic/ordering";
import { liveTagId, type TagTree } from "@/logic/tags/tagTree";
import type { Entries, RecordDraft } from "@/types/recordEdits";
import { cardOfLink, cardsInJoin, makeContactKey, type Card } from "./cards";
import type { Matcher } from "./matcher";
import type { Entry } from "./people";

type LinkDraft = RecordDraft<"contactTags">;

export interface TagChange {
  add?: readonly string[];
  remove?: readonly string[];
}

export const asDeleted = (link: ContactTag) => ({ ...link, deleted: true, parked: undefined });

/** The tag that a link stands for. A parked link counts only while that tag is in the tree. */
export function tagOfLink(tree: TagTree, link: ContactTag, countParked = true) {
  if (!link.deleted) return tree.forwards.get(link.tagId) ?? link.tagId;
  return countParked && link.parked ? liveTagId(tree, link.tagId) : undefined;
}

export function tagsOfEntry(tree: TagTree, { people }: Entry): string[] {
  const tagIds: string[] = [];
  const hasMerges = tree.forwards.size > 0;
  for (let next = 0; next < people.length; next++) {
    const { links, isSure } = people[next]!;
    for (let at = 0; at < links.length; at++) {
      const link = links[at]!;
      const tagId = hasMerges || link.deleted ? tagOfLink(tree, link, isSure) : link.tagId;
      if (tagId !== undefined && !tagIds.includes(tagId)) tagIds.push(tagId);
    }
  }
  return tagIds;
}

function newLink(tagId: string, deviceId: string, card: Card, sole?: boolean): LinkDraft {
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
  const isRemoved = (tagId = "") => remove.includes(tagId) && !add.includes(tagId);
  const removed = (remove.length > 0 ? entry.people : [])
    .flatMap((person) => person.links.filter((link) => isRemoved(tagOfLink(tree, link))))
    .map(asDeleted);
  const lacking = add.filter((tagId) => !entry.tagIds?.includes(tagId));
  if (lacking.length === 0) return removed;

  const card = matcher.cardOf(entry);
  const isNamesake = (other: Entry) => matcher.digestOf(other) === entry.digest;
  const sole =
    card.number !== "" &&
    (matcher.near(card.number).entries.length === 1 ||
      matcher.entriesWith(card.number).every(isNamesake));
  const added = lacking.map((tagId) => {
    const link = newLink(tagId, entry.contact.deviceContactId, card, sole);
    const stored = links.find(link)?.record;
    const isTaken = stored && !entry.people.some((one) => one.isSure && one.links.includes(stored));
    return isTaken ? underOwnKey(link) : link;
  });
  return [...removed, ...added];
}

/** A contact of another name who is joined to this one, and the edit that takes the join back. */
export function findSharing({ entryWithId, digestOf }: Matcher, contactId: string) {
  const entry = entryWithId(contactId);
  const isOther = (one: Entry) => entry && digestOf(one) !== digestOf(entry);
  const person = entry?.people.find(({ isSure, shownOn }) => isSure && shownOn.some(isOther));
  const [newest] = (person?.joins ?? [])
    .filter(({ id }) => new Set(cardsInJoin(id).map(({ name }) => name)).size > 1)
    .sort((a, b) => compareText(b.updatedAt, a.updatedAt));
  const other = person?.shownOn.find(isOther)?.contact;
  return newest && other && { other, edits: { joins: [{ id: newest.id, deleted: true }] } };
}
