import { RECORD_KINDS, type RecordKind } from "@protocol/records";

interface StoredJson {
  kind: RecordKind;
  body: string;
}

/** A JSON object of the record lists and `fields`. Stored records go in as they are, unparsed. */
export function replyJson(rows: StoredJson[], fields: object = {}): string {
  const lists = RECORD_KINDS.map((kind) => {
    const bodies = rows.filter((row) => row.kind === kind).map((row) => row.body);
    return `"${kind}":[${bodies.join(",")}]`;
  });
  const others = Object.entries(fields).map(
    ([name, value]) => `"${name}":${JSON.stringify(value)}`
  );
  return `{${[...lists, ...others].join(",")}}`;
}
