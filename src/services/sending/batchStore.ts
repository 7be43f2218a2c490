import { createStore, type StoreApi } from "zustand/vanilla";
import { compareText } from "@/logic/ordering";
import { batchesToForget } from "@/logic/sending/historyBound";
import { stepQueue, type QueueEvent } from "@/logic/sending/queue";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import type { ItemContent, SendBatch } from "@/types/sendBatch";
import { batchDecoder, encodeBatch, encodeItems, itemsDecoder } from "./batchFormat";
import type { StoredBatch } from "./batchFormat";

const BATCHES = "batches/";
const ITEMS = "batchItems/";
const ITEMS_PER_VALUE = 20;

/** Send history. A batch's items are written once, and read only when it is opened. */
export interface BatchStore {
  /** Newest first. */
  history: StoreApi<{ batches: readonly SendBatch[] }>;
  find(id: string): SendBatch | undefined;
  /** Undefined if any of them is damaged. */
  contentsOf(id: string): readonly ItemContent[] | undefined;
  add(batch: SendBatch, contents: readonly ItemContent[]): void;
  /** Whether the event changed anything. */
  step(id: string, event: QueueEvent): boolean;
}

export function openBatchStore(storage: ScopedStorage): BatchStore {
  // Whatever was running when the app closed comes back paused.
  const stored = storage
    .names(BATCHES)
    .flatMap((name) => storage.read(name, batchDecoder) ?? [])
    .map((batch) => stepQueue(batch, { type: "stop" }))
    .sort((a, b) => compareText(b.createdAt, a.createdAt));
  const history = createStore<{ batches: readonly StoredBatch[] }>(() => ({ batches: stored }));
  let lastRead: { id: string; contents: readonly ItemContent[] } | undefined;

  const all = () => history.getState().batches;
  const find = (id: string) => all().find((batch) => batch.id === id);
  const itemsName = (id: string, first: number) => `${ITEMS}${id}/${first}`;

  function removeItemsWithNoBatch() {
    const ids = new Set(all().map((batch) => batch.id));
    for (const name of storage.names(ITEMS)) {
      if (!ids.has(name.split("/")[1] ?? "")) storage.remove(name);
    }
  }

  function forget(batches: readonly StoredBatch[]) {
    for (const { id } of batches) storage.remove(BATCHES + id);
    history.setState({ batches: all().filter((batch) => !batches.includes(batch)) });
    removeItemsWithNoBatch();
  }

  return {
    history,
    find,
    contentsOf(id) {
      if (lastRead?.id === id) return lastRead.contents;
      const count = find(id)?.results.length ?? 0;
      const contents: ItemContent[] = [];
      for (let first = 0; first < count; first += ITEMS_PER_VALUE) {
        contents.push(...(storage.read(itemsName(id, first), itemsDecoder) ?? []));
      }
      if (count === 0 || contents.length !== count) return undefined;
      lastRead = { id, contents };
      return contents;
    },
    add(batch, contents) {
      const values: unknown[] = [encodeBatch({ ...batch, bytes: 0 })];
      for (let first = 0; first < contents.length; first += ITEMS_PER_VALUE) {
        values.push(encodeItems(contents.slice(first, first + ITEMS_PER_VALUE)));
        storage.write(itemsName(batch.id, first), values.at(-1));
      }
      const added = { ...batch, bytes: new TextEncoder().encode(JSON.stringify(values)).length };
      storage.write(BATCHES + batch.id, encodeBatch(added));
      lastRead = { id: batch.id, contents };
      history.setState({ batches: [added, ...all()] });
    },
    step(id, event) {
      const before = find(id);
      const after = before && stepQueue(before, event);
      if (!after || after === before) return false;
      storage.write(BATCHES + id, encodeBatch(after));
      history.setState({ batches: all().map((batch) => (batch === before ? after : batch)) });
      if (after.status === "done") forget(batchesToForget(all(), after));
      return true;
    }
  };
}
