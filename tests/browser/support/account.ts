import { randomUUID } from "node:crypto";
import type { PullReply, PushReply, SessionReply } from "@protocol/api";
import { MAX_RECORDS_PER_PUSH } from "@protocol/limits";
import {
  emptyRecordLists,
  RECORD_KINDS,
  type RecordKind,
  type RecordLists
} from "@protocol/records";

export const PASSWORD = "correct horse battery";

async function call<Reply>(url: string, token: string, body?: object): Promise<Reply> {
  const reply = await fetch(url, {
    method: body ? "POST" : "GET",
    headers: { "content-type": "application/json", authorization: `Bearer ${token}` },
    body: JSON.stringify(body)
  });
  if (!reply.ok) throw new Error(`${url} answered ${reply.status}: ${await reply.text()}`);
  return reply.json();
}

/** A new account on the server at `url`, holding `records`. */
export async function createAccount(
  url: string,
  records: Partial<RecordLists> = {},
  email = `${randomUUID()}@example.com`
) {
  const session = await call<SessionReply>(`${url}/auth/signup`, "", { email, password: PASSWORD });
  for (const [kind, list] of Object.entries(records)) {
    for (let start = 0; start < list.length; start += MAX_RECORDS_PER_PUSH) {
      const batch = { [kind]: list.slice(start, start + MAX_RECORDS_PER_PUSH) };
      const { refused } = await call<PushReply>(`${url}/sync`, session.token, batch);
      if (refused[0]) throw new Error(`A seeded record was refused: ${refused[0].message}`);
    }
  }
  return session;
}

/** What the server holds for an account, without soft deletes. */
export async function liveServerRecords(url: string, session: SessionReply) {
  const lists: Record<RecordKind, object[]> = emptyRecordLists();
  let page: string | null = null;
  do {
    const reply: PullReply = await call(
      `${url}/sync?${new URLSearchParams(page ? { page } : {})}`,
      session.token
    );
    for (const kind of RECORD_KINDS) lists[kind].push(...reply[kind].filter((one) => !one.deleted));
    page = reply.nextPage;
  } while (page);
  return lists;
}
