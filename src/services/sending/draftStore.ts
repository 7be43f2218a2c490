import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { EMPTY_DRAFT } from "@/logic/sending/draft";
import { openChunkedTable } from "@/services/storage/chunkedTable";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import type { Draft } from "@/types/draft";

const ids = z.array(z.string()).readonly();

const messageSchema = z.object({
  source: z.enum(["filter", "everyone", "picked"]),
  filter: z.object({
    tagIds: ids,
    match: z.enum(["all", "any"]),
    withoutIds: ids,
    untagged: z.boolean()
  }),
  body: z.string(),
  templateId: z.string().nullable(),
  mode: z.enum(["individual", "group"]),
  groupText: z.string().nullable(),
  editedFrom: z.string()
});

const cardChangeSchema = z.object({
  text: z.string().optional(),
  excluded: z.boolean().optional()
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
  const storedCards = openStoredMap(storage, "draft/cards", 4, cardChangeSchema);
  const store = createStore<Draft>(() => ({
    ...EMPTY_DRAFT,
    ...storage.read("draft/message", messageSchema),
    picks: storedPicks.stored,
    cardChanges: storedCards.stored
  }));

  store.subscribe(({ picks, cardChanges, ...message }, previous) => {
    storage.write("draft/message", message);
    storedPicks.save(picks, previous.picks);
    storedCards.save(cardChanges, previous.cardChanges);
  });
  return store;
}
