import type { Credentials, SessionReply } from "@protocol/api";
import type { Database } from "../database/tables";
import { DAY, HOUR, MINUTE } from "../durations";
import { Refusal } from "../refusal";
import { endProofs } from "./mailProofs";
import { hashPassword, passwordMatches, twoAtATime } from "./passwords";
import { endSessionsOf, notSignedIn, startSession } from "./sessions";
import {
  countTry,
  forgetTries,
  networkLimit,
  refundTries,
  spendTries,
  triesSoFar,
  type Network,
  type TryCounter,
  type TryLimit
} from "./tryLimits";
import { createUser, findUser, lockUser, type User } from "./users";

const TOO_MANY = "Too many wrong passwords. Try again later, or sign in with an emailed link.";

/** Wrong passwords for one address, from one network or by the holder of one session or link. */
const guesserLimit = (email: string, guesser: string): TryLimit => ({
  subject: ["password", email, guesser],
  tries: 10,
  windowMs: 15 * MINUTE,
  message: TOO_MANY
});

const addressLimit = (email: string): TryLimit => ({
  subject: ["password", email],
  tries: 100,
  windowMs: HOUR,
  message: TOO_MANY
});

/** Marks a network where this password was used. A new password leaves the old marks unused. */
const usedOn = (network: Network, passwordHash: string): TryCounter => ({
  subject: ["used on", passwordHash, network.address],
  windowMs: 90 * DAY
});

/**
 * Strangers can use up the two shared limits. So neither applies to a network where the password
 * has been used, and the address's limit leaves every network one try.
 */
async function signInLimits(db: Database, email: string, network: Network, hash: string) {
  const own = guesserLimit(email, network.address);
  if ((await triesSoFar(db, usedOn(network, hash))) > 0) return [own];
  const isFirstTry = (await triesSoFar(db, own)) === 0;
  return [own, networkLimit(network, "wrongGuess"), ...(isFirstTry ? [] : [addressLimit(email)])];
}

// A try is counted while it is being checked. Checking two at a time keeps a crowd of correct
// sign-ins from filling a limit as they wait for their hashes.
const inCheckingTurn = twoAtATime();

/** Whether the password is right. Only a wrong one counts against the limits. */
function tryPassword(
  db: Database,
  password: string,
  hash: string,
  limitsNow: () => Promise<TryLimit[]>
) {
  return inCheckingTurn(async () => {
    const limits = await limitsNow();
    await spendTries(db, limits);
    const isRight = await passwordMatches(password, hash);
    if (isRight) await refundTries(db, limits);
    return isRight;
  });
}

/** For someone who holds a session or a link, and so has a limit that no stranger can use up. */
export function tryOwnPassword(db: Database, user: User, password: string, heldSecret: string) {
  const limits = [guesserLimit(user.email, heldSecret)];
  return tryPassword(db, password, user.password_hash ?? "", async () => limits);
}

const wrongCredentials = () => new Refusal(401, "Wrong email or password");

export async function tryCredentials(
  db: Database,
  { email, password }: Credentials,
  network: Network
): Promise<User> {
  const user = await findUser(db, email);
  const hash = user?.password_hash ?? "";
  const isRight = await tryPassword(db, password, hash, () =>
    signInLimits(db, email, network, hash)
  );
  if (!isRight || !user) throw wrongCredentials();
  return user;
}

export async function signUp(
  db: Database,
  given: Credentials,
  network: Network
): Promise<SessionReply> {
  await spendTries(db, [networkLimit(network, "signUp")]);
  const hash = await hashPassword(given.password);
  return db.transaction().execute(async (trx) => {
    const user = await createUser(trx, given.email, hash);
    if (!user) throw new Refusal(409, "That email already has an account. Sign in instead.");
    await countTry(trx, usedOn(network, hash), 1);
    return startSession(trx, user);
  });
}

export async function logIn(
  db: Database,
  given: Credentials,
  network: Network
): Promise<SessionReply> {
  const user = await tryCredentials(db, given, network);
  return db.transaction().execute(async (trx) => {
    // A mailed link may have ended this password while it was being checked.
    const hash = (await lockUser(trx, user.id))?.password_hash;
    if (!hash || hash !== user.password_hash) throw wrongCredentials();
    await forgetTries(trx, [guesserLimit(user.email, network.address)]);
    await countTry(trx, usedOn(network, hash), 1);
    return startSession(trx, user);
  });
}

interface PasswordChange {
  /** Null leaves the account with no password. */
  hash: string | null;
  network: Network;
  /** The one session that goes on. */
  keptToken?: string;
}

/** Ends whatever the old password may have let in: sessions, links and codes. Lock the user first. */
export async function replacePassword(
  trx: Database,
  user: User,
  { hash, network, keptToken }: PasswordChange
): Promise<void> {
  await trx.updateTable("users").set({ password_hash: hash }).where("id", "=", user.id).execute();
  await endSessionsOf(trx, user.id, keptToken);
  await endProofs(trx, user);
  await forgetTries(trx, [guesserLimit(user.email, network.address), addressLimit(user.email)]);
  if (hash) await countTry(trx, usedOn(network, hash), 1);
}

export async function changePassword(
  db: Database,
  { user, token }: { user: User; token: string },
  { password, currentPassword }: { password: string; currentPassword?: string },
  network: Network
): Promise<void> {
  if (user.password_hash !== null) {
    if (currentPassword === undefined) {
      throw new Refusal(409, "This account already has a password. Enter it to change it.", {
        reason: "passwordNeeded"
      });
    }
    // Not 401, which would tell the app that its session has ended.
    if (!(await tryOwnPassword(db, user, currentPassword, token))) {
      throw new Refusal(403, "That isn't your current password.");
    }
  }

  const hash = await hashPassword(password);
  await db.transaction().execute(async (trx) => {
    const latest = await lockUser(trx, user.id);
    if (!latest) throw notSignedIn();
    if (latest.password_hash !== user.password_hash) {
      throw new Refusal(409, "The password was just changed. Try again.");
    }
    await replacePassword(trx, user, { hash, network, keptToken: token });
  });
}
