import { createStore } from 'zustand/vanilla';
import { judgeFix } from '../../../rules/rivers/proximity.js';
import { MINUTE } from '../../../rules/time.js';
import { listenFor } from '../listening.js';

const UNAVAILABLE = { status: 'denied', canAskAgain: false, precise: false };
const UNWATCHED_FIX_LASTS = 15 * MINUTE;

/** The location permission and the newest fix, in memory only. `permission` is null until first read. */
export function createLocator({ location, openSettings }) {
  const store = createStore(() => ({ permission: null, fix: null }));
  let watchers = 0;
  let watchedUntil = 0;

  async function adopt(asking) {
    const permission = await asking.catch(() => UNAVAILABLE);
    store.setState(({ fix }) => ({ permission, fix: permission.status === 'granted' ? fix : null }));
    return permission;
  }

  const readPermission = () => adopt(location.getPermission());

  return {
    ...store,
    /** Shows the system's question, if it still may. */
    ask: () => adopt(location.requestPermission()),
    openSettings,
    watch({ precise }) {
      let watching = true;
      if (watchers === 0 && Date.now() - watchedUntil > UNWATCHED_FIX_LASTS) store.setState({ fix: null });
      watchers += 1;
      location.lastKnown().then((fix) => watching && fix && !store.getState().fix && store.setState({ fix }));
      const stop = location.watch({ precise }, (fix) => store.setState({ fix }));
      return () => {
        watching = false;
        watchers -= 1;
        watchedUntil = Date.now();
        stop();
      };
    },
    start() {
      readPermission();
      return location.onPermissionChange(readPermission);
    },
  };
}

/** The fix at hand or the next to arrive. Null if location is off, or if none comes in time. */
export const nextFix = (locator, timeoutMs) =>
  listenFor(timeoutMs, (resolve) => {
    const check = ({ fix, permission }) =>
      (fix || (permission && permission.status !== 'granted')) && resolve(fix);
    check(locator.getState());
    return locator.subscribe(check);
  });

/** Where the phone is now, whichever screen is open. Null if location is off or no fix comes in time. */
export async function freshFix(location, timeoutMs) {
  const permission = await location.getPermission().catch(() => null);
  if (permission?.status !== 'granted') return null;
  // A watch can begin with the position that the phone last knew.
  return listenFor(timeoutMs, (resolve) =>
    location.watch({ precise: true }, (fix) => judgeFix(fix, Date.now()) !== 'searching' && resolve(fix)),
  );
}
