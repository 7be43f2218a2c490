import type { ContactTag } from "@protocol/records";
import { numberMap } from "@/logic/numbers/sameNumber";
import { compareText } from "@/logic/ordering";
import { isWithin, liveTagId, type TagTree } from "@/logic/tags/tagTree";
import type { TagFilter } from "@/types/tagFilter";
import type { Card } from "./cards";
import { tagOfLink } from "./linkEdits";
import type { Matcher } from "./matcher";
import type { Person } from "./people";

/** Someone who has tags in the account, and no contact on this phone to show them. */
export interface NotFoundPerson {
  card: Card;
  numbers: string[];
  /** In the tree's order. */
  tagIds: string[];
  links: ContactTag[];
}

export function listNotFound({ people }: Matcher, tree: TagTree, deleted: readonly Person[]) {
  const nodeOf = (link: ContactTag) => tree.nodes.get(tagOfLink(tree, link) ?? "") ?? [];
  return people
    .filter((person) => !person.isSure && !deleted.includes(person))
    .flatMap(({ cards, links: all, shownOn }): NotFoundPerson | [] => {
      // A guess shows no parked links, so those are listed for the user to confirm.
      const isGuessed = shownOn.length > 0;
      const links = all.filter(
        (link) => (isGuessed ? link.deleted : !link.deleted) && tagOfLink(tree, link)
      );
      const nodes = [...new Set(links.flatMap(nodeOf))].sort((a, b) => a.index - b.index);
      if (nodes.length === 0) return [];
      const numbers = [...new Set(cards.map(({ number }) => number).filter(Boolean))];
      return { card: cards[0]!, numbers, tagIds: nodes.map(({ id }) => id), links };
    })
    .sort((a, b) => compareText(a.card.number, b.card.number));
}

function isUnder(tree: TagTree, tagId: string, aboveId: string): boolean {
  const [node, above] = [tree.nodes.get(tagId), tree.nodes.get(liveTagId(tree, aboveId) ?? "")];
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
  for (const { cards, links, shownOn } of reasons.size > 0 ? matcher.people : []) {
    const reason = links.map((link) => reasons.get(tagOfLink(tree, link))).find(Boolean);
    if (!reason) continue;
    for (const number of [...cards.map((c) => c.number), ...shownOn.flatMap((e) => e.numbers)]) {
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
