import { useCore } from '../services/context.js';
import { usePreference } from './usePreference.js';

/** The user's records that cannot be read, in words, and a way to go on without them. */
export function useUnreadable() {
  const { stores, clock, toasts } = useCore();
  const records = [
    usePreference('favorites').unreadable && 'favorites',
    usePreference('ranges').unreadable && 'ranges',
    usePreference('settings').unreadable && 'settings',
    usePreference('camera').unreadable && 'last map view',
    usePreference('authorKey').unreadable && 'key for posting reports',
    usePreference('outbox').unreadable && 'reports waiting to be sent',
  ].filter(Boolean);

  const startOver = () =>
    Promise.all(Object.values(stores).map((store) => store.startOver(clock.now()))).catch((error) =>
      toasts.notice(error.message),
    );

  return { records, startOver };
}
