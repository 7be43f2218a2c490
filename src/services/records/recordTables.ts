import { z } from "zod";
import type { RecordKind, RecordOf } from "@protocol/records";
import { openChunkedTable, type ChunkedTable } from "@/services/storage/chunkedTable";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import type { RecordEntry } from "@/types/recordEdits";
import { packLinks, packedLinksSchema, unpackLinks } from "./linkPacking";

export type RecordTables = { [Kind in RecordKind]: ChunkedTable<RecordEntry<Kind>> };

const pushState = z.union([z.enum(["pushed", "queued"]), z.object({ refused: z.string() })]);

// Shapes only: a record that breaks one of the server's limits must still open on the phone.
const common = {
  id: z.string(),
  userId: z.string(),
  sortIndex: z.number(),
  updatedAt: z.iso.datetime(),
  deleted: z.boolean()
};

export function openRecordTables(storage: ScopedStorage, userId: string): RecordTables {
  const keyOf = (entry: { record: { id: string } }) => entry.record.id;

  const plainTable = <Kind extends RecordKind>(
    name: Kind,
    rowsPerChunk: number,
    record: z.ZodType<RecordOf<Kind>>
  ) =>
    openChunkedTable<RecordEntry<Kind>>(storage, {
      name,
      rowsPerChunk,
      keyOf,
      encode: (entries) => entries,
      decoder: z.array(z.object({ record, pushState }))
    });

  return {
    tags: plainTable(
      "tags",
      50,
      z.object({
        ...common,
        name: z.string(),
        parentId: z.string().nullable(),
        createdAt: z.iso.datetime()
      })
    ),
    categories: plainTable("categories", 50, z.object({ ...common, name: z.string() })),
    templates: plainTable(
      "templates",
      20,
      z.object({
        ...common,
        categoryId: z.string().nullable(),
        title: z.string(),
        body: z.string()
      })
    ),
    contactTags: openChunkedTable<RecordEntry<"contactTags">>(storage, {
      name: "contactTags",
      rowsPerChunk: 100,
      keyOf,
      groupOf: (entry) => entry.record.contactKey,
      encode: packLinks,
      decoder: packedLinksSchema.transform((packed) => unpackLinks(packed, userId))
    })
  };
}
