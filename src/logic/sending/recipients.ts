import { primaryPhone } from "@/logic/contacts/phoneNumbers";
import type { Contact, Phone } from "@/types/contact";
import { dialableNumber, isSameNumber, numberEnding } from "./dialableNumber";

export interface Recipient {
  contact: Contact;
  phone: Phone;
  dialable: string;
  /** The earlier recipient who has the same number. */
  repeats?: Contact;
}

export interface RecipientList {
  recipients: readonly Recipient[];
  numberless: readonly Contact[];
}

export function listRecipients(people: readonly Contact[]): RecipientList {
  const recipients: Recipient[] = [];
  const numberless: Contact[] = [];
  const firstHolders = new Map<string, Recipient[]>();

  for (const contact of people) {
    const phone = primaryPhone(contact);
    const dialable = phone && dialableNumber(phone.number);
    if (!phone || !dialable) {
      numberless.push(contact);
      continue;
    }
    const alike = firstHolders.get(numberEnding(dialable)) ?? [];
    const repeats = alike.find((holder) => isSameNumber(holder.dialable, dialable))?.contact;
    const recipient = { contact, phone, dialable, repeats };
    recipients.push(recipient);
    if (!repeats) firstHolders.set(numberEnding(dialable), [...alike, recipient]);
  }
  return { recipients, numberless };
}

/** Whether both lists would give the same texts to the same numbers. */
export function areSamePeople(before: readonly Contact[], now: readonly Contact[]): boolean {
  const shown = (contact: Contact | undefined) =>
    JSON.stringify(
      contact && [contact.firstName, contact.lastName, contact.company, primaryPhone(contact)]
    );
  return (
    before.length === now.length &&
    before.every((contact, index) => contact === now[index] || shown(contact) === shown(now[index]))
  );
}
