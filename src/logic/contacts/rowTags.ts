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

const FEWEST_LETTERS = 8;
const LETTERS_FOR_MORE = 3;

/**
 * How many pills fit in the room of about `room` letters, beside a "+2" for the rest. The first is
 * cut short if it must be, unless too little of it could be read.
 */
export function pillsThatFit(tags: readonly RowTag[], room: number): number {
  if (room < FEWEST_LETTERS) return 0;
  let used = 0;
  const overflow = tags.findIndex(({ label, matched }, place) => {
    used += label.length + (matched ? 6 : 3);
    return used + (place < tags.length - 1 ? LETTERS_FOR_MORE : 0) > room;
  });
  return overflow === -1 ? tags.length : Math.max(1, overflow);
}
