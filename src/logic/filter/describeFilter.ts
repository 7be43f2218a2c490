import { tagLabel, type TagTree } from "@/logic/tags/tagTree";
import type { TagFilter } from "@/types/tagFilter";

/** "In Buyers and Eastside, not in Closed". */
export function describeFilter(tree: TagTree, filter: TagFilter): string {
  const conjunction = filter.match === "all" ? "and" : "or";
  const labels = (tagIds: readonly string[]) =>
    tagIds.map((tagId) => (tree.nodes.has(tagId) ? tagLabel(tree, tagId) : "a deleted tag"));

  const conditions = labels(filter.tagIds);
  if (filter.untagged) conditions.push("untagged");

  const clauses: string[] = [];
  if (filter.tagIds.length > 0) clauses.push(`In ${joinWords(conditions, conjunction)}`);
  else if (filter.untagged) clauses.push("Untagged");
  if (filter.withoutIds.length > 0) {
    const opening = clauses.length > 0 ? "not in" : "Not in";
    clauses.push(`${opening} ${joinWords(labels(filter.withoutIds), "or")}`);
  }
  return clauses.join(", ") || "Everyone";
}

function joinWords(words: readonly string[], conjunction: string): string {
  const leading = words.slice(0, -1).join(", ");
  return leading ? `${leading} ${conjunction} ${words.at(-1)}` : words.join("");
}
