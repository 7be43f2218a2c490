import { z } from "zod";

// PostgreSQL refuses a NUL or half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export function cleanName(name: string): string {
  return name.normalize("NFC").replace(/\s+/g, " ").trim();
}

/** Equal for names that differ only in case, spacing or how an accent was typed. */
export function nameKey(name: string): string {
  return cleanName(name).toUpperCase().toLowerCase().normalize("NFC");
}

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Text of 1 to `max` code points. `subject` opens each message, as in "A tag's name". */
export function boundedText(subject: string, max: number) {
  return z
    .string(`${subject} is missing.`)
    .refine((text) => text.trim() !== "", `${subject} can't be empty.`)
    .refine(
      (text) => text.length <= max || countCodePoints(text.trim().normalize("NFC")) <= max,
      `${subject} can have at most ${max} characters.`
    )
    .refine((text) => !UNSTORABLE.test(text), `${subject} has a character that can't be saved.`);
}

/** A one-line name, cleaned before it is measured. */
export function boundedName(subject: string, max: number) {
  return z.string(`${subject} is missing.`).overwrite(cleanName).pipe(boundedText(subject, max));
}
