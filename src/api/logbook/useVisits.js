import { useMemo } from 'react';
import { useLogbook } from './useLogbook.js';

/** The user's entries for one gauge, newest first. */
export function useVisits(siteId) {
  const { entries } = useLogbook();
  return useMemo(() => entries.filter((entry) => entry.siteId === siteId), [entries, siteId]);
}
