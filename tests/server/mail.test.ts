import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { afterAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { MINUTE } from "../../server/src/durations";
import { aTag } from "../support/builders";
import { startLocalSmtp } from "../support/localSmtp";
import { startTestServer } from "../support/testServer";
import { clientOf, logIn, newEmail, PASSWORD, signUp } from "./support/client";
import { catchErrorLog, passTime, serverForFile, serverForTest } from "./support/servers";

const smtp = await startLocalSmtp();
afterAll(smtp.stop);
const mailSettings = { SMTP_URL: smtp.url, PUBLIC_URL: "https://texts.example.test/" };
const server = serverForFile(() => mailSettings);

const redeem = (proof, url = server.url) => clientOf(url).post("/auth/magic-link/redeem", proof);
const confirm = (body) => clientOf(server.url).post("/auth/reset/confirm", body);
const otherCode = (code) => String((Number(code) + 1) % 1e8).padStart(8, "0");
const eventually = (check) => vi.waitUntil(check, { timeout: 20_000, interval: 10 });

async function askFor(route, email, client = clientOf(server.url)) {
  const before = smtp.mailsTo(email).length;
  expect((await client.post(`/auth/${route}`, { email })).status).toBe(202);
  return eventually(() => smtp.mailsTo(email)[before]);
}

describe("signing in by mail", () => {
  test("a link points to the public address, and works once even if opened twice at once", async () => {
    const { id, email } = await signUp(server.url);
    const proxied = clientOf(server.url, undefined, { "x-forwarded-host": "other.example.test" });
    const { link, from, token, code } = await askFor("magic-link", email, proxied);
    expect(link).toBe(`https://texts.example.test/sign-in/link#token=${token}`);
    expect(from).toBe("no-reply@texts.example.test");

    const replies = await Promise.all([redeem({ token }), redeem({ token })]);
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 400]);
    expect(replies.find((reply) => reply.status === 200).body.user).toEqual({ id, email });
    expect((await redeem({ email, code })).status).toBe(400);
  });

  test("the first proof of an address ends earlier sessions and the password; later ones don't", async () => {
    const squatter = await signUp(server.url);
    const { email } = squatter;
    await squatter.push({ tags: [aTag("Clients")] });
    expect((await squatter.post("/auth/password", { password: "a second one" })).status).toBe(409);

    const first = await redeem({ token: (await askFor("magic-link", email)).token });
    const owner = clientOf(server.url, first.body.token);
    expect(first.body.passwordCleared).toBe(true);
    expect(await squatter.isSignedIn()).toBe(false);
    expect((await logIn(server.url, email)).status).toBe(401);
    expect((await owner.pull()).tags).toHaveLength(1);
    expect((await owner.post("/auth/password", { password: "the owner's own" })).status).toBe(204);

    const second = await redeem({ token: (await askFor("magic-link", email)).token });
    expect(second.body.passwordCleared).toBe(false);
    expect(await owner.isSignedIn()).toBe(true);
    expect((await logIn(server.url, email, "the owner's own")).status).toBe(200);
  });

  test.each(["token", "code"])(
    "asked first, a %s keeps the password and the other phones if the password is given",
    async (way) => {
      const account = await signUp(server.url);
      const { email } = account;
      const { token, code } = await askFor("magic-link", email);
      const proof = { ...(way === "token" ? { token } : { email, code }), askFirst: true };

      for (let round = 0; round < 3; round++) {
        expect(await redeem(proof)).toMatchObject({
          status: 409,
          body: { reason: "passwordNeeded", message: expect.stringContaining(email) }
        });
        expect((await redeem({ ...proof, password: "a wrong one" })).status).toBe(403);
      }
      expect((await redeem({ ...proof, password: PASSWORD })).body.passwordCleared).toBe(false);
      expect(await account.isSignedIn()).toBe(true);

      const later = { token: (await askFor("magic-link", email)).token, askFirst: true };
      expect((await redeem(later)).body.passwordCleared).toBe(false);
      expect((await logIn(server.url, email)).status).toBe(200);
    }
  );

  test("the fifth wrong code says that a new one is needed, for an unknown address too", async () => {
    for (const email of [(await signUp(server.url)).email, newEmail()]) {
      const needsNew = async () =>
        /need a new code/.test((await redeem({ email, code: "00000000" })).body.message);
      const ask = () => clientOf(server.url).post("/auth/magic-link", { email });
      await ask();
      const answers = [];
      for (let tries = 0; tries < 6; tries++) answers.push(await needsNew());
      await ask();
      expect([...answers, await needsNew()]).toEqual([
        false,
        false,
        false,
        false,
        true,
        true,
        false
      ]);
    }
  });

  test("a neighbor who floods the network's allowance can't stop an address's first mail", async () => {
    const { url } = await serverForTest({ ...mailSettings, AUTH_TRIES_PER_HOUR: "2" });
    const { email } = await signUp(url);
    for (let mails = 0; mails < 3; mails++)
      await clientOf(url).post("/auth/magic-link", { email: newEmail() });
    const { token } = await askFor("magic-link", email, clientOf(url));
    expect((await clientOf(url).post("/auth/magic-link", { email })).status).toBe(429);
    expect((await redeem({ token }, url)).status).toBe(200);
  });

  test("a password sign-in under way when the address is proven leaves no session", async () => {
    const { email } = await signUp(server.url);
    const { token } = await askFor("magic-link", email);
    const [{ body }] = await Promise.all([logIn(server.url, email), redeem({ token })]);
    expect(await clientOf(server.url, body.token).isSignedIn()).toBe(false);
  });

  test("a code works on the fifth try, typed with spaces, and only for its own address", async () => {
    const [{ email }, other] = await Promise.all([signUp(server.url), signUp(server.url)]);
    const { code } = await askFor("magic-link", email);
    expect((await redeem({ email: other.email, code })).status).toBe(400);
    for (let tries = 0; tries < 4; tries++) await redeem({ email, code: otherCode(code) });
    const typed = { email: email.toUpperCase(), code: ` ${code.slice(0, 4)} ${code.slice(4)}` };
    expect((await redeem(typed)).status).toBe(200);
  });

  test("links and codes expire after 15 minutes", async () => {
    const { email } = await signUp(server.url);
    const { token, code } = await askFor("magic-link", email);
    passTime(15 * MINUTE);
    for (const proof of [{ token }, { email, code }]) {
      expect((await redeem(proof)).body.message).toMatch(/expired/);
    }
  });

  test("a stranger who uses up every limit leaves the owner a link that works", async () => {
    const { url } = await serverForTest({ ...mailSettings, AUTH_TRIES_PER_HOUR: "7" });
    const { email } = await signUp(url);
    const { token, code } = await askFor("magic-link", email, clientOf(url));
    for (let tries = 0; tries < 5; tries++) await redeem({ email, code: otherCode(code) }, url);
    expect((await redeem({ email, code }, url)).status).toBe(400);
    await redeem({ email, code }, url);
    expect((await redeem({ email, code }, url)).status).toBe(429);

    for (let mails = 1; mails < 5; mails++) await askFor("magic-link", email, clientOf(url));
    const sixth = await clientOf(url).post("/auth/magic-link", { email });
    expect([sixth.status, sixth.body.message]).toEqual([429, expect.stringMatching(/latest one/)]);
    expect((await redeem({ token }, url)).status).toBe(200);
    await askFor("magic-link", email, clientOf(url));
  });
});

describe("resetting a password", () => {
  test("the new password replaces the old, and other sessions end", async () => {
    const account = await signUp(server.url);
    const { link, token } = await askFor("reset", account.email);
    expect(link).toContain("/sign-in/reset#token=");
    expect((await redeem({ token })).status).toBe(400);
    expect((await confirm({ token, password: "short" })).body.message).toMatch(/at least 8/);

    const { body } = await confirm({ token, password: "a new password" });
    expect(await clientOf(server.url, body.token).isSignedIn()).toBe(true);
    expect(await account.isSignedIn()).toBe(false);
    expect((await logIn(server.url, account.email)).status).toBe(401);
    expect((await logIn(server.url, account.email, "a new password")).status).toBe(200);
    expect((await confirm({ token, password: "yet another" })).status).toBe(400);
  });

  test.each([
    [
      "reset",
      async ({ email }) =>
        confirm({ token: (await askFor("reset", email)).token, password: "a new password" })
    ],
    [
      "change",
      (account) =>
        account.post("/auth/password", { password: "a new password", currentPassword: PASSWORD })
    ]
  ])("a %s ends every earlier link and code", async (_, setPassword) => {
    const account = await signUp(server.url);
    const { email } = account;
    const [link, reset] = [await askFor("magic-link", email), await askFor("reset", email)];
    expect((await setPassword(account)).status).toBeLessThan(300);

    const password = "someone else's";
    const replies = [
      await redeem({ token: link.token }),
      await redeem({ email, code: link.code }),
      await confirm({ token: reset.token, password }),
      await confirm({ email, code: reset.code, password })
    ];
    expect(replies.map((reply) => reply.status)).toEqual([400, 400, 400, 400]);
  });

  test("a reset by code proves the address, so a later link keeps the password", async () => {
    const { email } = await signUp(server.url);
    const { code } = await askFor("reset", email);
    expect((await confirm({ email, code, password: "a new password" })).status).toBe(200);
    const { body } = await redeem({ token: (await askFor("magic-link", email)).token });
    expect(body.passwordCleared).toBe(false);
  });
});

describe("delivery", () => {
  test("an unknown address gets the same answer and no mail, and stopping waits for mail", async () => {
    const { url, stop } = await startTestServer(mailSettings);
    const addresses = [(await signUp(url)).email, newEmail()];
    const [known, unknown] = await Promise.all(
      addresses.map((email) => clientOf(url).post("/auth/reset", { email }))
    );
    await stop();
    expect([unknown.status, unknown.body]).toEqual([202, known.body]);
    expect(addresses.map((email) => smtp.mailsTo(email).length)).toEqual([1, 0]);
  });

  test("in development with no SMTP server, mail is a file that the console names", async () => {
    const log = vi.spyOn(console, "log").mockImplementation(() => {});
    onTestFinished(() => log.mockRestore());
    const { url, dataDir } = await serverForTest();
    await clientOf(url).post("/auth/magic-link", { email: (await signUp(url)).email });

    const [line] = await eventually(() => log.mock.calls[0]);
    const file = join(dataDir, "mail", readdirSync(join(dataDir, "mail"))[0]);
    expect(line).toContain(file);
    const [page, token] = /http\S+/.exec(readFileSync(file, "utf8"))[0].split("#token=");
    expect(page).toBe(`${url}/sign-in/link`);
    expect((await redeem({ token }, url)).status).toBe(200);
  });

  test("in production with no SMTP server, the mail routes say so", async () => {
    const { url } = await serverForTest({ NODE_ENV: "production" });
    for (const route of ["/auth/magic-link", "/auth/reset"]) {
      const { status, body } = await clientOf(url).post(route, { email: newEmail() });
      expect([status, body.message]).toEqual([503, expect.stringMatching(/not configured/)]);
    }
  });

  test("a temporary refusal is tried again", async () => {
    catchErrorLog();
    const { email } = await signUp(server.url);
    smtp.refusals.push(451);
    const { token } = await askFor("magic-link", email);
    expect([smtp.refusals, (await redeem({ token })).status]).toEqual([[], 200]);
  });

  test("a final refusal is not tried again, and failed mails don't use up the allowance", async () => {
    const log = catchErrorLog();
    const { url, stop } = await startTestServer(mailSettings);
    const { email } = await signUp(url);
    for (let failed = 1; failed <= 6; failed++) {
      smtp.refusals.push(550);
      expect((await clientOf(url).post("/auth/reset", { email })).status).toBe(202);
      await eventually(() => log.mock.calls.length === failed);
    }
    await askFor("reset", email, clientOf(url));
    await stop();
    expect(smtp.mailsTo(email)).toHaveLength(1);
  });

  test("an SMTP server that is down is logged, without the address", async () => {
    const log = catchErrorLog();
    const gone = await startLocalSmtp();
    const { url } = await serverForTest({ SMTP_URL: gone.url });
    const account = await signUp(url);
    await gone.stop();

    await account.post("/auth/reset", { email: account.email });
    const [line] = await eventually(() => log.mock.calls[0]);
    expect(line).toMatch(/^Sending an email failed: E/);
    expect(line).not.toContain(account.email);
  });
});
