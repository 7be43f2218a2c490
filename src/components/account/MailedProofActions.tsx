import { ActionButton } from "@/components/ui/ActionButton";

interface MailedProofActionsProps {
  step: "ask" | "code" | "link";
  onHaveCode: () => void;
  onAskAgain: () => void;
  /** Given when a link has opened in a phone's browser. */
  onOpenApp?: () => void;
}

export function MailedProofActions(props: MailedProofActionsProps) {
  const { step, onHaveCode, onAskAgain, onOpenApp } = props;
  if (step === "ask")
    return <ActionButton kind="link" label="I have a code" onPress={onHaveCode} />;
  return (
    <>
      {onOpenApp && (
        <ActionButton kind="second" icon="cellphone" label="Open in the app" onPress={onOpenApp} />
      )}
      <ActionButton kind="link" label="Get a new link" onPress={onAskAgain} />
    </>
  );
}
