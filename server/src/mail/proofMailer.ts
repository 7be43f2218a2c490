import { issueProof, mailLimit, type ProofPurpose } from "../accounts/mailProofs";
import { spendTry } from "../accounts/tryLimits";
import { findUser } from "../accounts/users";
import type { Database } from "../database/tables";
import { logFailure } from "../logFailure";
import { Refusal } from "../refusal";
import type { Deliver } from "./delivery";
import { proofLetter } from "./proofLetter";

export type ProofMailer = ReturnType<typeof createProofMailer>;

export function createProofMailer(db: Database, publicUrl: string, deliver: Deliver | undefined) {
  const inFlight = new Set<Promise<unknown>>();

  async function mailIfKnown(purpose: ProofPurpose, email: string, send: Deliver) {
    const user = await findUser(db, email);
    if (!user) return;
    const secrets = await issueProof(db, purpose, user.id);
    await send({ to: email, ...proofLetter(purpose, publicUrl, secrets) });
  }

  return {
    /** Does not wait for the mail, or the wait would tell which addresses have an account. */
    async request(purpose: ProofPurpose, email: string): Promise<void> {
      if (!deliver) {
        throw new Refusal(503, "Mail is not configured on this server. Sign in with a password.");
      }
      await spendTry(db, mailLimit(purpose, email));
      const job = new Promise((resolve) => setImmediate(resolve))
        .then(() => mailIfKnown(purpose, email, deliver))
        .catch((error: unknown) => logFailure("Sending an email", error))
        .finally(() => inFlight.delete(job));
      inFlight.add(job);
    },

    finish: () => Promise.all(inFlight)
  };
}
