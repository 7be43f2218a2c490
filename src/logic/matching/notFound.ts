import type { ContactTag } from "@protocol/records";
import { numberMap } from "@/logic/numbers/sameNumber";
import { compareText } from "@/logic/ordering";
import { isWithin, liveTagId, type TagTree } from "@/logic/tags/tagTree";
import type { TagFilter } from "@/types/tagFilter";
import { personOf, type SyncedCard } from "./cardFile";
import type { Card } from "./cards";
import { tagOfLink } from "./linkEdits";
import type { Matcher } from "./matcher";

/** Someone who has tags in the account, and no contact on this phone to show them. */
export interface NotFoundPerson {
  card: Card;
  numbers: string[];
  /** In the tree's order. */
  tagIds: string[];
  links: ContactTag[];
}

/** A guess shows no parked links, so those are listed for the user to confirm. */
const isHiddenOn = (card: SyncedCard) => (link: ContactTag) =>
  card.shownOn.length > 0 ? link.parked : !link.deleted;

export function listNotFound(matcher: Matcher, tree: TagTree, deleted: readonly SyncedCard[]) {
  const listed = new Set(deleted);
  const people: NotFoundPerson[] = [];
  for (const card of matcher.cards.filter(
    (one) => !one.isSure && one.links.some(isHiddenOn(one))
  )) {
    if (listed.has(card)) continue;
    const person = personOf(card);
    person.forEach((one) => listed.add(one));
    const nodeOf = (link: ContactTag) => tree.nodes.get(tagOfLink(tree, link, true) ?? "") ?? [];

    const links = person.flatMap((one) => one.links).filter(isHiddenOn(card));
    const nodes = [...new Set(links.flatMap(nodeOf))].sort((a, b) => a.index - b.index);
    if (nodes.length === 0) continue;
    people.push({
      card: { number: card.number, name: card.name },
      numbers: [...new Set(person.map(({ number }) => number).filter(Boolean))],
      tagIds: nodes.map((node) => node.id),
      links: links.filter((link) => tagOfLink(tree, link, true))
    });
  }
  return people.sort((a, b) => compareText(a.card.number, b.card.number));
}

function isUnder(tree: TagTree, tagId: string | undefined, aboveId: string): boolean {
  const node = tree.nodes.get(tagId ?? "");
  const above = tree.nodes.get(liveTagId(tree, aboveId) ?? "");
  return node !== undefined && above !== undefined && isWithin(node, above);
}

/** How many of them the filter asks for by one of its tags. */
export function countMissed(people: readonly NotFoundPerson[], tree: TagTree, filter: TagFilter) {
  const { tagIds, withoutIds, match, untagged } = filter;
  if (tagIds.length === 0 || (untagged && match === "all")) return 0;
  return people.filter((person) => {
    const isIn = (aboveId: string) => person.tagIds.some((id) => isUnder(tree, id, aboveId));
    return (match === "all" ? tagIds.every(isIn) : tagIds.some(isIn)) && !withoutIds.some(isIn);
  }).length;
}

/** Gives the left-out tag, if any, of anyone who has or had a number, found on this phone or not. */
export function leftOutByNumber(matcher: Matcher, tree: TagTree, withoutIds: readonly string[]) {
  const reasons = new Map<string | undefined, string>();
  for (const withoutId of withoutIds) {
    for (const { id } of tree.order) if (isUnder(tree, id, withoutId)) reasons.set(id, withoutId);
  }
  const numbers = numberMap<string>();
  const asStored = new Map<string, string>();
  for (const card of reasons.size > 0 ? matcher.cards : []) {
    const link = card.links.find((one) => reasons.has(tagOfLink(tree, one, true)));
    const reason = link && reasons.get(tagOfLink(tree, link, true));
    if (!reason) continue;
    const synced = personOf(card).map(({ number }) => number);
    for (const number of [...synced, ...card.shownOn.flatMap((entry) => entry.numbers)]) {
      numbers.add(number, reason);
      asStored.set(number, reason);
    }
  }
  return (number: string): string | undefined =>
    asStored.size === 0
      ? undefined
      : (numbers.get(number)[0] ??
        asStored.get(matcher.readNumber(number)) ??
        asStored.get(number.slice(-7)));
}
