import { useEffect, useState } from "react";
import { useRouter } from "expo-router";
import type { SessionReply } from "@protocol/api";
import { useSession, useSessionStore } from "@/context/SessionContext";
import { useEnterApp } from "./useEnterApp";
import { useRequest } from "./useRequest";

/**
 * Takes up the session that a mailed link or code opened. Only the reply tells whose it is, so if
 * someone else is signed in, `question` then asks before switching.
 */
export function useFinishSignIn() {
  const router = useRouter();
  const enterApp = useEnterApp();
  const sessions = useSessionStore();
  const current = useSession();
  const switching = useRequest();
  const [offered, setOffered] = useState<SessionReply>();
  const [accepted, setAccepted] = useState<SessionReply>();

  // After the render that lets the signed-in screens open.
  useEffect(() => {
    if (accepted?.passwordCleared) router.replace("/sign-in/password");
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
    question: offered && {
      currentEmail: current?.user.email ?? "",
      offeredEmail: offered.user.email,
      passwordCleared: offered.passwordCleared === true,
      failure: switching.failure,
      onSwitch: () => void switching.run(() => accept(offered)),
      onStay() {
        sessions.discard(offered);
        setOffered(undefined);
        enterApp();
      }
    }
  };
}
