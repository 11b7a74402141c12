import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { SECOND } from '../../../rules/time.js';
import { useFavorites } from '../preferences/useFavorites.js';
import { useCore } from '../services/context.js';
import { KEEP } from '../storage/cache.js';
import { alertsPath, alertsQuery, isResting, outlookPath, outlookQuery } from './queries.js';

const LOOK_EVERY = 20 * SECOND;

/** One at a time: each can wait seconds on an outside service, and a phone has few connections for its charts. */
function useSavedInTurn(name, queryOf, siteIds) {
  const core = useCore();
  useQuery({
    queryKey: [name, siteIds.join()],
    async queryFn({ signal }) {
      for (const siteId of siteIds) {
        const query = queryOf(core, siteId);
        if (!signal.aborted && !isResting(core.queryClient, query))
          await core.queryClient.prefetchQuery(query);
      }
      return true;
    },
    enabled: siteIds.length > 0,
    refetchInterval: LOOK_EVERY,
    notifyOnChangeProps: [],
  });
}

/** Keeps every favorite's alerts and outlook saved for when there is no signal. */
export function useOutlookUpkeep() {
  const { cache } = useCore();
  const { favorites } = useFavorites();
  const siteIds = useMemo(() => favorites.map(({ siteId }) => siteId), [favorites]);

  useEffect(() => {
    cache.protect('outlooks', [...siteIds.map(alertsPath), ...siteIds.map(outlookPath)], KEEP.last);
  }, [cache, siteIds]);

  useSavedInTurn('savedAlerts', alertsQuery, siteIds);
  useSavedInTurn('savedOutlooks', outlookQuery, siteIds);
}
