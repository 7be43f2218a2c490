import { countOf, formatNumber } from "@/logic/counting";
import type { TagIndex } from "@/logic/filter/tagIndex";
import type { ChildrenFate } from "./tagRemoval";
import { isWithin, parentOf, subtreeOf, type TagNode } from "./tagTree";

/** Who one way of deleting a tag affects. */
export interface DeletionCost {
  /** People on this phone who lose a tag. */
  losing: number;
  /** Those of them whom the parent would no longer find. */
  leavingParent: number;
  /** Tagged people who have no contact on this phone. */
  elsewhere: number;
}

export function deletionCost(
  index: TagIndex,
  notFound: readonly { tagIds: readonly string[] }[],
  node: TagNode,
  children: ChildrenFate
): DeletionCost {
  const { tree, tagsByPerson } = index;
  const going = new Set(
    (children === "delete" ? subtreeOf(tree, node) : [node]).map(({ id }) => id)
  );
  const losesTag = (tagIds: readonly string[]) => tagIds.some((id) => going.has(id));
  const parent = parentOf(tree, node);
  const keepsInParent = (id: string) => {
    const other = tree.nodes.get(id);
    return !going.has(id) && other !== undefined && isWithin(other, parent!);
  };
  const losers = (index.subtrees.get(node.id)?.people.array() ?? [])
    .map((position) => tagsByPerson[position] ?? [])
    .filter(losesTag);
  const leaving = parent ? losers.filter((tagIds) => !tagIds.some(keepsInParent)) : [];
  const elsewhere = notFound.filter(({ tagIds }) => losesTag(tagIds)).length;
  return { losing: losers.length, leavingParent: leaving.length, elsewhere };
}

/** `what` is the tag lost, and `parent` the quoted name of a parent that they would also leave. */
export function describeCost(
  cost: DeletionCost | undefined,
  what: string,
  parent?: string
): string {
  if (!cost) return `Anyone tagged loses ${what}${parent ? `, and may leave ${parent}` : ""}.`;
  const { losing, leavingParent, elsewhere } = cost;
  const lose = (count: number) => countOf(count, "person loses", "people lose");
  const who = leavingParent === losing ? "" : `${formatNumber(leavingParent)} of them `;
  const leaves = parent && leavingParent > 0 ? `, and ${who}will no longer be in ${parent}` : "";
  const here =
    losing > 0 ? `${lose(losing)} ${what}${leaves}.` : `Nobody on this phone loses ${what}.`;
  if (elsewhere === 0) return here;
  const others = countOf(elsewhere, "person who is", "people who are");
  return `${here} ${others} only on another phone will lose ${what}${losing > 0 ? " too" : ""}.`;
}
