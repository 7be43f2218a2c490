import { placeholderFor, unknownBracesIn, type Placeholder } from "./rendering";

/** Text that was probably meant as a placeholder. It goes out as written. */
export interface NearMiss {
  written: string;
  meant: Placeholder["token"];
}

/** What people and other programs call each field, in lower case and letters only. */
const SPELLINGS: [NearMiss["meant"], string[]][] = [
  ["{First Name}", ["firstname", "fname", "givenname", "forename", "name", "first", "fn"]],
  ["{Last Name}", ["lastname", "lname", "surname", "familyname", "last", "ln"]],
  ["{Company}", ["company", "companyname", "organization", "organisation", "business", "org"]]
];
const OWNER = /^(?:insert)?(?:contact|client|customer|recipient|their)?s?(?=[a-z]{4})(?!urname)/;
/** Without braces these are too likely to be ordinary words, as in "(first)" or "[business]". */
const ORDINARY_WORDS = ["first", "last", "fn", "ln", "business", "org"];
const SHORTEST_MISTYPED = 7;

const CANDIDATE = new RegExp(
  [
    /[$#%]?[{｛]{1,3}[^{}｛｝\n]{1,40}[}｝]{1,3}/,
    // One brace is missing, or is another bracket.
    /[{｛]{1,3} ?(?:(?:first|last)[\s_-]?name|company(?: name)?)\b[\])]?/,
    /[[(]?\b(?:(?:first|last)[\s_-]?name|company)[}｝]{1,3}/,
    /[[<«【［]{1,2}[\w\s.'’\u00ad\u200b-\u200f\u2060-]{1,40}[\]>»】］]{1,2}/,
    /\({1,2}(?:(?:first|last)[\s_-]?name|company(?:[\s_-]?name)?)\){1,2}/,
    /\*\|\w{1,20}\|\*/,
    /%{1,2}[a-z][a-z _]{2,20}%{1,2}/,
    /(?:[$#]|\B@)(?:first|last)_?name\b#?/,
    /\b(?:first|last|company)_name\b/
  ]
    .map((pattern) => pattern.source)
    .join("|"),
  "gi"
);

/** What a borrowed text leaves for its sender to fill in, such as "[Your Name]". */
const UNFILLED_BLANK =
  /\[(?:(?:insert|your) [\w ]{1,30}|[\w ]{0,20}\b(?:name|address|date|time|link))\]/i;

/** One letter added, dropped or changed, or two swapped. */
function isTypoOf(typed: string, word: string): boolean {
  if (word.length < SHORTEST_MISTYPED) return false;
  let same = 0;
  while (same < word.length && typed[same] === word[same]) same += 1;
  const [a, b] = [typed.slice(same), word.slice(same)];
  const swapped = a.charAt(1) + a.charAt(0) + a.slice(2);
  return a.slice(1) === b || a === b.slice(1) || a.slice(1) === b.slice(1) || swapped === b;
}

function meantBy(written: string): NearMiss["meant"] | undefined {
  if (placeholderFor(written.replace(/^[$#%]/, ""))) return undefined;
  const letters = written.toLowerCase().replace(/[^\p{L}\d]/gu, "");
  const name = letters.replace(OWNER, "");
  if (!/[{}｛｝]/.test(written) && ORDINARY_WORDS.includes(name)) return undefined;
  const spelledAs = (matches: (word: string) => boolean) =>
    SPELLINGS.find(([, words]) => words.some(matches))?.[0];
  return spelledAs((word) => word === name) ?? spelledAs((word) => isTypoOf(name, word));
}

export function nearMissesIn(body: string): NearMiss[] {
  return [...new Set(body.match(CANDIDATE))].flatMap((written) => {
    const meant = meantBy(written);
    return meant ? { written, meant } : [];
  });
}

export function fixNearMisses(body: string): string {
  return body.replace(CANDIDATE, (written) => meantBy(written) ?? written);
}

export interface PlaceholderProblem {
  message: string;
  /** The label of the button that calls `fixNearMisses`, if that would help. */
  fix?: string;
}

export function placeholderProblem(body: string): PlaceholderProblem | undefined {
  const misses = nearMissesIn(body);
  const [first] = misses;
  const [unknown] = unknownBracesIn(body);
  if (first && misses.length > 1) {
    const all = misses.map((miss) => miss.written).join(", ");
    return { message: `${all} aren't placeholders, and will go out as written.`, fix: "Fix them" };
  }
  const written = first?.written ?? unknown ?? UNFILLED_BLANK.exec(body)?.[0];
  if (written === undefined) return undefined;
  return {
    message: `${written} isn't a placeholder, and will go out as written.`,
    fix: first && `Use ${first.meant}`
  };
}
