import { foldText } from "../foldText";
import { digitsOf, numberForms, type HomePrefixes } from "@/logic/numbers/numberForms";
import type { Contact } from "@/types/contact";

/** What a person is found by, or what a query asks for. */
interface SearchTerms {
  /** Matched from their start. */
  words: string[];
  /** Digits only, matched anywhere. */
  numbers: string[];
}

// A run of letters, a Korean syllable, or one other character: Chinese has no spaces to split at.
const WORD = /[a-z0-9\u00f8-\u10ff\u1200-\u1fff]+|[\u1100-\u115f][\u1160-\u11ff]*|\S/gu;
const SEPARATOR = /^[.,'@_/\u2010-\u2015-]$/;
const HAS_DIGIT = /[\d٠-٩۰-۹]/;
const TYPED_NUMBER = /(^|\s)[+(]*[\d٠-٩۰-۹][\d٠-٩۰-۹\s().\u2010-\u2015/-]*(?=\s|$)/g;
const NUMBER_OPENERS = ["+", "("];
const DIALLED_ABROAD = /^00(?=\d{7})/;

function wordsOf(folded: string): string[] {
  return folded.match(WORD) ?? [];
}

export function termsOfContact(contact: Contact, home: HomePrefixes): SearchTerms {
  const { firstName = "", lastName = "", company = "", phones, emails } = contact;
  const text = foldText(`${firstName} ${lastName} ${company} ${emails.join(" ")}`);
  const words = wordsOf(text);
  if (text.includes("'")) words.push(...wordsOf(text.replaceAll("'", "")));

  const numbers = HAS_DIGIT.test(text) ? [digitsOf(text)] : [];
  for (const { number } of phones) {
    numbers.push(...numberForms(number, home));
    // So that the list doesn't go blank at the first key of "(202" or "+44".
    for (const opener of NUMBER_OPENERS) if (number.includes(opener)) words.push(opener);
  }
  return { words, numbers };
}

/** Punctuation between words is optional; any other symbol is text to find. */
export function termsOfQuery(query: string): SearchTerms {
  const numbers: string[] = [];
  const text = foldText(query).replace(TYPED_NUMBER, (typed) => {
    const written = typed.includes("+") ? typed.replace(/\(0\)?/, "") : typed;
    numbers.push(digitsOf(written).replace(DIALLED_ABROAD, ""));
    return " ";
  });
  const all = wordsOf(text);
  const words = all.filter((word) => !SEPARATOR.test(word));
  return { words: words.length + numbers.length > 0 ? words : all, numbers };
}
