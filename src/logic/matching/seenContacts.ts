import { groupBy } from "@/logic/groupBy";
import { personOf, type Entry, type SyncedCard } from "./cardFile";
import { isKept, isUnnamed, joinId, lastDigits, makeCard } from "./cards";
import { shortHash } from "./digests";
import { mayBeGuessed, type Matcher } from "./matcher";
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

const idIn = (row: SeenRow) => row.slice(0, 6);
export const nameIn = (row: SeenRow) => row.slice(6, 18);
export const codesIn = (row: SeenRow): string[] => row.slice(18).match(/.{7}/g) ?? [];
const endingsIn = (row: SeenRow) =>
  codesIn(row).map((code) => String(parseInt(code.slice(0, 5), 36)).padStart(7, "0"));
export const withoutId = (row: SeenRow) => NO_ID + row.slice(6);

export const numberCode = (number: string) =>
  Number(number.slice(-7)).toString(36).padStart(5, "0") + shortHash(number).slice(-2);

export const seenRow = (idHash: string, name: string, numbers: readonly string[]): SeenRow =>
  idHash + name + numbers.map(numberCode).join("");

/** Sorts the rows that no longer fit the address book. `editedId` was being edited in the app. */
export function compareWithSeen(
  { noName }: Matcher,
  before: ReadonlyMap<SeenRow, unknown>,
  now: ReadonlyMap<SeenRow, Entry>,
  editedId: string | undefined
) {
  const added = [...now.keys()].filter((row) => !before.has(row));
  const changed = [...before.keys()].filter((row) => !now.has(row) && idIn(row) !== NO_ID);
  const edits: SeenEdit[] = [];
  /** Earlier edits of contacts who now have another id. */
  const carried: SeenEdit[] = [];
  const news = { added, edits, carried, gone: [] as SeenRow[], replaced: [] as SeenRow[] };
  if (changed.length === 0) return news;

  const traits = (row: SeenRow, id = "") => ({
    id,
    name: nameIn(row) === noName ? "" : nameIn(row),
    numbers: endingsIn(row)
  });
  const rowWithId = new Map(Array.from(now.keys(), (row) => [idIn(row), row]));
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

  function isEdit(row: SeenRow, newRow: SeenRow, id: string) {
    const likeness = compareTraits(traits(row, id), traits(newRow, id));
    if (likeness === "same" || idIn(row) === editedId) return true;
    if (likeness === "other" || movedTo(row)) return false;
    return isLastingId(id) || before.has(newRow) || !wasSeenElsewhere(newRow);
  }

  const movedIds = new Map(changed.filter(movedTo).map((row) => [idIn(row), movedTo(row) ?? ""]));
  for (const row of changed) {
    const newRow = rowWithId.get(idIn(row)) ?? "";
    const entry = now.get(newRow);
    if (entry && isEdit(row, newRow, entry.contact.deviceContactId)) {
      edits.push([row, entry]);
      continue;
    }
    const movedRow = movedIds.get(idIn(row)) ?? "";
    const moved = now.get(movedRow);
    (entry || moved ? news.replaced : news.gone).push(row);
    if (moved && !movedTo(row)) carried.push([idIn(movedRow) + row.slice(6), moved]);
  }
  return news;
}

/** The joins that an edit calls for. It has none until the person has a tag, old card or new. */
export function joinsForEdit(matcher: Matcher, [row, entry]: SeenEdit, isNew = false): string[] {
  const own = cardsOfRow(matcher, row);
  // A guess follows the contact it rests on, so their edit is synced too.
  const guessed = cardsNear(matcher, row).filter(
    (card) => isNew && !card.isSure && hasNumberOf(row, card) && mayBeGuessed(personOf(card))
  );
  const pairs = [...own, ...guessed].map(
    ({ number }) => [number, matcher.cardOf(entry, number)] as const
  );
  if (hasTags(entry)) {
    const [mainNumber = ""] = endingsIn(row);
    pairs.push([
      matcher.find(makeCard(mainNumber, nameIn(row)))?.number ?? mainNumber,
      matcher.cardOf(entry)
    ]);
  }
  const joins = pairs.flatMap(([number, now]) => {
    const old = makeCard(number, nameIn(row));
    return matcher.areOnePerson(old, now) ? [] : joinId(old, now);
  });
  return [...namingJoins(matcher, row), ...joins];
}

/** An untagged contact's edit is remembered, for a tag that is yet to be made or to arrive. */
export function isWorthKeeping([row, entry]: SeenEdit): boolean {
  const [before, now] = [endingsIn(row), endingsIn(entry.seenAs ?? "")];
  if (hasTags(entry)) return false;
  return nameIn(row) === entry.digest
    ? before.join() !== now.join()
    : before.some((one) => now.includes(one));
}

const hasTags = (entry: Entry) =>
  entry.cards.some((card) => card.isSure && card.links.some(isKept));

/** A card with no name gets the one that its contact had, before the id stops leading to them. */
export function namingJoins(matcher: Matcher, row: SeenRow): string[] {
  const unnamed = cardsOfRow(matcher, row).filter(isUnnamed);
  return unnamed.map((card) => joinId(card, makeCard(card.number, nameIn(row))));
}

/** Of the rows that are gone, the deleted contacts whose number and name nobody has now. */
export function findDeleted(matcher: Matcher, gone: readonly SeenRow[]) {
  if (new Set(gone.map(idIn)).size > MOST_DELETED_AT_ONCE) return [];
  const isHeld = (card: SyncedCard) => card.isSure || matcher.entriesWith(card.number).length > 0;
  return gone
    .filter((row) => !matcher.everyone().some((entry) => entry.digest === nameIn(row)))
    .map((row) => {
      const people = cardsOfRow(matcher, row).map(personOf);
      return { row, cards: people.filter((person) => !person.some(isHeld)).flat() };
    });
}

const hasNumberOf = (row: SeenRow, { number }: SyncedCard) =>
  codesIn(row).includes(numberCode(number));

function cardsNear(matcher: Matcher, row: SeenRow): SyncedCard[] {
  const keys = endingsIn(row).map(lastDigits);
  return (keys.length > 0 ? keys : [nameIn(row)]).flatMap((key) => matcher.neighborsAt(key).cards);
}

/** The cards that this contact surely held. */
function cardsOfRow(matcher: Matcher, row: SeenRow): SyncedCard[] {
  return cardsNear(matcher, row).filter((card) => {
    const isJoined = card.joined.length > 0;
    // A deleted link counts, since its deletion may yet be undone.
    if (!isJoined && card.links.length === 0) return false;
    if (isUnnamed(card)) return !isJoined && shortHash(card.deviceId ?? "") === idIn(row);
    return (
      nameIn(row).startsWith(card.name) && (!card.isSure || !card.number || hasNumberOf(row, card))
    );
  });
}
