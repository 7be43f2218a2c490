import { useEffect } from "react";

/** Holds the browser's own Back, reload and close, which go around the navigator. */
export function useBrowserExitGuard(isOn: boolean, onHeld: (go: () => void) => void): void {
  useEffect(() => {
    if (!isOn) return;
    const listening = new AbortController();
    const { signal } = listening;
    // Older browsers have no `navigation`, and so ask only before a reload or a close.
    window.navigation?.addEventListener(
      "navigate",
      (event) => {
        if (event.navigationType !== "traverse" || !event.cancelable) return;
        event.preventDefault();
        // With a dialog open over the form, Back only closes the dialog.
        if (document.querySelector("[aria-modal=true]")) return;
        onHeld(() => window.navigation.traverseTo(event.destination.key));
      },
      { signal }
    );
    window.addEventListener("beforeunload", (event) => event.preventDefault(), { signal });
    return () => listening.abort();
  }, [isOn, onHeld]);
}
