import { useEffect, useRef } from "react";
import type { ViewToken } from "react-native";
import type { FlatList } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";
import type { TreeRow } from "@/logic/tags/treeRows";
import { useSteadyCallback } from "./useSteadyCallback";

const RETRY_MS = 80;

/** Brings a tag's row into view once, unless it already is. */
export function useScrollToRow(rows: readonly TreeRow[], tagId: string | undefined) {
  const listRef = useRef<FlatList<TreeRow>>(null);
  const inView = useRef<readonly ViewToken[]>([]);
  const retry = useRef<ReturnType<typeof setTimeout>>(undefined);
  const animated = !useReducedMotion();
  const index = tagId === undefined ? -1 : rows.findIndex((row) => row.node.id === tagId);

  const scroll = useSteadyCallback(() => {
    if (index < 0 || inView.current.some((token) => token.index === index)) return;
    listRef.current?.scrollToIndex({ index, animated, viewPosition: 0.5 });
  });

  const isListed = index >= 0;
  useEffect(() => {
    // The list needs a moment to lay out the changed rows.
    if (isListed) retry.current = setTimeout(scroll, RETRY_MS);
    return () => clearTimeout(retry.current);
  }, [isListed, tagId, scroll]);

  return {
    listRef,
    noteViewable(tokens: readonly ViewToken[]) {
      inView.current = tokens;
    },
    /** The list only knows the rows it has drawn, so it goes as far as it can and tries again. */
    onScrollToIndexFailed(failure: { index: number; averageItemLength: number }) {
      const offset = failure.index * failure.averageItemLength;
      listRef.current?.scrollToOffset({ offset, animated: false });
      retry.current = setTimeout(scroll, RETRY_MS);
    }
  };
}
