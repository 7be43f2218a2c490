import type { Tag } from "@protocol/records";
import { compareText } from "@/logic/ordering";

/** By creation, so that a rename or a move never changes which of two tags is the older. */
export function byAge(a: Tag, b: Tag): number {
  return compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);
}

/**
 * Follows each merged tag's `mergedInto` to the end of its chain. Two phones can merge tags into
 * each other, which deletes them all; the oldest of such a loop is `revived` and takes the rest.
 */
export function traceMerges(merged: ReadonlyMap<string, Tag>) {
  const ends = new Map<string, string>();
  const revived: Tag[] = [];

  for (const start of merged.keys()) {
    const chain = new Set<Tag>();
    let id = start;
    let tag = merged.get(id);
    while (tag && !ends.has(id) && !chain.has(tag)) {
      chain.add(tag);
      id = tag.mergedInto!;
      tag = merged.get(id);
    }
    if (tag && chain.has(tag)) {
      const members = [...chain];
      const { mergedInto, ...oldest } = members.slice(members.indexOf(tag)).sort(byAge)[0]!;
      revived.push({ ...oldest, deleted: false });
      id = oldest.id;
    }
    const end = ends.get(id) ?? id;
    for (const member of chain) ends.set(member.id, end);
  }
  return { ends, revived };
}
