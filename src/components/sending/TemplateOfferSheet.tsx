import { QuestionSheet } from "@/components/ui/QuestionSheet";
import { DiscardEditsSheet } from "./DiscardEditsSheet";

interface TemplateOfferSheetProps {
  title: string;
  editCount: number;
  onUse: () => void;
  onUseWithoutEdits: () => void;
  onClose: () => void;
}

export function TemplateOfferSheet(props: TemplateOfferSheetProps) {
  const { title, editCount, onUse, onUseWithoutEdits, onClose } = props;
  if (editCount > 0) {
    return (
      <DiscardEditsSheet {...{ editCount, onClose }} onKeep={onUse} onDiscard={onUseWithoutEdits} />
    );
  }
  return (
    <QuestionSheet
      title="Replace what you wrote?"
      message={`“${title}” would take the place of the text you started.`}
      answers={[
        { label: "Keep what I wrote", onPress: onClose },
        { label: "Replace it", kind: "danger", onPress: onUse }
      ]}
      onClose={onClose}
    />
  );
}
