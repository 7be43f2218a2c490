import { primaryPhone } from "@/logic/numbers/phoneNumbers";
import { numberReader } from "@/logic/numbers/numberReader";
import type { Contact, Phone } from "@/types/contact";
import { dialableNumber, isSameNumber, numberEnding } from "@/logic/numbers/dialableNumber";

export interface Recipient {
  contact: Contact;
  phone: Phone;
  dialable: string;
  /** The earlier recipient who has the same number. */
  repeats?: Contact;
}

interface RecipientList {
  recipients: readonly Recipient[];
  numberless: readonly Contact[];
}

/** Finds what the digits alone don't show, such as a trunk prefix other than 0. */
function fullNumbersIn(region: string): (dialable: string) => string {
  let readNumber: ReturnType<typeof numberReader> | undefined;
  const known = new Map<string, string>();
  return (dialable) => {
    let full = known.get(dialable);
    if (full === undefined)
      known.set(dialable, (full = (readNumber ??= numberReader(region))(dialable)));
    return full;
  };
}

export function listRecipients(people: readonly Contact[], region: string): RecipientList {
  const fullNumberOf = fullNumbersIn(region);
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
    const repeats = alike.find(
      ({ dialable: held }) =>
        isSameNumber(held, dialable) || fullNumberOf(held) === fullNumberOf(dialable)
    )?.contact;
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
