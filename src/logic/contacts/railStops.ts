import { NO_LETTER, sortKey } from "./alphabet";
import { firstWhere } from "./directory";
import type { Directory } from "@/types/contact";

/** A letter on the rail, and the first position at or after it. */
export interface RailStop {
  letter: string;
  position: number;
}

const LATIN = [..."abcdefghijklmnopqrstuvwxyz"];
// Greek, Cyrillic, Armenian, Hebrew, Arabic, Indic, Thai, Georgian, Korean, kana and Chinese.
const SCRIPT_STARTS = [..."\u0370\u0400\u0530\u0590\u0600\u0900\u0e00\u10a0\u1100\u3040\u3400"];
// A lone Greek or Cyrillic "A" would look like the Latin one.
const SCRIPT_LABELS: Record<string, string> = { "\u0370": "Ω", "\u0400": "Я" };
const MOST_OTHER_STOPS = 20;

/** A to Z, then each other script with as many letters as its share of the names earns, then #. */
export function railStops({ contacts }: Directory): RailStop[] {
  const keyAt = (position: number) => (contacts[position] ? sortKey(contacts[position]) : "");
  const startOf = (key: string) => firstWhere(contacts.length, (at) => keyAt(at) >= key);
  const stopAt = (key: string) => ({ letter: key.toUpperCase(), position: startOf(key) });

  const others = SCRIPT_STARTS.flatMap((first, script) => {
    const start = startOf(first);
    const size = startOf(SCRIPT_STARTS[script + 1] ?? NO_LETTER) - start;
    const count = size && Math.max(1, Math.floor((MOST_OTHER_STOPS * size) / contacts.length));
    if (count === 1 && SCRIPT_LABELS[first])
      return [{ letter: SCRIPT_LABELS[first], position: start }];
    const initials = Array.from({ length: count }, (_, step) => {
      const [initial = first] = keyAt(start + Math.floor((size * step) / count));
      return initial;
    });
    return [...new Set(initials)].map(stopAt);
  });

  return [...LATIN.map(stopAt), ...others, { letter: "#", position: startOf(NO_LETTER) }];
}

/** The row that a stop leads to in an A–Z result: its first name, else the next, else the last. */
export function rowOfStop(positions: readonly number[], stop: RailStop): number {
  return firstWhere(positions.length - 1, (row) => (positions[row] ?? 0) >= stop.position);
}
