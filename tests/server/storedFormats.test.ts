import Sqlite from "better-sqlite3";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { onPostgres } from "../../scripts/throwawayDatabase";
import { backUp, restore } from "../../server/src/database/backups";
import { prepareSqliteFile } from "../../server/src/database/sqlite";
import { readSettings } from "../../server/src/settings";
import { aTag, idOf } from "../support/builders";
import { startTestServer } from "../support/testServer";
import { clientOf, logIn, namesOf } from "./support/client";
import { emptyDatabase, passTime, serverForTest } from "./support/servers";

const DAY_AFTER_FIXTURE = Date.parse("2027-01-07T12:00:00Z");

async function loadFixture(version) {
  // Later on, the fixture's soft deletes would rightly be purged.
  passTime(DAY_AFTER_FIXTURE - Date.now());
  const env = await emptyDatabase();
  const dump = readFileSync(`tests/fixtures/server-${version}.sql`, "utf8");
  if (env.DATABASE_URL) await onPostgres(env.DATABASE_URL, dump);
  else new Sqlite(prepareSqliteFile(env.DATA_DIR)).exec(dump).close();
  return env;
}

const wasDeleted = async (url, id) =>
  (await clientOf(url).send("GET", `/auth/deleted/${id}`)).body.deleted;

test("a version 1 database opens whole, and takes new edits", async () => {
  const { url } = await serverForTest(await loadFixture(1));
  const { body } = await logIn(url, "rae@example.com", "correct horse battery");
  const phone = clientOf(url, body.token);
  const stored = await phone.pull();

  expect(namesOf(stored.tags)).toEqual(["Café 🎉", "Clients", "Cousins", "Family"]);
  expect(stored.contactTags.filter((link) => !link.deleted)).toHaveLength(3);
  expect(stored.contactTags.filter((link) => link.deleted)).toMatchObject([
    { tagId: idOf("Family"), contactKey: "3|+12025550103" }
  ]);
  expect(namesOf(stored.categories)).toEqual(["Events"]);
  expect(stored.templates).toMatchObject([
    { title: "Invite", body: "Hi {First Name},\nFriday?", categoryId: idOf("Events") }
  ]);

  await phone.push({ tags: [aTag("Clients", { name: "Buyers" })] });
  expect(namesOf((await phone.pull(stored.lastSyncAt)).tags)).toEqual(["Buyers"]);
  expect(namesOf((await phone.pull()).tags)).toEqual(["Buyers", "Café 🎉", "Cousins", "Family"]);
});

test("a version 2 database opens whole", async () => {
  const { url } = await serverForTest(await loadFixture(2));
  const { body } = await logIn(url, "rae@example.com", "correct horse battery");
  const stored = await clientOf(url, body.token).pull();

  expect(namesOf(stored.tags)).toEqual(["Buyers", "Clients"]);
  expect(stored.tags.find((tag) => tag.deleted).mergedInto).toBe(idOf("Clients"));
  expect(stored.contactTags.map(({ sole, parked }) => [sole, parked]).sort()).toEqual([
    [undefined, true],
    [true, undefined]
  ]);
  expect(stored.doNotText).toMatchObject([{ id: "+12025550199", deleted: false }]);
  expect([stored.joins.length, stored.categories.length, stored.templates.length]).toEqual([
    1, 1, 1
  ]);
  expect([
    await wasDeleted(url, "92be2a8e-14f8-4f8e-b3cd-9d93601d9203"),
    await wasDeleted(url, body.user.id)
  ]).toEqual([true, false]);
});

test("restoring a version 1 backup brings back an account that was deleted since", async () => {
  const env = await loadFixture(1);
  const settings = readSettings(env);
  const file = join(env.DATA_DIR, "version-1.backup");
  backUp(settings, file);
  const signIn = async (url) => (await logIn(url, "rae@example.com", "correct horse battery")).body;

  const upgraded = await startTestServer(env);
  await clientOf(upgraded.url, (await signIn(upgraded.url)).token).send("DELETE", "/account");
  await upgraded.stop();
  await restore(settings, file);

  const { url } = await serverForTest(env);
  const { token, user } = await signIn(url);
  expect(await wasDeleted(url, user.id)).toBe(false);
  expect((await clientOf(url, token).pull()).tags).toHaveLength(4);
});
