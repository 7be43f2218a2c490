import { z } from "zod";
import { groupBy } from "@/logic/groupBy";
import { codesIn, nameIn, numberCode, SEEN_ROW, type SeenRow } from "@/logic/matching/seenContacts";
import { openChunkedTable, type ChunkedTable } from "@/services/storage/chunkedTable";
import type { ScopedStorage } from "@/services/storage/scopedStorage";

export type SeenTable = ReturnType<typeof openSeenTable>;

/** The contacts that this install has seen. Read on first use, which is after most starts. */
export function openSeenTable(storage: ScopedStorage) {
  let opened: ChunkedTable<SeenRow> | undefined;
  let byNumber: Map<string, SeenRow[]> | undefined;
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

  return {
    rows: () => table().rows,
    namesWith(number: string) {
      byNumber ??= groupBy(table().rows.keys(), codesIn);
      return byNumber.get(numberCode(number))?.map(nameIn) ?? [];
    },
    /** A row is removed only for another with its name and numbers, so no name is forgotten. */
    update(add: readonly SeenRow[], remove: readonly SeenRow[] = []) {
      if (add.length + remove.length === 0) return;
      if (byNumber) groupBy(add, codesIn, byNumber);
      // Added first, so that a kill between two chunks forgets nobody.
      table().update(add);
      table().update([], remove);
    }
  };
}
