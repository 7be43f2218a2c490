import Sqlite from "better-sqlite3";
import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { onPostgres } from "../../scripts/throwawayDatabase";
import { prepareSqliteFile } from "../../server/src/database/sqlite";
import { aTag, idOf } from "../support/builders";
import { clientOf, logIn, namesOf } from "./support/client";
import { emptyDatabase, passTime, serverForTest } from "./support/servers";

const DAY_AFTER_FIXTURE = Date.parse("2027-01-07T12:00:00Z");

test("a version 1 database opens whole, and takes new edits", async () => {
  // Later on, the fixture's soft delete would rightly be purged.
  passTime(DAY_AFTER_FIXTURE - Date.now());
  const env = await emptyDatabase();
  const dump = readFileSync("tests/fixtures/server-1.sql", "utf8");
  if (env.DATABASE_URL) await onPostgres(env.DATABASE_URL, dump);
  else new Sqlite(prepareSqliteFile(env.DATA_DIR)).exec(dump).close();

  const { url } = await serverForTest(env);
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
