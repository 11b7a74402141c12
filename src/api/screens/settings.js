import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { useReducer, useState } from 'react';
import { countOf } from '../../../rules/logbook/text.js';
import { useStores } from '../hooks.js';
import { useLogbook } from '../logbook.js';
import { useCore } from '../services/context.js';
import { useSettings } from '../settings.js';
import { RECORDS } from '../storage/stores.js';

/** "1.0.0 (12)", or null outside an installed app. */
export const APP_VERSION = nativeApplicationVersion && `${nativeApplicationVersion} (${nativeBuildVersion})`;

export function useOnboarding() {
  const { settings, unreadable, change } = useSettings();
  const { locator } = useCore();
  // Its own state, so that a phone that cannot save still gets to the map. Unreadable settings are no first launch.
  const [showing, setShowing] = useState(!settings.onboarded && !unreadable);

  async function finish({ askForLocation }) {
    if (askForLocation) await locator.ask();
    await change({ onboarded: true });
    setShowing(false);
  }

  return { showing, finish };
}

/** The user's records that cannot be read, in words, and a way to go on without them. */
export function useUnreadable() {
  const { stores, logbook, clock, toasts } = useCore();
  const { damagedIds } = useLogbook();
  const findUnreadable = () => RECORDS.filter(({ name }) => stores[name].getState().unreadable);
  const records = useStores(Object.values(stores), findUnreadable).map(({ title }) => title);
  if (damagedIds.length > 0) records.push(countOf(damagedIds.length, 'logbook entry', 'logbook entries'));

  async function startOver() {
    await Promise.all(Object.values(stores).map((store) => store.startOver(clock.now())));
    await logbook.setDamagedAside();
  }

  return { records, startOver: () => startOver().catch(toasts.failure) };
}

export function useCache() {
  const { cache, ownReadings, queryClient, sync, toasts } = useCore();
  const [, redraw] = useReducer((count) => count + 1, 0);

  async function clear() {
    await cache.clear();
    redraw();
    // What is still in memory would otherwise look fresh, and so not be saved again for the next trip.
    queryClient.resetQueries({ predicate: ({ meta }) => Boolean(meta?.resource) });
    ownReadings.setState({}, true);
    sync.reset();
    toasts.success('Cache cleared');
  }

  return { size: cache.size(), clear };
}
