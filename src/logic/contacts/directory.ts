import { sortKey } from "./alphabet";
import { compareText } from "@/logic/ordering";
import type { Contact, Directory } from "@/types/contact";

/** People with the same name keep the address book's order. */
export function buildDirectory(unsorted: readonly Contact[]): Directory {
  const contacts = unsorted
    .map((contact) => ({ contact, key: sortKey(contact) }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ contact }) => contact);
  const positionOf = new Map<string, number>();
  contacts.forEach((contact, position) => positionOf.set(contact.deviceContactId, position));
  return { contacts, positionOf };
}

export function contactWithId(directory: Directory, contactId: string): Contact | undefined {
  const position = directory.positionOf.get(contactId);
  return position === undefined ? undefined : directory.contacts[position];
}

export function contactsWithIds(directory: Directory, ids: Iterable<string>): Contact[] {
  return [...ids].flatMap((id) => contactWithId(directory, id) ?? []);
}
