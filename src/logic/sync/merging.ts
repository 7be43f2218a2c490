import { SOFT_DELETE_LIFETIME_MS } from "@protocol/limits";
import { isKeptForGood, type RecordKind, type RecordOf } from "@protocol/records";
import type { Entries, RecordEntry } from "@/types/recordEdits";

const SLICE_SIZE = 8000;

type Fields = Record<string, unknown>;

/** Each person's links under their contact key, or else each record under its id. */
export type RecordGroups<Kind extends RecordKind> = Map<string, RecordOf<Kind>[]>;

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
      const mine = entries.find(record);
      return (
        !mine || (mine.pushState === "pushed" && changedFields(record, mine.record).length > 0)
      );
    })
    .map((record) => ({ record, pushState: "pushed" }));
}

/** The ids of pushed records that the server no longer has: deleted elsewhere, then purged. */
export function absentFromServer<Kind extends RecordKind>(
  entries: Entries<Kind>,
  onServer: RecordGroups<Kind>
): string[] {
  const isOnServer = (record: RecordOf<Kind>) =>
    onServer.get(keyOfGroup(record))?.some(({ id }) => id === record.id);
  return [...entries.values()]
    .filter(({ record, pushState }) => pushState === "pushed" && !isOnServer(record))
    .map(({ record }) => record.id);
}

export function expiredDeletes(entries: Iterable<RecordEntry<RecordKind>>, now: string): string[] {
  const cutoff = new Date(Date.parse(now) - SOFT_DELETE_LIFETIME_MS).toISOString();
  return [...entries]
    .filter(({ record }) => record.deleted && record.updatedAt < cutoff)
    .filter(({ record, pushState }) => pushState === "pushed" && !isKeptForGood(record))
    .map(({ record }) => record.id);
}

function keyOfGroup(record: RecordOf<RecordKind>): string {
  return "contactKey" in record ? record.contactKey : record.id;
}

/** A record that changed while the pages were read comes twice, and the second replaces the first. */
export function addToGroups<Kind extends RecordKind>(
  groups: RecordGroups<Kind>,
  records: readonly RecordOf<Kind>[]
): void {
  for (const record of records) {
    const key = keyOfGroup(record);
    let group = groups.get(key);
    if (!group) groups.set(key, (group = []));
    const place = group.findIndex(({ id }) => id === record.id);
    group[place < 0 ? group.length : place] = record;
  }
}

/**
 * Slices that each take a moment to store. The screen is drawn again after each, so smaller ones
 * add work. One person's links stay together, or else every slice would rewrite every stored chunk.
 */
export function inSlices<Kind extends RecordKind>(groups: RecordGroups<Kind>): RecordOf<Kind>[][] {
  const slices: RecordOf<Kind>[][] = [];
  for (const group of groups.values()) {
    const slice = slices.at(-1);
    if (slice && slice.length < SLICE_SIZE) slice.push(...group);
    else slices.push([...group]);
  }
  return slices;
}
