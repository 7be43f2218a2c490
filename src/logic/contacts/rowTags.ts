import { isWithin, tagLabel, type TagTree } from "../tags/tagTree";

export interface RowTag {
  label: string;
  /** This tag is why the filter found the person. */
  matched: boolean;
}

/** A person's tags, those that the filter asked for first. */
export function rowTags(
  tree: TagTree,
  tagIds: readonly string[],
  wantedIds: readonly string[]
): RowTag[] {
  const wanted = wantedIds.flatMap((id) => tree.nodes.get(id) ?? []);
  return tagIds
    .flatMap((id) => tree.nodes.get(id) ?? [])
    .map((node) => ({
      label: tagLabel(tree, node.id),
      matched: wanted.some((top) => isWithin(node, top))
    }))
    .sort((a, b) => Number(b.matched) - Number(a.matched));
}

/** How many pills fit a line of about `room` letters. One always shows, cut short if it must be. */
export function pillsThatFit(tags: readonly RowTag[], room: number): number {
  let used = 0;
  const overflow = tags.findIndex(({ label, matched }) => {
    used += label.length + (matched ? 6 : 3);
    return used > room;
  });
  return overflow === -1 ? tags.length : Math.max(1, overflow);
}
