// USGS as a source of gauges: what is asked of it, and at which priority.
import { DAY, MINUTE } from '../../../rules/time.js';
import { readSensorsWithGaps } from '../../db/sensors.js';
import { fetchCatalog } from '../../feeds/usgs/catalog.js';
import { fetchLatest, fetchSeries, fetchSites, SITES_PER_REQUEST } from '../../feeds/usgs/readings.js';
import { fetchAndStore, inBatches } from '../../lib/batches.js';
import { RECENT_SPAN } from '../gauges/sensorUpdates.js';
import { refuseShortAnswer } from '../../lib/errors.js';
import { createConnections, USGS } from './connections.js';
import { refreshNormals } from './normals.js';

// The next latest values come first. Gaps that are left over are taken up after them.
const FILL_GAPS_FOR = 3 * MINUTE;

export function createUsgs(context) {
  const { pool, logger, now, signal, responseCache } = context;
  const { store, series, prepareNationalAnswers } = context.gauges;
  const connections = createConnections(context);

  series.addSource(USGS, {
    keepMs: DAY,
    fetchReadings: (sensors, span) => fetchSeries(connections.charts, sensors, span),
  });

  async function loadLatest() {
    const fetchedAt = now();
    const flows = await fetchLatest(connections.latest, 'flow');
    const heights = await fetchLatest(connections.latest, 'height');
    await store.latest(USGS, new Map([...flows, ...heights]), fetchedAt);
    await responseCache.renewAll();
  }

  /** Reads the last hours of the sensors that are new, or back after an outage of theirs or ours. */
  async function fillGaps() {
    const span = { from: now() - RECENT_SPAN, to: now() };
    const sites = await readSensorsWithGaps(pool, USGS, span.from);
    const batches = inBatches(sites, SITES_PER_REQUEST).map((batch) => batch.flat());
    await fetchAndStore(batches, {
      async fetch(sensors) {
        if (now() - span.to > FILL_GAPS_FOR) return null;
        const readings = await fetchSites(connections.trends, sensors, span);
        refuseShortAnswer(USGS, 'series', { got: readings.size, expected: sensors.length });
        return readings;
      },
      store: (sensors, readings) => readings && store.recent(USGS, sensors, readings),
    });
  }

  return {
    async refreshCatalog() {
      const fetchedAt = now();
      await store.catalog(USGS, await fetchCatalog(connections.latest), fetchedAt);
    },

    async refreshLatest() {
      await loadLatest();
      await fillGaps().catch((err) => {
        if (!signal.aborted) logger.warn({ err }, 'Some gauges have no trend yet');
      });
      await prepareNationalAnswers();
    },

    refreshNormals: () => refreshNormals(context, connections.statistics),

    topUpCharts: () =>
      series.topUp(USGS, {
        sitesPerRequest: SITES_PER_REQUEST,
        fetchReadings: (sensors, span) => fetchSites(connections.topUps, sensors, span),
      }),

    fetchHistory: (sensors, span) => fetchSites(connections.history, sensors, span),
  };
}
