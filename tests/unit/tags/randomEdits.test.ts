import fc from "fast-check";
import { expect, test } from "vitest";
import { nameKey } from "@protocol/text";
import { countMembers } from "@/logic/filter/tagIndex";
import { aContact, aLink, idOf } from "../../support/builders";
import { brokenTags, clashingName } from "./brokenTags";
import { naiveTags } from "./naiveTags";
import { openTagAccount, outlineOf } from "./tagAccount";

const NAMES = ["Ana", "Bob", "Cy", "Dee", "Eli", "Flo"];
const contacts = NAMES.map((name, at) => aContact(name, `+1202555010${at}`));
const stranger = aContact("Stranger", "+12025550199");

const KINDS = {
  create: 8,
  edit: 2,
  move: 5,
  merge: 2,
  remove: 2,
  tag: 4,
  tagElsewhere: 1,
  undo: 3
};
const step = fc.record({
  kind: fc.constantFrom(...Object.entries(KINDS).flatMap(([kind, n]) => Array(n).fill(kind))),
  picks: fc.array(fc.noBias(fc.nat(999)), { minLength: 3, maxLength: 3 }),
  name: clashingName,
  people: fc.subarray(NAMES),
  coin: fc.boolean()
});
const steps = (length) => fc.array(step, { minLength: length, maxLength: length });

/** The action that a step stands for among these tags, as a method's name and its arguments. */
function actionFor({ kind, picks, name, people, coin }, ids, newId) {
  const [one, other] = picks.map((pick) => ids[pick % ids.length]);
  const parent = picks[2] % 5 === 0 ? null : (other ?? null);
  if (kind === "create" || ids.length === 0) return ["create", newId, name, parent];
  return {
    edit: ["edit", one, name],
    move: ["move", one, parent, picks[2] % 4],
    merge: ["merge", one, other],
    remove: ["remove", one, coin || picks[2] % 2 ? "moveUp" : "delete"],
    tag: ["tag", people, [one], coin && other !== one ? [other] : []],
    tagElsewhere: ["tag", ["Stranger"], [one], []]
  }[kind];
}

function perform(account, [method, ...args]) {
  if (method !== "tag" || args[0][0] !== "Stranger") return account[method](...args);
  const link = aLink("", stranger);
  const tagId = args[1][0];
  const contactTags = [{ ...link, tagId, id: `${tagId}:${link.contactKey}` }];
  return account.apply({ ok: true, edits: { contactTags } });
}

/** Checks the stored records, so that the repair on reading can't hide a fault. */
function expectSoundRecords(account) {
  const tags = new Map(account.records.live("tags").map((tag) => [tag.id, tag]));
  const depthOf = (tag, depth = 0) =>
    tag.parentId === null || depth > tags.size ? depth : depthOf(tags.get(tag.parentId), depth + 1);
  const places = [...tags.values()].map((tag) => `${tag.parentId}/${nameKey(tag.name)}`);

  expect([...tags.values()].filter((tag) => depthOf(tag) > tags.size)).toEqual([]);
  expect(new Set(places).size).toBe(tags.size);
  const isStray = ({ tagId }) => !tags.has(tagId) && !account.tree().forwards.has(tagId);
  expect(account.records.live("contactTags").filter(isStray)).toEqual([]);
}

function expectSameAsModel(account, model, { picks, coin }) {
  expect(account.outline()).toBe(outlineOf(model.roots()));
  const tags = model.tags();
  const links = account.records.live("contactTags");
  expect(links.map((link) => link.id.split("|")[0]).sort()).toEqual(
    tags.flatMap(({ id, people }) => people.map((person) => `${id}:${person}`)).sort()
  );

  const isIn = (person) => (id) => model.peopleIn(id).has(person);
  const countIn = (id) => NAMES.filter((person) => isIn(person)(id)).length;
  expect(countMembers(account.index())).toEqual(new Map(tags.map(({ id }) => [id, countIn(id)])));
  if (tags.length === 0) return;

  const [first, second, third] = picks.map((pick) => tags[pick % tags.length].id);
  const filter = { tagIds: [first, second], withoutIds: coin ? [third] : [] };
  for (const [match, holds] of [
    ["all", "every"],
    ["any", "some"]
  ]) {
    expect(account.matching({ ...filter, match })).toEqual(
      NAMES.filter(
        (name) => filter.tagIds[holds](isIn(name)) && !filter.withoutIds.some(isIn(name))
      )
    );
  }
}

test("long runs of edits and undos agree with a naive model, and every undo is exact", async () => {
  const property = fc.asyncProperty(steps(150), async (run) => {
    const account = await openTagAccount({ contacts });
    const model = naiveTags();
    const history = [];

    for (const [at, next] of run.entries()) {
      if (next.kind === "undo") {
        const last = history.pop();
        if (!last) continue;
        expect(last.undo()).toEqual([]);
        expect(account.snapshot()).toEqual(last.records);
        model.restore(last.model);
      } else {
        const action = actionFor(
          next,
          model.tags().map(({ id }) => id),
          idOf(`${at}`)
        );
        const before = { records: account.snapshot(), model: model.save() };
        const { ok, undo } = perform(account, action);
        expect(ok).toBe(model[action[0]](...action.slice(1)));
        if (ok) history.push({ ...before, undo });
      }
      expectSoundRecords(account);
      expectSameAsModel(account, model, next);
    }
  });
  await fc.assert(property, { seed: 11, numRuns: 20, endOnFailure: true });
});

test("twenty Undos in a row retrace every step, even from a broken tree", async () => {
  const property = fc.asyncProperty(brokenTags, steps(20), async (tags, run) => {
    const account = await openTagAccount({ tags, contacts });
    const history = [];
    for (const [at, next] of run.filter(({ kind }) => kind !== "undo").entries()) {
      const before = [account.snapshot(), account.outline()];
      const action = actionFor(next, [...account.tree().nodes.keys()], idOf(`new ${at}`));
      const { ok, undo } = perform(account, action);
      if (ok) history.unshift({ before, undo });
    }
    for (const { before, undo } of history) {
      expect(undo()).toEqual([]);
      expect([account.snapshot(), account.outline()]).toEqual(before);
    }
  });
  await fc.assert(property, { seed: 14, numRuns: 100 });
});

test("undoing any earlier edit, out of order, leaves sound records", async () => {
  const property = fc.asyncProperty(steps(120), async (run) => {
    const account = await openTagAccount({ contacts });
    const undos = [];

    for (const [at, next] of run.entries()) {
      if (next.kind === "undo") {
        const recent = Math.max(0, undos.length - 1 - (next.picks[0] % 8));
        undos.splice(recent, 1)[0]?.();
      } else {
        const action = actionFor(next, [...account.tree().nodes.keys()], idOf(`${at}`));
        const { ok, undo } = perform(account, action);
        if (ok) undos.push(undo);
      }
      expectSoundRecords(account);
    }
  });
  await fc.assert(property, { seed: 12, numRuns: 40, endOnFailure: true });
});

test("an edit to a broken tree moves and renames no other tag, and its undo is exact", async () => {
  const edit = step.filter(({ kind }) => kind !== "undo");
  const property = fc.asyncProperty(brokenTags, edit, async (tags, next) => {
    const account = await openTagAccount({ tags, contacts });
    const before = { tree: account.tree(), records: account.snapshot() };
    const action = actionFor(next, [...before.tree.nodes.keys()], idOf("new"));
    const { ok, undo } = perform(account, action);
    if (!ok) return;

    const { nodes } = account.tree();
    const strays = before.tree.order.filter(({ id, parentId }) => {
      const hasItsParent = parentId === null || nodes.has(parentId);
      return (
        id !== action[1] && hasItsParent && nodes.has(id) && nodes.get(id).parentId !== parentId
      );
    });
    expect(strays.map((node) => node.name)).toEqual([]);
    const renamed = before.tree.order.filter(({ id, name, parentId }) => {
      const after = nodes.get(id);
      const wasAsked = action[0] === "edit" && id === action[1];
      return after?.parentId === parentId && after.name !== name && !wasAsked;
    });
    expect(renamed.map((node) => node.name)).toEqual([]);
    expect(undo()).toEqual([]);
    expect(account.snapshot()).toEqual(before.records);
  });
  await fc.assert(property, { seed: 13, numRuns: 400 });
});
