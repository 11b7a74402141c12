import { PARAMS } from '../../../rules/parameters.js';
import { DAY, HOUR, MINUTE, QUARTER_HOUR } from '../../../rules/time.js';
import { fetchCatalog } from '../../feeds/usgs/catalog.js';
import { USGS } from '../../feeds/usgs/ids.js';
import { fetchLatest, fetchReadings, IDS_PER_REQUEST } from '../../feeds/usgs/readings.js';
import { describeRecords, fetchDailyMeans } from '../../feeds/usgs/records.js';
import { fetchNormals, SITES_PER_REQUEST } from '../../feeds/usgs/statistics.js';

// Each kind of request stops once its share of the hour's quota is spent, by anyone.
const WITH_KEY = {
  limit: 1000,
  everyMs: 5 * MINUTE,
  shares: { latest: 1, sweep: 0.95, view: 0.9, week: 0.85, fill: 0.8, spare: 0.5 },
};
// Latest values take 8 of the 50 and weeks stop at 17, which leaves half for charts.
// Sweeps get less, because 3 hours of latest values give a trend anyway.
const WITHOUT_KEY = {
  limit: 50,
  everyMs: QUARTER_HOUR,
  shares: { latest: 1, sweep: 0.2, view: 0.84, week: 0.34, fill: 0.34, spare: 0.2 },
};
const STATISTICS_LIMIT = 4000;
// At 130 readings a day, this fits one page of 50,000.
const SERIES_DAYS_PER_REQUEST = 320;
const RECORDS_PER_REQUEST = { sites: 100, days: 48_000 };

export function createUsgs({ settings, feedClient, budget }) {
  const connect = (service, limit, share) => ({
    service,
    feedClient,
    baseUrl: settings.usgsUrl,
    apiKey: settings.usgsApiKey,
    allowance: budget.allowance({ service, windows: [{ ms: HOUR, limit }], share }),
  });
  const { limit, everyMs, shares } = settings.usgsApiKey ? WITH_KEY : WITHOUT_KEY;
  const connections = Object.fromEntries(
    Object.entries(shares).map(([priority, share]) => [priority, connect(USGS, limit, share)]),
  );
  const statistics = connect('USGS Statistics', STATISTICS_LIMIT, 1);

  /** In two halves, because parsing them as one answer would hold up every request. */
  async function latest() {
    const others = await fetchLatest(
      connections.latest,
      PARAMS.filter((param) => param !== 'height'),
    );
    const heights = await fetchLatest(connections.latest, ['height']);
    heights.forEach((reading, seriesId) => others.set(seriesId, reading));
    return { latestById: others };
  }

  return {
    id: 'usgs',
    name: USGS,
    catalog: () => fetchCatalog(connections.latest),
    latestEveryMs: everyMs,
    latest,
    readings: (series, span, priority) => fetchReadings(connections[priority], series, span),
    perRequest: { sites: IDS_PER_REQUEST, seriesDays: SERIES_DAYS_PER_REQUEST },
    keptWhole: true,
    allowance: connections.view.allowance,
    idsOf: ([usgsId = null]) => ({ usgsId }),
    records: {
      wholeEveryMs: 90 * DAY,
      perRequest: RECORDS_PER_REQUEST,
      describe: (sites, priority) => describeRecords(connections[priority], sites),
      dailyMeans: (seriesIds, fromDay, priority) =>
        fetchDailyMeans(connections[priority], seriesIds, fromDay),
    },
    normals: {
      sitesPerRequest: SITES_PER_REQUEST,
      fetch: (siteIds, span) => fetchNormals(statistics, siteIds, span),
    },
  };
}
