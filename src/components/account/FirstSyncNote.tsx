import { ActivityIndicator } from "react-native-paper";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { countOf } from "@/logic/counting";

interface FirstSyncNoteProps {
  downloaded: number;
  problem: string | undefined;
  onRetry: () => void;
}

/** Stands in for an empty list that is still on its way, so that nobody makes the same tags again. */
export function FirstSyncNote({ downloaded, problem, onRetry }: FirstSyncNoteProps) {
  if (problem) {
    return (
      <EmptyState icon="cloud-off-outline" title="Your account hasn't loaded yet" message={problem}>
        <ActionButton kind="second" label="Try again" onPress={onRetry} />
      </EmptyState>
    );
  }

  const progress = downloaded > 0 ? ` ${countOf(downloaded, "item")} so far.` : "";
  return (
    <EmptyState
      icon="cloud-download-outline"
      title="Loading your account"
      message={`Your tags and templates are on their way.${progress}`}
    >
      <ActivityIndicator aria-label="Loading" />
    </EmptyState>
  );
}
