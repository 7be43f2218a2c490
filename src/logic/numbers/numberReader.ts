import {
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
  Metadata,
  type CountryCode,
  type NumberingPlan
} from "libphonenumber-js/min";
import { normalizeNumber } from "./phoneNumbers";
import { groupBy } from "@/logic/groupBy";

/** The library's plans have more than its types declare. A test holds this file to the parser. */
interface FullPlan extends NumberingPlan {
  nationalNumberPattern(): string;
  nationalPrefixForParsing(): string | undefined;
}

/** The E.164 form of a national number, or undefined where only the parser can tell. */
type Shortcut = (digits: string) => string | undefined;

const PUNCTUATION = /[ ().\u00a0-]/g;
const PLAIN_NUMBER = /^\+?\d+$/;

/**
 * Gives exactly what `normalizeNumber` gives, but parses only unusual numbers: an ordinary one
 * needs no more than its punctuation dropped and its country's code added.
 */
export function numberReader(region: string): (number: string) => string {
  const countriesByCode = groupBy(getCountries(), (country) => [getCountryCallingCode(country)]);
  const shortcuts = new Map<string, Shortcut>();
  const parsed = new Map<string, string>();
  const fromHome = isSupportedCountry(region) ? homeShortcut(region) : undefined;

  function homeShortcut(home: CountryCode): Shortcut {
    const plan = planOf(home);
    const code = getCountryCallingCode(home);
    const shortcut = shortcutFor(code, countriesByCode.get(code) ?? []);
    const dialsAbroad = opening(plan.IDDPrefix());
    const prefix = opening(plan.nationalPrefixForParsing());
    const pattern = entire(plan.nationalNumberPattern());
    return (digits) => {
      if (dialsAbroad.test(digits)) return undefined;
      const [trunk = "", ...rewritten] = prefix.exec(digits) ?? [];
      const national = digits.slice(trunk.length);
      const isOrdinary = !rewritten.some(Boolean) && pattern.test(national);
      return isOrdinary ? shortcut(national) : undefined;
    };
  }

  function fromAnywhere(digits: string): string | undefined {
    for (let length = 1; length <= 3; length++) {
      const code = digits.slice(0, length);
      const countries = countriesByCode.get(code);
      if (!countries) continue;
      if (!shortcuts.has(code)) shortcuts.set(code, shortcutFor(code, countries));
      return shortcuts.get(code)?.(digits.slice(length));
    }
    return undefined;
  }

  function withoutParsing(number: string): string | undefined {
    const bare = number.replace(PUNCTUATION, "");
    if (!PLAIN_NUMBER.test(bare)) return undefined;
    return bare[0] === "+" ? fromAnywhere(bare.slice(1)) : fromHome?.(bare);
  }

  return (number) => {
    let normal = withoutParsing(number) ?? parsed.get(number);
    if (normal === undefined) parsed.set(number, (normal = normalizeNumber(number, region)));
    return normal;
  };
}

/** Takes only what every country with this calling code would read as it stands. */
function shortcutFor(code: string, countries: readonly CountryCode[]): Shortcut {
  const plans = countries.map(planOf);
  const lengths = plans
    .map((plan) => plan.possibleLengths())
    .reduce((common, next) => common.filter((length) => next.includes(length)));
  const metadata = new Metadata();
  // Given a calling code, it selects that code's main country, as the parser does.
  metadata.selectNumberingPlan(code as CountryCode);
  const prefix = opening((metadata.numberingPlan as FullPlan).nationalPrefixForParsing());
  return (digits) =>
    lengths.includes(digits.length) && !prefix.test(digits) ? `+${code}${digits}` : undefined;
}

function planOf(country: CountryCode): FullPlan {
  const metadata = new Metadata();
  metadata.selectNumberingPlan(country);
  return metadata.numberingPlan as FullPlan;
}

function opening(pattern: string | undefined): RegExp {
  return pattern ? new RegExp(`^(?:${pattern})`) : /(?!)/;
}

function entire(pattern: string): RegExp {
  return new RegExp(`^(?:${pattern})$`);
}
