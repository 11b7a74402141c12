import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useCore } from '../services/context.js';
import { useIsVisible } from './useIsVisible.js';
import { useStoreInFront } from './useStoreInFront.js';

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
