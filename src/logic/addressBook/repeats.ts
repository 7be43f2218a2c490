import { digitsOf, homePrefixesOf, numberForms } from "@/logic/numbers/numberForms";
import { isMobile } from "@/logic/numbers/phoneNumbers";
import type { Phone } from "@/types/contact";

/** Equal for two ways of writing one number, or one address. */
export type EntryKey = (text: string) => string;

const DIGIT = /\d/;
/** The letters of a spelled number, codes and pauses also tell two numbers apart. */
const NOT_LETTER_OR_CODE = /[^a-z*#,;]/g;

/** For comparing one contact's numbers, where parsing each would slow the start of the app. */
export function numberKeyIn(region: string): EntryKey {
  const prefixes = homePrefixesOf(region);
  return (number) =>
    (numberForms(number, prefixes)[0] ?? "") + number.toLowerCase().replace(NOT_LETTER_OR_CODE, "");
}

export function emailKey(address: string): string {
  return address.trim().toLowerCase();
}

/** Each number once. Of its repeats the first mobile stays, so the number to text is the same. */
export function distinctPhones(phones: Phone[], keyOf: EntryKey): Phone[] {
  const dialable = phones.filter(({ number }) => DIGIT.test(number) || digitsOf(number) !== "");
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
