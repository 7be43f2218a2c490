import { describe, expect, test } from "vitest";
import { LANDLINE, person, withFirstTagged } from "./account";

const OLD = "+12025550101";
const NEW = "+12025550102";

describe("an edited number", () => {
  test("keeps its tags, offline and across a restart, and is relinked at the next sync", async () => {
    const { account, phone } = await withFirstTagged(person(7, "Ana", OLD));
    await phone.restart([person(7, "Ana", NEW)]);
    await phone.restart();
    expect(phone.shown()).toEqual({ 7: ["Buyers"] });
    await phone.sync();
    expect(await account.links()).toEqual([`Buyers 7|${OLD}*`, `Buyers 7|${NEW}`]);
    expect(phone.shown()).toEqual({ 7: ["Buyers"] });
    expect(phone.state().unmatchedCount).toBe(0);
  });

  test("matches on phones with either number, but not the old number's next owner", async () => {
    const { account, phone } = await withFirstTagged(person(7, "Ana", OLD));
    const stale = await account.phoneWith([person(91, "Ana", OLD)]);
    phone.setContacts([person(7, "Ana", NEW), person(8, "Next Owner", OLD)]);
    expect(phone.shown()).toEqual({ 7: ["Buyers"] });
    await phone.sync();
    await stale.sync();
    expect(stale.shown()).toEqual({ 91: ["Buyers"] });

    const fresh = await account.phoneWith([person(1, "Ana", NEW), person(2, "Next Owner", OLD)]);
    expect(fresh.shown()).toEqual({ 1: ["Buyers"] });
    expect(fresh.state().unmatchedCount).toBe(0);
  });

  test("is followed by a phone that did not make the link", async () => {
    const { account } = await withFirstTagged(person(7, "Ana", OLD));
    const next = await account.phoneWith([person(91, "Ana", OLD)]);
    next.setContacts([person(91, "Ana", NEW)]);
    await next.sync();
    expect(await account.links()).toEqual([`Buyers 7|${OLD}*`, `Buyers 91|${NEW}`]);
  });

  test("loses both links when untagged, even after a rename", async () => {
    const { account, phone } = await withFirstTagged(person(7, "Ana", OLD));
    phone.setContacts([person(7, "Ana", NEW)]);
    await phone.sync();
    await phone.restart([person(7, "Ana Diaz", NEW)]);
    phone.untag(7, "Buyers");
    await phone.sync();
    expect(await account.links()).toEqual([]);
  });

  test("stays untagged when a phone that knows only the new number untags it", async () => {
    const { account, phone } = await withFirstTagged(person(7, "Ana", OLD));
    phone.setContacts([person(7, "Ana", NEW)]);
    await phone.sync();
    const next = await account.phoneWith([person(91, "Ana", NEW)]);
    next.untag(91, "Buyers");
    for (const each of [next, phone, phone, next]) await each.sync();
    expect([phone.shown(), next.shown()]).toEqual([{}, {}]);
  });

  test("does not bring back a tag that another phone took off meanwhile", async () => {
    const { account, phone } = await withFirstTagged(person(7, "Ana", OLD));
    const next = await account.phoneWith([person(91, "Ana", OLD)]);
    next.untag(91, "Buyers");
    await next.sync();
    phone.setContacts([person(7, "Ana", NEW)]);
    await phone.sync();
    expect(await account.links()).toEqual([]);
  });

  test("can be swapped with someone else's", async () => {
    const { phone } = await withFirstTagged(person(7, "Ana", OLD), person(8, "Bob", NEW));
    phone.tag(8, "Gym");
    phone.setContacts([person(7, "Ana", NEW), person(8, "Bob", OLD)]);
    await phone.sync();
    expect(phone.shown()).toEqual({ 7: ["Buyers"], 8: ["Gym"] });
  });

  test.each([
    [OLD, NEW],
    [OLD, undefined],
    [undefined, NEW]
  ])("can go from %s to %s and back, twice", async (first, second) => {
    const { phone } = await withFirstTagged(person(7, "Ana", first));
    for (const number of [second, first, second, first]) {
      phone.setContacts([person(7, "Ana", number)]);
      expect(phone.shown()).toEqual({ 7: ["Buyers"] });
      await phone.sync();
      expect(phone.shown()).toEqual({ 7: ["Buyers"] });
    }
  });
});

describe("an edited name", () => {
  const bob = person(8, "Bob", LANDLINE);

  test("updates the hint, so that the next phone finds the new name", async () => {
    const { account, phone } = await withFirstTagged(person(7, "Ana", LANDLINE), bob);
    await phone.restart([person(7, "Ana Diaz", LANDLINE), bob]);
    await phone.sync();
    expect(await account.links()).toEqual([`Buyers 7|${LANDLINE}*`]);
    const next = await account.phoneWith([person(1, "Ana Diaz", LANDLINE), bob]);
    expect([phone.shown(), next.shown()]).toEqual([{ 7: ["Buyers"] }, { 1: ["Buyers"] }]);
  });

  test("on a second phone keeps the tags on both, with no tug of war", async () => {
    const { account, phone } = await withFirstTagged(person(7, "Ana", LANDLINE), bob);
    const next = await account.phoneWith([person(91, "Ana", LANDLINE), bob]);
    next.setContacts([person(91, "Annie", LANDLINE), bob]);
    await next.sync();
    const settled = await account.allLinks();
    for (const each of [phone, next, phone]) {
      await each.sync();
      await each.restart();
    }
    expect(await account.allLinks()).toEqual(settled);
    expect([phone.shown(), next.shown()]).toEqual([{ 7: ["Buyers"] }, { 91: ["Buyers"] }]);
  });
});

describe("a new name and a new number together", () => {
  test("are a stranger, who gets nothing, and the link is kept", async () => {
    const { account, phone } = await withFirstTagged(person(7, "Ana", OLD));
    phone.setContacts([person(7, "Stranger", NEW)]);
    await phone.engine.whileEditing("7", async () => phone.setContacts([person(7, "Al", NEW)]));
    await phone.sync();
    expect(phone.shown()).toEqual({});
    expect(await account.links()).toEqual([`Buyers 7|${OLD}`]);
  });

  test.each([
    [OLD, NEW],
    [undefined, NEW],
    [undefined, undefined]
  ])("keep the tags when made in the app, from %s to %s", async (before, after) => {
    const { account, phone } = await withFirstTagged(person(7, "Ana", before));
    await phone.engine.whileEditing("7", async () => phone.setContacts([person(7, "Anna", after)]));
    expect(phone.shown()).toEqual({ 7: ["Buyers"] });
    await phone.sync();
    expect(phone.shown()).toEqual({ 7: ["Buyers"] });
    expect((await account.phoneWith([person(1, "Anna", after)])).shown()).toEqual({
      1: ["Buyers"]
    });
  });

  test("made in the app leave the tags on a phone with the old details", async () => {
    const { account, phone } = await withFirstTagged(person(7, "Ana", OLD));
    await phone.engine.whileEditing("7", async () => phone.setContacts([person(7, "Anna", NEW)]));
    await phone.sync();
    expect((await account.phoneWith([person(1, "Ana", OLD)])).shown()).toEqual({ 1: ["Buyers"] });
  });
});

describe("when this phone's ids change", () => {
  test("tags follow the number, not a namesake who has the old id", async () => {
    const { phone } = await withFirstTagged(person(7, "Jo Smith", OLD), person(8, "Jo Smith", NEW));
    phone.setContacts([person(91, "Jo Smith", OLD), person(7, "Jo Smith", NEW)]);
    expect(phone.shown()).toEqual({ 91: ["Buyers"] });
  });

  test("Bob gets nothing by taking Ana's id as she goes", async () => {
    const { phone } = await withFirstTagged(person(7, "Ana", LANDLINE), person(8, "Bob", LANDLINE));
    phone.setContacts([person(7, "Bob", LANDLINE)]);
    expect(phone.shown()).toEqual({});
  });
});
