import { useState } from "react";
import { SPACE } from "@/constants/tokens";

const LIST = {
  initialNumToRender: 6,
  keyboardShouldPersistTaps: "handled",
  // Android would otherwise take the focus from a field that scrolls near the edge.
  removeClippedSubviews: false,
  contentContainerStyle: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingBottom: SPACE.md }
} as const;

/** FlatList props that draw little until it is scrolled, so a long list opens as fast as a short. */
export function useCardList() {
  const [wasScrolled, setWasScrolled] = useState(false);
  const ahead = wasScrolled ? { windowSize: 9 } : { windowSize: 2, maxToRenderPerBatch: 4 };
  return { ...LIST, ...ahead, onScroll: () => setWasScrolled(true) };
}
