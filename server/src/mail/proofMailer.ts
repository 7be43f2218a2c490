import { setMaxListeners } from "node:events";
import { setImmediate, setTimeout } from "node:timers/promises";
import {
  isUnused,
  issueProof,
  mailLimit,
  PROOF_LIFETIME,
  wrongCodesSinceMail,
  type MailedSecrets,
  type ProofPurpose
} from "../accounts/mailProofs";
import {
  countTry,
  forgetTries,
  networkLimit,
  refundTries,
  spendTries,
  type Network
} from "../accounts/tryLimits";
import { findUser } from "../accounts/users";
import type { Database } from "../database/tables";
import { MINUTE } from "../durations";
import { logFailure } from "../logFailure";
import { Refusal } from "../refusal";
import { isTemporary, type Deliver } from "./delivery";

/** All within a link's life, and the last is long enough for most greylisting. */
const RETRY_AFTER_MS = [1000, 5000, 15_000, MINUTE, 4 * MINUTE];

const ALREADY_SENT = "An email was just sent to this address. Open the link in it.";

const WORDING = {
  link: { subject: "Sign in to Group Texting", action: "sign in" },
  reset: { subject: "Reset your Group Texting password", action: "choose a new password" }
};

/** The token follows a `#`, which browsers never send, so it stays out of every server's logs. */
function proofLetter(purpose: ProofPurpose, publicUrl: string, secrets: MailedSecrets) {
  const { subject, action } = WORDING[purpose];
  const paragraphs = [
    `Open this link to ${action}:`,
    `${publicUrl}/sign-in/${purpose}#token=${secrets.token}`,
    `Or type this code in the app: ${secrets.code}`,
    `Either works once, for ${PROOF_LIFETIME / MINUTE} minutes.`,
    "If you didn't ask for this email, you can ignore it."
  ];
  return { subject, text: `${paragraphs.join("\n\n")}\n` };
}

export type ProofMailer = ReturnType<typeof createProofMailer>;

export function createProofMailer(db: Database, publicUrl: string, deliver: Deliver | undefined) {
  const inFlight = new Set<Promise<unknown>>();
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);

  /** A mail counts against its address only while it is being sent, and once it has been. */
  async function mailIfKnown(purpose: ProofPurpose, email: string, send: Deliver) {
    const user = await findUser(db, email);
    if (!user) return;
    const secrets = await issueProof(db, purpose, user.id);
    const letter = { to: email, ...proofLetter(purpose, publicUrl, secrets) };
    const limit = mailLimit(purpose, email);

    for (let attempt = 0; ; attempt++) {
      try {
        return await send(letter);
      } catch (error) {
        await refundTries(db, [limit]);
        logFailure("Sending an email", error);
        const wait = RETRY_AFTER_MS[attempt];
        if (wait === undefined || !isTemporary(error) || stopping.signal.aborted) return;
        await setTimeout(wait, undefined, { signal: stopping.signal }).catch(() => {});
        if (!(await isUnused(db, secrets)) || !(await countTry(db, limit, limit.tries))) return;
      }
    }
  }

  return {
    /** Does not wait for the mail, or the wait would tell which addresses have an account. */
    async request(purpose: ProofPurpose, email: string, network: Network): Promise<void> {
      if (!deliver) {
        throw new Refusal(503, "Mail is not configured on this server. Sign in with a password.");
      }
      // Past its network's limit an address still gets one mail, so a neighbor can't shut it out.
      const shared = networkLimit(network, "mail");
      const own = mailLimit(purpose, email);
      const hasRoom = await countTry(db, shared, shared.tries);
      await spendTries(db, [hasRoom ? own : { ...own, tries: 1, message: ALREADY_SENT }]);
      await forgetTries(db, [wrongCodesSinceMail(purpose, email)]);

      const job = setImmediate()
        .then(() => mailIfKnown(purpose, email, deliver))
        .catch((error: unknown) => logFailure("Sending an email", error))
        .finally(() => inFlight.delete(job));
      inFlight.add(job);
    },

    /** Gives each mail that waits to be retried its last try now. */
    stopWaiting: () => stopping.abort(),
    finish: () => Promise.all(inFlight)
  };
}
