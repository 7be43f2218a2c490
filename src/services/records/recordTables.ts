import { z } from "zod";
import type { RecordKind } from "@protocol/records";
import { openChunkedTable } from "@/services/storage/chunkedTable";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import type { RecordEntry, RecordTable } from "@/types/recordEdits";
import { openLinkTable } from "./linkTable";

type RecordTables = { [Kind in RecordKind]: RecordTable<Kind> };

// Shapes only: a record that breaks one of the server's limits must still open on the phone.
const text = z.string();
const time = z.iso.datetime();
const pushState = z.union([z.enum(["pushed", "queued"]), z.object({ refused: text })]);
const optionalText = text.nullish().transform((value) => value ?? undefined);
const unordered = { id: text, updatedAt: time, deleted: z.boolean() };
const common = { id: text, sortIndex: z.number(), updatedAt: time, deleted: z.boolean() };

/** A record is stored as its push state and then its values, in the order of these columns. */
const COLUMNS = {
  doNotText: unordered,
  joins: unordered,
  tags: {
    ...common,
    name: text,
    parentId: text.nullable(),
    createdAt: time,
    mergedInto: optionalText
  },
  categories: { ...common, name: text },
  templates: { ...common, categoryId: text.nullable(), title: text, body: text }
};

export function openRecordTables(
  storage: ScopedStorage,
  userId: string,
  onDamaged: (kind: RecordKind) => void
): RecordTables {
  function openTable<Kind extends keyof typeof COLUMNS>(name: Kind, rowsPerChunk: number) {
    const fields = Object.keys(COLUMNS[name]) as (keyof RecordEntry<Kind>["record"])[];
    const row = z
      .tuple([pushState, ...Object.values(COLUMNS[name])])
      .transform((values: unknown[]) => {
        const record: Record<PropertyKey, unknown> = { userId };
        fields.forEach((field, column) => (record[field] = values[column + 1]));
        return { record, pushState: values[0] } as RecordEntry<Kind>;
      });

    return openChunkedTable<RecordEntry<Kind>>(storage, {
      name,
      rowsPerChunk,
      keyOf: ({ record }) => record.id,
      encode: (entries) =>
        entries.map((entry) => [entry.pushState, ...fields.map((field) => entry.record[field])]),
      decoder: z.array(row),
      onDamaged: () => onDamaged(name)
    });
  }

  return {
    doNotText: openTable("doNotText", 200),
    joins: openTable("joins", 200),
    tags: openTable("tags", 50),
    categories: openTable("categories", 50),
    templates: openTable("templates", 20),
    contactTags: openLinkTable(storage, userId, () => onDamaged("contactTags"))
  };
}
