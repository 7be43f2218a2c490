import { homePrefixesOf } from "./numberForms";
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

const PIECE_LENGTH = 3;
const NOBODY: readonly number[] = [];

function post(postings: Postings, text: string, start: number, position: number) {
  const last = Math.min(start + PIECE_LENGTH, text.length);
  for (let end = start + 1; end <= last; end++) {
    const piece = text.slice(start, end);
    const people = postings.get(piece);
    if (!people) postings.set(piece, [position]);
    else if (people[people.length - 1] !== position) people.push(position);
  }
}

/**
 * Lists people under the first three letters of each word and under every three digits of each
 * number. A query starts from its rarest piece, and checks only those people's text.
 */
export function createContactSearch({ contacts }: Directory, region: string): ContactSearch {
  const home = homePrefixesOf(region);
  const byWordStart: Postings = new Map();
  const byDigits: Postings = new Map();
  const wordsAt: string[] = [];
  const numbersAt: string[] = [];

  function indexMore(count: number) {
    for (const contact of contacts.slice(wordsAt.length, wordsAt.length + count)) {
      const position = wordsAt.length;
      const { words, numbers } = termsOfContact(contact, home);
      for (const word of words) post(byWordStart, word, 0, position);
      for (const number of numbers) {
        for (let start = 0; start < number.length; start++) post(byDigits, number, start, position);
      }
      wordsAt.push(["", ...words].join(" "));
      numbersAt.push(numbers.join(" "));
    }
    return wordsAt.length < contacts.length;
  }

  function wordLookup(word: string) {
    const people = byWordStart.get(word.slice(0, PIECE_LENGTH)) ?? NOBODY;
    return { people, exact: word.length <= PIECE_LENGTH, texts: wordsAt, needle: ` ${word}` };
  }

  function numberLookup(digits: string) {
    let people = byDigits.get(digits.slice(0, PIECE_LENGTH)) ?? NOBODY;
    for (let start = 1; start + PIECE_LENGTH <= digits.length; start++) {
      const others = byDigits.get(digits.slice(start, start + PIECE_LENGTH)) ?? NOBODY;
      if (others.length < people.length) people = others;
    }
    return { people, exact: digits.length <= PIECE_LENGTH, texts: numbersAt, needle: digits };
  }

  function find(query: string) {
    const { words, numbers } = termsOfQuery(query);
    if (words.length + numbers.length === 0) return undefined;
    indexMore(Infinity);

    const lookups = [...[...new Set(words)].map(wordLookup), ...numbers.map(numberLookup)].sort(
      (a, b) => a.people.length - b.people.length
    );
    let found = lookups[0]?.people ?? NOBODY;
    for (const { people, exact, texts, needle } of lookups) {
      if (exact && people === found) continue;
      found = found.filter((position) => texts[position]?.includes(needle));
    }
    return found;
  }

  return { indexMore, find };
}
