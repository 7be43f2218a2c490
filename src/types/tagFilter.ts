/** Every tag here stands for its whole subtree. */
export interface TagFilter {
  tagIds: readonly string[];
  match: "all" | "any";
  /** People in any of these are left out, whatever else they match. */
  withoutIds: readonly string[];
  /** "Has no tag", which joins `tagIds` as one more condition. */
  untagged: boolean;
}

export const NO_FILTER: TagFilter = { tagIds: [], match: "all", withoutIds: [], untagged: false };
