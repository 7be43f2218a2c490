// The CommonJS build of "max" lacks Metadata.
import { Metadata } from "libphonenumber-js/core";
import {
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
  type CountryCode,
  type NumberingPlan
} from "libphonenumber-js/max";
import plans from "libphonenumber-js/max/metadata";
import { groupBy } from "@/logic/groupBy";

/** The library's plans have more methods than its types declare. Its version is pinned. */
interface FullPlan extends NumberingPlan {
  nationalNumberPattern(): string;
  nationalPrefix(): string | undefined;
  nationalPrefixForParsing(): string | undefined;
}

/** An international number in its two parts: "44" and "7700900123". */
export interface FullNumber {
  code: string;
  national: string;
}

// The shared calling codes whose main country doesn't come first in the alphabet.
const MAIN_COUNTRIES: Record<string, string> = {
  1: "US",
  7: "RU",
  212: "MA",
  358: "FI",
  590: "GP",
  599: "CW"
};

let countriesByCode: Map<string, CountryCode[]> | undefined;
const trunkPrefixes = new Map<string, string>();

export function countriesWithCode(code: string): readonly CountryCode[] {
  countriesByCode ??= groupBy(getCountries(), (country) => [getCountryCallingCode(country)]);
  return countriesByCode.get(code) ?? [];
}

/** The country whose plan the others with this calling code share. */
export function mainCountryOf(code: string): string {
  return MAIN_COUNTRIES[code] ?? countriesWithCode(code)[0] ?? "";
}

/** Slow: avoid it in bulk. With an unknown country, only a number with a "+" is read. */
export function parseNumber(number: string, country: string): PhoneNumber | undefined {
  return parsePhoneNumberFromString(number, isSupportedCountry(country) ? country : undefined);
}

/** Splits the digits that follow a "+". Undefined if they start with no country's code. */
export function splitCallingCode(digits: string): FullNumber | undefined {
  for (let length = 1; length <= 3; length++) {
    const code = digits.slice(0, length);
    if (countriesWithCode(code).length > 0) return { code, national: digits.slice(length) };
  }
  return undefined;
}

/** Given a calling code, this is the plan of that code's main country. */
export function planOf(countryOrCode: string): FullPlan {
  const metadata = new Metadata(plans);
  metadata.selectNumberingPlan(countryOrCode as CountryCode);
  return metadata.numberingPlan as FullPlan;
}

/** What callers inside a country dial first: "0" in the UK, "8" in Russia, nothing in Spain. */
export function trunkPrefixOf(code: string): string {
  let trunk = trunkPrefixes.get(code);
  if (trunk === undefined) trunkPrefixes.set(code, (trunk = planOf(code).nationalPrefix() || ""));
  return trunk;
}
