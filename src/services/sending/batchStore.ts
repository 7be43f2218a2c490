import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { compareText } from "@/logic/ordering";
import { batchesToForget, isUnfinished } from "@/logic/sending/history";
import { stepQueue, textedPositions, type QueueEvent } from "@/logic/sending/queue";
import { digestText, placeOf, sendKey, type TextedRecord } from "@/logic/sending/texted";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import type { SendBatch, SendItem } from "@/types/sendBatch";
import * as format from "./batchFormat";
import { openTextedStore, type TextTo } from "./textedStore";

const BATCHES = "batches/";
const ITEMS = "batchItems/";
const ITEMS_PER_VALUE = 20;

export type BatchStore = ReturnType<typeof openBatchStore>;

/** Send history, and the record of who was texted. Items and the record are read when first used. */
export function openBatchStore(storage: ScopedStorage, clock: () => number = Date.now) {
  // Whatever was running when the app closed comes back paused.
  const stored = storage
    .names(BATCHES)
    .flatMap(
      (name) =>
        storage.read(name, format.batchDecoder, { fromFormat1: format.batchFromFormat1 }) ?? []
    )
    .map((batch) => stepQueue(batch, { type: "stop" }))
    .sort((a, b) => compareText(b.createdAt, a.createdAt) || a.part - b.part);
  /** The newest send first, each with its batches in order. */
  const history = createStore<{ batches: readonly format.StoredBatch[] }>(() => ({
    batches: stored
  }));
  /** The items of the batches that have been opened. */
  const opened = new Map<string, readonly SendItem[]>();
  let textedStore: ReturnType<typeof openTextedStore> | undefined;

  const all = () => history.getState().batches;
  const find = (id: string) => all().find((batch) => batch.id === id);
  const unfinished = (batches: readonly SendBatch[] = all()) =>
    new Set(batches.flatMap((batch) => (isUnfinished(batch) ? sendKey(batch.sendId) : [])));
  const openTexted = () =>
    (textedStore ??= openTextedStore(storage, () =>
      all().flatMap((batch) => textsOf(batch, textedPositions(batch), Date.parse(batch.activeAt)))
    ));

  /** As written, with its placeholders. Format 1 did not keep it. */
  const messageOf = (id: string) => storage.read(`${ITEMS}${id}/message`, z.string());

  /** Undefined if any of them is damaged. */
  function readItems(id: string): readonly SendItem[] | undefined {
    const count = find(id)?.results.length ?? 0;
    const decoder = format.itemsDecoder(format.sharedRuns(messageOf(id) ?? ""));
    const items: SendItem[] = [];
    for (let first = 0; first < count; first += ITEMS_PER_VALUE) {
      const name = `${ITEMS}${id}/${first}`;
      items.push(...(storage.read(name, decoder, { fromFormat1: format.itemsFromFormat1 }) ?? []));
    }
    return count > 0 && items.length === count ? items : undefined;
  }

  function itemsOf(id: string): readonly SendItem[] | undefined {
    const items = opened.get(id) ?? readItems(id);
    if (items) opened.set(id, items);
    return items;
  }

  /** Returns about how many bytes they take. */
  function writeItems(id: string, items: readonly SendItem[], message: string): number {
    const runs = format.sharedRuns(message);
    let bytes = message.length;
    for (let first = 0; first < items.length; first += ITEMS_PER_VALUE) {
      const rows = format.encodeItems(items.slice(first, first + ITEMS_PER_VALUE), runs);
      storage.write(`${ITEMS}${id}/${first}`, rows);
      bytes += JSON.stringify(rows).length;
    }
    opened.set(id, items);
    return bytes;
  }

  function textsOf(batch: SendBatch, positions: readonly number[], at: number): TextTo[] {
    const items = positions.length > 0 ? itemsOf(batch.id) : undefined;
    return positions.flatMap((position) => {
      const item = items?.[position];
      if (!item) return [];
      const digests = { message: batch.messageDigest, text: digestText(item.renderedText) };
      return { number: item.phone, at, ...digests, ...placeOf(batch, position) };
    });
  }

  function forget(batches: readonly SendBatch[]) {
    for (const { id } of batches) {
      storage.remove(BATCHES + id);
      opened.delete(id);
    }
    history.setState({ batches: all().filter((batch) => !batches.includes(batch)) });
    const ids = new Set(all().map((batch) => batch.id));
    for (const name of storage.names(ITEMS)) {
      if (!ids.has(name.split("/")[1] ?? "")) storage.remove(name);
    }
  }

  /** Whether the event changed anything. */
  function step(id: string, event: QueueEvent): boolean {
    const before = find(id);
    const stepped = before && stepQueue(before, event);
    if (!stepped || stepped === before) return false;
    // A correction is about a text of the past, and leaves the batch's time as it is.
    const now = event.type === "correct" ? Date.parse(before.activeAt) : clock();
    const after = { ...stepped, activeAt: new Date(now).toISOString() };
    const wasTexted = textedPositions(before);
    const isTexted = textedPositions(after);
    const gained = isTexted.filter(
      (at) => !wasTexted.includes(at) || before.results[at] !== after.results[at]
    );
    const lost = wasTexted.filter((at) => !isTexted.includes(at));

    // In this order, a kill may record a text that never went, but can't lose one that did.
    openTexted().add(textsOf(after, gained, now), unfinished());
    storage.write(BATCHES + id, format.encodeBatch(after));
    openTexted().remove(textsOf(after, lost, now));
    history.setState({ batches: all().map((batch) => (batch === before ? after : batch)) });
    if (after.status === "done") forget(batchesToForget(all(), after, clock()));
    return true;
  }

  return {
    history,
    find,
    itemsOf,
    messageOf,
    step,
    /** It changes only when `history` does, so a screen passes the batches that it has read. */
    loadTextedRecord: (batches?: readonly SendBatch[]): TextedRecord => ({
      isEmpty: openTexted().isEmpty(),
      textsTo: openTexted().textsTo,
      unfinished: unfinished(batches)
    }),
    addSend(parts: readonly { batch: SendBatch; items: readonly SendItem[] }[], message: string) {
      const added = parts.map(({ batch, items }) => {
        storage.write(`${ITEMS}${batch.id}/message`, message);
        return { ...batch, bytes: writeItems(batch.id, items, message) };
      });
      for (const batch of added) storage.write(BATCHES + batch.id, format.encodeBatch(batch));
      history.setState({ batches: [...added, ...all()] });
    },
    /** Sends one waiting text to another number. Nothing else about an item ever changes. */
    readdress(id: string, position: number, to: Pick<SendItem, "mark" | "phone">) {
      const items = itemsOf(id)?.map((item, at) =>
        at === position ? { ...item, ...to, putBack: false } : item
      );
      if (!items) return;
      writeItems(id, items, messageOf(id) ?? "");
      history.setState({ batches: [...all()] });
    }
  };
}
