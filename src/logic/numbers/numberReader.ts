import { getCountryCallingCode, isSupportedCountry, type CountryCode } from "libphonenumber-js/max";
import { countriesWithCode, planOf, splitCallingCode } from "./countries";
import { normalizeNumber } from "./phoneNumbers";

/** The E.164 form of a national number, or undefined where only the parser can tell. */
type Shortcut = (digits: string) => string | undefined;

const PUNCTUATION = /[ ().\u00a0-]/g;
const PLAIN_NUMBER = /^\+?\d+$/;

/**
 * Gives exactly what `normalizeNumber` gives, but parses only unusual numbers: an ordinary one
 * needs no more than its punctuation dropped and its country's code added.
 */
export function numberReader(region: string): (number: string) => string {
  const shortcuts = new Map<string, Shortcut>();
  const parsed = new Map<string, string>();
  const fromHome = isSupportedCountry(region) ? homeShortcut(region) : undefined;

  function homeShortcut(home: CountryCode): Shortcut {
    const plan = planOf(home);
    const code = getCountryCallingCode(home);
    const shortcut = shortcutFor(code);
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
    const full = splitCallingCode(digits);
    if (!full) return undefined;
    if (!shortcuts.has(full.code)) shortcuts.set(full.code, shortcutFor(full.code));
    return shortcuts.get(full.code)?.(full.national);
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
function shortcutFor(code: string): Shortcut {
  const plans = countriesWithCode(code).map(planOf);
  const lengths = plans
    .map((plan) => plan.possibleLengths())
    .reduce((common, next) => common.filter((length) => next.includes(length)));
  const prefix = opening(planOf(code).nationalPrefixForParsing());
  return (digits) =>
    lengths.includes(digits.length) && !prefix.test(digits) ? `+${code}${digits}` : undefined;
}

function opening(pattern: string | undefined): RegExp {
  return pattern ? new RegExp(`^(?:${pattern})`) : /(?!)/;
}

function entire(pattern: string): RegExp {
  return new RegExp(`^(?:${pattern})$`);
}
