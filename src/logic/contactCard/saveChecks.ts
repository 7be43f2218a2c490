import { contactWithId } from "@/logic/contacts/directory";
import { displayName } from "@/logic/contacts/names";
import { compareContacts } from "@/logic/matching/samePerson";
import { isSameNumber } from "@/logic/numbers/sameNumber";
import type { Contact, Directory } from "@/types/contact";
import type { ContactCard } from "@/types/contactCard";
import type { ContactEdit, ListField } from "@/types/contactEdit";
import { entriesOf, FIELD_NAMES, isSameEntry, LIST_FIELDS, TEXT_FIELDS } from "./contactForm";
import { emailKey, isRepeat } from "./repeats";

/** Writing to the wrong contact can't be undone, so after an outside edit an email must agree too. */
function isStillTheirs(opened: Contact, current: Contact): boolean {
  const likeness = compareContacts(opened, current);
  const emails = opened.emails.map(emailKey);
  const sharesEmail = current.emails.some((email) => emails.includes(emailKey(email)));
  return likeness === "same" || (likeness === "edited" && sharesEmail);
}

/** Why an edit of `opened` must not be written to what the phone now holds under its id. */
export function conflictWith(
  current: Contact,
  opened: Contact,
  edit: ContactEdit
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

/** Whether a contact, read again after saving, holds the names, numbers and emails that were typed. */
export function showsEdit(saved: Contact, edit: ContactEdit): boolean {
  const holds = (field: ListField) => {
    const held = entriesOf(saved, field);
    return edit[field].every(
      ({ to }) => !to || held.some(({ text }) => isRepeat(field, text, to.text))
    );
  };
  const texts = (["firstName", "lastName", "company"] as const).every(
    (field) => (edit.texts[field] ?? saved[field] ?? "") === (saved[field] ?? "")
  );
  return texts && holds("phones") && holds("emails");
}

/**
 * Whether Android's own Contacts shows the name that the card's name row holds. `shownBefore` is
 * what it showed before that row was written. The name it shows may add a title or a middle name.
 */
export function showsName(
  shown: string,
  shownBefore: string,
  {
    givenName,
    middleName,
    familyName
  }: Pick<ContactCard, "givenName" | "middleName" | "familyName">
): boolean {
  let rest = shown;
  for (const part of [givenName, familyName]) {
    if (part && !rest.includes(part)) return false;
    rest = rest.replace(part ?? "", "");
  }
  return shown !== shownBefore || rest.replace(middleName ?? "", "").trim() === "";
}

/**
 * The contact that the phone's form made of `typed`, which the user may have altered there. One
 * that an account brought in meanwhile is never taken for it, since it would get the tags.
 */
export function findCreated(typed: Contact, before: Directory, after: Directory) {
  const changed = after.contacts.filter(
    (one) => one !== contactWithId(before, one.deviceContactId)
  );
  const added = changed.filter((one) => !before.positionOf.has(one.deviceContactId));
  const isNamedAlike = (one: Contact) => {
    const whole = [one.firstName, one.middleName, one.lastName].filter(Boolean).join(" ");
    return [whole, displayName(one)].includes(displayName(typed));
  };
  const sharesNumber = (one: Contact) =>
    one.phones.some((a) => typed.phones.some((b) => isSameNumber(a.number, b.number)));
  const isBoth = (one: Contact) => isNamedAlike(one) && sharesNumber(one);
  // Android joins a new contact to an existing one of the same name.
  return (
    added.find(isBoth) ??
    changed.find(isBoth) ??
    added.find((one) => isNamedAlike(one) || sharesNumber(one))
  );
}
