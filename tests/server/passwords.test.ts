import { describe, expect, test } from "vitest";
import { DAY, MINUTE } from "../../server/src/durations";
import { aTag } from "../support/builders";
import { clientOf, logIn, newEmail, PASSWORD, signUp } from "./support/client";
import { databaseOf, passTime, serverForFile } from "./support/servers";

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
    [{ email: "a@example.test", password: "1234567" }, /at least 8/],
    [{ email: "a@example.test", password: "x".repeat(257) }, /at most 256/],
    [{ email: "a@example.test" }, /Enter a password/],
    ["{not json", /must be JSON/],
    ["null", /expected object/]
  ])("bad sign-up %# is refused with its cause", async (body, cause) => {
    const reply = await clientOf(server.url).post("/auth/signup", body);
    expect([reply.status, reply.body.message]).toEqual([400, expect.stringMatching(cause)]);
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

describe("sessions", () => {
  test.each([
    "GET /sync",
    "POST /sync",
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

  test("deleting an account removes all of it, and nothing of another's", async () => {
    const [leaving, staying] = await Promise.all([signUp(server.url), signUp(server.url)]);
    for (const account of [leaving, staying]) await account.push({ tags: [aTag("Clients")] });

    expect((await leaving.send("DELETE", "/account")).status).toBe(204);
    const db = await databaseOf(server);
    for (const table of ["records", "sessions"]) {
      const rows = db.selectFrom(table).selectAll().where("user_id", "=", leaving.id);
      expect(await rows.execute()).toEqual([]);
    }
    expect((await staying.pull()).tags).toHaveLength(1);
    expect((await signUp(server.url, leaving.email)).id).not.toBe(leaving.id);
  });
});
