import { openBatchStore } from "@/services/sending/batchStore";
import { createQueueRunner } from "@/services/sending/queueRunner";
import { openScopedStorage } from "@/services/storage/scopedStorage";
import { memoryKeyValueStore } from "./memoryKeyValueStore";

export const idle = () => new Promise((resolve) => setImmediate(resolve));

export const numberOf = (position) => `+1202555${1000 + position}`;

/** The queue on real storage code, with sheets that stay open until a test closes them. */
export async function sendingRig(stored = {}) {
  const disk = memoryKeyValueStore(stored);
  const storage = await openScopedStorage(disk, "user/1");
  const batches = openBatchStore(storage);
  const sheets = [];
  const queue = createQueueRunner({
    batches,
    flush: storage.flush,
    openSheet: (numbers, body) => new Promise((close) => sheets.push({ numbers, body, close }))
  });

  const rig = {
    disk,
    storage,
    batches,
    queue,
    sheets,
    add(id, count, { mode = "individual", text = (n) => `Hi ${n}` } = {}) {
      const contents = Array.from({ length: count }, (_, position) => ({
        contactKey: `${position}|${numberOf(position)}`,
        phone: numberOf(position),
        renderedText: text(position),
        edited: false
      }));
      const createdAt = new Date(batches.history.getState().batches.length * 1000).toISOString();
      const results = contents.map(() => "pending");
      const fixed = { templateId: null, status: "draft", excerpt: "Hi", sheetOpened: false };
      batches.add({ id, mode, createdAt, results, ...fixed }, contents);
    },
    addFinished(id, count, options?) {
      rig.add(id, count, options);
      batches.step(id, { type: "stop" });
      batches.step(id, { type: "cancelRest" });
    },
    async close(outcome) {
      await idle();
      sheets.at(-1).close(outcome);
      await idle();
    },
    /** A new launch with only what had reached the disk. */
    kill: () => sendingRig(Object.fromEntries(disk.values))
  };
  return rig;
}
