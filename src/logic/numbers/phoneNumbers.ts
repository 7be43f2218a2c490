import { isSupportedCountry, parseDigits, parsePhoneNumberFromString } from "libphonenumber-js/max";
import type { Contact, Phone } from "@/types/contact";

const MOBILE_LABELS = new Set(["mobile", "iphone", "workmobile", "cell"]);

export function isMobile(phone: Phone): boolean {
  return MOBILE_LABELS.has(phone.label.trim().toLowerCase());
}

/** The number that is texted and that keys a contact's tags: the first mobile, else the first. */
export function primaryPhone(contact: Contact): Phone | undefined {
  return contact.phones.find(isMobile) ?? contact.phones[0];
}

/** E.164 where the number parses in the phone's region, else its digits. Slow: avoid it in bulk. */
export function normalizeNumber(number: string, region: string): string {
  const parsed = parsePhoneNumberFromString(
    number,
    isSupportedCountry(region) ? region : undefined
  );
  return parsed?.isPossible() ? parsed.number : parseDigits(number);
}
