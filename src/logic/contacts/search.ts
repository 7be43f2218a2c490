import { getCountryCallingCode, isSupportedCountry } from "libphonenumber-js/max";
import { foldText } from "@/logic/foldText";
import { trunkPrefixOf } from "@/logic/numbers/countries";
import { digitsOf } from "@/logic/numbers/dialableNumber";
import type { Contact, Directory } from "@/types/contact";
import { isFamilyNameFirst } from "./names";

export interface ContactSearch {
  /** Folds the text of up to `count` more people, and says whether any are left. */
  prepareMore(count: number): boolean;
  /** Positions in A–Z order, or undefined for a blank query. Prepares everyone first if it must. */
  find(query: string): readonly number[] | undefined;
}

/** Spaces and punctuation, apart from the "|" that keeps a match from spanning two fields. */
const IGNORED = /[\0-/:-`{}-\u00bf\u060c\u2000-\u206f\u3000-\u3003\u30fb]+/g;
const BETWEEN_TERMS = /[\s,|]+/;
const SPACE_IN_NUMBER = /([\d)])[\s-]+(?=[\d(])/g;
const TRUNK_ZERO = /(\+\d+)\(0\)?/;
const EXIT_CODE = /^00(?=\d{4})/;
const OPENING_LENGTH = 2;

// A contact that hasn't changed is the same object, so a save folds only one person again.
const foldedTexts = new WeakMap<Contact, { homeCountry: string; text: string }>();

/**
 * Scans one folded string for each contact. Every word of a query must be somewhere in it. While
 * the user types on, only the people of the last result are scanned.
 */
export function createContactSearch({ contacts }: Directory, homeCountry: string): ContactSearch {
  const formsOf = typedFormsIn(homeCountry);
  const texts: string[] = [];
  const everyone: number[] = [];
  // Only the first keys of a search scan many people, so their results are kept.
  const byOpening = new Map<string, readonly number[]>();
  let last: { terms: string[]; found: readonly number[] } = { terms: [], found: everyone };

  function textOf(contact: Contact): string {
    const known = foldedTexts.get(contact);
    if (known?.homeCountry === homeCountry) return known.text;
    const words = foldText(wordsOf(contact)).replace(IGNORED, "");
    const text = [words, ...contact.phones.map(({ number }) => formsOf(number))].join("|");
    foldedTexts.set(contact, { homeCountry, text });
    return text;
  }

  function prepareMore(count: number) {
    for (const contact of contacts.slice(texts.length, texts.length + count)) {
      everyone.push(texts.length);
      texts.push(textOf(contact));
    }
    return texts.length < contacts.length;
  }

  function find(query: string) {
    const typed = query.trim();
    if (typed === "") return undefined;
    prepareMore(Infinity);
    const terms = termsOf(typed);
    const key = terms.join(" ") || typed;
    const found = byOpening.get(key) ?? (terms.length > 0 ? scan(terms) : scanAsWritten(typed));
    if (key.length <= OPENING_LENGTH) byOpening.set(key, found);
    if (terms.length > 0) last = { terms, found };
    return found;
  }

  function scan(terms: readonly string[]) {
    const narrows = last.terms.every((earlier) => terms.some((term) => term.includes(earlier)));
    let found = narrows ? last.found : everyone;
    for (const term of terms) {
      if (narrows && last.terms.includes(term)) continue;
      found = found.filter((position) => (texts[position] as string).includes(term));
    }
    return found;
  }

  /** For punctuation alone, such as the first key of "(202". */
  function scanAsWritten(typed: string) {
    return everyone.filter((position) => holdsAsWritten(contacts[position] as Contact, typed));
  }

  return { prepareMore, find };
}

function termsOf(query: string): string[] {
  const words = foldText(query).replace(SPACE_IN_NUMBER, "$1").replace(TRUNK_ZERO, "$1");
  const terms = words
    .split(BETWEEN_TERMS)
    .map((word) => word.replace(IGNORED, "").replace(EXIT_CODE, ""));
  return [...new Set(terms)].filter((term) => term !== "");
}

/** The parts of a name run together, so "maryann" finds Mary Ann whichever fields hold her. */
function wordsOf(contact: Contact): string {
  const { firstName = "", middleName, lastName = "", nickname, company, emails } = contact;
  let words = firstName + lastName;
  if (isFamilyNameFirst(contact)) words += `|${lastName}${firstName}`;
  if (middleName) words += `|${firstName}${middleName}${lastName}`;
  if (nickname) words += `|${nickname}`;
  if (company) words += `|${company}`;
  for (const email of emails) words += `|${email}`;
  return words;
}

function holdsAsWritten(contact: Contact, text: string): boolean {
  if (contact.phones.some(({ number }) => number.includes(text))) return true;
  return text !== "|" && wordsOf(contact).includes(text);
}

const INTERNATIONAL = /^\D*(?:\+|00)/;

/**
 * Gives a number's digits as someone might search for them, with "|" between the forms: a home
 * number both with its calling code and with its trunk prefix. It parses nothing, which would take
 * seconds for a large address book.
 */
function typedFormsIn(homeCountry: string): (number: string) => string {
  if (!isSupportedCountry(homeCountry)) return digitsOf;
  const code: string = getCountryCallingCode(homeCountry);
  const trunk = trunkPrefixOf(code);

  return (number) => {
    if (INTERNATIONAL.test(number)) {
      const written = digitsOf(number.replace("(0)", ""));
      const digits = written.startsWith("00") ? written.slice(2) : written;
      if (!digits.startsWith(code) || code.endsWith(trunk)) return written;
      return `${written}|${trunk}${digits.slice(code.length)}`;
    }
    const digits = digitsOf(number);
    const national = digits.startsWith(trunk) ? digits.slice(trunk.length) : digits;
    return code.endsWith(trunk) ? code + national : `${code}${national}|${trunk}${national}`;
  };
}
