import { contactWithId } from "@/logic/contacts/directory";
import { displayName } from "@/logic/contacts/names";
import { dialableNumber } from "@/logic/numbers/dialableNumber";
import type { Contact, Directory } from "@/types/contact";
import type { ItemStatus, SendBatch, SendItem } from "@/types/sendBatch";
import { locateMarks } from "./personMarks";

/**
 * The contact whom a text was written for, if they are still in the address book. One who
 * `isRenamed` has that number under another name, and may be someone else.
 */
export function findContact(directory: Directory, { mark, contactId = "" }: SendItem) {
  if (mark === undefined) return { contact: contactWithId(directory, contactId), isRenamed: false };
  const { found, doubtful } = locateMarks(directory, [mark]);
  const [position = -1] = found.keys();
  return { contact: directory.contacts[position], isRenamed: doubtful.has(position) };
}

export interface Addressee {
  name: string;
  number?: string;
  contact?: Contact;
}

/** History holds no names, so someone who has left the address book shows as a number. */
export function addresseeOf(directory: Directory, item: SendItem): Addressee {
  const { contact } = findContact(directory, item);
  const held = contact?.phones.find(({ number }) => dialableNumber(number) === item.phone);
  // Format 1 kept only an id, which may have passed to a stranger.
  if (!contact || (!held && item.mark === undefined)) {
    return { name: item.phone || "A deleted contact" };
  }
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
    const contact = result && isWanted(result) && addresseeOf(directory, item).contact;
    if (contact) people.set(contact, item);
  });
  return people;
}
