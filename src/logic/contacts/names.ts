import { primaryPhone } from "./phoneNumbers";
import type { Contact } from "@/types/contact";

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
