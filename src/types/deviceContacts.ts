import type { Contact, ContactsAccess } from "./contact";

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
  /** Needs access. Returns the way to stop. */
  watch(onChange: () => void): () => void;
}
