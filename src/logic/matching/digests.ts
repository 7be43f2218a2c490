import MurmurHash3 from "imurmurhash";
import { normalizeText } from "@protocol/text";
import type { Contact } from "@/types/contact";

// Digests are stored and synced, so nothing here may change, or share code with search folding.

export const SHORT_HASH_LENGTH = 6;
const SHORT_HASH_RANGE = 36 ** SHORT_HASH_LENGTH;

const NEEDS_FOLDING = /[^ -~]| {2}/;
const BEYOND_ASCII = /[^ -~]/g;
const ACCENTS = /[\u0300-\u036f]/g;
const PLAIN_FORMS: Record<string, string> = {
  "‘": "'",
  "’": "'",
  ʼ: "'",
  đ: "d",
  ı: "i",
  ł: "l",
  ø: "o",
  ς: "σ",
  ß: "ss"
};

export function shortHash(text: string, seed = 0): string {
  const hash = MurmurHash3(text, seed).result() % SHORT_HASH_RANGE;
  return hash.toString(36).padStart(SHORT_HASH_LENGTH, "0");
}

/** Gives the `nameHint` of a contact. The same name has another digest in another account. */
export function nameDigester(userId: string): (contact: Contact) => string {
  const seed = MurmurHash3(userId).result();
  return (contact) => {
    const name = foldedName(contact);
    return shortHash(name, seed) + shortHash(name, seed ^ 0x5bd1e995);
  };
}

/** The name, else the company, else the email, without case, accents or extra spaces. */
export function foldedName({
  firstName = "",
  lastName = "",
  company = "",
  emails
}: Contact): string {
  const name = `${firstName} ${lastName}`.trim() || company.trim() || (emails[0] ?? "").trim();
  if (!NEEDS_FOLDING.test(name)) return name.toLowerCase();
  return normalizeText(name, "NFKD")
    .toLowerCase()
    .replace(ACCENTS, "")
    .replace(/\s+/g, " ")
    .replace(BEYOND_ASCII, (letter) => PLAIN_FORMS[letter] ?? letter)
    .replace(BEYOND_ASCII, spelledInAscii);
}

/** The hash mixes wider characters poorly. */
function spelledInAscii(letter: string): string {
  return `%${letter.charCodeAt(0).toString(36)};`;
}
