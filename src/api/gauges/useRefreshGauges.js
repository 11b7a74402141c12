import { useCore } from '../services/context.js';
import { gaugePath } from './resources.js';

const isAbout = (siteIds, path) => siteIds.some((siteId) => `${path}/`.startsWith(`${gaugePath(siteId)}/`));

/** Gives a function that fetches again whatever is in use of these gauges: reading, chart, alerts and outlook. */
export function useRefreshGauges(siteIds) {
  const { queryClient } = useCore();
  return () =>
    queryClient.refetchQueries(
      { type: 'active', predicate: ({ queryKey }) => isAbout(siteIds, queryKey[0]) },
      { cancelRefetch: false },
    );
}
