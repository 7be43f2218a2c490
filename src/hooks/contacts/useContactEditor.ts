import { useRef, useState } from "react";
import { useAddressBookActions, useAddressBookStore } from "@/context/AddressBookContext";
import { useTaggingEngine } from "@/context/TaggingContext";
import { useDoNotTextActions } from "@/hooks/sending/useDoNotText";
import {
  BLANK_CONTACT,
  differsFrom,
  formOf,
  type ContactForm
} from "@/logic/contactCard/contactForm";
import { isEmptyEdit, readContactForm } from "@/logic/contactCard/formReading";
import { contactWithId } from "@/logic/contacts/directory";
import { isSamePerson } from "@/logic/matching/samePerson";
import type { SaveFailure } from "@/services/addressBook/contactSaver";
import type { Contact } from "@/types/contact";

/** The form for `opened`, which must stay the same object, or for a new contact. */
export function useContactEditor(opened: Contact | undefined) {
  const start = opened ?? BLANK_CONTACT;
  const addressBook = useAddressBookActions();
  const book = useAddressBookStore();
  const tagging = useTaggingEngine();
  const { carryOver } = useDoNotTextActions();
  const [form, setForm] = useState(() => formOf(start));
  const [checked, setChecked] = useState(false);
  const [failure, setFailure] = useState<SaveFailure>();
  const [busy, setBusy] = useState(false);
  // A second tap can arrive before the button is redrawn as busy.
  const saving = useRef(false);

  const reading = readContactForm(start, form);
  const invalid = checked && !reading.ok ? reading : undefined;
  const changed = differsFrom(start, form);

  /** Resolves to the contact's id once it is saved. */
  async function save({ inSystemForm = false } = {}): Promise<string | undefined> {
    const nothingToWrite = reading.ok ? isEmptyEdit(reading.edit) : !changed;
    if (opened && nothingToWrite) {
      // Tags may still be saved, and must not go to someone who has taken over the id.
      const now = contactWithId(book.getState().directory, opened.deviceContactId);
      if (!now || isSamePerson(opened, now)) return opened.deviceContactId;
      const message =
        "Not saved. This contact changed outside the app, and may now be someone else.";
      setFailure({ ok: false, message, outdated: true });
      return undefined;
    }
    setChecked(true);
    setFailure(undefined);
    if (!reading.ok || saving.current) return undefined;

    saving.current = true;
    setBusy(true);
    const { edit } = reading;
    const typedNumbers = edit.phones.flatMap(({ to }) => to?.text ?? []);
    const keepingTagsAndDoNotText = async (contactId: string, write: () => Promise<void>) => {
      await carryOver(start, typedNumbers);
      await tagging.whileEditing(contactId, write);
      // The phone's own form can save numbers that were never typed here.
      const saved = inSystemForm && contactWithId(book.getState().directory, contactId);
      const savedNumbers = saved ? saved.phones.map(({ number }) => number) : [];
      await carryOver(start, savedNumbers);
    };
    const outcome = await addressBook.save(opened, edit, keepingTagsAndDoNotText, { inSystemForm });
    if (outcome.ok) return outcome.contactId;
    saving.current = false;
    setBusy(false);
    setFailure(outcome);
    return undefined;
  }

  /** Empties the form for the next new contact. */
  function clear() {
    saving.current = false;
    setForm(formOf(start));
    setChecked(false);
    setFailure(undefined);
    setBusy(false);
  }

  return {
    form,
    errors: invalid?.errors ?? {},
    problem: invalid?.message ?? failure?.message,
    outdated: failure?.outdated ?? false,
    offersSystemForm: failure?.offersSystemForm ?? false,
    changed,
    busy,
    change: (changes: Partial<ContactForm>) => setForm((before) => ({ ...before, ...changes })),
    save,
    clear
  };
}
