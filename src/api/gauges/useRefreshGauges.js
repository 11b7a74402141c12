import { gaugeReportsResource } from '../reports/resources.js';
import { useCore } from '../services/context.js';
import { gaugePath } from './resources.js';

const isAbout = (siteIds, path) =>
  siteIds.some(
    (siteId) => `${path}/`.startsWith(`${gaugePath(siteId)}/`) || path === gaugeReportsResource(siteId).path,
  );

/** Gives a function that fetches again whatever is in use of these gauges: reading, chart, alerts, outlook and reports. */
export function useRefreshGauges(siteIds) {
  const { queryClient } = useCore();
  return () =>
    queryClient.refetchQueries(
      { type: 'active', predicate: ({ queryKey }) => isAbout(siteIds, queryKey[0]) },
      { cancelRefetch: false },
    );
}
