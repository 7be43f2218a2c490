import type { PushReply } from "@protocol/api";
import { RECORD_KINDS, type RecordKind, type RecordLists, type RecordOf } from "@protocol/records";
import { expiredDeletes } from "@/logic/sync/merging";
import { inPushBatches, settledByReply } from "@/logic/sync/pushing";
import { pull, type SyncRun } from "./pull";

const DAY_LENGTH = "2026-01-01".length;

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
async function push(run: SyncRun): Promise<void> {
  const { records } = run;
  const queue = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, records.queued(kind)]));

  for (const batch of inPushBatches(queue as RecordLists)) {
    const reply = await run.api.push(batch);
    records.applyFromSync(
      Object.fromEntries(RECORD_KINDS.map((kind) => settle(run, kind, batch, reply)))
    );
  }
}

function forgetExpiredDeletes({ records }: SyncRun) {
  for (const kind of RECORD_KINDS) {
    const drop = expiredDeletes(records.entries(kind).values(), records.now());
    if (drop.length > 0) records.applyFromSync({ [kind]: { put: [], drop } });
  }
}

export async function syncOnce(run: SyncRun, settleBeforePush: () => void): Promise<void> {
  const { cursor, now } = run.records;
  await pull(run);
  settleBeforePush();
  await push(run);

  // This reads every record, so only the first sync of a day does it.
  const today = now().slice(0, DAY_LENGTH);
  if (!cursor.getState().syncedAt?.startsWith(today)) forgetExpiredDeletes(run);
  cursor.setState({ syncedAt: now() });
}
