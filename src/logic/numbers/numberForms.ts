import {
  getCountryCallingCode,
  isSupportedCountry,
  parseDigits
} from "libphonenumber-js/max";
import { trunkPrefixOf } from "./countries";

/** How a region's own numbers start: "44" from abroad and "0" at home, in the UK. */
export interface HomePrefixes {
  callingCode: string;
  trunk: string;
}

const PLAINLY_WRITTEN = /^[ -~]*$/;
const INTERNATIONAL = /^\D*(\+|00)/;

export function homePrefixesOf(region: string): HomePrefixes {
  if (!isSupportedCountry(region)) return { callingCode: "", trunk: "" };
  const callingCode = getCountryCallingCode(region);
  return { callingCode, trunk: trunkPrefixOf(callingCode) };
}

export function digitsOf(text: string): string {
  return PLAINLY_WRITTEN.test(text) ? text.replace(/\D+/g, "") : parseDigits(text);
}

/**
 * A number's digits as someone might type them: a home number both with its calling code and
 * with its trunk prefix. Parsing every number properly would take seconds on a phone.
 */
export function numberForms(number: string, { callingCode, trunk }: HomePrefixes): string[] {
  const international = INTERNATIONAL.test(number);
  const digits = digitsOf(
    international ? number.replace(INTERNATIONAL, "").replace("(0)", "") : number
  );
  if (international && !digits.startsWith(callingCode)) return [digits];

  const prefix = international ? callingCode : trunk;
  const national = digits.startsWith(prefix) ? digits.slice(prefix.length) : digits;
  return callingCode.endsWith(trunk)
    ? [callingCode + national]
    : [callingCode + national, trunk + national];
}
