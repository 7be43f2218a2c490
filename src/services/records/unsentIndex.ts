import { RECORD_KINDS, type RecordKind, type RecordOf } from "@protocol/records";
import type { RecordEntry } from "@/types/recordEdits";
import type { Refusal, UnsentSummary } from "@/types/syncStatus";

const REFUSALS_LISTED = 20;

/** One table's entries that the server does not have, kept apart so that no edit scans the table. */
export function indexUnsent<Kind extends RecordKind>(entries: Iterable<RecordEntry<Kind>>) {
  const queued = new Map<string, RecordOf<Kind>>();
  const refused = new Map<string, { record: RecordOf<Kind>; reason: string }>();

  function add({ record, pushState }: RecordEntry<Kind>) {
    if (pushState === "queued") queued.set(record.id, record);
    else if (pushState !== "pushed") refused.set(record.id, { record, reason: pushState.refused });
  }

  function remove(id: string) {
    // Even an empty map hashes the id, which adds up over a first sync.
    if (queued.size > 0) queued.delete(id);
    if (refused.size > 0) refused.delete(id);
  }

  for (const entry of entries) add(entry);

  return {
    queued,
    refused,
    update(put: readonly RecordEntry<Kind>[], drop: readonly string[]) {
      drop.forEach(remove);
      for (const entry of put) {
        remove(entry.record.id);
        add(entry);
      }
    }
  };
}

export type UnsentIndexes = { [Kind in RecordKind]: ReturnType<typeof indexUnsent<Kind>> };

export function summarizeUnsent(indexes: UnsentIndexes): UnsentSummary {
  const summary: UnsentSummary = { queued: 0, refused: 0, firstRefusals: [] };
  for (const kind of RECORD_KINDS) {
    const { queued, refused } = indexes[kind];
    summary.queued += queued.size;
    summary.refused += refused.size;
    for (const refusal of refused.values()) {
      if (summary.firstRefusals.length === REFUSALS_LISTED) break;
      summary.firstRefusals.push({ kind, ...refusal } as Refusal);
    }
  }
  return summary;
}
