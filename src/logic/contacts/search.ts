import { homePrefixesOf } from "@/logic/numbers/numberForms";
import { termsOfContact, termsOfQuery } from "./searchTerms";
import type { Directory } from "@/types/contact";

export interface ContactSearch {
  /** Indexes up to `count` more people, and says whether any are left. */
  indexMore(count: number): boolean;
  /** Positions in A–Z order, or undefined for a blank query. Finishes the index if it must. */
  find(query: string): readonly number[] | undefined;
}

/** Who has each short piece of text, in list order. */
type Postings = Map<string, number[]>;

const WORD_START = 3;
const DIGIT_RUN = 2;
const NOBODY: readonly number[] = [];

function post(postings: Postings, piece: string, position: number) {
  const people = postings.get(piece);
  if (!people) postings.set(piece, [position]);
  else if (people[people.length - 1] !== position) people.push(position);
}

/**
 * Lists people under the first one, two and three letters of each word, and under each pair of
 * digits in each number. A query starts from its rarest piece, and checks only those people's text.
 */
export function createContactSearch({ contacts }: Directory, region: string): ContactSearch {
  const home = homePrefixesOf(region);
  const byWordStart: Postings = new Map();
  const byDigits: Postings = new Map();
  const everyone: number[] = [];
  const wordsAt: string[] = [];
  const numbersAt: string[] = [];

  function indexMore(count: number) {
    for (const contact of contacts.slice(wordsAt.length, wordsAt.length + count)) {
      const position = wordsAt.length;
      const { words, numbers } = termsOfContact(contact, home);
      for (const word of words) {
        for (let end = Math.min(word.length, WORD_START); end > 0; end--) {
          post(byWordStart, word.slice(0, end), position);
        }
      }
      for (const number of numbers) {
        for (let end = number.length; end >= DIGIT_RUN; end--) {
          post(byDigits, number.slice(end - DIGIT_RUN, end), position);
        }
      }
      everyone.push(position);
      wordsAt.push(["", ...words].join(" "));
      numbersAt.push(numbers.join(" "));
    }
    return wordsAt.length < contacts.length;
  }

  function wordLookup(word: string) {
    const people = byWordStart.get(word.slice(0, WORD_START)) ?? NOBODY;
    return { people, exact: word.length <= WORD_START, texts: wordsAt, needle: ` ${word}` };
  }

  function numberLookup(digits: string) {
    let people: readonly number[] = everyone;
    for (let end = digits.length; end >= DIGIT_RUN; end--) {
      const others = byDigits.get(digits.slice(end - DIGIT_RUN, end)) ?? NOBODY;
      if (others.length < people.length) people = others;
    }
    return { people, exact: digits.length === DIGIT_RUN, texts: numbersAt, needle: digits };
  }

  function find(query: string) {
    const { words, numbers } = termsOfQuery(query);
    if (words.length + numbers.length === 0) return undefined;
    indexMore(Infinity);

    const lookups = [...new Set(words)].map(wordLookup).concat(numbers.map(numberLookup));
    lookups.sort((a, b) => a.people.length - b.people.length);
    let found = lookups[0]?.people ?? NOBODY;
    for (const { people, exact, texts, needle } of lookups) {
      if (exact && people === found) continue;
      found = found.filter((position) => texts[position]?.includes(needle));
    }
    return found;
  }

  return { indexMore, find };
}
