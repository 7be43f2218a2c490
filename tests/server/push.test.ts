import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { emptyRecordLists } from "@protocol/records";
import { inPushBatches } from "@/logic/sync/pushing";
import { aCategory, aContact, aLink, aTag, aTemplate } from "../support/builders";
import { manyTags, namesOf, signUp } from "./support/client";
import { serverForFile, serverForTest } from "./support/servers";

const server = serverForFile();
const onDay = (day) => `2026-02-0${day}T00:00:00.000Z`;
const version = (name, updatedAt) => aTag("Clients", { name, updatedAt });

describe("merging", () => {
  test("every kind of record comes back as it was pushed, owned by the session's user", async () => {
    const account = await signUp(server.url);
    const lists = {
      tags: [aTag("Clients>'); drop table records; --")],
      contactTags: [
        aLink("Clients", aContact('Zoë "Z" \\ {1,2}', "+12025550101"), { nameHint: "ab12" })
      ],
      categories: [aCategory("👩‍👩‍👧 家族", { sortIndex: -(2 ** 31 - 1), deleted: true })],
      templates: [aTemplate("Hi", 'Hi {First Name},\n\t"$1" \\ \u2028 <b>?</b>')]
    };
    expect((await account.push(lists)).refused).toEqual([]);
    const pulled = await account.pull();
    for (const [kind, [record]] of Object.entries(lists)) {
      expect(pulled[kind]).toEqual([{ ...record, userId: account.id }]);
    }
  });

  test("the latest stamp wins, then the latest arrival, however pushes are batched", async () => {
    const account = await signUp(server.url);
    const batches = fc.array(
      fc.array(fc.integer({ min: 1, max: 4 }), { minLength: 1, maxLength: 4 }),
      {
        minLength: 1,
        maxLength: 4
      }
    );
    const property = fc.asyncProperty(batches, async (days) => {
      const id = randomUUID();
      let best;
      for (const [batch, stamps] of days.entries()) {
        const tags = stamps.map((day, at) => aTag(`${batch}.${at}`, { id, updatedAt: onDay(day) }));
        let someLost = false;
        for (const tag of tags) {
          if (best && tag.updatedAt < best.updatedAt) someLost = true;
          else best = tag;
        }
        const { current } = await account.push({ tags });
        expect(namesOf(current.tags)).toEqual(someLost ? [best.name] : []);
      }
      const { tags } = await account.pull();
      expect(namesOf(tags.filter((tag) => tag.id === id))).toEqual([best.name]);
    });
    await fc.assert(property, { seed: 4, numRuns: 30 });
  });

  test("a stamp a year ahead is lowered to the server's time, so later edits still win", async () => {
    const account = await signUp(server.url);
    const nextYear = new Date(Date.now() + 365 * 864e5).toISOString();
    const { current, serverTime } = await account.push({ tags: [version("Fast clock", nextYear)] });
    expect(current.tags).toMatchObject([{ name: "Fast clock", updatedAt: serverTime }]);

    await account.push({ tags: [version("Honest clock", new Date().toISOString())] });
    expect(namesOf((await account.pull()).tags)).toEqual(["Honest clock"]);
  });

  test("accounts that use the same ids never see or change each other's records", async () => {
    const [ana, bob] = await Promise.all([signUp(server.url), signUp(server.url)]);
    await ana.push({ tags: [version("Ana's", onDay(2))] });
    expect((await bob.pull()).tags).toEqual([]);

    for (const day of [1, 3]) {
      const claim = { ...version("Bob's", onDay(day)), userId: ana.id, deleted: true };
      expect((await bob.push({ tags: [claim] })).current.tags).toEqual([]);
    }
    expect((await ana.pull()).tags).toMatchObject([{ name: "Ana's", deleted: false }]);
    expect((await bob.pull()).tags).toMatchObject([{ name: "Bob's", userId: bob.id }]);
  });
});

describe("refusing", () => {
  test("each bad record is listed with its cause, and the rest are stored", async () => {
    const account = await signUp(server.url);
    const bad = [
      aTag("long", { name: "x".repeat(41) }),
      aTag("nul", { name: "a\0b" }),
      aTag("half an emoji", { name: "\ud83d" }),
      aTag("index", { sortIndex: 2 ** 31 }),
      aTag("stamp", { updatedAt: "yesterday" }),
      aTag("id", { id: "7" })
    ];
    const padded = aLink("Good", aContact(`7${" ".repeat(9000)}`), {
      contactKey: `7${" ".repeat(9000)}`
    });
    padded.id = `${padded.tagId}:${padded.contactKey}`;
    const { refused } = await account.push({
      tags: [...bad, null, aTag("Good")],
      contactTags: [padded]
    });

    expect(refused).toMatchObject([
      ...[...bad, { id: "" }].map(({ id }) => ({ kind: "tags", id, status: 422 })),
      { kind: "contactTags", id: padded.id, status: 413 }
    ]);
    expect(refused[0].message).toBe("A tag's name can have at most 40 characters.");
    expect(namesOf((await account.pull()).tags)).toEqual(["Good"]);
  });

  test("a push that is too long or misshapen is refused whole", async () => {
    const account = await signUp(server.url);
    const statusOf = async (body) => (await account.post("/sync", body)).status;
    expect(await statusOf({ tags: manyTags("Tag", 1000), categories: [aCategory("One")] })).toBe(
      413
    );
    expect(await statusOf({ tag: [aTag("Misspelled")] })).toBe(400);
    expect(await statusOf({ tags: aTag("Not a list") })).toBe(400);
    expect(await account.pull()).toMatchObject({ tags: [], categories: [] });
  });

  test.each(["🎉", "語", "\u0001", '["{\\'])(
    "the app's largest pushes of %j fit",
    async (letters) => {
      const account = await signUp(server.url);
      const body = letters.repeat(1600 / [...letters].length);
      const templates = Array.from({ length: 400 }, (_, index) => aTemplate(`T${index}`, body));
      for (const batch of inPushBatches({ ...emptyRecordLists(), templates })) {
        expect((await account.push(batch)).refused).toEqual([]);
      }
    }
  );

  test("a heap of brackets is refused unparsed, and a pile of accents as too long", async () => {
    const account = await signUp(server.url);
    const brackets = (depth) => `{"tags":${"[".repeat(depth)}${"]".repeat(depth)}}`;
    expect(await account.post("/sync", brackets(500_000))).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining("too many lists") }
    });
    const name = `a${"\u0301\u0316".repeat(80_000)}`;
    const { refused } = await account.push({ tags: [aTag("Pile", { name })] });
    expect(refused).toMatchObject([
      { status: 422, message: expect.stringContaining("at most 40") }
    ]);
  });

  test("a full account takes no new records, but still takes edits", async () => {
    const account = await signUp((await serverForTest({ RECORDS_PER_ACCOUNT: "2" })).url);
    const first = await account.push({ tags: [aTag("A"), aTag("A"), aTag("B"), aTag("C")] });
    expect(first.refused).toMatchObject([
      { id: aTag("C").id, status: 403, message: expect.stringContaining("full") }
    ]);
    const second = await account.push({ tags: [aTag("D"), aTag("A", { name: "Renamed" })] });
    expect(second.refused).toMatchObject([{ id: aTag("D").id }]);
    expect(namesOf((await account.pull()).tags)).toEqual(["B", "Renamed"]);
  });
});
