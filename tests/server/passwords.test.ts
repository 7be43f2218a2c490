import { describe, expect, test } from "vitest";
import { hashPassword } from "../../server/src/accounts/passwords";
import { countTry } from "../../server/src/accounts/tryLimits";
import { createUser } from "../../server/src/accounts/users";
import { DAY, MINUTE } from "../../server/src/durations";
import { clientOf, logIn, newEmail, PASSWORD, signUp } from "./support/client";
import { databaseOf, passTime, serverForFile, serverForTest } from "./support/servers";

const server = serverForFile(() => ({ TRUSTED_PROXIES: "1" }));

describe("signing up and in", () => {
  test("an address is one account however it is typed, and so is an accented password", async () => {
    const ana = await signUp(server.url, "  Ana@Example.TEST ", "caf\u00e9 au lait");
    const { status, body } = await logIn(server.url, "ANA@example.test", "cafe\u0301 au lait");
    expect([status, body.user]).toEqual([200, { id: ana.id, email: "ana@example.test" }]);
    expect(body.token).not.toBe(ana.token);
  });

  test("of two sign-ups for one address at once, one is told that it is taken", async () => {
    const credentials = { email: newEmail(), password: PASSWORD };
    const attempt = () => clientOf(server.url).post("/auth/signup", credentials);
    const replies = await Promise.all([attempt(), attempt()]);
    expect(replies.map((reply) => reply.status).sort()).toEqual([201, 409]);
  });

  test("a wrong password and an unknown address get the same answer", async () => {
    const { email } = await signUp(server.url);
    const wrong = { status: 401, body: { message: "Wrong email or password" } };
    expect(await logIn(server.url, email, "short")).toMatchObject(wrong);
    expect(await logIn(server.url, newEmail())).toMatchObject(wrong);
  });

  test.each([
    [{ email: "ana", password: PASSWORD }, /email address/],
    [{ email: "a@example.test\r\nBcc: b@example.test", password: PASSWORD }, /email address/],
    [{ email: "sam@gmail", password: PASSWORD }, /ending/],
    [{ email: "sam@gmail.c", password: PASSWORD }, /ending/],
    [{ email: "sam.@gmail.com", password: PASSWORD }, /dot/],
    [{ email: "a@example.test", password: "1234567" }, /at least 8/],
    [{ email: "a@example.test", password: "x".repeat(257) }, /at most 256/],
    [{ email: "a@example.test" }, /Enter a password/],
    ["{not json", /must be JSON/],
    ["null", /expected object/]
  ])("bad sign-up %# is refused with its cause", async (body, cause) => {
    const reply = await clientOf(server.url).post("/auth/signup", body);
    expect([reply.status, reply.body.message]).toEqual([400, expect.stringMatching(cause)]);
  });

  test("an earlier account whose address would now be refused still signs in", async () => {
    await createUser(await databaseOf(server), "sam@gmail", await hashPassword(PASSWORD));
    expect((await logIn(server.url, "sam@gmail")).status).toBe(200);
  });

  test("neither passwords nor tokens are stored as they are", async () => {
    const { id, token } = await signUp(server.url);
    const db = await databaseOf(server);
    const row = await db
      .selectFrom("users")
      .innerJoin("sessions", "user_id", "id")
      .selectAll()
      .where("id", "=", id)
      .executeTakeFirstOrThrow();
    expect(row.password_hash).toMatch(/^scrypt\$32768\$8\$3\$/);
    expect(JSON.stringify(row)).not.toMatch(new RegExp(`${token}|${PASSWORD}`));
  });

  test("ten wrong passwords stop that network for a while, and not the owner's", async () => {
    const { email } = await signUp(server.url);
    const from = (address, password) =>
      logIn(server.url, email, password, { "x-forwarded-for": address });
    const guesses = await Promise.all(Array.from({ length: 12 }, () => from("192.0.2.1", "guess")));
    expect(guesses.filter((reply) => reply.status === 401)).toHaveLength(10);

    const refused = await from("192.0.2.1", PASSWORD);
    expect(refused.status).toBe(429);
    expect(Number(refused.headers.get("retry-after"))).toBeGreaterThan(800);
    expect((await from("192.0.2.2", PASSWORD)).status).toBe(200);
    passTime(15 * MINUTE);
    expect((await from("192.0.2.1", PASSWORD)).status).toBe(200);
  });
});

describe("sharing a network", () => {
  const CARRIER = { "x-forwarded-for": "192.0.2.7" };
  const strictServer = () => serverForTest({ TRUSTED_PROXIES: "1", AUTH_TRIES_PER_HOUR: "3" });

  test("correct sign-ins don't count, even when they all come at once", async () => {
    const { url } = await strictServer();
    const accounts = await Promise.all([signUp(url), signUp(url), signUp(url)]);
    const crowd = [...accounts, ...Array(11).fill(accounts[0])];
    const replies = await Promise.all(
      crowd.map(({ email }) => logIn(url, email, PASSWORD, CARRIER))
    );
    expect(replies.map((reply) => reply.status)).toEqual(crowd.map(() => 200));
    expect((await logIn(url, newEmail(), "guess", CARRIER)).status).toBe(401);
  });

  test("a neighbor's guesses are stopped, and someone who has signed in there is not", async () => {
    const { url } = await strictServer();
    const { email } = await signUp(url);
    await logIn(url, email, PASSWORD, CARRIER);
    const guesses = [];
    while (guesses.length < 4)
      guesses.push((await logIn(url, newEmail(), "guess", CARRIER)).status);
    expect(guesses).toEqual([401, 401, 401, 429]);
    expect((await logIn(url, email, "a slip", CARRIER)).status).toBe(401);
    expect((await logIn(url, email, PASSWORD, CARRIER)).status).toBe(200);
  });

  test("after a hundred guesses from all over, each network gets one try, which the owner needs", async () => {
    const { email } = await signUp(server.url);
    const db = await databaseOf(server);
    const allNetworks = { subject: ["password", email], windowMs: 60 * MINUTE };
    while (await countTry(db, allNetworks, 100));

    const guess = async () => (await logIn(server.url, email, "guess", CARRIER)).status;
    expect([await guess(), await guess()]).toEqual([401, 429]);
    expect(
      (await logIn(server.url, email, PASSWORD, { "x-forwarded-for": "192.0.2.8" })).status
    ).toBe(200);
  });
});

describe("changing a password", () => {
  test("takes the current one, and ends every other session", async () => {
    const phone = await signUp(server.url);
    const tablet = clientOf(server.url, (await logIn(server.url, phone.email)).body.token);
    const change = async (currentPassword) =>
      (await phone.post("/auth/password", { password: "a new password", currentPassword })).status;
    expect((await phone.send("GET", "/auth/account")).body).toEqual({ hasPassword: true });
    expect([await change(), await change("wrong"), await tablet.isSignedIn()]).toEqual([
      409,
      403,
      true
    ]);

    expect(await change(PASSWORD)).toBe(204);
    expect([await phone.isSignedIn(), await tablet.isSignedIn()]).toEqual([true, false]);
    expect((await logIn(server.url, phone.email)).status).toBe(401);
    expect((await logIn(server.url, phone.email, "a new password")).status).toBe(200);
  });

  test("a stolen session gets ten guesses at it", async () => {
    const thief = await signUp(server.url);
    const guess = () =>
      thief.post("/auth/password", { password: PASSWORD, currentPassword: "guess" });
    const replies = await Promise.all(Array.from({ length: 11 }, guess));
    expect(replies.map((reply) => reply.status).sort()).toEqual([...Array(10).fill(403), 429]);
  });
});

describe("sessions", () => {
  test.each([
    "GET /sync",
    "POST /sync",
    "GET /auth/account",
    "POST /auth/password",
    "POST /auth/logout",
    "DELETE /account"
  ])("%s needs a session", async (route) => {
    for (const token of [undefined, "made-up"]) {
      const reply = await clientOf(server.url, token).send(...route.split(" "));
      expect(reply).toMatchObject({ status: 401, body: { message: "Sign in to continue." } });
    }
  });

  test("a session lasts 90 days from its last use", async () => {
    const account = await signUp(server.url);
    for (const days of [89, 89]) {
      passTime(days * DAY);
      expect(await account.isSignedIn()).toBe(true);
    }
    passTime(90 * DAY);
    expect(await account.isSignedIn()).toBe(false);
  });

  test("signing out ends that session alone", async () => {
    const first = await signUp(server.url);
    const second = clientOf(server.url, (await logIn(server.url, first.email)).body.token);
    expect((await first.post("/auth/logout")).status).toBe(204);
    expect([await first.isSignedIn(), await second.isSignedIn()]).toEqual([false, true]);
  });
});
