import { useMemo } from 'react';
import { useUserStore } from './storage/stores.js';

export function useSettings() {
  const { value: settings, unreadable, update } = useUserStore('settings');
  return { settings, unreadable, change: (changes) => update((all) => ({ ...all, ...changes })) };
}

export function useUnits() {
  const { flowUnit, heightUnit } = useUserStore('settings').value;
  return useMemo(() => ({ flowUnit, heightUnit }), [flowUnit, heightUnit]);
}
