import { z } from "zod";
import type { RecordKind } from "@protocol/records";
import { openChunkedTable } from "@/services/storage/chunkedTable";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import type { RecordEntry, RecordTable } from "@/types/recordEdits";
import { openLinkTable } from "./linkTable";

type RecordTables = { [Kind in RecordKind]: RecordTable<Kind> };

// Shapes only: a record that breaks one of the server's limits must still open on the phone.
// They are plain functions because a start checks every value, and a schema costs far more.
const TIME = z.regexes.datetime({});
const text = (value: unknown) => typeof value === "string";
const textOrNull = (value: unknown) => value === null || text(value);
const textOrNothing = (value: unknown) => value === undefined || textOrNull(value);
const time = (value: unknown) => text(value) && TIME.test(value);
const flag = (value: unknown) => typeof value === "boolean";
const isPushState = (value: unknown) =>
  value === "pushed" || value === "queued" || text((value as { refused?: unknown })?.refused);
const unordered = { id: text, updatedAt: time, deleted: flag };
const common = { id: text, sortIndex: Number.isFinite, updatedAt: time, deleted: flag };

/** A record is stored as its push state and then its values, in the order of these columns. */
const COLUMNS = {
  doNotText: unordered,
  joins: unordered,
  tags: {
    ...common,
    name: text,
    parentId: textOrNull,
    createdAt: time,
    mergedInto: textOrNothing
  },
  categories: { ...common, name: text },
  templates: { ...common, categoryId: textOrNull, title: text, body: text }
};

export function openRecordTables(
  storage: ScopedStorage,
  userId: string,
  onDamaged: (kind: RecordKind) => void
): RecordTables {
  function openTable<Kind extends keyof typeof COLUMNS>(name: Kind, rowsPerChunk: number) {
    const fields = Object.keys(COLUMNS[name]) as (keyof RecordEntry<Kind>["record"])[];
    const checks: ((value: unknown) => boolean)[] = Object.values(COLUMNS[name]);

    function readRow(values: unknown) {
      if (!Array.isArray(values) || values.length > fields.length + 1 || !isPushState(values[0])) {
        throw new Error("A stored record has the wrong shape");
      }
      const record: Record<PropertyKey, unknown> = { userId };
      checks.forEach((check, column) => {
        const value: unknown = values[column + 1];
        if (!check(value)) throw new Error("A stored record has a value of the wrong type");
        // JSON has no undefined, so a value that was left out comes back as null.
        record[fields[column] as string] = check === textOrNothing ? (value ?? undefined) : value;
      });
      return { record, pushState: values[0] } as RecordEntry<Kind>;
    }

    const table = openChunkedTable<RecordEntry<Kind>>(storage, {
      name,
      rowsPerChunk,
      keyOf: ({ record }) => record.id,
      encode: (entries) =>
        entries.map((entry) => [entry.pushState, ...fields.map((field) => entry.record[field])]),
      decoder: z.custom<unknown[]>(Array.isArray).transform((rows) => rows.map(readRow)),
      onDamaged: () => onDamaged(name)
    });
    const get = (id: string) => table.rows.get(id);
    const find = ({ id }: { id: string }) => get(id);
    return {
      rows: { get, find, values: () => table.rows.values() },
      update(put: readonly RecordEntry<Kind>[], drop: readonly string[]) {
        const replaced = put.map(({ record }) => find(record));
        table.update(put, drop);
        return replaced;
      }
    };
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
