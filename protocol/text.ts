import { z } from "zod";

// PostgreSQL refuses a NUL or half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

// Characters that draw nothing, apart from the joiner that holds an emoji together.
const INVISIBLE =
  /[\u00ad\u061c\u115f\u1160\u180e\u200b\u200c\u200e\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufeff\uffa0]|[\u034f\u17b4\u17b5\u180b-\u180d\u180f\ufe00-\ufe0f]/g;
const EMOJI_PART = /[\u2190-\u2bff\ud800-\udfff]/;

const ALWAYS_QUICK_LENGTH = 256;
// Unicode's own bound for real text is 30 marks in a row. The last two become marks in NFKD.
const PILE_OF_MARKS = /[\p{M}\uff9e\uff9f]{31}/u;

/**
 * `String.normalize`, except that long text with a pile of combining marks is left as it is.
 * Sorting such a pile takes quadratic time: 18 seconds for 160,000 marks.
 */
export function normalizeText(text: string, form: "NFC" | "NFKC" | "NFKD"): string {
  const isSlow = text.length > ALWAYS_QUICK_LENGTH && PILE_OF_MARKS.test(text);
  return isSlow ? text : text.normalize(form);
}

export function cleanName(name: string): string {
  return normalizeText(name, "NFC").replace(/\s+/g, " ").trim();
}

function withoutInvisible(name: string): string {
  return name.replace(INVISIBLE, "").replace(/\u200d/g, (joiner, at: number, text: string) => {
    const joinsEmoji = EMOJI_PART.test(text.charAt(at - 1)) && EMOJI_PART.test(text.charAt(at + 1));
    return joinsEmoji ? joiner : "";
  });
}

/**
 * Equal for names that differ only in case, spacing, invisible characters or how an accent was
 * typed. Empty for a name that shows nothing.
 */
export function nameKey(name: string): string {
  return normalizeText(cleanName(withoutInvisible(name)).toUpperCase().toLowerCase(), "NFC");
}

export function countCodePoints(text: string): number {
  return [...text].length;
}

// Normalizing makes one code point of at most four, and each takes at most two code units.
const MOST_UNITS_PER_CHARACTER = 8;

function fitsWithin(max: number, text: string): boolean {
  if (text.length <= max) return true;
  const trimmed = text.trim();
  if (trimmed.length > max * MOST_UNITS_PER_CHARACTER) return false;
  return countCodePoints(normalizeText(trimmed, "NFC")) <= max;
}

/** Text of 1 to `max` code points. `subject` opens each message, as in "A tag's name". */
export function boundedText(subject: string, max: number) {
  return z
    .string(`${subject} is missing.`)
    .refine((text) => text.trim() !== "", `${subject} can't be empty.`)
    .refine((text) => fitsWithin(max, text), `${subject} can have at most ${max} characters.`)
    .refine((text) => !UNSTORABLE.test(text), `${subject} has a character that can't be saved.`);
}

/** A one-line name, cleaned before it is measured. */
export function boundedName(subject: string, max: number) {
  return z.string(`${subject} is missing.`).overwrite(cleanName).pipe(boundedText(subject, max));
}
