import type { Contact } from "@/types/contact";

export const PLACEHOLDERS = [
  { token: "{First Name}", field: "firstName", label: "first name" },
  { token: "{Last Name}", field: "lastName", label: "last name" },
  { token: "{Company}", field: "company", label: "company" }
] as const;

export type Placeholder = (typeof PLACEHOLDERS)[number];

type PlaceholderValues = Pick<Contact, Placeholder["field"]>;

const BRACED = /(\{[^{}\n]*\})/;
const LINE_BREAK = /[\r\n]/;
const BY_TOKEN = new Map(PLACEHOLDERS.map((each) => [each.token.toLowerCase(), each]));

const placeholderFor = (piece: string) => BY_TOKEN.get(piece.toLowerCase());

export function valueFor({ field }: Placeholder, contact: PlaceholderValues): string {
  return contact[field]?.trim() ?? "";
}

export function placeholdersIn(body: string): Placeholder[] {
  const used = new Set(body.split(BRACED).map(placeholderFor));
  return PLACEHOLDERS.filter((placeholder) => used.has(placeholder));
}

/** The first thing in braces that is not a placeholder, and so is probably a slip. */
export function unknownBracesIn(body: string): string | undefined {
  return body.split(BRACED).find((piece, index) => index % 2 === 1 && !placeholderFor(piece));
}

/** Joins the two sides of a missing value with one space at most, and none at a line's edge. */
function closeGap(before: string, after: string): string {
  const left = before.replace(/ +$/, "");
  const right = after.replace(/^ +/, "");
  const spaced = left !== before || right !== after;
  const atEdge = LINE_BREAK.test(left.slice(-1) + right.slice(0, 1));
  return left + (spaced && !atEdge ? " " : "") + right;
}

/** Values go in as they are: nothing inside one is read as a placeholder or tidied. */
export function renderMessage(body: string, contact: PlaceholderValues): string {
  let text = "";
  let afterGap = false;
  for (const piece of body.split(BRACED)) {
    const placeholder = placeholderFor(piece);
    const next = placeholder ? valueFor(placeholder, contact) : piece;
    text = afterGap ? closeGap(text, next) : text + next;
    afterGap = placeholder ? next === "" : afterGap && next.trim() === "";
  }
  return text.trim();
}

export function withoutPlaceholders(body: string): string {
  return renderMessage(body, {});
}
