import { MailedProofActions } from "@/components/account/MailedProofActions";
import { SignInForm } from "@/components/account/SignInForm";
import { SwitchAccountSheet } from "@/components/account/SwitchAccountSheet";
import { useMailedProof, useMailedToken } from "@/hooks/account/useMailedProof";

const WORDING = {
  ask: {
    title: "Reset your password",
    intro: "We'll email you a link and a code. Either one lets you choose a new password.",
    submitLabel: "Send the link"
  },
  code: {
    title: "Check your email",
    intro:
      "If this address has an account, a code is on its way. It works for 15 minutes. A new password signs out your other phones.",
    submitLabel: "Save password"
  },
  link: {
    title: "Choose a new password",
    intro: "Saving it signs you in here, and signs out your other phones.",
    submitLabel: "Save password"
  }
};

export default function ResetPasswordRoute() {
  const token = useMailedToken();
  // A newer link starts afresh, without the errors of the one before.
  return <ResetPassword key={token} token={token} />;
}

function ResetPassword({ token }: { token?: string }) {
  const { step, form, otherWays, switchQuestion } = useMailedProof("reset", token);
  return (
    <SignInForm {...form} {...WORDING[step]}>
      <MailedProofActions {...otherWays} />
      {switchQuestion && <SwitchAccountSheet {...switchQuestion} />}
    </SignInForm>
  );
}
