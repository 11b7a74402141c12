// NOAA as a second source of gauges: its river stations that USGS does not carry.
import { DAY, QUARTER_HOUR } from '../../../rules/time.js';
import { countStations, deleteStationsListedBefore, saveStations } from '../../db/noaaStations.js';
import { NOAA } from '../../feeds/noaa/nwps.js';
import { refuseShortAnswer } from '../gauges/shortAnswer.js';
import { createHistoryFill } from './history.js';
import { createLatestRefresh } from './latest.js';
import { lidOf, toReadingsBySensor } from './sensors.js';

// A station that one report leaves out by mistake is back in the next.
const KEEP_UNLISTED = 1.5 * DAY;
const NOAA_KEEPS = 31 * DAY;

export function createNoaaGauges(context) {
  const { pool, now, gauges, nwps, allowances } = context;

  const readingsWithin = (allowance) => async (sensors, span) => {
    if (span.to < now() - NOAA_KEEPS) return new Map();
    const points = await nwps.observed(lidOf(sensors[0].siteId), allowance);
    return toReadingsBySensor(sensors, points, span);
  };

  gauges.series.addSource(NOAA, { keepMs: QUARTER_HOUR, fetchReadings: readingsWithin(allowances.charts) });

  return {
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

    refreshLatest: createLatestRefresh(context),
    fillHistory: createHistoryFill(context, readingsWithin(allowances.history)),
  };
}
