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

interface TemplateOfferSheetProps {
  title: string;
  editCount: number;
  onKeepEdits: () => void;
  onReplace: () => void;
  onClose: () => void;
}

/** Asks before a template takes the place of hand edits, or of a message that is saved nowhere. */
export function TemplateOfferSheet(props: TemplateOfferSheetProps) {
  const { title, editCount, onKeepEdits, onReplace, onClose } = props;
  if (editCount > 0) {
    return (
      <DiscardEditsSheet {...{ editCount, onClose }} onKeep={onKeepEdits} onDiscard={onReplace} />
    );
  }
  return (
    <QuestionSheet
      title="Replace what you wrote?"
      message={`“${title}” would take the place of the text you started.`}
      answers={[
        { label: "Keep what I wrote", onPress: onClose },
        { label: "Replace it", kind: "danger", onPress: onReplace }
      ]}
      onClose={onClose}
    />
  );
}
