import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { z } from "zod";
import { openScopedStorage } from "@/services/storage/scopedStorage";
import { disksIfKilled, memoryKeyValueStore } from "../../support/memoryKeyValueStore";

const KEY = "groupTexting/user/a/note";

describe("stored values", () => {
  it("are there after a restart, for their owner only", async () => {
    const disk = memoryKeyValueStore();
    const storage = await openScopedStorage(disk, "user/a");
    storage.write("note", "first");
    storage.write("note", "second");
    await storage.flush();

    expect((await openScopedStorage(disk, "user/a")).read("note", z.string())).toBe("second");
    expect((await openScopedStorage(disk, "user/ab")).read("note", z.string())).toBeUndefined();
  });

  it.each([
    ["cut short", '{"format":1,"data":"hel'],
    ["of the wrong shape", '{"format":1,"data":7}'],
    ["from a later format", '{"format":3,"data":"hello"}']
  ])("are set aside and reported when %s", async (_fault, text) => {
    const disk = memoryKeyValueStore({ [KEY]: text });
    const storage = await openScopedStorage(disk, "user/a");

    expect(storage.read("note", z.string())).toBeUndefined();
    storage.write("note", "new");
    await storage.flush();

    expect(disk.values.get("groupTexting/user/a/setAside/note/1")).toBe(text);
    expect(storage.health.getState().setAside).toEqual(["note"]);
  });

  it("are upgraded from format 1 as they are read, with nothing written", async () => {
    const disk = memoryKeyValueStore({ [KEY]: '{"format":1,"data":"old"}' });
    const storage = await openScopedStorage(disk, "user/a");
    const read = () => storage.read("note", z.array(z.string()), { fromFormat1: (old) => [old] });

    expect([read(), disk.bytesWritten]).toEqual([["old"], 0]);
    storage.write("note", ["new"]);
    expect(read()).toEqual(["new"]);
  });

  it("are reported when they go missing", async () => {
    const disk = memoryKeyValueStore();
    const before = await openScopedStorage(disk, "user/a");
    before.write("note", "kept");
    await before.flush();
    disk.values.delete(KEY);

    const storage = await openScopedStorage(disk, "user/a");
    expect(storage.read("note", z.string())).toBeUndefined();
    await storage.flush();
    expect(storage.health.getState().setAside).toEqual(["note"]);
  });

  it("never look lost or damaged, at whichever write the app is killed", async () => {
    const step = fc.record({
      name: fc.constantFrom(..."abcd"),
      value: fc.option(fc.nat(9)),
      pause: fc.nat(6)
    });
    const property = fc.asyncProperty(
      fc.array(step, { maxLength: 20, size: "max" }),
      async (steps) => {
        const disk = memoryKeyValueStore();
        const storage = await openScopedStorage(disk, "user/a");
        const disks = await disksIfKilled(disk, async () => {
          for (const { name, value, pause } of steps) {
            if (value === null) storage.remove(name);
            else storage.write(name, value);
            for (let tick = 0; tick < pause; tick++) await Promise.resolve();
          }
          await storage.flush();
        });
        for (const left of disks) {
          const reopened = await openScopedStorage(left, "user/a");
          for (const name of reopened.names("")) expect(reopened.read(name, z.int())).toBeDefined();
        }
        const last = await openScopedStorage(disk, "user/a");
        for (const name of "abcd")
          expect(last.read(name, z.int())).toBe(storage.read(name, z.int()));
      }
    );
    await fc.assert(property, { seed: 1 });
  });

  it("are not overwritten while their damaged copy can't be stored", async () => {
    const disk = memoryKeyValueStore({ [KEY]: "damaged" });
    const storage = await openScopedStorage(disk, "user/a");
    disk.failWrites = true;

    storage.read("note", z.string());

    await expect(storage.flush()).rejects.toThrow();
    expect(disk.values.get(KEY)).toBe("damaged");
  });

  it("report a failed write, and are stored by the next try", async () => {
    const disk = memoryKeyValueStore();
    const storage = await openScopedStorage(disk, "user/a");
    disk.failWrites = true;
    storage.write("note", "kept");
    await expect(storage.flush()).rejects.toThrow();
    expect(storage.health.getState().writeFailed).toBe(true);

    disk.failWrites = false;
    await storage.flush();

    expect(storage.health.getState().writeFailed).toBe(false);
    expect(disk.values.get(KEY)).toContain("kept");
  });

  it("keep a change made while the earlier value was being written", async () => {
    const disk = memoryKeyValueStore();
    const storage = await openScopedStorage(disk, "user/a");
    const { setItem } = disk;
    disk.setItem = async (key, text) => {
      storage.write("note", "later");
      await setItem(key, text);
    };

    storage.write("note", "earlier");
    await storage.flush();

    expect(disk.values.get(KEY)).toContain("later");
  });

  it("stay gone after an erase, even if something writes late", async () => {
    const disk = memoryKeyValueStore({ [KEY]: "{}", "groupTexting/device/settings": "{}" });
    const storage = await openScopedStorage(disk, "user/a");

    await storage.erase();
    storage.write("note", "late");
    await storage.flush();

    expect([...disk.values.keys()]).toEqual(["groupTexting/device/settings"]);
  });
});
