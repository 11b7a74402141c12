import { useMemo } from 'react';
import { useUserStore } from './storage/stores.js';

export function useSettings() {
  const { value, unreadable, update } = useUserStore('settings');
  return {
    settings: value,
    // Settings that exist but cannot be read are no first launch.
    isFirstLaunch: !value.onboarded && !unreadable,
    change: (changes) => update((settings) => ({ ...settings, ...changes })),
  };
}

export function useUnits() {
  const { flowUnit, heightUnit } = useUserStore('settings').value;
  return useMemo(() => ({ flowUnit, heightUnit }), [flowUnit, heightUnit]);
}
