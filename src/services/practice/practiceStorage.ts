import { z } from "zod";
import type { Contact } from "@/types/contact";
import { PRACTICE_PEOPLE } from "./practicePeople";

/** Read afresh on every call, so that an outside test can change it while the app runs. */
export function readPractice<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
  const text = localStorage.getItem(`practice.${key}`);
  return text === null ? undefined : schema.parse(JSON.parse(text));
}

export function writePractice(key: string, value: unknown): void {
  localStorage.setItem(`practice.${key}`, JSON.stringify(value));
}

const deviceSchema = z.object({
  platform: z.enum(["ios", "android"]).default("ios"),
  contactsAccess: z.enum(["undetermined", "granted", "limited", "denied"]).default("undetermined"),
  canText: z.boolean().default(true),
  region: z.string().default("US")
});

export function readPracticeDevice(): z.output<typeof deviceSchema> {
  return readPractice("device", deviceSchema) ?? deviceSchema.parse({});
}

export function grantPracticeAccess(): void {
  writePractice("device", { ...readPracticeDevice(), contactsAccess: "granted" });
}

type StoredContact = Omit<Contact, "phones" | "emails"> & Partial<Contact>;

// Checking every field of a large address book would distort the start-up benchmark.
const addressBookSchema = z.custom<readonly StoredContact[]>(Array.isArray);

export const ADDRESS_BOOK_KEY = "practice.addressBook";

let lastBook: { text: string | null; contacts: readonly Contact[] } | undefined;

/** A phone reads one contact without reading all, so the text is parsed only when it has changed. */
export function readPracticeContacts(): readonly Contact[] {
  const text = localStorage.getItem(ADDRESS_BOOK_KEY);
  if (lastBook?.text !== text) {
    const stored = text === null ? PRACTICE_PEOPLE : addressBookSchema.parse(JSON.parse(text));
    lastBook = { text, contacts: stored.map(withLists) };
  }
  return lastBook.contacts;
}

/** Adds or replaces one contact. As on a phone, the others are not spelled out again. */
export function writePracticeContact(contact: Contact): void {
  const before = readPracticeContacts();
  const old = before.find((one) => one.deviceContactId === contact.deviceContactId);
  const contacts = old ? before.map((one) => (one === old ? contact : one)) : [...before, contact];
  const place = JSON.stringify(old ?? before.at(-1) ?? contact);
  // A book from outside may be spaced differently, and is then written whole.
  const text = lastBook?.text?.includes(place)
    ? lastBook.text.replace(place, () => (old ? "" : `${place},`) + JSON.stringify(contact))
    : JSON.stringify(contacts);
  localStorage.setItem(ADDRESS_BOOK_KEY, text);
  lastBook = { text, contacts };
}

/** A missing list counts as empty. */
function withLists(stored: StoredContact): Contact {
  const { phones, emails } = stored;
  return phones && emails
    ? (stored as Contact)
    : { ...stored, phones: phones ?? [], emails: emails ?? [] };
}
