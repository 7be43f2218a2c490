import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useTreeRows } from "@/components/tags/useTreeRows";
import { useAccountStorage } from "@/context/RecordsContext";
import { useTagIndex } from "@/context/TaggingContext";
import { useWhileFocused } from "@/hooks/shell/useWhileFocused";
import { countMembers } from "@/logic/filter/tagIndex";
import type { TagNode } from "@/logic/tags/tagTree";
import { openTagsOf } from "@/services/openTags";
import { useKnowsPeople } from "./useKnowsPeople";

const SPOTLIGHT_MS = 2500;

/** What the Tags tab shows: the rows that are open or found, and their counts. */
export function useTagBrowser() {
  const index = useWhileFocused(useTagIndex());
  const knowsPeople = useKnowsPeople();
  const openTags = openTagsOf(useAccountStorage());
  const { openByDefault, exceptions } = useStore(openTags.state);
  const spotlightId = useWhileFocused(useStore(openTags.spotlight, (state) => state.tagId));

  useEffect(() => {
    if (spotlightId === undefined) return;
    const timer = setTimeout(() => openTags.spotlight.setState({ tagId: undefined }), SPOTLIGHT_MS);
    return () => clearTimeout(timer);
  }, [openTags, spotlightId]);

  const { tree } = index;
  const flipped = new Set(exceptions);
  const isOpen = (node: TagNode) => openByDefault !== flipped.has(node.id);
  const browsing = useTreeRows(tree, {
    isOpen,
    toggle: (node) => openTags.setOpen([node], !isOpen(node))
  });

  // A search must not hide the tag that has just been made, renamed or moved.
  const [checkedId, setCheckedId] = useState(spotlightId);
  if (spotlightId !== checkedId) {
    setCheckedId(spotlightId);
    const isHidden = spotlightId && !browsing.rows.some(({ node }) => node.id === spotlightId);
    if (isHidden) browsing.setQuery("");
  }

  return {
    ...browsing,
    tree,
    spotlightId,
    /** Undefined while contacts can't be read, when a count of 0 would mislead. */
    counts: knowsPeople ? countMembers(index) : undefined,
    isAnyOpen: tree.roots.some((node) => node.children.length > 0 && isOpen(node)),
    setAllOpen: openTags.setAllOpen
  };
}
