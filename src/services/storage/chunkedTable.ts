import type { z } from "zod";
import type { ScopedStorage } from "./scopedStorage";

export interface TableLayout<Row> {
  name: string;
  rowsPerChunk: number;
  keyOf(row: Row): string;
  encode(rows: Row[]): unknown;
  decoder: z.ZodType<Row[]>;
}

export interface ChunkedTable<Row> {
  /** Changes in place. */
  rows: ReadonlyMap<string, Row>;
  /** Whether a chunk was set aside while opening. */
  damaged: boolean;
  update(rows: Iterable<Row>, removedKeys?: Iterable<string>): void;
}

interface Chunk {
  name: string;
  keys: Set<string>;
}

/**
 * A collection stored as many small values, because Android can't read back a large one, and so
 * that an edit costs the same however big the collection is.
 */
export function openChunkedTable<Row>(
  storage: ScopedStorage,
  layout: TableLayout<Row>
): ChunkedTable<Row> {
  const { keyOf, rowsPerChunk } = layout;
  const prefix = `${layout.name}/`;
  const rows = new Map<string, Row>();
  const chunks = new Map<string, Chunk>();
  const chunkByKey = new Map<string, Chunk>();
  let damaged = false;

  function chunkNamed(name: string): Chunk {
    const chunk = chunks.get(name) ?? { name, keys: new Set() };
    chunks.set(name, chunk);
    return chunk;
  }

  function place(row: Row, chunk: Chunk) {
    const key = keyOf(row);
    rows.set(key, row);
    chunk.keys.add(key);
    chunkByKey.set(key, chunk);
  }

  for (const name of storage.names(prefix)) {
    const stored = storage.read(name, layout.decoder);
    if (stored === undefined) damaged = true;
    const chunk = chunkNamed(name);
    for (const row of stored ?? []) place(row, chunk);
  }

  function save({ name, keys }: Chunk) {
    if (keys.size === 0) storage.remove(name);
    else storage.write(name, layout.encode([...keys].map((key) => rows.get(key) as Row)));
  }

  function update(changedRows: Iterable<Row>, removedKeys: Iterable<string> = []) {
    const touched = new Set<Chunk>();
    let firstWithRoom = 0;
    const chunkWithRoom = () => {
      while (chunkNamed(prefix + firstWithRoom).keys.size >= rowsPerChunk) firstWithRoom += 1;
      return chunkNamed(prefix + firstWithRoom);
    };

    for (const key of removedKeys) {
      const chunk = chunkByKey.get(key);
      if (!chunk || !rows.delete(key)) continue;
      chunk.keys.delete(key);
      touched.add(chunk);
    }
    for (const row of changedRows) {
      const chunk = chunkByKey.get(keyOf(row)) ?? chunkWithRoom();
      place(row, chunk);
      touched.add(chunk);
    }
    touched.forEach(save);
  }

  return { rows, damaged, update };
}
