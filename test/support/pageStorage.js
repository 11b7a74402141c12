// The app's storage (dev/browser/storage.js), seen from outside the page.

/** Runs in the page: saves `pairs` and gives all that is stored. */
function saveAndList(pairs) {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open('creekword-test');
    opening.onupgradeneeded = () => opening.result.createObjectStore('storage');
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
      const transaction = opening.result.transaction('storage', 'readwrite');
      const store = transaction.objectStore('storage');
      for (const [key, text] of pairs) store.put(text, key);
      const keys = store.getAllKeys();
      const texts = store.getAll();
      transaction.onerror = () => reject(transaction.error);
      transaction.oncomplete = () => resolve(keys.result.map((key, index) => [key, texts.result[index]]));
    };
  });
}

/** Runs in the page. */
function setWritesFailing(failing) {
  window.workingPut ??= IDBObjectStore.prototype.put;
  const failingPut = () => {
    throw new DOMException('The storage is full', 'QuotaExceededError');
  };
  IDBObjectStore.prototype.put = failing ? failingPut : window.workingPut;
}

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify({ version: 1, value }));

export function pageStorage(page) {
  const all = async () => Object.fromEntries(await page.evaluate(saveAndList, []));
  return {
    /** Every key with its text. */
    all,
    /** The value of one of the user's own keys, or null. */
    read: async (key) => JSON.parse((await all())[key] ?? 'null')?.value ?? null,
    /** Text is stored as it is; anything else as the user's own data, with its format version. */
    async write(entries) {
      const pairs = Object.entries(entries).map(([key, value]) => [key, asText(value)]);
      await page.evaluate(saveAndList, pairs);
    },
    failWrites: (failing = true) => page.evaluate(setWritesFailing, failing),
  };
}
