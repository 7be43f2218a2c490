import { describe, expect, test } from "vitest";
import { aLink, idOf } from "../../support/builders";
import { anAccount, LANDLINE, person, syncInTurn, withFirstTagged } from "./account";

const OLD = "+12025550101";
const NEW = "+12025550102";
const IOS_ID = `${idOf("Ana")}:ABPerson`;
const BUYER = ["Buyers"];

describe("an edited number", () => {
  test("keeps its tags, offline and across a restart, and no link is rewritten", async () => {
    const { account, phone } = await withFirstTagged(person(7, "Ana", OLD));
    const links = await account.allLinks();
    await phone.restart([person(7, "Ana", NEW)]);
    await phone.restart();
    expect([phone.shown(), phone.notFound()]).toEqual([{ 7: BUYER }, []]);
    await phone.sync();
    expect(await account.allLinks()).toEqual(links);
    expect(await account.allJoins()).toHaveLength(1);
  });

  test("matches on phones with either number, but not the old number's next owner", async () => {
    const { account, phone } = await withFirstTagged(person(7, "Ana", OLD));
    const stale = await account.phoneWith([person(91, "Ana", OLD)]);
    phone.setContacts([person(7, "Ana", NEW), person(8, "Next Owner", OLD)]);
    await syncInTurn(phone, stale);
    const fresh = await account.phoneWith([person(1, "Ana", NEW), person(2, "Next Owner", OLD)]);
    expect([phone, stale, fresh].map((each) => each.shown())).toEqual([
      { 7: BUYER },
      { 91: BUYER },
      { 1: BUYER }
    ]);
  });

  test("is untagged and tagged by a phone that still has the old number", async () => {
    const { account, phone } = await withFirstTagged(person(7, "Ana", OLD));
    const stale = await account.phoneWith([person(91, "Ana", OLD)]);
    phone.setContacts([person(7, "Ana", NEW)]);
    await phone.sync();
    stale.change(91, { add: ["Gym"], remove: ["Buyers"] });
    await syncInTurn(stale, phone, stale);
    expect([phone.shown(), stale.shown()]).toEqual([{ 7: ["Gym"] }, { 91: ["Gym"] }]);
  });

  test.each([0, 1])("is synced only once phone %i gives the contact a first tag", async (at) => {
    const account = await anAccount();
    const phones = [
      await account.phoneWith([person(7, "Ana", OLD)]),
      await account.phoneWith([person(7, "Ana", OLD)])
    ];
    phones[0].setContacts([person(7, "Ana", NEW)]);
    await phones[0].sync();
    await phones[0].restart();
    expect(await account.allJoins()).toEqual([]);
    phones[at].tag(7, "Buyers");
    await syncInTurn(...phones, ...phones);
    expect(phones.map((each) => each.shown())).toEqual([{ 7: BUYER }, { 7: BUYER }]);
  });
  test("brings her nothing that is put on its next owner from another phone", async () => {
    const { account, phone } = await withFirstTagged(
      person(7, "Ana", OLD),
      person(8, "Bob", LANDLINE)
    );
    phone.setContacts([person(7, "Ana", NEW), person(8, "Bob", "+12025550108")]);
    await phone.sync();
    const next = await account.phoneWith([person(1, "Carl", OLD), person(2, "Dee", LANDLINE)]);
    next.tag([1, 2], "Gym");
    await syncInTurn(next, phone);
    await phone.restart();
    expect(phone.shown()).toEqual({ 7: BUYER });
  });

  test.each([
    ["a read that was cut off", { status: "loading" }, { status: "ready" }],
    ["a change of region", {}, { region: "GB" }]
  ])("keeps its tags when it comes with %s", async (_, before, after) => {
    const { phone } = await withFirstTagged(person(7, "Ana", OLD));
    phone.setContacts([person(7, "Ana", OLD)], before);
    phone.setContacts([person(7, "Ana", NEW)], after);
    expect(phone.shown()).toEqual({ 7: BUYER });
  });

  test("can be swapped with someone else's", async () => {
    const { phone } = await withFirstTagged(person(7, "Ana", OLD), person(8, "Bob", NEW));
    phone.tag(8, "Gym");
    phone.setContacts([person(7, "Ana", NEW), person(8, "Bob", OLD)]);
    await phone.sync();
    expect(phone.shown()).toEqual({ 7: BUYER, 8: ["Gym"] });
  });

  test.each([
    [OLD, NEW],
    [OLD, "+13035550101"],
    [OLD, undefined],
    [undefined, NEW]
  ])("can go from %s to %s and back, twice", async (first, second) => {
    const { phone } = await withFirstTagged(person(7, "Ana", first));
    for (const number of [second, first, second, first]) {
      phone.setContacts([person(7, "Ana", number)]);
      expect(phone.shown()).toEqual({ 7: BUYER });
      await phone.sync();
    }
  });

  test("keeps tags that rest on a guess, and never makes the guess sure", async () => {
    const { account } = await withFirstTagged(person(7, "Carol", OLD));
    const next = await account.phoneWith([person(1, "Mom", OLD)]);
    next.setContacts([person(1, "Mother", OLD)]);
    await next.restart([person(1, "Mother", NEW)]);
    await next.sync();
    expect(next.shown()).toEqual({ 1: BUYER });
    next.setContacts([person(1, "Mother", NEW), person(2, "Carol", OLD)]);
    expect(next.shown()).toEqual({ 2: BUYER });
  });
});

describe("an edited name", () => {
  const bob = person(8, "Bob", LANDLINE);

  test("keeps the tags on phones with either name, with no tug of war", async () => {
    const { account, phone } = await withFirstTagged(person(7, "Ana", LANDLINE), bob);
    const next = await account.phoneWith([person(91, "Ana", LANDLINE), bob]);
    next.setContacts([person(91, "Annie", LANDLINE), bob]);
    await next.sync();
    const settled = [await account.allLinks(), await account.allJoins()];
    for (const each of [phone, next, phone]) {
      await each.sync();
      await each.restart();
    }
    expect([await account.allLinks(), await account.allJoins()]).toEqual(settled);
    expect([phone.shown(), next.shown()]).toEqual([{ 7: BUYER }, { 91: BUYER }]);
  });

  test("that was really someone else can be separated again, for good", async () => {
    const { phone } = await withFirstTagged(person(7, "Ana", LANDLINE));
    phone.setContacts([person(7, "Carl", LANDLINE)]);
    phone.setContacts([person(7, "Carl", LANDLINE), person(9, "Ana", LANDLINE)]);
    const { other, edits } = phone.state().findSharing("7");
    expect(other.firstName).toBe("Ana");
    phone.records.commit(edits);
    await phone.sync();
    await phone.restart();
    expect([phone.shown(), phone.state().findSharing("7")]).toEqual([{ 9: BUYER }, undefined]);
  });

  test.each([
    ["stays separated when it reaches another phone", "outside", { 9: BUYER }],
    ["is joined again when it is repeated in the app", "inApp", { 7: BUYER, 9: BUYER }]
  ])("that was separated %s", async (_, where, shown) => {
    const [ana, carl] = [person(7, "Ana", LANDLINE), person(7, "Carl", LANDLINE)];
    const { account, phone } = await withFirstTagged(ana);
    const late = await account.phoneWith([ana]);
    phone.setContacts([carl]);
    phone.setContacts([carl, person(9, "Ana", LANDLINE)]);
    phone.records.commit(phone.state().findSharing("7").edits);
    await syncInTurn(phone, late);
    await (where === "inApp" ? late.editInApp(7, [carl]) : late.setContacts([carl]));
    await syncInTurn(late, phone);
    expect(phone.shown()).toEqual(shown);
  });
});

describe("a new name and a new number together", () => {
  test("keep the tags under the same iOS id", async () => {
    const { phone } = await withFirstTagged(person(IOS_ID, "Ana", OLD));
    await phone.restart([person(IOS_ID, "Ana Ruiz", NEW)]);
    expect(phone.shown()).toEqual({ [IOS_ID]: BUYER });
  });
  test("leave an earlier untagging to be undone", async () => {
    const { phone } = await withFirstTagged(person(7, "Ana", OLD));
    const undo = phone.untag(7, "Buyers");
    await phone.editInApp(7, [person(7, "Anna", NEW)]);
    await phone.sync();
    undo();
    expect(phone.shown()).toEqual({ 7: BUYER });
  });

  test("are a stranger on Android, and the tagged person is listed as not found", async () => {
    const { phone } = await withFirstTagged(person(7, "Ana", OLD));
    phone.setContacts([person(7, "Stranger", NEW)]);
    await phone.editInApp(7, [person(7, "Al", NEW)]);
    await phone.sync();
    expect([phone.shown(), phone.notFound()]).toEqual([{}, [{ numbers: [OLD], tags: BUYER }]]);
  });

  test.each([
    [OLD, NEW],
    [undefined, NEW],
    [undefined, undefined]
  ])("keep the tags everywhere when made in the app, from %s to %s", async (before, after) => {
    const { account, phone } = await withFirstTagged(person(7, "Ana", before));
    await phone.editInApp(7, [person(7, "Anna", after)]);
    expect(phone.shown()).toEqual({ 7: BUYER });
    await phone.sync();
    for (const contact of [person(1, "Anna", after), person(1, "Ana", before)]) {
      expect((await account.phoneWith([contact])).shown()).toEqual({ 1: BUYER });
    }
  });
});

describe.each(["with", "without"])("a link made %s a name's digest", (how) => {
  async function tagged(...contacts) {
    if (how === "with") return (await withFirstTagged(...contacts)).phone;
    const account = await anAccount();
    await account.api.push({ contactTags: [aLink("Buyers", contacts[0])] });
    return account.phoneWith(contacts);
  }
  const ana = person(7, "Ana", LANDLINE);
  const bob = person(8, "Bob", LANDLINE);
  const withId = (id, contact) => ({ ...contact, deviceContactId: String(id) });

  test.each([
    ["shows on a duplicate", [ana, bob], [ana, bob, withId(9, ana)], [7, 9]],
    ["follows a new number", [ana, bob], [person(7, "Ana", NEW), bob], [7]],
    ["follows a new name", [ana, bob], [person(7, "Annie", LANDLINE), bob], [7]],
    ["follows a swap of ids", [ana, bob], [withId(8, ana), withId(7, bob)], [8]],
    ["ignores a namesake with her id", [ana], [withId(9, ana), person(7, "Ana", NEW)], [9]],
    ["ignores a housemate who takes her id", [ana, bob], [withId(7, bob)], []],
    ["ignores a housemate who stays", [ana, bob], [bob], []],
    ["ignores a newcomer with her number", [ana], [person(9, "Carl", LANDLINE)], []]
  ])("%s, with the app open or closed", async (_, before, after, ids) => {
    for (const change of ["setContacts", "restart"]) {
      const phone = await tagged(...before);
      await phone[change](after);
      expect(Object.keys(phone.shown())).toEqual(ids.map(String));
      await phone.sync();
      await phone.restart();
      expect(Object.keys(phone.shown())).toEqual(ids.map(String));
    }
  });
});

test("a long address book is compared after the list shows, with the same result", async () => {
  const crowd = Array.from({ length: 900 }, (_, at) =>
    person(`c${at}`, `P${at}`, `+1303555${1000 + at}`)
  );
  const { phone } = await withFirstTagged(
    person(7, "Ana", LANDLINE),
    person(8, "Bob", LANDLINE),
    ...crowd
  );
  phone.tag("c0", "Gym");
  await phone.restart([person(7, "Bob", LANDLINE), person("c0", "P0", NEW), ...crowd.slice(1)]);
  expect(phone.shown()).toEqual({ c0: ["Gym"] });
  expect(phone.notFound()).toEqual([{ numbers: [LANDLINE], tags: BUYER }]);
});

test("a long address book on a new phone is remembered once the first download is over", async () => {
  const crowd = Array.from({ length: 900 }, (_, at) => person(`c${at}`, `P${at}`));
  const { account } = await withFirstTagged(person(7, "Ana", OLD));
  const next = await account.phoneWith([person(91, "Ana", OLD), ...crowd]);
  await next.restart([person(91, "Ana", NEW), ...crowd]);
  expect(next.shown()).toEqual({ 91: BUYER });
});
