import fc from "fast-check";
import { expect, test } from "vitest";
import { anAccount, LANDLINE, person, TAG_NAMES } from "./account";

const RUNS = 40;
const SIZE = 6;
const WHO = [...Array(SIZE).keys()];
const shuffled = (items) => fc.shuffledSubarray(items, { minLength: items.length });

/** Three people share a landline, two have their own numbers, and one has none. */
const firstBook = () =>
  WHO.map((who) => ({
    who,
    id: who,
    name: `Person ${who}`,
    number: who < 3 ? LANDLINE : who < 5 ? `+1202555010${who}` : undefined
  }));

const contactsOf = (book) =>
  book.filter((one) => !one.isAway).map(({ id, name, number }) => person(id, name, number));

/** What a phone shows, as "who tag". */
const tagsOn = (phone, book) =>
  book.flatMap(({ who, id }) => (phone.shown()[id] ?? []).map((tag) => `${who} ${tag}`)).sort();

const step = fc.record({
  act: fc.constantFrom(
    ...["tag", "tag", "tag", "untag", "renumber", "rename", "reshuffle", "leave", "return"],
    ...["restart", "sync", "sync"]
  ),
  onSecond: fc.boolean(),
  who: fc.constantFrom(...WHO),
  tag: fc.constantFrom(...TAG_NAMES),
  ids: shuffled(WHO),
  version: fc.nat(2)
});
const steps = fc.array(step, { minLength: 15, maxLength: 30 });

/** Makes one change, and keeps `tagged` as the user would expect it. */
async function perform({ act, who, tag, ids, version }, phone, book, tagged) {
  const one = book[who];
  if (act === "sync") return phone.sync();
  if (act === "restart") return phone.restart();
  if (act === "reshuffle") for (const each of book) each.id = ids[each.who];
  else if (act === "return") for (const each of book) each.isAway = false;
  else if (one.isAway) return;
  else if (act === "tag" || act === "untag") {
    tagged[act === "tag" ? "add" : "delete"](`${who} ${tag}`);
    return phone[act](one.id, tag);
  }
  // The landline stays shared: its only holder would match an unhinted link whatever their name.
  else if (act === "leave" && who > 1) one.isAway = true;
  else if (act === "renumber" && who > 1) one.number = `+1303555${who}00${version}`;
  else if (act === "rename" && one.number) one.name = `Person ${who} ${"I".repeat(version)}`;
  phone.setContacts(contactsOf(book));
}

test("500 reshuffled contacts with shared landlines get their own tags and no others", async () => {
  const book = Array.from({ length: 500 }, (_, who) => ({
    who,
    name: `Person ${who}`,
    number: who % 25 === 0 ? undefined : `+1202555${1000 + (who < 150 ? who % 60 : who)}`
  }));
  const account = await anAccount();
  const old = await account.phoneWith(book.map((one) => person(one.who, one.name, one.number)));
  const tagOf = (who) => TAG_NAMES[Math.floor(who / 7) % 3];
  for (const { who } of book) old.tag(who, tagOf(who));
  await old.sync();

  for (const ids of fc.sample(shuffled([...book.keys()]), { seed: 5, numRuns: 3 })) {
    const present = book.filter(({ who }) => ids[who] % 10 !== 0);
    const local = (number) => number?.replace(/\+1(...)(...)/, "($1) $2-");
    const phone = await account.phoneWith(
      present.map(({ who, name, number }) => person(ids[who], name, local(number)))
    );
    expect(phone.shown()).toEqual(
      Object.fromEntries(present.map(({ who }) => [ids[who], [tagOf(who)]]))
    );
    expect(phone.notFound()).toHaveLength(50);
  }
});

test("one phone shows exactly what the user tagged, through any changes to its contacts", () => {
  const run = fc.asyncProperty(steps, async (chosen) => {
    const book = firstBook();
    const phone = await (await anAccount()).phoneWith(contactsOf(book));
    const tagged = new Set();
    for (const each of chosen) {
      await perform(each, phone, book, tagged);
      while (phone.wantsSync) await phone.sync();
      const expected = [...tagged].filter((pair) => !book[parseInt(pair)].isAway);
      expect(tagsOn(phone, book)).toEqual(expected.sort());
    }
  });
  return fc.assert(run, { seed: 11, numRuns: RUNS });
});

test("two phones never tag the wrong person, and stop writing once they have synced", () => {
  const run = fc.asyncProperty(steps, shuffled(WHO), async (chosen, secondIds) => {
    const account = await anAccount();
    const books = [firstBook(), firstBook().map((one) => ({ ...one, id: secondIds[one.who] }))];
    const phones = [];
    for (const book of books) phones.push(await account.phoneWith(contactsOf(book)));
    const everTagged = new Set();
    const tagged = { add: (pair) => everTagged.add(pair), delete() {} };
    const wronglyTagged = () =>
      phones.flatMap((phone, at) => tagsOn(phone, books[at])).filter((it) => !everTagged.has(it));

    for (const each of chosen) {
      await perform(each, phones[+each.onSecond], books[+each.onSecond], tagged);
      expect(wronglyTagged()).toEqual([]);
    }
    const syncBoth = async () => {
      for (const phone of [...phones, ...phones]) await phone.sync();
      return account.allLinks();
    };
    await syncBoth();
    const settled = await syncBoth();
    for (const phone of phones) await phone.restart();
    expect(await syncBoth()).toEqual(settled);
    expect(wronglyTagged()).toEqual([]);
  });
  return fc.assert(run, { seed: 17, numRuns: RUNS });
});
