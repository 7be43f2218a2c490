import { BLANK_CONTACT } from "@/logic/addressBook/contactForm";
import { editedContact } from "@/logic/addressBook/editedContact";
import { clashWith } from "@/logic/addressBook/outsideChanges";
import { numberKeyIn } from "@/logic/addressBook/repeats";
import type { Contact } from "@/types/contact";
import type { ContactEdit } from "@/types/contactEdit";
import type { DeviceContacts } from "@/types/deviceContacts";
import { canRead, type AddressBook } from "./addressBookStore";
import type { FirstSeenTimes } from "./firstSeenTimes";

/** `outdated` says that the contact is still there, but is no longer what was opened. */
type SaveOutcome =
  { ok: true; contactId: string } | { ok: false; message: string; outdated?: boolean };

/** Runs around the write to an existing contact, once it is known to be the right person. */
type AroundWrite = (contactId: string, writeAndReread: () => Promise<void>) => Promise<void>;

/** Makes the function that saves an edit of `opened`, or a new contact when there is none. */
export function contactSaver(
  device: DeviceContacts,
  { store, refresh }: AddressBook,
  firstSeen: FirstSeenTimes,
  now: () => number
) {
  async function create(edit: ContactEdit): Promise<SaveOutcome> {
    const contactId = await device.create(edit);
    const blank = { ...BLANK_CONTACT, deviceContactId: contactId };
    firstSeen.noteCreated(editedContact(blank, edit, numberKeyIn(device.region())), now());
    await refresh();
    return { ok: true, contactId };
  }

  async function change(
    opened: Contact,
    edit: ContactEdit,
    around: AroundWrite
  ): Promise<SaveOutcome> {
    const contactId = opened.deviceContactId;
    const { current, apply } = await device.reread(contactId);
    const message = clashWith(current, opened, edit, numberKeyIn(device.region()));
    if (message) {
      await refresh();
      return { ok: false, message, outdated: true };
    }
    await around(contactId, () => apply(edit).then(refresh));
    return { ok: true, contactId };
  }

  // The phones' own messages are written for programmers, so the cause is found by looking again.
  function causeOfFailure(opened: Contact | undefined): string {
    const { access, directory } = store.getState();
    if (!canRead(access)) return "Access to contacts is off. Turn it on in Settings and try again.";
    return opened && !directory.positionOf.has(opened.deviceContactId)
      ? "This contact was deleted or merged outside the app."
      : "The address book refused the change. It may be full, or the contact may be read-only.";
  }

  return async (
    opened: Contact | undefined,
    edit: ContactEdit,
    around: AroundWrite
  ): Promise<SaveOutcome> => {
    try {
      return await (opened ? change(opened, edit, around) : create(edit));
    } catch {
      await refresh();
      return { ok: false, message: `Not saved. ${causeOfFailure(opened)}` };
    }
  };
}
