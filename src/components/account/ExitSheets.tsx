import { Callout } from "@/components/ui/Callout";
import { QuestionSheet } from "@/components/ui/QuestionSheet";
import { countOf } from "@/logic/counting";

interface ExitProps {
  busy: boolean;
  failure?: string;
  onConfirm: () => void;
  onClose: () => void;
}

type ExitWording = Record<"title" | "message" | "stayLabel" | "confirmLabel", string>;

function ExitSheet(props: ExitProps & ExitWording) {
  const { title, message, busy, failure, onClose } = props;
  return (
    <QuestionSheet
      title={title}
      message={message}
      answers={[
        { label: props.stayLabel, disabled: busy, onPress: onClose },
        { label: props.confirmLabel, kind: "danger", busy, onPress: props.onConfirm }
      ]}
      onClose={onClose}
    >
      {failure ? <Callout tone="danger" message={failure} /> : null}
    </QuestionSheet>
  );
}

export function SignOutSheet({ unsentCount, ...exit }: ExitProps & { unsentCount: number }) {
  const warning =
    `${countOf(unsentCount, "change hasn't", "changes haven't")} synced. Whatever hasn't ` +
    "stays on this phone only, and syncs when you next sign in here.";
  return (
    <ExitSheet
      {...exit}
      title="Sign out?"
      message={unsentCount > 0 ? warning : "Everything has now synced."}
      stayLabel="Stay signed in"
      confirmLabel="Sign out anyway"
    />
  );
}

export function DeleteAccountSheet({ email, ...exit }: ExitProps & { email: string }) {
  return (
    <ExitSheet
      {...exit}
      title="Delete your account?"
      message={
        `This removes ${email} with its tags, templates and send history from the server and ` +
        "all your phones. It can't be undone. Your contacts stay as they are."
      }
      stayLabel="Keep my account"
      confirmLabel="Delete it for good"
    />
  );
}
