import { primaryPhone } from "@/logic/numbers/phoneNumbers";
import { isSameNumber } from "@/logic/numbers/sameNumber";
import type { Contact, Directory, Phone } from "@/types/contact";
import { cardsInJoin, isAlike, isKept, isUnnamed, makeCard, type Card } from "./cards";
import { groupPeople, minus, NONE, plus, type Entry, type Person } from "./people";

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
export type BookChanges = ReturnType<Matcher["setContacts"]>;

/** Works out which contacts show which people. It changes in place, and never writes a record. */
export function createMatcher({ digestName, readNumber, namesSeenWith }: Readers) {
  const grouped = groupPeople();
  const { people, near, nearCard, personWith } = grouped;
  const unchecked: Person[] = [];
  let entries: readonly Entry[] = NONE;
  let positionOf: Directory["positionOf"] = new Map();

  const digestOf = (entry: Entry) => (entry.digest ??= digestName(entry.contact));
  const entryWithId = (id = "") => entries[positionOf.get(id) ?? -1];
  const isListed = (entry: Entry) => entryWithId(entry.contact.deviceContactId) === entry;
  const hasNumber = (entry: Entry, number: string, agree = isSameNumber) =>
    entry.numbers.some((own) => agree(own, number) || readNumber(own) === number);
  const entriesWith = (number: string) => near(number).entries.filter((e) => hasNumber(e, number));
  const placesOf = (entry: Entry) =>
    entry.numbers.length > 0 ? entry.numbers.map((one) => near(one)) : [near("", digestOf(entry))];

  /** `entry` is one of the card's neighbors, so with no number it has the card's name. */
  function holds(entry: Entry, card: Card, { joins }: Person): boolean {
    if (card.number === "") return true;
    // Until it is joined, a card with no name borrows that of the contact with its id and number.
    const owner = isUnnamed(card) && joins.length === 0 && entryWithId(card.deviceId);
    const hasName = owner
      ? (owner === entry || digestOf(owner) === digestOf(entry)) &&
        hasNumber(owner, card.number, isAlike)
      : !isUnnamed(card) && digestOf(entry).startsWith(card.name);
    return hasName && hasNumber(entry, card.number, isAlike);
  }

  function holdersOf(person: Person): readonly Entry[] {
    const holders = person.cards.flatMap((card) =>
      nearCard(card).entries.filter((entry) => holds(entry, card, person))
    );
    return holders.length > 1 ? [...new Set(holders)] : holders;
  }

  /** Hashing every name would slow the start, so an id and a number do until `checkNames`. */
  function holderById(person: Person): readonly Entry[] | undefined {
    const { 0: first, 1: second, length } = person.cards;
    if (!first || length > 2 || (second && second.number !== first.number)) return undefined;
    const { entries } = person.neighbors;
    const only = entries.length === 1 ? entries[0] : undefined;
    if (!only || only.digest || only.contact.deviceContactId !== first.deviceId) return undefined;
    if (!isAlike(only.numbers[0] ?? "", first.number)) return undefined;
    unchecked.push(person);
    return entries;
  }

  /** The one guess: a number that was one person's, and has only ever been one person's here. */
  function guessFor(person: Person): readonly Entry[] {
    const number = person.cards[0]?.number ?? "";
    const isAlone = person.neighbors.entries.length + person.neighbors.people.length <= 1;
    if (isAlone || entries.length === 0 || !mayBeGuessed(person)) return NONE;
    const holders = entriesWith(number);
    const spellings = holders.flatMap(({ numbers }) => numbers.filter((n) => isAlike(n, number)));
    const seen = [number, ...spellings.map(readNumber)].flatMap(namesSeenWith);
    const names = [...holders.map(digestOf), ...seen];
    const [owner, ...others] = new Set(names.map((n) => personWith(makeCard(number, n)) ?? n));
    if (others.length > 0) return NONE;
    // The tags follow a holder to a new number, unless they were made after the holder had left it.
    const follows = (theirs: Person) =>
      theirs.joins.some(
        ({ id, updatedAt }) =>
          cardsInJoin(id).some((card) => isAlike(card.number, number)) &&
          person.links.some((link) => link.updatedAt <= updatedAt)
      );
    if (typeof owner !== "object" || !follows(owner)) return holders;
    return [...new Set([...holders, ...holdersOf(owner)])];
  }

  /** Matches these people again, and gives the entries whose tags may have changed. */
  function match(changed: readonly Person[]): Entry[] {
    const touched: Entry[] = [];
    changed.forEach((person) => {
      // Indexed loops, because with no JIT an iterator or a callback costs more than the work here.
      for (let at = 0; at < person.shownOn.length; at++) {
        const entry = person.shownOn[at]!;
        entry.people = minus(entry.people, person);
        touched.push(entry);
      }
      const holders = holderById(person) ?? holdersOf(person);
      person.isSure = holders.length > 0;
      person.shownOn = person.isSure ? holders : guessFor(person);
      for (let at = 0; at < person.shownOn.length; at++) {
        const entry = person.shownOn[at]!;
        entry.people = plus(entry.people, person);
        touched.push(entry);
      }
    });
    return touched;
  }

  /** Links bear only on a guess, so a sure match stands when they change. */
  function matchRelinked(changed: readonly Person[]): Entry[] {
    const shown = changed.flatMap(({ isSure, shownOn }) => (isSure ? shownOn : NONE));
    return shown.concat(match([...new Set(changed.filter(({ isSure }) => !isSure))]));
  }

  /** A guess follows the joins of whoever had the number, so it depends on all their cards. */
  function matchAround(changed: readonly Person[]): Entry[] {
    const around = changed.flatMap(({ cards }) => cards).flatMap((card) => nearCard(card).people);
    return match([...new Set(changed.concat(around))]);
  }

  function readQuickly({ number }: Phone): string {
    const bare = number.replace(PUNCTUATION, "");
    return WHOLE_NUMBER.test(bare) ? bare : readNumber(number);
  }

  function addEntry(contact: Contact): Entry {
    const { phones } = contact;
    const main = phones.length > 1 ? primaryPhone(contact) : undefined;
    const read = (main ? [main, ...minus(phones, main)] : phones).map(readQuickly);
    const numbers = read.includes("") ? minus(read, "") : read;
    const entry = {
      contact,
      numbers,
      people: NONE,
      digest: undefined,
      seenAs: undefined,
      tagIds: undefined
    };
    placesOf(entry).forEach((place) => (place.entries = plus(place.entries, entry)));
    return entry;
  }

  return {
    ...grouped,
    ...{
      entryWithId,
      isListed,
      entriesWith,
      digestOf,
      readNumber,
      match,
      matchAround,
      matchRelinked
    },
    everyone: () => entries,
    /** The digest of a contact that has no name. */
    noName: digestName({ deviceContactId: "", phones: [], emails: [] }),
    checkNames: () => matchAround(unchecked.splice(0).filter((one) => !holdersOf(one)[0])),

    /** The card that a new link gets. `preferred` picks another of the entry's numbers. */
    cardOf(entry: Entry, preferred = ""): Card {
      const number = entry.numbers.find((own) => isAlike(own, preferred)) ?? entry.numbers[0];
      return makeCard(number ? readNumber(number) : "", digestOf(entry));
    },

    /** Takes a new read, matching only around the contacts that are not the same objects. */
    setContacts(directory: Directory) {
      const [before, added] = [entries, [] as Entry[]];
      entries = directory.contacts.map((contact) => {
        let entry = before.length > 0 ? entryWithId(contact.deviceContactId) : undefined;
        if (entry?.contact !== contact) added.push((entry = addEntry(contact)));
        return entry;
      });
      positionOf = directory.positionOf;
      const removed = before.filter((entry) => !isListed(entry));
      for (const entry of removed) {
        for (const place of placesOf(entry)) place.entries = minus(place.entries, entry);
      }
      const changed = added.concat(removed);
      const isMostOfIt = changed.length > entries.length / 2;
      const matched = isMostOfIt
        ? match(people)
        : matchAround(changed.flatMap(placesOf).flatMap((place) => place.people));
      return { added, removed, touched: added.concat(matched) };
    }
  };
}

/** Whether the person has had one number, and nobody else had it when they were tagged. */
export function mayBeGuessed({ cards, links }: Person): boolean {
  const kept = links.filter(isKept);
  return (
    kept.length > 0 &&
    kept.every((link) => link.sole || link.nameHint === null) &&
    cards.every(({ number }) => number !== "" && isAlike(number, cards[0]!.number))
  );
}
