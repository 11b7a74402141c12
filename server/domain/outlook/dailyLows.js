import { DAILY_LOW_SPAN, dailyLowHour } from '../../../rules/creeks/dailyLow.js';
import { runsFreely } from '../../../rules/creeks/gaugesFor.js';
import { boxAround } from '../../../rules/geo.js';
import { floorTo, HOUR } from '../../../rules/time.js';
import { METERS_PER_MILE } from '../../../rules/units.js';
import { inBatches } from '../../lib/batches.js';
import { DatabaseError } from '../../lib/errors.js';

// As far as a phone looks for similar gauges, from anywhere in an area.
const REACH_M = 53 * METERS_PER_MILE;
const KEPT_FOR = 3 * HOUR;
const SITES_PER_READ = 50;

/**
 * Gives `around(area)`: the hour of the daily low at every gauge that a creek there could be compared with. A phone
 * that asked for the charts of its own three would tell which creek it means.
 */
export function createDailyLows({ gauges, now }) {
  let kept = { period: null, hours: null };

  async function hoursOf(siteIds) {
    const time = now();
    if (kept.period !== floorTo(time, KEPT_FOR)) kept = { period: floorTo(time, KEPT_FOR), hours: new Map() };
    const { hours } = kept;
    for (const batch of inBatches(
      siteIds.filter((siteId) => !hours.has(siteId)),
      SITES_PER_READ,
    )) {
      const readings = await gauges.readingsOf(batch, { from: time - DAILY_LOW_SPAN, params: ['flow'] });
      for (const siteId of batch) hours.set(siteId, dailyLowHour(readings.get(siteId)?.flow ?? [], time));
    }
    return siteIds.map((siteId) => ({ siteId, hourUtc: hours.get(siteId) }));
  }

  return {
    async around(area) {
      try {
        const nearby = (await gauges.inBox(boxAround(area, REACH_M))).filter(runsFreely);
        const lows = await hoursOf(nearby.map(({ siteId }) => siteId));
        return { parts: { dailyLows: lows.filter(({ hourUtc }) => hourUtc !== null) } };
      } catch (error) {
        if (!(error instanceof DatabaseError)) throw error;
        return { parts: { dailyLows: [] }, states: { dailyLows: 'failed' } };
      }
    },
  };
}
