import { normalizeNumber } from "@/logic/numbers/phoneNumbers";
import { dialableNumber } from "@/logic/numbers/dialableNumber";
import { instagramProfileUrl } from "./instagram";

const KEYS_WITH_CODE = /^(?=.*\d)\d*[*#,;][\d*#+,;]+$/;
/** What the dialler sends once the call connects: an extension, or a PIN. */
const AFTER_PAUSE = /[,;][\d,;*#]*$/;

/** The keys that a call presses, or "". Unlike a text, it can use codes and pauses. */
export function keysToCall(number: string): string {
  const compact = number.replace(/[\s().-]/g, "");
  const dialable = dialableNumber(number);
  if (dialable !== "") return dialable + (AFTER_PAUSE.exec(compact)?.[0] ?? "");
  return KEYS_WITH_CODE.test(compact) ? compact : "";
}

export function callLink(number: string): string {
  return `tel:${keysToCall(number).replaceAll("#", "%23")}`;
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
