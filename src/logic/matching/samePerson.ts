import { isSameNumber } from "@/logic/numbers/sameNumber";
import type { Contact } from "@/types/contact";
import { foldedName } from "./digests";

/** What tells one contact from another. A store may hold hashes of these, and "" is no name. */
export interface Traits {
  id: string;
  name: string;
  numbers: readonly string[];
}

/**
 * - `same`: one name and a number in common, whatever the ids.
 * - `edited`: the same entry of the address book, with a new name or number.
 * - `doubtful`: a new name, or else someone who shares the number has taken over the id.
 */
export type Likeness = "same" | "edited" | "doubtful" | "other";

/** iOS never gives such an id to another contact. Android's are row numbers, which it reuses. */
export const isLastingId = (id: string) => /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i.test(id);

/** The app's one definition of the same person. */
export function compareTraits(
  before: Traits,
  now: Traits,
  areEqual = (a: string, b: string) => a === b
): Likeness {
  const hasSameName = before.name === now.name;
  const sharesNumber = before.numbers.some((old) => now.numbers.some((one) => areEqual(old, one)));
  const areNumberless = before.numbers.length === 0 && now.numbers.length === 0;
  if (hasSameName && (sharesNumber || areNumberless)) return "same";
  if (before.id !== now.id) return "other";
  if (isLastingId(now.id) || (hasSameName && now.name !== "")) return "edited";
  return sharesNumber ? "doubtful" : "other";
}

export function compareContacts(before: Contact, now: Contact): Likeness {
  if (before === now) return "same";
  return compareTraits(traitsOf(before), traitsOf(now), (a, b) => a === b || isSameNumber(a, b));
}

/** True of one contact before and after an edit, and of two entries with one name and number. */
export function isSamePerson(a: Contact, b: Contact): boolean {
  const likeness = compareContacts(a, b);
  return likeness === "same" || likeness === "edited";
}

function traitsOf(contact: Contact): Traits {
  const numbers = contact.phones.map(({ number }) => number);
  return { id: contact.deviceContactId, name: foldedName(contact), numbers };
}
