import { RECORD_KINDS } from "@protocol/records";
import { expiredDeletes } from "@/logic/sync/merging";
import { pull } from "./pull";
import { push } from "./push";
import type { SyncRun } from "./syncRun";

const DAY_LENGTH = "2026-01-01".length;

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
