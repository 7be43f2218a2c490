import type { Credentials, SessionReply } from "@protocol/api";
import type { Database } from "../database/tables";
import { HOUR, MINUTE } from "../durations";
import { Refusal } from "../refusal";
import { hashPassword, passwordMatches } from "./passwords";
import { startSession } from "./sessions";
import { forgetTries, spendTry, type TryLimit } from "./tryLimits";
import { createUser, findUser, lockUser, type User } from "./users";

/** The tight limit is for each network, so that one guesser does not shut the owner out. */
export function passwordLimits(email: string, network: string): TryLimit[] {
  const message = "Too many wrong passwords. Try again later, or sign in with an emailed link.";
  return [
    { subject: ["password", email, network], tries: 10, windowMs: 15 * MINUTE, message },
    { subject: ["password", email], tries: 100, windowMs: HOUR, message }
  ];
}

export async function signUp(db: Database, given: Credentials): Promise<SessionReply> {
  const hash = await hashPassword(given.password);
  return db.transaction().execute(async (trx) => {
    const user = await createUser(trx, given.email, hash);
    if (!user) throw new Refusal(409, "That email already has an account. Sign in instead.");
    return startSession(trx, user);
  });
}

export async function logIn(
  db: Database,
  { email, password }: Credentials,
  network: string
): Promise<SessionReply> {
  const wrong = new Refusal(401, "Wrong email or password");
  const limits = passwordLimits(email, network);
  for (const limit of limits) await spendTry(db, limit);

  const user = await findUser(db, email);
  if (!(await passwordMatches(password, user?.password_hash)) || !user) throw wrong;

  return db.transaction().execute(async (trx) => {
    // A mailed link may have ended this password while it was being checked.
    const latest = await lockUser(trx, user.id);
    if (latest?.password_hash !== user.password_hash) throw wrong;
    await forgetTries(trx, limits);
    return startSession(trx, user);
  });
}

export async function setMissingPassword(
  db: Database,
  user: User,
  password: string
): Promise<void> {
  const taken = new Refusal(409, "This account already has a password. Reset it to change it.");
  if (user.password_hash !== null) throw taken;

  const { numUpdatedRows } = await db
    .updateTable("users")
    .set({ password_hash: await hashPassword(password) })
    .where("id", "=", user.id)
    .where("password_hash", "is", null)
    .executeTakeFirstOrThrow();
  if (Number(numUpdatedRows) === 0) throw taken;
}
