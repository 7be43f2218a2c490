import type { MailProof } from "@protocol/api";
import type { Database } from "../database/tables";
import { DAY, MINUTE } from "../durations";
import { Refusal } from "../refusal";
import { digestOf, randomCode, randomToken } from "./secrets";
import { forgetTries, spendTry, type TryLimit } from "./tryLimits";
import { findUser, lockUser, type User } from "./users";

export type ProofPurpose = "link" | "reset";

export interface MailedSecrets {
  token: string;
  code: string;
}

/** A link or code that was found good, and is not yet used up. */
interface CheckedProof {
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

export async function checkProof(
  db: Database,
  purpose: ProofPurpose,
  proof: MailProof
): Promise<CheckedProof> {
  if ("code" in proof) return checkCode(db, purpose, proof.email, proof.code);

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

/** Wrong guesses wear out a mail's code, and leave its link good. */
async function checkCode(db: Database, purpose: ProofPurpose, email: string, code: string) {
  await spendTry(db, codeLimit(email));
  const userId = (await findUser(db, email))?.id ?? "";
  const candidates = await db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    return trx
      .updateTable("mail_proofs")
      .set((row) => ({ code_tries: row("code_tries", "+", 1) }))
      .where("user_id", "=", userId)
      .where("purpose", "=", purpose)
      .where("code_tries", "<", TRIES_PER_CODE)
      .where("expires_at", ">", Date.now())
      .returningAll()
      .execute();
  });
  const found = candidates.find((proof) => proof.code_hash === digestOf(userId + code));
  if (found) return found;
  throw new Refusal(400, "That code is wrong or has expired. Check it, or ask for a new email.");
}

/** Locks the user, and ends this proof along with the others mailed for the same purpose. */
export async function consumeProof(trx: Database, proof: CheckedProof): Promise<User> {
  const user = await lockUser(trx, proof.user_id);
  const ended = await trx
    .deleteFrom("mail_proofs")
    .where("user_id", "=", proof.user_id)
    .where("purpose", "=", proof.purpose)
    .returning("token_hash")
    .execute();
  if (!user || !ended.some((row) => row.token_hash === proof.token_hash)) throw staleLink();

  await forgetTries(trx, [mailLimit(proof.purpose, user.email), codeLimit(user.email)]);
  return user;
}
