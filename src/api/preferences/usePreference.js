import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useCore } from '../services/context.js';

/** `{value, unreadable, update}`. A failed update tells the user and resolves with false. */
export function usePreference(name) {
  const { stores, toasts } = useCore();
  const store = stores[name];
  const update = useCallback(
    async (change) => {
      try {
        await store.update(change);
        return true;
      } catch (error) {
        toasts.notice(error.message);
        return false;
      }
    },
    [store, toasts],
  );
  return { ...useStore(store), update };
}
