import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { countOf } from "@/logic/counting";

interface NotFoundNoteProps {
  count: number;
  onOpen: () => void;
  onDismiss?: () => void;
}

export function NotFoundNote({ count, onOpen, onDismiss }: NotFoundNoteProps) {
  const people = countOf(count, "tagged person was", "tagged people were");
  return (
    <Callout icon="account-question-outline" message={`${people} not found on this phone.`}>
      <ActionButton
        kind="link"
        label="See who"
        spokenLabel="See who was not found"
        onPress={onOpen}
      />
      {onDismiss && (
        <ActionButton
          kind="link"
          label="Dismiss"
          spokenLabel="Dismiss this note"
          onPress={onDismiss}
        />
      )}
    </Callout>
  );
}
