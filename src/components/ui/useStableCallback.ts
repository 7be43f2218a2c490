import { useCallback, useLayoutEffect, useRef } from "react";

/** A function that never changes and calls the newest `callback`, so that rows needn't redraw. */
export function useStableCallback<Args extends unknown[]>(callback: (...args: Args) => void) {
  const newest = useRef(callback);
  useLayoutEffect(() => {
    newest.current = callback;
  });
  return useCallback((...args: Args) => newest.current(...args), []);
}
