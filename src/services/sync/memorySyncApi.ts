import { emailSchema, type Credentials, type SessionReply } from "@protocol/api";
import { MAX_RECORDS_PER_PUSH } from "@protocol/limits";
import { noAnswer, RequestFailure } from "@/services/session/requestFailure";
import { purgeAccount, readFromAccount, storeInAccount } from "./memoryAccount";
import type { MemoryAccount, RefusalRule } from "./memoryAccount";
import type { SyncApi } from "./syncApi";

interface Faults {
  /** Every request goes unanswered and changes nothing. */
  timesOut: boolean;
  refuse?: RefusalRule;
}

/** The server's sync rules with no network or database, for tests. No build includes it. */
export function createMemoryServer({ clock = Date.now, pageSize = 1000 } = {}) {
  const accounts = new Map<string, MemoryAccount>();
  const emailByToken = new Map<string, string>();
  const faults: Faults = { timesOut: false };
  let tokensIssued = 0;
  let restores = 0;

  function openSession({ id, email }: MemoryAccount): SessionReply {
    const token = `token-${(tokensIssued += 1)}`;
    emailByToken.set(token, email);
    return { token, user: { id, email } };
  }

  function accountFor(token = ""): MemoryAccount {
    if (faults.timesOut) throw noAnswer();
    const account = accounts.get(emailByToken.get(token) ?? "");
    if (!account) throw new RequestFailure("Sign in again.", 401);
    return account;
  }

  const connect = (token?: string): SyncApi => ({
    async login({ email, password }) {
      if (faults.timesOut) throw noAnswer();
      const account = accounts.get(emailSchema.safeParse(email).data ?? "");
      if (account?.password !== password) throw new RequestFailure("Wrong email or password", 401);
      return openSession(account);
    },
    pull: async (position) => ({
      ...readFromAccount(accountFor(token), position, pageSize),
      epoch: `epoch-${restores}`,
      serverTime: new Date(clock()).toISOString()
    }),
    async push(lists) {
      const account = accountFor(token);
      if (Object.values(lists).flat().length > MAX_RECORDS_PER_PUSH) {
        throw new RequestFailure("That is too many records for one push.", 413);
      }
      return storeInAccount(account, lists, clock(), faults.refuse);
    }
  });

  return {
    faults,
    connect,
    signUp({ email, password }: Credentials, id = `user-${accounts.size + 1}`): SessionReply {
      if (accounts.has(email)) throw new RequestFailure("That email has an account.", 409);
      const counters = { arrivals: 0, lastReceipt: 0, newestPurged: 0 };
      const account = { id, email, password, rows: new Map(), ...counters };
      accounts.set(email, account);
      return openSession(account);
    },
    endSession: (token: string) => emailByToken.delete(token),
    purge: () => accounts.forEach((account) => purgeAccount(account, clock())),
    /** Takes a backup, and returns the function that restores it. */
    backUp(): () => void {
      const backup = structuredClone(accounts);
      return () => {
        structuredClone(backup).forEach((account, email) => accounts.set(email, account));
        restores += 1;
      };
    }
  };
}
