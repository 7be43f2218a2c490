import { tagLabel, type TagTree } from "@/logic/tags/tagTree";
import type { TagFilter } from "@/types/tagFilter";
import { followMerges } from "./matchFilter";

/** "In Buyers and Eastside, not in Closed". */
export function describeFilter(tree: TagTree, filter: TagFilter): string {
  const { included, leftOut } = filterClauses(tree, filter);
  return [included, leftOut].filter(Boolean).join(" ") || "Everyone";
}

/** The two halves of the sentence, either of which may be empty: "In Buyers," and "not in Closed". */
export function filterClauses(tree: TagTree, asked: TagFilter) {
  const { tagIds, match, withoutIds, untagged } = followMerges(tree, asked);
  const labels = (ids: readonly string[]) =>
    ids.map((id) => (tree.nodes.has(id) ? tagLabel(tree, id) : "a deleted tag"));

  const conditions = labels(tagIds).concat(untagged ? "untagged" : []);
  const inTags = `In ${joinWords(conditions, match === "all" ? "and" : "or")}`;
  const included = tagIds.length > 0 ? inTags : untagged ? "Untagged" : "";
  if (withoutIds.length === 0) return { included, leftOut: "" };
  return {
    included: included && `${included},`,
    leftOut: `${included ? "not in" : "Not in"} ${joinWords(labels(withoutIds), "or")}`
  };
}

function joinWords(words: readonly string[], conjunction: string): string {
  const leading = words.slice(0, -1).join(", ");
  return leading ? `${leading} ${conjunction} ${words.at(-1)}` : words.join("");
}
