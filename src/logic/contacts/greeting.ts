import type { Contact } from "@/types/contact";

/** A first name that won't read as one. `likely` is missing where no guess is safe. */
export interface OddGreeting {
  likely?: string;
}

const wordsIn = (list: string) => new Set(list.split(/\s+/));

const TITLES = wordsIn(`mr mrs ms miss mx dr dra doc doctor prof professor rev reverend fr father
  pastor rabbi imam sir dame hon atty attorney capt captain sgt lt col officer coach nurse sr sra
  srta señor señora lic ing mme mlle herr frau dott shri smt д-р mister madam madame monsieur judge senator
  governor mayor sergeant lieutenant colonel general pvt cpl cmdr adm gov msgr`);
/** Without the period these are names. */
const TITLES_ONLY_WITH_PERIOD = wordsIn("sen. rep. gen. maj. det. bro. sis.");
const NOTES = wordsIn(`buyer seller lead client customer prospect tenant landlord agent realtor
  broker lender vip work office home cell mobile new old gym vet boss from at
  the of via aka do not dnc dnd unknown test none no name zz zzz xx aa aaa phd dds cpa esq`);
/** With a capital these are names, or parts of one. */
const NOTES_ONLY_IN_LOWER_CASE = wordsIn("the do no");
const JOINING_WORDS = wordsIn("& and y e de del della da das do dos di la las los van von der bin");

const ORDINARY_NAME = /^[A-Z][a-z]+$/;
const LONGEST_NAME = 100;
const ASIDE = /[([{<（【].*?(?:[)\]}>）】]|$)|["“«].*?["”»]/g;
const START_OF_NOTE = /\s[-–—]|[-–—]\s|\sw\/|[–—,，;:/\\|@#~+=]/;
const NOT_IN_A_NAME = /[^\p{L}\p{M}\p{N}\u200c\u200d\s.&'’‘`·・‐-]|\ufe0f|\u200d(?!\p{L})/gu;
const DIRECTION_MARKS = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const DIGIT = /\p{N}/u;
const LETTER = /\p{L}/u;
// Latin, Greek, Cyrillic and Armenian. Unicode gives Georgian capitals too, but names don't use them.
const HAS_CAPITALS = /[A-Za-z\u00c0-\u02af\u0370-\u058f\u1e00-\u1fff]/;
const INITIALS = /^(?:[A-Z]\.?J\.?|[B-DF-HJ-NP-TV-XZ]{2,3}|(?:\p{L}\.){2,}\p{L}?|\p{L}\.\p{L})$/u;
const ONE_INITIAL = /^[A-Za-zА-Яа-я]\.?$/;
const STRAY_PERIOD = /(\p{L}{3})\.+$/u;
const START_OF_PART = /(?<=^|^mc|^[do]['’]|[.-])\p{L}/gu;
const SLIP_OF_THE_SHIFT_KEY = /^(?:\p{Ll}\p{Lu}{2,}|\p{Lu}{2,}\p{Ll}{2,})$/u;

/** Undefined for a first name that reads as one, and for none at all. It changes nothing. */
export function checkGreeting(contact: Contact): OddGreeting | undefined {
  const written = (contact.firstName ?? "").replace(DIRECTION_MARKS, "").trim();
  if (written === "") return undefined;
  if (ORDINARY_NAME.test(written) && !isTitle(written) && !isNote(written)) return undefined;
  if (written.length > LONGEST_NAME || /\S@\S+\./.test(written)) return {};

  const likely = likelyName(written, contact);
  if (likely === written.replace(/\s+/g, " ")) return undefined;
  return likely === "" ? {} : { likely };
}

function likelyName(written: string, { middleName = "", lastName = "" }: Contact): string {
  const words = wordsOf(written, lastName.trim() === "");
  const start = words.findIndex((word) => !isTitle(word) && !JOINING_WORDS.has(word));
  const titles = start === -1 ? words : words.slice(0, start);
  if (!titles.some(isTitle)) return nameIn(words) || nameIn(wordsOf(middleName));

  const name = nameIn(words.slice(titles.length));
  // With no last name, the Jones of "Mrs. Jones" is probably it.
  if (name !== "" && lastName.trim() === "") return name.includes(" ") ? firstWord(name) : "";
  if (name !== "") return name;

  const rest = nameIn(wordsOf(`${middleName} ${lastName}`));
  if (middleName.trim() !== "" || rest.includes(" ")) return firstWord(rest);
  return rest && `${titles.map(capitalized).join(" ")} ${rest}`;
}

/** The words that are left without brackets, emoji and whatever follows a dash or a comma. */
function wordsOf(text: string, mayHoldLastName = false): string[] {
  const [before = "", after = ""] = text
    .replace(ASIDE, " ")
    .split(START_OF_NOTE)
    .map((part) => part.replace(NOT_IN_A_NAME, " ").trim())
    .filter((part) => LETTER.test(part));
  const isLastNameFirst =
    mayHoldLastName && text.includes(",") && ORDINARY_NAME.test(after) && !isNote(after);
  return (isLastNameFirst ? after : before)
    .replace(/^[.'’-]+|-+$/g, "")
    .replace(/^(dr|mrs?|ms)\.(?=\p{L})/iu, "$1. ")
    .split(/\s+/)
    .filter(Boolean);
}

/** The first run of words that could be a name, with its capitals put right. */
function nameIn(words: readonly string[]): string {
  const name: string[] = [];
  for (const word of words) {
    const letters = word.replace(/\p{N}+$/u, "");
    const hasDigits = DIGIT.test(letters) || (letters !== word && letters.length < 2);
    const joins = name.length > 0 && JOINING_WORDS.has(letters.toLowerCase());
    if (joins) name.push(letters);
    else if (
      hasDigits ||
      !LETTER.test(letters) ||
      isNote(letters) ||
      isAfterthought(letters, name)
    ) {
      if (name.length > 0) break;
    } else if (name.length > 0 || !ONE_INITIAL.test(letters)) name.push(letters);
  }
  while (JOINING_WORDS.has(name.at(-1) ?? "") && name.length > 1) name.pop();

  const text = name.join(" ");
  const isOneCase = text === text.toUpperCase() || text === text.toLowerCase();
  const isMiscased = HAS_CAPITALS.test(text) && (isOneCase || SLIP_OF_THE_SHIFT_KEY.test(text));
  return (isMiscased ? name.map(capitalized).join(" ") : text).replace(STRAY_PERIOD, "$1");
}

/** A word whose case sets it apart from the name before it, as in "Ana plumber" or "Ana HOT". */
function isAfterthought(word: string, [first]: readonly string[]): boolean {
  if (!first || !/^\p{Lu}\p{Ll}/u.test(first)) return false;
  return /^(?:[a-z]{5,}|[A-Z]{3,})$/.test(word) && word !== "III";
}

function capitalized(word: string, index: number): string {
  if (INITIALS.test(word.toUpperCase()) && !isTitle(word)) return word.toUpperCase();
  const lower = word.replaceAll("İ", "i").toLowerCase();
  if (index > 0 && JOINING_WORDS.has(lower)) return lower;
  const name = lower.replace(START_OF_PART, (letter) => letter.toUpperCase());
  return word.startsWith("İ") ? `İ${name.slice(1)}` : name;
}

function isTitle(word: string): boolean {
  const lower = word.toLowerCase();
  return TITLES.has(lower.replace(/\.$/, "")) || TITLES_ONLY_WITH_PERIOD.has(lower);
}

function isNote(word: string): boolean {
  const lower = word.toLowerCase();
  return NOTES.has(lower) && (word === lower || !NOTES_ONLY_IN_LOWER_CASE.has(lower));
}

function firstWord(text: string): string {
  return text.split(" ", 1).join("");
}
