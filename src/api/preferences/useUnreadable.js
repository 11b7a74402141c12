import { countOf } from '../../../rules/logbook/text.js';
import { useLogbook } from '../logbook/useLogbook.js';
import { useCore } from '../services/context.js';
import { usePreference } from './usePreference.js';

/** The user's records that cannot be read, in words, and a way to go on without them. */
export function useUnreadable() {
  const { stores, logbook, clock, toasts } = useCore();
  const { damagedIds } = useLogbook();
  const records = [
    usePreference('favorites').unreadable && 'favorites',
    usePreference('ranges').unreadable && 'ranges',
    usePreference('settings').unreadable && 'settings',
    usePreference('camera').unreadable && 'last map view',
    usePreference('authorKey').unreadable && 'key for posting reports',
    usePreference('outbox').unreadable && 'reports waiting to be sent',
    damagedIds.length > 0 && countOf(damagedIds.length, 'logbook entry', 'logbook entries'),
  ].filter(Boolean);

  async function startOver() {
    try {
      await Promise.all(Object.values(stores).map((store) => store.startOver(clock.now())));
      await logbook.setDamagedAside();
    } catch (error) {
      toasts.notice(error.message);
    }
  }

  return { records, startOver };
}
