import { primaryPhone } from "@/logic/numbers/phoneNumbers";
import { isSameNumber } from "@/logic/numbers/sameNumber";
import type { Contact, Directory, Phone } from "@/types/contact";
import {
  createCardFile,
  minus,
  NONE,
  personOf,
  plus,
  type Entry,
  type SyncedCard
} from "./cardFile";
import { isAlike, isKept, isUnnamed, makeCard, type Card } from "./cards";

interface Readers {
  digestName(contact: Contact): string;
  /** As a link's key has it. */
  readNumber(number: string): string;
  /** The digest of every name that this install has seen with a number. */
  namesSeenWith(number: string): readonly string[];
}

const PUNCTUATION = /[ ().-]/g;
const WHOLE_NUMBER = /^\+?\d{9,}$/;

export type Matcher = ReturnType<typeof createMatcher>;

/** Works out which contacts show which cards. It changes in place, and never writes a record. */
export function createMatcher({ digestName, readNumber, namesSeenWith }: Readers) {
  const cardFile = createCardFile();
  const { cards, find, neighborsAt, neighborsOfNumber } = cardFile;
  let entries: readonly Entry[] = NONE;
  let positionOf: Directory["positionOf"] = new Map();
  const unchecked: Entry[] = [];
  let round = 0;

  const digestOf = (entry: Entry) => (entry.digest ??= digestName(entry.contact));
  const entryWithId = (id = "") => entries[positionOf.get(id) ?? -1];
  const hasNumber = (entry: Entry, number: string, agree = isSameNumber) =>
    entry.numbers.some((own) => agree(own, number) || readNumber(own) === number);

  const placesOf = (entry: Entry) =>
    entry.numbers.length === 0
      ? [neighborsAt(digestOf(entry))]
      : entry.numbers.map(neighborsOfNumber);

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
    const entry = {
      contact,
      numbers,
      digest: undefined,
      seenAs: undefined,
      cards: NONE,
      tagIds: undefined
    };
    placesOf(entry).forEach((place) => (place.entries = plus(place.entries, entry)));
    return entry;
  }

  return {
    ...cardFile,
    everyone: () => entries,
    entryWithId,
    digestOf,
    /** The digest of a contact that has no name. */
    noName: digestName({ deviceContactId: "", phones: [], emails: [] }),
    readNumber,
    match,
    matchAround,
    entriesWith: (number: string) =>
      neighborsOfNumber(number).entries.filter((entry) => hasNumber(entry, number)),

    /** The card that a new link gets. `preferred` picks another of the entry's numbers. */
    cardOf(entry: Entry, preferred = ""): Card {
      const number = entry.numbers.find((own) => isAlike(own, preferred)) ?? entry.numbers[0];
      return makeCard(number ? readNumber(number) : "", digestOf(entry));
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
