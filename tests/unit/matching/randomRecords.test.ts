import fc from "fast-check";
import { expect, test } from "vitest";
import { cardOfLink, joinId, makeCard } from "@/logic/matching/cards";
import { nameDigester } from "@/logic/matching/digests";
import { aLink } from "../../support/builders";
import { memoryKeyValueStore } from "../../support/memoryKeyValueStore";
import { anAccount, LANDLINE, person, startApp } from "./account";

const NUMBERS = [LANDLINE, "+12025550101", "+14155550101", undefined];
const BOOK = [
  person(0, "Ana", LANDLINE),
  person(1, "Bob", LANDLINE),
  person(2, "Cy", NUMBERS[1]),
  person(3, "Dee")
];

const someone = fc.record({
  id: fc.nat(3),
  name: fc.constantFrom("Ana", "Bob", "Cy", "Dee", "Eve"),
  number: fc.constantFrom(...NUMBERS),
  isNamed: fc.boolean()
});
const step = fc.record({
  act: fc.constantFrom("link", "link", "join", "join", "unlink", "park", "separate"),
  pair: fc.tuple(someone, someone),
  tag: fc.constantFrom("Buyers", "Closed"),
  which: fc.nat()
});

function editsFor({ act, pair, tag, which }, { records }) {
  const [link, other] = pair.map(({ id, name, number, isNamed }) => {
    const contact = person(id, name, number);
    const nameHint = isNamed ? nameDigester(records.userId)(contact) : null;
    return aLink(tag, contact, { nameHint, sole: which % 2 === 0 });
  });
  const oneOf = (kind) => records.live(kind).filter((_, at, all) => at === which % all.length);
  if (act === "link") return { contactTags: [link] };
  if (act === "join") {
    return { joins: [{ id: joinId(cardOfLink(link), cardOfLink(other)), deleted: false }] };
  }
  if (act === "separate") return { joins: oneOf("joins").map((it) => ({ ...it, deleted: true })) };
  const parked = act === "park" || undefined;
  return { contactTags: oneOf("contactTags").map((it) => ({ ...it, deleted: true, parked })) };
}

const outcomeOn = (phone) => ({
  shown: phone.shown(),
  notFound: phone
    .notFound()
    .map(({ numbers, tags }) => `${numbers.sort()} ${tags}`)
    .sort(),
  leftOut: NUMBERS.slice(0, 3).map(phone.leavesOut("Closed"))
});

test("links and joins that come and go one by one end as a fresh start would match them", () => {
  const run = fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 20 }), async (steps) => {
    const account = await anAccount();
    const phone = await account.phoneWith(BOOK);
    for (const each of steps) {
      phone.records.commit(editsFor(each, phone));
      await phone.flush();
      const disk = memoryKeyValueStore(Object.fromEntries(phone.disk.values));
      const fresh = await startApp({ userId: account.userId, disk }, BOOK);
      expect(outcomeOn(phone)).toEqual(outcomeOn(fresh));
    }
  });
  return fc.assert(run, { seed: 23, numRuns: 60 });
});

async function withJoins(...pairs) {
  const phone = await (await anAccount()).phoneWith([person(9, "Dee", NUMBERS[1])]);
  const digest = (name) => nameDigester(phone.records.userId)(person(0, name));
  const joins = pairs.map((pair) => {
    const [a, b] = pair.map(([name, number]) => makeCard(number, digest(name)));
    return { id: joinId(a, b), deleted: false };
  });
  for (const join of joins) phone.records.commit({ joins: [join] });
  const link = aLink("Buyers", person(1, "Cy", LANDLINE), { nameHint: digest("Cy") });
  phone.records.commit({ contactTags: [link] });
  return { phone, joins };
}

test("taking back the join between two people leaves each their own joins", async () => {
  const [ana, bob, cy] = ["Ana", "Bob", "Cy"].map((name) => [name, LANDLINE]);
  const dee = ["Dee", NUMBERS[1]];
  const { phone, joins } = await withJoins([ana, bob], [cy, dee], [bob, dee]);
  phone.records.commit({ joins: [{ ...joins[2], deleted: true }] });
  expect(phone.shown()).toEqual({ 9: ["Buyers"] });
});

test("a link gives the whole number to a card that a join knew by seven digits", async () => {
  const { phone } = await withJoins([
    ["Cy", LANDLINE.slice(-7)],
    ["Cy", NUMBERS[2]]
  ]);
  expect(phone.notFound()[0].numbers.sort()).toEqual([LANDLINE, NUMBERS[2]]);
});
