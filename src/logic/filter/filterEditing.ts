import type { TagTree } from "@/logic/tags/tagTree";
import { withId } from "@/logic/withId";
import type { TagFilter } from "@/types/tagFilter";

type TagStance = "included" | "leftOut" | "ignored";

const MOST_QUICK_TAGS = 12;

export function stanceOf(filter: TagFilter, tagId: string): TagStance {
  if (filter.withoutIds.includes(tagId)) return "leftOut";
  return filter.tagIds.includes(tagId) ? "included" : "ignored";
}

/** Gives the tag that stance, or takes it out of the filter if it has it already. */
export function toggleStance(filter: TagFilter, tagId: string, stance: TagStance): TagFilter {
  const next = stanceOf(filter, tagId) === stance ? "ignored" : stance;
  return {
    ...filter,
    tagIds: withId(filter.tagIds, tagId, next === "included"),
    withoutIds: withId(filter.withoutIds, tagId, next === "leftOut")
  };
}

/** All and Any differ only with two conditions or more. */
export function hasChoiceOfMatch({ tagIds, untagged }: TagFilter): boolean {
  return tagIds.length + Number(untagged) > 1;
}

/** The tags offered as pills: the top level first, then deeper levels while there is room. */
export function quickTagIds(tree: TagTree): string[] {
  const chosen = tree.roots.slice(0, MOST_QUICK_TAGS);
  for (const node of chosen)
    chosen.push(...node.children.slice(0, MOST_QUICK_TAGS - chosen.length));
  return chosen.map((node) => node.id);
}
