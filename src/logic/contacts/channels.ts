import { dialableNumber, keysToCall } from "@/logic/numbers/dialableNumber";
import { internationalNumber, type HomeCountry } from "@/logic/numbers/homeCountry";
import { textableNumbers } from "@/logic/numbers/numberToText";
import { phoneLabelText } from "@/logic/numbers/phoneLabels";
import type { Contact } from "@/types/contact";
import type { PhonePlatform } from "@/types/deviceContacts";
import { instagramProfileUrl } from "@/logic/contactCard/instagram";

export const CHANNELS = ["text", "call", "video", "email", "whatsApp", "instagram"] as const;

export type Channel = (typeof CHANNELS)[number];

/** A number, address or handle that a channel can use. */
export interface Destination {
  address: string;
  label?: string;
  /** The full number that WhatsApp would be given, where its country code is only a guess. */
  guessed?: string;
}

/** What a hand-off needs to know about this phone. */
export interface PhoneSetup {
  platform: PhonePlatform;
  region: string;
  home: HomeCountry;
}

/** The links to try in turn, and what to tell the user if none opens. */
interface HandOff {
  links: string[];
  otherwise?: string;
}

/** Whether the contact has anything for this channel. Without it, the button is disabled. */
export function canUse(contact: Contact, channel: Channel): boolean {
  return addressesOf(contact, channel, "").length > 0;
}

/** The number that Send would use comes first. */
export function destinationsOf(contact: Contact, channel: Channel, phone: PhoneSetup) {
  const destinations = addressesOf(contact, channel, phone.home.country);
  if (!opensWhatsApp(channel, phone.platform)) return destinations;
  return destinations.map((one) => ({ ...one, guessed: guessedNumber(one.address, phone) }));
}

/** Android has no standard link for a video call, so WhatsApp stands in. */
export function opensWhatsApp(channel: Channel, platform: PhonePlatform): boolean {
  return channel === "whatsApp" || (channel === "video" && platform === "android");
}

export function handOffFor(
  channel: Exclude<Channel, "text">,
  address: string,
  { platform, home }: PhoneSetup
): HandOff {
  if (opensWhatsApp(channel, platform)) {
    const digits = internationalNumber(address, home.country)?.digits;
    return digits
      ? {
          links: [`whatsapp://send?phone=${digits}`],
          otherwise: "WhatsApp isn't installed on this phone."
        }
      : { links: [], otherwise: "WhatsApp needs the full number. Add its country and area code." };
  }
  if (channel === "email") {
    const mailbox = encodeURIComponent(address.trim()).replaceAll("%40", "@");
    return { links: [`mailto:${mailbox}`], otherwise: "This phone has no mail app." };
  }
  if (channel === "instagram") {
    const inApp = `instagram://user?username=${encodeURIComponent(address)}`;
    return {
      links: [inApp, instagramProfileUrl(address)],
      otherwise: "Instagram couldn't be opened."
    };
  }
  // iOS asks before it calls, and Cancel looks the same to the app as a link that nothing opens.
  if (channel === "video") return { links: [`facetime://${dialableNumber(address)}`] };
  return {
    links: [`tel:${keysToCall(address).replaceAll("#", "%23")}`],
    otherwise: platform === "ios" ? undefined : "This device can't make calls."
  };
}

function addressesOf(contact: Contact, channel: Channel, homeCountry: string): Destination[] {
  if (channel === "email") return contact.emails.map((address) => ({ address }));
  if (channel === "instagram") return contact.instagram ? [{ address: contact.instagram }] : [];
  const phones = textableNumbers(contact, homeCountry).map(({ phone }) => phone);
  if (channel === "call") {
    phones.push(...contact.phones.filter((one) => !phones.includes(one) && keysToCall(one.number)));
  }
  return phones.map(({ label, number }) => ({ address: number, label: phoneLabelText(label) }));
}

function guessedNumber(written: string, { platform, region, home }: PhoneSetup) {
  const full = internationalNumber(written, home.country);
  if (!full?.codeAdded) return undefined;
  // An iPhone's region is the user's own choice. Android's only follows the language.
  const isKnown = home.confirmed || (platform === "ios" && home.country === region);
  return isKnown && full.isValid ? undefined : full.shown;
}
