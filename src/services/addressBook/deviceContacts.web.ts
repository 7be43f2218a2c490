import { BLANK_CONTACT } from "@/logic/contactCard/contactForm";
import { editedContact } from "@/logic/contactCard/editedContact";
import { instagramHandle } from "@/logic/contactCard/instagram";
import { distinctEmails, distinctPhones } from "@/logic/contactCard/repeats";
import { newId } from "@/services/newId";
import { showNotice } from "@/services/notices";
import {
  grantPracticeAccess,
  readPracticeContacts,
  readPracticeDevice,
  writePracticeContacts
} from "@/services/practice/practiceStorage";
import type { Contact } from "@/types/contact";
import type { DeviceContacts } from "@/types/deviceContacts";
import { canRead } from "./addressBookStore";

function region(): string {
  return readPracticeDevice().region;
}

function shownOf(stored: Contact): Contact {
  const { deviceContactId, firstName, middleName, lastName, nickname, company, instagram } = stored;
  return {
    deviceContactId,
    firstName: firstName || undefined,
    middleName: middleName || undefined,
    lastName: lastName || undefined,
    nickname: nickname || undefined,
    company: company || undefined,
    phones: distinctPhones(stored.phones),
    emails: distinctEmails(stored.emails),
    instagram: instagram ? (instagramHandle(instagram) ?? instagram) : undefined
  };
}

function writeContacts(contacts: readonly Contact[]) {
  if (!canRead(readPracticeDevice().contactsAccess)) throw new Error("Access to contacts is off");
  writePracticeContacts(contacts);
}

async function grantWithNotice() {
  grantPracticeAccess();
  showNotice("Practice mode: all contacts are now shared");
}

export const deviceContacts: DeviceContacts = {
  region,
  access: async () => readPracticeDevice().contactsAccess,
  askForAccess: async () => grantPracticeAccess(),
  shareMore: grantWithNotice,
  openSettings: grantWithNotice,

  async readAll() {
    return readPracticeContacts().map(shownOf);
  },

  async create(edit) {
    const blank = { ...BLANK_CONTACT, deviceContactId: newId() };
    writeContacts([...readPracticeContacts(), editedContact(blank, edit)]);
    return blank.deviceContactId;
  },

  async reread(contactId) {
    const everyone = readPracticeContacts();
    const stored = everyone.find((contact) => contact.deviceContactId === contactId);
    if (!stored) throw new Error("The contact is gone");
    return {
      current: shownOf(stored),
      apply: async (edit) =>
        writeContacts(everyone.map((one) => (one === stored ? editedContact(one, edit) : one)))
    };
  },

  watch(onChange) {
    const onStorage = ({ key }: StorageEvent) => {
      if (key === null || key === "practice.addressBook") onChange();
    };
    window.addEventListener("storage", onStorage);
    return () => window.removeEventListener("storage", onStorage);
  }
};
