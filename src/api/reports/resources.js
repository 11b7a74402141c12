import { reportListSchema } from '../../../rules/reports/schemas.js';
import { WEATHER_TIMEOUT, weatherSchema } from '../../../rules/reports/weather.js';
import { MINUTE, SECOND } from '../../../rules/time.js';

const LIST_PATH = '/reports?';
export const BOX_LIST_PATH = `${LIST_PATH}bbox=`;

export const isReportList = ({ queryKey }) => String(queryKey[0]).startsWith(LIST_PATH);

/** Never fresh, so that each opening of a gauge asks again behind the saved list. */
export const gaugeReportsResource = (siteId) => ({
  path: `${LIST_PATH}siteId=${encodeURIComponent(siteId)}`,
  schema: reportListSchema,
  freshMs: 0,
  lagMs: 0,
});

/** `lagMs` is how far the answer can be behind a post that another server took. */
export const boxReportsResource = (box, freshMs = 0) => ({
  path: BOX_LIST_PATH + box.join(','),
  schema: reportListSchema,
  freshMs,
  lagMs: 3 * SECOND,
});

export const weatherResource = ({ lat, lon }) => ({
  path: `/weather?lat=${lat}&lon=${lon}`,
  schema: weatherSchema,
  freshMs: 5 * MINUTE,
  deadlineMs: WEATHER_TIMEOUT,
  saved: false,
  quiet: true,
});
