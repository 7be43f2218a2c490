import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useTreeRows } from "@/components/tags/useTreeRows";
import { useAccountStorage } from "@/context/RecordsContext";
import { useTagIndex } from "@/context/TaggingContext";
import { useWhileFocused } from "@/hooks/shell/useWhileFocused";
import { countMembers } from "@/logic/filter/tagIndex";
import type { TagNode } from "@/logic/tags/tagTree";
import { openTagsOf } from "@/services/openTags";
import { useContactsAreRead } from "./useContactsAreRead";

const HIGHLIGHT_MS = 2500;

/** What the Tags tab shows: the rows that are open or found, and their counts. */
export function useTagBrowser() {
  const index = useWhileFocused(useTagIndex());
  const contactsAreRead = useContactsAreRead();
  const openTags = openTagsOf(useAccountStorage());
  const { openByDefault, exceptions } = useStore(openTags.state);
  const highlightedId = useWhileFocused(useStore(openTags.highlight, (state) => state.tagId));

  useEffect(() => {
    if (highlightedId === undefined) return;
    const timer = setTimeout(() => openTags.highlight.setState({ tagId: undefined }), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [openTags, highlightedId]);

  const { tree } = index;
  const flipped = new Set(exceptions);
  const isOpen = (node: TagNode) => openByDefault !== flipped.has(node.id);
  const browsing = useTreeRows(tree, {
    isOpen,
    toggle: (node) => openTags.setOpen([node], !isOpen(node))
  });

  // A search must not hide the tag that has just been made, renamed or moved.
  const [checkedId, setCheckedId] = useState(highlightedId);
  if (highlightedId !== checkedId) {
    setCheckedId(highlightedId);
    const isHidden = highlightedId && !browsing.rows.some(({ node }) => node.id === highlightedId);
    if (isHidden) browsing.setQuery("");
  }

  return {
    ...browsing,
    tree,
    highlightedId,
    /** Undefined while contacts can't be read, when a count of 0 would mislead. */
    counts: contactsAreRead ? countMembers(index) : undefined,
    isAnyOpen: tree.roots.some((node) => node.children.length > 0 && isOpen(node)),
    setAllOpen: openTags.setAllOpen
  };
}
