import type { PullReply } from "@protocol/api";
import { RECORD_KINDS, type RecordKind } from "@protocol/records";
import {
  absentFromServer,
  addToGroups,
  inSlices,
  takenFromServer,
  type RecordGroups
} from "@/logic/sync/merging";
import type { RecordStore } from "@/services/records/recordStore";
import type { SyncApi } from "./syncApi";

/** What the steps of one sync work with. */
export interface SyncRun {
  api: Pick<SyncApi, "pull" | "push">;
  records: RecordStore;
  /** Whether all that was written so far is safely stored. */
  flush(): Promise<boolean>;
  /** Lets the screen draw between slices of a long job. */
  letScreenDraw(): Promise<void>;
}

interface Download {
  arrived: { [Kind in RecordKind]: RecordGroups<Kind> };
  last: PullReply;
  /** Whether the pages hold all that the server has, and not only changes. */
  isWhole: boolean;
}

async function download(run: SyncRun, since?: string, epoch?: string): Promise<Download> {
  const first = await run.api.pull({ since });
  if (since !== undefined && first.epoch !== epoch) return download(run);

  const arrived = Object.fromEntries(
    RECORD_KINDS.map((kind) => [kind, new Map()])
  ) as Download["arrived"];
  const take = (page: PullReply) =>
    RECORD_KINDS.forEach((kind) => addToGroups<RecordKind>(arrived[kind], page[kind]));
  let last = first;
  while (last.nextPage !== null) {
    const page = last;
    // Each page is sorted into groups while the next is on its way.
    [last] = await Promise.all([
      run.api.pull({ since, page: last.nextPage }),
      run.letScreenDraw().then(() => take(page))
    ]);
    // A restore or a purge between two pages leaves a gap behind the pages already read.
    if (last.epoch !== first.epoch || (last.reset && !first.reset)) return download(run);
  }
  take(last);
  return { arrived, last, isWhole: since === undefined || first.reset };
}

async function merge<Kind extends RecordKind>(run: SyncRun, kind: Kind, pulled: Download) {
  const entries = run.records.entries(kind);
  const arrived = pulled.arrived[kind];
  const absent = pulled.isWhole ? absentFromServer(entries, arrived) : [];

  for (const slice of inSlices(arrived)) {
    const put = takenFromServer(entries, slice);
    if (put.length === 0) continue;
    run.records.applyFromSync({ [kind]: { put } });
    await run.letScreenDraw();
  }
  // The user may have edited one of these while the slices were stored.
  const drop = absent.filter((id) => entries.get(id)?.pushState === "pushed");
  if (drop.length > 0) run.records.applyFromSync({ [kind]: { put: [], drop } });
}

async function queueEverything<Kind extends RecordKind>(run: SyncRun, kind: Kind) {
  const entries = run.records.entries(kind);
  const groups: RecordGroups<Kind> = new Map();
  addToGroups(groups, run.records.all(kind));
  for (const slice of inSlices(groups)) {
    const put = slice
      .filter((record) => entries.find(record)?.record === record)
      .map((record) => ({ record, pushState: "queued" }));
    run.records.applyFromSync({ [kind]: { put } });
    await run.letScreenDraw();
  }
}

function lowerFutureStamps<Kind extends RecordKind>(run: SyncRun, kind: Kind, serverTime: string) {
  const put = run.records
    .queued(kind)
    .filter((record) => record.updatedAt > serverTime)
    .map((record) => ({ record: { ...record, updatedAt: serverTime }, pushState: "queued" }));
  if (put.length > 0) run.records.applyFromSync({ [kind]: { put } });
}

/** False if the backup has a purge that this phone missed, since the backup is then the newer. */
async function mayHoldMoreThanBackup(run: SyncRun, since?: string): Promise<boolean> {
  return since === undefined || !(await run.api.pull({ since })).reset;
}

/** Brings in what changed on the server, and leaves every unsent edit as it is. */
export async function pull(run: SyncRun): Promise<void> {
  const { records } = run;
  const { since, epoch, startOver } = records.cursor.getState();
  const pulled = await download(run, startOver ? undefined : since, epoch);
  const { last } = pulled;

  records.setServerTime(last.serverTime);
  for (const kind of RECORD_KINDS) lowerFutureStamps(run, kind, last.serverTime);
  if (last.epoch !== epoch && (await mayHoldMoreThanBackup(run, since))) {
    // A restored server may lack anything, so nothing here counts as pushed any more.
    for (const kind of RECORD_KINDS) await queueEverything(run, kind);
    if (await run.flush()) records.cursor.setState({ startOver: true, epoch: last.epoch });
  }
  for (const kind of RECORD_KINDS) await merge(run, kind, pulled);
  // On a full disk the cursor stays put, and the push still rescues the user's edits.
  if (!(await run.flush())) return;
  records.cursor.setState({
    since: last.lastSyncAt,
    epoch: last.epoch,
    startOver: false,
    missing: []
  });
}
