export interface Phone {
  label: string;
  number: string;
}

/** An address-book entry. Held in memory only. */
export interface Contact {
  deviceContactId: string;
  firstName?: string;
  middleName?: string;
  lastName?: string;
  nickname?: string;
  company?: string;
  phones: Phone[];
  emails: string[];
  instagram?: string;
}

export type ContactsAccess = "undetermined" | "granted" | "limited" | "denied";

/** The address book in A–Z order. Indexes refer to a person by position in `contacts`. */
export interface Directory {
  contacts: readonly Contact[];
  positionOf: ReadonlyMap<string, number>;
}
