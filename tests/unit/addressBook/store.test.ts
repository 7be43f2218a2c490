import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { buildDirectory, withContact } from "@/logic/contacts/directory";
import { openAddressBook } from "@/services/addressBook/addressBookStore";
import { openFirstSeenTimes } from "@/services/addressBook/firstSeenTimes";
import { openScopedStorage } from "@/services/storage/scopedStorage";
import { aContact } from "../../support/builders";
import { memoryKeyValueStore } from "../../support/memoryKeyValueStore";

const ANA = aContact("Ana Diaz", "202-555-0101");
const BOB = aContact("Bob Reed", "202-555-0102");

async function aBook(contacts, access = "granted") {
  const phone = { contacts, access };
  const readAll = vi.fn(async () => structuredClone(phone.contacts));
  async function reread(id) {
    const current = phone.contacts.find((contact) => contact.deviceContactId === id);
    if (!current) throw new Error("gone");
    return { current: structuredClone(current) };
  }
  const device = { region: () => "US", access: async () => phone.access, readAll, reread };
  const firstSeen = openFirstSeenTimes(await openScopedStorage(memoryKeyValueStore(), "device"));
  const { store, refresh, refreshOne } = openAddressBook(device, firstSeen, () => 1000);
  await refresh();

  const published = [];
  store.subscribe(({ status, access, directory }) =>
    published.push(`${status} ${access} ${directory.contacts.length}`)
  );
  return { phone, readAll, store, refresh, refreshOne, published };
}

describe("the address book in memory", () => {
  it("tells nobody when a read finds no change, in whatever order it comes", async () => {
    const { phone, refresh, published } = await aBook([ANA, BOB]);
    phone.contacts = [BOB, ANA];
    await refresh();
    expect(published).toEqual([]);
  });

  it.each([
    { lastName: "Reed" },
    { middleName: "Luz" },
    { nickname: "Nita" },
    { company: "Acme" },
    { instagram: "ana" },
    { emails: ["ana@example.com"] },
    { phones: [{ label: "home", number: "202-555-0101" }] },
    { deviceContactId: "91" }
  ])("notices the change %j", async (change) => {
    const { phone, store, refresh } = await aBook([ANA]);
    phone.contacts = [{ ...ANA, ...change }];
    await refresh();
    expect(store.getState().directory.contacts).toEqual(phone.contacts);
  });

  it("keeps the same object for a contact that has not changed", async () => {
    const { phone, store, refresh } = await aBook([ANA, BOB]);
    const [, bob] = store.getState().directory.contacts;
    phone.contacts = [{ ...ANA, company: "Acme" }, BOB];
    await refresh();
    expect(store.getState().directory.contacts[1]).toBe(bob);
  });

  it("reads only the saved contact, and puts it in its place", async () => {
    const { phone, readAll, store, refreshOne } = await aBook([ANA, BOB]);
    const [zoe, cy] = [{ ...ANA, firstName: "Zoe" }, aContact("Cy Ito", "202-555-0103")];
    phone.contacts = [zoe, BOB, cy];
    await Promise.all([refreshOne(zoe.deviceContactId), refreshOne(cy.deviceContactId)]);

    expect(store.getState().directory).toEqual(buildDirectory(phone.contacts));
    expect([...store.getState().addedAt]).toEqual([[cy.deviceContactId, 1000]]);
    expect(readAll).toHaveBeenCalledTimes(1);
  });

  it("reads the whole book when the saved contact has been given another id", async () => {
    const { phone, store, refreshOne } = await aBook([ANA]);
    phone.contacts = [{ ...ANA, deviceContactId: "91" }];
    await refreshOne(ANA.deviceContactId);
    expect(store.getState().directory.contacts).toEqual(phone.contacts);
  });

  it("is in the same order after single saves as after a whole read", () => {
    const save = fc.record({
      id: fc.nat(8),
      name: fc.constantFrom("Al", "Bo", "Émile", "李", "7")
    });
    const property = fc.property(fc.array(save), (saves) => {
      const contacts = saves.map(({ id, name }) =>
        aContact(`${name} ${id}`, "", { deviceContactId: String(id) })
      );
      const latest = new Map(contacts.map((contact) => [contact.deviceContactId, contact]));
      expect(contacts.reduce(withContact, buildDirectory([]))).toEqual(
        buildDirectory([...latest.values()])
      );
    });
    fc.assert(property, { seed: 5 });
  });

  it("never passes a failed read off as an empty address book", async () => {
    const { readAll, refresh, published } = await aBook([ANA, BOB]);
    readAll.mockRejectedValueOnce(new Error("busy"));
    await refresh();
    await refresh();
    expect(published).toEqual(["failed granted 2", "ready granted 2"]);
  });

  it("never shows full access beside the contacts of a limited read", async () => {
    const { phone, refresh, published } = await aBook([ANA], "limited");
    Object.assign(phone, { access: "granted", contacts: [ANA, BOB] });
    await refresh();
    expect(published).toEqual(["ready granted 2"]);
  });

  it("forgets everyone when access is taken away", async () => {
    const { phone, refresh, published } = await aBook([ANA]);
    phone.access = "denied";
    await refresh();
    expect(published).toEqual(["ready denied 0"]);
  });

  it("answers many requests made during a slow read with one more read", async () => {
    const { phone, readAll, store, refresh } = await aBook([ANA]);
    let finish;
    readAll.mockClear().mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
    void refresh();
    await vi.waitFor(() => expect(readAll).toHaveBeenCalled());

    phone.contacts = [ANA, BOB];
    const later = [refresh(), refresh(), refresh()];
    finish([ANA]);
    await later[0];
    expect(store.getState().directory.contacts).toHaveLength(2);
    await Promise.all(later);
    expect(readAll).toHaveBeenCalledTimes(2);
  });
});
