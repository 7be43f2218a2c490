import { describe, expect, it, vi } from "vitest";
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
  const device = { region: () => "US", access: async () => phone.access, readAll };
  const firstSeen = openFirstSeenTimes(await openScopedStorage(memoryKeyValueStore(), "device"));
  const { store, refresh } = openAddressBook(device, firstSeen, () => 1000);
  await refresh();

  const published = [];
  store.subscribe(({ status, access, directory }) =>
    published.push(`${status} ${access} ${directory.contacts.length}`)
  );
  return { phone, readAll, store, refresh, published };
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
