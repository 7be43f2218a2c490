import { parseIncompletePhoneNumber } from "libphonenumber-js/min";

const PLAIN = /^\+?[\d\s().-]*$/;
const EXTENSION = /(\d[\s).]*)(?:[,;#]|(?:extension|ext|x|p|w)[.:]?\s*\d).*$/is;
const TRUNK_ZERO = /^(\D*(?:\+|00)[\d\s.-]+)\(0\)/;
const LETTER = /[a-z]/i;
/** A service code, or a prefix such as *67, is for the dialler, and its digits are nobody's number. */
const KEYPAD_CODE = /^[\s(]*[*#]|\d\*/;
/** Digits that can't be joined into one number: around a word or a colon, or two whole numbers. */
const TWO_RUNS = /\p{Nd}.*[\p{L}:].*\p{Nd}|(?:\d\D*){7}[/|\n](?:\D*\d){7}/su;
const SHORTEST_LOCAL_NUMBER = 7;
const MOST_DIGITS = 17;
const LONGEST_WRITTEN = 100;

/** Fewer digits than this beside letters is a number spelled as a word, as in 1-800-FLOWERS. */
const DIGITS_OF_A_WHOLE_NUMBER = 10;

/**
 * The number as the phone would dial it, or "" if it can't be read as one number. No country code
 * is added, because the phone's region setting may not be its carrier's country.
 */
export function dialableNumber(written: string): string {
  const number = written.replace(TRUNK_ZERO, "$1");
  const bare = PLAIN.test(number) ? number.replace(/[^+\d]/g, "") : readOddNumber(number);
  return bare === "+" || bare.length > MOST_DIGITS ? "" : bare;
}

function readOddNumber(written: string): string {
  if (written.length > LONGEST_WRITTEN) return "";
  const number = written.replace(EXTENSION, "$1");
  if (KEYPAD_CODE.test(number) || TWO_RUNS.test(number)) return "";
  const bare = parseIncompletePhoneNumber(number);
  // So few digits before a pause only open a line, as in 9,2025550143.
  if (number !== written && bare.length < SHORTEST_LOCAL_NUMBER) return "";
  return LETTER.test(number) && bare.length < DIGITS_OF_A_WHOLE_NUMBER ? "" : bare;
}

const LONGEST_PREFIX = 4;

/** Two ways of writing one number always end alike. */
export function numberEnding(dialable: string): string {
  return dialable.slice(-SHORTEST_LOCAL_NUMBER);
}

/** Whether two dialable numbers differ only by a country, trunk or area prefix. */
export function isSameNumber(a: string, b: string): boolean {
  if (a === b) return true;
  if (a.startsWith("+") && b.startsWith("+")) return false;
  const first = a.replace(/^\+?0*/, "");
  const second = b.replace(/^\+?0*/, "");
  return (
    Math.min(first.length, second.length) >= SHORTEST_LOCAL_NUMBER &&
    Math.abs(first.length - second.length) <= LONGEST_PREFIX &&
    (first.endsWith(second) || second.endsWith(first))
  );
}
