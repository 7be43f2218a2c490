import { emailSchema, mailedCodeSchema, passwordSchema, type MailProof } from "@protocol/api";
import { Hono, type Context } from "hono";
import { z } from "zod";
import type { ProofPurpose } from "../accounts/mailProofs";
import { resetPassword, signInByMail } from "../accounts/mailSignIn";
import { logIn, setMissingPassword, signUp } from "../accounts/passwordSignIn";
import { endSession } from "../accounts/sessions";
import { spendTry } from "../accounts/tryLimits";
import { deleteUser } from "../accounts/users";
import type { Database } from "../database/tables";
import { HOUR } from "../durations";
import type { ProofMailer } from "../mail/proofMailer";
import type { Settings } from "../settings";
import { clientNetwork } from "./clientNetwork";
import { limitBody, readJson } from "./readInput";
import type { SignedInGuard } from "./signedIn";

const withEmail = z.object({ email: emailSchema });
const withPassword = z.object({ password: passwordSchema });
const signUpBody = withEmail.extend(withPassword.shape);
// A password of the wrong length is just a wrong password.
const logInBody = withEmail.extend({ password: z.string("Enter your password.") });
const codeBody = withEmail.extend({ code: mailedCodeSchema });
const linkBody = z.object({ token: z.string().optional() });

export function accountRoutes(
  db: Database,
  settings: Settings,
  mailer: ProofMailer,
  signedIn: SignedInGuard
) {
  const networkOf = (c: Context) => clientNetwork(c, settings.TRUSTED_PROXIES);

  /** Mail is counted apart, so a neighbour's wrong guesses can't stop a link being asked for. */
  const spendNetworkTry = (c: Context, activity: "credentials" | "mail") =>
    spendTry(db, {
      subject: ["network", activity, networkOf(c)],
      tries: settings.AUTH_TRIES_PER_HOUR,
      windowMs: HOUR,
      message: "Too many tries from this network. Try again later."
    });

  /** A link's token is too long to guess, so it is never limited and always works. */
  async function readProof(c: Context): Promise<MailProof> {
    const { token } = await readJson(c, linkBody);
    if (token !== undefined) return { token };
    const proof = await readJson(c, codeBody);
    await spendNetworkTry(c, "credentials");
    return proof;
  }

  const mailProof = (purpose: ProofPurpose) => async (c: Context) => {
    const { email } = await readJson(c, withEmail);
    await spendNetworkTry(c, "mail");
    await mailer.request(purpose, email);
    return c.json({ message: "If that address has an account, an email is on its way." }, 202);
  };

  return new Hono()
    .use("/auth/*", limitBody(8))
    .post("/auth/signup", async (c) => {
      const credentials = await readJson(c, signUpBody);
      await spendNetworkTry(c, "credentials");
      return c.json(await signUp(db, credentials), 201);
    })
    .post("/auth/login", async (c) => {
      const credentials = await readJson(c, logInBody);
      await spendNetworkTry(c, "credentials");
      return c.json(await logIn(db, credentials, networkOf(c)));
    })
    .post("/auth/magic-link", mailProof("link"))
    .post("/auth/magic-link/redeem", async (c) =>
      c.json(await signInByMail(db, await readProof(c)))
    )
    .post("/auth/reset", mailProof("reset"))
    .post("/auth/reset/confirm", async (c) => {
      const { password } = await readJson(c, withPassword);
      return c.json(await resetPassword(db, await readProof(c), password, networkOf(c)));
    })
    .post("/auth/password", signedIn, async (c) => {
      const { password } = await readJson(c, withPassword);
      await setMissingPassword(db, c.var.user, password);
      return c.body(null, 204);
    })
    .post("/auth/logout", signedIn, async (c) => {
      await endSession(db, c.var.token);
      return c.body(null, 204);
    })
    .delete("/account", signedIn, async (c) => {
      await deleteUser(db, c.var.user.id);
      return c.body(null, 204);
    });
}
