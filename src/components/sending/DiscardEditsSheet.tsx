import { QuestionSheet } from "@/components/ui/QuestionSheet";
import { countOf } from "@/logic/counting";

interface DiscardEditsSheetProps {
  editCount: number;
  onKeep: () => void;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardEditsSheet({
  editCount,
  onKeep,
  onDiscard,
  onClose
}: DiscardEditsSheetProps) {
  return (
    <QuestionSheet
      title="Discard edits?"
      message={`You edited ${countOf(editCount, "text")} by hand. Keep your edits as they are, or discard them so that everyone gets the new wording.`}
      answers={[
        { label: "Keep edits", onPress: onKeep },
        { label: "Discard edits", kind: "danger", onPress: onDiscard }
      ]}
      onClose={onClose}
    />
  );
}
