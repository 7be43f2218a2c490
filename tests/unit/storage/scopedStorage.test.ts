import { describe, expect, it } from "vitest";
import { z } from "zod";
import { openScopedStorage } from "@/services/storage/scopedStorage";
import { memoryKeyValueStore } from "../../support/memoryKeyValueStore";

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
