import type { Contact } from "@/types/contact";
import type { ContactEdit, EntryChange, ListField, TextField } from "@/types/contactEdit";
import {
  entriesOf,
  FIELD_NAMES,
  isSameEntry,
  LIST_FIELDS,
  TEXT_FIELDS,
  type ContactForm
} from "./contactForm";
import { FIELD_RULES } from "./fieldRules";
import { isRepeat } from "./repeats";

/** By field name, or by a row's key. */
export type FormErrors = Readonly<Record<string, string>>;

type FormReading =
  { ok: true; edit: ContactEdit } | { ok: false; message: string; errors: FormErrors };

const REPEATED = {
  phones: "This contact already has that number.",
  emails: "This contact already has that address."
};

/** What the user changed. Untouched fields are neither checked nor tidied, however odd they are. */
export function readContactForm(opened: Contact, form: ContactForm): FormReading {
  const errors: Record<string, string> = {};

  function cleaned(field: TextField | ListField, text: string, errorKey: string): string {
    if (text.trim() === "") return "";
    const { data, error } = FIELD_RULES[field].safeParse(text);
    if (error?.issues[0]) errors[errorKey] = error.issues[0].message;
    return data ?? text;
  }

  function changesTo(field: ListField): EntryChange[] {
    const rows = form[field].filter((row) => row.text.trim() !== "");
    const changes: EntryChange[] = entriesOf(opened, field)
      .filter((entry) => !rows.some((row) => isSameEntry(entry, row.saved)))
      .map((from) => ({ from }));
    const taken = rows.filter((row) => row.text === row.saved?.text).map((row) => row.text);

    for (const { key, label, text, saved } of rows) {
      const to = { label, text };
      if (text !== saved?.text) {
        to.text = cleaned(field, text, key);
        if (taken.some((other) => isRepeat(field, other, to.text))) errors[key] ??= REPEATED[field];
        taken.push(to.text);
      }
      if (!isSameEntry(to, saved)) changes.push({ from: saved, to });
    }
    return changes;
  }

  const texts: ContactEdit["texts"] = {};
  for (const field of TEXT_FIELDS) {
    const before = opened[field] ?? "";
    const after = form[field] === before ? before : cleaned(field, form[field], field);
    if (after !== before) texts[field] = after;
  }
  const edit = {
    texts,
    phones: changesTo("phones"),
    emails: changesTo("emails")
  };

  if (isBlank(form)) {
    return { ok: false, errors, message: "Enter a name, a company, a number or an email." };
  }
  // The field at fault may be scrolled out of sight, so the message names it.
  const faulty = [
    ...TEXT_FIELDS.filter((field) => field in errors),
    ...LIST_FIELDS.filter((field) => form[field].some((row) => row.key in errors))
  ].map((field) => FIELD_NAMES[field]);
  return faulty.length > 0
    ? { ok: false, errors, message: `Not saved yet. Check the ${faulty.join(" and the ")}.` }
    : { ok: true, edit };
}

export function isEmptyEdit({ texts, phones, emails }: ContactEdit): boolean {
  return Object.keys(texts).length + phones.length + emails.length === 0;
}

function isBlank({ firstName, lastName, company, phones, emails }: ContactForm): boolean {
  const rowTexts = [...phones, ...emails].map((row) => row.text);
  return [firstName, lastName, company, ...rowTexts].every((text) => text.trim() === "");
}
