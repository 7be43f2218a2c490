import { describe, expect, test } from "vitest";
import { asDeleted } from "@/logic/matching/linkEdits";
import { countMissed } from "@/logic/matching/notFound";
import { NO_FILTER } from "@/types/tagFilter";
import { aLink, aTag, idOf } from "../../support/builders";
import { commitUndoably } from "../../support/undoable";
import { anAccount, LANDLINE, person, syncInTurn, withFirstTagged } from "./account";

const MOBILE = "+12025550101";
const OTHER = "+12025550102";
const BUYER = ["Buyers"];
const withNumbers = (id, name, home, mobile) =>
  person(id, name, undefined, {
    phones: [
      { label: "home", number: home },
      { label: "Mobile", number: mobile }
    ]
  });

describe("a new link", () => {
  test("has the id, the first mobile in E.164, and only as much digest as it needs", async () => {
    const account = await anAccount();
    const phone = await account.phoneWith([
      withNumbers(1, "Ana", OTHER, "(202) 555-0101"),
      person(2, "Bo", LANDLINE),
      person(3, "Cy", "202.555.0100"),
      person(4, "Dee"),
      person(5, "Voicemail", "*86")
    ]);
    phone.tag([1, 2, 4, 5, "no such contact"], "Gym");
    await phone.sync();
    const links = await account.allLinks();
    expect(links.map((link) => [link.contactKey, link.nameHint.length, link.sole]).sort()).toEqual([
      [`1|${MOBILE}`, 3, true],
      [`2|${LANDLINE}`, 3, undefined],
      ["4|", 12, undefined],
      ["5|86", 3, true]
    ]);
    expect(Object.keys(phone.shown())).toEqual(["1", "2", "4", "5"]);
  });

  test("is not made twice, and its Undo takes it off even after a new number", async () => {
    const { account } = await withFirstTagged(person(7, "Ana", MOBILE));
    const next = await account.phoneWith([person(91, "Ana", MOBILE)]);
    const undo = next.tag(91, "Buyers", "Gym");
    next.setContacts([person(91, "Ana", OTHER)]);
    expect(next.records.queued("contactTags")).toHaveLength(1);
    undo();
    expect(next.shown()).toEqual({ 91: BUYER });
  });

  test.each([
    [LANDLINE, "has"],
    [LANDLINE, "has not"],
    [undefined, "has"]
  ])(
    "never replaces one for someone else with that id and %s, which it %s pulled",
    async (number, has) => {
      const account = await anAccount();
      const first = await account.phoneWith([person(7, "Ana", number), person(8, "Bob", number)]);
      const second = await account.phoneWith([person(8, "Ana", number), person(7, "Bob", number)]);
      first.tag(7, "Buyers");
      if (has === "has") await syncInTurn(first, second);
      second.tag(7, "Buyers");
      if (has === "has") expect(second.shown()).toEqual({ 7: BUYER, 8: BUYER });
      await syncInTurn(second, first, first, second);
      for (const each of [first, second]) expect(each.shown()).toEqual({ 7: BUYER, 8: BUYER });
    }
  );
});

describe("on a new phone", () => {
  const shownThere = async (oldContacts, newContacts, book?) => {
    const { account } = await withFirstTagged(...oldContacts);
    return Object.keys((await account.phoneWith(newContacts, book)).shown());
  };
  const ana = person(7, "Ana", MOBILE);
  const couple = [person(7, "Inés O’Quill", LANDLINE), person(8, "Bob", LANDLINE)];

  test.each([
    ["the number, not the old id", [ana], [person(1, "Ana", MOBILE), person(7, "Zed", OTHER)], [1]],
    ["the only holder, under any name", [ana], [withNumbers(1, "Mom", "202.555.0101", OTHER)], [1]],
    [
      "Kay, though Tom has her number here",
      [person(7, "Kay", MOBILE)],
      [person(1, "Kay", MOBILE), person(2, "Tom", MOBILE)],
      [1]
    ],
    [
      "the name, however it is typed",
      couple,
      [person(8, "INES  o'quill", LANDLINE), person(7, "Bob", LANDLINE)],
      [8]
    ],
    ["nobody who only shared the number", couple, [person(7, "Bob", LANDLINE)], []],
    ["nobody in another area code", [ana], [person(7, "Ana", "+14155550101")], []],
    ["neither of two other names", [ana], [person(1, "Al", MOBILE), person(2, "Bo", MOBILE)], []],
    [
      "both entries of a duplicate",
      [ana],
      [person(1, "Ana", MOBILE), person(2, "ana", "202-555-0101")],
      [1, 2]
    ],
    [
      "the name of someone with no number",
      [person(7, "Sam")],
      [person(1, "Sam"), person(7, "Al")],
      [1]
    ]
  ])("tags find %s", async (_, oldContacts, newContacts, ids) => {
    expect(await shownThere(oldContacts, newContacts)).toEqual(ids.map(String));
  });

  test.each([
    ["07700 900123", "GB", "07700 900123"],
    ["07700 900123", "GB", "+44 7700 900123"],
    ["98765 43210", "IN", "+91 98765 43210"],
    ["(202) 555-0143", "GB", "(202) 555-0143"],
    ["+52 1 55 1234 5678", "MX", "55 1234 5678"],
    ["+55 11 98765 4321", "BR", "(11) 8765-4321"],
    ["202-555-0143 x12", "US", "555-0143"]
  ])("%s, tagged in the US, is found in %s as %s", async (old, region, now) => {
    const found = await shownThere([person(7, "Ana", old)], [person(1, "Ana", now)], { region });
    expect(found).toEqual(["1"]);
  });

  test("tags find no housemate who came to share her number between two of them", async () => {
    const { account, phone } = await withFirstTagged(ana);
    const bob = person(8, "Bob", MOBILE);
    phone.setContacts([ana, bob]);
    phone.tag(7, "Gym");
    await phone.sync();
    expect((await account.phoneWith([bob])).shown()).toEqual({});
  });

  test("a housemate who loads first has her tags only until she loads, and writes nothing", async () => {
    const { account } = await withFirstTagged(ana);
    const stored = async () => [await account.allLinks(), await account.allJoins()];
    const before = await stored();
    const [bob, zed] = [person(1, "Bob", MOBILE), person(3, "Zed", OTHER)];
    const next = await account.phoneWith([bob, zed]);
    for (const contacts of [
      [bob, person(2, "Ana", MOBILE), zed],
      [person(2, "Ana", MOBILE), zed]
    ]) {
      next.setContacts(contacts);
      await next.sync();
      expect(next.shown()).toEqual({ 2: BUYER });
    }
    expect(await stored()).toEqual(before);
  });

  test("the guess ends for good once a second name has had the number", async () => {
    const { account } = await withFirstTagged(ana);
    const bob = person(1, "Bob", MOBILE);
    const next = await account.phoneWith([bob]);
    expect(next.shown()).toEqual({ 1: BUYER });
    next.setContacts([bob, person(2, "Carl", MOBILE)]);
    next.setContacts([bob]);
    expect(next.shown()).toEqual({});
  });

  test("untagging deletes the links that either phone made", async () => {
    const account = await anAccount();
    const first = await account.phoneWith([ana]);
    const second = await account.phoneWith([person(91, "Ana", MOBILE)]);
    first.tag(7, "Buyers", "Gym");
    second.tag(91, "Buyers");
    await syncInTurn(first, second);
    second.untag(91, "Buyers");
    await second.sync();
    expect(await account.links()).toEqual([`Gym 7|${MOBILE}`]);
  });
});

describe("someone who is not found", () => {
  const elsewhere = [person(1, "Annie", OTHER)];
  async function withAnaMissing(book?) {
    const { account, phone } = await withFirstTagged(person(7, "Ana", MOBILE));
    phone.tag(7, "Gym");
    await phone.sync();
    return { account, phone, next: await account.phoneWith(elsewhere, book) };
  }

  test.each([{ status: "loading" }, { status: "failed" }, { access: "denied" }])(
    "is listed only once the contacts are read, and not while %o",
    async (book) => {
      const { next } = await withAnaMissing(book);
      expect(next.notFound()).toEqual([]);
      next.setContacts(elsewhere, { status: "ready", access: "granted" });
      expect(next.notFound()).toEqual([{ numbers: [MOBILE], tags: ["Buyers", "Gym"] }]);
    }
  );

  test("is counted by the filters that ask for them", async () => {
    const { notFound, index } = (await withAnaMissing()).next.state();
    const missed = (tags, match, without = []) =>
      countMissed(notFound(), index.tree, {
        ...NO_FILTER,
        match,
        tagIds: tags.map(idOf),
        withoutIds: without.map(idOf)
      });
    expect([missed(["Gym", "Family"], "any"), missed(["Gym", "Buyers"], "all")]).toEqual([1, 1]);
    expect([
      missed(["Gym", "Family"], "all"),
      missed(["Gym"], "any", BUYER),
      missed([], "all", ["Family"])
    ]).toEqual([0, 0, 0]);
  });

  test("can be pointed out, for every phone, and that can be undone", async () => {
    const { account, next } = await withAnaMissing();
    const undo = commitUndoably(
      next.records,
      next.engine.joinEdits(next.state().notFound()[0].card, "1")
    );
    await next.sync();
    for (const each of [next, await account.phoneWith(elsewhere)]) {
      expect([each.shown(), each.notFound()]).toEqual([{ 1: ["Buyers", "Gym"] }, []]);
    }
    undo();
    expect([next.shown(), next.notFound().length]).toEqual([{}, 1]);
  });

  test("can be removed from every phone", async () => {
    const { phone, next } = await withAnaMissing();
    next.records.commit({ contactTags: next.state().notFound()[0].links.map(asDeleted) });
    await syncInTurn(next, phone);
    expect([phone.shown(), next.notFound()]).toEqual([{}, []]);
  });
});

describe("Leave out", () => {
  const ana = person(7, "Ana", MOBILE);
  async function withAnaClosed(...contacts) {
    const account = await anAccount();
    const phone = await account.phoneWith(contacts);
    phone.tag(7, "Closed");
    await phone.sync();
    return { account, phone };
  }

  test("covers a second entry with her name and number, which shows her tags", async () => {
    const { phone } = await withAnaClosed(ana, person(8, "Ana", "(202) 555-0101"));
    phone.tag(8, "Buyers");
    expect(phone.shown()).toEqual({ 7: ["Buyers", "Closed"], 8: ["Buyers", "Closed"] });
  });

  test("covers each of her numbers under another name, and nobody else's", async () => {
    const work = person(8, "Ana (work)", "202.555.0101");
    const { phone } = await withAnaClosed(withNumbers(7, "Ana", LANDLINE, MOBILE), work);
    expect(phone.shown()).toEqual({ 7: ["Closed"] });
    const numbers = ["2025550101", LANDLINE, OTHER, "+14155550101"];
    expect(numbers.map(phone.leavesOut("Closed"))).toEqual([true, true, false, false]);
    expect(phone.leavesOut("Gym")(MOBILE)).toBe(false);
  });

  test("holds when she is merged into another contact outside the app", async () => {
    const diaz = person(8, "Ana Diaz", MOBILE);
    const { account, phone } = await withAnaClosed(ana, diaz);
    phone.tag(8, "Buyers");
    phone.setContacts([diaz]);
    await phone.sync();
    expect(await account.links()).toEqual([`Buyers 8|${MOBILE}`, `Closed 7|${MOBILE}`]);
    expect(phone.leavesOut("Closed")(MOBILE)).toBe(true);
  });

  test("holds after she is deleted, and ends when she is untagged", async () => {
    const zed = person(9, "Zed", OTHER);
    const { phone } = await withAnaClosed(ana, zed);
    phone.setContacts([zed]);
    await phone.sync();
    expect(phone.leavesOut("Closed")(MOBILE)).toBe(true);
    phone.setContacts([ana, zed]);
    phone.untag(7, "Closed");
    await phone.sync();
    expect([phone.shown(), phone.leavesOut("Closed")(MOBILE)]).toEqual([{}, false]);
  });

  test("covers a tag inside the left-out one, for someone who is not on this phone", async () => {
    const account = await anAccount();
    await account.api.push({
      tags: [aTag("Closed>Lost")],
      contactTags: [aLink("Closed>Lost", ana)]
    });
    const phone = await account.phoneWith([person(1, "Al", MOBILE), person(2, "Bo", MOBILE)]);
    expect(phone.state().leftOutBy([idOf("Gym"), idOf("Closed")])(MOBILE)).toBe(idOf("Closed"));
  });
});
