import type { Contact } from "@/types/contact";
import type { Labeled, ListField, TextField } from "@/types/contactEdit";

export interface FormRow extends Labeled {
  key: string;
  /** What the row held when the editor opened. */
  saved?: Labeled;
}

export type ContactForm = Record<TextField, string> & Record<ListField, readonly FormRow[]>;

export const TEXT_FIELDS = ["firstName", "lastName", "company", "instagram"] as const;
export const LIST_FIELDS = ["phones", "emails"] as const;

export const FIELD_NAMES = {
  firstName: "first name",
  lastName: "last name",
  company: "company",
  instagram: "Instagram handle",
  phones: "number",
  emails: "email"
};

export const BLANK_CONTACT: Contact = { deviceContactId: "", phones: [], emails: [] };

const NEW_LABELS = { phones: "mobile", emails: "other" };

export function blankRow(field: ListField, key: string): FormRow {
  return { key, label: NEW_LABELS[field], text: "" };
}

export function entriesOf(contact: Contact, field: ListField): Labeled[] {
  return field === "phones"
    ? contact.phones.map(({ label, number }) => ({ label, text: number }))
    : contact.emails.map((text) => ({ label: NEW_LABELS.emails, text }));
}

export function isSameEntry(a: Labeled, b: Labeled | undefined): boolean {
  return a.text === b?.text && a.label === b.label;
}

export function formOf(contact: Contact): ContactForm {
  const { firstName = "", lastName = "", company = "", instagram = "" } = contact;
  const rowsOf = (field: ListField) => {
    const rows = entriesOf(contact, field).map((saved, index) => ({
      ...saved,
      key: `${field}-${index}`,
      saved
    }));
    return rows.length > 0 ? rows : [blankRow(field, `${field}-0`)];
  };
  return {
    firstName,
    lastName,
    company,
    instagram,
    phones: rowsOf("phones"),
    emails: rowsOf("emails")
  };
}

export function differsFrom(opened: Contact, form: ContactForm): boolean {
  return (
    TEXT_FIELDS.some((field) => form[field] !== (opened[field] ?? "")) ||
    LIST_FIELDS.some((field) => {
      const filled = form[field].filter((row) => row.text.trim() !== "");
      return (
        filled.length !== opened[field].length || filled.some((row) => !isSameEntry(row, row.saved))
      );
    })
  );
}
