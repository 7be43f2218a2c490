import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

/**
 * Holds a form's screen while it has unsaved changes. Render `question`, when there is one, with
 * `UnsavedChangesSheet`. After a save, navigate inside `leave`.
 */
export function useLeaveGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<{ go: () => void }>();
  const [allowed, setAllowed] = useState<{ go: () => void }>();

  const isGuarding = hasUnsavedChanges && !allowed;
  usePreventRemove(isGuarding, ({ data }) =>
    setHeld({ go: () => navigation.dispatch(data.action) })
  );
  useBrowserExitGuard(isGuarding, (go) => setHeld({ go }));
  useEffect(() => {
    allowed?.go();
  }, [allowed]);

  return {
    question:
      held && !allowed
        ? { onStay: () => setHeld(undefined), onLeave: () => setAllowed(held) }
        : undefined,
    leave: (go: () => void) => setAllowed((first) => first ?? { go })
  };
}

/** Holds the browser's own Back, reload and close, which go around the navigator. */
function useBrowserExitGuard(isOn: boolean, onHeld: (go: () => void) => void): void {
  useEffect(() => {
    if (!isOn || Platform.OS !== "web") return;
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
