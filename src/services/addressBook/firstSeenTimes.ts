import { z } from "zod";
import {
  findDates,
  firstSeenAt,
  MARK_LENGTH,
  NO_MARK,
  UNDATED,
  type FirstSeen
} from "@/logic/contacts/firstSeen";
import { openChunkedTable, type TableLayout } from "@/services/storage/chunkedTable";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import type { Contact } from "@/types/contact";

const PAIR_LENGTH = 2 * MARK_LENGTH;
const PAIR = new RegExp(`(.{${MARK_LENGTH}}).{${MARK_LENGTH}}`, "g");
const SCANNED = "firstSeenScanned";
const LAST_READ = "firstSeenRead";
/** More than this at once, before the first full scan, are old contacts arriving from an account. */
const MOST_ADDED_BY_HAND = 5;

// A chunk lists each time once, with the marks of everyone who appeared then run together.
const chunkSchema = z.array(
  z.tuple([z.number(), z.string().refine((marks) => marks.length % PAIR_LENGTH === 0)])
);

const layout: TableLayout<FirstSeen> = {
  name: "firstSeen",
  rowsPerChunk: 1000,
  keyOf: (row) => row.idMark,
  encode(rows) {
    const marksByTime = new Map<number, string>();
    for (const { idMark, personMark, time } of rows) {
      marksByTime.set(time, (marksByTime.get(time) ?? "") + idMark + personMark);
    }
    return [...marksByTime];
  },
  decoder: chunkSchema.transform((groups) => {
    const rows: FirstSeen[] = [];
    for (const [time, marks] of groups) {
      for (let start = 0; start < marks.length; start += PAIR_LENGTH) {
        const idMark = marks.slice(start, start + MARK_LENGTH);
        const personMark = marks.slice(start + MARK_LENGTH, start + PAIR_LENGTH);
        rows.push({ idMark, personMark, time });
      }
    }
    return rows;
  }),
  // Format 1 hashed the name and the number together, so its marks are made again.
  fromFormat1: (data) =>
    chunkSchema.parse(data).map(([time, marks]) => [time, marks.replace(PAIR, `$1${NO_MARK}`)])
};

export type FirstSeenTimes = ReturnType<typeof openFirstSeenTimes>;

/** Stands in for the creation date, which neither phone gives. */
export function openFirstSeenTimes(storage: ScopedStorage) {
  const table = openChunkedTable(storage, {
    ...layout,
    onDamaged: () => [SCANNED, LAST_READ].forEach(storage.remove)
  });
  // Until the whole address book has been seen once, an unknown contact may be years old.
  let scanned = storage.read(SCANNED, z.boolean()) ?? false;
  let lastRead = storage.read(LAST_READ, z.enum(["whole", "limited"]));
  let firstRead: readonly Contact[] | undefined;
  let checked: WeakSet<Contact> | undefined;

  /** The first read goes by ids alone, since hashing every name would slow the start. */
  function claimFirstCheck(contact: Contact): boolean {
    if (!firstRead || (checked ??= new WeakSet(firstRead)).has(contact)) return false;
    checked.add(contact);
    return true;
  }

  return {
    /** Gives the first-seen times by contact id. `whole` says that access to contacts is full. */
    noteRead(contacts: readonly Contact[], { whole, now }: { whole: boolean; now: number }) {
      const { addedAt, newcomers, updated, oldIdMarks } = findDates(
        table.rows,
        contacts,
        claimFirstCheck
      );
      if (!whole && contacts.length === 0) return addedAt;

      const thisRead = whole ? "whole" : "limited";
      const areNew = scanned || (thisRead === lastRead && newcomers.length <= MOST_ADDED_BY_HAND);
      if (areNew) for (const { deviceContactId } of newcomers) addedAt.set(deviceContactId, now);
      const added = newcomers.map((contact) => firstSeenAt(areNew ? now : UNDATED, contact));
      table.update([...updated, ...added], oldIdMarks);

      // If everyone in this read is new, older contacts may still be arriving from an account.
      if (!scanned && whole && addedAt.size < contacts.length) {
        scanned = true;
        storage.write(SCANNED, true);
      }
      if (!scanned && (whole || newcomers.length > 0 || !lastRead))
        storage.write(LAST_READ, (lastRead = thisRead));
      firstRead ??= contacts;
      return addedAt;
    },
    noteCreated(contact: Contact, now: number) {
      table.update([firstSeenAt(now, contact)]);
    }
  };
}
