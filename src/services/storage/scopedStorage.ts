import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

export const STORAGE_FORMAT = 2;

const envelopeSchema = z.object({ format: z.int().min(1).max(STORAGE_FORMAT), data: z.unknown() });
const SET_ASIDE = "setAside/";
/** Lists the names of the stored values, a line each, so that one that goes missing is noticed. */
const CONTENTS = "contents";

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

export interface ReadOptions {
  /**
   * Turns format 1's data into today's, where the two differ. It runs at each read until the value
   * is next written, so an upgrade has no writes of its own for a kill to cut short.
   */
  fromFormat1?(data: unknown): unknown;
  /** What this writes is stored before the damaged value is removed, so a kill can't hide a loss. */
  onDamaged?(): void;
}

/** One owner's stored values: read once into memory, written in the background, in order. */
export interface ScopedStorage {
  health: StoreApi<StorageHealth>;
  names(prefix: string): string[];
  /** Undefined when absent. An invalid or lost value is set aside, reported, and absent after. */
  read<Value>(name: string, schema: z.ZodType<Value>, options?: ReadOptions): Value | undefined;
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
  let listed = new Set(values.get(CONTENTS)?.split("\n").filter(Boolean));
  values.delete(CONTENTS);
  for (const name of listed) if (!values.has(name)) values.set(name, "");

  const health = createStore<StorageHealth>(() => ({ writeFailed: false, setAside: [] }));
  const unsaved = new Set<string>();
  let saving: Promise<void> | undefined;
  let erased = false;

  async function saveContents(names: string[]) {
    const key = keyPrefix + CONTENTS;
    await (names.length > 0 ? backend.setItem(key, names.join("\n")) : backend.removeItem(key));
    listed = new Set(names);
  }

  // A name is listed only while its value is stored, so a kill never looks like a lost value.
  async function saveValue(name: string) {
    while (!values.has(name) && listed.has(name)) {
      await saveContents([...listed].filter((other) => values.has(other)));
    }
    const text = values.get(name);
    const key = keyPrefix + name;
    await (text === undefined ? backend.removeItem(key) : backend.setItem(key, text));
    unsaved.delete(name);
    if (values.get(name) !== text) unsaved.add(name);
  }

  // Stops at the first failure, so a damaged value is never removed before its copy is stored.
  async function saveInOrder() {
    try {
      // Lets the caller finish, so that a value written twice in a row is stored once.
      await Promise.resolve();
      do {
        for (const name of unsaved) await saveValue(name);
        const names = [...values.keys()];
        if (names.some((name) => !listed.has(name))) await saveContents(names);
      } while (unsaved.size > 0);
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
    read(name, schema, { fromFormat1, onDamaged } = {}) {
      const text = values.get(name);
      if (text === undefined) return undefined;
      try {
        const { format, data } = envelopeSchema.parse(JSON.parse(text));
        return schema.parse(format === 1 && fromFormat1 ? fromFormat1(data) : data);
      } catch {
        onDamaged?.();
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
