import type { ContactTag, Join } from "@protocol/records";
import type { Contact } from "@/types/contact";
import { cardOfLink, cardsInJoin, isSameCard, type Card } from "./cards";

/** A contact in this phone's address book. */
export interface Entry {
  contact: Contact;
  /** The one that keys a new link comes first. */
  numbers: string[];
  /** Those whose tags it shows. */
  people: readonly Person[];
  /** These three are worked out when first needed. */
  digest: string | undefined;
  seenAs: string | undefined;
  tagIds: readonly string[] | undefined;
}

/** Cards that are joined to each other, with all their links. */
export interface Person {
  cards: readonly Card[];
  /** Those of the first card. */
  neighbors: Neighbors;
  joins: readonly Join[];
  links: readonly ContactTag[];
  shownOn: readonly Entry[];
  /** False if they are shown on a guess, or nowhere. */
  isSure: boolean;
}

export const NONE: readonly never[] = [];

/** Nearly every list here has one item or two, and spreading is slow with no JIT. */
export const plus = <Item>(list: readonly Item[], item: Item) =>
  list.length === 0 ? [item] : list.length === 1 ? [list[0]!, item] : [...list, item];
export const minus = <Item>(list: readonly Item[], item: Item) =>
  list.filter((other) => other !== item);

/** The contacts and people whose numbers end alike or, with no number, who have one name. */
interface Neighbors {
  entries: readonly Entry[];
  people: readonly Person[];
}

/** Groups the account's links into people. Each change gives the people to match again. */
export function groupPeople() {
  const people: Person[] = [];
  const neighbors = new Map<number | string, Neighbors>();

  function near(number: string, name = ""): Neighbors {
    // Every spelling of a number ends in the same six digits.
    const key = number ? Number(number.slice(-6)) : name;
    let found = neighbors.get(key);
    if (!found) neighbors.set(key, (found = { entries: NONE, people: NONE }));
    return found;
  }
  const nearCard = ({ number, name }: Card) => near(number, name);

  function personWith(card: Card, { people } = nearCard(card)): Person | undefined {
    for (let at = 0; at < people.length; at++) {
      const { cards } = people[at]!;
      for (let own = 0; own < cards.length; own++) {
        if (isSameCard(cards[own]!, card)) return people[at];
      }
    }
  }

  function giveCard(person: Person, card: Card, place = nearCard(card)): Person {
    person.cards = plus(person.cards, card);
    if (!place.people.includes(person)) place.people = plus(place.people, person);
    return person;
  }

  function addPerson(card: Card, neighbors: Neighbors): Person {
    const person = {
      cards: NONE,
      neighbors,
      joins: NONE,
      links: NONE,
      shownOn: NONE,
      isSure: false
    };
    people.push(person);
    return giveCard(person, card, neighbors);
  }

  /** Empties a person, and gives what they had. */
  function takeApart(person: Person): Person {
    const before = { ...person };
    for (const place of person.cards.map(nearCard)) place.people = minus(place.people, person);
    person.cards = person.joins = person.links = NONE;
    return before;
  }

  function addLinks(links: readonly ContactTag[]): Person[] {
    const changed: Person[] = [];
    // One contact's links are stored together, which saves looking most of them up.
    for (let from = 0, to = 1; from < links.length; from = to++) {
      const { contactKey, nameHint } = links[from]!;
      while (links[to]?.contactKey === contactKey && links[to]!.nameHint === nameHint) to++;
      const card = cardOfLink(links[from]!);
      const place = nearCard(card);
      const known = personWith(card, place);
      // A join may have known only the last seven digits.
      const short = known?.cards.find((own) => own.number.length === 7 && isSameCard(own, card));
      if (short) short.number = card.number;
      const person = known ?? addPerson(card, place);
      const run = links.slice(from, to);
      person.links = person.links.length === 0 ? run : person.links.concat(run);
      changed.push(person);
    }
    return changed;
  }

  function addJoin(join: Join): Person[] {
    const { 0: a, 1: b } = cardsInJoin(join.id);
    if (!a || !b) return [];
    const place = nearCard(a);
    const otherPlace = a.number && a.number === b.number ? place : nearCard(b);
    const kept = personWith(a, place) ?? addPerson(a, place);
    const other = personWith(b, otherPlace) ?? giveCard(kept, b, otherPlace);
    kept.joins = plus(kept.joins, join);
    if (other === kept) return [kept];
    const { cards, joins, links } = takeApart(other);
    cards.forEach((card) => giveCard(kept, card));
    kept.joins = kept.joins.concat(joins);
    kept.links = kept.links.concat(links);
    return [kept, other];
  }

  function removeLink(link: ContactTag): Person[] {
    const owner = holding(link.id, "links", cardOfLink(link));
    if (owner) owner.links = owner.links.filter(({ id }) => id !== link.id);
    return owner ? [owner] : [];
  }

  function removeJoin({ id }: Join): Person[] {
    const owner = holding(id, "joins", cardsInJoin(id)[0]);
    if (!owner) return [];
    const { links, joins } = takeApart(owner);
    return [owner, ...addLinks(links), ...joins.filter((join) => join.id !== id).flatMap(addJoin)];
  }

  const holding = (id: string, list: "links" | "joins", card?: Card) =>
    card && nearCard(card).people.find((person) => person[list].some((one) => one.id === id));

  return { people, near, nearCard, personWith, addLinks, addJoin, removeLink, removeJoin };
}
