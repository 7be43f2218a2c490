import { contactWithId } from "@/logic/contacts/directory";
import { displayName } from "@/logic/contacts/names";
import { isLastingId } from "@/logic/matching/samePerson";
import { dialableNumber } from "@/logic/numbers/dialableNumber";
import { textableNumbers } from "@/logic/numbers/numberToText";
import { isSameNumber } from "@/logic/numbers/sameNumber";
import type { Contact, Directory } from "@/types/contact";
import type { CardChange } from "@/types/draft";
import type { ItemStatus, SendBatch, SendItem } from "@/types/sendBatch";
import { locateMarks } from "./personMarks";
import { numberDigest } from "./previewCards";

/**
 * The contact whom a text was written for, if they are still in the address book. One who
 * `isRenamed` has that number under another name, and may be someone else.
 */
export function findContact(directory: Directory, item: SendItem) {
  if (item.mark === undefined) return { contact: findById(directory, item), isRenamed: false };
  const { found, doubtful } = locateMarks(directory, [item.mark]);
  const [position = -1] = found.keys();
  return { contact: directory.contacts[position], isRenamed: doubtful.has(position) };
}

/** Format 1 kept only an id, which Android may have passed to a stranger. */
function findById(directory: Directory, { contactId = "", phone, renderedText }: SendItem) {
  const contact = contactWithId(directory, contactId);
  if (!contact || isLastingId(contactId)) return contact;
  const isGreeted = renderedText.match(/\p{L}+/gu)?.some((word) => word === contact.firstName);
  const hasNumber = contact.phones.some(({ number }) => isSameNumber(number, phone));
  return isGreeted || hasNumber ? contact : undefined;
}

export interface Addressee {
  name: string;
  number?: string;
  contact?: Contact;
}

/** History holds no names, so someone who has left the address book shows as a number. */
export function addresseeOf(directory: Directory, item: SendItem): Addressee {
  const { contact } = findContact(directory, item);
  if (!contact) return { name: item.phone || "A deleted contact" };
  const held = contact.phones.find(({ number }) => dialableNumber(number) === item.phone);
  return { name: displayName(contact), number: held?.number ?? item.phone, contact };
}

/** The contacts behind the items with these results, each once. */
export function peopleOf(
  directory: Directory,
  { results }: SendBatch,
  items: readonly SendItem[],
  isWanted: (result: ItemStatus) => boolean
): Map<Contact, SendItem> {
  const people = new Map<Contact, SendItem>();
  items.forEach((item, position) => {
    const result = results[position];
    const contact = result && isWanted(result) && findContact(directory, item).contact;
    if (contact) people.set(contact, item);
  });
  return people;
}

/**
 * What the user had chosen on these people's cards, for another message to them: the number, and
 * `withEdits` the text. Someone who may be another person gets none of it.
 */
export function earlierChoices(
  { directory, homeCountry }: { directory: Directory; homeCountry: string },
  people: ReadonlyMap<Contact, SendItem>,
  { withEdits }: { withEdits: boolean }
): Map<Contact, CardChange> {
  const choices = new Map<Contact, CardChange>();
  for (const [contact, item] of people) {
    const numbers = textableNumbers(contact, homeCountry);
    const chosen = numbers.find(({ dialable }) => isSameNumber(dialable, item.phone));
    const number = chosen && chosen !== numbers[0] ? numberDigest(chosen) : undefined;
    const text = withEdits && item.edited ? item.renderedText : undefined;
    if ((number || text) && !findContact(directory, item).isRenamed) {
      choices.set(contact, { number, text });
    }
  }
  return choices;
}
