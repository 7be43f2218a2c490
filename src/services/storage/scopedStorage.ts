import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

export const STORAGE_FORMAT = 1;

const envelopeSchema = z.object({ format: z.literal(STORAGE_FORMAT), data: z.unknown() });
const SET_ASIDE = "setAside/";

/** The part of AsyncStorage that the app uses. */
interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface StorageHealth {
  writeFailed: boolean;
  /** The values that failed validation since this storage was opened. */
  setAside: readonly string[];
}

/** One owner's stored values: read once into memory, written in the background, in order. */
export interface ScopedStorage {
  health: StoreApi<StorageHealth>;
  names(prefix: string): string[];
  /** Undefined when absent. An invalid value is set aside, reported, and absent from then on. */
  read<Value>(name: string, schema: z.ZodType<Value>): Value | undefined;
  write(name: string, value: unknown): void;
  remove(name: string): void;
  /** Resolves once all that was written is stored, and rejects if it can't be. */
  flush(): Promise<void>;
  /** Removes every value, and ignores later writes. */
  erase(): Promise<void>;
}

export async function openScopedStorage(
  backend: KeyValueStore,
  scope: string
): Promise<ScopedStorage> {
  const keyPrefix = `groupTexting/${scope}/`;
  const keys = (await backend.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const values = new Map<string, string>();
  for (const [key, text] of await backend.multiGet(keys)) {
    // iOS lists a key whose file it has lost, and gives null. That is damage, not absence.
    values.set(key.slice(keyPrefix.length), text ?? "");
  }

  const health = createStore<StorageHealth>(() => ({ writeFailed: false, setAside: [] }));
  const unsaved = new Set<string>();
  let saving: Promise<void> | undefined;
  let erased = false;

  // Stops at the first failure, so a damaged value is never removed before its copy is stored.
  async function saveInOrder() {
    try {
      // Lets the caller finish, so that a value written twice in a row is stored once.
      await Promise.resolve();
      for (const name of unsaved) {
        const text = values.get(name);
        const key = keyPrefix + name;
        await (text === undefined ? backend.removeItem(key) : backend.setItem(key, text));
        unsaved.delete(name);
        if (values.get(name) !== text) unsaved.add(name);
      }
      if (health.getState().writeFailed) health.setState({ writeFailed: false });
    } catch (error) {
      health.setState({ writeFailed: true });
      throw error;
    } finally {
      saving = undefined;
    }
  }

  function flush() {
    return (saving ??= saveInOrder());
  }

  function put(name: string, text: string | undefined) {
    if (erased || values.get(name) === text) return;
    if (text === undefined) values.delete(name);
    else values.set(name, text);
    unsaved.add(name);
    // A failure is reported through `health`, and the value stays queued.
    flush().catch(() => {});
  }

  function setAside(name: string, text: string) {
    let copy = 1;
    while (values.has(`${SET_ASIDE}${name}/${copy}`)) copy += 1;
    put(`${SET_ASIDE}${name}/${copy}`, text);
    put(name, undefined);
    // Values are read while screens render, when subscribers must not be called.
    void Promise.resolve().then(() =>
      health.setState((state) => ({ setAside: [...state.setAside, name] }))
    );
  }

  return {
    health,
    flush,
    names: (prefix) => [...values.keys()].filter((name) => name.startsWith(prefix)),
    read(name, schema) {
      const text = values.get(name);
      if (text === undefined) return undefined;
      try {
        return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
      } catch {
        setAside(name, text);
        return undefined;
      }
    },
    write: (name, data) => put(name, JSON.stringify({ format: STORAGE_FORMAT, data })),
    remove: (name) => put(name, undefined),
    erase() {
      for (const name of [...values.keys()]) put(name, undefined);
      erased = true;
      return flush();
    }
  };
}
