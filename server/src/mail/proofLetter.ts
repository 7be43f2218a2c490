import { PROOF_LIFETIME, type MailedSecrets, type ProofPurpose } from "../accounts/mailProofs";
import { MINUTE } from "../durations";

const WORDING = {
  link: { subject: "Sign in to Group Texting", action: "sign in" },
  reset: { subject: "Reset your Group Texting password", action: "choose a new password" }
};

/** The token follows a `#`, which browsers never send, so it stays out of every server's logs. */
export function proofLetter(purpose: ProofPurpose, publicUrl: string, secrets: MailedSecrets) {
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
