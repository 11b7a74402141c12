import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useCore } from '../services/context.js';

/** `{status, entries, damagedIds, retry}`. The logbook is read when first wanted, so launch never waits for it. */
export function useLogbook() {
  const { logbook } = useCore();
  useEffect(() => void logbook.load(), [logbook]);
  return { ...useStore(logbook), retry: logbook.load };
}
