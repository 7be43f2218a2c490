import { displayName } from "@/logic/contacts/names";
import { isSamePerson } from "@/logic/matching/samePerson";
import { dialableNumber } from "@/logic/numbers/dialableNumber";
import { isSameNumber, numberMap } from "@/logic/numbers/sameNumber";
import { compareText } from "@/logic/ordering";
import type { Contact, Directory } from "@/types/contact";
import type { RecordEdits } from "@/types/recordEdits";

const LONGEST_LOCAL_NUMBER = 8;

export interface DoNotTextList {
  numbers: readonly string[];
  hasNumber(number: string): boolean;
  /** Whether any of their numbers is listed, so a number added outside the app is covered too. */
  hasContact(contact: Contact): boolean;
}

export function doNotTextList(numbers: readonly string[]): DoNotTextList {
  const listed = numberMap();
  for (const number of numbers) listed.add(number, true);
  return {
    numbers,
    hasNumber: listed.has,
    hasContact: ({ phones }) => phones.some(({ number }) => listed.has(number))
  };
}

/** Whether a text to this number, meant for this contact, is barred. */
export function isListed(list: DoNotTextList, number: string, contact?: Contact): boolean {
  return list.hasNumber(number) || (contact !== undefined && list.hasContact(contact));
}

export function numbersOf(contacts: readonly Contact[]): string[] {
  return contacts.flatMap(({ phones }) =>
    phones.flatMap((each) => dialableNumber(each.number) || [])
  );
}

/** Taking a number off takes off every spelling of it. */
export function doNotTextEdits(
  list: DoNotTextList,
  numbers: readonly string[],
  on: boolean
): RecordEdits {
  const dialable = numbers.flatMap((number) => dialableNumber(number) || []);
  const ids = on ? dialable : list.numbers.filter(doNotTextList(dialable).hasNumber);
  return { doNotText: ids.map((id) => ({ id, deleted: !on })) };
}

/**
 * The edits that take these people off. Someone who is listed only through another person's number
 * can't take that person off: the number stays, and `keptFor` says whose it is.
 */
export function planTakingOff(list: DoNotTextList, people: readonly Contact[], book: Directory) {
  const isAllIn = (numbers: DoNotTextList) => (contact: Contact) =>
    numbersOf([contact]).every(numbers.hasNumber);
  const theirs = doNotTextList(numbersOf(people));
  const listedForThem = doNotTextList(numbersOf(people.filter(isAllIn(list))));
  const keptFor = book.contacts
    .filter((other) => theirs.hasContact(other) && !listedForThem.hasContact(other))
    .filter((other) => isAllIn(list)(other) && isAllIn(theirs)(other))
    .filter((other) => !people.some((each) => isSamePerson(each, other)));
  const kept = doNotTextList(numbersOf(keptFor));
  const going = theirs.numbers.filter((number) => !kept.hasNumber(number));
  const staying = people.filter(kept.hasContact);
  return { edits: doNotTextEdits(list, going, false), keptFor, staying };
}

/** Takes one entry off. A number with no area code must not take others that end like it. */
export function removalEdits(list: DoNotTextList, number: string): RecordEdits {
  const isLocal = number.length <= LONGEST_LOCAL_NUMBER;
  return doNotTextEdits(isLocal ? doNotTextList([number]) : list, [number], false);
}

/** What an edit of `before` adds to the list. The old numbers stay on it. */
export function carryOverEdits(
  list: DoNotTextList,
  before: Contact,
  numbersAfter: readonly string[]
): RecordEdits {
  const added = numbersAfter.filter((number) => !list.numbers.includes(dialableNumber(number)));
  return doNotTextEdits(list, list.hasContact(before) ? added : [], true);
}

export interface ListedRow {
  number: string;
  /** As a contact has it saved, if one does. */
  written: string;
  /** Of the contacts who have this number, or "". */
  names: string;
  /** Whether they would all stay listed without it, through other numbers. */
  hasOthers: boolean;
}

/** The list as Settings shows it: by name, then the numbers that no contact has. */
export function listedRows(list: DoNotTextList, { contacts }: Directory): ListedRow[] {
  const holders = numberMap<Contact>();
  for (const contact of contacts.filter(list.hasContact)) {
    for (const { number } of contact.phones) holders.add(number, contact);
  }
  return list.numbers
    .map((number) => {
      const people = holders.get(number);
      const isOther = (other: string) => !isSameNumber(other, number) && list.hasNumber(other);
      const saved = people[0]?.phones.find((each) => dialableNumber(each.number) === number);
      return {
        number,
        written: saved?.number ?? number,
        names: [...new Set(people.map(displayName))].join(", "),
        hasOthers: people.length > 0 && people.every((each) => numbersOf([each]).some(isOther))
      };
    })
    .sort(
      (a, b) =>
        Number(!a.names) - Number(!b.names) ||
        compareText(a.names.toLowerCase() + a.number, b.names.toLowerCase() + b.number)
    );
}
