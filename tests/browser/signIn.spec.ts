import { randomUUID } from "node:crypto";
import { aTemplate } from "../support/builders";
import { startLocalSmtp } from "../support/localSmtp";
import { startTestServer } from "../support/testServer";
import { createAccount, PASSWORD } from "./support/account";
import { signInWithPassword } from "./support/signIn";
import { test as base, expect } from "./support/test";

const NEW_PASSWORD = "a brand new secret";

// These tests get a server of their own, which mails through a real SMTP server.
const test = base.extend({
  smtp: async ({}, use) => {
    const smtp = await startLocalSmtp();
    await use(smtp);
    await smtp.stop();
  },
  baseURL: async ({ smtp }, use) => {
    const server = await startTestServer({ SMTP_URL: smtp.url, WEB_DIR: "build/web" });
    await use(server.url);
    await server.stop();
  }
});

async function mailTo(smtp, { user }) {
  await expect.poll(() => smtp.mailsTo(user.email)).toHaveLength(1);
  return smtp.mailsTo(user.email)[0];
}

const textbox = ({ page }, name) => page.getByRole("textbox", { name, exact: true });
const heading = ({ page }, name) => page.getByRole("heading", { name, exact: true });

test("signing up says what is wrong inline, then asks for contacts", async ({
  page,
  phone,
  faults
}) => {
  faults.allow(/401/);
  const email = `${randomUUID()}@example.com`;
  await phone.open("/tags", { signedIn: false, device: { contactsAccess: "undetermined" } });
  await signInWithPassword(phone, ` ${email.toUpperCase()}`);
  await expect(page.getByRole("alert")).toHaveText("Wrong email or password");
  await expect(page.getByLabel("Password")).toHaveAttribute("autocomplete", "current-password");
  await phone.expectAccessible();

  await phone.button("Create an account").click();
  await textbox(phone, "Email").fill("sam@gmail");
  await textbox(phone, "New password").fill("short");
  await page.keyboard.press("Enter");
  await expect(page.getByText("The address needs its ending")).toBeVisible();
  await expect(page.getByText("A password needs at least 8 characters.")).toBeVisible();
  await phone.expectAccessible();
  const policy = page.waitForEvent("popup");
  await phone.button("Privacy policy").click();
  await expect(heading({ page: await policy }, "Privacy policy")).toBeVisible();
  await textbox(phone, "Email").fill(email);
  await textbox(phone, "New password").fill(PASSWORD);
  await page.keyboard.press("Enter");
  await expect(heading(phone, "Start with your contacts")).toBeVisible();

  await page.goto("/sign-in");
  await expect(page).toHaveURL("/contacts");
});

test("a mailed link signs in once, and only when pressed", async ({
  page,
  phone,
  smtp,
  baseURL,
  faults
}) => {
  faults.allow(/40[09]/);
  const account = await createAccount(baseURL);
  await phone.open("/sign-in", { signedIn: false });
  await page.getByLabel("Email").fill(account.user.email);
  await phone.button("Get a one-time link").click();
  await phone.button("Send the link").click();
  await expect(heading(phone, "Check your email")).toBeVisible();

  const { link } = await mailTo(smtp, account);
  await page.goto(link);
  await expect(phone.button("Sign in here")).toBeVisible();
  await page.reload();
  await expect(phone.button("Sign in here")).toBeVisible();
  await phone.expectAccessible();
  await phone.button("Sign in here").dblclick();
  await expect(heading(phone, "Keep your password?")).toBeVisible();
  await phone.expectAccessible();
  await phone.button("Sign in without it").click();
  await expect(page.getByText("the earlier password no longer works")).toBeVisible();
  await phone.expectAccessible();
  await textbox(phone, "New password").fill(NEW_PASSWORD);
  await phone.button("Save password").click();
  await expect(page).toHaveURL("/contacts");
  const data = { email: account.user.email, password: NEW_PASSWORD };
  await expect(await page.request.post("/auth/login", { data })).toBeOK();

  await page.goto(link);
  await phone.button("Sign in here").click();
  await expect(page.getByRole("alert")).toContainText(/link/i);
  await phone.button("Get a new link").click();
  await expect(phone.button("Send the link")).toBeVisible();
});

test("a first sign-in by code keeps the password and the other phone, once it is given", async ({
  phone,
  newPhone,
  smtp,
  faults
}) => {
  faults.allow(/40[039]/);
  await phone.open("/contacts");
  const { email } = phone.session.user;
  const second = await newPhone();
  const alert = second.page.getByRole("alert");
  await second.open("/sign-in/link", { signedIn: false });
  await textbox(second, "Email").fill(email);
  await second.button("Send the link").click();
  const wrongCode =
    (await mailTo(smtp, phone.session)).code === "00000000" ? "11111111" : "00000000";
  await textbox(second, "Code").fill(wrongCode);
  for (let tries = 1; tries <= 5; tries++) {
    await second.button("Sign in").click();
    await expect(alert).toContainText(tries < 5 ? "code is wrong" : "need a new code");
  }

  await second.button("Get a new link").click();
  await second.button("Send the link").click();
  await expect(textbox(second, "Code")).toHaveValue("");
  await expect(alert).toHaveCount(0);
  await expect.poll(() => smtp.mailsTo(email)).toHaveLength(2);
  await textbox(second, "Code").fill(smtp.mailsTo(email)[1].code);
  await second.button("Sign in").click();
  await textbox(second, "Password").fill("not the one");
  await second.button("Keep it and sign in").click();
  await expect(alert).toHaveText("That isn't this account's password.");
  await textbox(second, "Password").fill(PASSWORD);
  await second.button("Keep it and sign in").click();
  await expect(heading(second, "Contacts")).toBeVisible();

  const headers = { authorization: `Bearer ${phone.session.token}` };
  await expect(await phone.page.request.get("/sync", { headers })).toBeOK();
});

test("a changed password signs another phone out, and a deleted account is cleared from it", async ({
  page,
  phone,
  newPhone,
  faults
}) => {
  faults.allow(/40[13]/);
  await phone.open("/settings/account", { records: { templates: [aTemplate("Invite", "Hi")] } });
  const { id, email } = phone.session.user;
  const second = await newPhone();
  const storedOn = (one) =>
    one.page.evaluate((id) => Object.keys(localStorage).filter((key) => key.includes(id)), id);
  await second.open("/sign-in", { signedIn: false });
  await signInWithPassword(second, email);
  await second.tab("Templates").click();
  await expect(second.button("Use Invite")).toBeVisible();

  await phone.button("Set or change password").click();
  await textbox(phone, "Current password").fill("not the one");
  await textbox(phone, "New password").fill(NEW_PASSWORD);
  await phone.button("Save password").click();
  await expect(page.getByRole("alert")).toHaveText("That isn't your current password.");
  await phone.expectAccessible();
  await textbox(phone, "Current password").fill(PASSWORD);
  await phone.button("Save password").click();
  await expect(heading(phone, "Account")).toBeVisible();

  await second.foreground();
  await expect(second.page.getByRole("alert")).toContainText("Nothing is lost");
  expect(await storedOn(second)).not.toEqual([]);
  await signInWithPassword(second, email, NEW_PASSWORD);
  await expect(heading(second, "Contacts")).toBeVisible();

  await phone.button("Delete account").click();
  await phone.button("Delete it for good").click();
  await expect(heading(phone, "Sign in")).toBeVisible();
  await second.foreground();
  await expect(second.page.getByRole("alert")).toContainText(`${email} was deleted`);
  expect([await storedOn(phone), await storedOn(second)]).toEqual([[], []]);
});

test("a mailed code resets the password and signs other phones out", async ({
  phone,
  newPhone,
  smtp,
  faults
}) => {
  faults.allow(/40[01]/);
  await phone.open("/contacts");
  const second = await newPhone();
  await second.open("/sign-in", { signedIn: false });
  await second.page.getByRole("button", { name: "Forgot" }).click();
  await textbox(second, "Email").fill(phone.session.user.email);
  await second.button("Send the link").click();

  const { code } = await mailTo(smtp, phone.session);
  await textbox(second, "Code").fill(code === "00000000" ? "11111111" : "00000000");
  await textbox(second, "New password").fill(NEW_PASSWORD);
  await second.button("Save password").click();
  await expect(second.page.getByRole("alert")).toContainText(/code/i);
  await second.expectAccessible();
  await textbox(second, "Code").fill(code.replace(/\d{4}/, "$& "));
  await second.button("Save password").click();
  await expect(heading(second, "Contacts")).toBeVisible();

  await phone.foreground();
  await signInWithPassword(phone, phone.session.user.email, NEW_PASSWORD);
  await expect(heading(phone, "Contacts")).toBeVisible();
});

test.describe("in a phone's browser", () => {
  test.use({ isMobile: true, hasTouch: true });

  test("a link offers the app, and asks before switching accounts", async ({
    page,
    phone,
    smtp,
    baseURL
  }) => {
    const other = await createAccount(baseURL, { templates: [aTemplate("Theirs", "Hello")] });
    await phone.open("/contacts");
    await page.request.post("/auth/reset", { data: { email: other.user.email } });
    const { link, token } = await mailTo(smtp, other);
    await page.goto(link);

    // No app is installed here, so the address is noted and not followed.
    await page.evaluate(() =>
      navigation.addEventListener("navigate", (event) => {
        if (!event.destination.url.startsWith("grouptexting:")) return;
        window.handedOver = event.destination.url;
        event.preventDefault();
      })
    );
    await phone.button("Open in the app").click();
    expect(await page.evaluate(() => window.handedOver)).toBe(
      `grouptexting://sign-in/reset?token=${token}`
    );

    await textbox(phone, "New password").fill(NEW_PASSWORD);
    await phone.button("Save password").click();
    const question = page.getByRole("dialog", { name: "Switch accounts?" });
    for (const { user } of [other, phone.session]) await expect(question).toContainText(user.email);
    await phone.expectAccessible();
    await phone.button("Switch accounts").click();
    await phone.tab("Templates").click();
    await expect(phone.button("Use Theirs")).toBeVisible();
  });
});
