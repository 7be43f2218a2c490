import { groupBy } from "@/logic/groupBy";
import { nameDigester, SHORT_HASH_LENGTH, shortHash } from "@/logic/matching/digests";
import { compareTraits, type Likeness, type Traits } from "@/logic/matching/samePerson";
import { dialableNumber } from "@/logic/numbers/dialableNumber";
import { primaryPhone } from "@/logic/numbers/phoneNumbers";
import type { Contact, Directory } from "@/types/contact";
import type { PersonMark } from "@/types/draft";

const digestName = nameDigester("draft");
const digestNumber = (number = "") => shortHash(dialableNumber(number));
const NO_NAME = digestName({ deviceContactId: "", phones: [], emails: [] });
const NO_NUMBER = digestNumber();
const NUMBER_AT = NO_NAME.length;
const ID_AT = NUMBER_AT + SHORT_HASH_LENGTH;

const marks = new WeakMap<Contact, PersonMark>();
const namesakes = new WeakMap<Directory, Map<string, number[]>>();

/** Digests of the name and the number, then the id. This is a stored format. */
export function markOf(contact: Contact): PersonMark {
  let mark = marks.get(contact);
  if (mark === undefined) {
    const number = digestNumber(primaryPhone(contact)?.number);
    marks.set(contact, (mark = digestName(contact) + number + contact.deviceContactId));
  }
  return mark;
}

function traitsIn(mark: PersonMark, numbers = [mark.slice(NUMBER_AT, ID_AT)]): Traits {
  const name = mark.slice(0, NUMBER_AT);
  return {
    id: mark.slice(ID_AT),
    name: name === NO_NAME ? "" : name,
    numbers: numbers.filter((number) => number !== NO_NUMBER)
  };
}

function compareWith(mark: PersonMark, contact: Contact | undefined): Likeness {
  if (!contact) return "other";
  if (markOf(contact) === mark) return "same";
  const numbers = contact.phones.map(({ number }) => digestNumber(number));
  return compareTraits(traitsIn(mark), traitsIn(markOf(contact), numbers));
}

function positionsNamedAs(mark: PersonMark, directory: Directory): number[] {
  let byName = namesakes.get(directory);
  if (!byName) {
    const nameAt = (at: number) => [markOf(directory.contacts[at] as Contact).slice(0, NUMBER_AT)];
    namesakes.set(directory, (byName = groupBy(directory.contacts.keys(), nameAt)));
  }
  return byName.get(mark.slice(0, NUMBER_AT)) ?? [];
}

function ownEntry({ contacts, positionOf }: Directory, mark: PersonMark) {
  const position = positionOf.get(mark.slice(ID_AT)) ?? -1;
  return { position, likeness: compareWith(mark, contacts[position]) };
}

function duplicatesOf(directory: Directory, mark: PersonMark): number[] {
  const isDuplicate = (at: number) => compareWith(mark, directory.contacts[at]) === "same";
  return positionsNamedAs(mark, directory).filter(isDuplicate);
}

/** The person's own entry, edited or not, else one just like it. */
function findMarked(directory: Directory, mark: PersonMark) {
  const own = ownEntry(directory, mark);
  if (own.likeness === "same" || own.likeness === "edited") return own;
  const [duplicate] = duplicatesOf(directory, mark);
  return duplicate === undefined ? own : { position: duplicate, likeness: "same" };
}

/** Once a mark's entry has been edited or has gone, every entry that is surely that person. */
export function laterEntriesOf(directory: Directory, mark: PersonMark): number[] {
  const { position, likeness } = ownEntry(directory, mark);
  if (likeness === "same") return [];
  return duplicatesOf(directory, mark).concat(likeness === "edited" ? position : []);
}

/**
 * The marks whose people are still in the address book, by their position in it. A `doubtful`
 * position has the mark's id and number under another name, so it may be someone else.
 */
export function locateMarks(directory: Directory, stored: Iterable<PersonMark>) {
  const found = new Map<number, PersonMark>();
  const doubtful = new Set<number>();
  let lost = 0;
  for (const mark of stored) {
    const { position, likeness } = findMarked(directory, mark);
    if (likeness === "other") lost += 1;
    else if (likeness !== "doubtful") {
      found.set(position, mark);
      doubtful.delete(position);
    } else if (!found.has(position)) {
      found.set(position, mark);
      doubtful.add(position);
    }
  }
  return { found, doubtful, lost };
}
