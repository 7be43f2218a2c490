import fc from "fast-check";
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { buildTagTree, liveTagId } from "@/logic/tags/tagTree";
import { aContact, aTag, idOf, someTags } from "../../support/builders";
import { SYNC_BACKENDS } from "../../support/syncBackends";
import { syncingPhone } from "../../support/syncingPhone";
import { openTagAccount } from "./tagAccount";

const NAMES = ["Al", "Bea", "Cy", "Dee"];
const contacts = NAMES.map((name, at) => aContact(name, `+1202555010${at}`));
const PATHS = ["A", "B", "C", "D"];
const IDS = PATHS.map(idOf);
const [A, B, C] = IDS;

const later = () => vi.setSystemTime(Date.now() + 1000);
beforeEach(() => void vi.useFakeTimers({ toFake: ["Date"], now: new Date("2027-01-04") }));
afterEach(() => void vi.useRealTimers());

/** Two phones with the same address book and four tags, which sync only when told to. */
async function twoPhones() {
  const backend = await SYNC_BACKENDS[0].start();
  const session = await backend.newAccount();
  const phones = [await syncingPhone(backend, session), await syncingPhone(backend, session)];
  onTestFinished(() => phones.forEach((phone) => phone.engine.stop()));
  const one = await openTagAccount({ phone: phones[0], contacts, tags: someTags(...PATHS) });
  const two = await openTagAccount({ phone: phones[1], contacts });

  async function syncBoth() {
    for (const phone of [...phones, ...phones, ...phones]) {
      await phone.sync();
      later();
    }
  }
  await syncBoth();
  return { one, two, syncBoth, both: (read) => [one, two].map(read) };
}
const peopleIn = (id) => (account) => account.matching({ tagIds: [id] });

test("a filter follows a chain of merges, and comes back with Undo", async () => {
  const { one } = await twoPhones();
  one.tag(["Al"], [A]);
  one.tag(["Bea"], [C]);
  const merges = [one.merge(A, B), one.merge(B, C)];
  expect(peopleIn(A)(one)).toEqual(["Al", "Bea"]);
  expect(one.matching({ withoutIds: [A] })).toEqual(["Cy", "Dee"]);

  for (const { undo } of merges.reverse()) undo();
  expect(peopleIn(A)(one)).toEqual(["Al"]);
});

test("a person and a child that an offline phone gave to a merged tag reach its target", async () => {
  const { one, two, syncBoth, both } = await twoPhones();
  one.merge(A, B);
  later();
  two.tag(["Al"], [A]);
  two.create(idOf("new"), "New", A);
  await syncBoth();

  expect(both(peopleIn(B))).toEqual([["Al"], ["Al"]]);
  expect(both((account) => account.outline())).toEqual(Array(2).fill("B(New), C, D"));
});

test("tags merged into each other on two phones leave one tag with everyone", async () => {
  const { one, two, syncBoth, both } = await twoPhones();
  one.tag(["Al", "Cy"], [A]);
  one.tag(["Bea", "Cy"], [B]);
  await syncBoth();
  one.merge(A, B);
  later();
  two.merge(B, A);
  await syncBoth();

  expect(one.tree().roots).toHaveLength(3);
  expect([...both(peopleIn(A)), ...both(peopleIn(B))]).toEqual(Array(4).fill(["Al", "Bea", "Cy"]));
});

test("a deleted tag that an offline phone renames later returns with its people", async () => {
  const { one, two, syncBoth, both } = await twoPhones();
  one.tag(["Al", "Bea"], [A]);
  await syncBoth();
  one.remove(A, "delete");
  later();
  two.edit(A, "Renamed");
  await syncBoth();

  expect(one.outline()).toBe("Renamed, B, C, D");
  expect(both(peopleIn(A))).toEqual(Array(2).fill(["Al", "Bea"]));
});

test("any merged records give one tree, in which each chain ends at a live tag or a deleted one", () => {
  const fate = fc.oneof(fc.constantFrom("live", "deleted"), fc.nat(8), fc.nat(8));
  const records = fc.array(fc.tuple(fate, fc.option(fc.nat(7))), { minLength: 8, maxLength: 8 });

  const property = fc.property(records, (list) => {
    const tags = list.map(([fate, parent], at) =>
      aTag(`${at}`, {
        deleted: fate !== "live",
        mergedInto: typeof fate === "number" ? idOf(`${fate}`) : undefined,
        parentId: parent === null ? null : idOf(`${parent}`)
      })
    );
    const [tree, reversed] = [tags, [...tags].reverse()].map(buildTagTree);
    const shape = ({ order }) => order.map((node) => [node.id, node.parentId]);
    expect(shape(reversed)).toEqual(shape(tree));
    expect(reversed.forwards).toEqual(tree.forwards);
    expect(tree.order).toHaveLength(tree.nodes.size);

    for (const tag of tags) {
      let end = tag;
      for (let hops = 0; end?.mergedInto && hops < 20; hops++) {
        end = tags.find(({ id }) => id === end.mergedInto);
      }
      const found = liveTagId(tree, tag.id);
      if (!end?.mergedInto) expect(found).toBe(end?.deleted === false ? end.id : undefined);
      else expect([tree.nodes.has(found), found]).toEqual([true, liveTagId(tree, end.id)]);
    }
  });
  fc.assert(property, { seed: 31, numRuns: 300 });
});

test("whatever two phones tag and merge, they agree and nobody loses a tag", async () => {
  const step = fc.record({
    kind: fc.constantFrom("tag", "tag", "tag", "merge", "merge", "sync"),
    onFirst: fc.boolean(),
    picks: fc.tuple(fc.nat(3), fc.nat(3))
  });
  const property = fc.asyncProperty(fc.array(step, { maxLength: 14, size: "max" }), async (run) => {
    const { one, two, syncBoth, both } = await twoPhones();
    const given = [];
    for (const { kind, onFirst, picks } of run) {
      const account = onFirst ? one : two;
      const [id, other] = picks.map((pick) => liveTagId(account.tree(), IDS[pick]));
      if (kind === "sync") await syncBoth();
      else if (kind === "merge") account.merge(id, other);
      else {
        account.tag([NAMES[picks[1]]], [id]);
        given.push([NAMES[picks[1]], id]);
      }
      later();
    }
    await syncBoth();

    expect(one.outline()).toBe(two.outline());
    for (const id of IDS) expect(peopleIn(id)(one)).toEqual(peopleIn(id)(two));
    for (const [name, id] of given)
      for (const found of both(peopleIn(id))) expect(found).toContain(name);
  });
  await fc.assert(property, { seed: 32, numRuns: 80 });
});
