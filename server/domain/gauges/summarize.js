import { summarizeSite } from '../../../rules/gauges/readings.js';
import { threadedInBulk } from '../../lib/threads.js';
import { unpackGauge } from '../readings/packed.js';

/** `summarizeSite` for each gauge's packed readings. */
export const summarizeAll = threadedInBulk(import.meta.url, function summarizeAll(list) {
  return list.map((packed) => summarizeSite(unpackGauge(packed)));
});
