import type { ContactTag } from "@protocol/records";
import { primaryPhone } from "@/logic/numbers/phoneNumbers";
import { isSameNumber } from "@/logic/numbers/sameNumber";
import type { Contact, Directory } from "@/types/contact";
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
  links: ContactTag[];
  joined: readonly SyncedCard[];
  shownOn: readonly Entry[];
  /** False if it is shown on a guess, or nowhere. */
  isSure: boolean;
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
    person[at]?.joined.forEach((other) => person.includes(other) || person.push(other));
  }
  return person;
}

/** Where the names agree, a country code is not compared: a phone may have guessed it wrongly. */
const isAlike = (a: string, b: string) => a.slice(-9) === b.slice(-9) || isSameNumber(a, b);

export type Matcher = ReturnType<typeof createMatcher>;

/** Works out which contacts show which cards. It changes in place, and never writes a record. */
export function createMatcher({ digestName, readNumber, namesSeenWith }: Readers) {
  const filed = new Map<number | string, Neighbors>();
  const cards: SyncedCard[] = [];
  let entries: readonly Entry[] = NONE;
  let positionOf: Directory["positionOf"] = new Map();
  let takenOnTrust: [SyncedCard[], Entry][] = [];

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
  const placesOf = (entry: Entry) =>
    entry.numbers.length === 0
      ? [neighborsAt(digestOf(entry))]
      : entry.numbers.map((number) => neighborsAt(lastDigits(number)));

  const find = ({ number, name }: Card, neighbors = neighborsOf({ number, name })) =>
    neighbors.cards.find((card) => card.name === name && isAlike(card.number, number));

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
        links: [],
        joined: NONE,
        shownOn: NONE,
        isSure: false
      };
      neighbors.cards = plus(neighbors.cards, found);
      cards.push(found);
    }
    found.deviceId ??= deviceId;
    return found;
  }

  /** Until it is joined, a card with no name borrows that of the contact with its id and number. */
  function holds(entry: Entry, card: Card & Partial<SyncedCard>): boolean {
    if (card.number === "") return entry.numbers.length === 0 && digestOf(entry) === card.name;
    if (!isUnnamed(card)) {
      return digestOf(entry).startsWith(card.name) && hasNumber(entry, card.number, isAlike);
    }
    const owner = card.joined?.length ? undefined : entryWithId(card.deviceId);
    if (!owner || (owner !== entry && digestOf(owner) !== digestOf(entry))) return false;
    return hasNumber(owner, card.number, isAlike) && hasNumber(entry, card.number, isAlike);
  }

  function holdersOf(person: SyncedCard[]): readonly Entry[] {
    let holders: readonly Entry[] = NONE;
    person.forEach((card) =>
      card.neighbors.entries.forEach((entry) => {
        if (holders.includes(entry)) return;
        const isTrusted =
          entry.digest === undefined &&
          entry.contact.deviceContactId === card.deviceId &&
          hasNumber(entry, card.number, isAlike);
        if (isTrusted) takenOnTrust.push([person, entry]);
        if (isTrusted || holds(entry, card)) holders = plus(holders, entry);
      })
    );
    return holders;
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
    return [...new Set([...holders, ...holdersOf(theirs)])];
  }

  /** Matches these cards' people again, and gives the entries whose tags may have changed. */
  function match(changed: Iterable<SyncedCard>): Entry[] {
    const touched: Entry[] = [];
    const done = new Set<SyncedCard>();
    for (const start of changed) {
      if (start.joined.length > 0 && done.has(start)) continue;
      const person = personOf(start);
      const holders = holdersOf(person);
      const shownOn = holders.length > 0 ? holders : guessFor(person);
      person.forEach((card) => {
        if (card !== start) done.add(card);
        card.shownOn.forEach((entry) => {
          entry.cards = entry.cards.filter((other) => other !== card);
          touched.push(entry);
        });
        shownOn.forEach((entry) => (entry.cards = plus(entry.cards, card)));
        card.shownOn = shownOn;
        card.isSure = holders.length > 0;
      });
      touched.push(...shownOn);
    }
    return touched;
  }

  /** A guess follows the joins of whoever had the number, so it depends on all their cards. */
  const matchAround = (changed: readonly SyncedCard[]) =>
    match(new Set(changed.flatMap(personOf).flatMap((card) => card.neighbors.cards)));

  function newEntry(contact: Contact): Entry {
    const numbers = contact.phones.map(({ number }) => {
      const bare = number.replace(PUNCTUATION, "");
      return WHOLE_NUMBER.test(bare) ? bare : readNumber(number);
    });
    return {
      contact,
      numbers: numbers.filter(Boolean),
      digest: undefined,
      seenAs: undefined,
      cards: NONE
    };
  }

  return {
    cards: cards as readonly SyncedCard[],
    entries: () => entries,
    entryWithId,
    digestOf,
    /** The digest of a contact that has no name. */
    noName: digestName({ deviceContactId: "", phones: [], emails: [] }),
    readNumber,
    find,
    holds,
    match,
    matchAround,
    cardsFiledUnder: (key: number | string) => filed.get(key)?.cards ?? NONE,
    entriesWith: (number: string) =>
      neighborsAt(lastDigits(number)).entries.filter((entry) => hasNumber(entry, number)),

    areOnePerson: (a: ContactTag, b: ContactTag) =>
      b.nameHint === null || personOf(file(cardOfLink(a))).includes(file(cardOfLink(b))),

    /** The card that a new link gets. `preferred` picks another of the entry's numbers. */
    cardOf(entry: Entry, preferred = ""): Card {
      const primary = readNumber(primaryPhone(entry.contact)?.number ?? "");
      const kept = entry.numbers.find((own) => isAlike(own, preferred));
      const number = kept ?? (primary ? undefined : entry.numbers[0]);
      return makeCard(number === undefined ? primary : readNumber(number), digestOf(entry));
    },

    /** These three leave the matching to the caller, and give the cards that it must cover. */
    addLinks(links: readonly ContactTag[]): SyncedCard[] {
      const changed: SyncedCard[] = [];
      let last: ContactTag | undefined;
      links.forEach((link) => {
        // One person's links are stored together, which saves looking most of them up.
        const isSame = last?.contactKey === link.contactKey && last.nameHint === link.nameHint;
        if (!isSame) changed.push(file(cardOfLink(link)));
        changed[changed.length - 1]?.links.push((last = link));
      });
      return changed;
    },
    removeLink(link: ContactTag): SyncedCard {
      const card = file(cardOfLink(link));
      card.links = card.links.filter((other) => other.id !== link.id);
      return card;
    },
    setJoin(id: string, isLive: boolean): SyncedCard[] {
      const pair = cardsInJoin(id)?.map(file) ?? [];
      pair.forEach((card, at) => {
        const other = pair[1 - at] as SyncedCard;
        const place = card.joined.indexOf(other);
        card.joined = isLive
          ? plus(card.joined, other)
          : card.joined.filter((_, at) => at !== place);
      });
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
        placesOf(added).forEach((place) => (place.entries = plus(place.entries, added)));
        changed.push(added);
        return added;
      });
      positionOf = directory.positionOf;
      before.forEach((entry) => {
        if (entryWithId(entry.contact.deviceContactId) === entry) return;
        for (const place of placesOf(entry))
          place.entries = place.entries.filter((one) => one !== entry);
        changed.push(entry);
      });
      if (changed.length === 0) return [];
      if (changed.length >= entries.length) return changed.concat(match(cards));
      return changed.concat(matchAround(changed.flatMap(placesOf).flatMap(({ cards }) => cards)));
    },

    /** An id and a number settle a match at first. This checks those matches by name as well. */
    checkNames(): Entry[] {
      const wrong = takenOnTrust.filter(
        ([person, entry]) => !person.some((card) => holds(entry, card))
      );
      takenOnTrust = [];
      return matchAround(wrong.flatMap(([person]) => person));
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
