import * as Contacts from "expo-contacts";
import { openSettings } from "expo-linking";
import { getLocales } from "expo-localization";
import { contactOnCard } from "@/logic/addressBook/cardReading";
import { numberKeyIn } from "@/logic/addressBook/repeats";
import type { ContactsAccess } from "@/types/contact";
import type { DeviceContacts } from "@/types/deviceContacts";

const { GIVEN_NAME, FAMILY_NAME, COMPANY, PHONES, EMAILS, URL_ADDRESSES, SOCIAL_PROFILES } =
  Contacts.ContactField;

const CARD_FIELDS = [
  GIVEN_NAME,
  FAMILY_NAME,
  COMPANY,
  PHONES,
  EMAILS,
  URL_ADDRESSES,
  SOCIAL_PROFILES
] as const;

function region(): string {
  return getLocales()[0].regionCode ?? "";
}

export const deviceContacts: DeviceContacts = {
  region,
  openSettings,

  async access(): Promise<ContactsAccess> {
    const { status, accessPrivileges } = await Contacts.getPermissionsAsync();
    return accessPrivileges === "limited" ? "limited" : status;
  },

  async askForAccess() {
    await Contacts.requestPermissionsAsync();
  },

  async shareMore() {
    await Contacts.Contact.presentAccessPicker();
  },

  async readAll() {
    const keyOf = numberKeyIn(region());
    const cards = await Contacts.Contact.getAllDetails(CARD_FIELDS);
    return cards.map((card) => contactOnCard(card, keyOf));
  },

  watch(onChange) {
    const subscription = Contacts.addContactsChangeListener(onChange);
    return () => subscription.remove();
  }
};
