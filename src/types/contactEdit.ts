export type TextField = "firstName" | "lastName" | "company" | "instagram";
export type ListField = "phones" | "emails";

/** A number or an email address. */
export interface Labeled {
  label: string;
  text: string;
}

/** Without `from` it adds an entry, and without `to` it removes one. */
export interface EntryChange {
  from?: Labeled;
  to?: Labeled;
}

/** Only what the user changed, so that saving leaves everything else as the phone has it. */
export interface ContactEdit extends Record<ListField, readonly EntryChange[]> {
  /** An empty text clears the field. */
  texts: Partial<Record<TextField, string>>;
}
