import { sortKey } from "./alphabet";
import { displayName } from "./names";
import { numberToText } from "@/logic/numbers/numberToText";
import { compareText } from "@/logic/ordering";
import type { Contact, Directory } from "@/types/contact";

/** People with the same name keep the address book's order. */
export function buildDirectory(unsorted: readonly Contact[]): Directory {
  return directoryOf(
    unsorted
      .map((contact) => ({ contact, key: sortKey(contact) }))
      .sort((a, b) => compareText(a.key, b.key))
      .map(({ contact }) => contact)
  );
}

/**
 * The directory after a whole read. A contact that hasn't changed is still the same object, so
 * that work can be cached by it, and so is the directory if nobody has changed.
 */
export function afterRead(before: Directory, read: readonly Contact[]): Directory {
  if (before.contacts.length === 0 && read.length > 0) return buildDirectory(read);
  let changed = before.contacts.length !== read.length;
  const contacts = read.map((contact) => {
    const held = contactWithId(before, contact.deviceContactId);
    if (held && hasSameFields(held, contact)) return held;
    changed = true;
    return contact;
  });
  return changed ? buildDirectory(contacts) : before;
}

/** The directory with one contact added or replaced, without sorting everyone again. */
export function withContact(before: Directory, contact: Contact): Directory {
  const position = before.positionOf.get(contact.deviceContactId) ?? -1;
  const held = before.contacts[position];
  if (held && hasSameFields(held, contact)) return before;

  const contacts = [...before.contacts];
  const key = sortKey(contact);
  if (held && sortKey(held) === key) {
    contacts[position] = contact;
    return { contacts, positionOf: before.positionOf };
  }
  if (held) contacts.splice(position, 1);
  const place = firstWhere(contacts.length, (at) => sortKey(contacts[at] as Contact) > key);
  contacts.splice(place, 0, contact);
  return directoryOf(contacts);
}

/** A binary search: the first index below `count` that is past what is wanted, else `count`. */
export function firstWhere(count: number, isPast: (index: number) => boolean): number {
  let [low, high] = [0, count];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isPast(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function contactWithId(directory: Directory, contactId: string): Contact | undefined {
  const position = directory.positionOf.get(contactId);
  return position === undefined ? undefined : directory.contacts[position];
}

export function contactsWithIds(directory: Directory, ids: Iterable<string>): Contact[] {
  return [...ids].flatMap((id) => contactWithId(directory, id) ?? []);
}

/** The number, or else the email, that a row shows because someone else has the same name. */
export function numberToTellApart(
  { contacts }: Directory,
  position: number,
  homeCountry: string
): string | undefined {
  const contact = contacts[position];
  if (!contact) return undefined;
  const key = sortKey(contact);
  const neighbors = [contacts[position - 1], contacts[position + 1]];
  if (!neighbors.some((other) => other && sortKey(other) === key)) return undefined;
  const phone = numberToText(contact, homeCountry)?.phone ?? contact.phones[0];
  const detail = phone?.number ?? contact.emails[0];
  return detail === displayName(contact) ? undefined : detail;
}

function directoryOf(contacts: readonly Contact[]): Directory {
  const positionOf = new Map<string, number>();
  contacts.forEach((contact, position) => positionOf.set(contact.deviceContactId, position));
  return { contacts, positionOf };
}

function hasSameFields(a: Contact, b: Contact): boolean {
  return (
    a.firstName === b.firstName &&
    a.middleName === b.middleName &&
    a.lastName === b.lastName &&
    a.nickname === b.nickname &&
    a.company === b.company &&
    a.instagram === b.instagram &&
    a.phones.length === b.phones.length &&
    a.emails.length === b.emails.length &&
    a.phones.every(
      ({ number, label }, at) => number === b.phones[at]?.number && label === b.phones[at].label
    ) &&
    a.emails.every((email, at) => email === b.emails[at])
  );
}
