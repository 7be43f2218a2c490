import { MailedProofActions } from "@/components/account/MailedProofActions";
import { SignInForm } from "@/components/account/SignInForm";
import { SwitchAccountSheet } from "@/components/account/SwitchAccountSheet";
import { useSignInApi } from "@/context/SessionContext";
import { useMailedProof } from "@/hooks/account/useMailedProof";

const WORDING = {
  ask: {
    title: "One-time link",
    intro: "We'll email you a link and a code. Either one signs you in, with no password.",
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
  const api = useSignInApi();
  const { step, form, otherWays, question } = useMailedProof({
    path: "/sign-in/link",
    alsoAsk: [],
    mail: api.mailLink,
    redeem: api.redeemLink
  });

  return (
    <SignInForm {...form} {...WORDING[step]}>
      <MailedProofActions {...otherWays} />
      {question && <SwitchAccountSheet {...question} />}
    </SignInForm>
  );
}
