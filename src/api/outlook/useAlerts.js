import { useQuery } from '@tanstack/react-query';
import { currentAlerts } from '../../../rules/outlook/current.js';
import { useNow } from '../device/useNow.js';
import { useCore } from '../services/context.js';
import { alertsQuery } from './queries.js';

/** A gauge's `currentAlerts`. */
export function useAlerts(siteId, { enabled = true } = {}) {
  const query = useQuery({ ...alertsQuery(useCore(), siteId), enabled });
  // A query with no data forgets its error while it tries again.
  const failed = query.errorUpdatedAt > query.dataUpdatedAt || query.isError;
  return currentAlerts(query.data?.value, { failed, checking: query.isFetching || !enabled, now: useNow() });
}
