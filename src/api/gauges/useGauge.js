import { useResource } from '../useResource.js';
import { gaugeResource } from './resources.js';
import { useGauges } from './useGauges.js';

const NO_NORMALS = [];

function statusOf(gauge, own) {
  if (gauge) return 'ready';
  return own.error?.kind === 'rejected' ? 'missing' : own.status;
}

/**
 * One gauge, at once from the country's list and then from its own answer, whichever is newer.
 * `status` is 'loading', 'ready', 'error' or 'missing' (no such gauge, or no longer).
 */
export function useGauge(siteId, options) {
  const own = useResource(gaugeResource(siteId), options);
  // Opened from a link, the gauge's own answer goes ahead of the national download.
  const all = useGauges({ enabled: own.status !== 'loading' });
  const gauge = all.find(siteId);
  const ownIsNewer = !gauge || own.data?.fetchedAt >= all.fetchedAt;
  const { fetchedAt = null, notice, savedAt, error } = ownIsNewer ? { ...own, ...own.data } : all;

  return {
    gauge,
    findGauge: all.find,
    normals: own.data?.normals ?? NO_NORMALS,
    status: statusOf(gauge, own),
    error,
    fetchedAt,
    savedAt,
    notice,
    refresh: own.refresh,
  };
}
