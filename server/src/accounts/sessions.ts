import type { SessionReply } from "@protocol/api";
import type { Database } from "../database/tables";
import { DAY } from "../durations";
import { logFailure } from "../logFailure";
import { Refusal } from "../refusal";
import { digestOf, randomToken } from "./secrets";
import type { User } from "./users";

const SESSION_LIFETIME = 90 * DAY;

export const notSignedIn = () => new Refusal(401, "Sign in to continue.");

export async function startSession(db: Database, { id, email }: User): Promise<SessionReply> {
  const token = randomToken();
  await db
    .insertInto("sessions")
    .values({ token_hash: digestOf(token), user_id: id, expires_at: Date.now() + SESSION_LIFETIME })
    .execute();
  return { token, user: { id, email } };
}

/** The token's user. Using a session extends it, at most once a day, to spare a write. */
export async function resumeSession(db: Database, token: string): Promise<User> {
  const now = Date.now();
  const tokenHash = digestOf(token);
  const found = await db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.user_id")
    .selectAll("users")
    .select("expires_at")
    .where("token_hash", "=", tokenHash)
    .executeTakeFirst();
  if (!found || found.expires_at <= now) throw notSignedIn();

  if (found.expires_at < now + SESSION_LIFETIME - DAY) {
    await db
      .updateTable("sessions")
      .set({ expires_at: now + SESSION_LIFETIME })
      .where("token_hash", "=", tokenHash)
      .execute()
      // On a full disk the session is extended later, and a pull still works.
      .catch((error: unknown) => logFailure("Extending a session", error));
  }
  return found;
}

export async function endSession(db: Database, token: string): Promise<void> {
  await db.deleteFrom("sessions").where("token_hash", "=", digestOf(token)).execute();
}

export async function endSessionsOf(db: Database, userId: string, keptToken = ""): Promise<void> {
  await db
    .deleteFrom("sessions")
    .where("user_id", "=", userId)
    .where("token_hash", "!=", digestOf(keptToken))
    .execute();
}
