import type { Contact } from "@/types/contact";

export const PLACEHOLDERS = [
  { token: "{First Name}", field: "firstName", label: "first name" },
  { token: "{Last Name}", field: "lastName", label: "last name" },
  { token: "{Company}", field: "company", label: "company" }
] as const;

export type Placeholder = (typeof PLACEHOLDERS)[number];

export type PlaceholderValues = Pick<Contact, Placeholder["field"]>;

/** Doubled braces count as one piece, so that "{{First Name}}" is never half filled in. */
const BRACED = /(\{{1,3}[^{}\n]*\}{1,3})/;
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const BY_TOKEN = new Map(PLACEHOLDERS.map((each) => [each.token.toLowerCase(), each]));

/** Pasted text may hold a no-break space or an invisible mark where a plain space is seen. */
export function placeholderFor(piece: string): Placeholder | undefined {
  if (!piece.startsWith("{")) return undefined;
  return BY_TOKEN.get(piece.replace(INVISIBLE, "").replace(/\s+/g, " ").toLowerCase());
}

export function valueFor({ field }: Placeholder, values: PlaceholderValues): string {
  return values[field]?.trim() ?? "";
}

/** Every use of a placeholder, in order. */
export function placeholdersIn(body: string): Placeholder[] {
  return body.split(BRACED).flatMap((piece) => placeholderFor(piece) ?? []);
}

/** Whatever is in braces and is not a placeholder. */
export function unknownBracesIn(body: string): string[] {
  return body.split(BRACED).filter((piece, index) => index % 2 === 1 && !placeholderFor(piece));
}

const SPACES = " \t\u00a0\u202f\u3000";
const COMMAS = ",，、،";
const PAIRS = ["()", "[]", "（）", "“”", '""', "«»", "「」"];
/** Not the start of a smiley, a decimal or ".com". */
const OPENING_MARK = /^(?:[,，、،。！？؟：；]+|[!?]+|[.…]+(?![\p{L}\p{N}])|[;:](?=\s|$))/u;
const OPENING_DASH = /^[-–—]+(?=\s)/;
const POSSESSIVE = /^['’]s\b/;
const JOINING_DASH = /^[–—]\S/;
const AFTER_SENTENCE = /(?:^|[\r\n.…!?:;。！？؟：；¿¡])$/;

function withoutEnding(text: string, characters: string): string {
  let end = text.length;
  while (end > 0 && characters.includes(text.charAt(end - 1))) end -= 1;
  return text.slice(0, end);
}

const withoutIndent = (text: string) => text.replace(/^[^\S\r\n]+/, "");

/** Joins the two sides of a missing value, dropping the space or punctuation that was there for it. */
function closeGap(before: string, after: string): string {
  const left = withoutEnding(before, SPACES);
  const right = withoutIndent(after.replace(POSSESSIVE, ""));
  if (PAIRS.includes(left.slice(-1) + right.slice(0, 1))) {
    return closeGap(left.slice(0, -1), right.slice(1));
  }
  const startsLine = /(?:^|[\r\n])$/.test(left.slice(-1));
  const mark = (OPENING_MARK.exec(right) ?? (startsLine ? OPENING_DASH.exec(right) : null))?.[0];
  const withoutComma = withoutEnding(left, COMMAS + SPACES);

  if (mark && AFTER_SENTENCE.test(left.slice(-1))) {
    const rest = right.slice(mark.length);
    return left + (startsLine || /[¿¡]$/.test(left.slice(-1)) ? withoutIndent(rest) : rest);
  }
  if (JOINING_DASH.test(after)) return startsLine ? left + after.slice(1) : withoutComma + after;
  if (mark || /^(?:$|[\r\n)\]])/.test(right)) return withoutComma + right;
  const isSpaced = left !== before || right !== after;
  return left + (isSpaced && !startsLine && !/[([]$/.test(left.slice(-1)) ? " " : "") + right;
}

/** Values go in as they are: nothing inside one is read as a placeholder. */
export function renderMessage(body: string, values: PlaceholderValues): string {
  // The stretches of text between missing values.
  const stretches: string[] = [];
  let stretch = "";
  for (const piece of body.split(BRACED)) {
    const placeholder = placeholderFor(piece);
    const text = placeholder ? valueFor(placeholder, values) : piece;
    const isGap = placeholder !== undefined && text === "";
    const followsGap = stretches.length > 0 && withoutIndent(stretch) === "";
    if (isGap && !followsGap) {
      stretches.push(stretch);
      stretch = "";
    }
    stretch += text;
  }
  return [...stretches, stretch].reduce(closeGap).trim();
}

export function withoutPlaceholders(body: string): string {
  return renderMessage(body, {});
}
