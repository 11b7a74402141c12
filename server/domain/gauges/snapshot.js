// Every live gauge, in memory. It is built anew when a network publishes, and on the hour, when dates change.
import memoizeOne from 'memoize-one';
import pLimit from 'p-limit';
import { CATALOG_FIELDS } from '../../../rules/gauges/columns.js';
import { gaugesInBox } from '../../../rules/gauges/spatialIndex.js';
import { floorTo, HOUR, SECOND } from '../../../rules/time.js';
import { readFetchTimes, readRevision } from '../../db/networks.js';
import { groupBy, inBatches } from '../../lib/batches.js';
import { Problem } from '../../lib/errors.js';
import { letRequestsIn } from '../../lib/letRequestsIn.js';
import { createLiveGauges } from './liveGauges.js';
import { everyIdOf } from './twinIds.js';

const GAUGES_PER_TURN = 1000;

const haveSameCatalog = (a, b) =>
  a.catalogFetchedAt === b.catalogFetchedAt &&
  a.gauges.length === b.gauges.length &&
  a.gauges.every((gauge, at) => CATALOG_FIELDS.every((field) => gauge[field] === b.gauges[at][field]));

/** Few gauges have a flood or an alert, so most need no copy. */
function withFields(gauge, fieldsOf) {
  const fields = fieldsOf(gauge);
  return Object.keys(fields).every((name) => gauge[name] === fields[name]) ? gauge : { ...gauge, ...fields };
}

export function createSnapshot({ pool, responseCache, networks, readings, now }) {
  const readLiveGauges = createLiveGauges({ pool, networks, readings });
  const inTurn = pLimit(1);
  const layers = [];
  let stored = null;

  /** The gauges as the store has them. */
  async function readStored(storeVersion) {
    if (stored?.storeVersion === storeVersion) return stored;
    // Read first, so that a time is never newer than the gauges that it is given with.
    const fetchTimes = await readFetchTimes(pool);
    const { fetchedAt = null, catalogFetchedAt = null } = fetchTimes.get(networks.first.name) ?? {};
    const gauges = fetchedAt === null ? [] : await readLiveGauges(fetchTimes, now());
    const built = { storeVersion, fetchedAt, catalogFetchedAt, gauges };
    await letRequestsIn();
    const catalogVersion = stored && haveSameCatalog(stored, built) ? stored.catalogVersion : storeVersion;
    return (stored = { ...built, catalogVersion });
  }

  const recipe = {
    async version() {
      const versions = await Promise.all([readRevision(pool), ...layers.map((layer) => layer.version())]);
      return `${floorTo(now(), HOUR)}@${versions.join('|')}`;
    },

    async build(version) {
      const base = await inTurn(readStored, version.split('|')[0]);
      const fieldsOf = await Promise.all(layers.map((layer) => layer.of()));
      const gauges = [];
      const bySiteId = new Map();
      for (const batch of inBatches(base.gauges, GAUGES_PER_TURN)) {
        await letRequestsIn();
        for (const gauge of batch.map((each) => fieldsOf.reduce(withFields, each))) {
          gauges.push(gauge);
          for (const siteId of everyIdOf(gauge)) bySiteId.set(siteId, gauge);
        }
      }
      const inBox = (box) => gaugesInBox(gauges, box).sort((a, b) => (a.siteId < b.siteId ? -1 : 1));
      const byState = memoizeOne(() => groupBy(gauges, ({ stateCd }) => stateCd));
      const inState = (stateCd) => byState().get(stateCd) ?? [];
      return { ...base, version, gauges, bySiteId, inBox, inState };
    },
  };

  /** `{version, storeVersion, catalogVersion, gauges, bySiteId, inBox, inState}`, and the first network's times or null. */
  const peek = () => responseCache.value('gauges', recipe);

  /** The same, or a 503 until the first load. */
  async function read() {
    const snapshot = await peek();
    if (snapshot.fetchedAt !== null) return snapshot;
    throw new Problem('notLoaded', 'Gauge data has not been loaded yet.', { retryAfterMs: 5 * SECOND });
  }

  return { peek, read, addFields: (layer) => layers.push(layer) };
}
