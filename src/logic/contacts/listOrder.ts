import type { Contact, Directory } from "@/types/contact";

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

/** Everyone, newest first. People with no date come last, and ties stay A–Z. */
export function newestFirst({ contacts }: Directory, addedAt: ReadonlyMap<string, number>) {
  const dated: { position: number; time: number }[] = [];
  const undated: number[] = [];
  contacts.forEach(({ deviceContactId }, position) => {
    const time = addedAt.get(deviceContactId);
    if (time === undefined) undated.push(position);
    else dated.push({ position, time });
  });
  return dated
    .sort((a, b) => b.time - a.time)
    .map(({ position }) => position)
    .concat(undated);
}

export function contactsAt({ contacts }: Directory, positions: readonly number[]): Contact[] {
  return positions.flatMap((position) => contacts[position] ?? []);
}

export function contactIdsAt(directory: Directory, positions: readonly number[]): string[] {
  return contactsAt(directory, positions).map((contact) => contact.deviceContactId);
}
