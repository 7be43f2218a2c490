import { compareContacts } from "@/logic/matching/samePerson";
import type { Contact, Directory } from "@/types/contact";

/** By id, each person as they were when the user chose them. */
export type Selection = ReadonlyMap<string, Contact>;

export const NOBODY_SELECTED: Selection = new Map();

/** An id alone is not enough, because Android hands old ids to strangers. */
export function isSelected(selection: Selection, contact: Contact): boolean {
  const chosen = selection.get(contact.deviceContactId);
  return chosen !== undefined && compareContacts(chosen, contact) !== "other";
}

export function withSelected(
  selection: Selection,
  contacts: readonly Contact[],
  selected: boolean
): Selection {
  const next = new Map(selection);
  for (const contact of contacts) {
    if (selected) next.set(contact.deviceContactId, contact);
    else next.delete(contact.deviceContactId);
  }
  return next;
}

/** Where the chosen people are now, in A–Z order. Anyone who left the address book is absent. */
export function selectedPositions(
  selection: Selection,
  { contacts, positionOf }: Directory
): number[] {
  const positions: number[] = [];
  for (const id of selection.keys()) {
    const position = positionOf.get(id) ?? -1;
    const contact = contacts[position];
    if (contact && isSelected(selection, contact)) positions.push(position);
  }
  return positions.sort((a, b) => a - b);
}
