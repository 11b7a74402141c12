// The time and the position, as a screen sees them: a covered screen neither redraws nor keeps location on.
import { useNavigation } from 'expo-router';
import { startTransition, useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useCore } from '../services/context.js';
import { isForeground, onForegroundChange } from '../services/foreground.js';

/** As zustand's `useStore`, but a change does not redraw a covered screen, which catches up on coming back. */
export function useStoreInFront(store, select) {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (redraw) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && redraw()),
        navigation.addListener('focus', redraw),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

/** As the router's `useIsFocused`, but what follows from it waits until the new screen is drawn. */
function useIsInFront() {
  const navigation = useNavigation();
  const [inFront, setInFront] = useState(navigation.isFocused);

  useEffect(() => {
    const update = () => setInFront(navigation.isFocused());
    const stops = ['focus', 'blur'].map((event) =>
      navigation.addListener(event, () => startTransition(update)),
    );
    update();
    return () => stops.forEach((stop) => stop());
  }, [navigation]);

  return inFront;
}

/** Whether this screen is the one in front, in an app that is in front. */
export function useIsVisible() {
  const foreground = useSyncExternalStore(onForegroundChange, isForeground);
  return useIsInFront() && foreground;
}

/** The corrected time, renewed a few times a minute. */
export const useNow = () => useStoreInFront(useCore().clock.ticks, (state) => state.now);

/** `{permission, ask, openSettings}`, without turning location on. `permission` is null at first. */
export function useLocationPermission() {
  const { locator } = useCore();
  const permission = useStore(locator, (state) => state.permission);
  return { permission, ask: locator.ask, openSettings: locator.openSettings };
}

/** Adds `fix`, which follows the user for as long as the screen is visible. */
export function useLocation({ precise = false, enabled = true } = {}) {
  const { locator } = useCore();
  const access = useLocationPermission();
  const fix = useStoreInFront(locator, (state) => state.fix);
  const watching = useIsVisible() && enabled && access.permission?.status === 'granted';

  useEffect(() => (watching ? locator.watch({ precise }) : undefined), [locator, watching, precise]);

  return { ...access, fix };
}
