// Keeps NOAA's own gauges on the map, with their latest values.
import { SILENT_AFTER } from '../../../rules/gauges/readings.js';
import { QUARTER_HOUR } from '../../../rules/time.js';
import { readGaugesNotFrom, readStations } from '../../db/noaaStations.js';
import { readSensors } from '../../db/sensors.js';
import { NOAA } from '../../feeds/noaa/nwps.js';
import { refuseShortAnswer } from '../../lib/errors.js';
import { toRegions } from './regions.js';
import { PARAMS, sensorIdOf, siteIdOf, toReading, toSite } from './sensors.js';
import { withoutTwins } from './twins.js';

/**
 * NOAA writes "no flow just now" and "flow is not measured here" alike. So a sensor that has had a value gets
 * one blank reading and keeps it, and lapses like any silent sensor if no value follows.
 */
function readingAfter(previous, observed, param) {
  if (observed[param] !== null || (previous && previous.value !== null)) return toReading(observed, param);
  return previous;
}

/** `observations` are `[lid, observed]` pairs. */
async function toLatestReadings(pool, observations) {
  const siteIds = observations.map(([lid]) => siteIdOf(lid));
  const stored = await readSensors(pool, siteIds);
  const previous = new Map(stored.map(({ sensorId, recent }) => [sensorId, recent.at(-1)]));
  const readings = new Map();
  for (const [lid, observed] of observations) {
    for (const param of PARAMS) {
      const sensorId = sensorIdOf(lid, param);
      const reading = observed
        ? readingAfter(previous.get(sensorId), observed, param)
        : previous.get(sensorId);
      if (reading) readings.set(sensorId, [reading]);
    }
  }
  return readings;
}

export function createLatestRefresh({ pool, now, gauges, nwps, allowances, listeners }) {
  // The regions that answered in a sweep that failed elsewhere. The next try asks only for the rest.
  const answered = new Map();

  // Worked out at each sweep, because a USGS gauge can fall silent or come back at any time. It does not go
  // by the map, where every gauge looks silent after a long outage of ours.
  const ownStations = async () => withoutTwins(await readStations(pool), await readGaugesNotFrom(pool, NOAA));

  async function readRegion({ key, box, stations }) {
    const at = now();
    if (at - answered.get(key)?.at < QUARTER_HOUR) return;
    const byLid = await nwps.latestInBox(box, allowances.lists);
    const listed = stations.filter(({ lid }) => byLid.has(lid));
    refuseShortAnswer(NOAA, 'gauges', { got: listed.length, expected: stations.length });
    for (const listener of listeners) await listener(byLid, at);
    answered.set(key, { at, observations: listed.map(({ lid }) => [lid, byLid.get(lid).observed]) });
  }

  async function store(stations) {
    const own = new Set(stations.map(({ lid }) => lid));
    const observations = [...answered.values()]
      .flatMap((region) => region.observations)
      .filter(([lid]) => own.has(lid));
    const readings = await toLatestReadings(pool, observations);
    const isSilent = ([{ t }]) => now() - t > SILENT_AFTER;
    if ([...readings.values()].every(isSilent)) return;
    await gauges.store.catalog(NOAA, stations.map(toSite), now(), { keepUnlistedMs: 0 });
    await gauges.store.latest(NOAA, readings, now());
  }

  /** One region at a time, which is all that NOAA can take. One that fails costs only its own gauges. */
  return async function refreshLatest() {
    const stations = await ownStations();
    const failures = [];
    for (const region of toRegions(await readStations(pool)))
      await readRegion(region).catch((error) => failures.push(error));
    await store(stations).catch((error) => failures.push(error));
    if (failures.length > 0) throw failures[0];
    answered.clear();
  };
}
