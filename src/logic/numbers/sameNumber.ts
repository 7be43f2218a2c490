import { isValidPhoneNumber, parsePhoneNumberFromString } from "libphonenumber-js/max";
import { splitCallingCode, trunkPrefixOf, type FullNumber } from "./countries";
import { dialableNumber, digitsOf } from "./dialableNumber";
import { CODES_WITH_TWO_SPELLINGS, spellingsOf } from "./spellings";

const ENDING_LENGTH = 7;
/** Every spelling of a number ends in the same six digits. Argentina's 15 can be the seventh. */
const SHARED_DIGITS = 6;
/** What is dialed in place of a "+" in some country. */
const EXIT_CODES = ["00", "011", "0011", "001", "010", "810"];
const TRUNK_PREFIXES = ["0", "1", "8", "06"];
/** Brazilians dial a carrier's code after the 0, and Belarusians a 0 after the 8. */
const LONG_TRUNK_PREFIXES: Record<string, RegExp> = { 55: /^0\d\d$/, 375: /^80$/ };
const LONGEST_NATIONAL_NUMBER = 10;

/** The last seven digits of a number, however it is written. */
export function numberEnding(number: string): string {
  return digitsOf(dialableNumber(number) || number).slice(-ENDING_LENGTH);
}

/**
 * Whether two numbers, written in any way, reach the same phone. The phone's region plays no part,
 * so every phone of an account gives the same answer. A number with no area code is the same as
 * each number that it could be short for.
 */
export function isSameNumber(a: string, b: string): boolean {
  const first = dialableNumber(a);
  return first !== "" && isSameDialable(first, dialableNumber(b));
}

export interface NumberMap<Value> {
  add(number: string, value: Value): void;
  /** What was added under this number in any spelling, oldest first. */
  get(number: string): Value[];
  has(number: string): boolean;
}

/** A lookup whose keys are compared by `isSameNumber`. */
export function numberMap<Value = true>(): NumberMap<Value> {
  const byLastDigits = new Map<string, { dialable: string; value: Value }[]>();

  function get(number: string): Value[] {
    const dialable = dialableNumber(number);
    return (byLastDigits.get(dialable.slice(-SHARED_DIGITS)) ?? [])
      .filter((entry) => isSameDialable(entry.dialable, dialable))
      .map((entry) => entry.value);
  }

  function add(number: string, value: Value) {
    const dialable = dialableNumber(number);
    if (dialable === "") return;
    const lastDigits = dialable.slice(-SHARED_DIGITS);
    const alike = byLastDigits.get(lastDigits);
    if (alike) alike.push({ dialable, value });
    else byLastDigits.set(lastDigits, [{ dialable, value }]);
  }

  return { add, get, has: (number) => byLastDigits.size > 0 && get(number).length > 0 };
}

function isSameDialable(a: string, b: string): boolean {
  if (a === b) return true;
  if (a.slice(-SHARED_DIGITS) !== b.slice(-SHARED_DIGITS)) return false;
  if (a.startsWith("+")) return reaches(b, splitCallingCode(a.slice(1)));
  if (b.startsWith("+")) return reaches(a, splitCallingCode(b.slice(1)));
  return isLongFormOf(a, b) || isLongFormOf(b, a);
}

/** Whether dialing this, at home or from abroad, reaches that international number. */
function reaches(dialable: string, full: FullNumber | undefined): boolean {
  if (!full) return false;
  const { code } = full;
  const trunk = trunkPrefixOf(code);
  return spellingsOf(full).some((national) => {
    if (!dialable.endsWith(national)) return lacksAreaCode(dialable, national, code);
    const prefix = dialable.slice(0, -national.length);
    if (prefix === "") return needsNoTrunkPrefix(national, code);
    if (prefix === trunk || prefix === code || LONG_TRUNK_PREFIXES[code]?.test(prefix)) return true;
    // People often leave the trunk prefix in, as in +44 07700 900123.
    return ["+", ...EXIT_CODES].some(
      (exit) => prefix === exit + code || (trunk === "0" && prefix === exit + code + trunk)
    );
  });
}

/** For two numbers with no "+", which one phone would dial from one country. */
function isLongFormOf(long: string, short: string): boolean {
  if (short.length < SHARED_DIGITS) return false;
  if (TRUNK_PREFIXES.some((trunk) => long === trunk + short)) return true;

  const national = long.replace(/^0/, "");
  const abroad = EXIT_CODES.filter((exit) => long.startsWith(exit)).map((exit) =>
    long.slice(exit.length)
  );
  if (long.length > LONGEST_NATIONAL_NUMBER) abroad.push(long);
  return (
    abroad.some((digits) => reaches(short, splitCallingCode(digits))) ||
    CODES_WITH_TWO_SPELLINGS.some((code) => reaches(short, { code, national }))
  );
}

/** Local numbers have seven or eight digits, or nine in Brazil. */
function lacksAreaCode(local: string, national: string, code: string): boolean {
  const areaCodeLength = national.length - local.length;
  const isLocal = /^[1-9]\d{6,7}$/.test(local) || (code === "55" && /^9\d{8}$/.test(local));
  return isLocal && areaCodeLength <= 4 && national.endsWith(local);
}

const writtenBare = new Map<string, boolean>();

/**
 * Spreadsheets drop a leading 0, so a number without one usually counts. But London's
 * 020 2555 0143 is never written that way, and Washington's 202 555 0143 always is.
 */
function needsNoTrunkPrefix(national: string, code: string): boolean {
  const range = `${code} ${national.slice(0, 3)} ${national.length}`;
  let isBare = writtenBare.get(range);
  if (isBare === undefined) {
    const parsed = parsePhoneNumberFromString(`+${code}${national}`);
    const shortest = parsed?.formatNational({ nationalPrefix: false }) ?? national;
    writtenBare.set(range, (isBare = digitsOf(shortest) === national));
  }
  return isBare || national.length !== 10 || !isValidPhoneNumber(`+1${national}`);
}
