import { primaryPhone } from "@/logic/numbers/phoneNumbers";
import { nameDigester, SHORT_HASH_LENGTH, shortHash } from "@/logic/matching/digests";
import type { Contact, Directory } from "@/types/contact";
import type { PersonMark } from "@/types/draft";
import { dialableNumber } from "@/logic/numbers/dialableNumber";

const digestName = nameDigester("draft");
const NO_NAME = digestName({ deviceContactId: "", phones: [], emails: [] });
const NO_NUMBER = shortHash("");
const NUMBER_AT = NO_NAME.length;
const ID_AT = NUMBER_AT + SHORT_HASH_LENGTH;

const namePart = (mark: PersonMark) => mark.slice(0, NUMBER_AT);
const numberPart = (mark: PersonMark) => mark.slice(NUMBER_AT, ID_AT);
const bothParts = (mark: PersonMark) => mark.slice(0, ID_AT);
const idPart = (mark: PersonMark) => mark.slice(ID_AT);

const marks = new WeakMap<Contact, PersonMark>();
const positionsByDigests = new WeakMap<Directory, Map<string, number>>();

/** Digests of the name and the number, then the id. An id alone may pass to a stranger. */
export function markOf(contact: Contact): PersonMark {
  let mark = marks.get(contact);
  if (mark === undefined) {
    const number = dialableNumber(primaryPhone(contact)?.number ?? "");
    mark = digestName(contact) + shortHash(number) + contact.deviceContactId;
    marks.set(contact, mark);
  }
  return mark;
}

function findByDigests(directory: Directory, mark: PersonMark): number | undefined {
  let positions = positionsByDigests.get(directory);
  if (!positions) {
    positions = new Map(directory.contacts.map((each, at) => [bothParts(markOf(each)), at]));
    positionsByDigests.set(directory, positions);
  }
  return positions.get(bothParts(mark));
}

/**
 * Where the marked person is now: under the same id and unchanged, else under a new id with the
 * same name and number, else under the same id with only one of the two edited.
 */
function findMarked(directory: Directory, mark: PersonMark): number | undefined {
  const position = directory.positionOf.get(idPart(mark));
  const holder = position === undefined ? undefined : directory.contacts[position];
  const now = holder ? markOf(holder) : "";
  if (now === mark) return position;

  const sameNumber = numberPart(mark) !== NO_NUMBER && numberPart(now) === numberPart(mark);
  const sameName = namePart(mark) !== NO_NAME && namePart(now) === namePart(mark);
  return findByDigests(directory, mark) ?? (sameName || sameNumber ? position : undefined);
}

/** The marks whose people are still in the address book, by their position in it. */
export function locateMarks(directory: Directory, stored: Iterable<PersonMark>) {
  const found = new Map<number, PersonMark>();
  let lost = 0;
  for (const mark of stored) {
    const position = findMarked(directory, mark);
    if (position === undefined) lost += 1;
    else found.set(position, mark);
  }
  return { found, lost };
}
