import type { RecordKind, RecordOf } from "@protocol/records";

/** A record as logic writes it; the store adds the owner and the stamp. */
export type RecordDraft<Kind extends RecordKind> = Omit<RecordOf<Kind>, "userId" | "updatedAt">;

export type RecordEdits = { [Kind in RecordKind]?: readonly RecordDraft<Kind>[] };

export type PushState = "pushed" | "queued" | { refused: string };

/** A record and its place in the sync queue, always stored together. */
export interface RecordEntry<Kind extends RecordKind> {
  record: RecordOf<Kind>;
  pushState: PushState;
}

/** One kind's entries by id, soft deletes included. Changes in place. */
export interface Entries<Kind extends RecordKind> {
  get(id: string): RecordEntry<Kind> | undefined;
  /** The entry with this record's id. For a link, this is quicker than taking the id apart. */
  find(record: RecordDraft<Kind>): RecordEntry<Kind> | undefined;
  values(): Iterable<RecordEntry<Kind>>;
}

export interface RecordTable<Kind extends RecordKind> {
  rows: Entries<Kind>;
  /** Gives the entry that each of `put` replaced, if any. */
  update(
    put: readonly RecordEntry<Kind>[],
    drop: readonly string[]
  ): (RecordEntry<Kind> | undefined)[];
}
