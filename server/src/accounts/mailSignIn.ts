import type { MailProof, SessionReply } from "@protocol/api";
import type { Database } from "../database/tables";
import { checkProof, consumeProof } from "./mailProofs";
import { hashPassword } from "./passwords";
import { passwordLimits } from "./passwordSignIn";
import { endSessionsOf, startSession } from "./sessions";
import { forgetTries } from "./tryLimits";

export async function signInByMail(db: Database, proof: MailProof): Promise<SessionReply> {
  const checked = await checkProof(db, "link", proof);
  return db.transaction().execute(async (trx) => {
    const user = await consumeProof(trx, checked);
    // Until now, whoever chose the password may not have owned the address.
    const passwordCleared = user.email_proven === 0;
    if (passwordCleared) await handToOwner(trx, user.id, null);
    return { ...(await startSession(trx, user)), passwordCleared };
  });
}

export async function resetPassword(
  db: Database,
  proof: MailProof,
  password: string,
  network: string
): Promise<SessionReply> {
  const checked = await checkProof(db, "reset", proof);
  const hash = await hashPassword(password);
  return db.transaction().execute(async (trx) => {
    const user = await consumeProof(trx, checked);
    await handToOwner(trx, user.id, hash);
    await forgetTries(trx, passwordLimits(user.email, network));
    return startSession(trx, user);
  });
}

async function handToOwner(trx: Database, userId: string, passwordHash: string | null) {
  await endSessionsOf(trx, userId);
  await trx
    .updateTable("users")
    .set({ email_proven: 1, password_hash: passwordHash })
    .where("id", "=", userId)
    .execute();
}
