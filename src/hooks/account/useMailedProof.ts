import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";
import type { MailProof, SessionReply } from "@protocol/api";
import { useGoBack } from "@/hooks/shell/useGoBack";
import type { SignInField } from "@/logic/signInForms";
import { appHandOver } from "@/services/session/appHandOver";
import { useFinishSignIn } from "./useFinishSignIn";
import { useSignInForm } from "./useSignInForm";

interface Journey {
  path: "/sign-in/link" | "/sign-in/reset";
  /** What to ask for along with the link or code. */
  alsoAsk: readonly SignInField[];
  mail(email: string): Promise<void>;
  redeem(proof: MailProof, newPassword: string): Promise<SessionReply>;
}

/**
 * Proving an address by mail: "ask" for the mail, then type its "code" or arrive by its "link".
 * Arriving uses nothing up, since mail scanners open links too; only submitting does.
 */
export function useMailedProof({ path, alsoAsk, mail, redeem }: Journey) {
  const router = useRouter();
  const goBack = useGoBack("/sign-in");
  const params = useLocalSearchParams<{ "#"?: string; token?: string }>();
  const token = new URLSearchParams(params["#"]).get("token") ?? params.token;
  const [hasCode, setHasCode] = useState(false);
  const { finish, question } = useFinishSignIn();

  const asking = useSignInForm(["email"], ({ email }) => mail(email).then(() => setHasCode(true)));
  const proving = useSignInForm(
    token ? alsoAsk : ["email", "code", ...alsoAsk],
    ({ email, code, newPassword }) =>
      redeem(token ? { token } : { email, code }, newPassword).then(finish)
  );
  const step: "ask" | "code" | "link" = token ? "link" : hasCode ? "code" : "ask";

  return {
    step,
    question,
    form: { ...(step === "ask" ? asking : proving), onBack: goBack },
    otherWays: {
      step,
      onHaveCode: () => setHasCode(true),
      onAskAgain: () => (token ? router.replace(path) : setHasCode(false)),
      onOpenApp: token ? appHandOver(path, token) : undefined
    }
  };
}
