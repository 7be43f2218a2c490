import type { PushReply } from "@protocol/api";
import { RECORD_KINDS, type RecordKind, type RecordLists, type RecordOf } from "@protocol/records";
import { inPushBatches, settledByReply } from "@/logic/sync/pushing";
import type { SyncRun } from "./syncRun";

function settle<Kind extends RecordKind>(
  { records }: SyncRun,
  kind: Kind,
  sent: RecordLists,
  reply: PushReply
) {
  const put = settledByReply(
    records.entries(kind),
    sent[kind] as RecordOf<Kind>[],
    reply.current[kind] as RecordOf<Kind>[],
    reply.refused.filter((refusal) => refusal.kind === kind)
  );
  return [kind, { put }] as const;
}

/** Sends what is queued now. Later edits wait for the next sync, which checks their stamps. */
export async function push(run: SyncRun): Promise<void> {
  const { records } = run;
  const queue = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, records.queued(kind)]));

  for (const batch of inPushBatches(queue as RecordLists)) {
    const reply = await run.api.push(batch);
    records.applyFromSync(
      Object.fromEntries(RECORD_KINDS.map((kind) => settle(run, kind, batch, reply)))
    );
  }
}
