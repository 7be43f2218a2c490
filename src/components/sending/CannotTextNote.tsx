import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";

export function CannotTextNote({ onCopy }: { onCopy?: () => void }) {
  return (
    <Callout urgent tone="warning" message="This device can't send text messages">
      {onCopy && <ActionButton kind="link" icon="content-copy" label="Copy" onPress={onCopy} />}
    </Callout>
  );
}
