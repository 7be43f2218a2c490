import { shortHash } from "@/logic/matching/digests";
import type { BookChanges, Matcher } from "@/logic/matching/matcher";
import type { Entry } from "@/logic/matching/people";
import { compareWithSeen, idIn, seenRow, withoutId } from "@/logic/matching/seenContacts";
import type { SeenEdit, SeenRow } from "@/logic/matching/seenContacts";
import type { SeenTable } from "./seenTable";

/** Compares each read of the address book with the seen table, looking only at what changed. */
export function followReads(matcher: Matcher, seen: SeenTable) {
  const present = new Set<SeenRow>();
  const entryWithId = new Map<string, Entry>();
  let unread = [...matcher.everyone()];
  let fresh: SeenRow[] = [];
  /** The seen rows that may have left the address book. At a start, any of them may have. */
  let doubted: SeenRow[] | undefined;

  function makeRow(entry: Entry) {
    const idHash = shortHash(entry.contact.deviceContactId);
    entry.seenAs = seenRow(idHash, matcher.digestOf(entry), entry.numbers.map(matcher.readNumber));
    present.add(entry.seenAs);
    entryWithId.set(idHash, entry);
    fresh.push(entry.seenAs);
  }

  return {
    unreadCount: () => unread.length,
    readSome: (count: number) => unread.splice(-count).forEach(makeRow),

    note({ added, removed }: BookChanges) {
      for (const { seenAs = "" } of removed) {
        present.delete(seenAs);
        entryWithId.delete(idIn(seenAs));
        doubted?.push(seenAs);
      }
      unread = unread.filter(matcher.isListed).concat(added);
    },

    /** The table changes only on `remember`, so that the joins can be stored first. */
    compare(editedId: string | undefined) {
      unread.splice(0).forEach(makeRow);
      const before = seen.rows();
      const added = fresh.filter((row) => present.has(row) && !before.has(row));
      const suspects = doubted ? [...new Set(doubted)] : Array.from(before.keys());
      const missing = suspects.filter((row) => !present.has(row) && before.has(row));
      const news = compareWithSeen(matcher, { before, added, missing, entryWithId, editedId });

      function remember() {
        const { edits, gone, replaced } = news;
        const edited = edits.map(([row]) => row);
        const kept = [...added, ...edited.filter((row) => !before.has(row))];
        seen.update([...kept, ...replaced.map(withoutId)], [...replaced, ...kept.map(withoutId)]);
        [fresh, doubted] = [[], [...edited, ...gone]];
      }
      return { ...news, remember, isNew: ([, entry]: SeenEdit) => !before.has(entry.seenAs!) };
    }
  };
}
