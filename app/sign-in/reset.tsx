import { MailedProofActions } from "@/components/account/MailedProofActions";
import { SignInForm } from "@/components/account/SignInForm";
import { SwitchAccountSheet } from "@/components/account/SwitchAccountSheet";
import { useSignInApi } from "@/context/SessionContext";
import { useMailedProof } from "@/hooks/account/useMailedProof";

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
  const api = useSignInApi();
  const { step, form, otherWays, question } = useMailedProof({
    path: "/sign-in/reset",
    alsoAsk: ["newPassword"],
    mail: api.mailReset,
    redeem: api.confirmReset
  });

  return (
    <SignInForm {...form} {...WORDING[step]}>
      <MailedProofActions {...otherWays} />
      {question && <SwitchAccountSheet {...question} />}
    </SignInForm>
  );
}
