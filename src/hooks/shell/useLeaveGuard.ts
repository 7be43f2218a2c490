import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { useBrowserExitGuard } from "./useBrowserExitGuard";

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
