import { MailedProofActions } from "@/components/account/MailedProofActions";
import { SignInForm } from "@/components/account/SignInForm";
import { SwitchAccountSheet } from "@/components/account/SwitchAccountSheet";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { useMailedProof, useMailedToken } from "@/hooks/account/useMailedProof";

const WORDING = {
  ask: {
    title: "One-time link",
    intro: "We'll email you a link and a code. Either one signs you in.",
    submitLabel: "Send the link"
  },
  code: {
    title: "Check your email",
    intro:
      "If this address has an account, a link and a code are on their way. Open the link or type the code within 15 minutes.",
    submitLabel: "Sign in"
  },
  link: {
    title: "Finish signing in",
    intro: "Your link works once, so use it where you want to be signed in.",
    submitLabel: "Sign in here"
  }
};

export default function OneTimeLinkRoute() {
  const token = useMailedToken();
  // A newer link starts afresh, without the errors of the one before.
  return <OneTimeLink key={token} token={token} />;
}

function OneTimeLink({ token }: { token?: string }) {
  const { step, form, passwordStep, otherWays, switchQuestion } = useMailedProof("link", token);
  const wording = passwordStep
    ? {
        title: "Keep your password?",
        intro: passwordStep.question,
        submitLabel: "Keep it and sign in"
      }
    : WORDING[step];

  return (
    <SignInForm {...form} {...wording}>
      {passwordStep && (
        <>
          <AppText size="secondary" tone="muted">
            Without it, the password is removed and your other phones are signed out, in case
            someone else signed up with your address. Your tags and templates stay.
          </AppText>
          <ActionButton
            kind="second"
            label="Sign in without it"
            disabled={form.busy}
            onPress={passwordStep.onGoWithout}
          />
        </>
      )}
      <MailedProofActions {...otherWays} />
      {switchQuestion && <SwitchAccountSheet {...switchQuestion} />}
    </SignInForm>
  );
}
