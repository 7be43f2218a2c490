import type { PushReply } from "@protocol/api";
import { MAX_RECORDS_PER_PUSH } from "@protocol/limits";
import { emptyRecordLists, RECORD_KINDS } from "@protocol/records";
import type { RecordKind, RecordLists, RecordOf } from "@protocol/records";
import type { Entries, RecordEntry } from "@/types/recordEdits";

// Keeps a push of long templates inside the timeout on a slow line, and under a proxy's 1 MB limit.
const MAX_PUSH_CHARACTERS = 300_000;

/** Tags go before their links, so a phone that pulls in between sees no link without its tag. */
export function* inPushBatches(queue: RecordLists): Generator<RecordLists> {
  let batch = emptyRecordLists();
  let count = 0;
  let characters = 0;

  for (const kind of RECORD_KINDS) {
    for (const record of queue[kind]) {
      const size = JSON.stringify(record).length;
      if (
        count === MAX_RECORDS_PER_PUSH ||
        (count > 0 && characters + size > MAX_PUSH_CHARACTERS)
      ) {
        yield batch;
        [batch, count, characters] = [emptyRecordLists(), 0, 0];
      }
      (batch[kind] as RecordOf<RecordKind>[]).push(record);
      count += 1;
      characters += size;
    }
  }
  if (count > 0) yield batch;
}

/** What each sent record becomes. One that was edited again during the push stays queued. */
export function settledByReply<Kind extends RecordKind>(
  entries: Entries<Kind>,
  sent: readonly RecordOf<Kind>[],
  current: readonly RecordOf<Kind>[],
  refused: PushReply["refused"]
): RecordEntry<Kind>[] {
  const stored = new Map(current.map((record) => [record.id, record]));
  const reasons = new Map(refused.map(({ id, message }) => [id, message]));

  return sent
    .filter((record) => entries.find(record)?.record === record)
    .map((record) => {
      const reason = reasons.get(record.id);
      return reason === undefined
        ? { record: stored.get(record.id) ?? record, pushState: "pushed" }
        : { record, pushState: { refused: reason } };
    });
}
