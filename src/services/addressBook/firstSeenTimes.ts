import { z } from "zod";
import {
  dateContacts,
  MARK_LENGTH,
  sightingOf,
  UNDATED,
  type Sighting
} from "@/logic/addressBook/firstSeen";
import { openChunkedTable, type TableLayout } from "@/services/storage/chunkedTable";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import type { Contact } from "@/types/contact";

const PAIR_LENGTH = 2 * MARK_LENGTH;
const SCANNED = "firstSeenScanned";

// A chunk lists each time once, with the marks of everyone who appeared then run together.
const layout: TableLayout<Sighting> = {
  name: "firstSeen",
  rowsPerChunk: 1000,
  keyOf: (sighting) => sighting.idMark,
  encode(sightings) {
    const marksByTime = new Map<number, string>();
    for (const { idMark, personMark, time } of sightings) {
      marksByTime.set(time, (marksByTime.get(time) ?? "") + idMark + personMark);
    }
    return [...marksByTime];
  },
  decoder: z
    .array(z.tuple([z.number(), z.string().refine((marks) => marks.length % PAIR_LENGTH === 0)]))
    .transform((groups) => {
      const sightings: Sighting[] = [];
      for (const [time, marks] of groups) {
        for (let start = 0; start < marks.length; start += PAIR_LENGTH) {
          const idMark = marks.slice(start, start + MARK_LENGTH);
          const personMark = marks.slice(start + MARK_LENGTH, start + PAIR_LENGTH);
          sightings.push({ idMark, personMark, time });
        }
      }
      return sightings;
    })
};

export type FirstSeenTimes = ReturnType<typeof openFirstSeenTimes>;

/** Stands in for the creation date, which neither phone gives. */
export function openFirstSeenTimes(storage: ScopedStorage) {
  const table = openChunkedTable(storage, layout);
  if (table.damaged) storage.remove(SCANNED);
  // Until the whole address book has been seen once, an unknown contact may be years old.
  let scanned = storage.read(SCANNED, z.boolean()) ?? false;

  return {
    noteRead(contacts: readonly Contact[], { whole, now }: { whole: boolean; now: number }) {
      const { addedAt, added, replaced } = dateContacts(
        table.rows,
        contacts,
        scanned ? now : UNDATED
      );
      table.update(added, replaced.map(layout.keyOf));
      // A read that holds only what this app added says nothing of contacts still to arrive.
      if (!scanned && whole && addedAt.size < contacts.length) {
        scanned = true;
        storage.write(SCANNED, true);
      }
      return addedAt;
    },
    noteCreated(contact: Contact, now: number) {
      table.update([sightingOf(contact, now)]);
    }
  };
}
