import type { z } from "zod";
import type { ReadOptions, ScopedStorage } from "./scopedStorage";

export interface TableLayout<Row> extends ReadOptions {
  name: string;
  rowsPerChunk: number;
  keyOf(row: Row): string;
  encode(rows: Row[]): unknown;
  decoder: z.ZodType<Row[]>;
}

export interface ChunkedTable<Row> {
  /** Changes in place. */
  rows: ReadonlyMap<string, Row>;
  update(rows: Iterable<Row>, removedKeys?: Iterable<string>): void;
}

interface Chunk {
  name: string;
  keys: string[];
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
  // Made at the first edit, since most starts only read.
  let chunkByKey: Map<string, Chunk> | undefined;

  function openChunk(name: string): Chunk {
    const chunk = chunks.get(name) ?? { name, keys: [] };
    chunks.set(name, chunk);
    return chunk;
  }

  for (const name of storage.names(prefix)) {
    const stored = storage.read(name, layout.decoder, layout);
    const chunk = openChunk(name);
    stored?.forEach((row) => {
      const key = keyOf(row);
      rows.set(key, row);
      chunk.keys.push(key);
    });
  }

  function indexChunks() {
    const index = new Map<string, Chunk>();
    chunks.forEach((chunk) => chunk.keys.forEach((key) => index.set(key, chunk)));
    return index;
  }

  function save(chunk: Chunk) {
    chunk.keys = chunk.keys.filter((key) => rows.has(key));
    if (chunk.keys.length === 0) storage.remove(chunk.name);
    else storage.write(chunk.name, layout.encode(chunk.keys.map((key) => rows.get(key) as Row)));
  }

  function update(changedRows: Iterable<Row>, removedKeys: Iterable<string> = []) {
    const touched = new Set<Chunk>();
    let filling: Chunk | undefined;
    let next = 0;
    const openChunkWithRoom = () => {
      while (!filling || filling.keys.length >= rowsPerChunk) filling = openChunk(prefix + next++);
      return filling;
    };

    for (const key of removedKeys) {
      const chunk = (chunkByKey ??= indexChunks()).get(key);
      if (chunk && rows.delete(key)) touched.add(chunk);
    }
    for (const row of changedRows) {
      const key = keyOf(row);
      const known = (chunkByKey ??= indexChunks()).get(key);
      const chunk = known ?? openChunkWithRoom();
      if (!known || (!rows.has(key) && !chunk.keys.includes(key))) chunk.keys.push(key);
      rows.set(key, row);
      if (!known) chunkByKey.set(key, chunk);
      touched.add(chunk);
    }
    touched.forEach(save);
  }

  return { rows, update };
}
