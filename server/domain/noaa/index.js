// NOAA as a second source of gauges: its river stations that USGS does not carry.
import { DAY, QUARTER_HOUR } from '../../../rules/time.js';
import { countStations, deleteStationsListedBefore, saveStations } from '../../db/noaaStations.js';
import { createNwps, NOAA } from '../../feeds/noaa/nwps.js';
import { refuseShortAnswer } from '../../lib/errors.js';
import { createAllowances } from './allowances.js';
import { createHistoryFill } from './history.js';
import { createLatestRefresh } from './latest.js';
import { lidOf, toReadingsBySensor } from './sensors.js';

// A station that one report leaves out by mistake is back in the next.
const KEEP_UNLISTED = 1.5 * DAY;
const NOAA_KEEPS = 31 * DAY;

export function createNoaa(context) {
  const { pool, now, gauges } = context;
  const nwps = createNwps(context);
  const allowances = createAllowances(context);

  const readingsWithin = (allowance) => async (sensors, span) => {
    if (span.to < now() - NOAA_KEEPS) return new Map();
    const points = await nwps.observed(lidOf(sensors[0].siteId), allowance);
    return toReadingsBySensor(sensors, points, span);
  };

  gauges.series.addSource(NOAA, { keepMs: QUARTER_HOUR, fetchReadings: readingsWithin(allowances.charts) });

  const listeners = [];

  return {
    onList: (listener) => listeners.push(listener),
    nwps,
    allowances,

    async refreshStations() {
      const fetchedAt = now();
      const stations = await nwps.stations();
      refuseShortAnswer(NOAA, 'stations', {
        got: stations.length,
        expected: (await countStations(pool)) || 1,
      });
      await saveStations(pool, stations, fetchedAt);
      await deleteStationsListedBefore(pool, fetchedAt - KEEP_UNLISTED);
    },

    refreshLatest: createLatestRefresh({ ...context, nwps, allowances, listeners }),
    fillHistory: createHistoryFill(context, readingsWithin(allowances.history)),
  };
}
