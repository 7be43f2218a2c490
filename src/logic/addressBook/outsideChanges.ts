import { personalName } from "@/logic/contacts/names";
import { foldText } from "@/logic/foldText";
import type { Contact } from "@/types/contact";
import type { ContactEdit } from "@/types/contactEdit";
import { entriesOf, FIELD_NAMES, isSameEntry, LIST_FIELDS, TEXT_FIELDS } from "./contactForm";
import { emailKey, type EntryKey } from "./repeats";

/**
 * Android gives ids to other people, a household shares a number, and strangers share a name. So
 * the name must agree, and one number or email too if there were any.
 */
function isSamePerson(opened: Contact, current: Contact, numberKey: EntryKey): boolean {
  const nameOf = (contact: Contact) => foldText(personalName(contact) || contact.company || "");
  const keysOf = ({ phones, emails }: Contact) => [
    ...phones.map(({ number }) => numberKey(number)),
    ...emails.map(emailKey)
  ];
  const before = keysOf(opened);
  return (
    nameOf(opened) === nameOf(current) &&
    (before.length === 0 || keysOf(current).some((key) => before.includes(key)))
  );
}

/** Why an edit of `opened` must not be written to what the phone now holds under its id. */
export function clashWith(
  current: Contact,
  opened: Contact,
  edit: ContactEdit,
  numberKey: EntryKey
): string | undefined {
  if (!isSamePerson(opened, current, numberKey)) {
    return "Not saved. The name or numbers changed outside the app, so this may now be someone else.";
  }
  const field =
    TEXT_FIELDS.find((name) => {
      const [typed, held] = [edit.texts[name], current[name] ?? ""];
      return typed !== undefined && held !== typed && held !== (opened[name] ?? "");
    }) ??
    LIST_FIELDS.find((name) => {
      const held = entriesOf(current, name);
      return edit[name].some(({ from }) => from && !held.some((entry) => isSameEntry(entry, from)));
    });
  return field && `Not saved. The ${FIELD_NAMES[field]} was also changed outside the app.`;
}
