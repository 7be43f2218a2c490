import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { z } from "zod";
import { openChunkedTable } from "@/services/storage/chunkedTable";
import { openScopedStorage } from "@/services/storage/scopedStorage";
import { memoryKeyValueStore } from "../../support/memoryKeyValueStore";

async function openTable(disk, onDamaged?) {
  const storage = await openScopedStorage(disk, "test");
  const table = openChunkedTable(storage, {
    name: "rows",
    rowsPerChunk: 4,
    onDamaged,
    keyOf: (row) => String(row.id),
    encode: (rows) => rows,
    decoder: z.array(z.object({ id: z.number(), value: z.number() }))
  });
  return { ...table, flush: storage.flush };
}

const rowsUpTo = (count) => Array.from({ length: count }, (_, id) => ({ id, value: 0 }));

describe("a chunked table", () => {
  it("holds what a plain map would, through any edits and restarts", async () => {
    const step = fc.record({
      put: fc.array(fc.record({ id: fc.nat(40), value: fc.nat(9) })),
      remove: fc.array(fc.nat(40).map(String)),
      restart: fc.boolean()
    });
    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 20 }), async (steps) => {
        const disk = memoryKeyValueStore();
        const expected = new Map();
        let table = await openTable(disk);
        for (const { put, remove, restart } of steps) {
          table.update(put, remove);
          remove.forEach((key) => expected.delete(key));
          put.forEach((row) => expected.set(String(row.id), { ...row }));
          await table.flush();
          if (restart) table = await openTable(disk);
        }
        expect((await openTable(disk)).rows).toEqual(expected);
      }),
      { seed: 1 }
    );
  });

  it("writes one chunk for one edit", async () => {
    const disk = memoryKeyValueStore();
    const table = await openTable(disk);
    table.update(rowsUpTo(600));
    await table.flush();
    const wholeTable = disk.bytesWritten;

    table.update([{ id: 300, value: 1 }]);
    await table.flush();

    expect(disk.bytesWritten - wholeTable).toBeLessThan(wholeTable / 90);
  });

  it.each([
    ["is damaged", "{"],
    ["has lost its file, as iOS reports it", null]
  ])("opens the other chunks when one %s", async (_, stored) => {
    const disk = memoryKeyValueStore();
    const table = await openTable(disk);
    table.update(rowsUpTo(12));
    await table.flush();
    disk.values.set("groupTexting/test/rows/0", stored);

    const onDamaged = vi.fn();
    const reopened = await openTable(disk, onDamaged);

    expect(onDamaged).toHaveBeenCalledOnce();
    expect([...reopened.rows.keys()]).toEqual(["4", "5", "6", "7", "8", "9", "10", "11"]);
  });
});
