import { parseDigits, parseIncompletePhoneNumber } from "libphonenumber-js/max";

const ALREADY_DIALABLE = /^\+?\d{1,16}$/;
const ASCII = /^[ -~]*$/;
const PLAIN = /^\+?[\d\s().-]*$/;
const EXTENSION = /(\d[\s).]*)(?:[,;#]|(?:extension|ext|x|p|w)[.:]?\s*\d).*$/is;
const TRUNK_ZERO = /^(\D*(?:\+|00)[\d\s.-]+)\(0\)/;
const LETTER = /[a-z]/i;
/** A service code, or a prefix such as *67, is for the dialer, and its digits are nobody's number. */
const KEYPAD_CODE = /^[\s(]*[*#]|\d\*/;
const DIGITS_AROUND_A_WORD = /\p{Nd}.*[\p{L}:].*\p{Nd}/su;
/** "555-0152/53" lists two numbers, while "0171/1234567" only sets off an area code. */
const ALTERNATIVE =
  /^[^\d+]*(?:(?:\+|00)(?:[^\d/]*\d){9}|(?!00)\d(?:[^\d/]*\d){6}|\d{3}\/\d{3}-\d{4})[^/]*?[/\\|&~+\n]\D*\d/;
/** Digits after a whole number, as in "202-555-0152 (2)" or "202-555-0152-53". */
const DIGITS_AFTER = /\d{4}\s*\(\d+\)\s*$|^(?:\+?1[ .-]?)?\(?[2-9]\d\d[ ).-]+\d{3}[.-]\d{4}[ -]+\d/;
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
  if (ALREADY_DIALABLE.test(written)) return written;
  if (written.length > LONGEST_WRITTEN) return "";
  const number = written.replace(TRUNK_ZERO, "$1");
  const bare = PLAIN.test(number) ? number.replace(/[^+\d]/g, "") : readOddNumber(number);
  if (bare.length > DIGITS_OF_A_WHOLE_NUMBER && DIGITS_AFTER.test(number.replace(EXTENSION, "$1")))
    return "";
  return bare === "+" || bare.length > MOST_DIGITS ? "" : bare;
}

function readOddNumber(written: string): string {
  const number = written.replace(EXTENSION, "$1");
  if ([KEYPAD_CODE, DIGITS_AROUND_A_WORD, ALTERNATIVE].some((flaw) => flaw.test(number))) return "";
  const bare = parseIncompletePhoneNumber(number);
  // So few digits before a pause only open a line, as in 9,2025550143.
  if (number !== written && bare.length < SHORTEST_LOCAL_NUMBER) return "";
  return LETTER.test(number) && bare.length < DIGITS_OF_A_WHOLE_NUMBER ? "" : bare;
}

const KEYS_WITH_CODE = /^(?=.*\d)\d*[*#,;][\d*#+,;]+$/;
/** What the dialer sends once the call connects: an extension, or a PIN. */
const AFTER_PAUSE = /[,;][\d,;*#]*$/;

/** The keys that a call presses, or "". Unlike a text, it can use codes and pauses. */
export function keysToCall(written: string): string {
  const compact = written.replace(/[\s().-]/g, "");
  const dialable = dialableNumber(written);
  if (dialable !== "") return dialable + (AFTER_PAUSE.exec(compact)?.[0] ?? "");
  return KEYS_WITH_CODE.test(compact) ? compact : "";
}

/** Every digit of a text, in any script, as 0 to 9. */
export function digitsOf(text: string): string {
  return ASCII.test(text) ? text.replace(/\D+/g, "") : parseDigits(text);
}
