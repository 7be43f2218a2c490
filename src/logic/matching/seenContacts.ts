import { groupBy } from "@/logic/groupBy";
import { isKept, isUnnamed, joinId, lastDigits, makeCard } from "./cards";
import { SHORT_HASH_LENGTH, shortHash } from "./digests";
import { mayBeGuessed, personOf, type Entry, type Matcher, type SyncedCard } from "./matcher";
import { compareTraits, isLastingId, type Traits } from "./samePerson";

/**
 * A contact as this install once saw it: a hash of the id, the name's digest, and a code for each
 * number. Once the contact is gone, the id is blank. This is a stored format.
 */
export type SeenRow = string;

export const SEEN_ROW = /^(\w{6}|-{6})\w{12}(\w{6})*$/;
const NAME_AT = SHORT_HASH_LENGTH;
const NUMBERS_AT = NAME_AT + 2 * SHORT_HASH_LENGTH;
const NO_ID = "-".repeat(NAME_AT);
const ENDING_LENGTH = 4;
/** When more contacts than this go at once, the read was cut short or an account is switched off. */
const MOST_DELETED_AT_ONCE = 5;

const idIn = (row: SeenRow) => row.slice(0, NAME_AT);
const codesIn = (row: SeenRow): string[] => row.slice(NUMBERS_AT).match(/.{6}/g) ?? [];
const endingsIn = (row: SeenRow) => codesIn(row).map((code) => code.slice(0, ENDING_LENGTH));
export const nameIn = (row: SeenRow) => row.slice(NAME_AT, NUMBERS_AT);
export const withoutId = (row: SeenRow) => NO_ID + row.slice(NAME_AT);
export const rowsByNumber = (rows: Iterable<SeenRow>) => groupBy(rows, codesIn);

export function numberCode(number: string): string {
  return lastDigits(number).toString(36).padStart(ENDING_LENGTH, "0") + shortHash(number).slice(-2);
}

export function seenRow(idHash: string, name: string, numbers: readonly string[]): SeenRow {
  return idHash + name + numbers.map(numberCode).join("");
}

interface Read {
  matcher: Matcher;
  before: ReadonlyMap<SeenRow, unknown>;
  now: ReadonlyMap<SeenRow, Entry>;
  /** The hash of the id of a contact that was being edited in the app. */
  editedId: string | undefined;
}

/** Compares the address book with what this install saw before. */
export function compareWithSeen({ matcher, before, now, editedId }: Read) {
  const added = [...now.keys()].filter((row) => !before.has(row));
  const changed = [...before.keys()].filter((row) => !now.has(row) && idIn(row) !== NO_ID);
  const result = {
    joins: [] as string[],
    add: added,
    remove: added.map(withoutId),
    /** Rows whose ids are blanked at the next sync, since links for them may yet arrive. */
    finished: [] as SeenRow[],
    /** Contacts who have left the address book. */
    gone: [] as SeenRow[]
  };
  if (changed.length === 0) return result;

  const traits = (row: SeenRow, id = ""): Traits => {
    return { id, name: nameIn(row) === matcher.noName ? "" : nameIn(row), numbers: endingsIn(row) };
  };
  const changedIds = new Set(changed.map(idIn));
  const rowsById = groupBy(now.keys(), (row) => (changedIds.has(idIn(row)) ? [idIn(row)] : []));
  const namesakes = (rows: Iterable<SeenRow>) => groupBy(rows, (row) => [nameIn(row)]);
  const addedByName = namesakes(added);
  const seenByName = added.length > 0 ? namesakes(before.keys()) : undefined;
  const isUnderOtherId = (row: SeenRow, byName: Map<string, SeenRow[]> | undefined) =>
    byName
      ?.get(nameIn(row))
      ?.some(
        (one) => idIn(one) !== idIn(row) && compareTraits(traits(one), traits(row)) === "same"
      );

  for (const row of changed) {
    const [newRow = ""] = rowsById.get(idIn(row)) ?? [];
    const entry = now.get(newRow);
    const hasMoved = isUnderOtherId(row, addedByName);
    if (!entry && !hasMoved) {
      result.gone.push(row);
      continue;
    }
    const cards = cardsOfRow(matcher, row);
    result.joins.push(...namingJoins(cards, row));

    const id = entry?.contact.deviceContactId ?? "";
    const likeness = entry ? compareTraits(traits(row, id), traits(newRow, id)) : "other";
    const wasSomeoneElse =
      !isLastingId(id) && !before.has(newRow) && isUnderOtherId(newRow, seenByName);
    const isEdit = likeness === "same" || (likeness !== "other" && !hasMoved && !wasSomeoneElse);
    if (!entry || !(isEdit || idIn(row) === editedId)) {
      result.remove.push(row);
      if (!hasMoved) result.add.push(withoutId(row));
      continue;
    }
    for (const { number } of [...cards, ...guessedCards(matcher, row)]) {
      const old = makeCard(number, nameIn(row));
      const synced = matcher.find(old);
      if ((synced ? personOf(synced) : [old]).some((card) => matcher.holds(entry, card))) continue;
      result.joins.push(joinId(old, matcher.cardOf(entry, number)));
    }
    const keepsAnything = compareTraits(traits(row), traits(newRow)) !== "other";
    if (cards.length > 0 || !keepsAnything) result.finished.push(row);
  }
  return result;
}

/** The cards of deleted contacts whose number and name nobody has now, and joins to name them. */
export function findDeleted(matcher: Matcher, gone: readonly SeenRow[], now: Iterable<SeenRow>) {
  const few = new Set(gone.map(idIn)).size <= MOST_DELETED_AT_ONCE ? gone : [];
  const names = new Set(few.length > 0 ? Array.from(now, nameIn) : []);
  const isHeld = (card: SyncedCard) => card.isSure || matcher.entriesWith(card.number).length > 0;
  const rows = few.filter((row) => !names.has(nameIn(row)));
  const people = rows.flatMap((row) => cardsOfRow(matcher, row).map(personOf));
  return {
    cards: new Set(people.filter((person) => !person.some(isHeld)).flat()),
    joins: few.flatMap((row) => namingJoins(cardsOfRow(matcher, row), row))
  };
}

function cardsNear(matcher: Matcher, row: SeenRow): SyncedCard[] {
  const keys = endingsIn(row).map((ending) => parseInt(ending, 36));
  return (keys.length > 0 ? keys : [nameIn(row)]).flatMap(matcher.cardsFiledUnder);
}

/** The cards, still in use, that this contact surely held. */
function cardsOfRow(matcher: Matcher, row: SeenRow): SyncedCard[] {
  return cardsNear(matcher, row).filter((card) => {
    if (card.joined.length === 0 && !card.links.some(isKept)) return false;
    if (isUnnamed(card))
      return card.joined.length === 0 && shortHash(card.deviceId ?? "") === idIn(row);
    const hasNumber =
      !card.isSure || card.number === "" || codesIn(row).includes(numberCode(card.number));
    return hasNumber && nameIn(row).startsWith(card.name);
  });
}

/** The edit of a contact who had tags on a guess is synced too, so that the guess can follow it. */
function guessedCards(matcher: Matcher, row: SeenRow): SyncedCard[] {
  return cardsNear(matcher, row).filter(
    (card) =>
      !card.isSure && codesIn(row).includes(numberCode(card.number)) && mayBeGuessed(personOf(card))
  );
}

/** A card with no name gets the one that its contact had, before the id stops leading to them. */
function namingJoins(cards: readonly SyncedCard[], row: SeenRow): string[] {
  return cards.filter(isUnnamed).map((card) => joinId(card, makeCard(card.number, nameIn(row))));
}
