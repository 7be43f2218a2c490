import { useLocalSearchParams, useRouter } from "expo-router";
import { useEffect, useState } from "react";
import type { MailProof, PasswordChoice, SessionReply } from "@protocol/api";
import { useSession, useSessionStore, useSignInApi } from "@/context/SessionContext";
import { useGoBack } from "@/hooks/shell/useGoBack";
import { appHandOver } from "@/services/session/appHandOver";
import { RequestFailure } from "@/services/session/requestFailure";
import { useEnterApp } from "./useEnterApp";
import { useRequest } from "./useRequest";
import { useSignInForm } from "./useSignInForm";

/** The token of the mailed link that opened this screen, if one did. */
export function useMailedToken(): string | undefined {
  const params = useLocalSearchParams<{ "#"?: string; token?: string }>();
  return new URLSearchParams(params["#"]).get("token") ?? params.token;
}

/**
 * Signing in or resetting a password by mail: "ask" for the mail, then type its "code" or arrive
 * by its "link". Arriving uses nothing up, since mail scanners open links too; submitting does.
 * A first sign-in then asks for the account's "password", which would otherwise be removed.
 */
export function useMailedProof(purpose: "link" | "reset", token: string | undefined) {
  const router = useRouter();
  const goBack = useGoBack("/sign-in");
  const api = useSignInApi();
  const { finish, switchQuestion } = useFinishSignIn();
  const [hasCode, setHasCode] = useState(false);
  const [passwordAsked, setPasswordAsked] = useState<{ proof: MailProof; question: string }>();
  const path = `/sign-in/${purpose}` as const;

  async function signIn(proof: MailProof, choice: PasswordChoice) {
    const reply = await api.redeemLink(proof, choice).catch((error: unknown) => {
      if (!(error instanceof RequestFailure) || error.reason !== "passwordNeeded") throw error;
      setPasswordAsked({ proof, question: error.message });
    });
    if (reply) await finish(reply);
  }

  const proving = useSignInForm(
    [
      ...(token ? [] : (["email", "code"] as const)),
      ...(purpose === "reset" ? (["newPassword"] as const) : [])
    ],
    ({ email, code, newPassword }) => {
      const proof = token ? { token } : { email, code };
      if (purpose === "link") return signIn(proof, { askFirst: true });
      return api.confirmReset(proof, newPassword).then(finish);
    }
  );
  const givingPassword = useSignInForm(["password"], async ({ password }) => {
    if (passwordAsked) await signIn(passwordAsked.proof, { password });
  });
  const asking = useSignInForm(["email"], async ({ email }) => {
    await (purpose === "link" ? api.mailLink(email) : api.mailReset(email));
    setHasCode(true);
  });

  function askAgain() {
    if (token) return router.replace(path);
    proving.clear("code");
    givingPassword.clear("password");
    setPasswordAsked(undefined);
    setHasCode(false);
  }

  const step: "ask" | "code" | "link" = token ? "link" : hasCode ? "code" : "ask";
  const form = passwordAsked ? givingPassword : step === "ask" ? asking : proving;

  return {
    step,
    switchQuestion,
    form: { ...form, onBack: goBack },
    passwordStep: passwordAsked && {
      question: passwordAsked.question,
      onGoWithout: () => void givingPassword.run(() => signIn(passwordAsked.proof, {}))
    },
    otherWays: {
      step,
      onHaveCode: () => setHasCode(true),
      onAskAgain: askAgain,
      onOpenApp: token && !passwordAsked ? appHandOver(path, token) : undefined
    }
  };
}

/**
 * Takes up the session that a mailed link or code opened. Only the reply tells whose it is, so if
 * someone else is signed in, `switchQuestion` then asks before switching.
 */
function useFinishSignIn() {
  const router = useRouter();
  const enterApp = useEnterApp();
  const sessions = useSessionStore();
  const current = useSession();
  const switching = useRequest();
  const [offered, setOffered] = useState<SessionReply>();
  const [accepted, setAccepted] = useState<SessionReply>();

  // After the render that lets the signed-in screens open.
  useEffect(() => {
    if (accepted?.passwordCleared) router.replace("/sign-in/password?removed=1");
    else if (accepted) enterApp();
  }, [accepted, enterApp, router]);

  async function accept(reply: SessionReply) {
    await sessions.begin(reply);
    setOffered(undefined);
    setAccepted(reply);
  }

  return {
    async finish(reply: SessionReply) {
      if (current && current.user.id !== reply.user.id) setOffered(reply);
      else await accept(reply);
    },
    switchQuestion: offered && {
      currentEmail: current?.user.email ?? "",
      offeredEmail: offered.user.email,
      passwordCleared: offered.passwordCleared === true,
      failure: switching.failure,
      onSwitch: () => void switching.run(() => accept(offered)),
      onStay() {
        void sessions.discard(offered);
        setOffered(undefined);
        enterApp();
      }
    }
  };
}
