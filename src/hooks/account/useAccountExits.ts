import { useState } from "react";
import { useSession, useSessionStore } from "@/context/SessionContext";
import { useSyncStatus } from "@/context/SyncContext";
import { showNotice } from "@/services/notices";
import { useRequest } from "./useRequest";

/** Signing out and deleting the account, and the questions that come first. */
export function useAccountExits() {
  const sessions = useSessionStore();
  const session = useSession();
  const unsentCount = useSyncStatus((status) => status.queued + status.refused);
  const { busy, failure, run, clearFailure } = useRequest();
  const [asking, setAsking] = useState<"signOut" | "delete">();

  const signOut = () => void run(sessions.signOut);

  const deleteAccount = () =>
    void run(async () => {
      if (!session) return;
      await sessions.deleteAccount(session);
      showNotice("Your account is deleted. Your contacts are as they were.");
    });

  function ask(question: typeof asking) {
    clearFailure();
    setAsking(question);
  }

  const question = { busy, failure, onClose: () => ask(undefined) };
  return {
    failure: asking ? undefined : failure,
    onSignOut: () => (unsentCount > 0 ? ask("signOut") : signOut()),
    onDelete: () => ask("delete"),
    signOutQuestion: asking === "signOut" && { ...question, unsentCount, onConfirm: signOut },
    deleteQuestion: asking === "delete" && { ...question, onConfirm: deleteAccount }
  };
}
