import { historySchema } from '../../rules/history/schemas.js';
import { DAY } from '../../rules/time.js';
import { gaugeKey, gaugePath, seriesResource } from './gauges.js';

/** A gauge's whole record of daily means, with its floods. */
export const historyResource = (siteId) => ({
  key: [...gaugeKey(siteId), 'history'],
  path: `${gaugePath(siteId)}/history`,
  schema: historySchema,
  freshMs: DAY / 2,
  slow: true,
  after: seriesResource(siteId).key,
});

/** A record is large and gains one day a day, so a favorite's is renewed weekly unless it is looked at. */
export const savedHistory = (siteId) => ({ ...historyResource(siteId), freshMs: 7 * DAY, skim: () => ({}) });
