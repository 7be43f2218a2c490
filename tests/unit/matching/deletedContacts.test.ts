import { describe, expect, test, vi } from "vitest";
import { deleteTag, mergeTag } from "@/logic/tags/tagRemoval";
import { aLink, aTag, DAY, idOf } from "../../support/builders";
import { commitUndoably } from "../../support/undoable";
import { anAccount, LANDLINE, person, syncInTurn, withFirstTagged } from "./account";

const HERS = "+12025550101";
const ana = person(7, "Ana", HERS);
const other = person(8, "Other", "+12025550102");
const ANAS_LINK = `Buyers 7|${HERS}`;
const BUYER = ["Buyers"];
const crowdOf = (length) =>
  Array.from({ length }, (_, at) => person(`c${at}`, `P${at}`, `+1303555${1000 + at}`));

async function withAnaRemoved() {
  const { account, phone } = await withFirstTagged(ana, other);
  phone.setContacts([other]);
  await phone.sync();
  return { account, phone };
}

describe("a deleted contact's tags", () => {
  test("leave the view at once, and are parked at the next sync", async () => {
    const { account, phone } = await withFirstTagged(ana, other);
    phone.setContacts([person(7, "Ana", LANDLINE), other]);
    phone.setContacts([other]);
    expect([phone.shown(), phone.notFound(), phone.wantsSync]).toEqual([{}, [], true]);
    expect(phone.records.live("contactTags")).toHaveLength(1);
    await phone.sync();
    expect(await account.allLinks()).toMatchObject([{ deleted: true, parked: true }]);
    expect([phone.notFound(), phone.wantsSync]).toEqual([[], false]);
  });

  test.each([
    ["the book reads as empty", [], {}],
    ["access is limited", [other], { access: "limited" }],
    ["access is revoked", [], { access: "denied" }],
    ["the last read failed", [other], { status: "failed" }],
    ["the book is being read", [other], { status: "loading" }],
    ["someone has her number", [person(1, "Annie", HERS), other], {}],
    ["someone has her name", [person(1, "Ana", LANDLINE), other], {}]
  ])("stay while %s", async (_, contacts, state) => {
    const { account, phone } = await withFirstTagged(ana, other);
    phone.setContacts(contacts, state);
    await phone.sync();
    expect(await account.links()).toEqual([ANAS_LINK]);
  });

  test("stay when a read returns 2 of 3,001 contacts, of whom only she is tagged", async () => {
    const crowd = crowdOf(3000);
    const { account, phone } = await withFirstTagged(ana, ...crowd);
    await phone.restart(crowd.slice(0, 2));
    await phone.sync();
    phone.setContacts(crowd);
    await phone.sync();
    expect(await account.links()).toEqual([ANAS_LINK]);
  });

  test.each([
    [5, 3, 0],
    [6, 8, 6]
  ])(
    "when %i of 8 go at once, %i keep their links and %i are listed",
    async (gone, kept, listed) => {
      const crowd = crowdOf(8);
      const account = await anAccount();
      const phone = await account.phoneWith(crowd);
      phone.tag(
        crowd.map((one) => one.deviceContactId),
        "Buyers"
      );
      phone.setContacts(crowd.slice(gone));
      await phone.sync();
      expect([(await account.links()).length, phone.notFound().length]).toEqual([kept, listed]);
      phone.setContacts(crowd);
      expect(Object.keys(phone.shown())).toHaveLength(8);
    }
  );

  test("stay on a phone that still has her, when only a tablet deletes her", async () => {
    const { account, phone } = await withFirstTagged(ana, other);
    const tablet = await account.phoneWith([person(91, "Ana", HERS), other]);
    tablet.setContacts([other]);
    await syncInTurn(tablet, phone, tablet, tablet, phone);
    expect([phone.shown(), await account.links()]).toEqual([{ 7: BUYER }, [ANAS_LINK]]);
  });

  test("are listed on a phone that has her number under another name", async () => {
    const { account } = await withAnaRemoved();
    const next = await account.phoneWith([person(1, "Mom", HERS)]);
    expect([next.shown(), next.notFound()]).toEqual([{}, [{ numbers: [HERS], tags: BUYER }]]);
  });

  test("are never touched by a phone that only guessed at her", async () => {
    const { account } = await withFirstTagged(ana);
    const next = await account.phoneWith([person(1, "Bob", HERS), other]);
    next.setContacts([other]);
    await next.sync();
    expect(await account.links()).toEqual([ANAS_LINK]);
  });
});

describe("a contact who returns", () => {
  test("within 30 days, under any id, gets back the tags that went with them", async () => {
    const account = await anAccount();
    await account.api.push({ contactTags: [aLink("Buyers", ana)] });
    const phone = await account.phoneWith([ana, other]);
    phone.tag(7, "Gym");
    phone.untag(7, "Gym");
    phone.setContacts([other]);
    await phone.sync();
    expect(await account.links()).toEqual([]);
    vi.advanceTimersByTime(29 * DAY);
    await phone.restart([person(91, "Ana", HERS), other]);
    expect([phone.shown(), phone.wantsSync]).toEqual([{ 91: BUYER }, true]);
    await phone.sync();
    expect(await account.links()).toEqual([ANAS_LINK]);
  });

  test("is not mistaken for the number's next owner", async () => {
    const { phone } = await withAnaRemoved();
    phone.setContacts([person(9, "Next Owner", HERS), other]);
    await phone.sync();
    expect([phone.shown(), phone.notFound()]).toEqual([{}, []]);
  });
});

describe("while one phone is offline", () => {
  async function twoPhones() {
    const { account, phone } = await withFirstTagged(ana, other);
    const away = await account.phoneWith([person(91, "Ana", HERS), other]);
    const change = (rule, ...rest) => changeOn(phone, rule, "Buyers", ...rest);
    return { account, phone, away, change };
  }

  /** Gives its Undo. */
  function changeOn({ records, state }, rule, tag, ...rest) {
    const links = Array.from(records.entries("contactTags").values(), (one) => one.record);
    const undo = commitUndoably(records, rule(state().index.tree, links, idOf(tag), ...rest).edits);
    vi.advanceTimersByTime(1000);
    return undo;
  }

  test("a deleted tag that it merges another into returns, with that tag's people", async () => {
    const { phone, away } = await twoPhones();
    changeOn(phone, deleteTag, "Gym", "delete");
    changeOn(away, mergeTag, "Buyers", idOf("Gym"));
    await syncInTurn(phone, away, phone);
    expect([phone.shown(), away.shown()]).toEqual([{ 7: ["Gym"] }, { 91: ["Gym"] }]);

    changeOn(phone, deleteTag, "Gym", "delete");
    await syncInTurn(phone, away, phone);
    expect([phone.shown(), away.shown()]).toEqual([{}, {}]);
  });

  test("a link that it makes to a merged tag returns with that tag's deleted target", async () => {
    const { phone, away, change } = await twoPhones();
    away.tag(8, "Buyers");
    change(mergeTag, idOf("Gym"));
    const undo = changeOn(phone, deleteTag, "Gym", "delete");
    await syncInTurn(phone, away, phone);
    undo();
    await syncInTurn(phone, away);
    expect(away.shown()).toEqual({ 91: ["Gym"], 8: ["Gym"] });
  });

  test("a link that it makes to a tag merged meanwhile moves to the target", async () => {
    const { account, phone, away, change } = await twoPhones();
    change(mergeTag, idOf("Gym"));
    away.tag(8, "Buyers");
    await syncInTurn(phone, away, phone);
    expect(phone.shown()).toEqual({ 7: ["Gym"], 8: ["Gym"] });
    expect(await account.links()).toEqual([`Gym 7|${HERS}`, "Gym 8|+12025550102"]);
  });

  test("a link that it makes stays put when its later rename beats the merge", async () => {
    const { phone, away, change } = await twoPhones();
    change(mergeTag, idOf("Gym"));
    away.records.commit({ tags: [aTag("Buyers", { name: "Clients" })] });
    away.tag(8, "Buyers");
    await syncInTurn(away, phone, away);
    expect([phone.shown()[8], away.shown()[8]]).toEqual([["Clients"], ["Clients"]]);
  });

  test("such a link counts for the target, and comes off with it, before it is moved", async () => {
    const { phone, change } = await twoPhones();
    change(mergeTag, idOf("Gym"));
    phone.records.commit({ contactTags: [aLink("Buyers", other)] });
    expect(phone.shown()[8]).toEqual(["Gym"]);
    phone.untag(8, "Gym");
    await phone.sync();
    expect(phone.shown()).toEqual({ 7: ["Gym"] });
  });

  test("a deleted tag that it renames returns with its people, a late one too", async () => {
    const { account, phone, away, change } = await twoPhones();
    const late = await account.phoneWith([other]);
    change(deleteTag, "delete");
    late.tag(8, "Buyers");
    await syncInTurn(phone, late, phone);
    expect([phone.shown(), phone.notFound(), await account.links()]).toEqual([{}, [], []]);

    away.records.commit({ tags: [aTag("Buyers", { name: "Clients" })] });
    await syncInTurn(away, phone);
    for (const each of [phone, away])
      expect(Object.values(each.shown())).toEqual([["Clients"], ["Clients"]]);
    expect(await account.links()).toHaveLength(2);
  });
});
