import { useEffect, useState } from "react";

/** Longer than `useScrollToRow` waits, so that rows are drawn where the list ends up. */
const DELAY_MS = 300;

/** Whether a list may draw rows beyond the screen, which wait until those on it are shown. */
export function useDrawsAhead(isCovered = false): boolean {
  const [drawsAhead, setDrawsAhead] = useState(false);
  if (isCovered && drawsAhead) setDrawsAhead(false);

  useEffect(() => {
    if (isCovered) return;
    const timer = setTimeout(() => setDrawsAhead(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, [isCovered]);

  return drawsAhead;
}
