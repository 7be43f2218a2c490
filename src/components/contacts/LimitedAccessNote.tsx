import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";

export interface LimitedAccessNoteProps {
  onChooseMore: () => void;
}

export function LimitedAccessNote({ onChooseMore }: LimitedAccessNoteProps) {
  return (
    <Callout message="Only some of your contacts are shared with this app.">
      <ActionButton kind="link" label="Choose more contacts" onPress={onChooseMore} />
    </Callout>
  );
}
