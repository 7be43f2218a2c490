import { SOFT_DELETE_LIFETIME_MS } from "@protocol/limits";
import { isKeptForGood, type RecordKind, type RecordOf } from "@protocol/records";
import type { Entries, RecordEntry } from "@/types/recordEdits";

const SLICE_SIZE = 4000;

type Fields = Record<string, unknown>;

/** A flag that is left out equals one that is false. */
function changedFields(a: Fields, b: Fields): string[] {
  return Object.keys({ ...a, ...b }).filter((field) => (a[field] ?? false) !== (b[field] ?? false));
}

export function isOnlyReordered(before: Fields, draft: object): boolean {
  if (!("sortIndex" in draft)) return false;
  const { userId, updatedAt } = before;
  return changedFields(before, { ...draft, userId, updatedAt }).join() === "sortIndex";
}

/** The server's version replaces a record, unless that has an unsent edit or is the same. */
export function takenFromServer<Kind extends RecordKind>(
  entries: Entries<Kind>,
  arrived: readonly RecordOf<Kind>[]
): RecordEntry<Kind>[] {
  return arrived
    .filter((record) => {
      const mine = entries.get(record.id);
      return (
        !mine || (mine.pushState === "pushed" && changedFields(record, mine.record).length > 0)
      );
    })
    .map((record) => ({ record, pushState: "pushed" }));
}

/** The ids of pushed records that the server no longer has: deleted elsewhere, then purged. */
export function absentFromServer<Kind extends RecordKind>(
  entries: Entries<Kind>,
  onServer: readonly RecordOf<Kind>[]
): string[] {
  const pushed = [...entries.values()].filter(({ pushState }) => pushState === "pushed");
  if (pushed.length === 0) return [];
  const present = new Set(onServer.map(({ id }) => id));
  return pushed.map(({ record }) => record.id).filter((id) => !present.has(id));
}

export function expiredDeletes(entries: Iterable<RecordEntry<RecordKind>>, now: string): string[] {
  const cutoff = new Date(Date.parse(now) - SOFT_DELETE_LIFETIME_MS).toISOString();
  return [...entries]
    .filter(({ record }) => record.deleted && record.updatedAt < cutoff)
    .filter(({ record, pushState }) => pushState === "pushed" && !isKeptForGood(record))
    .map(({ record }) => record.id);
}

/**
 * Slices that each take a moment to store. The screen is drawn again after each, so smaller ones
 * add work. One person's links stay together, or else every slice would rewrite every stored chunk.
 * Of two records with one id, only the later is kept.
 */
export function inSlices<Item extends RecordOf<RecordKind>>(records: readonly Item[]): Item[][] {
  const groups = new Map<string, Item[]>();
  for (const record of records) {
    const key = "contactKey" in record ? record.contactKey : record.id;
    let group = groups.get(key);
    if (!group) groups.set(key, (group = []));
    const place = group.findIndex(({ id }) => id === record.id);
    group[place < 0 ? group.length : place] = record;
  }

  const slices: Item[][] = [];
  for (const group of groups.values()) {
    const slice = slices.at(-1);
    if (slice && slice.length < SLICE_SIZE) slice.push(...group);
    else slices.push(group);
  }
  return slices;
}
