// Latest values build up a gauge's trend and its week of playback. What they missed, before the first sweep
// or in an outage, NOAA gives only one large answer per gauge at a time, so it is filled in little by little.
import { HOUR } from '../../../rules/time.js';
import { readSource } from '../../db/gaugeSources.js';
import { readSitesLookedUp, saveLookup } from '../../db/lookups.js';
import { readSensorsWithGaps } from '../../db/sensors.js';
import { NOAA } from '../../feeds/noaa/nwps.js';
import { RECENT_SPAN } from '../gauges/sensorUpdates.js';
import { KEEP_HISTORY } from '../gauges/store.js';

const KIND = 'history';
const GAUGES_PER_RUN = 20;

/** `fetchReadings(sensors, span)` gives one gauge's readings by sensor. */
export function createHistoryFill({ pool, now, gauges }, fetchReadings) {
  // A run begins after the gauge that was last tried, so that one that keeps failing holds up no others.
  let lastTried = '';

  /** The sensors of each gauge. One that reports seldom always has gaps, so each is filled once per outage. */
  async function nextToFill() {
    const { unbrokenSince } = await readSource(pool, NOAA);
    const done = await readSitesLookedUp(pool, KIND, unbrokenSince);
    const withGaps = await readSensorsWithGaps(pool, NOAA, now() - RECENT_SPAN);
    const mustWait = ([{ siteId }]) => siteId <= lastTried;
    const waiting = withGaps.filter(([{ siteId }]) => !done.has(siteId));
    return waiting.sort((a, b) => mustWait(a) - mustWait(b)).slice(0, GAUGES_PER_RUN);
  }

  async function fetchGauge(sensors) {
    const [{ siteId }] = sensors;
    lastTried = siteId;
    const readings = await fetchReadings(sensors, { from: now() - KEEP_HISTORY, to: now() });
    return { siteId, sensors, readings };
  }

  /** All at once, because each change has every server build the national answers anew. */
  async function store(fetched) {
    const sensors = fetched.flatMap((gauge) => gauge.sensors);
    const readings = new Map(fetched.flatMap((gauge) => [...gauge.readings]));
    await gauges.store.history(NOAA, readings);
    await gauges.store.recent(NOAA, sensors, readings);
    for (const { siteId } of fetched)
      await saveLookup(pool, siteId, KIND, { answer: null, fetchedAt: now() });
  }

  return async function fillHistory() {
    const fetched = [];
    try {
      for (const sensors of await nextToFill()) fetched.push(await fetchGauge(sensors));
    } catch (error) {
      // If NOAA allows less than we think, people's own requests should have it.
      if (error.kind === 'rateLimited') return { againInMs: HOUR };
      throw error;
    } finally {
      if (fetched.length > 0) await store(fetched);
    }
  };
}
