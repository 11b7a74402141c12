import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

/** AsyncStorage's interface on one IndexedDB database per name. In localStorage all modes would share 5 MB. */
export function createBrowserStorage(name) {
  const store = createStore(`creekword-${name}`, 'storage');
  return {
    getAllKeys: () => keys(store),
    getItem: async (key) => (await get(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    async multiGet(wanted) {
      const values = await getMany(wanted, store);
      return wanted.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (pairs) => setMany(pairs, store),
    multiRemove: (unwanted) => delMany(unwanted, store),
  };
}
