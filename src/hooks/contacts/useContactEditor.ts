import { useRef, useState } from "react";
import { useAddressBook, useAddressBookActions } from "@/context/AddressBookContext";
import { useTaggingEngine } from "@/context/TaggingContext";
import {
  BLANK_CONTACT,
  differsFrom,
  formOf,
  type ContactForm
} from "@/logic/addressBook/contactForm";
import { isEmptyEdit, readContactForm } from "@/logic/addressBook/formReading";
import { numberKeyIn } from "@/logic/addressBook/repeats";
import type { Contact } from "@/types/contact";

/** The form for `opened`, which must stay the same object, or for a new contact. */
export function useContactEditor(opened: Contact | undefined) {
  const start = opened ?? BLANK_CONTACT;
  const numberKey = numberKeyIn(useAddressBook((state) => state.region));
  const addressBook = useAddressBookActions();
  const tagging = useTaggingEngine();
  const [form, setForm] = useState(() => formOf(start));
  const [checked, setChecked] = useState(false);
  const [failure, setFailure] = useState<{ message: string; outdated?: boolean }>();
  const [busy, setBusy] = useState(false);
  // A second tap can arrive before the button is redrawn as busy.
  const saving = useRef(false);

  const reading = readContactForm(start, form, numberKey);
  const invalid = checked && !reading.ok ? reading : undefined;
  const changed = differsFrom(start, form);

  /** Resolves to the contact's id once it is saved. */
  async function save(): Promise<string | undefined> {
    const nothingToWrite = reading.ok ? isEmptyEdit(reading.edit) : !changed;
    if (opened && nothingToWrite) return opened.deviceContactId;
    setChecked(true);
    setFailure(undefined);
    if (!reading.ok || saving.current) return undefined;

    saving.current = true;
    setBusy(true);
    const outcome = await addressBook.save(opened, reading.edit, tagging.whileEditing);
    if (outcome.ok) return outcome.contactId;
    saving.current = false;
    setBusy(false);
    setFailure(outcome);
    return undefined;
  }

  return {
    form,
    errors: invalid?.errors ?? {},
    problem: invalid?.message ?? failure?.message,
    outdated: failure?.outdated ?? false,
    changed,
    busy,
    change: (changes: Partial<ContactForm>) => setForm((before) => ({ ...before, ...changes })),
    save
  };
}
