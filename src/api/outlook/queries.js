import { ALERTS_KEPT } from '../../../rules/outlook/alerts.js';
import { keepSavedParts } from '../../../rules/outlook/current.js';
import { alertsSchema, outlookSchema } from '../../../rules/outlook/schemas.js';
import { MINUTE, QUARTER_HOUR, SECOND } from '../../../rules/time.js';
import { gaugePath } from '../gauges/resources.js';
import { resourceQuery } from '../resource.js';

const REST_AFTER_REFUSAL = 2 * MINUTE;

export const outlookPath = (siteId) => `${gaugePath(siteId)}/outlook`;
export const alertsPath = (siteId) => `${gaugePath(siteId)}/alerts`;

function outlookFreshMs({ pending, failed }) {
  if (pending.length > 0) return 3 * SECOND;
  return failed.length > 0 ? MINUTE : QUARTER_HOUR;
}

/** A connection whose outlooks never replace a saved part with one that the server could not give. */
const keepingSavedParts = ({ connection, cache }) => ({
  async request(path, options) {
    const answer = await connection.request(path, options);
    const saved = await cache.get(path);
    if (!saved) return answer;
    const body = keepSavedParts(answer.body, JSON.parse(saved.text));
    return { body, text: JSON.stringify(body) };
  },
});

export const outlookQuery = (core, siteId) =>
  resourceQuery(
    { ...core, connection: keepingSavedParts(core) },
    { path: outlookPath(siteId), schema: outlookSchema, freshMs: outlookFreshMs, quiet: true },
  );

export const alertsQuery = (core, siteId) =>
  resourceQuery(core, { path: alertsPath(siteId), schema: alertsSchema, freshMs: ALERTS_KEPT, quiet: true });

/** Whether a query was refused too lately to ask again. An outage would otherwise use up the hour's allowance. */
export function isResting(queryClient, { queryKey }) {
  const { error, errorUpdatedAt } = queryClient.getQueryState(queryKey) ?? {};
  if (!error || error.kind === 'unreachable') return false;
  return Date.now() < errorUpdatedAt + (error.retryAfterMs ?? REST_AFTER_REFUSAL);
}
