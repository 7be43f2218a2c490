import { groupBy } from "@/logic/groupBy";
import { isAlike, isKept, isSameCard, isUnnamed, joinId, makeCard, type Card } from "./cards";
import { shortHash } from "./digests";
import { mayBeGuessed, type Matcher } from "./matcher";
import type { Entry, Person } from "./people";
import { compareTraits, isLastingId } from "./samePerson";

/**
 * A contact as this install once saw it, in a stored format: a hash of the id (blank once they are
 * gone), the name's digest, and for each number its last seven digits in base 36 and a short hash.
 */
export type SeenRow = string;
export type SeenEdit = readonly [before: SeenRow, now: Entry];

export const SEEN_ROW = /^(\w{6}|-{6})\w{12}(\w{7})*$/;
const NO_ID = "------";
/** When more contacts than this go at once, the read was cut short or an account is switched off. */
const MOST_DELETED_AT_ONCE = 5;

export const idIn = (row: SeenRow) => row.slice(0, 6);
export const nameIn = (row: SeenRow) => row.slice(6, 18);
export const codesIn = (row: SeenRow): string[] => row.slice(18).match(/.{7}/g) ?? [];
const endingsIn = (row: SeenRow) =>
  codesIn(row).map((code) => String(parseInt(code.slice(0, 5), 36)).padStart(7, "0"));
export const withoutId = (row: SeenRow) => NO_ID + row.slice(6);
export const numberCode = (number: string) =>
  Number(number.slice(-7)).toString(36).padStart(5, "0") + shortHash(number).slice(-2);
export const seenRow = (idHash: string, name: string, numbers: readonly string[]): SeenRow =>
  idHash + name + numbers.map(numberCode).join("");

/** The address book as it is now, beside the rows that this install has seen. */
interface Reads {
  before: ReadonlyMap<SeenRow, unknown>;
  /** The rows of the address book that are not in `before`. */
  added: readonly SeenRow[];
  /** The rows of `before` that are not in the address book. */
  missing: readonly SeenRow[];
  entryWithId: ReadonlyMap<string, Entry>;
  /** The hashed id of a contact who was being edited in the app. */
  editedId: string | undefined;
}

/** Says what became of the contact behind each missing row. */
export function compareWithSeen({ noName }: Matcher, reads: Reads) {
  const { before, added, entryWithId, editedId } = reads;
  const changed = reads.missing.filter((row) => idIn(row) !== NO_ID);
  const news = { edits: [] as SeenEdit[], gone: [] as SeenRow[], replaced: [] as SeenRow[] };

  const traits = (row: SeenRow, id = "") => ({
    id,
    name: nameIn(row) === noName ? "" : nameIn(row),
    numbers: endingsIn(row)
  });
  function underOtherIdAmong(rows: Iterable<SeenRow>) {
    let byName: Map<string, SeenRow[]> | undefined;
    return (row: SeenRow) =>
      (byName ??= groupBy(rows, (one) => [nameIn(one)]))
        .get(nameIn(row))
        ?.find(
          (one) => idIn(one) !== idIn(row) && compareTraits(traits(one), traits(row)) === "same"
        );
  }
  const movedTo = underOtherIdAmong(added);
  const wasSeenElsewhere = underOtherIdAmong(before.keys());

  function isEdit(row: SeenRow, { seenAs = "", contact: { deviceContactId: id } }: Entry) {
    const likeness = compareTraits(traits(row, id), traits(seenAs, id));
    if (likeness === "same" || idIn(row) === editedId) return true;
    if (likeness === "other" || movedTo(row)) return false;
    return isLastingId(id) || before.has(seenAs) || !wasSeenElsewhere(seenAs);
  }

  const newIds = new Map(changed.filter(movedTo).map((row) => [idIn(row), idIn(movedTo(row)!)]));
  for (const row of changed) {
    const entry = entryWithId.get(idIn(row));
    if (entry && isEdit(row, entry)) {
      news.edits.push([row, entry]);
      continue;
    }
    const newId = newIds.get(idIn(row));
    (entry || newId ? news.replaced : news.gone).push(row);
    // A contact who has a new id takes their earlier edits along.
    if (newId && !movedTo(row)) news.edits.push([newId + row.slice(6), entryWithId.get(newId)!]);
  }
  return news;
}

/** The joins that an edit calls for. It has none until the person has a tag, old card or new. */
export function joinsForEdit(matcher: Matcher, [row, entry]: SeenEdit, isNew = false): string[] {
  // A guess follows the contact it rests on, so their edit is synced too.
  const guessed = (isNew ? placesOf(matcher, row) : [])
    .flatMap(({ people }) => people)
    .filter((one) => !one.isSure && mayBeGuessed(one) && hasNumber(row, one.cards[0]!))
    .map(({ cards }) => cards[0]!);
  const numbers = [...cardsOfRow(matcher, row), ...guessed].map(({ number }) => number);
  const pairs = numbers.map((number) => [number, matcher.cardOf(entry, number)] as const);
  const [main = ""] = endingsIn(row);
  if (hasTags(entry))
    pairs.push([numbers.find((n) => isAlike(n, main)) ?? main, matcher.cardOf(entry)]);
  const joins = pairs.flatMap(([number, now]) => {
    const old = makeCard(number, nameIn(row));
    return areOnePerson(matcher, old, now) ? [] : joinId(old, now);
  });
  return [...namingJoins(matcher, row), ...joins];
}

export const areOnePerson = ({ personWith }: Matcher, a: Card, b: Card) =>
  (personWith(a)?.cards ?? [a]).some((card) => isSameCard(card, b));

/** An untagged contact's edit is remembered, for a tag that is yet to be made or to arrive. */
export function isWorthKeeping([row, entry]: SeenEdit): boolean {
  const [before, now] = [endingsIn(row), endingsIn(entry.seenAs ?? "")];
  if (hasTags(entry)) return false;
  if (nameIn(row) === entry.digest) return before.join() !== now.join();
  return before.some((ending) => now.includes(ending));
}

const hasTags = ({ people }: Entry) => people.some((one) => one.isSure && one.links.some(isKept));

/** A card with no name gets the one that its contact had, before the id stops leading to them. */
export function namingJoins(matcher: Matcher, row: SeenRow): string[] {
  const unnamed = cardsOfRow(matcher, row).filter(isUnnamed);
  return unnamed.map((card) => joinId(card, makeCard(card.number, nameIn(row))));
}

/** Of the rows that are gone, the deleted contacts whose number and name nobody has now. */
export function findDeleted(matcher: Matcher, gone: readonly SeenRow[]) {
  if (new Set(gone.map(idIn)).size > MOST_DELETED_AT_ONCE) return [];
  const isHeld = ({ isSure, cards }: Person) =>
    isSure || cards.some(({ number }) => matcher.entriesWith(number).length > 0);
  return gone
    .filter((row) => !matcher.everyone().some((entry) => entry.digest === nameIn(row)))
    .map((row) => {
      const people = cardsOfRow(matcher, row).flatMap((card) => matcher.personWith(card) ?? []);
      return { row, people: people.filter((person) => !isHeld(person)) };
    });
}

const hasNumber = (row: SeenRow, { number }: Card) => codesIn(row).includes(numberCode(number));

const placesOf = ({ near }: Matcher, row: SeenRow) =>
  codesIn(row).length > 0 ? endingsIn(row).map((one) => near(one)) : [near("", nameIn(row))];

/** The cards that this contact surely held. A deleted link counts, since it may yet be undone. */
function cardsOfRow(matcher: Matcher, row: SeenRow): Card[] {
  const places = placesOf(matcher, row);
  return places
    .flatMap(({ people }) => people)
    .flatMap(({ cards, joins, links, isSure }) =>
      cards.filter((card) => {
        const isNear = places.includes(matcher.nearCard(card));
        if (!isNear || joins.length + links.length === 0) return false;
        if (isUnnamed(card))
          return joins.length === 0 && shortHash(card.deviceId ?? "") === idIn(row);
        return (
          nameIn(row).startsWith(card.name) && (!isSure || !card.number || hasNumber(row, card))
        );
      })
    );
}
