import { catalogSchema, latestSchema } from '../../../rules/gauges/columns.js';
import { gaugeDetailSchema, gaugeListSchema, seriesSchema } from '../../../rules/gauges/schemas.js';
import { widenToWholeDegrees } from '../../../rules/geo.js';
import { DAY, QUARTER_HOUR, SECOND } from '../../../rules/time.js';

export const CATALOG = { path: '/gauges/catalog', schema: catalogSchema, freshMs: DAY };
export const LATEST = { path: '/gauges/latest', schema: latestSchema, freshMs: QUARTER_HOUR };

export const BOX_PATH = '/gauges?bbox=';

export const boxResource = (box) => ({
  path: BOX_PATH + widenToWholeDegrees(box).join(','),
  schema: gaugeListSchema,
  freshMs: QUARTER_HOUR,
});

export const gaugePath = (siteId) => `/gauges/${encodeURIComponent(siteId)}`;

export const gaugeResource = (siteId) => ({
  path: gaugePath(siteId),
  schema: gaugeDetailSchema,
  freshMs: QUARTER_HOUR,
});

/** The last 14 days, or with `end` (a UTC date) a past window. The server may have to ask USGS first. */
export const seriesResource = (siteId, { days = 14, end } = {}) => ({
  path: `${gaugePath(siteId)}/series?days=${days}${end ? `&end=${end}` : ''}`,
  schema: seriesSchema,
  freshMs: QUARTER_HOUR,
  deadlineMs: 30 * SECOND,
  quiet: true,
});
