import { openRecordStore } from "@/services/records/recordStore";
import { noAnswer } from "@/services/session/requestFailure";
import { openScopedStorage } from "@/services/storage/scopedStorage";
import { createSyncEngine } from "@/services/sync/syncEngine";
import { memoryKeyValueStore } from "./memoryKeyValueStore";

/** The app's real storage, record store and sync engine, on a disk, clock and line of its own. */
export async function syncingPhone(backend, session, disk = memoryKeyValueStore()) {
  const api = backend.connect(session.token);
  const overLine = (method) => async (request) => {
    if (phone.isOffline) throw noAnswer();
    return phone.line(() => api[method](request), method, request);
  };

  const phone = {
    disk,
    isOffline: false,
    /** How far ahead this phone's clock is, in milliseconds. */
    skew: 0,
    /** Replace it to delay, lose or repeat requests. */
    line: (send, _method, _request) => send(),
    settleBeforePush() {},

    async launch() {
      phone.engine?.stop();
      await phone.storage?.flush().catch(() => {});
      phone.storage = await openScopedStorage(disk, `user/${session.user.id}`);
      phone.records = openRecordStore(
        phone.storage,
        session.user.id,
        () => Date.now() + phone.skew
      );
      phone.engine = createSyncEngine({
        api: { pull: overLine("pull"), push: overLine("push") },
        records: phone.records,
        storage: phone.storage,
        settleBeforePush: () => phone.settleBeforePush(),
        letScreenDraw: async () => {}
      });
    },
    sync: () => phone.engine.sync(),
    edit: (edits) => phone.records.commit(edits),
    tagNames: () =>
      phone.records
        .live("tags")
        .map((tag) => tag.name)
        .sort()
  };
  await phone.launch();
  return phone;
}
