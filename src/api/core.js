import { focusManager, QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { SECOND } from '../../rules/time.js';
import { createClock } from './device/clock.js';
import { createConnection } from './device/connection.js';
import { createLocator } from './device/position.js';
import { createToasts } from './device/toasts.js';
import { createBackoff, logFault } from './failures.js';
import { summaryResources } from './favorites.js';
import { CATALOG, createOwnReadings, LATEST, localResource } from './gauges.js';
import { stopAll } from './listening.js';
import { createLogbook } from './logbook.js';
import { createNotifications } from './notifications.js';
import { createOutbox } from './outbox/outbox.js';
import { prefetch, readSaved } from './resource.js';
import { createTileQueue } from './rivers.js';
import { isForeground, onForegroundChange } from './services/foreground.js';
import { createCache } from './storage/cache.js';
import { createDrafts } from './storage/drafts.js';
import { createUserStores } from './storage/stores.js';
import { createUserData } from './storage/userData.js';
import { createPlans } from './sync/plans.js';
import { createSync } from './sync/queue.js';
import { createSaver } from './sync/saver.js';
import { createTwins } from './twins.js';

// The first screen has asked for what it needs by then, so that background work can yield to it.
const SYNC_STARTS_AFTER = 2 * SECOND;

// Queries read the cache and mutations write the logbook, so neither may wait for a network.
const QUERY_DEFAULTS = {
  queries: { networkMode: 'always', retry: false, structuralSharing: false },
  mutations: { networkMode: 'always', gcTime: 0 },
};

/** The objects that live as long as the app, built from the services that the entry point handed in. */
export function createCore(services) {
  const cache = createCache(services.storage);
  const userData = createUserData(services.storage, cache);
  const clock = createClock(userData);
  const stores = createUserStores(userData);
  const queryClient = new QueryClient({ defaultOptions: QUERY_DEFAULTS });
  const twins = createTwins(queryClient, stores);
  const core = {
    services,
    cache,
    clock,
    stores,
    queryClient,
    connection: createConnection(services, clock),
    backoff: createBackoff(clock),
    locator: createLocator(services),
    toasts: createToasts(),
    twins,
    ownReadings: createOwnReadings(queryClient, twins),
    tileQueue: createTileQueue(),
    logbook: createLogbook({ userData, clock, newId: randomUUID }),
    drafts: createDrafts(stores.drafts),
    newId: randomUUID,
    authorKey: () => stores.authorKey.update((key) => key ?? randomUUID()),
  };
  core.notifications = createNotifications(core);
  core.sync = createSync(core, createPlans());
  return Object.assign(core, { outbox: createOutbox(core), saver: createSaver(core) });
}

/** Reads what the first screen needs. */
export async function loadCore(core) {
  const { cache, clock, stores, queryClient, authorKey } = core;
  await Promise.all([cache, clock, ...Object.values(stores)].map((part) => part.load()));
  // These travel while the country is being read.
  for (const resource of summaryResources(stores.favorites.getState().value)) prefetch(core, resource);
  // With the saved gauges in hand, the first screen is drawn once, and not first as "Loading gauges".
  const restore = async (resource) => {
    const saved = await readSaved(cache, resource);
    return saved && queryClient.setQueryData(resource.key, saved);
  };
  const country = await Promise.all([LATEST, CATALOG].map(restore));
  if (country.includes(null)) await restore(localResource());
  // If the key cannot be saved now, the first post tries again and says so.
  authorKey().catch(logFault);
}

/** Starts listening to the device and working in the background. Gives a function that stops it all. */
export function startCore(core) {
  const { clock, connection, backoff, locator, queryClient, outbox, notifications, sync, logbook, stores } =
    core;

  // In the background there is no location, and so no telling whether a post's author has left the area.
  const flushOutbox = () => isForeground() && outbox.flush();
  function doDueWork() {
    flushOutbox();
    sync.pass();
  }

  function onReconnect() {
    backoff.onReconnect();
    const failed = { type: 'active', predicate: ({ state }) => state.status === 'error' };
    queryClient.refetchQueries(failed, { cancelRefetch: false });
    doDueWork();
  }

  // No plan reads these two, which change at every pan and keystroke.
  const { camera, drafts, ...plannedStores } = stores;
  const syncTimer = setTimeout(sync.start, SYNC_STARTS_AFTER);
  const stops = [
    clock.start(),
    locator.start(),
    connection.start(),
    notifications.start(),
    connection.onReconnect(onReconnect),
    clock.ticks.subscribe(doDueWork),
    logbook.subscribe(({ status }, before) => status !== before.status && flushOutbox()),
    ...[logbook, ...Object.values(plannedStores)].map((store) => store.subscribe(sync.pass)),
    locator.subscribe(({ fix }, before) => fix && !before.fix && sync.pass()),
    onForegroundChange((foreground) => {
      clock.tick();
      focusManager.setFocused(foreground);
      if (!foreground) return;
      connection.probe();
      notifications.checkPermission();
    }),
  ];
  doDueWork();
  return stopAll([...stops, () => clearTimeout(syncTimer), sync.stop, () => queryClient.clear()]);
}
