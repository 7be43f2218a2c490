import { BLANK_CONTACT } from "@/logic/contactCard/contactForm";
import { editedContact } from "@/logic/contactCard/editedContact";
import { conflictWith, findCreated, showsEdit } from "@/logic/contactCard/saveChecks";
import { contactWithId } from "@/logic/contacts/directory";
import type { Contact } from "@/types/contact";
import type { ContactEdit } from "@/types/contactEdit";
import type { DeviceContacts, SystemForm } from "@/types/deviceContacts";
import { canRead, type AddressBook } from "./addressBookStore";
import type { FirstSeenTimes } from "./firstSeenTimes";

export interface SaveFailure {
  ok: false;
  message: string;
  /** The contact is still there, but is no longer what was opened. */
  outdated?: boolean;
  /** Saving again with `inSystemForm` may succeed. */
  offersSystemForm?: boolean;
}

type SaveOutcome = { ok: true; contactId: string } | SaveFailure;

/** Runs around the write to an existing contact, once it is known to be the right person. */
type AroundWrite = (contactId: string, writeAndReread: () => Promise<void>) => Promise<void>;

/** Makes the function that saves an edit of `opened`, or a new contact when there is none. */
export function contactSaver(
  device: DeviceContacts,
  { store, refresh, refreshOne }: AddressBook,
  firstSeen: FirstSeenTimes,
  now: () => number
) {
  const listed = (contactId: string) => contactWithId(store.getState().directory, contactId);
  const refusal = (message: string): SaveFailure => ({
    ok: false,
    message,
    offersSystemForm: device.systemForm !== undefined
  });

  async function create(edit: ContactEdit): Promise<SaveOutcome> {
    const contactId = await device.create(edit);
    const blank = { ...BLANK_CONTACT, deviceContactId: contactId };
    firstSeen.noteCreated(editedContact(blank, edit), now());
    await refreshOne(contactId);
    return { ok: true, contactId };
  }

  // Neither phone's form says which contact it made, and Android's not even whether it made one.
  async function createInForm(form: SystemForm, edit: ContactEdit): Promise<SaveOutcome> {
    const typed = editedContact(BLANK_CONTACT, edit);
    const before = store.getState().directory;
    try {
      await form.create(edit, typed);
    } catch {
      return create(edit);
    }
    await refresh();
    const { directory, status } = store.getState();
    const created = findCreated(typed, before, directory);
    if (created) return { ok: true, contactId: created.deviceContactId };
    if (status === "failed" || directory.contacts.length > before.contacts.length) {
      return { ok: false, message: "Couldn't tell whether it was saved. Look for it in Contacts." };
    }
    return { ok: false, message: "Not saved. Save again, and then once more in the phone's form." };
  }

  async function change(opened: Contact, edit: ContactEdit, around: AroundWrite) {
    const contactId = opened.deviceContactId;
    const { current, apply } = await device.reread(contactId);
    const message = conflictWith(current, opened, edit);
    if (message) return refuseAsOutdated(message);
    await around(contactId, () => apply(edit).then(() => refreshOne(contactId)));
    const saved = listed(contactId);
    if (saved && !showsEdit(saved, edit)) {
      return refusal("The phone did not keep all of this change. Part of it may be read-only.");
    }
    return { ok: true, contactId } as const;
  }

  async function changeInForm(
    form: SystemForm,
    opened: Contact,
    edit: ContactEdit,
    around: AroundWrite
  ): Promise<SaveOutcome> {
    const contactId = opened.deviceContactId;
    const { current } = await device.reread(contactId);
    const message = conflictWith(current, opened, edit);
    if (message) return refuseAsOutdated(message);
    const before = listed(contactId);
    await around(contactId, () => form.edit(contactId, edit).then(refresh));
    if (!listed(contactId)) return failure(opened);
    if (listed(contactId) !== before) return { ok: true, contactId };
    return refusal("Nothing that shows here was changed in the phone's form.");
  }

  async function refuseAsOutdated(message: string): Promise<SaveFailure> {
    await refresh();
    return { ok: false, message, outdated: true };
  }

  // The phones' own messages are written for programmers, so the cause is found by looking again.
  function failure(opened: Contact | undefined): SaveFailure {
    if (!canRead(store.getState().access)) {
      const message = "Not saved. Access to contacts is off. Turn it on in Settings and try again.";
      return { ok: false, message };
    }
    if (opened && !listed(opened.deviceContactId)) {
      const message = "Not saved. This contact was deleted or merged outside the app.";
      return { ok: false, message };
    }
    return refusal(
      "Not saved. The address book refused the change. It may be full, or the contact may be read-only or linked to another app."
    );
  }

  return async (
    opened: Contact | undefined,
    edit: ContactEdit,
    around: AroundWrite,
    { inSystemForm = false } = {}
  ): Promise<SaveOutcome> => {
    const form = device.systemForm;
    try {
      if (!opened) {
        const needsForm = form && (inSystemForm || form.choosesAccount);
        return await (needsForm ? createInForm(form, edit) : create(edit));
      }
      if (form && inSystemForm) return await changeInForm(form, opened, edit, around);
      return await change(opened, edit, around);
    } catch {
      await refresh();
      return failure(opened);
    }
  };
}
