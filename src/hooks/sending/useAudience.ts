import { useMemo } from "react";
import { useTagIndex } from "@/context/TaggingContext";
import { useWhileFocused } from "@/hooks/shell/useWhileFocused";
import { resolveAudience } from "@/logic/sending/audience";
import type { Draft } from "@/types/draft";

/** Who the draft is for. Typing never works it out again. */
export function useAudience({ source, filter, picks }: Draft) {
  const index = useWhileFocused(useTagIndex());
  return useMemo(
    () => ({ ...resolveAudience(index, { source, filter, picks }), index }),
    [index, source, filter, picks]
  );
}
