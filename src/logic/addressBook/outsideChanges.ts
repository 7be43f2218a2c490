import { compareContacts } from "@/logic/matching/samePerson";
import type { Contact } from "@/types/contact";
import type { ContactEdit } from "@/types/contactEdit";
import { entriesOf, FIELD_NAMES, isSameEntry, LIST_FIELDS, TEXT_FIELDS } from "./contactForm";
import { emailKey, type EntryKey } from "./repeats";

/** Writing to the wrong contact can't be undone, so after an outside edit an email must agree too. */
function isStillTheirs(opened: Contact, current: Contact): boolean {
  const likeness = compareContacts(opened, current);
  const emails = opened.emails.map(emailKey);
  const sharesEmail = current.emails.some((email) => emails.includes(emailKey(email)));
  return likeness === "same" || (likeness === "edited" && sharesEmail);
}

/** Why an edit of `opened` must not be written to what the phone now holds under its id. */
export function clashWith(
  current: Contact,
  opened: Contact,
  edit: ContactEdit,
  _numberKey?: EntryKey
): string | undefined {
  if (!isStillTheirs(opened, current)) {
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
