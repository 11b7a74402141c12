// Every live gauge, in memory. It is built anew when anything is stored, and on the hour, when dates change.
import { CATALOG_FIELDS } from '../../../rules/gauges/columns.js';
import { describeReadings } from '../../../rules/gauges/readings.js';
import { DAY, floorTo, HOUR, SECOND } from '../../../rules/time.js';
import { readGauges } from '../../db/gauges.js';
import { readRevision, readSource } from '../../db/gaugeSources.js';
import { readSiteIdsWithSensors } from '../../db/sensors.js';
import { Problem } from '../../lib/errors.js';
import { readStations } from '../../db/noaaStations.js';
import { lidOf } from '../noaa/sensors.js';
import { USGS } from '../usgs/connections.js';
import { inBatches } from '../../lib/batches.js';
import { createBoxSearch } from './boxSearch.js';
import { monthDayIn, oncePerZone, onDay } from './localDays.js';

// A request that makes several queries waits for one batch at each of them.
const SITES_PER_BATCH = 200;

function toGauge(row, readings) {
  const { siteId, source, name, lat, lon, stateCd, timeZone, drainageSqMi, fetchedAt } = row;
  const sensorIds = { flow: row.flowSensorId, height: row.heightSensorId };
  return {
    siteId,
    source,
    name,
    lat,
    lon,
    stateCd,
    timeZone,
    drainageSqMi,
    sensorIds,
    fetchedAt,
    ...readings,
  };
}

async function readLiveGauges(pool, now) {
  const todayAt = oncePerZone((zone) => monthDayIn(zone, now));
  const possibleDays = [now - DAY / 2, now + DAY / 2].map((time) => monthDayIn('UTC', time));
  if (possibleDays.includes('02-29')) possibleDays.push('02-28');

  const gauges = [];
  for (const siteIds of inBatches(await readSiteIdsWithSensors(pool), SITES_PER_BATCH)) {
    for (const row of await readGauges(pool, siteIds, possibleDays)) {
      const readings = describeReadings(row, onDay(row.medians, todayAt(row)), now);
      if (readings) gauges.push(toGauge(row, readings));
    }
  }
  return gauges;
}

const haveSameCatalog = (a, b) =>
  a.catalogFetchedAt === b.catalogFetchedAt &&
  a.gauges.length === b.gauges.length &&
  a.gauges.every((gauge, at) => CATALOG_FIELDS.every((field) => gauge[field] === b.gauges[at][field]));

export function createSnapshot({ pool, responseCache, now }) {
  let last = null;
  const addedFields = [];
  const source = {
    version: async () =>
      `${await readRevision(pool)}@${floorTo(now(), HOUR)}@${await Promise.all(addedFields.map(({ version }) => version()))}`,

    async build(version) {
      // Read first, so that the time is never newer than the gauges that it is given with.
      const fetches = await readSource(pool, USGS);
      const gauges = fetches.fetchedAt === null ? [] : await readLiveGauges(pool, now());
      const lids = new Map((await readStations(pool)).map(({ usgsNumber, lid }) => [usgsNumber, lid]));
      const fieldsOf = await Promise.all(addedFields.map(({ of }) => of()));
      for (const gauge of gauges) {
        gauge.usgsId = gauge.source === USGS ? gauge.siteId : null;
        gauge.lid = gauge.usgsId ? (lids.get(gauge.siteId.replace(/^0+/, '')) ?? null) : lidOf(gauge.siteId);
        Object.assign(gauge, ...fieldsOf.map((of) => of(gauge)));
      }
      const bySiteId = new Map(gauges.map((gauge) => [gauge.siteId, gauge]));
      const built = { ...fetches, version, gauges, bySiteId, inBox: createBoxSearch(gauges) };
      last = {
        ...built,
        catalogVersion: last && haveSameCatalog(last, built) ? last.catalogVersion : version,
      };
      return last;
    },
  };

  /** `{version, catalogVersion, gauges, bySiteId, inBox}` and USGS's times, null until the first load. */
  const peek = () => responseCache.value('gauges', source);

  /** The same, or a 503 until the first load. */
  async function read() {
    const snapshot = await peek();
    if (snapshot.fetchedAt !== null) return snapshot;
    throw new Problem('notLoaded', 'Gauge data has not been loaded yet.', { retryAfterMs: 5 * SECOND });
  }

  return { peek, read, addFields: (fields) => addedFields.push(fields) };
}
