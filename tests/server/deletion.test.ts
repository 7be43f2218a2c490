import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { purge } from "../../server/src/database/purge";
import { aTag } from "../support/builders";
import { clientOf, logIn, manyTags, PASSWORD, signUp } from "./support/client";
import { databaseOf, serverForFile } from "./support/servers";

const server = serverForFile(() => ({
  OPERATOR_NAME: "Rae & Co <Realty>",
  OPERATOR_ADDRESS: "privacy@example.test"
}));

const askAbout = async (id) => (await clientOf(server.url).send("GET", `/auth/deleted/${id}`)).body;

async function countRows(db, id, table, column = "user_id") {
  const count = db.selectFrom(table).select(db.fn.countAll().as("rows")).where(column, "=", id);
  return (await count.executeTakeFirstOrThrow()).rows;
}

describe("deleting an account", () => {
  test("removes all of it and nothing of another's, and its phones can learn of it", async () => {
    const [leaving, staying] = await Promise.all([signUp(server.url), signUp(server.url)]);
    for (const account of [leaving, staying]) await account.push({ tags: [aTag("Clients")] });

    expect((await leaving.send("DELETE", "/account")).status).toBe(204);
    const db = await databaseOf(server);
    for (const [table, column] of [["records"], ["sessions"], ["users", "id"]]) {
      expect(await countRows(db, leaving.id, table, column)).toBe(0);
    }
    expect((await staying.pull()).tags).toHaveLength(1);
    expect((await signUp(server.url, leaving.email)).id).not.toBe(leaving.id);

    expect(await askAbout(leaving.id)).toEqual({ id: leaving.id, deleted: true });
    for (const id of [staying.id, randomUUID()]) expect((await askAbout(id)).deleted).toBe(false);
  });

  test("a large one is closed at once, and others are served while its records go", async () => {
    const [leaving, staying] = await Promise.all([signUp(server.url), signUp(server.url)]);
    for (let batch = 0; batch < 15; batch++)
      await leaving.push({ tags: manyTags(`${batch}.`, 1000) });
    const db = await databaseOf(server);

    let isDone = false;
    const deleting = leaving.send("DELETE", "/account").finally(() => (isDone = true));
    const leftAfterOthersPush = [];
    while (!isDone) {
      await staying.push({ tags: [aTag("Clients")] });
      const left = await countRows(db, leaving.id, "records");
      if (left < 15_000) expect(await leaving.isSignedIn()).toBe(false);
      leftAfterOthersPush.push(left);
    }
    expect((await deleting).status).toBe(204);
    expect(leftAfterOthersPush.some((left) => left > 0 && left < 15_000)).toBe(true);
    expect(await countRows(db, leaving.id, "records")).toBe(0);
  });

  test("the purge finishes a deletion that was cut short", async () => {
    const account = await signUp(server.url);
    await account.push({ tags: [aTag("Clients")] });
    const db = await databaseOf(server);
    await db.insertInto("deleted_accounts").values({ id: account.id }).execute();

    await purge(db, Date.now());
    expect(await countRows(db, account.id, "records")).toBe(0);
    expect(await countRows(db, account.id, "users", "id")).toBe(0);
  });
});

describe("the pages that stores ask for", () => {
  test.each(["/privacy", "/delete-account"])("%s names the operator, as text", async (path) => {
    const reply = await fetch(server.url + path);
    expect(reply.headers.get("content-type")).toContain("text/html");
    expect(await reply.text()).toMatch(/Rae &amp; Co &lt;Realty&gt;[^]*privacy@example\.test/);
  });

  test("the form deletes an account only with its password and a checked box", async () => {
    const { id, email } = await signUp(server.url);
    async function submit(fields) {
      const body = new URLSearchParams({ email, password: PASSWORD, understood: "on", ...fields });
      const reply = await fetch(`${server.url}/delete-account`, { method: "POST", body });
      return reply.text();
    }
    expect(await submit({ understood: "" })).toContain("Check the box");
    expect(await submit({ password: "wrong" })).toContain("Wrong email or password");
    expect(await submit({ email: '"><script>' })).not.toContain("<script>");
    expect((await logIn(server.url, email)).status).toBe(200);

    expect(await submit({})).toContain("Your account is deleted");
    expect((await askAbout(id)).deleted).toBe(true);
  });
});
