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

/** What the disk would hold if the app were killed before `work`, or after any one of its writes. */
export async function disksIfKilled(disk, work) {
  const copy = () => memoryKeyValueStore(Object.fromEntries(disk.values));
  const disks = [copy()];
  const { setItem, removeItem } = disk;
  disk.setItem = (key, text) => setItem(key, text).then(() => disks.push(copy()));
  disk.removeItem = (key) => removeItem(key).then(() => disks.push(copy()));
  await work();
  Object.assign(disk, { setItem, removeItem });
  return disks;
}
