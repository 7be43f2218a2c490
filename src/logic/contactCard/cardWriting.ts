import type { ContactCard } from "@/types/contactCard";
import type { ContactEdit } from "@/types/contactEdit";
import type { PhonePlatform } from "@/types/deviceContacts";
import { handleOfLink, handleOfProfile, handleOnCard } from "./cardReading";
import { entriesAfter } from "./editedContact";
import { instagramProfileUrl } from "./instagram";

type CardLists = Pick<ContactCard, "phones" | "emails" | "urlAddresses" | "socialProfiles">;

const INSTAGRAM = "Instagram";
const NO_ENTRIES: CardLists = { phones: [], emails: [], urlAddresses: [] };

/** The argument of `patch`: only the fields that `edit` changes. */
export function cardPatch(card: CardLists, edit: ContactEdit, platform: PhonePlatform) {
  const { firstName, lastName, company, instagram } = edit.texts;
  const phones = card.phones.map(({ id, number }) => ({ id, text: number ?? "" }));
  const emails = card.emails.map(({ id, address }) => ({ id, text: address ?? "" }));

  // A kept entry repeats its value, because Android refuses an update that sets nothing.
  return {
    ...(firstName !== undefined && { givenName: firstName }),
    ...(lastName !== undefined && { familyName: lastName }),
    ...(company !== undefined && { company }),
    ...(edit.phones.length > 0 && {
      phones: entriesAfter("phones", phones, edit.phones).map(({ text, ...entry }) => ({
        ...entry,
        number: text
      }))
    }),
    ...(edit.emails.length > 0 && {
      emails: entriesAfter("emails", emails, edit.emails).map(({ text, ...entry }) => ({
        ...entry,
        address: text
      }))
    }),
    ...(instagram !== undefined && instagramPatch(card, instagram, platform))
  };
}

export function newCard(edit: ContactEdit, platform: PhonePlatform) {
  return cardPatch(NO_ENTRIES, edit, platform);
}

/** Changes the handle wherever the card holds it. Android has no social profiles, only links. */
function instagramPatch(card: CardLists, handle: string, platform: PhonePlatform) {
  const { socialProfiles = [], urlAddresses } = card;
  const shown = handleOnCard(card);
  const url = instagramProfileUrl(handle);
  const profiles: { id: string; url?: string }[] = socialProfiles.map(({ id }) => ({ id }));
  const links = urlAddresses.map((link) => ({ id: link.id, url: link.url }));

  if (shown === undefined && handle === "") return {};
  if (shown === undefined) {
    const profile = { label: INSTAGRAM, service: INSTAGRAM, username: handle, url };
    return platform === "ios"
      ? { socialProfiles: [...profiles, profile] }
      : { urlAddresses: [...links, { label: INSTAGRAM, url }] };
  }

  const inProfiles = socialProfiles.map((profile) => handleOfProfile(profile) === shown);
  const inLinks = urlAddresses.map((link) => handleOfLink(link) === shown);
  const rewritten = <Entry>(entries: Entry[], holds: boolean[], change: object) =>
    entries.flatMap((entry, index) => {
      if (!holds[index]) return [entry];
      return handle === "" ? [] : [{ ...entry, ...change }];
    });
  return {
    ...(inProfiles.includes(true) && {
      socialProfiles: rewritten(profiles, inProfiles, { username: handle, url, userId: "" })
    }),
    ...(inLinks.includes(true) && { urlAddresses: rewritten(links, inLinks, { url }) })
  };
}
