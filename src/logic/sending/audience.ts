import { checkGreeting, type OddGreeting } from "@/logic/contacts/greeting";
import { contactsAt } from "@/logic/contacts/listOrder";
import { isEmptyFilter, matchFilter, narrowsDown } from "@/logic/filter/matchFilter";
import type { TagIndex } from "@/logic/filter/tagIndex";
import { isMobileNumber, shortNumberKind, textableNumbers } from "@/logic/numbers/numberToText";
import type { TextableNumber } from "@/logic/numbers/numberToText";
import { numberMap } from "@/logic/numbers/sameNumber";
import type { Contact } from "@/types/contact";
import type { Draft } from "@/types/draft";
import { locateMarks } from "./personMarks";

type Choice = Pick<Draft, "source" | "filter" | "picks">;

export interface Audience {
  /** In A–Z order. */
  people: readonly Contact[];
  /** How many picked people are no longer in the address book. */
  lost: number;
  /** The filter narrows nothing. Such an audience is not offered. */
  isWholeBook: boolean;
}

/** Who the draft is for right now. */
export function resolveAudience(index: TagIndex, { source, filter, picks }: Choice): Audience {
  const { directory } = index;
  if (source === "picked") {
    const { found, lost } = locateMarks(directory, picks.keys());
    const positions = [...found.keys()].sort((a, b) => a - b);
    return { people: contactsAt(directory, positions), lost, isWholeBook: false };
  }
  const positions = isEmptyFilter(filter) ? [] : matchFilter(index, filter);
  const isEveryone = positions.length > 0 && positions.length === directory.contacts.length;
  const isWholeBook = isEveryone && !narrowsDown(index, filter);
  return { people: isWholeBook ? [] : contactsAt(directory, positions), lost: 0, isWholeBook };
}

export interface RecipientNumber extends TextableNumber {
  kind: "mobile" | "notMobile" | "shortCode" | "emergency";
}

/** What Preview needs to know of a contact, whatever the message. */
export interface Recipient {
  contact: Contact;
  /** Best first. */
  numbers: readonly RecipientNumber[];
  oddGreeting: OddGreeting | undefined;
  /** Someone else in the audience has the same best number. */
  sharesNumber: boolean;
}

// A contact is the same object until it is edited, so each is read once for any number of filters.
const knownFacts = new WeakMap<
  Contact,
  Pick<Recipient, "numbers" | "oddGreeting"> & { country: string }
>();

function factsOf(contact: Contact, country: string) {
  const known = knownFacts.get(contact);
  if (known?.country === country) return known;
  const numbers = textableNumbers(contact, country).map(({ phone, dialable }): RecipientNumber => {
    const short = shortNumberKind(dialable, country);
    return {
      phone,
      dialable,
      kind: short ?? (isMobileNumber(phone, country) ? "mobile" : "notMobile")
    };
  });
  const facts = { country, numbers, oddGreeting: checkGreeting(contact) };
  knownFacts.set(contact, facts);
  return facts;
}

export function listRecipients(people: readonly Contact[], country: string): Recipient[] {
  const holders = numberMap<Recipient>();
  return people.map((contact) => {
    const { numbers, oddGreeting } = factsOf(contact, country);
    const recipient = { contact, numbers, oddGreeting, sharesNumber: false };
    const best = numbers[0]?.dialable ?? "";
    for (const other of holders.get(best)) other.sharesNumber = recipient.sharesNumber = true;
    holders.add(best, recipient);
    return recipient;
  });
}

/** Whether both lists would give the same texts to the same numbers, apart from one contact's. */
export function areSamePeople(
  before: readonly Contact[],
  now: readonly Contact[],
  exceptId?: string
): boolean {
  const others = (people: readonly Contact[]) =>
    people.filter((contact) => contact.deviceContactId !== exceptId);
  const shown = (contact: Contact | undefined) =>
    JSON.stringify(
      contact && [contact.firstName, contact.lastName, contact.company, contact.phones]
    );
  const [old, current] = [others(before), others(now)];
  return (
    old.length === current.length &&
    old.every((contact, at) => contact === current[at] || shown(contact) === shown(current[at]))
  );
}
