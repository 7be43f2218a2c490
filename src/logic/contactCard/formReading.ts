import { z } from "zod";
import { boundedName, cleanName } from "@protocol/text";
import { keysToCall } from "@/logic/numbers/dialableNumber";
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
import { instagramHandle } from "./instagram";
import { isRepeat } from "./repeats";

/** By field name, or by a row's key. */
export type FormErrors = Readonly<Record<string, string>>;

type FormReading =
  { ok: true; edit: ContactEdit } | { ok: false; message: string; errors: FormErrors };

const MAX_NAME = 100;
const MAX_NUMBER = 40;
const MAX_EMAIL = 254;
const MIN_DIGITS = 3;

// Numbers and addresses copied from a phone come wrapped in marks that can't be seen.
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const EMAIL = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;

function pasted(scheme: RegExp) {
  return z.string().overwrite((text) => cleanName(text.replace(INVISIBLE, "")).replace(scheme, ""));
}

/** Each takes text that is not blank, and gives it back cleaned. */
const FIELD_RULES = {
  firstName: boundedName("A first name", MAX_NAME),
  lastName: boundedName("A last name", MAX_NAME),
  company: boundedName("A company", MAX_NAME),
  instagram: pasted(/^@/)
    .transform(instagramHandle)
    .pipe(z.string("Enter a handle such as @lee.park, or paste the link to the profile.")),
  phones: pasted(/^tel: ?/i)
    .max(MAX_NUMBER, { error: `A number can have at most ${MAX_NUMBER} characters.`, abort: true })
    .refine((number) => keysToCall(number).length >= MIN_DIGITS, "Enter one number, in digits."),
  emails: pasted(/^mailto: ?/i)
    .max(MAX_EMAIL, { error: `An email can have at most ${MAX_EMAIL} characters.`, abort: true })
    .regex(EMAIL, "Enter one address, such as lee@example.com.")
};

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
