import { useEffect, useRef } from "react";
import type { ViewToken } from "react-native";
import type { FlatList } from "react-native-gesture-handler";
import { useReducedMotion } from "@/components/ui/useReducedMotion";
import { useStableCallback } from "@/components/ui/useStableCallback";
import type { TreeRow } from "@/logic/tags/treeRows";

/** Long enough for the list to lay out changed rows, and for the Undo bar to take its room. */
const SETTLE_MS = 150;
/** In rows. Gliding further would only show rows that there was no time to draw. */
const FARTHEST_GLIDE = 30;

/** Brings a tag's row into view once, unless it already is. */
export function useScrollToRow(rows: readonly TreeRow[], tagId: string | undefined) {
  const listRef = useRef<FlatList<TreeRow>>(null);
  const inView = useRef<readonly ViewToken[]>([]);
  const reducesMotion = useReducedMotion();
  const index = tagId === undefined ? -1 : rows.findIndex((row) => row.node.id === tagId);

  const scroll = useStableCallback(() => {
    // The first and the last may be only partly in view.
    if (inView.current.slice(1, -1).some((token) => token.index === index)) return;
    const isNear = Math.abs(index - (inView.current[0]?.index ?? 0)) <= FARTHEST_GLIDE;
    listRef.current?.scrollToIndex({
      index,
      animated: isNear && !reducesMotion,
      viewPosition: 0.5
    });
  });

  const isListed = index >= 0;
  useEffect(() => {
    if (!isListed) return;
    const timer = setTimeout(scroll, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [isListed, tagId, scroll]);

  return {
    listRef,
    noteViewable(tokens: readonly ViewToken[]) {
      inView.current = tokens;
    }
  };
}
