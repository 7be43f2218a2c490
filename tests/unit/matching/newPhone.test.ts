import { describe, expect, test } from "vitest";
import { anAccount, LANDLINE, person, withFirstTagged } from "./account";

const MOBILE = "+12025550101";
const OTHER = "+12025550102";

describe("a new link", () => {
  test("has the id and the first mobile in E.164, and a hint only where it needs one", async () => {
    const phones = [
      { label: "home", number: OTHER },
      { label: "Mobile", number: "(202) 555-0101" }
    ];
    const account = await anAccount();
    const phone = await account.phoneWith([
      person(1, "Ana", undefined, { phones }),
      person(2, "Bo", LANDLINE),
      person(3, "Cy", "202.555.0100"),
      person(4, "Dee"),
      person(5, "Voicemail", "*86")
    ]);
    phone.tag([1, 2, 4, 5, "no such contact"], "Gym");
    await phone.sync();
    expect(await account.links()).toEqual([
      `Gym 1|${MOBILE}`,
      `Gym 2|${LANDLINE}*`,
      "Gym 4|*",
      "Gym 5|86"
    ]);
    expect(Object.keys(phone.shown())).toEqual(["1", "2", "4", "5"]);
  });

  test("gains a hint once someone else has its number", async () => {
    const { account, phone } = await withFirstTagged(person(7, "Ana", LANDLINE));
    phone.setContacts([person(7, "Ana", LANDLINE), person(8, "Bob", LANDLINE)]);
    expect(phone.wantsSync).toBe(true);
    await phone.sync();
    expect(await account.links()).toEqual([`Buyers 7|${LANDLINE}*`]);
    expect(phone.shown()).toEqual({ 7: ["Buyers"] });
  });

  test("stays on its own phone when a phone with another name for them adds the hint", async () => {
    const { account, phone } = await withFirstTagged(person(7, "Mum", LANDLINE));
    const next = await account.phoneWith([person(1, "Carol", LANDLINE)]);
    next.setContacts([person(1, "Carol", LANDLINE), person(2, "Dad", LANDLINE)]);
    for (const each of [next, phone, next]) await each.sync();
    expect(await account.links()).toEqual([`Buyers 7|${LANDLINE}*`]);
    expect([phone.shown(), next.shown()]).toEqual([{ 7: ["Buyers"] }, { 1: ["Buyers"] }]);
  });

  test("is not made twice, and its Undo takes it off", async () => {
    const { account } = await withFirstTagged(person(7, "Ana", MOBILE));
    const next = await account.phoneWith([person(91, "Ana", MOBILE)]);
    const undo = next.tag(91, "Buyers", "Gym");
    expect(undo.contactTags).toHaveLength(1);
    next.records.commit(undo);
    expect(next.shown()).toEqual({ 91: ["Buyers"] });
  });

  test.each([LANDLINE, undefined])(
    "never replaces another phone's link for someone else with that id and the number %s",
    async (number) => {
      const { account, phone } = await withFirstTagged(
        person(7, "Ana", number),
        person(8, "Bob", number)
      );
      const next = await account.phoneWith([person(8, "Ana", number), person(7, "Bob", number)]);
      next.tag(7, "Buyers");
      await next.sync();
      await phone.sync();
      expect(next.shown()).toEqual({ 7: ["Buyers"], 8: ["Buyers"] });
      expect(phone.shown()).toEqual({ 7: ["Buyers"], 8: ["Buyers"] });
    }
  );
});

describe("on a new phone", () => {
  const shownOnNewPhone = async (oldContacts, newContacts, book?) => {
    const { account } = await withFirstTagged(...oldContacts);
    return (await account.phoneWith(newContacts, book)).shown();
  };

  test("tags attach when the contacts arrive, and are counted as unmatched until then", async () => {
    const { account } = await withFirstTagged(person(7, "Ana", MOBILE));
    const next = await account.phoneWith([]);
    expect(next.state().unmatchedCount).toBe(1);
    next.setContacts([person(1, "Someone", OTHER)]);
    await next.sync();
    next.setContacts([person(1, "Someone", OTHER), person(2, "Ana", MOBILE)]);
    expect(next.shown()).toEqual({ 2: ["Buyers"] });
    expect(next.state().unmatchedCount).toBe(0);
  });

  test("tags follow the number, and the stranger with the old id has none", async () => {
    const now = [person(91, "Ana", MOBILE), person(7, "Stranger", OTHER)];
    expect(await shownOnNewPhone([person(7, "Ana", MOBILE)], now)).toEqual({ 91: ["Buyers"] });
  });

  test("the only holder matches under any name, in any format, as any of their numbers", async () => {
    const phones = [
      { label: "mobile", number: "07700 900999" },
      { label: "work", number: "07700 900123" }
    ];
    const old = [person(7, "Mum", "+44 7700 900123")];
    const now = [person(1, "Carol Diaz", undefined, { phones })];
    expect(await shownOnNewPhone(old, now, { region: "GB" })).toEqual({ 1: ["Buyers"] });
  });

  test("a number that only ends the same way is another number", async () => {
    const now = [person(7, "Ana", "+1 415 555 0101"), person(8, "Ana", "555-0101")];
    expect(await shownOnNewPhone([person(7, "Ana", MOBILE)], now)).toEqual({});
  });

  test.each([7, 91])("Bob, as contact %i, gets nothing of Ana's by their landline", async (id) => {
    const old = [person(7, "Ana", LANDLINE), person(8, "Bob", LANDLINE)];
    expect(await shownOnNewPhone(old, [person(id, "Bob", LANDLINE)])).toEqual({});
  });

  test("a shared number goes to the holder with the name, however it is typed", async () => {
    const old = [person(7, "Inés O’Quill", LANDLINE), person(8, "Bob", LANDLINE)];
    const now = [person(8, "INES  o'quill", LANDLINE), person(7, "Bob", LANDLINE)];
    expect(await shownOnNewPhone(old, now)).toEqual({ 8: ["Buyers"] });
  });

  test("a link with no hint stays unmatched between two holders", async () => {
    const now = [person(1, "Ana", LANDLINE), person(2, "Bob", LANDLINE)];
    expect(await shownOnNewPhone([person(7, "Ana", LANDLINE)], now)).toEqual({});
  });

  test("someone entered twice has the tag on one entry only", async () => {
    const now = [person(1, "Ana", MOBILE), person(2, "ana", "202-555-0101")];
    expect(await shownOnNewPhone([person(7, "Ana", MOBILE)], now)).toEqual({ 1: ["Buyers"] });
  });

  test("someone with no number needs a name that only one contact has", async () => {
    const old = [person(7, "Sam")];
    expect(await shownOnNewPhone(old, [person(1, "Sam"), person(7, "Al")])).toEqual({
      1: ["Buyers"]
    });
    expect(await shownOnNewPhone(old, [person(1, "Sam"), person(7, "Sam")])).toEqual({});
  });

  test("untagging deletes the links that either phone made", async () => {
    const account = await anAccount();
    const first = await account.phoneWith([person(7, "Ana", MOBILE)]);
    const second = await account.phoneWith([person(91, "Ana", MOBILE)]);
    first.tag(7, "Buyers", "Gym");
    second.tag(91, "Buyers");
    await first.sync();
    await second.sync();
    second.untag(91, "Buyers");
    await second.sync();
    expect(await account.links()).toEqual([`Gym 7|${MOBILE}`]);
  });
});
