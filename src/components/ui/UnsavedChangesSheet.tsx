import { QuestionSheet } from "./QuestionSheet";

interface UnsavedChangesSheetProps {
  onStay: () => void;
  onLeave: () => void;
}

export function UnsavedChangesSheet({ onStay, onLeave }: UnsavedChangesSheetProps) {
  return (
    <QuestionSheet
      title="Discard changes?"
      message="What you changed here has not been saved."
      answers={[
        { label: "Keep editing", onPress: onStay },
        { label: "Discard changes", kind: "danger", onPress: onLeave }
      ]}
      onClose={onStay}
    />
  );
}
