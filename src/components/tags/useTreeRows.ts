import { useState } from "react";
import type { TagNode, TagTree } from "@/logic/tags/tagTree";
import { searchTree, visibleRows } from "@/logic/tags/treeRows";

interface OpenTags {
  isOpen: (node: TagNode) => boolean;
  toggle: (node: TagNode) => void;
}

export function toggled(ids: ReadonlySet<string>, id: string): Set<string> {
  const next = new Set(ids);
  if (!next.delete(id)) next.add(id);
  return next;
}

/** A searchable tree's rows. What is opened or closed during a search ends with that search. */
export function useTreeRows(tree: TagTree, openTags: OpenTags, hidden?: TagNode) {
  const [{ query, flipped }, setSearch] = useState({ query: "", flipped: new Set<string>() });
  const search = searchTree(tree, query, hidden);
  const { isOpen, toggle }: OpenTags = search
    ? {
        isOpen: (node) => search.ancestors.has(node) !== flipped.has(node.id),
        toggle: (node) => setSearch({ query, flipped: toggled(flipped, node.id) })
      }
    : openTags;

  return {
    query,
    setQuery: (next: string) => setSearch({ query: next, flipped: new Set() }),
    /** Undefined when not searching. */
    matchCount: search?.matches.size,
    rows: visibleRows(tree, { isOpen, search, hidden }),
    toggle
  };
}
