import type { ContactTag, Join } from "@protocol/records";
import { primaryPhone } from "@/logic/numbers/phoneNumbers";
import { isSameNumber } from "@/logic/numbers/sameNumber";
import type { Contact, Directory, Phone } from "@/types/contact";
import {
  cardOfLink,
  cardsInJoin,
  isKept,
  isUnnamed,
  lastDigits,
  makeCard,
  type Card
} from "./cards";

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
}

/** A card that a link or a join names. */
export interface SyncedCard extends Card {
  deviceId: string | undefined;
  neighbors: Neighbors;
  links: readonly ContactTag[];
  joined: readonly SyncedCard[];
  joinedAt: string;
  shownOn: readonly Entry[];
  /** False if it is shown on a guess, or nowhere. */ isSure: boolean;
  /** Keeps it from being matched twice at once. */
  round: number;
}

/** All that ends in the same digits or, with no number, has the same name. */
interface Neighbors {
  entries: readonly Entry[];
  cards: readonly SyncedCard[];
}

interface Readers {
  digestName(contact: Contact): string;
  /** As a link's key has it. */
  readNumber(number: string): string;
  /** The digest of every name that this install has seen with a number. */
  namesSeenWith(number: string): readonly string[];
}

const NONE: readonly never[] = [];
const PUNCTUATION = /[ ().-]/g;
const WHOLE_NUMBER = /^\+?\d{9,}$/;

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

/** Where the names agree, a country code is not compared: a phone may have guessed it wrongly. */
function isAlike(a: string, b: string): boolean {
  if (a === b) return true;
  const digits = a.length < 9 || b.length < 9 ? Math.max(7, Math.min(a.length, b.length)) : 9;
  return a.slice(-digits) === b.slice(-digits) || isSameNumber(a, b);
}

export type Matcher = ReturnType<typeof createMatcher>;

/** Works out which contacts show which cards. It changes in place, and never writes a record. */
export function createMatcher({ digestName, readNumber, namesSeenWith }: Readers) {
  const filed = new Map<number | string, Neighbors>();
  const cards: SyncedCard[] = [];
  let entries: readonly Entry[] = NONE;
  let positionOf: Directory["positionOf"] = new Map();
  const unchecked: Entry[] = [];
  let round = 0;

  const digestOf = (entry: Entry) => (entry.digest ??= digestName(entry.contact));
  const entryWithId = (id = "") => entries[positionOf.get(id) ?? -1];
  const hasNumber = (entry: Entry, number: string, agree = isSameNumber) =>
    entry.numbers.some((own) => agree(own, number) || readNumber(own) === number);

  function neighborsAt(key: number | string): Neighbors {
    let neighbors = filed.get(key);
    if (!neighbors) filed.set(key, (neighbors = { entries: NONE, cards: NONE }));
    return neighbors;
  }
  const neighborsOf = ({ number, name }: Card) => neighborsAt(number ? lastDigits(number) : name);
  const neighborsOfNumber = (number: string) => neighborsAt(lastDigits(number));
  const placesOf = (entry: Entry) =>
    entry.numbers.length === 0
      ? [neighborsAt(digestOf(entry))]
      : entry.numbers.map(neighborsOfNumber);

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

  /** Until it is joined, a card with no name borrows that of the contact with its id and number. */
  function holds(entry: Entry, card: SyncedCard): boolean {
    if (card.number === "") return entry.numbers.length === 0 && digestOf(entry) === card.name;
    if (!isUnnamed(card)) {
      return digestOf(entry).startsWith(card.name) && hasNumber(entry, card.number, isAlike);
    }
    const owner = card.joined.length > 0 ? undefined : entryWithId(card.deviceId);
    if (!owner || (owner !== entry && digestOf(owner) !== digestOf(entry))) return false;
    return hasNumber(owner, card.number, isAlike) && hasNumber(entry, card.number, isAlike);
  }

  function holdersOf(person: SyncedCard[]): readonly Entry[] {
    const { deviceId, number, neighbors } = person[0] as SyncedCard;
    const only = neighbors.entries.length === 1 ? neighbors.entries[0] : undefined;
    // Hashing every name would slow the start, so an id and a number do until `checkNames`.
    if (
      only &&
      !only.digest &&
      only.contact.deviceContactId === deviceId &&
      isAlike(only.numbers[0] ?? "", number)
    ) {
      if (person.length === 1 || person.every((card) => card.neighbors === neighbors)) {
        unchecked.push(only);
        return neighbors.entries;
      }
    }
    const holders = person.flatMap((card) =>
      card.neighbors.entries.filter((entry) => holds(entry, card))
    );
    return holders.length > 1 ? [...new Set(holders)] : holders;
  }

  /** The one guess: a number that was one person's, and has only ever been one person's here. */
  function guessFor(person: SyncedCard[]): readonly Entry[] {
    const { number, neighbors } = person[0] as SyncedCard;
    const isAlone = neighbors.entries.length === 0 && neighbors.cards.length === person.length;
    if (isAlone || !mayBeGuessed(person)) return NONE;
    const holders = neighbors.entries.filter((entry) => hasNumber(entry, number));
    const spellings = holders.flatMap((entry) =>
      entry.numbers.filter((own) => isAlike(own, number))
    );
    const seen = [number, ...spellings.map(readNumber)].flatMap(namesSeenWith);
    const names = new Set([...holders.map(digestOf), ...seen]);
    const named = Array.from(names, (name) => find(makeCard(number, name), neighbors));
    const theirs = named[0] ? personOf(named[0]) : [];
    if (names.size > 1 && !named.every((card) => card && theirs.includes(card))) return NONE;
    // The tags follow a holder to a new number, unless they were made after the holder had left it.
    const leftAt = named[0]?.joinedAt ?? "";
    const follows = person.some(({ links }) => links.some((link) => link.updatedAt <= leftAt));
    return follows ? [...new Set([...holders, ...holdersOf(theirs)])] : holders;
  }

  /** Matches these cards' people again, and gives the entries whose tags may have changed. */
  function match(changed: readonly SyncedCard[]): Entry[] {
    const touched: Entry[] = [];
    round += 1;
    // Indexed loops, because with no JIT an iterator or a callback costs more than the work here.
    for (let next = 0; next < changed.length; next++) {
      const start = changed[next] as SyncedCard;
      if (start.round === round) continue;
      const person = personOf(start);
      const holders = holdersOf(person);
      const shownOn = holders.length > 0 ? holders : guessFor(person);
      for (let at = 0; at < person.length; at++) {
        const card = person[at] as SyncedCard;
        for (let hidden = 0; hidden < card.shownOn.length; hidden++) {
          const entry = card.shownOn[hidden] as Entry;
          entry.cards = minus(entry.cards, card);
          touched.push(entry);
        }
        for (let shown = 0; shown < shownOn.length; shown++) {
          const entry = shownOn[shown] as Entry;
          entry.cards = plus(entry.cards, card);
          touched.push(entry);
        }
        card.shownOn = shownOn;
        card.isSure = holders.length > 0;
        card.round = round;
      }
    }
    return touched;
  }

  /** A guess follows the joins of whoever had the number, so it depends on all their cards. */
  const matchAround = (changed: readonly SyncedCard[]) =>
    match(changed.flatMap(personOf).flatMap((card) => card.neighbors.cards));

  function readQuickly({ number }: Phone): string {
    const bare = number.replace(PUNCTUATION, "");
    return WHOLE_NUMBER.test(bare) ? bare : readNumber(number);
  }

  function newEntry(contact: Contact): Entry {
    const { phones } = contact;
    const main = phones.length > 1 ? primaryPhone(contact) : undefined;
    const read = (main ? [main, ...phones.filter((one) => one !== main)] : phones).map(readQuickly);
    const numbers = read.includes("") ? read.filter(Boolean) : read;
    const entry = { contact, numbers, digest: undefined, seenAs: undefined, cards: NONE };
    placesOf(entry).forEach((place) => (place.entries = plus(place.entries, entry)));
    return entry;
  }

  return {
    cards: cards as readonly SyncedCard[],
    everyone: () => entries,
    entryWithId,
    digestOf,
    /** The digest of a contact that has no name. */
    noName: digestName({ deviceContactId: "", phones: [], emails: [] }),
    readNumber,
    find,
    match,
    matchAround,
    cardsFiledUnder: (key: number | string) => filed.get(key)?.cards ?? NONE,
    entriesWith: (number: string) =>
      neighborsOfNumber(number).entries.filter((entry) => hasNumber(entry, number)),

    areOnePerson(a: Card, b: Card): boolean {
      const found = find(a);
      return (found ? personOf(found) : [a]).some(
        ({ number, name }) => name === b.name && isAlike(number, b.number)
      );
    },

    /** The card that a new link gets. `preferred` picks another of the entry's numbers. */
    cardOf(entry: Entry, preferred = ""): Card {
      const number = entry.numbers.find((own) => isAlike(own, preferred)) ?? entry.numbers[0];
      return makeCard(number ? readNumber(number) : "", digestOf(entry));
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
    },

    /** Takes a new read, matching only around the contacts that are not the same objects. */
    setContacts(directory: Directory): Entry[] {
      const before = entries;
      const changed: Entry[] = [];
      entries = directory.contacts.map((contact) => {
        const entry = before[positionOf.get(contact.deviceContactId) ?? -1];
        if (entry?.contact === contact) return entry;
        const added = newEntry(contact);
        changed.push(added);
        return added;
      });
      positionOf = directory.positionOf;
      before.forEach((entry) => {
        if (entryWithId(entry.contact.deviceContactId) === entry) return;
        for (const place of placesOf(entry)) place.entries = minus(place.entries, entry);
        changed.push(entry);
      });
      if (changed.length === 0) return [];
      if (changed.length >= entries.length) return changed.concat(match(cards));
      return changed.concat(matchAround(changed.flatMap(placesOf).flatMap(({ cards }) => cards)));
    },

    /** An id and a number settle a match at first. This checks those matches by name as well. */
    checkNames(): Entry[] {
      const isWrong = (entry: Entry) => (card: SyncedCard) =>
        !personOf(card).some((one) => holds(entry, one));
      return matchAround(
        unchecked.splice(0).flatMap((entry) => entry.cards.filter(isWrong(entry)))
      );
    }
  };
}

/** Whether the person has had one number, and nobody else had it when they were tagged. */
export function mayBeGuessed(person: readonly SyncedCard[]): boolean {
  const links = person.flatMap((card) => card.links).filter(isKept);
  return (
    links.length > 0 &&
    links.every((link) => link.sole || link.nameHint === null) &&
    person.every(({ number }) => number !== "" && isAlike(number, person[0]?.number ?? ""))
  );
}

/** Nearly every list here has one item, and spreading is slow with no JIT. */
function plus<Item>(list: readonly Item[], item: Item): readonly Item[] {
  return list.length === 0 ? [item] : [...list, item];
}

/** Takes out one occurrence, since two phones can spell one join differently. */
function minus<Item>(list: readonly Item[], item: Item): readonly Item[] {
  const place = list.indexOf(item);
  return list.filter((_, at) => at !== place);
}
