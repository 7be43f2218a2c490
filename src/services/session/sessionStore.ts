import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { sessionReplySchema, type SessionReply } from "@protocol/api";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import { httpAccountApi } from "./accountApi";
import { createApiClient } from "./apiClient";

type Session = Pick<SessionReply, "token" | "user">;

export interface TokenVault {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

interface SessionState {
  session?: Session;
  /** The address whose session the server ended, until someone signs in. */
  expiredEmail?: string;
}

// Says whose the token is. It goes with the app when that is deleted, and the iOS keychain doesn't.
const INSTALL_MARKER = "tokenOwner";
const markerSchema = z.object({ user: sessionReplySchema.shape.user });

async function readStored(storage: ScopedStorage, vault: TokenVault): Promise<SessionState> {
  const marker = storage.read(INSTALL_MARKER, markerSchema);
  // A keychain that can't be read costs a sign-in, and must not lock the user out of the app.
  const token = await vault.read().catch(() => null);
  if (!marker) {
    if (token !== null) await vault.clear().catch(() => {});
    return {};
  }
  return token === null ? { expiredEmail: marker.user.email } : { session: { token, ...marker } };
}

export async function openSessionStore(
  storage: ScopedStorage,
  vault: TokenVault,
  address: () => string
) {
  const stored = await readStored(storage, vault);
  const state = createStore<SessionState>(() => stored);

  let lastChange: Promise<unknown> = Promise.resolve();
  function inTurn(change: (current?: Session) => Promise<void>): Promise<void> {
    const done = lastChange.then(() => change(state.getState().session));
    lastChange = done.catch(() => {});
    return done;
  }

  const expire = (session: Session) =>
    inTurn(async (current) => {
      if (current?.token !== session.token) return;
      state.setState({ expiredEmail: session.user.email }, true);
      // A dead token that stays behind is turned down again at the next launch.
      await vault.clear().catch(() => {});
    });

  /** A client that speaks as `session`, which a 401 then ends, or as nobody. */
  const clientFor = (session?: Session) =>
    createApiClient(
      address,
      session && { token: session.token, onExpired: () => void expire(session) }
    );

  /** Ends a session on the server without waiting. Offline, it lapses there by itself. */
  function discard(session?: Session) {
    if (!session) return;
    httpAccountApi(clientFor(session))
      .logout()
      .catch(() => {});
  }

  return {
    state,
    clientFor,
    discard,

    /** The old marker goes first, so that a crash never pairs one user with another's token. */
    begin: ({ token, user }: Session) =>
      inTurn(async (replaced) => {
        storage.remove(INSTALL_MARKER);
        await storage.flush();
        await vault.write(token);
        storage.write(INSTALL_MARKER, { user });
        await storage.flush();
        state.setState({ session: { token, user } }, true);
        discard(replaced);
      }),

    /** Forgets the session on this phone. Records stay. */
    end: () =>
      inTurn(async () => {
        await vault.clear();
        storage.remove(INSTALL_MARKER);
        state.setState({}, true);
      })
  };
}

export type SessionStore = Awaited<ReturnType<typeof openSessionStore>>;
