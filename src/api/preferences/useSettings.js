import { useMemo } from 'react';
import { usePreference } from './usePreference.js';

export function useSettings() {
  const { value, unreadable, update } = usePreference('settings');
  return {
    settings: value,
    // Settings that exist but cannot be read are no first launch.
    isFirstLaunch: !value.onboarded && !unreadable,
    change: (changes) => update((settings) => ({ ...settings, ...changes })),
  };
}

export function useUnits() {
  const { flowUnit, heightUnit } = usePreference('settings').value;
  return useMemo(() => ({ flowUnit, heightUnit }), [flowUnit, heightUnit]);
}
