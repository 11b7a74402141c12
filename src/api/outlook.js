import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { ALERTS_KEPT } from '../../rules/outlook/alerts.js';
import { currentAlerts, currentOutlook, keepSavedParts } from '../../rules/outlook/current.js';
import { alertsSchema, outlookSchema } from '../../rules/outlook/schemas.js';
import { MINUTE, QUARTER_HOUR, SECOND } from '../../rules/time.js';
import { gaugeKey, gaugePath } from './gauges.js';
import { resourceQuery, useResource } from './resource.js';
import { useCore } from './services/context.js';

export const outlookResource = (siteId) => ({
  key: [...gaugeKey(siteId), 'outlook'],
  path: `${gaugePath(siteId)}/outlook`,
  schema: outlookSchema,
  slow: true,
  freshMs({ pending, failed }) {
    if (pending.length > 0) return 3 * SECOND;
    return failed.length > 0 ? MINUTE : QUARTER_HOUR;
  },
  merge: keepSavedParts,
});

export const alertsResource = (siteId) => ({
  key: [...gaugeKey(siteId), 'alerts'],
  path: `${gaugePath(siteId)}/alerts`,
  schema: alertsSchema,
  slow: true,
  freshMs: ALERTS_KEPT,
});

/** A gauge's `currentOutlook`. Every part is null until it has loaded. `findGauge` finds those upstream. */
export function useOutlook(siteId, { enabled, findGauge, now }) {
  const { data, error } = useResource(outlookResource(siteId), { enabled });
  const failed = error !== null;
  return useMemo(() => currentOutlook(data, { failed, findGauge, now }), [data, failed, findGauge, now]);
}

/** A gauge's `currentAlerts`. */
export function useAlerts(siteId, { enabled, now }) {
  const query = useQuery({ ...resourceQuery(useCore(), alertsResource(siteId)), enabled });
  // A query with no data forgets its error while it tries again.
  const failed = query.errorUpdatedAt > query.dataUpdatedAt || query.isError;
  return currentAlerts(query.data?.value, { failed, checking: query.isFetching || !enabled, now });
}
