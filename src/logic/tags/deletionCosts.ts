import { countOf, formatNumber } from "@/logic/counting";
import type { TagIndex } from "@/logic/filter/tagIndex";
import type { ChildrenFate } from "./tagRemoval";
import { isWithin, parentOf, subtreeOf, type TagNode, type TagTree } from "./tagTree";

/** Who one way of deleting a tag affects. */
export interface DeletionCost {
  /** People on this phone who lose a tag. Undefined while contacts can't be read. */
  losing: number | undefined;
  /** Those of them whom the parent would no longer find. */
  leavingParent: number;
  /** Tagged people who have no contact on this phone. */
  elsewhere: number;
}

export function tagsDeleted(tree: TagTree, node: TagNode, children: ChildrenFate): Set<string> {
  return new Set((children === "delete" ? subtreeOf(tree, node) : [node]).map(({ id }) => id));
}

export function countLosses(index: TagIndex, node: TagNode, children: ChildrenFate) {
  const { tree, tagsByPerson } = index;
  const going = tagsDeleted(tree, node, children);
  const parent = parentOf(tree, node);
  const keepsInParent = (id: string) => {
    const other = tree.nodes.get(id);
    return !going.has(id) && other !== undefined && isWithin(other, parent!);
  };
  const losers = (index.subtrees.get(node.id)?.people.array() ?? [])
    .map((position) => tagsByPerson[position] ?? [])
    .filter((tagIds) => tagIds.some((id) => going.has(id)));
  const leaving = parent ? losers.filter((tagIds) => !tagIds.some(keepsInParent)) : [];
  return { losing: losers.length, leavingParent: leaving.length };
}

/** `what` is the tag lost, and `parent` the quoted name of a parent that they would also leave. */
export function describeCost(cost: DeletionCost, what: string, parent?: string): string {
  const { losing, leavingParent, elsewhere } = cost;
  if (losing === undefined) {
    return `Anyone tagged loses ${what}${parent ? `, and may leave ${parent}` : ""}.`;
  }
  const lose = (count: number) => countOf(count, "person loses", "people lose");
  const who = leavingParent === losing ? "" : `${formatNumber(leavingParent)} of them `;
  const leaves = parent && leavingParent > 0 ? `, and ${who}will no longer be in ${parent}` : "";
  const here =
    losing > 0 ? `${lose(losing)} ${what}${leaves}.` : `Nobody on this phone loses ${what}.`;
  if (elsewhere === 0) return here;
  const others = countOf(elsewhere, "person who is", "people who are");
  return `${here} ${others} only on another phone will lose ${what}${losing > 0 ? " too" : ""}.`;
}
