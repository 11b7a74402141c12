import { useEffect, useMemo } from 'react';
import { useStoreInFront } from '../device/useStoreInFront.js';
import { useCore } from '../services/context.js';

/** The user's entries for one gauge, newest first. Behind a sheet they wait, so as not to hold up a post. */
export function useVisits(siteId) {
  const { logbook } = useCore();
  useEffect(() => void logbook.load(), [logbook]);
  const entries = useStoreInFront(logbook, (state) => state.entries);
  return useMemo(() => entries.filter((entry) => entry.siteId === siteId), [entries, siteId]);
}
