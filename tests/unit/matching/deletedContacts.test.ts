import { describe, expect, test, vi } from "vitest";
import { aTag, DAY } from "../../support/builders";
import { anAccount, LANDLINE, person, withFirstTagged } from "./account";

const ana = person(7, "Ana", "+12025550101");
const other = person(8, "Other", "+12025550102");
const ANAS_LINK = "Buyers 7|+12025550101";

async function withAnaRemoved() {
  const { account, phone } = await withFirstTagged(ana, other);
  phone.setContacts([other]);
  await phone.sync();
  return { account, phone };
}

describe("a deleted contact's tags", () => {
  test("leave the view at once, and are deleted at the next sync", async () => {
    const { account, phone } = await withFirstTagged(ana, other);
    phone.setContacts([other]);
    expect(phone.shown()).toEqual({});
    expect(phone.records.live("contactTags")).toHaveLength(1);
    expect(phone.wantsSync).toBe(true);
    await phone.sync();
    expect(await account.links()).toEqual([]);
    expect(phone.wantsSync).toBe(false);
  });

  test.each([
    ["the book reads as empty", [], {}],
    ["access is limited", [other], { access: "limited" }],
    ["access is revoked", [], { access: "denied" }],
    ["the last read failed", [other], { status: "failed" }],
    ["the book is being read", [other], { status: "loading" }]
  ])("stay while %s", async (_, contacts, state) => {
    const { account, phone } = await withFirstTagged(ana, other);
    phone.setContacts(contacts, state);
    await phone.sync();
    expect(await account.links()).toEqual([ANAS_LINK]);
  });

  test("are never deleted by a phone that never had the contact", async () => {
    const { account } = await withFirstTagged(ana, other);
    await (await account.phoneWith([other])).sync();
    expect(await account.links()).toEqual([ANAS_LINK]);
  });

  test("stay when the contact may be one of two with that number", async () => {
    const { account, phone } = await withFirstTagged(ana);
    phone.setContacts([person(1, "Annie", "+12025550101"), person(2, "Bob", "+12025550101")]);
    await phone.sync();
    expect(await account.links()).toEqual([ANAS_LINK]);
  });

  test("include those under an earlier number", async () => {
    const { account, phone } = await withFirstTagged(ana, other);
    phone.setContacts([person(7, "Ana", LANDLINE), other]);
    await phone.sync();
    phone.setContacts([other]);
    await phone.sync();
    expect(await account.links()).toEqual([]);
  });

  test("do not pass to someone who shared their number, even before a sync", async () => {
    const bob = person(9, "Bob", "+12025550101");
    const { phone } = await withFirstTagged(ana);
    phone.setContacts([ana, bob]);
    await phone.restart([bob]);
    expect(phone.shown()).toEqual({});
  });

  test("do not pass to a namesake, when neither has a number", async () => {
    const { phone } = await withFirstTagged(person(2, "Sam"), person(1, "Sam"));
    await phone.restart();
    expect(phone.shown()).toEqual({ 2: ["Buyers"] });
    phone.setContacts([person(1, "Sam")]);
    expect(phone.shown()).toEqual({});
  });
});

describe("when many go at once", () => {
  const crowd = Array.from({ length: 8 }, (_, at) => person(at, `P${at}`, `+1202555011${at}`));

  async function afterLosing(count) {
    const account = await anAccount();
    const phone = await account.phoneWith(crowd);
    phone.tag([...crowd.keys()], "Buyers", "Gym");
    phone.setContacts(crowd.slice(count));
    await phone.sync();
    return { account, phone };
  }

  test("five lose their tags with no question", async () => {
    const { account, phone } = await afterLosing(5);
    expect(phone.state().missingCount).toBe(0);
    expect(await account.links()).toHaveLength(6);
  });

  test("six keep theirs until the user answers", async () => {
    const { account, phone } = await afterLosing(6);
    await phone.restart();
    await phone.sync();
    expect(phone.state().missingCount).toBe(6);
    expect(await account.links()).toHaveLength(16);
  });

  test("keeping them is for good, and the tags show when the contacts return", async () => {
    const { account, phone } = await afterLosing(6);
    phone.engine.answerMissing("keep", 6);
    await phone.restart(crowd.slice(3));
    await phone.sync();
    expect(phone.state()).toMatchObject({ missingCount: 0, unmatchedCount: 3 });
    expect(await account.links()).toHaveLength(16);
    expect(Object.keys(phone.shown())).toHaveLength(5);
  });

  test("removing them deletes the links of exactly the number asked about", async () => {
    const { account, phone } = await afterLosing(6);
    phone.setContacts(crowd.slice(7));
    phone.engine.answerMissing("remove", 6);
    expect(phone.state().missingCount).toBe(7);
    phone.engine.answerMissing("remove", 7);
    expect(phone.state().missingCount).toBe(0);
    await phone.sync();
    expect(await account.links()).toHaveLength(2);
  });

  test("the question goes if they come back", async () => {
    const { phone } = await afterLosing(6);
    phone.setContacts(crowd);
    expect(phone.state().missingCount).toBe(0);
  });
});

describe("a contact who returns", () => {
  test("within 30 days, under any id, gets back the tags that went with them", async () => {
    const { account, phone } = await withFirstTagged(ana, other);
    phone.tag(7, "Gym");
    phone.untag(7, "Gym");
    phone.setContacts([other]);
    await phone.sync();
    vi.advanceTimersByTime(29 * DAY);
    await phone.restart([{ ...ana, deviceContactId: "91" }, other]);
    expect(phone.wantsSync).toBe(true);
    await phone.sync();
    expect(phone.shown()).toEqual({ 91: ["Buyers"] });
    expect(await account.links()).toEqual([ANAS_LINK]);
  });

  test("later than that does not", async () => {
    const { account, phone } = await withAnaRemoved();
    vi.advanceTimersByTime(31 * DAY);
    phone.setContacts([ana, other]);
    await phone.sync();
    expect(await account.links()).toEqual([]);
  });

  test("does not get back a link that has changed since", async () => {
    const { account, phone } = await withAnaRemoved();
    const next = await account.phoneWith([ana]);
    next.tag(7, "Buyers");
    next.untag(7, "Buyers");
    await next.sync();
    phone.setContacts([ana, other]);
    await phone.sync();
    expect(await account.links()).toEqual([]);
  });

  test("is not mistaken for the number's next owner", async () => {
    const { phone } = await withAnaRemoved();
    phone.setContacts([person(9, "Next Owner", "+12025550101"), other]);
    await phone.sync();
    expect(phone.shown()).toEqual({});
  });

  test("keeps the restored tags, though a second phone still lacks them", async () => {
    const { account, phone } = await withFirstTagged(ana, other);
    const next = await account.phoneWith([ana, other]);
    for (const each of [phone, next]) {
      each.setContacts([other]);
      await each.sync();
    }
    phone.setContacts([ana, other]);
    for (const each of [phone, next, phone]) await each.sync();
    expect(await account.links()).toEqual([ANAS_LINK]);
  });

  test("only on another phone can be tagged there again", async () => {
    const { account, phone } = await withAnaRemoved();
    const next = await account.phoneWith([ana]);
    next.tag(7, "Buyers");
    for (const each of [next, phone]) await each.sync();
    expect(await account.links()).toEqual([ANAS_LINK]);
  });
});

describe("a link made while another phone deleted its tag", () => {
  async function withTagDeletedElsewhere() {
    const account = await anAccount();
    const first = await account.phoneWith([]);
    const second = await account.phoneWith([ana]);
    const undo = first.records.commit({ tags: [aTag("Buyers", { deleted: true })] });
    second.tag(7, "Buyers");
    for (const each of [first, second, first]) await each.sync();
    return { account, first, second, undo };
  }

  test("shows and counts nowhere, until the deletion is undone", async () => {
    const { first, second, undo } = await withTagDeletedElsewhere();
    expect(second.shown()).toEqual({});
    expect(first.state().unmatchedCount).toBe(0);
    first.records.commit(undo);
    for (const each of [first, second]) await each.sync();
    expect(second.shown()).toEqual({ 7: ["Buyers"] });
    expect(first.state().unmatchedCount).toBe(1);
  });

  test("stays when a week-old deletion, not yet pushed, loses to a later rename", async () => {
    const account = await anAccount();
    const away = await account.phoneWith([]);
    const second = await account.phoneWith([ana]);
    away.records.commit({ tags: [aTag("Buyers", { deleted: true })] });
    vi.advanceTimersByTime(8 * DAY);
    second.records.commit({ tags: [aTag("Buyers", { name: "Clients" })] });
    second.tag(7, "Buyers");
    await away.restart();
    for (const each of [second, away, second]) await each.sync();
    expect(second.shown()).toEqual({ 7: ["Clients"] });
  });

  test("is deleted after a week", async () => {
    const { account, second } = await withTagDeletedElsewhere();
    for (const left of [[ANAS_LINK], []]) {
      vi.advanceTimersByTime(4 * DAY);
      await second.restart();
      await second.sync();
      expect(await account.links()).toEqual(left);
    }
  });
});
