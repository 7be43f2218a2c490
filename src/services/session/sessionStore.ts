import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { SessionReply } from "@protocol/api";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import { httpAccountApi } from "./accountApi";
import { createApiClient } from "./apiClient";
import { RequestFailure } from "./requestFailure";

type Session = Pick<SessionReply, "token" | "user">;

export interface TokenVault {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

interface SessionParts {
  storage: ScopedStorage;
  /** Gives the keychain's item of that name. */
  vault(key: string): TokenVault;
  accounts: { ids(): Promise<string[]>; erase(userId: string): Promise<void> };
  address(): string;
}

interface SessionState {
  session?: Session;
  /** Whose session the server ended, until someone signs in. */
  ended?: { user: Session["user"]; wasDeleted: boolean };
}

// Names the token's user. Deleting the app removes this, while iOS keeps the token in its keychain.
const INSTALL_MARKER = "tokenOwner";
const markerSchema = z.object({ user: z.object({ id: z.string(), email: z.string() }) });

/** This many tokens fit the 2 KB that a keychain item is sure to hold. */
const MAX_SIGNED_OUT_TOKENS = 40;

async function restoreSession(storage: ScopedStorage, vault: TokenVault): Promise<SessionState> {
  const marker = storage.read(INSTALL_MARKER, markerSchema);
  // A keychain that can't be read costs a sign-in, and must not lock the user out of the app.
  const token = await vault.read().catch(() => null);
  if (!marker) {
    if (token !== null) await vault.clear().catch(() => {});
    return {};
  }
  return token === null
    ? { ended: { ...marker, wasDeleted: false } }
    : { session: { token, ...marker } };
}

/** Gives a function that runs tasks one after another. */
function oneAtATime() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const done = last.then(task);
    last = done.catch(() => {});
    return done;
  };
}

export async function openSessionStore({ storage, vault, accounts, address }: SessionParts) {
  const tokenItem = vault("groupTexting.token");
  /** Tokens that are signed out here and may still be live on the server, separated by spaces. */
  const signedOutItem = vault("groupTexting.signedOutTokens");
  const stored = await restoreSession(storage, tokenItem);
  const state = createStore<SessionState>(() => stored);
  const inTurn = oneAtATime();
  const inSignOutTurn = oneAtATime();

  /** A client with the session's token, if one is given. A 401 then ends that session. */
  const clientFor = (session?: Session) =>
    createApiClient(
      address,
      session && { token: session.token, onExpired: () => void expire(session) }
    );

  /** True only if the API says so. A 401 can also mean a reset password or a restored backup. */
  const wasDeleted = (userId: string) =>
    httpAccountApi(clientFor())
      .wasDeleted(userId)
      .catch(() => false);

  async function expire({ token, user }: Session) {
    const isCurrent = () => state.getState().session?.token === token;
    if (!isCurrent()) return;
    if (await wasDeleted(user.id)) return forgetAccount(user.id, { tell: true });
    await inTurn(async () => {
      if (!isCurrent()) return;
      state.setState({ ended: { user, wasDeleted: false } }, true);
      // A dead token that stays behind is turned down again at the next launch.
      await tokenItem.clear().catch(() => {});
    });
  }

  /** Clears a deleted account from this phone. `catchUp` finds whatever a failure leaves. */
  const forgetAccount = (userId: string, { tell }: { tell: boolean }) =>
    inTurn(async () => {
      await accounts.erase(userId).catch(() => {});
      const { session, ended } = state.getState();
      const user = (session ?? ended)?.user;
      if (user?.id !== userId) return;
      storage.remove(INSTALL_MARKER);
      state.setState(tell ? { ended: { user, wasDeleted: true } } : {}, true);
      await tokenItem.clear().catch(() => {});
    });

  const readSignedOut = async () => (await signedOutItem.read())?.match(/\S+/g) ?? [];

  async function changeSignedOut(change: (tokens: string[]) => string[]) {
    const tokens = change(await readSignedOut()).slice(-MAX_SIGNED_OUT_TOKENS);
    await (tokens.length > 0 ? signedOutItem.write(tokens.join(" ")) : signedOutItem.clear());
  }

  async function endOnServer(token: string) {
    try {
      await httpAccountApi(createApiClient(address, { token, onExpired() {} })).logout();
    } catch (error) {
      const hasEndedAlready = error instanceof RequestFailure && error.status === 401;
      if (!hasEndedAlready) throw error;
    }
    await inTurn(() => changeSignedOut((tokens) => tokens.filter((other) => other !== token)));
  }

  /** Ends the signed-out sessions on the server. Those that can't be ended wait for the next call. */
  const finishSignOuts = () =>
    inSignOutTurn(async () => {
      for (const token of await inTurn(readSignedOut)) await endOnServer(token);
    }).catch(() => {});

  /** Call it inside `inTurn`. If the keychain can't keep the token, there is only one try. */
  async function endOnServerSoon(token: string) {
    await changeSignedOut((tokens) => [...tokens, token]).then(
      () => void finishSignOuts(),
      () => void endOnServer(token).catch(() => {})
    );
  }

  /** It skips the signed-in account, whose next sync finds out anyway. */
  async function forgetDeletedAccounts() {
    const { session, ended } = state.getState();
    const ids = new Set(await accounts.ids());
    if (ended && !ended.wasDeleted) ids.add(ended.user.id);
    for (const id of ids) {
      if (id !== session?.user.id && (await wasDeleted(id)))
        await forgetAccount(id, { tell: true });
    }
  }

  return {
    state,
    clientFor,
    finishSignOuts,

    /** Finishes sign-outs that were made offline, and clears accounts deleted elsewhere. */
    async catchUp() {
      await Promise.all([finishSignOuts(), forgetDeletedAccounts().catch(() => {})]);
    },

    /** Ends a session that was offered and declined. */
    discard: ({ token }: Session) => inTurn(() => endOnServerSoon(token)),

    /** The old marker goes first, so that a crash never pairs one user with another's token. */
    begin: ({ token, user }: Session) =>
      inTurn(async () => {
        const replaced = state.getState().session;
        storage.remove(INSTALL_MARKER);
        await storage.flush();
        await tokenItem.write(token);
        storage.write(INSTALL_MARKER, { user });
        await storage.flush();
        state.setState({ session: { token, user } }, true);
        if (replaced && replaced.token !== token) await endOnServerSoon(replaced.token);
      }),

    /** Works offline too. The account's records stay on this phone. */
    signOut: () =>
      inTurn(async () => {
        const { session } = state.getState();
        if (session) await endOnServerSoon(session.token);
        await tokenItem.clear();
        storage.remove(INSTALL_MARKER);
        state.setState({}, true);
      }),

    async deleteAccount(session: Session) {
      try {
        await httpAccountApi(clientFor(session)).deleteAccount();
      } catch (error) {
        // The request may have arrived, and only its reply been lost.
        if (!(await wasDeleted(session.user.id))) throw error;
      }
      await forgetAccount(session.user.id, { tell: false });
    }
  };
}

export type SessionStore = Awaited<ReturnType<typeof openSessionStore>>;
