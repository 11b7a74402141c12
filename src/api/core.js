import { focusManager, QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createClock } from './device/clock.js';
import { createConnection } from './device/connection.js';
import { createLocator } from './device/locator.js';
import { createToasts } from './device/toasts.js';
import { createOwnReadings } from './gauges/ownReadings.js';
import { CATALOG, LATEST } from './gauges/resources.js';
import { createLogbook } from './logbook/logbook.js';
import { createPreferenceStores } from './preferences/stores.js';
import { createOutbox } from './reports/outbox.js';
import { readSaved } from './resource.js';
import { onForegroundChange } from './services/foreground.js';
import { createCache, KEEP } from './storage/cache.js';
import { createUserData } from './storage/userData.js';

// Queries read the cache and mutations write the logbook, so neither may wait for a network.
const QUERY_DEFAULTS = {
  queries: { networkMode: 'always', retry: false, structuralSharing: false },
  mutations: { networkMode: 'always' },
};

/** The objects that live as long as the app, built from the services that the entry point handed in. */
export function createCore(services) {
  const cache = createCache(services.storage);
  cache.protect('country', [CATALOG.path, LATEST.path], KEEP.essential);
  const userData = createUserData(services.storage, cache);
  const clock = createClock(userData);
  const stores = createPreferenceStores(userData);
  const queryClient = new QueryClient({ defaultOptions: QUERY_DEFAULTS });
  const base = {
    services,
    cache,
    userData,
    clock,
    stores,
    connection: createConnection(services, clock),
    locator: createLocator(services),
    toasts: createToasts(),
    queryClient,
    ownReadings: createOwnReadings(queryClient),
    newId: randomUUID,
    authorKey: () => stores.authorKey.update((key) => key ?? randomUUID()),
  };
  const logbook = createLogbook(base);
  return { ...base, logbook, outbox: createOutbox({ ...base, logbook }) };
}

/** Reads what the first screen needs. */
export async function loadCore(core) {
  const { cache, clock, stores, queryClient, authorKey } = core;
  await Promise.all([cache, clock, ...Object.values(stores)].map((part) => part.load()));
  // With the saved country in hand, the first screen is drawn once, and not first as "Loading gauges".
  const restore = async (resource) => {
    const saved = await readSaved(cache, resource);
    if (saved) queryClient.setQueryData([resource.path], saved);
  };
  await Promise.all([LATEST, CATALOG].map(restore));
  // If the key cannot be saved now, the first post tries again and says so.
  authorKey().catch(() => {});
}

/** Starts listening to the device, and gives a function that stops it. */
export function startCore({ clock, connection, locator, queryClient }) {
  const stops = [
    clock.start(),
    locator.start(),
    connection.start(),
    connection.onReconnect(() =>
      queryClient.refetchQueries(
        { type: 'active', predicate: ({ state }) => state.status === 'error' },
        { cancelRefetch: false },
      ),
    ),
    onForegroundChange((foreground) => {
      clock.tick();
      focusManager.setFocused(foreground);
      if (foreground) connection.probe();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
