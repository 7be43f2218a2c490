import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber
} from "libphonenumber-js/max";
import type { Contact, Phone } from "@/types/contact";
import { splitCallingCode } from "./countries";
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
 * off. `region` is the home country, for telling a mobile from a landline where no label does.
 */
export function textableNumbers(contact: Contact, region: string): TextableNumber[] {
  const usable = usableNumbers(contact);
  if (usable.length < 2) return usable;
  return usable
    .map((number) => ({ number, rank: rankOf(number, region) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ number }) => number);
}

/** The first of `textableNumbers`, found without parsing where a label settles it. */
export function numberToText(contact: Contact, region: string): TextableNumber | undefined {
  const usable = usableNumbers(contact);
  if (usable.length < 2) return usable[0];
  const labeled = usable.find(
    ({ phone, dialable }) =>
      saysMobile(phone.label) && !saysOld(phone.label) && !shortNumberKind(dialable, region)
  );
  return labeled ?? textableNumbers(contact, region)[0];
}

/** By its label, or by the numbering plan where that tells mobiles from landlines. */
export function isMobileNumber(phone: Phone, region: string): boolean {
  return saysMobile(phone.label) || typeOf(phone, region) === "MOBILE";
}

/** Says when a number is too short to be a person's. */
export function shortNumberKind(
  dialable: string,
  region: string
): "emergency" | "shortCode" | undefined {
  if (dialable.length > "+999".length + LONGEST_SHORT_CODE) return undefined;
  const national = dialable.startsWith("+")
    ? (splitCallingCode(dialable.slice(1))?.national ?? dialable.slice(1))
    : dialable;
  if (national.length > LONGEST_SHORT_CODE) return undefined;
  if (EMERGENCY_NUMBER.test(national)) return "emergency";
  // A few small countries have whole numbers this short.
  return parse(dialable, region)?.getType() === "MOBILE" ? undefined : "shortCode";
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
function rankOf({ phone, dialable }: TextableNumber, region: string): number {
  if (shortNumberKind(dialable, region)) return 5;
  if (saysOld(phone.label)) return 4;
  if (saysMobile(phone.label)) return 0;
  const type = typeOf(phone, region);
  if (type === "MOBILE") return 1;
  return type === undefined || type === "FIXED_LINE_OR_MOBILE" ? 2 : 3;
}

// Parsing is slow, and a Phone object lasts until its contact changes.
const knownTypes = new WeakMap<Phone, { region: string; type: string | undefined }>();

function typeOf(phone: Phone, region: string): string | undefined {
  let known = knownTypes.get(phone);
  if (known?.region !== region) {
    known = { region, type: parse(dialableNumber(phone.number), region)?.getType() };
    knownTypes.set(phone, known);
  }
  return known.type;
}

function parse(dialable: string, region: string): PhoneNumber | undefined {
  return parsePhoneNumberFromString(dialable, isSupportedCountry(region) ? region : undefined);
}
