import { SPACE } from "@/constants/tokens";

/** FlatList settings that draw about a screenful, so a long list opens as fast as a short one. */
export const CARD_LIST = {
  initialNumToRender: 6,
  maxToRenderPerBatch: 4,
  windowSize: 3,
  keyboardShouldPersistTaps: "handled",
  // Android would otherwise take the focus from a field that scrolls near the edge.
  removeClippedSubviews: false,
  contentContainerStyle: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingBottom: SPACE.md }
} as const;
