/** Stands in for AsyncStorage. Set `failWrites` to act as a full disk. */
export function memoryKeyValueStore(initial = {}) {
  const store = {
    values: new Map(Object.entries(initial)),
    failWrites: false,
    bytesWritten: 0,
    getAllKeys: async () => [...store.values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, store.values.get(key) ?? null]),
    async setItem(key, value) {
      if (store.failWrites) throw new Error("database or disk is full");
      store.bytesWritten += value.length;
      store.values.set(key, value);
    },
    async removeItem(key) {
      store.values.delete(key);
    }
  };
  return store;
}
