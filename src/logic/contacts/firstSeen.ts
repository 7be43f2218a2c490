import MurmurHash3 from "imurmurhash";
import { foldedName, shortHash } from "@/logic/matching/digests";
import { compareTraits } from "@/logic/matching/samePerson";
import { numberEnding } from "@/logic/numbers/sameNumber";
import type { Contact } from "@/types/contact";

/** When a contact was first seen. It holds short digests, and nothing that can be read back. */
export interface FirstSeen {
  idMark: string;
  /** Three characters for the name and two for the first number, to notice a reused id. */
  personMark: string;
  time: number;
}

export const UNDATED = 0;

export const MARK_LENGTH = 5;
const MARK_RANGE = 36 ** MARK_LENGTH;
const NAME_LENGTH = 3;

/** Stands for a `personMark` until the contact is next read. */
export const NO_MARK = "-".repeat(MARK_LENGTH);

// A stored format of its own: one character shorter than `shortHash`, as every contact has one.
function idMarkOf({ deviceContactId }: Contact): string {
  const hash = MurmurHash3(deviceContactId).result() % MARK_RANGE;
  return hash.toString(36).padStart(MARK_LENGTH, "0");
}

export function firstSeenAt(time: number, contact: Contact): FirstSeen {
  const name = shortHash(foldedName(contact)).slice(-NAME_LENGTH);
  const number = shortHash(numberEnding(contact.phones[0]?.number ?? ""));
  const personMark = name + number.slice(NAME_LENGTH - MARK_LENGTH);
  return { idMark: idMarkOf(contact), personMark, time };
}

function isStranger(stored: FirstSeen, now: FirstSeen, id: string): boolean {
  const traitsIn = ({ personMark }: FirstSeen) => ({
    id,
    name: personMark.slice(0, NAME_LENGTH),
    numbers: [personMark.slice(NAME_LENGTH)]
  });
  return (
    stored.personMark !== NO_MARK && compareTraits(traitsIn(stored), traitsIn(now)) === "other"
  );
}

/**
 * Finds each contact's date, and who is new. Nobody is forgotten for being absent, so a short read
 * does not make people look new when they return. `mayHaveChanged` says whose id can't be trusted.
 */
export function findDates(
  known: ReadonlyMap<string, FirstSeen>,
  contacts: readonly Contact[],
  mayHaveChanged: (contact: Contact) => boolean
) {
  const addedAt = new Map<string, number>();
  const updated: FirstSeen[] = [];
  const found: FirstSeen[] = [];
  const unknown: Contact[] = [];

  for (const contact of contacts) {
    const id = contact.deviceContactId;
    const stored = known.get(idMarkOf(contact));
    const mustCheck = stored && (stored.personMark === NO_MARK || mayHaveChanged(contact));
    const now = mustCheck ? firstSeenAt(stored.time, contact) : undefined;
    if (!stored || (now && isStranger(stored, now, id))) {
      unknown.push(contact);
      continue;
    }
    found.push(stored);
    if (now && now.personMark !== stored.personMark) updated.push(now);
    if (stored.time !== UNDATED) addedAt.set(id, stored.time);
  }

  const absent = new Map<string, FirstSeen>();
  if (unknown.length > 0) {
    const present = new Set(found);
    known.forEach((stored) => present.has(stored) || absent.set(stored.personMark, stored));
  }
  const newcomers: Contact[] = [];
  const oldIdMarks: string[] = [];
  if (absent.size === 0) return { addedAt, newcomers: unknown, updated, oldIdMarks };
  for (const contact of unknown) {
    const now = firstSeenAt(UNDATED, contact);
    const earlier = absent.get(now.personMark);
    if (!earlier) {
      newcomers.push(contact);
      continue;
    }
    updated.push({ ...now, time: earlier.time });
    oldIdMarks.push(earlier.idMark);
    if (earlier.time !== UNDATED) addedAt.set(contact.deviceContactId, earlier.time);
  }
  return { addedAt, newcomers, updated, oldIdMarks };
}
