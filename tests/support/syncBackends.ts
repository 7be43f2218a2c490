import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { RECORD_KINDS } from "@protocol/records";
import { createApiClient } from "@/services/session/apiClient";
import { httpSyncApi } from "@/services/sync/httpSyncApi";
import { createMemoryServer } from "@/services/sync/memorySyncApi";
import { hashPassword } from "../../server/src/accounts/passwords";
import { endSession, startSession } from "../../server/src/accounts/sessions";
import { createUser } from "../../server/src/accounts/users";
import { backUp, restore } from "../../server/src/database/backups";
import { openDatabase } from "../../server/src/database/openDatabase";
import { purge } from "../../server/src/database/purge";
import { startTestServer } from "./testServer";

export const PASSWORD = "correct horse battery";

const newEmail = () => `${randomUUID()}@example.com`;

export function memoryBackend(options = {}) {
  const server = createMemoryServer({ clock: () => Date.now(), ...options });
  return {
    ...server,
    newAccount: async () => server.signUp({ email: newEmail(), password: PASSWORD }),
    stop() {}
  };
}

/** The same controls over the real server, reached through the app's own HTTP client. */
export async function httpBackend() {
  const server = await startTestServer();
  // Hashing is slow on purpose, so every account shares one hash.
  const passwordHash = await hashPassword(PASSWORD);
  // By now the purge at start-up is over. In one process, the two would block each other.
  const db = await openDatabase(server.settings);
  return {
    newAccount: async () => startSession(db, await createUser(db, newEmail(), passwordHash)),
    connect: (token?) =>
      httpSyncApi(createApiClient(() => server.url, token && { token, onExpired() {} })),
    endSession: (token) => endSession(db, token),
    purge: () => purge(db, Date.now()),
    backUp() {
      const file = join(server.dataDir, `${randomUUID()}.backup`);
      backUp(server.settings, file);
      return () => restore(server.settings, file);
    },
    async stop() {
      await db.destroy();
      await server.stop();
    }
  };
}

export const SYNC_BACKENDS = [
  { name: "in memory", start: async () => memoryBackend() },
  { name: "over HTTP", start: httpBackend }
];

/** Follows `nextPage` to the end. The lists hold every page; the rest is the last page's. */
export async function pullAll(api, since?) {
  const pages = [await api.pull({ since })];
  while (pages.at(-1).nextPage) pages.push(await api.pull({ since, page: pages.at(-1).nextPage }));
  const lists = RECORD_KINDS.map((kind) => [kind, pages.flatMap((page) => page[kind])]);
  return { ...pages.at(-1), ...Object.fromEntries(lists), pageCount: pages.length };
}
