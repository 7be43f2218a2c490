import murmur from "imurmurhash";
import { displayName } from "@/logic/contacts/names";
import { primaryPhone } from "@/logic/contacts/phoneNumbers";
import type { Contact, Directory } from "@/types/contact";
import type { PersonMark } from "@/types/draft";
import { dialableNumber } from "./dialableNumber";

const DIGEST_LENGTH = 7;
const NO_NUMBER = "-".repeat(DIGEST_LENGTH);

const digest = (text: string) => murmur(text).result().toString(36).padStart(DIGEST_LENGTH, "0");
const namePart = (mark: PersonMark) => mark.slice(0, DIGEST_LENGTH);
const numberPart = (mark: PersonMark) => mark.slice(DIGEST_LENGTH, 2 * DIGEST_LENGTH);
const bothParts = (mark: PersonMark) => mark.slice(0, 2 * DIGEST_LENGTH);
const idPart = (mark: PersonMark) => mark.slice(2 * DIGEST_LENGTH);

const marks = new WeakMap<Contact, PersonMark>();
const positionsByDigests = new WeakMap<Directory, Map<string, number>>();

/** Digests of the name and the number, then the id. An id alone may pass to a stranger. */
export function markOf(contact: Contact): PersonMark {
  let mark = marks.get(contact);
  if (mark === undefined) {
    const number = dialableNumber(primaryPhone(contact)?.number ?? "");
    mark = digest(displayName(contact)) + (number ? digest(number) : NO_NUMBER);
    mark += contact.deviceContactId;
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
export function findMarked(directory: Directory, mark: PersonMark): number | undefined {
  const position = directory.positionOf.get(idPart(mark));
  const holder = position === undefined ? undefined : directory.contacts[position];
  const now = holder ? markOf(holder) : "";
  if (now === mark) return position;

  const sameNumber = numberPart(mark) !== NO_NUMBER && numberPart(now) === numberPart(mark);
  const edited = sameNumber || namePart(now) === namePart(mark);
  return findByDigests(directory, mark) ?? (edited ? position : undefined);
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
