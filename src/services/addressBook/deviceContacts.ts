import * as Contacts from "expo-contacts";
import { presentFormAsync } from "expo-contacts/legacy";
import { openSettings } from "expo-linking";
import { getLocales } from "expo-localization";
import { Platform } from "react-native";
import { contactOnCard } from "@/logic/contactCard/cardReading";
import { cardPatch, newCard } from "@/logic/contactCard/cardWriting";
import { instagramProfileUrl } from "@/logic/contactCard/instagram";
import { showsName } from "@/logic/contactCard/saveChecks";
import { personalName } from "@/logic/contacts/names";
import type { ContactsAccess } from "@/types/contact";
import type { DeviceContacts, SystemForm } from "@/types/deviceContacts";

const { ContactField: Field } = Contacts;

const CARD_FIELDS = [
  Field.GIVEN_NAME,
  Field.MIDDLE_NAME,
  Field.FAMILY_NAME,
  Field.NICKNAME,
  Field.EXTRA_NAMES,
  Field.COMPANY,
  Field.PHONES,
  Field.EMAILS,
  Field.URL_ADDRESSES,
  Field.SOCIAL_PROFILES
] as const;

const NAME_FIELDS = [
  Field.FULL_NAME,
  Field.GIVEN_NAME,
  Field.MIDDLE_NAME,
  Field.FAMILY_NAME
] as const;

const platform = Platform.OS === "android" ? "android" : "ios";

function region(): string {
  return getLocales()[0].regionCode ?? "";
}

type CardPatch = ReturnType<typeof cardPatch>;

/**
 * A linked Android contact has a name for each account, and `patch` writes only the last, which
 * may be a messenger's. So the name goes first, and is put back unless the phone then shows it.
 */
async function patchWithName(onPhone: Contacts.Contact, changes: CardPatch) {
  const { givenName, familyName, ...rest } = changes;
  const before = await onPhone.getDetails(NAME_FIELDS);
  const oldName = { givenName: before.givenName ?? "", familyName: before.familyName ?? "" };
  await onPhone.patch({
    givenName: givenName ?? oldName.givenName,
    familyName: familyName ?? oldName.familyName
  });
  try {
    const after = await onPhone.getDetails(NAME_FIELDS);
    if (!showsName(after.fullName ?? "", before.fullName ?? "", after)) {
      throw new Error("The name went to a linked account's copy");
    }
    if (Object.keys(rest).length > 0) await onPhone.patch(rest);
  } catch (error) {
    await onPhone.patch(oldName);
    throw error;
  }
}

const systemForm: SystemForm = {
  choosesAccount: platform === "android",

  async create(edit, typed) {
    if (platform === "ios") {
      await Contacts.Contact.presentCreateForm(newCard(edit, platform));
      return;
    }
    // On Android `presentCreateForm` loses the name. This call passes it, as one text.
    await presentFormAsync(null, {
      contactType: "person",
      name: personalName(typed),
      firstName: personalName(typed),
      company: typed.company,
      phoneNumbers: typed.phones,
      emails: typed.emails.map((email) => ({ label: "home", email })),
      urlAddresses: typed.instagram
        ? [{ label: "Instagram", url: instagramProfileUrl(typed.instagram) }]
        : []
    });
  },

  async edit(contactId, { texts }) {
    const onPhone = new Contacts.Contact(contactId);
    await onPhone.editWithForm();
    if (platform === "ios" || (texts.firstName ?? texts.lastName) === undefined) return;
    // The app reads the last account's name, which the form leaves alone if it is a messenger's.
    const card = await onPhone.getDetails(NAME_FIELDS);
    const givenName = texts.firstName ?? card.givenName;
    const familyName = texts.lastName ?? card.familyName;
    const shown = card.fullName ?? "";
    const isBehind = !showsName(shown, shown, card);
    if (isBehind && showsName(shown, shown, { ...card, givenName, familyName })) {
      await onPhone.patch({ givenName, familyName });
    }
  }
};

export const deviceContacts: DeviceContacts = {
  region,
  openSettings,
  systemForm,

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
    const cards = await Contacts.Contact.getAllDetails(CARD_FIELDS);
    return cards.map(contactOnCard);
  },

  async create(edit) {
    return (await Contacts.Contact.create(newCard(edit, platform))).id;
  },

  async reread(contactId) {
    const onPhone = new Contacts.Contact(contactId);
    const card = await onPhone.getDetails(CARD_FIELDS);
    return {
      current: contactOnCard(card),
      // Never `update`, which wipes every field that it is not given, the photo too.
      apply(edit) {
        const changes = cardPatch(card, edit, platform);
        const renames = "givenName" in changes || "familyName" in changes;
        return platform === "android" && renames
          ? patchWithName(onPhone, changes)
          : onPhone.patch(changes);
      }
    };
  },

  watch(onChange) {
    const subscription = Contacts.addContactsChangeListener(onChange);
    return () => subscription.remove();
  }
};
