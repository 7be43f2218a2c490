import { primaryPhone } from "@/logic/numbers/phoneNumbers";
import type { Contact } from "@/types/contact";

const FIRST_LETTER = /\p{L}/u;

export function personalName({ firstName = "", lastName = "" }: Contact): string {
  return `${firstName.trim()} ${lastName.trim()}`.trim();
}

/** What lists call a contact. Never put this in a message: it may be a company or a number. */
export function displayName(contact: Contact): string {
  return (
    personalName(contact) ||
    contact.company?.trim() ||
    primaryPhone(contact)?.number ||
    contact.emails[0] ||
    "No name"
  );
}

export function initialsOf({ firstName, lastName, company }: Contact): string {
  const initial = (name = "") => FIRST_LETTER.exec(name)?.[0] ?? "";
  return (initial(firstName) + initial(lastName) || initial(company)).toUpperCase();
}
