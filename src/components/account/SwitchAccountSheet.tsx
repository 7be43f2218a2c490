import { Callout } from "@/components/ui/Callout";
import { QuestionSheet } from "@/components/ui/QuestionSheet";

interface SwitchAccountSheetProps {
  currentEmail: string;
  offeredEmail: string;
  passwordCleared: boolean;
  failure?: string;
  onStay: () => void;
  onSwitch: () => void;
}

export function SwitchAccountSheet(props: SwitchAccountSheetProps) {
  const { currentEmail, offeredEmail, passwordCleared, failure, onStay, onSwitch } = props;
  return (
    <QuestionSheet
      title="Switch accounts?"
      message={
        `That email was for ${offeredEmail}, and you are signed in as ${currentEmail}. ` +
        "If you switch, changes that haven't synced wait on this phone until you switch back."
      }
      answers={[
        { label: "Stay in my account", onPress: onStay },
        { label: "Switch accounts", kind: "second", onPress: onSwitch }
      ]}
      onClose={onStay}
    >
      {passwordCleared && (
        <Callout message={`The earlier password of ${offeredEmail} no longer works.`} />
      )}
      {failure ? <Callout tone="danger" message={failure} /> : null}
    </QuestionSheet>
  );
}
