import { MAX_SORT_INDEX } from "@protocol/limits";

interface Ordered {
  id: string;
  sortIndex: number;
}

const GAP = 2 ** 16;

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

export function bySortIndex(a: Ordered, b: Ordered): number {
  return a.sortIndex - b.sortIndex || compareText(a.id, b.id);
}

/**
 * The records to rewrite so that `moved` stands at `position` among the ordered `siblings`, which
 * must not include them. Siblings are renumbered only when the gap there has run out.
 */
export function placeAmong<Item extends Ordered>(
  siblings: readonly Item[],
  moved: readonly Item[],
  position: number = siblings.length
): Item[] {
  const span = GAP * (moved.length + 1);
  const next = siblings[position]?.sortIndex;
  const low = siblings[position - 1]?.sortIndex ?? (next === undefined ? 0 : next - span);
  const high = next ?? low + span;
  const step = Math.floor((high - low) / (moved.length + 1));
  if (step >= 1 && low >= -MAX_SORT_INDEX && high <= MAX_SORT_INDEX) {
    return moved.map((item, index) => ({ ...item, sortIndex: low + step * (index + 1) }));
  }

  const all = [...siblings.slice(0, position), ...moved, ...siblings.slice(position)];
  const gap = Math.min(GAP, Math.floor(MAX_SORT_INDEX / all.length));
  return all.map((item, index) => ({ ...item, sortIndex: gap * (index + 1) }));
}
