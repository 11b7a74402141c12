import { catalogSchema, latestSchema } from '../../../rules/gauges/columns.js';
import { gaugeDetailSchema, gaugeListSchema, seriesSchema } from '../../../rules/gauges/schemas.js';
import { widenToWholeDegrees } from '../../../rules/geo.js';
import { DAY, MINUTE, QUARTER_HOUR, SECOND } from '../../../rules/time.js';

export const DELAYED_AFTER = 30 * MINUTE;
const SOON = 3 * MINUTE;

/** Readings that were old when they came, as from a server that has just started, are asked for again soon. */
const readingsFreshMs = ({ fetchedAt }, savedAt) =>
  Math.max(SOON, Math.min(QUARTER_HOUR, fetchedAt + DELAYED_AFTER - savedAt));

export const CATALOG = { path: '/gauges/catalog', schema: catalogSchema, freshMs: DAY };
export const LATEST = { path: '/gauges/latest', schema: latestSchema, freshMs: readingsFreshMs };

/** The catalog, renewed early when it names too few of the gauges in the `latest` values. */
export const catalogFor = (latest) => ({
  ...CATALOG,
  freshMs: ({ siteIds }) => (siteIds.length < 0.99 * latest?.siteIds.length ? QUARTER_HOUR : DAY),
});

export const BOX_PATH = '/gauges?bbox=';

export const boxResource = (box) => ({
  path: BOX_PATH + widenToWholeDegrees(box).join(','),
  schema: gaugeListSchema,
  freshMs: readingsFreshMs,
});

export const gaugePath = (siteId) => `/gauges/${encodeURIComponent(siteId)}`;

export const gaugeResource = (siteId) => ({
  path: gaugePath(siteId),
  schema: gaugeDetailSchema,
  freshMs: readingsFreshMs,
});

/** The last 14 days, or with `end` (a UTC date) a past window. The server may have to ask USGS first. */
export const seriesResource = (siteId, { days = 14, end } = {}) => ({
  path: `${gaugePath(siteId)}/series?days=${days}${end ? `&end=${end}` : ''}`,
  schema: seriesSchema,
  freshMs: ({ partial }) => (partial ? SOON : QUARTER_HOUR),
  deadlineMs: 30 * SECOND,
  quiet: true,
});
