import type { Contact } from "@/types/contact";
import type { ContactEdit, Labelled, ListField } from "@/types/contactEdit";
import { entriesOf, TEXT_FIELDS } from "./contactForm";
import { entriesAfter } from "./entryChanges";
import { emailKey, type EntryKey } from "./repeats";

export function editedContact(contact: Contact, edit: ContactEdit, numberKey: EntryKey): Contact {
  function listAfter(field: ListField, keyOf: EntryKey): Labelled[] {
    const before = entriesOf(contact, field);
    const numbered = before.map(({ text }, index) => ({ id: String(index), text }));
    return entriesAfter(numbered, edit[field], keyOf).map(({ id, label, text }) => ({
      label: label ?? before[Number(id)]?.label ?? "",
      text
    }));
  }

  const edited = {
    ...contact,
    phones: listAfter("phones", numberKey).map(({ label, text }) => ({ label, number: text })),
    emails: listAfter("emails", emailKey).map(({ text }) => text)
  };
  for (const field of TEXT_FIELDS) {
    if (field in edit.texts) edited[field] = edit.texts[field] || undefined;
  }
  return edited;
}
