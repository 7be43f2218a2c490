import type { TreeRow } from "./treeRows";

/** About a screenful of rows. */
const NEAR = 12;

export interface KeyedRows {
  rows: readonly TreeRow[];
  /** By tag id. */
  keys: ReadonlyMap<string, string>;
  keysMade: number;
}

export const NO_KEYED_ROWS: KeyedRows = { rows: [], keys: new Map(), keysMade: 0 };

/**
 * List keys that let a cell be refilled, which costs far less than replacing it: a tag from afar
 * takes over the cell of one that has left. A tag that stays near keeps its own cell, and so does
 * `movedId`, so that a screen reader's focus never passes to another tag in the middle of a move.
 */
export function rekey(before: KeyedRows, rows: readonly TreeRow[], movedId?: string): KeyedRows {
  const placesBefore = new Map(before.rows.map(({ node }, place) => [node.id, place]));
  const keys = new Map<string, string>();
  let { keysMade } = before;

  rows.forEach(({ node: { id } }, place) => {
    const isNear = Math.abs((placesBefore.get(id) ?? Infinity) - place) <= NEAR;
    const own = before.keys.get(id);
    if (own !== undefined && (isNear || id === movedId)) keys.set(id, own);
  });
  const staying = new Set(keys.keys());

  rows.forEach(({ node: { id } }, place) => {
    if (staying.has(id)) return;
    const formerId = before.rows[place]?.node.id;
    const left =
      formerId === undefined || staying.has(formerId) ? undefined : before.keys.get(formerId);
    keys.set(id, left ?? `row${keysMade++}`);
  });
  return { rows, keys, keysMade };
}
