import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString
} from "libphonenumber-js/max";
import { groupBy } from "@/logic/groupBy";
import type { Contact } from "@/types/contact";
import { mainCountryOf, parseNumber, splitCallingCode } from "./countries";
import { dialableNumber, digitsOf } from "./dialableNumber";
import { spellingsOf } from "./spellings";

/** The country of the numbers that are written without a country code. */
export interface HomeCountry {
  country: string;
  /** Whether the address book's own numbers name the same country as the phone's setting. */
  confirmed: boolean;
}

const MOST_WITH_CODE = 100;
const MOST_PASSES = 10;
const MOST_WITHOUT_CODE = 20;
/** With fewer, the numbers of one country may be a friend or two abroad. */
const ENOUGH_TO_BREAK_A_TIE = 3;

/**
 * Android's region is the country of its language, so English (US) in India gives "US". The
 * commonest country code in the address book wins, unless the other numbers fit the region better.
 */
export function homeCountryOf(contacts: readonly Contact[], region: string): HomeCountry {
  const { withCode, withoutCode } = sampleNumbers(contacts);
  const byCode = groupBy(withCode, (number) => {
    const full = splitCallingCode(digitsOf(number));
    return full ? [full.code] : [];
  });
  const [commonest] = [...byCode].sort(([, a], [, b]) => b.length - a.length);
  if (!commonest) return { country: region, confirmed: false };
  const [code, { length: count }] = commonest;
  const regionCode = isSupportedCountry(region) ? getCountryCallingCode(region) : "";
  if (byCode.get(regionCode)?.length === count) return { country: region, confirmed: true };

  const country = mainCountryOf(code);
  const fit = (home: string) =>
    withoutCode.filter((number) => parseNumber(dialableNumber(number), home)?.isValid()).length;
  const lead = fit(country) - fit(region);
  const wins = lead > 0 || (lead === 0 && (count >= ENOUGH_TO_BREAK_A_TIE || !regionCode));
  return { country: wins ? country : region, confirmed: false };
}

/** A number with its country code, in today's spelling. */
export interface InternationalNumber {
  digits: string;
  shown: string;
  /** The code is the home country's, because the number had none. */
  codeAdded: boolean;
  isValid: boolean;
}

/** Undefined for a number that can't be whole, such as one with no area code. */
export function internationalNumber(
  written: string,
  homeCountry: string
): InternationalNumber | undefined {
  const dialable = dialableNumber(written);
  // People keep the 00 or 011 of another country, where this one dials something else.
  for (const reading of [dialable, dialable.replace(/^(?:00|011)/, "+")]) {
    const read = parseNumber(reading, homeCountry);
    if (!read) continue;
    const code = read.countryCallingCode;
    const [national] = spellingsOf({ code, national: read.nationalNumber });
    const number = parsePhoneNumberFromString(`+${code}${national}`);
    if (!number?.isPossible()) continue;
    const hasExitCode = /^0[01]/.test(reading) && reading.endsWith(read.number.slice(1));
    const hasCode = reading.startsWith("+") || hasExitCode;
    return {
      digits: number.number.slice(1),
      shown: number.formatInternational(),
      codeAdded: !hasCode,
      isValid: number.isValid()
    };
  }
  return undefined;
}

/** Takes people from all through the book, and stops when it has enough. */
function sampleNumbers(contacts: readonly Contact[]) {
  const withCode: string[] = [];
  const withoutCode: string[] = [];
  const stride = Math.ceil(contacts.length / MOST_WITH_CODE);
  for (
    let first = 0;
    first < Math.min(stride, MOST_PASSES) && withCode.length < MOST_WITH_CODE;
    first++
  ) {
    for (let at = first; at < contacts.length; at += stride) {
      for (const { number } of contacts[at]?.phones ?? []) {
        if (number.includes("+")) withCode.push(number);
        else if (withoutCode.length < MOST_WITHOUT_CODE) withoutCode.push(number);
      }
    }
  }
  return { withCode, withoutCode };
}
