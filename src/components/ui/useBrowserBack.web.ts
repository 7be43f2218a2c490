import { useEffect } from "react";

/** Takes over the browser's Back button, which would change the screen under an open dialog. */
export function useBrowserBack(onBack: () => void): void {
  useEffect(() => {
    function takeOver(event: NavigateEvent) {
      if (event.navigationType !== "traverse" || !event.userInitiated) return;
      event.preventDefault();
      onBack();
    }
    // Older browsers have no `navigation`. There the dialog stays until it is closed.
    window.navigation?.addEventListener("navigate", takeOver);
    return () => window.navigation?.removeEventListener("navigate", takeOver);
  }, [onBack]);
}
