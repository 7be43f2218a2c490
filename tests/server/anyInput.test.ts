import fc from "fast-check";
import { beforeAll, expect, test } from "vitest";
import { RECORD_KINDS } from "@protocol/records";
import { startSession } from "../../server/src/accounts/sessions";
import { aCategory, aContact, aLink, aTag, aTemplate } from "../support/builders";
import { clientOf, signUp } from "./support/client";
import { databaseOf, serverForFile } from "./support/servers";

const server = serverForFile(() => ({ TRUSTED_PROXIES: "1" }));
const RUNS = { seed: 15, numRuns: 40 };

const awkward = fc.constantFrom(
  ..."\0\r\n\u200b\u202e\ufeff\u0301%_'\"\\<İ",
  "\ud83d",
  "\udc00",
  "👩‍👧"
);
const anyText = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.string({ unit: awkward }),
  fc.constantFrom(
    "__proto__",
    "constructor",
    "0000-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59.999Z"
  )
);
const anyJson = fc.oneof(anyText, fc.jsonValue({ stringUnit: "binary", maxDepth: 3 }));

/** A valid value with one field spoiled or added, which gets further than pure noise does. */
const spoiled = (valid, extraFields = []) =>
  fc
    .tuple(fc.constantFrom(...Object.keys(valid), ...extraFields, "__proto__"), anyJson)
    .map(([field, value]) => ({ ...valid, [field]: value }));

const noise = fc.oneof(
  anyJson.map((value) => JSON.stringify(value)),
  anyText,
  fc.uint8Array()
);
const asPathPart = (text) => encodeURIComponent(text.toWellFormed());

let account;
beforeAll(async () => void (account = await signUp(server.url)));

async function expectCleanAnswer(method, path, body?, headers = {}) {
  const reply = await fetch(server.url + path, {
    method,
    body,
    headers: { authorization: `Bearer ${account.token}`, ...headers }
  });
  const text = await reply.text();
  expect(reply.status).toBeLessThan(500);
  if (!reply.ok && !path.startsWith("/delete-account")) {
    expect(JSON.parse(text).message).toMatch(/\w/);
  }
}

const email = "nobody@example.test";
const password = "a long password";

test.each([
  ["/auth/signup", { email: "taken", password }],
  ["/auth/signup", { email: "new@example.test", password: "short" }],
  ["/auth/login", { email, password }],
  ["/auth/magic-link", { email }],
  ["/auth/reset", { email }],
  ["/auth/magic-link/redeem", { token: "made-up", password, askFirst: true }],
  ["/auth/magic-link/redeem", { email, code: "12345678" }],
  ["/auth/reset/confirm", { token: "made-up", password }],
  ["/auth/reset/confirm", { email, code: "12345678", password }],
  ["/auth/password", { password, currentPassword: "wrong" }],
  ["/sync", { tags: [] }]
])("POST %s answers anything near %j cleanly", async (path, valid) => {
  const body = fc.oneof(
    noise,
    spoiled(valid).map((value) => JSON.stringify(value))
  );
  await fc.assert(
    fc.asyncProperty(body, (sent) => expectCleanAnswer("POST", path, sent)),
    RUNS
  );
});

test("addresses, queries, forms and headers are answered cleanly", async () => {
  const position = spoiled({ receipt: 1, key: "a", reset: false }).map((value) =>
    Buffer.from(JSON.stringify(value)).toString("base64url")
  );
  const header = fc.oneof(fc.string(), fc.ipV6());
  const property = fc.asyncProperty(anyText, position, header, async (text, page, value) => {
    const part = asPathPart(text);
    const headers = { "x-forwarded-for": value, "accept-encoding": value, origin: value };
    for (const path of [
      "/",
      "/%",
      "/auth/deleted/",
      "/health?",
      "/privacy?",
      "/sync?since=",
      "/sync?page="
    ]) {
      await expectCleanAnswer("GET", path + part, undefined, headers);
    }
    await expectCleanAnswer("GET", `/sync?page=${page}`);
    await expectCleanAnswer("GET", "/auth/account", undefined, {
      authorization: `Bearer ${value}`
    });
    await expectCleanAnswer("DELETE", "/account", text, { authorization: value });
    await expectCleanAnswer(
      "POST",
      "/delete-account",
      `understood=on&email=${part}&password=${part}`,
      headers
    );
  });
  await fc.assert(property, RUNS);
});

test("signing out takes any body", async () => {
  const db = await databaseOf(server);
  const property = fc.asyncProperty(noise, async (body) => {
    const { token } = await startSession(db, account);
    await expectCleanAnswer("POST", "/auth/logout", body, { authorization: `Bearer ${token}` });
  });
  await fc.assert(property, { ...RUNS, numRuns: 20 });
});

test("each spoiled record is refused, or is stored in a form that every phone can read", async () => {
  const stamp = { userId: "", updatedAt: "2026-01-01T00:00:00.000Z", deleted: false };
  const records = {
    doNotText: spoiled({ id: "+12025550101", ...stamp }),
    joins: spoiled({ id: "a.b", ...stamp }),
    tags: spoiled(aTag("Clients"), ["mergedInto"]),
    contactTags: spoiled(aLink("Clients", aContact("Ana", "+12025550101")), ["sole", "parked"]),
    categories: spoiled(aCategory("Events")),
    templates: spoiled(aTemplate("Invite", "Hello"))
  };
  const lists = RECORD_KINDS.map((kind) => [kind, fc.array(fc.oneof(records[kind], anyJson))]);
  const phone = clientOf(server.url, account.token);
  let since;
  const property = fc.asyncProperty(fc.record(Object.fromEntries(lists)), async (push) => {
    // Both calls check their replies with the app's own schemas.
    const { refused } = await phone.push(push);
    since = (await phone.pull(since)).lastSyncAt;
    expect(refused.filter(({ status }) => status !== 422)).toEqual([]);
  });
  await fc.assert(property, RUNS);
  const stored = await phone.pull();
  expect(RECORD_KINDS.filter((kind) => stored[kind].length === 0)).toEqual([]);
});
