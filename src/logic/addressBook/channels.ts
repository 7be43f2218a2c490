import { isMobile } from "@/logic/numbers/phoneNumbers";
import { dialableNumber } from "@/logic/numbers/dialableNumber";
import type { Contact } from "@/types/contact";
import type { PhonePlatform } from "@/types/deviceContacts";
import {
  callLink,
  faceTimeLink,
  instagramLinks,
  keysToCall,
  mailLink,
  whatsAppLink
} from "./outsideLinks";
import { phoneLabelText } from "@/logic/numbers/phoneLabels";

export const CHANNELS = ["text", "call", "video", "email", "whatsApp", "instagram"] as const;

export type Channel = (typeof CHANNELS)[number];

/** A number, address or handle that a channel can use. */
export interface Destination {
  address: string;
  label?: string;
}

/** The links to try in turn, and what to tell the user if none opens. */
interface HandOff {
  links: string[];
  otherwise: string;
}

/** The number that Send would use comes first. With none, the channel's button is disabled. */
export function destinationsOf(contact: Contact, channel: Channel): Destination[] {
  if (channel === "email") return contact.emails.map((address) => ({ address }));
  if (channel === "instagram") return contact.instagram ? [{ address: contact.instagram }] : [];
  const read = channel === "call" ? keysToCall : dialableNumber;
  const phones = contact.phones.filter(({ number }) => read(number) !== "");
  return [...phones.filter(isMobile), ...phones.filter((phone) => !isMobile(phone))].map(
    ({ label, number }) => ({ address: number, label: phoneLabelText(label) })
  );
}

/** Android has no standard link for a video call, so WhatsApp stands in. */
export function goesThroughWhatsApp(channel: Channel, platform: PhonePlatform): boolean {
  return channel === "video" && platform === "android";
}

export function handOffFor(
  channel: Exclude<Channel, "text">,
  address: string,
  { region, platform }: { region: string; platform: PhonePlatform }
): HandOff {
  if (channel === "whatsApp" || goesThroughWhatsApp(channel, platform)) {
    const link = whatsAppLink(address, region);
    return link
      ? { links: [link], otherwise: "WhatsApp isn't installed on this phone." }
      : { links: [], otherwise: "WhatsApp needs the full number. Add its country and area code." };
  }
  switch (channel) {
    case "call":
      return { links: [callLink(address)], otherwise: "This device can't make calls." };
    case "video":
      return {
        links: [faceTimeLink(address)],
        otherwise: "FaceTime isn't available on this phone."
      };
    case "email":
      return { links: [mailLink(address)], otherwise: "This phone has no mail app." };
    case "instagram":
      return { links: instagramLinks(address), otherwise: "Instagram couldn't be opened." };
  }
}
