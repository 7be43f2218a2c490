import type { ContactTag, Join } from "@protocol/records";
import type { Contact } from "@/types/contact";
import { cardOfLink, cardsInJoin, isAlike, lastDigits, type Card } from "./cards";

/** A contact in this phone's address book. */
export interface Entry {
  contact: Contact;
  /** The one that keys a new link comes first. */
  numbers: string[];
  /** Of the name. Made on first use, since a start needs few of them. */
  digest: string | undefined;
  /** Its row in the table of seen contacts, once that has been made. */
  seenAs: string | undefined;
  /** The cards whose tags it shows. */
  cards: readonly SyncedCard[];
  /** Those tags, as the tag index last had them. */
  tagIds: readonly string[] | undefined;
}

/** A card that a link or a join names. */
export interface SyncedCard extends Card {
  deviceId: string | undefined;
  neighbors: Neighbors;
  links: readonly ContactTag[];
  joined: readonly SyncedCard[];
  joinedAt: string;
  shownOn: readonly Entry[];
  /** False if it is shown on a guess, or nowhere. */
  isSure: boolean;
  /** Keeps it from being matched twice at once. */
  round: number;
}

/** All that ends in the same digits or, with no number, has the same name. */
interface Neighbors {
  entries: readonly Entry[];
  cards: readonly SyncedCard[];
}

export const NONE: readonly never[] = [];

/** The card and all that are joined to it. */
export function personOf(card: SyncedCard): SyncedCard[] {
  const person = [card];
  for (let at = 0; at < person.length; at++) {
    const { joined } = person[at] as SyncedCard;
    for (let next = 0; next < joined.length; next++) {
      if (!person.includes(joined[next] as SyncedCard)) person.push(joined[next] as SyncedCard);
    }
  }
  return person;
}

/** The account's links and joins, filed by card. It changes in place. */
export function createCardFile() {
  const filed = new Map<number | string, Neighbors>();
  const cards: SyncedCard[] = [];

  function neighborsAt(key: number | string): Neighbors {
    let neighbors = filed.get(key);
    if (!neighbors) filed.set(key, (neighbors = { entries: NONE, cards: NONE }));
    return neighbors;
  }
  const neighborsOf = ({ number, name }: Card) => neighborsAt(number ? lastDigits(number) : name);
  const neighborsOfNumber = (number: string) => neighborsAt(lastDigits(number));

  const find = ({ number, name }: Card, { cards } = neighborsOf({ number, name })) =>
    cards.length === 0
      ? undefined
      : cards.find((card) => card.name === name && isAlike(card.number, number));

  function file(card: Card & { deviceId?: string }): SyncedCard {
    const { number, name, deviceId } = card;
    const neighbors = neighborsOf(card);
    let found = find(card, neighbors);
    if (!found) {
      found = {
        number,
        name,
        deviceId,
        neighbors,
        links: NONE,
        joined: NONE,
        joinedAt: "",
        shownOn: NONE,
        isSure: false,
        round: 0
      };
      neighbors.cards = plus(neighbors.cards, found);
      cards.push(found);
    }
    // A join may know only the last seven digits.
    if (found.number.length === 7) found.number = number;
    found.deviceId ??= deviceId;
    return found;
  }

  return {
    cards: cards as readonly SyncedCard[],
    find,
    neighborsAt,
    neighborsOfNumber,

    areOnePerson(a: Card, b: Card): boolean {
      const found = find(a);
      return (found ? personOf(found) : [a]).some(
        ({ number, name }) => name === b.name && isAlike(number, b.number)
      );
    },

    /** These three leave the matching to the caller, and give the cards that it must cover. */
    addLinks(links: readonly ContactTag[]): SyncedCard[] {
      const changed: SyncedCard[] = [];
      // One person's links are stored together, which saves looking most of them up.
      for (let from = 0, to = 1; from < links.length; from = to++) {
        const first = links[from] as ContactTag;
        while (links[to]?.contactKey === first.contactKey && links[to]?.nameHint === first.nameHint)
          to++;
        const card = file(cardOfLink(first));
        const run = links.slice(from, to);
        card.links = card.links.length === 0 ? run : card.links.concat(run);
        changed.push(card);
      }
      return changed;
    },
    removeLink(link: ContactTag): SyncedCard {
      const card = file(cardOfLink(link));
      card.links = card.links.filter((other) => other.id !== link.id);
      return card;
    },
    setJoin({ id, updatedAt }: Join, isLive: boolean): SyncedCard[] {
      const pair = cardsInJoin(id).map(file);
      const { 0: a, 1: b } = pair;
      if (!a || !b) return [];
      a.joined = isLive ? plus(a.joined, b) : minus(a.joined, b);
      b.joined = isLive ? plus(b.joined, a) : minus(b.joined, a);
      if (updatedAt > a.joinedAt) a.joinedAt = updatedAt;
      if (updatedAt > b.joinedAt) b.joinedAt = updatedAt;
      return pair;
    }
  };
}

/** Nearly every list here has one item, and spreading is slow with no JIT. */
export function plus<Item>(list: readonly Item[], item: Item): readonly Item[] {
  return list.length === 0 ? [item] : [...list, item];
}

/** Takes out one occurrence, since two phones can spell one join differently. */
export function minus<Item>(list: readonly Item[], item: Item): readonly Item[] {
  const place = list.indexOf(item);
  return list.filter((_, at) => at !== place);
}
