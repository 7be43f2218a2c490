import { createHash } from "node:crypto";
import { once } from "node:events";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { afterAll, describe, expect, test } from "vitest";
import { readSettings } from "../../server/src/settings";
import { clientOf, manyTags, newEmail, signUp } from "./support/client";
import { serverForFile, serverForTest } from "./support/servers";

const THEME_SCRIPT = "document.title = 'themed'";
const PAGE = `<html><script>${THEME_SCRIPT}</script><script src="/_expo/app.js"></script></html>`;
const folder = mkdtempSync(join(tmpdir(), "group-texting-web-"));
const files = {
  "web/index.html": PAGE,
  "web/_expo/app.js": "run();".repeat(1000),
  "web/assets/video.mp4": "0123456789",
  "outside.txt": "not for serving"
};
for (const [path, content] of Object.entries(files)) {
  mkdirSync(dirname(join(folder, path)), { recursive: true });
  writeFileSync(join(folder, path), content);
}
afterAll(() => rmSync(folder, { recursive: true }));

const DEV_APP = "http://127.0.0.1:8081";
const server = serverForFile(() => ({ WEB_DIR: join(folder, "web"), CORS_ORIGINS: DEV_APP }));
const get = (path, headers = {}) => fetch(server.url + path, { headers });

describe("the browser build", () => {
  test.each(["/", "/sign-in/link", "/contact/ana.diaz"])("%s gets the app's page", async (path) => {
    const reply = await get(path, { accept: "text/html" });
    const digest = createHash("sha256").update(THEME_SCRIPT).digest("base64");
    expect(await reply.text()).toBe(PAGE);
    expect(Object.fromEntries(reply.headers)).toMatchObject({
      "cache-control": "no-cache",
      "x-content-type-options": "nosniff",
      "x-frame-options": "DENY",
      "content-security-policy": expect.stringContaining(`script-src 'self' 'sha256-${digest}';`)
    });
  });

  test("scripts are compressed and cached, and videos can be read in ranges", async () => {
    const script = await get("/_expo/app.js");
    expect(script.headers.get("content-encoding")).toBe("gzip");
    expect(script.headers.get("cache-control")).toContain("immutable");
    expect(await script.text()).toBe(files["web/_expo/app.js"]);
    const video = await get("/assets/video.mp4", { range: "bytes=2-4" });
    expect([video.status, await video.text()]).toEqual([206, "234"]);
  });

  test.each(["/_expo/old.js", "/favicon.png", "/auth/login", "/..%2foutside.txt", "/%00.js"])(
    "%s is not found",
    async (path) => {
      const reply = await get(path);
      expect([reply.status, await reply.json()]).toEqual([404, { message: expect.any(String) }]);
      expect(reply.headers.get("cache-control")).not.toContain("immutable");
    }
  );
});

describe("the API", () => {
  test("is healthy, and its replies are compressed and never cached", async () => {
    expect(await (await get("/health")).json()).toEqual({ status: "ok" });
    const account = await signUp(server.url);
    await account.push({ tags: manyTags("Tag", 50) });
    const { headers, body } = await account.send("GET", "/sync");
    expect(body.tags).toHaveLength(50);
    expect(headers.get("content-encoding")).toBe("gzip");
    expect(headers.get("cache-control")).toBe("no-store");
    const plain = clientOf(server.url, account.token, { "accept-encoding": "identity" });
    expect((await plain.send("GET", "/sync")).headers.get("content-encoding")).toBeNull();
  });

  test("lets a browser call it from the listed origins alone, and read its refusals", async () => {
    const allowed = async (origin, method) => {
      const headers = { origin, "access-control-request-headers": "authorization" };
      const reply = await fetch(`${server.url}/sync`, { method, headers });
      return reply.headers.get("access-control-allow-origin");
    };
    for (const method of ["OPTIONS", "GET"]) {
      expect(await allowed(DEV_APP, method)).toBe(DEV_APP);
      expect(await allowed("https://other.example.test", method)).toBeNull();
    }
  });

  test.each([
    ["/sync", { "content-length": 2 ** 20 + 1 }],
    ["/auth/login", { "transfer-encoding": "chunked" }]
  ])("answers 413 on %s before an oversized body has all arrived", async (path, headers) => {
    const authorization = `Bearer ${(await signUp(server.url)).token}`;
    const upload = request(server.url + path, {
      method: "POST",
      headers: { ...headers, authorization }
    });
    upload.write("x".repeat(20_000));
    const [reply] = await once(upload, "response");
    upload.destroy();
    expect(reply.statusCode).toBe(413);
  });

  test("slows an account that calls too often, and no other", async () => {
    const { url } = await serverForTest({ REQUESTS_PER_MINUTE: "2" });
    const [busy, calm] = await Promise.all([signUp(url), signUp(url)]);
    await Promise.all([busy.pull(), busy.pull()]);
    const { status, headers } = await busy.send("GET", "/sync");
    expect([status, Number(headers.get("retry-after")) > 0]).toEqual([429, true]);
    expect((await calm.send("GET", "/sync")).status).toBe(200);
  });

  test.each([
    ["0", ["192.0.2.1", "192.0.2.2"], [400, 429]],
    ["1", ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.2"], [400, 400, 429]],
    ["1", ["fe80::1%a:b:c:d:e:f:g:h", "fe80::2"], [400, 429]],
    ["1", ["2001:db8::1", "2001:db8:0:1::1", "2001:DB8:0:0:5::2"], [400, 400, 429]]
  ])("behind %s trusted proxies, tries from %j get %j", async (proxies, forwarded, expected) => {
    const { url } = await serverForTest({ TRUSTED_PROXIES: proxies, AUTH_TRIES_PER_HOUR: "1" });
    const statuses = [];
    for (const hops of forwarded) {
      const client = clientOf(url, undefined, { "x-forwarded-for": hops });
      const guess = { email: newEmail(), code: "12345678" };
      statuses.push((await client.post("/auth/magic-link/redeem", guess)).status);
    }
    expect(statuses).toEqual(expected);
  });
});

describe("settings", () => {
  test("with none given, the server keeps to loopback and trusts no proxy", () => {
    expect(readSettings({ HOST: "" })).toMatchObject({ HOST: "127.0.0.1", TRUSTED_PROXIES: 0 });
  });

  test.each([
    [{ PORT: "eighty" }, "PORT"],
    [{ PUBLIC_URL: "texts.example.test" }, "PUBLIC_URL"],
    [{ DATABASE_URL: "mysql://db.example.test" }, "DATABASE_URL"],
    [{ NODE_ENV: "production", SMTP_URL: "smtp://mail.example.test" }, "PUBLIC_URL"]
  ])("%j is refused, naming %s", (env, name) => {
    expect(() => readSettings(env)).toThrow(new RegExp(`^${name}: `));
  });
});
