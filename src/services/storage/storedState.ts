import type { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { ReadOptions, ScopedStorage } from "./scopedStorage";

/** A small store that opens as it was left and saves every change. */
export function openStoredState<State extends object>(
  storage: ScopedStorage,
  name: string,
  schema: z.ZodType<State>,
  initial: State,
  options?: ReadOptions
): StoreApi<State> {
  const store = createStore<State>(() => storage.read(name, schema, options) ?? initial);
  store.subscribe((state) => storage.write(name, state));
  return store;
}
