import {
  emailSchema,
  mailedCodeSchema,
  newEmailSchema,
  passwordSchema,
  type MailProof
} from "@protocol/api";
import { Hono, type Context } from "hono";
import { z } from "zod";
import { deleteAccount, wasDeleted } from "../accounts/deleteAccount";
import type { ProofPurpose } from "../accounts/mailProofs";
import { resetPassword, signInByMail } from "../accounts/mailSignIn";
import { changePassword, logIn, signUp } from "../accounts/passwordSignIn";
import { endSession } from "../accounts/sessions";
import type { Database } from "../database/tables";
import type { ProofMailer } from "../mail/proofMailer";
import type { Settings } from "../settings";
import { clientNetwork } from "./clientNetwork";
import { limitBody, parseInput, readJson } from "./readInput";
import type { SignedInGuard } from "./signedIn";

// A password of the wrong length is just a wrong password.
const existingPassword = z.string("Enter your password.");
const withEmail = z.object({ email: emailSchema });
const withNewPassword = z.object({ password: passwordSchema });

export const credentialsBody = withEmail.extend({ password: existingPassword });
const signUpBody = z.object({ email: newEmailSchema, password: passwordSchema });
const codeBody = withEmail.extend({ code: mailedCodeSchema });
const linkBody = z.object({ token: z.string().optional() });
const choiceBody = z.object({
  password: existingPassword.optional(),
  askFirst: z.boolean().optional()
});
const changeBody = withNewPassword.extend({ currentPassword: existingPassword.optional() });
const accountId = z.guid("That is not an account's id.");

async function readProof(c: Context): Promise<MailProof> {
  const { token } = await readJson(c, linkBody);
  return token === undefined ? readJson(c, codeBody) : { token };
}

export function accountRoutes(
  db: Database,
  settings: Settings,
  mailer: ProofMailer,
  signedIn: SignedInGuard
) {
  const networkOf = (c: Context) => clientNetwork(c, settings);

  const mailProof = (purpose: ProofPurpose) => async (c: Context) => {
    const { email } = await readJson(c, withEmail);
    await mailer.request(purpose, email, networkOf(c));
    return c.json({ message: "If that address has an account, an email is on its way." }, 202);
  };

  return new Hono()
    .use("/auth/*", limitBody(8))
    .post("/auth/signup", async (c) =>
      c.json(await signUp(db, await readJson(c, signUpBody), networkOf(c)), 201)
    )
    .post("/auth/login", async (c) =>
      c.json(await logIn(db, await readJson(c, credentialsBody), networkOf(c)))
    )
    .post("/auth/magic-link", mailProof("link"))
    .post("/auth/magic-link/redeem", async (c) => {
      const choice = await readJson(c, choiceBody);
      return c.json(await signInByMail(db, await readProof(c), choice, networkOf(c)));
    })
    .post("/auth/reset", mailProof("reset"))
    .post("/auth/reset/confirm", async (c) => {
      const { password } = await readJson(c, withNewPassword);
      return c.json(await resetPassword(db, await readProof(c), password, networkOf(c)));
    })
    .post("/auth/password", signedIn, async (c) => {
      await changePassword(db, c.var, await readJson(c, changeBody), networkOf(c));
      return c.body(null, 204);
    })
    .post("/auth/logout", signedIn, async (c) => {
      await endSession(db, c.var.token);
      return c.body(null, 204);
    })
    .get("/auth/deleted/:id", async (c) => {
      const id = parseInput(accountId, c.req.param("id"));
      return c.json({ id, deleted: await wasDeleted(db, id) });
    })
    .get("/auth/account", signedIn, (c) =>
      c.json({ hasPassword: c.var.user.password_hash !== null })
    )
    .delete("/account", signedIn, async (c) => {
      await deleteAccount(db, c.var.user.id);
      return c.body(null, 204);
    });
}
