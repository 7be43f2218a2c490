import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { audienceKey, countHandEdits, EMPTY_DRAFT } from "@/logic/sending/draft";
import { openChunkedTable } from "@/services/storage/chunkedTable";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import type { CardChange, Draft } from "@/types/draft";
import { LEFT_OUT_REASONS } from "@/types/sendBatch";

const ids = z.array(z.string()).readonly();

const messageSchema = z.object({
  // Format 1 could address everyone. Its filter is empty, so it opens with people still to choose.
  source: z
    .enum(["filter", "everyone", "picked"])
    .transform((source) => (source === "picked" ? source : "filter")),
  filter: z.object({
    tagIds: ids,
    match: z.enum(["all", "any"]),
    withoutIds: ids,
    untagged: z.boolean()
  }),
  pickedWithout: ids.default([]),
  body: z.string(),
  templateId: z.string().nullable(),
  mode: z.enum(["individual", "group"]),
  groupText: z.string().nullable(),
  editedFrom: z.string(),
  editedFor: ids.optional(),
  replaces: z.string().nullable().default(null)
});

const cardChangeSchema = z
  .object({
    text: z.string().optional(),
    excluded: z.boolean().optional(),
    putBack: z.array(z.enum(LEFT_OUT_REASONS)).optional(),
    likelyName: z.boolean().optional(),
    number: z.string().optional()
  })
  // Format 1 said "not excluded" for a shared number that was put back.
  .transform(({ excluded, ...change }): CardChange => {
    if (excluded === undefined) return change;
    return excluded ? { ...change, excluded } : { ...change, putBack: ["sameNumber"] };
  });

/** A map of which only the changed entries are written, so a keystroke never rewrites them all. */
function openStoredMap<Value>(
  storage: ScopedStorage,
  name: string,
  rowsPerChunk: number,
  schema: z.ZodType<Value>
) {
  const table = openChunkedTable<[string, Value]>(storage, {
    name,
    rowsPerChunk,
    keyOf: ([key]) => key,
    encode: (rows) => rows,
    decoder: z.array(z.tuple([z.string(), schema]))
  });
  return {
    stored: new Map(table.rows.values()),
    save(next: ReadonlyMap<string, Value>, previous: ReadonlyMap<string, Value>) {
      if (next === previous) return;
      table.update(
        [...next].filter(([key, value]) => previous.get(key) !== value),
        [...previous.keys()].filter((key) => !next.has(key))
      );
    }
  };
}

export function openDraftStore(storage: ScopedStorage): StoreApi<Draft> {
  const storedPicks = openStoredMap(storage, "draft/picks", 500, z.literal(true));
  const storedCards = openStoredMap(storage, "draft/cards", 16, cardChangeSchema);
  const stored = storage.read("draft/message", messageSchema);
  const draft: Draft = {
    ...EMPTY_DRAFT,
    ...stored,
    editedFor: stored?.editedFor ?? audienceKey(stored ?? EMPTY_DRAFT),
    picks: storedPicks.stored,
    cardChanges: storedCards.stored
  };
  // Format 1 didn't note which message a leave-out was made for.
  if (!stored?.editedFor && countHandEdits(draft) === 0) draft.editedFrom = draft.body;
  const store = createStore(() => draft);

  store.subscribe(({ picks, cardChanges, ...message }, previous) => {
    storage.write("draft/message", message);
    storedPicks.save(picks, previous.picks);
    storedCards.save(cardChanges, previous.cardChanges);
  });
  return store;
}
