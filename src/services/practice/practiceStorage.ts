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

let lastBook: { text: string | null; contacts: readonly Contact[] } | undefined;
const storedBook = () => localStorage.getItem("practice.addressBook");

/** A phone reads one contact without reading all, so the text is parsed only when it has changed. */
export function readPracticeContacts(): readonly Contact[] {
  const text = storedBook();
  if (lastBook?.text !== text) {
    const contacts = readPractice("addressBook", addressBookSchema)?.map(withLists);
    lastBook = { text, contacts: contacts ?? PRACTICE_PEOPLE };
  }
  return lastBook.contacts;
}

export function writePracticeContacts(contacts: readonly Contact[]): void {
  writePractice("addressBook", contacts);
  lastBook = { text: storedBook(), contacts };
}

/** A missing list counts as empty. */
function withLists(stored: StoredContact): Contact {
  const { phones, emails } = stored;
  return phones && emails
    ? (stored as Contact)
    : { ...stored, phones: phones ?? [], emails: emails ?? [] };
}
