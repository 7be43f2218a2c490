import { getCountryCallingCode, isSupportedCountry, parseDigits } from "libphonenumber-js/min";
import { isMobile } from "@/logic/contacts/phoneNumbers";
import type { Phone } from "@/types/contact";

export type NumberKey = (number: string) => string;

const NOT_DIGITS = /\D/g;
const DIGIT = /\d/;
const INTERNATIONAL = /^\D*\+/;
const SHORTEST_FULL_NUMBER = 8;

export function hasDigit(number: string): boolean {
  return DIGIT.test(number) || parseDigits(number) !== "";
}

/**
 * Gives "+1 202-555-0143" and "(202) 555-0143" one key on a US phone. It only compares the numbers
 * of one contact, where parsing each would slow the start of the app.
 */
export function numberKeyIn(region: string): NumberKey {
  const homeCode = isSupportedCountry(region) ? getCountryCallingCode(region) : undefined;
  const trunkPrefix = homeCode === "1" ? /^1/ : /^0/;

  return (number) => {
    let digits = number.replace(NOT_DIGITS, "") || parseDigits(number);
    if (INTERNATIONAL.test(number)) {
      if (!homeCode || !digits.startsWith(homeCode)) return `+${digits}`;
      digits = digits.slice(homeCode.length);
    }
    return digits.length < SHORTEST_FULL_NUMBER ? digits : digits.replace(trunkPrefix, "");
  };
}

export function emailKey(address: string): string {
  return address.trim().toLowerCase();
}

/** Each number once. Of its repeats the first mobile stays, so the number to text is the same. */
export function distinctPhones(phones: Phone[], keyOf: NumberKey): Phone[] {
  const dialable = phones.filter((phone) => hasDigit(phone.number));
  if (dialable.length < 2) return dialable;

  const shown = new Map<string, Phone>();
  for (const phone of dialable) {
    const key = keyOf(phone.number);
    const earlier = shown.get(key);
    if (earlier && (isMobile(earlier) || !isMobile(phone))) continue;
    shown.delete(key);
    shown.set(key, phone);
  }
  return [...shown.values()];
}

export function distinctEmails(emails: string[]): string[] {
  const filled = emails.filter((email) => email.trim() !== "");
  if (filled.length < 2) return filled;
  const keys = filled.map(emailKey);
  return filled.filter((email, index) => keys.indexOf(emailKey(email)) === index);
}
