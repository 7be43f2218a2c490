import type { Contact } from "@/types/contact";
import type { ContactEdit, EntryChange, Labeled, ListField } from "@/types/contactEdit";
import { entriesOf, TEXT_FIELDS } from "./contactForm";
import { isRepeat } from "./repeats";

export function editedContact(contact: Contact, edit: ContactEdit): Contact {
  function listAfter(field: ListField): Labeled[] {
    const before = entriesOf(contact, field);
    const numbered = before.map(({ text }, index) => ({ id: String(index), text }));
    return entriesAfter(field, numbered, edit[field]).map(({ id, label, text }) => ({
      label: label ?? before[Number(id)]?.label ?? "",
      text
    }));
  }

  const edited = {
    ...contact,
    phones: listAfter("phones").map(({ label, text }) => ({ label, number: text })),
    emails: listAfter("emails").map(({ text }) => text)
  };
  for (const field of TEXT_FIELDS) {
    if (field in edit.texts) edited[field] = edit.texts[field] || undefined;
  }
  return edited;
}

/** A new entry has no `id`. One that keeps its label has no `label`, as not all can be written. */
interface EntryToWrite {
  id?: string;
  label?: string;
  text: string;
}

/**
 * The whole list after `changes`, since a phone deletes the entries that a patch leaves out. The
 * editor shows a repeated entry once, so a change to it is made to each repeat.
 */
export function entriesAfter(
  field: ListField,
  entries: readonly { id: string; text: string }[],
  changes: readonly EntryChange[]
): EntryToWrite[] {
  const kept = entries.flatMap(({ id, text }): EntryToWrite[] => {
    const { from, to } =
      changes.find((change) => change.from && isRepeat(field, change.from.text, text)) ?? {};
    if (!from) return [{ id, text }];
    if (!to) return [];
    return [
      {
        id,
        text: to.text === from.text ? text : to.text,
        ...(to.label !== from.label && { label: to.label })
      }
    ];
  });

  const added = changes.flatMap(({ from, to }) =>
    to && !from && !kept.some(({ text }) => isRepeat(field, text, to.text)) ? [to] : []
  );
  return [...kept, ...added];
}
