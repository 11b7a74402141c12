import { createStore, del, delMany, get, keys, promisifyRequest, set, setMany } from 'idb-keyval';

/** AsyncStorage's interface on one IndexedDB database per name. In localStorage all modes would share 5 MB. */
export function createBrowserStorage(name) {
  const store = createStore(`creekword-${name}`, 'storage');
  return {
    getAllKeys: () => keys(store),
    getItem: async (key) => (await get(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    // The app asks for neighboring keys, and one request for their range is many times quicker than one for each.
    async multiGet(wanted) {
      const range = IDBKeyRange.bound(wanted.toSorted()[0], wanted.toSorted().at(-1));
      const [found, values] = await store('readonly', (records) =>
        Promise.all([records.getAllKeys(range), records.getAll(range)].map(promisifyRequest)),
      );
      return wanted.map((key) => [key, values[found.indexOf(key)] ?? null]);
    },
    multiSet: (pairs) => setMany(pairs, store),
    multiRemove: (unwanted) => delMany(unwanted, store),
  };
}
