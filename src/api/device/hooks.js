// The time and the position, as a screen sees them: a covered screen neither redraws nor keeps location on.
import { useNavigation } from 'expo-router';
import { startTransition, useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { stopAll } from '../listening.js';
import { useCore } from '../services/context.js';
import { isForeground, onForegroundChange } from '../services/foreground.js';

/** As zustand's `useStore`, but a change does not redraw a covered screen, which catches up on coming back. */
export function useStoreInFront(store, select) {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (redraw) =>
      stopAll([
        store.subscribe(() => navigation.isFocused() && redraw()),
        navigation.addListener('focus', redraw),
      ]),
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

/** Whether this screen is in front, in an app that is in front. A change waits until the new screen is drawn. */
export function useIsVisible() {
  const navigation = useNavigation();
  const [inFront, setInFront] = useState(navigation.isFocused);

  useEffect(() => {
    const update = () => setInFront(navigation.isFocused());
    const updateLater = () => startTransition(update);
    update();
    return stopAll(['focus', 'blur'].map((event) => navigation.addListener(event, updateLater)));
  }, [navigation]);

  return useSyncExternalStore(onForegroundChange, isForeground) && inFront;
}

/** The corrected time, renewed a few times a minute. */
export const useNow = () => useStoreInFront(useCore().clock.ticks, (state) => state.now);

/** `permission` is null at first. `fix` follows the user for as long as the screen is visible. */
export function useLocation({ precise = false, enabled = true } = {}) {
  const { locator } = useCore();
  const permission = useStore(locator, (state) => state.permission);
  const fix = useStoreInFront(locator, (state) => state.fix);
  const watching = useIsVisible() && enabled && permission?.status === 'granted';

  useEffect(() => (watching ? locator.watch({ precise }) : undefined), [locator, watching, precise]);

  return { permission, fix, ask: locator.ask, openSettings: locator.openSettings };
}
