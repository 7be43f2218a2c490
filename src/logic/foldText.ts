import removeAccents from "remove-accents";
import { normalizeText } from "@protocol/text";

const BEYOND_ASCII = /[^ -~]/;
// Accents, Hebrew and Arabic vowel points, and the invisible marks that come with pasted text.
const MARKS =
  /[\u0300-\u036f\u05b0-\u05bc\u064b-\u065f\ufe0f]|[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const VARIANT_LETTERS = /[\u00df-\u024fς‘’ʼ]/g;
const PLAIN_FORMS: Record<string, string> = { ß: "ss", ς: "σ", "‘": "'", "’": "'", ʼ: "'" };

/** Lower case, without accents, and with one kind of apostrophe: for searching and sorting. */
export function foldText(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
  return normalizeText(text, "NFKD")
    .toLowerCase()
    .replace(MARKS, "")
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(VARIANT_LETTERS, (letter) => PLAIN_FORMS[letter] ?? removeAccents(letter));
}
