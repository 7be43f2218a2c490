import { contactWithId } from "@/logic/contacts/directory";
import type { Contact, Directory, Phone } from "@/types/contact";

function isSamePhone(a: Phone, b: Phone | undefined): boolean {
  return a.number === b?.number && a.label === b.label;
}

function hasSameFields(a: Contact, b: Contact): boolean {
  return (
    a.firstName === b.firstName &&
    a.lastName === b.lastName &&
    a.company === b.company &&
    a.instagram === b.instagram &&
    a.phones.length === b.phones.length &&
    a.emails.length === b.emails.length &&
    a.phones.every((phone, index) => isSamePhone(phone, b.phones[index])) &&
    a.emails.every((email, index) => email === b.emails[index])
  );
}

export function holdsExactly(directory: Directory, contacts: readonly Contact[]): boolean {
  return (
    directory.contacts.length === contacts.length &&
    contacts.every((contact) => {
      const held = contactWithId(directory, contact.deviceContactId);
      return held !== undefined && hasSameFields(held, contact);
    })
  );
}
