// Stores what a source of gauges has published. Nothing here is particular to one source.
// `readingsBySensor` is a Map from a sensor id to `[{t, value, status}]` in time order.
import pLimit from 'p-limit';
import { SILENT_AFTER } from '../../../rules/gauges/readings.js';
import { DAY, HOUR, MINUTE } from '../../../rules/time.js';
import { countSitesListedSince, deleteSitesListedBefore, readSites, saveSites } from '../../db/gauges.js';
import {
  markChanged,
  readSource,
  recordCatalogFetch,
  recordLatestFetch,
  withSourceLock,
} from '../../db/gaugeSources.js';
import { saveHourlyReadings } from '../../db/hourlyReadings.js';
import { deleteSensorsSilentSince, readSensorIds, readSensors, saveSensors } from '../../db/sensors.js';
import { inBatches } from '../../lib/batches.js';
import { withGapFilled, withLatest } from './sensorUpdates.js';
import { refuseShortAnswer } from '../../lib/errors.js';

/** Latest values fetched further apart than this may leave an hour of history empty. */
export const OUTAGE_AFTER = 40 * MINUTE;

export const KEEP_HISTORY = 8 * DAY;

const PARAMS = ['flow', 'height'];
// Small enough that no batch holds up requests, or takes much memory.
const SITES_PER_BATCH = 150;
// A site that one catalog leaves out by mistake is back in the next.
const KEEP_UNLISTED = 2.5 * DAY;
const CLOCK_TOLERANCE = HOUR;

const siteIdsOf = (rows) => rows.map((row) => row.siteId);

async function updateSites(db, sites, latestInCountry, fetchedAt) {
  // Each sensor is asked about several times, which is far quicker in a batch's Map than in the country's.
  const known = new Map();
  const latestOf = (id) => known.get(id) ?? known.set(id, latestInCountry(id)).get(id);

  function changesTo(someSites, storedSensors) {
    const stored = new Map(storedSensors.map((sensor) => [`${sensor.siteId} ${sensor.param}`, sensor]));
    const update = (site, param) =>
      withLatest(site, param, stored.get(`${site.siteId} ${param}`), latestOf, fetchedAt);
    return someSites.flatMap((site) => PARAMS.flatMap((param) => update(site, param) ?? []));
  }

  // Most sites have nothing new, which their last readings show without reading all their hours.
  const withNews = new Set(
    siteIdsOf(changesTo(sites, await readSensors(db, siteIdsOf(sites), { lastOnly: true }))),
  );
  const sitesWithNews = sites.filter((site) => withNews.has(site.siteId));
  const changed = changesTo(sitesWithNews, await readSensors(db, [...withNews]));
  const newReadings = changed.map(({ sensorId, recent }) => [sensorId, recent.slice(-1)]);
  await saveSensors(db, changed);
  await saveHourlyReadings(db, newReadings);
}

/** Fails unless the answer speaks of half of the live flow sensors, half of the height ones, and at least one. */
async function refuseShortLatest(db, source, latestOf) {
  let total = 0;
  for (const param of PARAMS) {
    const live = await readSensorIds(db, source, param);
    refuseShortAnswer(source, `${param} readings`, {
      got: live.filter(latestOf).length,
      expected: live.length,
    });
    total += live.length;
  }
  refuseShortAnswer(source, 'readings', { got: total, expected: 1 });
}

export function createGaugeStore({ pool, now }) {
  // Every new chart revises history. If each waited for a refresh on a connection, none would be left for reads.
  const inTurn = pLimit(1);

  /**
   * `sites` are `{siteId, name, lat, lon, stateCd, timeZone, drainageSqMi, sensorIds}`. `sensorIds[param]`
   * lists ids that no other site or source uses, the preferred first.
   */
  const catalog = (source, sites, fetchedAt, { keepUnlistedMs = KEEP_UNLISTED } = {}) =>
    withSourceLock(pool, source, async (db) => {
      const { catalogFetchedAt } = await readSource(db, source);
      const listed = await countSitesListedSince(db, source, catalogFetchedAt);
      refuseShortAnswer(source, 'gauges', { got: sites.length, expected: listed || 1 });
      for (const batch of inBatches(sites, SITES_PER_BATCH)) await saveSites(db, source, batch, fetchedAt);
      await deleteSitesListedBefore(db, source, fetchedAt - keepUnlistedMs);
      await recordCatalogFetch(db, source, fetchedAt);
    });

  /** Takes each sensor's last reading as its latest. All of it is stored, or none. */
  const latest = (source, readingsBySensor, fetchedAt) =>
    withSourceLock(pool, source, async (db) => {
      const latestOf = (sensorId) =>
        readingsBySensor.get(sensorId)?.findLast(({ t }) => t <= fetchedAt + CLOCK_TOLERANCE);

      await deleteSensorsSilentSince(db, source, fetchedAt - SILENT_AFTER);
      for (const sites of inBatches(await readSites(db, source), SITES_PER_BATCH)) {
        await updateSites(db, sites, latestOf, fetchedAt);
      }
      await refuseShortLatest(db, source, latestOf);

      const previous = await readSource(db, source);
      const unbroken = previous.fetchedAt !== null && fetchedAt - previous.fetchedAt <= OUTAGE_AFTER;
      await recordLatestFetch(db, source, {
        fetchedAt,
        unbrokenSince: unbroken ? previous.unbrokenSince : fetchedAt,
      });
    });

  /** Fills in the hours before the latest reading of `sensors`, `[{siteId, sensorId}]`, which gives them a trend. */
  const recent = (source, sensors, readingsBySensor) =>
    withSourceLock(pool, source, async (db) => {
      const asked = new Set(sensors.map((sensor) => sensor.sensorId));
      const filled = (await readSensors(db, siteIdsOf(sensors)))
        .filter((sensor) => asked.has(sensor.sensorId))
        .map((sensor) => withGapFilled(sensor, readingsBySensor.get(sensor.sensorId) ?? []));
      await saveSensors(db, filled);
      await saveHourlyReadings(
        db,
        filled.map((sensor) => [sensor.sensorId, sensor.recent]),
      );
      await markChanged(db, source);
    });

  /** Revises the hourly history. `options` are those of `saveHourlyReadings`. */
  function history(source, readingsBySensor, options) {
    const since = now() - KEEP_HISTORY;
    const kept = [...readingsBySensor].map(([id, readings]) => [id, readings.filter(({ t }) => t > since)]);
    return inTurn(() => withSourceLock(pool, source, (db) => saveHourlyReadings(db, kept, options)));
  }

  return { catalog, latest, recent, history };
}
