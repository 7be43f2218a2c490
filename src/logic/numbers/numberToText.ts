import type { Contact, Phone } from "@/types/contact";
import { parseNumber, splitCallingCode } from "./countries";
import { dialableNumber } from "./dialableNumber";
import { saysFaxOrPager, saysMobile, saysOld } from "./phoneLabels";

/** One of a contact's numbers, with the digits that a message sheet is given for it. */
export interface TextableNumber {
  phone: Phone;
  dialable: string;
}

const LONGEST_SHORT_CODE = 6;
const EMERGENCY_NUMBER = /^(?:000|1[0-2]\d|19\d|911|933|988|99\d|1[578])$/;

/**
 * The numbers that can be texted, best first. Faxes, pagers and whatever isn't one number are left
 * off. Where no label tells a mobile from a landline, the numbering plan does.
 */
export function textableNumbers(contact: Contact, homeCountry: string): TextableNumber[] {
  const usable = usableNumbers(contact);
  if (usable.length < 2) return usable;
  return usable
    .map((number) => ({ number, rank: rankOf(number, homeCountry) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ number }) => number);
}

/** The first of `textableNumbers`, found without parsing where a label settles it. */
export function numberToText(contact: Contact, homeCountry: string): TextableNumber | undefined {
  const usable = usableNumbers(contact);
  if (usable.length < 2) return usable[0];
  const labeled = usable.find(
    ({ phone, dialable }) =>
      saysMobile(phone.label) && !saysOld(phone.label) && !shortNumberKind(dialable, homeCountry)
  );
  return labeled ?? textableNumbers(contact, homeCountry)[0];
}

/** By its label, or by the numbering plan where that tells mobiles from landlines. */
export function isMobileNumber(phone: Phone, homeCountry: string): boolean {
  return saysMobile(phone.label) || typeOf(phone, homeCountry) === "MOBILE";
}

/** Says when a number is too short to be a person's. */
export function shortNumberKind(
  dialable: string,
  homeCountry: string
): "emergency" | "shortCode" | undefined {
  if (dialable.length > "+999".length + LONGEST_SHORT_CODE) return undefined;
  const national = dialable.startsWith("+")
    ? (splitCallingCode(dialable.slice(1))?.national ?? dialable.slice(1))
    : dialable;
  if (national.length > LONGEST_SHORT_CODE) return undefined;
  if (EMERGENCY_NUMBER.test(national)) return "emergency";
  // A few small countries have whole numbers this short.
  return parseNumber(dialable, homeCountry)?.getType() === "MOBILE" ? undefined : "shortCode";
}

function usableNumbers({ phones }: Contact): TextableNumber[] {
  const usable: TextableNumber[] = [];
  for (const phone of phones) {
    const dialable = saysFaxOrPager(phone.label) ? "" : dialableNumber(phone.number);
    if (dialable !== "") usable.push({ phone, dialable });
  }
  return usable;
}

/** Lower is better. Numbers of one rank keep the address book's order. */
function rankOf({ phone, dialable }: TextableNumber, homeCountry: string): number {
  if (shortNumberKind(dialable, homeCountry)) return 5;
  if (saysOld(phone.label)) return 4;
  if (saysMobile(phone.label)) return 0;
  const type = typeOf(phone, homeCountry);
  if (type === "MOBILE") return 1;
  return type === undefined || type === "FIXED_LINE_OR_MOBILE" ? 2 : 3;
}

// Parsing is slow, and a Phone object lasts until its contact changes.
const knownTypes = new WeakMap<Phone, { homeCountry: string; type: string | undefined }>();

function typeOf(phone: Phone, homeCountry: string): string | undefined {
  let known = knownTypes.get(phone);
  if (known?.homeCountry !== homeCountry) {
    known = {
      homeCountry,
      type: parseNumber(dialableNumber(phone.number), homeCountry)?.getType()
    };
    knownTypes.set(phone, known);
  }
  return known.type;
}
