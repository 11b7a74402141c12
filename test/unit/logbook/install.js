import { randomUUID } from 'node:crypto';
import { createLogbook } from '../../../src/api/logbook.js';
import { createCache } from '../../../src/api/storage/cache.js';
import { createUserStores } from '../../../src/api/storage/stores.js';
import { createUserData } from '../../../src/api/storage/userData.js';
import { createAndroidStorage } from '../../support/androidStorage.js';
import { createClock } from '../../support/clock.js';

export const NOW = Date.parse('2027-01-07T17:00:00Z');

/** The app's storage side, started on `storage`. Shared files pile up in `files.shared`. */
export async function launch(storage = createAndroidStorage()) {
  const cache = createCache(storage);
  const userData = createUserData(storage, cache);
  const clock = createClock(() => NOW);
  const stores = createUserStores(userData);
  const logbook = createLogbook({ userData, clock, newId: randomUUID });
  const files = {
    shared: [],
    chosen: null,
    share: async (file) => void files.shared.push(file),
    pick: async () => files.chosen,
  };
  await Promise.all([cache, logbook, ...Object.values(stores)].map((part) => part.load()));
  return {
    storage,
    cache,
    clock,
    stores,
    logbook,
    services: { files },
    entries: () => logbook.getState().entries,
  };
}
