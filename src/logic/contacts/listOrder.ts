import type { Contact, Directory } from "@/types/contact";

const everyoneIn = new WeakMap<Directory, readonly number[]>();

/** Every position, in A–Z order. */
export function allPositions(directory: Directory): readonly number[] {
  let positions = everyoneIn.get(directory);
  if (!positions) everyoneIn.set(directory, (positions = directory.contacts.map((_, at) => at)));
  return positions;
}

/** The people of `ordered` who are also in `wanted`, in the same order. */
export function keepOnly(
  ordered: readonly number[],
  wanted: readonly number[],
  { contacts }: Directory
): readonly number[] {
  if (wanted.length === contacts.length) return ordered;
  const isWanted = new Uint8Array(contacts.length);
  for (const position of wanted) isWanted[position] = 1;
  return ordered.filter((position) => isWanted[position]);
}

/** When each person was added, by position. It is 0 for those who were there before the app. */
export function timesAdded(directory: Directory, addedAt: ReadonlyMap<string, number>) {
  const times = new Float64Array(directory.contacts.length);
  addedAt.forEach((time, contactId) => {
    const position = directory.positionOf.get(contactId);
    if (position !== undefined) times[position] = time;
  });
  return times;
}

/** Reorders an A–Z list. People with no date come last, and ties stay A–Z. */
export function newestFirst(positions: readonly number[], times: Float64Array): number[] {
  const dated: number[] = [];
  const undated: number[] = [];
  for (const position of positions) (times[position] ? dated : undated).push(position);
  return dated.sort((a, b) => times[b]! - times[a]! || a - b).concat(undated);
}

/** The rows from `start` up to, but not including, `end`. */
export interface DateSection {
  title: "Today" | "Yesterday" | "Earlier";
  start: number;
  end: number;
}

/** The headings of a newest-first list, by the phone's own calendar. Empty ones are left out. */
export function dateSections(positions: readonly number[], times: Float64Array, now: number) {
  function firstRowBefore(daysAgo: number) {
    const today = new Date(now);
    const midnight = new Date(today.getFullYear(), today.getMonth(), today.getDate() - daysAgo);
    const row = positions.findIndex((position) => times[position]! < midnight.getTime());
    return row === -1 ? positions.length : row;
  }
  const [yesterday, earlier] = [firstRowBefore(0), firstRowBefore(1)];
  const sections: DateSection[] = [
    { title: "Today", start: 0, end: yesterday },
    { title: "Yesterday", start: yesterday, end: earlier },
    { title: "Earlier", start: earlier, end: positions.length }
  ];
  return sections.filter(({ start, end }) => start < end);
}

export function contactsAt({ contacts }: Directory, positions: readonly number[]): Contact[] {
  return positions.flatMap((position) => contacts[position] ?? []);
}

export function contactIdsAt(directory: Directory, positions: readonly number[]): string[] {
  return contactsAt(directory, positions).map((contact) => contact.deviceContactId);
}
