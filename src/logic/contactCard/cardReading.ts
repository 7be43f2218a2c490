import type { Contact } from "@/types/contact";
import type { ContactCard } from "@/types/contactCard";
import { handleInLink, instagramHandle } from "./instagram";
import { distinctEmails, distinctPhones } from "./repeats";

type Profile = NonNullable<ContactCard["socialProfiles"]>[number];
type Link = ContactCard["urlAddresses"][number];

function namesInstagram(text: string | null | undefined): boolean {
  return text?.trim().toLowerCase() === "instagram";
}

export function handleOfProfile({ service, label, username, url }: Profile): string | undefined {
  const typed = namesInstagram(service || label) ? username?.trim() : undefined;
  return typed ? (instagramHandle(typed) ?? typed) : handleInLink(url ?? "");
}

export function handleOfLink({ label, url }: Link): string | undefined {
  return (namesInstagram(label) ? instagramHandle : handleInLink)(url ?? "");
}

export function handleOnCard(card: Pick<ContactCard, "socialProfiles" | "urlAddresses">) {
  return (
    card.socialProfiles?.map(handleOfProfile).find(Boolean) ??
    card.urlAddresses.map(handleOfLink).find(Boolean)
  );
}

/** What the app shows of a card. It runs for every contact at start-up, so it parses no numbers. */
export function contactOnCard(card: ContactCard): Contact {
  const phones = card.phones.map(({ label, number }) => ({
    label: label ?? "",
    number: number ?? ""
  }));
  return {
    deviceContactId: card.id,
    firstName: card.givenName || undefined,
    middleName: card.middleName || undefined,
    lastName: card.familyName || undefined,
    nickname: card.nickname || card.extraNames?.find(({ name }) => name)?.name || undefined,
    company: card.company || undefined,
    phones: distinctPhones(phones),
    emails: distinctEmails(card.emails.map(({ address }) => address ?? "")),
    instagram: handleOnCard(card)
  };
}
