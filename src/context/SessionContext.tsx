import type { PropsWithChildren } from "react";
import { useStore } from "zustand";
import { httpAccountApi } from "@/services/session/accountApi";
import { apiAddress } from "@/services/session/apiAddress";
import { openSessionStore, type SessionStore } from "@/services/session/sessionStore";
import { tokenVault } from "@/services/session/tokenVault";
import { useDeviceStorage } from "./DeviceContext";
import { requiredContext } from "./requiredContext";
import { useOpened } from "./useOpened";

const [SessionContext, useSessionStore] = requiredContext<SessionStore>("SessionProvider");

export { useSessionStore };

export function SessionProvider({ children }: PropsWithChildren) {
  const storage = useDeviceStorage();
  const sessions = useOpened(() => openSessionStore(storage, tokenVault, apiAddress));
  return sessions ? <SessionContext value={sessions}>{children}</SessionContext> : null;
}

export function useSession() {
  return useStore(useSessionStore().state, (state) => state.session);
}

export function useSessionUser() {
  return useSession()?.user;
}

/** Whose session the server ended, for as long as nobody is signed in. */
export function useExpiredEmail() {
  return useStore(useSessionStore().state, (state) => state.expiredEmail);
}

/** The routes that need no session. */
export function useSignInApi() {
  return httpAccountApi(useSessionStore().clientFor());
}
