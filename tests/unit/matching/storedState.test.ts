import { describe, expect, test } from "vitest";
import { nameDigester, shortHash } from "@/logic/matching/digests";
import fixture from "../../fixtures/device-1.json";
import { aLink, idOf } from "../../support/builders";
import { disksIfKilled, memoryKeyValueStore } from "../../support/memoryKeyValueStore";
import { anAccount, LANDLINE, person, startApp, withFirstTagged } from "./account";

const [OLD, NEW] = ["+12025550101", "+12025550102"];
const other = person(8, "Other", "+12025550199");
const BUYER = ["Buyers"];
const keysUnder = (disk, folder) => [...disk.values.keys()].filter((key) => key.includes(folder));

describe("when the app is killed between any two writes", () => {
  test.each([
    ["of a new number", (phone, book) => phone.setContacts(book), person(7, "Ana", NEW)],
    ["of an edit in the app", (phone, book) => phone.editInApp(7, book), person(7, "Anna", NEW)]
  ])("%s, no tag is lost", async (_, edit, edited) => {
    const ana = person(7, "Ana", OLD);
    const { account, phone } = await withFirstTagged(ana, other);
    await phone.flush();
    const disks = await disksIfKilled(phone.disk, async () => {
      await edit(phone, [edited, other]);
      await phone.flush();
    });
    expect(disks.length).toBeGreaterThan(2);
    for (const [at, disk] of disks.entries()) {
      // The app writes to the address book only after its own first write.
      const book = [at === 0 && edited.firstName === "Anna" ? ana : edited, other];
      const after = await startApp({ userId: account.userId, disk }, book);
      expect(after.shown(), `after write ${at}`).toEqual({ 7: BUYER });
    }
  });

  test("of a deletion, her tags return with her", async () => {
    const { account, phone } = await withFirstTagged(person(7, "Ana", OLD), other);
    await phone.flush();
    const disks = await disksIfKilled(phone.disk, async () => {
      phone.setContacts([other]);
      await phone.sync();
      await phone.flush();
    });
    for (const disk of disks) {
      const after = await account.phoneWith([other], {}, disk);
      after.setContacts([person(9, "Ana", OLD), other]);
      await after.sync();
      expect([after.shown(), await account.links()]).toEqual([{ 9: BUYER }, [`Buyers 7|${OLD}`]]);
    }
  });

  test.each([
    ["contactTags", "damaged"],
    ["contactTags", "missing"],
    ["joins", "missing"],
    ["seen", "damaged"]
  ])("of setting aside a chunk of %s that is %s, the tags come back", async (folder, how) => {
    const { account, phone } = await withFirstTagged(person(7, "Ana", OLD), other);
    const book = [person(7, "Ana", NEW), other];
    phone.setContacts(book);
    await phone.sync();
    await phone.flush();
    const [key] = keysUnder(phone.disk, `/${folder}/`);
    if (how === "missing") phone.disk.values.delete(key);
    else phone.disk.values.set(key, "{");

    const disks = await disksIfKilled(phone.disk, () => phone.restart().then(phone.flush));
    expect(phone.records.cursor.getState().missing).toEqual(folder === "seen" ? [] : [folder]);
    for (const disk of disks)
      expect((await account.phoneWith(book, {}, disk)).shown()).toEqual({ 7: BUYER });
  });
});

describe("format 1's memory of matches", () => {
  test("opens whole and offline, after a kill at any write, and rewrites no link", async () => {
    const disk = memoryKeyValueStore(fixture.values);
    const open = async (disk, book = fixture.addressBook) => {
      const phone = await startApp({ userId: fixture.user.id, disk }, book);
      await phone.flush();
      return phone;
    };
    const disks = await disksIfKilled(disk, () => open(disk));
    const renumbered = fixture.addressBook.map((one, at) => ({
      ...one,
      deviceContactId: `9${at}`
    }));
    const housemate = person(1, "Tom Diaz", OLD);

    for (const killed of disks) {
      const phone = await open(killed);
      expect(Object.values(phone.shown())).toEqual([
        ["Clients"],
        ["Café 🎉"],
        ["Unsynced"],
        ["Café 🎉"]
      ]);
      expect([
        phone.records.queued("contactTags").length,
        phone.records.queued("joins").length
      ]).toEqual([1, 3]);
      expect([...keysUnder(killed, "/matches/"), ...keysUnder(killed, "setAside")]).toEqual([]);
      const moved = await open(killed, [...renumbered, housemate]);
      expect(Object.keys(moved.shown())).toEqual(["90", "91", "92", "93"]);
    }
  });

  /** A phone with these links, and for each a row: its contact, sharers and flags, and any rest. */
  async function upgraded(book, ...remembered) {
    const account = await anAccount();
    const digest = nameDigester(account.userId);
    const links = remembered.map(([link]) => ({
      ...link,
      nameHint: link.nameHint && digest(link.nameHint)
    }));
    await account.api.push({ contactTags: links });
    const { disk, flush } = await account.phoneWith([]);
    await flush();
    const rows = remembered.map(([, contact, rest], at) => {
      const [id, number] = links[at].contactKey.split("|");
      const key = shortHash(id) + shortHash(`${number}|${links[at].nameHint ?? ""}`);
      return key + shortHash(contact.deviceContactId) + digest(contact) + rest;
    });
    disk.values.set(
      `groupTexting/user/${account.userId}/matches/0`,
      JSON.stringify({ format: 1, data: rows.join(" ") })
    );
    return { account, phone: await account.phoneWith(book, {}, disk) };
  }
  const ana = person(7, "Ana", OLD);

  test("joins links under an old number to the new one", async () => {
    const now = person(7, "Ana Ruiz", NEW);
    const { account, phone } = await upgraded(
      [now],
      [aLink("Buyers", ana, { nameHint: ana }), ana, "14"],
      [aLink("Buyers", now), now, "10"]
    );
    expect(phone.notFound()).toEqual([]);
    phone.untag(7, "Buyers");
    await phone.sync();
    expect(await account.links()).toEqual([]);
  });

  test("follows an edit made before the new release first opens", async () => {
    const { phone } = await upgraded([person(7, "Ana", NEW)], [aLink("Buyers", ana), ana, "10"]);
    expect(phone.shown()).toEqual({ 7: BUYER });
  });

  test("does not turn a guess between two holders into a join", async () => {
    const book = [person(1, "Al", LANDLINE), person(2, "Bo", LANDLINE)];
    const { account } = await upgraded(book, [
      aLink("Buyers", person(7, "Ana", LANDLINE)),
      book[0],
      "20"
    ]);
    expect(await account.allJoins()).toEqual([]);
  });

  test("parks the links that went with a contact, and not those that were untagged", async () => {
    const gone = { deleted: true, updatedAt: new Date(Date.now() - 1000).toISOString() };
    const note = `18,${Date.now().toString(36)},${shortHash(idOf("Buyers"))}`;
    const { phone } = await upgraded(
      [other],
      [aLink("Buyers", ana, gone), ana, note],
      [aLink("Gym", ana, gone), ana, note]
    );
    phone.setContacts([person(9, "Ana", OLD), other]);
    expect(phone.shown()).toEqual({ 9: BUYER });
  });

  test("never deletes the tags of contacts whom the user chose to keep", async () => {
    const { account } = await upgraded([other], [aLink("Buyers", ana), ana, "18"]);
    expect(await account.links()).toHaveLength(1);
  });
});
