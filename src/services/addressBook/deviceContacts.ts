import * as Contacts from "expo-contacts";
import { openSettings } from "expo-linking";
import { getLocales } from "expo-localization";
import { Platform } from "react-native";
import { contactOnCard } from "@/logic/addressBook/cardReading";
import { cardPatch, newCard } from "@/logic/addressBook/cardWriting";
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

const platform = Platform.OS === "android" ? "android" : "ios";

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

  async create(edit) {
    return (await Contacts.Contact.create(newCard(edit, numberKeyIn(region()), platform))).id;
  },

  async reread(contactId) {
    const keyOf = numberKeyIn(region());
    const onPhone = new Contacts.Contact(contactId);
    const card = await onPhone.getDetails(CARD_FIELDS);
    return {
      current: contactOnCard(card, keyOf),
      // Never `update`, which wipes every field that it is not given, the photo too.
      apply: (edit) => onPhone.patch(cardPatch(card, edit, keyOf, platform))
    };
  },

  watch(onChange) {
    const subscription = Contacts.addContactsChangeListener(onChange);
    return () => subscription.remove();
  }
};
