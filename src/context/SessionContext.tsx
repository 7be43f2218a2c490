import type { PropsWithChildren } from "react";
import { useStore } from "zustand";
import { apiAddress } from "@/services/session/apiAddress";
import { createApiClient } from "@/services/session/apiClient";
import { openSessionStore, type Session, type SessionStore } from "@/services/session/sessionStore";
import { tokenVault } from "@/services/session/tokenVault";
import { useDeviceStorage } from "./DeviceContext";
import { requiredContext } from "./requiredContext";
import { useOpened } from "./useOpened";

const [SessionContext, useSessionStore] = requiredContext<SessionStore>("SessionProvider");

export { useSessionStore };

export function SessionProvider({ children }: PropsWithChildren) {
  const storage = useDeviceStorage();
  const sessions = useOpened(() => openSessionStore(storage, tokenVault));
  return sessions ? <SessionContext value={sessions}>{children}</SessionContext> : null;
}

export function useSession() {
  return useStore(useSessionStore().state, (state) => state.session);
}

export function useSessionUser() {
  return useSession()?.user;
}

/** A client that speaks as `session`, which a 401 then ends, or as nobody. */
export function clientFor(sessions: SessionStore, session?: Session) {
  return createApiClient(
    apiAddress,
    session && { token: session.token, onExpired: () => void sessions.expire(session) }
  );
}
