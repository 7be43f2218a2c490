import { useFocusEffect, useRouter } from "expo-router";
import { useCallback } from "react";
import { useSessionUser } from "@/context/SessionContext";

/** Returns to the signed-in screens if they are open underneath, so they never open twice. */
export function useEnterApp(): () => void {
  const router = useRouter();
  return useCallback(() => router.dismissTo("/contacts"), [router]);
}

/** For the screens that have nothing to offer someone who is signed in. */
export function useEnterAppOnceSignedIn(): void {
  const enterApp = useEnterApp();
  const isSignedIn = useSessionUser() !== undefined;
  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) enterApp();
    }, [isSignedIn, enterApp])
  );
}
