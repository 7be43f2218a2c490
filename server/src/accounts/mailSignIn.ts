import type { MailProof, PasswordChoice, SessionReply } from "@protocol/api";
import type { Database } from "../database/tables";
import { Refusal } from "../refusal";
import { tryProof, consumeProof, type CheckedProof } from "./mailProofs";
import { hashPassword } from "./passwords";
import { replacePassword, tryOwnPassword } from "./passwordSignIn";
import { startSession } from "./sessions";
import type { Network } from "./tryLimits";

export async function signInByMail(
  db: Database,
  proof: MailProof,
  choice: PasswordChoice,
  network: Network
): Promise<SessionReply> {
  const checked = await tryProof(db, "link", proof, network);
  const knownHash = await tryEarlierPassword(db, checked, choice);
  return db.transaction().execute(async (trx) => {
    const user = await consumeProof(trx, checked);
    // Until now, whoever chose the password may not have owned the address.
    const passwordCleared = user.email_proven === 0 && user.password_hash !== knownHash;
    if (passwordCleared) await replacePassword(trx, user, { hash: null, network });
    await markProven(trx, user.id);
    return { ...(await startSession(trx, user)), passwordCleared };
  });
}

/** Gives the hash of an unproven account's password, if the caller showed that they know it. */
async function tryEarlierPassword(
  db: Database,
  proof: CheckedProof,
  { password, askFirst }: PasswordChoice
) {
  const user = await db
    .selectFrom("users")
    .selectAll()
    .where("id", "=", proof.user_id)
    .where("email_proven", "=", 0)
    .executeTakeFirst();
  if (!user) return undefined;

  if (password !== undefined) {
    if (await tryOwnPassword(db, user, password, proof.token_hash)) return user.password_hash;
    throw new Refusal(403, "That isn't this account's password.");
  }
  if (!askFirst) return undefined;
  const message =
    `This is the first sign-in by email for ${user.email}. ` +
    "Enter its password to keep it, and to stay signed in on your other phones.";
  throw new Refusal(409, message, { reason: "passwordNeeded" });
}

export async function resetPassword(
  db: Database,
  proof: MailProof,
  password: string,
  network: Network
): Promise<SessionReply> {
  const checked = await tryProof(db, "reset", proof, network);
  const hash = await hashPassword(password);
  return db.transaction().execute(async (trx) => {
    const user = await consumeProof(trx, checked);
    await replacePassword(trx, user, { hash, network });
    await markProven(trx, user.id);
    return startSession(trx, user);
  });
}

async function markProven(trx: Database, userId: string) {
  await trx.updateTable("users").set({ email_proven: 1 }).where("id", "=", userId).execute();
}
