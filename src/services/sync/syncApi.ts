import type { Credentials, PullReply, PushReply, SessionReply } from "@protocol/api";
import type { RecordLists } from "@protocol/records";

/** One session's calls to the server. Every failure is a `RequestFailure`. */
export interface SyncApi {
  login(credentials: Credentials): Promise<SessionReply>;
  pull(position: { since?: string; page?: string }): Promise<PullReply>;
  push(records: Partial<RecordLists>): Promise<PushReply>;
}
