import { boxContains } from '../../rules/geo.js';
import { reportAreasSchema, reportListSchema } from '../../rules/reports/schemas.js';
import { WEATHER_TIMEOUT, weatherSchema } from '../../rules/reports/weather.js';
import { MINUTE, SECOND } from '../../rules/time.js';

export const REPORTS_KEY = ['reports'];

/** Never fresh, so that each opening of a gauge asks again behind the saved list. */
export const gaugeReportsResource = (siteId) => ({
  key: [...REPORTS_KEY, 'gauge', siteId],
  path: `/reports?siteId=${encodeURIComponent(siteId)}`,
  schema: reportListSchema,
  freshMs: 0,
  lagMs: 0,
});

/** `lagMs` is how far the answer can be behind a post that another server took. */
export const boxReportsResource = (box, freshMs = 0) => ({
  key: [...REPORTS_KEY, 'box', box],
  path: `/reports?bbox=${box.join()}`,
  schema: reportListSchema,
  freshMs,
  lagMs: 3 * SECOND,
});

export const reportAreasResource = (box) => ({
  key: [...REPORTS_KEY, 'areas', box],
  path: `/reports/areas?bbox=${box.join()}`,
  schema: reportAreasSchema,
  freshMs: 2 * MINUTE,
});

export const weatherResource = ({ lat, lon }) => ({
  key: ['weather', { lat, lon }],
  path: `/weather?lat=${lat}&lon=${lon}`,
  schema: weatherSchema,
  freshMs: 5 * MINUTE,
  timeoutMs: WEATHER_TIMEOUT,
  saved: false,
  slow: true,
});

/** The newest list in memory whose box `fits`. It stands in for one that is loading, or cannot be had. */
export function newestBoxList(queryClient, fits) {
  const lists = queryClient.getQueriesData({ queryKey: [...REPORTS_KEY, 'box'] });
  const fitting = lists.flatMap(([key, data]) => (data && fits(key.at(-1)) ? [data] : []));
  return fitting.sort((a, b) => b.savedAt - a.savedAt)[0];
}

/** The newest whole list that covers an area: a screen's `own`, or one that the Map loaded. */
export function bestListFor(queryClient, area, own) {
  const other = area && newestBoxList(queryClient, (box) => boxContains(box, area));
  if (!own || !other) return own ?? other;
  return other.savedAt > own.savedAt && !other.value.truncated ? other : own;
}
