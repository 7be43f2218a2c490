import type { Contact, ContactsAccess } from "./contact";
import type { ContactEdit } from "./contactEdit";

export type PhonePlatform = "ios" | "android";

/** The phone's own form for a contact. Each call resolves when it closes, saved or not. */
export interface SystemForm {
  /** Only the form puts a new contact in the user's usual account, where it is backed up. */
  choosesAccount: boolean;
  create(edit: ContactEdit, typed: Contact): Promise<void>;
  edit(contactId: string, edit: ContactEdit): Promise<void>;
}

/** The phone's address book, or the practice one in a browser. */
export interface DeviceContacts {
  /** A country code such as "US", for reading numbers that are written without one. */
  region(): string;
  access(): Promise<ContactsAccess>;
  askForAccess(): Promise<void>;
  /** Lets the user add to the contacts shared under limited access. */
  shareMore(): Promise<void>;
  openSettings(): Promise<void>;
  readAll(): Promise<Contact[]>;
  /** Resolves to the new contact's id. */
  create(edit: ContactEdit): Promise<string>;
  /** Reads one contact afresh, with the way to change what was read. Rejects if it is gone. */
  reread(contactId: string): Promise<{ current: Contact; apply(edit: ContactEdit): Promise<void> }>;
  /** A browser has none. */
  systemForm?: SystemForm;
  /** Needs access. Returns the way to stop. */
  watch(onChange: () => void): () => void;
}
