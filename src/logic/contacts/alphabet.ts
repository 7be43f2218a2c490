import { foldText } from "../foldText";
import { displayName } from "./names";
import type { Contact } from "@/types/contact";

const LAST = "\uffff";
/** Opens the key of every name that starts with no letter. */
export const NO_LETTER = LAST;
const LEADING_SYMBOLS = /^[^\p{L}\p{N}]+/u;
const STARTS_WITH_LETTER = /^\p{L}/u;

// Unicode keeps these Cyrillic letters apart from the rest. Each sorts just after another.
const PLACED_AFTER: Record<string, string> = {
  ґ: "г",
  ђ: "д",
  є: "е",
  ѕ: "з",
  і: "и",
  ј: `и${LAST}`,
  љ: "л",
  њ: "н",
  ћ: "т",
  џ: "ч"
};
const STRAY_LETTERS = new RegExp(`[${Object.keys(PLACED_AFTER).join("")}]`, "g");

/**
 * Text whose plain order is the list's order: Latin names, then other scripts, then whatever
 * starts with no letter. Comparing by locale instead is many times slower on a phone.
 */
export function sortKey(contact: Contact): string {
  const folded = foldText(displayName(contact));
  if (folded >= "a" && folded < "{") return folded;
  const name = folded.replace(LEADING_SYMBOLS, "");
  if (!STARTS_WITH_LETTER.test(name)) return NO_LETTER + folded;
  return name.replace(STRAY_LETTERS, (letter) => PLACED_AFTER[letter] + LAST);
}
