import { z } from "zod";
import { codesIn, nameIn, numberCode, SEEN_ROW, type SeenRow } from "@/logic/matching/seenContacts";
import { openChunkedTable, type ChunkedTable } from "@/services/storage/chunkedTable";
import type { ScopedStorage } from "@/services/storage/scopedStorage";

export type SeenTable = ReturnType<typeof openSeenTable>;

/** The contacts that this install has seen. Read on first use, which is after most starts. */
export function openSeenTable(storage: ScopedStorage) {
  let opened: ChunkedTable<SeenRow> | undefined;
  let names: Map<string, string[]> | undefined;
  const table = () =>
    (opened ??= openChunkedTable<SeenRow>(storage, {
      name: "seen",
      rowsPerChunk: 250,
      keyOf: (row) => row,
      encode: (rows) => rows.join(" "),
      decoder: z
        .string()
        .transform((text) => text.split(" "))
        .refine((rows) => rows.every((row) => SEEN_ROW.test(row)))
    }));
  const noteName = (row: SeenRow) =>
    codesIn(row).forEach((code) => names?.set(code, (names.get(code) ?? []).concat(nameIn(row))));

  return {
    rows: () => table().rows,
    namesWith(number: string) {
      if (!names) {
        names = new Map();
        table().rows.forEach(noteName);
      }
      return names.get(numberCode(number)) ?? [];
    },
    /** A row is removed only for another with its name and numbers, so no name is forgotten. */
    update(add: readonly SeenRow[], remove: readonly SeenRow[] = []) {
      if (add.length + remove.length === 0) return;
      if (names) add.forEach(noteName);
      // Added first, so that a kill between two chunks forgets nobody.
      table().update(add);
      table().update([], remove);
    }
  };
}
