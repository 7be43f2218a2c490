import { useEffect, type PropsWithChildren } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { httpAccountApi } from "@/services/session/accountApi";
import { apiAddress } from "@/services/session/apiAddress";
import { openSessionStore, type SessionStore } from "@/services/session/sessionStore";
import { tokenVault } from "@/services/session/tokenVault";
import { storedAccounts } from "@/services/storage/phoneStorage";
import { watchConnection } from "@/services/sync/connectivity";
import { useDeviceStorage } from "./DeviceContext";
import { requiredContext } from "./requiredContext";
import { useOpened } from "./useOpened";

const SIGN_OUT_RETRY_MS = 60_000;

const [SessionContext, useSessionStore] = requiredContext<SessionStore>("SessionProvider");

export { useSessionStore };

/** At launch, on foreground and on reconnecting. The timer covers a server that comes back. */
function keepCatchingUp(sessions: SessionStore): () => void {
  void sessions.catchUp();
  let wasConnected = true;
  const stopWatching = watchConnection((isConnected) => {
    if (isConnected && !wasConnected) void sessions.catchUp();
    wasConnected = isConnected;
  });
  const appState = AppState.addEventListener("change", (state) => {
    if (state === "active") void sessions.catchUp();
  });
  const timer = setInterval(sessions.finishSignOuts, SIGN_OUT_RETRY_MS);

  return () => {
    clearInterval(timer);
    appState.remove();
    stopWatching();
  };
}

export function SessionProvider({ children }: PropsWithChildren) {
  const storage = useDeviceStorage();
  const sessions = useOpened(() =>
    openSessionStore({ storage, vault: tokenVault, accounts: storedAccounts, address: apiAddress })
  );
  useEffect(() => sessions && keepCatchingUp(sessions), [sessions]);
  return sessions ? <SessionContext value={sessions}>{children}</SessionContext> : null;
}

export function useSession() {
  return useStore(useSessionStore().state, (state) => state.session);
}

export function useSessionUser() {
  return useSession()?.user;
}

/** Whose session the server ended, for as long as nobody is signed in. */
export function useEndedSession() {
  return useStore(useSessionStore().state, (state) => state.ended);
}

/** The routes that need no session. */
export function useSignInApi() {
  return httpAccountApi(useSessionStore().clientFor());
}
