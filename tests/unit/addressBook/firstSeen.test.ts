import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { openFirstSeenTimes } from "@/services/addressBook/firstSeenTimes";
import { openScopedStorage } from "@/services/storage/scopedStorage";
import fixture from "../../fixtures/device-1.json";
import { aContact, idOf } from "../../support/builders";
import { memoryKeyValueStore } from "../../support/memoryKeyValueStore";

const people = (count) =>
  Array.from({ length: count }, (_, index) =>
    aContact(`Person ${index}`, `+1202555${index}`, { deviceContactId: idOf(`person ${index}`) })
  );
const [ANA, BOB, LEE] = ["Ana Diaz", "Bob Diaz", "Lee Park"].map((name) =>
  aContact(name, "202-555-0143")
);

/** Each call is a fresh start of the app on the same disk. */
function anInstall(disk = memoryKeyValueStore()) {
  async function run(act) {
    const storage = await openScopedStorage(disk, "device");
    const result = act(openFirstSeenTimes(storage));
    await storage.flush();
    return result;
  }
  return {
    disk,
    create: (contact, now) => run((times) => times.noteCreated(contact, now)),
    read: (contacts, now, whole = true) =>
      run((times) => Object.fromEntries(times.noteRead(contacts, { whole, now })))
  };
}

describe("first-seen times", () => {
  it("leaves the first scan undated, and dates a newcomer once", async () => {
    const app = anInstall();
    expect(await app.read([ANA], 1)).toEqual({});
    expect(await app.read([ANA, BOB], 2)).toEqual({ "Bob Diaz": 2 });
    expect(await app.read([ANA, BOB], 3)).toEqual({ "Bob Diaz": 2 });
  });

  it("does not take an empty or limited read for the first scan", async () => {
    const app = anInstall();
    await app.read([], 1);
    await app.read([ANA], 2, false);
    expect(await app.read([ANA, BOB], 3)).toEqual({});
  });

  it.each([
    ["an empty address book", [], true],
    ["limited access", [ANA], false]
  ])("dates contacts that are added one by one after starting with %s", async (_, first, whole) => {
    const app = anInstall();
    await app.read(first, 1, whole);
    await app.read([...first, BOB], 2, whole);
    const dates = await app.read([...first, BOB, LEE], 3, whole);
    expect(dates).toEqual({ "Bob Diaz": 2, "Lee Park": 3 });
  });

  it("gives a stranger who takes over an id a date of their own", async () => {
    const times = openFirstSeenTimes(await openScopedStorage(memoryKeyValueStore(), "device"));
    const read = (now, ...contacts) =>
      Object.fromEntries(times.noteRead(contacts, { whole: true, now }));
    const carl = aContact("Carl Ito", "202-555-0177", { deviceContactId: "Bob Diaz" });
    read(1, ANA);
    read(2, ANA, BOB);
    const dates = read(3, ANA, carl, { ...BOB, deviceContactId: "9" });
    expect(dates).toEqual({ "Bob Diaz": 3, 9: 2 });
  });

  it("keeps format 1's dates, also when the ids change afterwards", async () => {
    const app = anInstall(memoryKeyValueStore(fixture.values));
    const time = 1799220696796;
    expect(await app.read(fixture.addressBook, 1)).toEqual({ 5: time });
    const renumbered = fixture.addressBook.map((one, at) => ({
      ...one,
      deviceContactId: `9${at}`
    }));
    expect(await app.read(renumbered, 2)).toEqual({ 94: time });
  });

  it("dates a contact made in the app, even before the other contacts have arrived", async () => {
    const app = anInstall();
    await app.create(LEE, 1);
    await app.read([LEE], 2);
    expect(await app.read([...people(6), LEE], 3)).toEqual({ "Lee Park": 1 });
  });

  it("follows people who are renamed or get new ids, without growing", async () => {
    const app = anInstall();
    const stored = () => [...app.disk.values.values()].join("").length;
    await app.read([ANA], 1);
    await app.read([ANA, BOB], 2);
    const size = stored();

    const renumbered = [ANA, BOB].map((one, index) => ({ ...one, deviceContactId: `9${index}` }));
    expect(await app.read(renumbered, 3)).toEqual({ 91: 2 });
    expect(await app.read([{ ...renumbered[0], lastName: "Reed" }], 4)).toEqual({});
    expect(stored()).toBe(size);
  });

  it("does not make people look new when their part of the cache is damaged", async () => {
    const app = anInstall();
    await app.read([ANA, BOB], 1);
    app.disk.values.set("groupTexting/device/firstSeen/0", "{");
    expect(await app.read([ANA, BOB], 2)).toEqual({});
    expect(await app.read([ANA, BOB, LEE], 3)).toEqual({ "Lee Park": 3 });
  });

  it("never changes anyone's date, whatever short reads come between", async () => {
    const everyone = people(8);
    const read = fc.record({ contacts: fc.subarray(everyone), whole: fc.boolean() });
    await fc.assert(
      fc.asyncProperty(fc.array(read, { maxLength: 8 }), async (reads) => {
        const app = anInstall();
        const dates = new Map();
        for (const [step, { contacts, whole }] of reads.entries()) {
          const addedAt = await app.read(contacts, step + 1, whole);
          for (const { deviceContactId: id } of contacts) {
            if (dates.has(id)) expect(addedAt[id]).toBe(dates.get(id));
            dates.set(id, addedAt[id]);
          }
        }
      }),
      { seed: 5 }
    );
  });

  it("holds 10,000 contacts in about 100 KB of small values that name nobody", async () => {
    const app = anInstall();
    await app.read(people(10_000), 1);
    const values = [...app.disk.values.values()];
    expect(values.join("").length).toBeLessThan(102_000);
    expect(Math.max(...values.map((value) => value.length))).toBeLessThan(11_000);
    expect(values.join("")).not.toMatch(/Person|1202555/);

    app.disk.bytesWritten = 0;
    expect(await app.read([...people(10_000), LEE], 2)).toEqual({ "Lee Park": 2 });
    expect(app.disk.bytesWritten).toBeLessThan(11_000);
  });
});
