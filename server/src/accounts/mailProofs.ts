import type { MailProof } from "@protocol/api";
import type { Database } from "../database/tables";
import { DAY, MINUTE } from "../durations";
import { Refusal } from "../refusal";
import { digestOf, randomCode, randomToken } from "./secrets";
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
import { findUser, lockUser, type User } from "./users";

const PURPOSES = ["link", "reset"] as const;

export type ProofPurpose = (typeof PURPOSES)[number];

export interface MailedSecrets {
  token: string;
  code: string;
}

/** A link or code that was found good, and is not yet used up. */
export interface CheckedProof {
  token_hash: string;
  user_id: string;
  purpose: string;
}

export const PROOF_LIFETIME = 15 * MINUTE;
const TRIES_PER_CODE = 5;

const staleLink = () => new Refusal(400, "This link has expired or was used. Ask for a new one.");

/**
 * The window is no longer than a link's life, and a new link leaves the earlier ones good.
 * So whoever uses up this limit has left the owner a link that works.
 */
export const mailLimit = (purpose: string, email: string): TryLimit => ({
  subject: ["mail", purpose, email],
  tries: 5,
  windowMs: PROOF_LIFETIME,
  message: "Several emails were just sent to this address. Open the link in the latest one."
});

const codeLimit = (email: string): TryLimit => ({
  subject: ["code", email],
  tries: 30,
  windowMs: DAY,
  message: "Too many wrong codes. Open the link in the email instead."
});

/** Kept for unknown addresses too, so that the wording of a refusal doesn't reveal an account. */
export const wrongCodesSinceMail = (purpose: string, email: string): TryCounter => ({
  subject: ["wrong codes", purpose, email],
  windowMs: PROOF_LIFETIME
});

export async function issueProof(
  db: Database,
  purpose: ProofPurpose,
  userId: string
): Promise<MailedSecrets> {
  const secrets = { token: randomToken(), code: randomCode() };
  await db
    .insertInto("mail_proofs")
    .values({
      token_hash: digestOf(secrets.token),
      code_hash: digestOf(userId + secrets.code),
      user_id: userId,
      purpose,
      code_tries: 0,
      expires_at: Date.now() + PROOF_LIFETIME
    })
    .execute();
  return secrets;
}

export async function isUnused(db: Database, { token }: MailedSecrets): Promise<boolean> {
  const proof = db
    .selectFrom("mail_proofs")
    .select("purpose")
    .where("token_hash", "=", digestOf(token));
  return (await proof.executeTakeFirst()) !== undefined;
}

export async function tryProof(
  db: Database,
  purpose: ProofPurpose,
  proof: MailProof,
  network: Network
): Promise<CheckedProof> {
  if ("code" in proof) return tryCode(db, purpose, proof, network);

  // A link's token is too long to guess, so it is never limited and always works.
  const found = await db
    .selectFrom("mail_proofs")
    .selectAll()
    .where("token_hash", "=", digestOf(proof.token))
    .where("purpose", "=", purpose)
    .where("expires_at", ">", Date.now())
    .executeTakeFirst();
  if (!found) throw staleLink();
  return found;
}

/** Only wrong codes count. Too many disable the email's code, but its link still works. */
async function tryCode(
  db: Database,
  purpose: ProofPurpose,
  { email, code }: { email: string; code: string },
  network: Network
) {
  const limits = [networkLimit(network, "wrongGuess"), codeLimit(email)];
  await spendTries(db, limits);
  const found = await matchCodeOrCountMiss(
    db,
    purpose,
    (await findUser(db, email))?.id ?? "",
    code
  );
  if (found) {
    await refundTries(db, limits);
    return found;
  }

  const wrongCodes = wrongCodesSinceMail(purpose, email);
  await countTry(db, wrongCodes, TRIES_PER_CODE);
  throw new Refusal(
    400,
    (await triesSoFar(db, wrongCodes)) < TRIES_PER_CODE
      ? "That code is wrong or has expired. Check it, or ask for a new email."
      : `After ${TRIES_PER_CODE} wrong tries you need a new code. Ask for a new email, or open the link in this one.`
  );
}

function matchCodeOrCountMiss(db: Database, purpose: ProofPurpose, userId: string, code: string) {
  return db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const found = await trx
      .selectFrom("mail_proofs")
      .selectAll()
      .where("user_id", "=", userId)
      .where("purpose", "=", purpose)
      .where("code_hash", "=", digestOf(userId + code))
      .where("code_tries", "<", TRIES_PER_CODE)
      .where("expires_at", ">", Date.now())
      .executeTakeFirst();
    if (found) return found;

    await trx
      .updateTable("mail_proofs")
      .set((row) => ({ code_tries: row("code_tries", "+", 1) }))
      .where("user_id", "=", userId)
      .where("purpose", "=", purpose)
      .execute();
    return undefined;
  });
}

/** Locks the user, and ends this proof along with the others mailed for the same purpose. */
export async function consumeProof(trx: Database, proof: CheckedProof): Promise<User> {
  const user = await lockUser(trx, proof.user_id);
  const ended = user ? await endProofs(trx, user, [proof.purpose]) : [];
  if (!user || !ended.some((row) => row.token_hash === proof.token_hash)) throw staleLink();
  return user;
}

/** Also lifts the limits on asking for mail, since no link is left to fall back on. */
export async function endProofs(trx: Database, user: User, purposes: readonly string[] = PURPOSES) {
  const mailLimits = purposes.map((purpose) => mailLimit(purpose, user.email));
  await forgetTries(trx, [...mailLimits, codeLimit(user.email)]);
  return trx
    .deleteFrom("mail_proofs")
    .where("user_id", "=", user.id)
    .where("purpose", "in", purposes)
    .returning("token_hash")
    .execute();
}
