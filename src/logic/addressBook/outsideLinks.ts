import { normalizeNumber } from "@/logic/contacts/phoneNumbers";
import { dialableNumber } from "@/logic/sending/dialableNumber";
import { instagramProfileUrl } from "./instagram";

const SERVICE_CODE = /^[*#][\d*#]+$/;
/** What the dialler sends once the call connects: an extension, or a PIN. */
const AFTER_PAUSE = /[,;][\d,;*#]*$/;

export function callLink(number: string): string {
  const compact = number.replace(/\s/g, "");
  const dialled = SERVICE_CODE.test(compact)
    ? compact
    : dialableNumber(number) + (AFTER_PAUSE.exec(compact)?.[0] ?? "");
  return `tel:${dialled.replaceAll("#", "%23")}`;
}

export function faceTimeLink(number: string): string {
  return `facetime://${dialableNumber(number)}`;
}

/** Undefined when the number's country can't be told, since WhatsApp would guess a wrong one. */
export function whatsAppLink(number: string, region: string): string | undefined {
  const full = normalizeNumber(dialableNumber(number), region);
  return full.startsWith("+") ? `whatsapp://send?phone=${full.slice(1)}` : undefined;
}

export function mailLink(address: string): string {
  return `mailto:${encodeURIComponent(address.trim()).replaceAll("%40", "@")}`;
}

/** The app, then the web. */
export function instagramLinks(handle: string): string[] {
  return [`instagram://user?username=${encodeURIComponent(handle)}`, instagramProfileUrl(handle)];
}
