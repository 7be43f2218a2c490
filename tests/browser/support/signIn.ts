import { PASSWORD } from "./account";

/** Fills in and submits the sign-in screen, which must be showing. */
export async function signInWithPassword({ page, button }, email, password = PASSWORD) {
  await page.getByLabel("Email").fill(email);
  await page.getByLabel("Password").fill(password);
  await button("Sign in").click();
}
