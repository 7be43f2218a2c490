import { isWithin, nodeOf, parentOf, type TagNode, type TagTree } from "@/logic/tags/tagTree";
import type { TagFilter } from "@/types/tagFilter";

type TagRole = "included" | "leftOut" | "unused";

const MOST_PILLS_A_LEVEL = 12;

export function roleOf(filter: TagFilter, tagId: string): TagRole {
  if (filter.withoutIds.includes(tagId)) return "leftOut";
  return filter.tagIds.includes(tagId) ? "included" : "unused";
}

export function withRole(filter: TagFilter, tagId: string, role: TagRole): TagFilter {
  const listed = (ids: readonly string[], isListed: boolean) =>
    ids.filter((id) => id !== tagId).concat(isListed ? tagId : []);
  return {
    ...filter,
    tagIds: listed(filter.tagIds, role === "included"),
    withoutIds: listed(filter.withoutIds, role === "leftOut")
  };
}

/** Gives the tag that role, or takes it out of the filter if it has it already. */
export function toggleRole(filter: TagFilter, tagId: string, role: TagRole): TagFilter {
  return withRole(filter, tagId, roleOf(filter, tagId) === role ? "unused" : role);
}

/** Includes a tag in place of any included above or below it, which drills down or goes back up. */
export function drillTo(tree: TagTree, filter: TagFilter, node: TagNode): TagFilter {
  const tagIds = filter.tagIds.filter((id) => {
    const other = tree.nodes.get(id);
    return !other || !(isWithin(other, node) || isWithin(node, other));
  });
  return withRole({ ...filter, tagIds }, node.id, "included");
}

/** All and Any differ only with two conditions or more. */
export function hasChoiceOfMatch({ tagIds, untagged }: TagFilter): boolean {
  return tagIds.length + Number(untagged) > 1;
}

/** The tags that the pills offer, which follow the tag that was chosen last. */
export function offeredTags(tree: TagTree, filter: TagFilter) {
  const last = nodeOf(tree, filter.tagIds.at(-1) ?? null);
  const open = last && (last.children.length > 0 ? last : parentOf(tree, last));
  const isOpenChosen = open !== undefined && roleOf(filter, open.id) !== "unused";
  const up = isOpenChosen ? parentOf(tree, open) : open;
  const children = open?.children ?? [];
  return {
    /** The tag whose children are on offer. */
    open,
    /** Where the way back up leads. */
    up: up && roleOf(filter, up.id) !== "leftOut" ? up : undefined,
    children: children.slice(0, MOST_PILLS_A_LEVEL),
    hasMoreChildren: children.length > MOST_PILLS_A_LEVEL,
    topLevel: tree.roots
      .slice(0, MOST_PILLS_A_LEVEL)
      .filter((top) => !open || !isWithin(open, top)),
    hasMoreTopLevel: tree.roots.length > MOST_PILLS_A_LEVEL
  };
}
