import { parseDigits } from "libphonenumber-js/max";
import type { Contact, Phone } from "@/types/contact";
import { parseNumber } from "./countries";

// Links are stored under the number that this file chooses and spells, so none of it may change.
// The number to text is chosen in numberToText.ts.

const MOBILE_LABELS = new Set(["mobile", "iphone", "workmobile", "cell"]);

export function hasMobileLabel(phone: Phone): boolean {
  return MOBILE_LABELS.has(phone.label.trim().toLowerCase());
}

/** The number in a link's key: the first mobile, else the first. */
export function primaryPhone(contact: Contact): Phone | undefined {
  return contact.phones.find(hasMobileLabel) ?? contact.phones[0];
}

/** E.164 where the number parses in the phone's region, else its digits. Slow: avoid it in bulk. */
export function normalizeNumber(number: string, region: string): string {
  const parsed = parseNumber(number, region);
  return parsed?.isPossible() ? parsed.number : parseDigits(number);
}
