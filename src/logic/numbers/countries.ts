import {
  getCountries,
  getCountryCallingCode,
  Metadata,
  type CountryCode,
  type NumberingPlan
} from "libphonenumber-js/max";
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

let countriesByCode: Map<string, CountryCode[]> | undefined;
const trunkPrefixes = new Map<string, string>();

export function countriesWithCode(code: string): readonly CountryCode[] {
  countriesByCode ??= groupBy(getCountries(), (country) => [getCountryCallingCode(country)]);
  return countriesByCode.get(code) ?? [];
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
  const metadata = new Metadata();
  metadata.selectNumberingPlan(countryOrCode as CountryCode);
  return metadata.numberingPlan as FullPlan;
}

/** What callers inside a country dial first: "0" in the UK, "8" in Russia, nothing in Spain. */
export function trunkPrefixOf(code: string): string {
  let trunk = trunkPrefixes.get(code);
  if (trunk === undefined) trunkPrefixes.set(code, (trunk = planOf(code).nationalPrefix() || ""));
  return trunk;
}
