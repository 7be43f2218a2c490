import MurmurHash3 from "imurmurhash";
import { displayName } from "@/logic/contacts/names";
import type { Contact } from "@/types/contact";

/** When a contact was first seen. It holds two short digests, and nothing that can be read back. */
export interface Sighting {
  idMark: string;
  /** Recognises someone whose id has changed, as Android's do on a sync or a merge. */
  personMark: string;
  time: number;
}

export const UNDATED = 0;

export const MARK_LENGTH = 5;
const MARK_RANGE = 36 ** MARK_LENGTH;

// A stored format of its own: one character shorter than `shortHash`, as every contact has two.
function markOf(text: string): string {
  return (MurmurHash3(text).result() % MARK_RANGE).toString(36).padStart(MARK_LENGTH, "0");
}

export function sightingOf(contact: Contact, time: number): Sighting {
  const lastDigits = contact.phones[0]?.number.replace(/\D/g, "").slice(-7) ?? "";
  return {
    idMark: markOf(contact.deviceContactId),
    personMark: markOf(`${displayName(contact)}|${lastDigits}`),
    time
  };
}

/**
 * Dates a read of the address book, giving `time` to those never seen before. Nobody is forgotten
 * for being absent, so a short read does not make people look new when they return.
 */
export function dateContacts(
  known: ReadonlyMap<string, Sighting>,
  contacts: readonly Contact[],
  time: number
) {
  const addedAt = new Map<string, number>();
  const idMarks = contacts.map((contact) => markOf(contact.deviceContactId));
  const added: Sighting[] = [];
  const replaced: Sighting[] = [];
  let absent: Map<string, Sighting> | undefined;

  contacts.forEach((contact, index) => {
    let sighting = known.get(idMarks[index] as string);
    if (!sighting) {
      sighting = sightingOf(contact, time);
      absent ??= absentPeople(known, new Set(idMarks));
      const earlier = absent.get(sighting.personMark);
      if (earlier) {
        sighting.time = earlier.time;
        replaced.push(earlier);
      }
      added.push(sighting);
    }
    if (sighting.time !== UNDATED) addedAt.set(contact.deviceContactId, sighting.time);
  });
  return { addedAt, added, replaced };
}

function absentPeople(known: ReadonlyMap<string, Sighting>, present: ReadonlySet<string>) {
  const absent = new Map<string, Sighting>();
  for (const sighting of known.values()) {
    if (!present.has(sighting.idMark)) absent.set(sighting.personMark, sighting);
  }
  return absent;
}
