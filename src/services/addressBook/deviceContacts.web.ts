import { instagramHandle } from "@/logic/addressBook/instagram";
import { distinctEmails, distinctPhones, numberKeyIn } from "@/logic/addressBook/repeats";
import { showNotice } from "@/services/notices";
import {
  grantPracticeAccess,
  readPracticeContacts,
  readPracticeDevice
} from "@/services/practice/practiceStorage";
import type { Contact } from "@/types/contact";
import type { DeviceContacts } from "@/types/deviceContacts";

function region(): string {
  return readPracticeDevice().region;
}

function shownOf(stored: readonly Contact[]): Contact[] {
  const keyOf = numberKeyIn(region());
  return stored.map(({ phones = [], emails = [], instagram, ...contact }) => ({
    deviceContactId: contact.deviceContactId,
    firstName: contact.firstName || undefined,
    lastName: contact.lastName || undefined,
    company: contact.company || undefined,
    phones: distinctPhones(phones, keyOf),
    emails: distinctEmails(emails),
    instagram: instagram ? (instagramHandle(instagram) ?? instagram) : undefined
  }));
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
  readAll: async () => shownOf(readPracticeContacts()),

  watch(onChange) {
    const onStorage = ({ key }: StorageEvent) => {
      if (key === null || key === "practice.addressBook") onChange();
    };
    window.addEventListener("storage", onStorage);
    return () => window.removeEventListener("storage", onStorage);
  }
};
