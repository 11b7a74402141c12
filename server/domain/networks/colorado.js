// The state's own gauges, on much of Colorado's best water.
import { YEARS_FOR_A_MEDIAN } from '../../../rules/gauges/flowClass.js';
import { percentile } from '../../../rules/history/seasons.js';
import { MAIN_PARAMS, perParam } from '../../../rules/parameters.js';
import { DAY, HOUR, QUARTER_HOUR } from '../../../rules/time.js';
import { COLORADO, createColoradoFeed } from '../../feeds/colorado/index.js';
import { TIME_ZONE } from '../../feeds/colorado/rows.js';
import { groupBy } from '../../lib/batches.js';

const PREFIX = 'CODWR-';
const KEYLESS_DAY = { requests: 1000, rows: 600_000 };
// The state does not say how far a key raises its quota.
const WITH_KEY = 2;
const ROWS_PER_UNIT = 250;
// A day of latest values takes a quarter of the rows, so all else stops short of the rest. A crowd can spend the
// views' share every day, so medians have a larger one.
const SHARES = { latest: 1, normals: 0.65, view: 0.6, fill: 0.5 };
// Their 20 years are 4% of a day's rows.
const NORMALS_PER_BATCH = 25;
const NORMAL_YEARS = 20;

const abbrevOf = (siteId) => siteId.slice(PREFIX.length);
const seriesIdOf = (abbrev, param) => `${PREFIX}${abbrev}:${param}`;

const toSite = ({ abbrev, latest, ...station }) => ({
  ...station,
  siteId: PREFIX + abbrev,
  stateCd: 'CO',
  timeZone: TIME_ZONE,
  seriesIds: perParam((param) => [seriesIdOf(abbrev, param)], MAIN_PARAMS),
});

/** Rows are counted once they have come, so a request needs only some to be left. */
function createAllowance(budget, share, times) {
  const daily = (service, limit) =>
    budget.allowance({ service, windows: [{ ms: DAY, limit: limit * times }], share, pauseMs: HOUR });
  const requests = daily(COLORADO, KEYLESS_DAY.requests);
  const rows = daily(`${COLORADO}'s quota of rows`, KEYLESS_DAY.rows / ROWS_PER_UNIT);
  return {
    ...requests,
    take: () => rows.take().then(requests.take),
    spendRows: (count) => rows.spend(Math.floor(count / ROWS_PER_UNIT)),
    spent: async () => Math.max(await requests.spent(), await rows.spent()),
  };
}

const yearsBefore = (time, years) => new Date(time).setUTCFullYear(new Date(time).getUTCFullYear() - years);

/** `{'MM-DD': {p25, p50, p75}}` from a station's daily means. */
function toNormals(means) {
  const days = [...groupBy(means, ({ date }) => date.slice(5))].flatMap(([monthDay, list]) => {
    const sorted = [...new Map(list.map(({ date, value }) => [date, value])).values()].sort((a, b) => a - b);
    const [p25, p50, p75] = [0.25, 0.5, 0.75].map((share) =>
      Number(percentile(sorted, share).toPrecision(3)),
    );
    return sorted.length < YEARS_FOR_A_MEDIAN ? [] : [[monthDay, { p25, p50, p75 }]];
  });
  return Object.fromEntries(days);
}

export function createColorado({ settings, feedClient, budget }) {
  const feed = createColoradoFeed({ settings, feedClient });
  const times = settings.codwrApiKey ? WITH_KEY : 1;
  const allowances = Object.fromEntries(
    Object.entries(SHARES).map(([priority, share]) => [priority, createAllowance(budget, share, times)]),
  );

  async function latest() {
    const stations = await feed.stations(allowances.latest);
    const entriesOf = (station) =>
      MAIN_PARAMS.map((param) => [seriesIdOf(station.abbrev, param), station.latest?.[param] ?? null]);
    return { latestById: new Map(stations.flatMap(entriesOf)) };
  }

  async function readings(series, span, priority) {
    const byId = new Map();
    for (const [param, list] of groupBy(series, (one) => one.param)) {
      const abbrevs = list.map(({ siteId }) => abbrevOf(siteId));
      for (const [abbrev, found] of await feed.readings(abbrevs, param, span, allowances[priority])) {
        byId.set(seriesIdOf(abbrev, param), found);
      }
    }
    return byId;
  }

  /** Whole records would take a week of the quota, so only the span's days are read, of each earlier year. */
  async function fetchNormals(siteIds, { from, to }) {
    const years = [];
    for (let back = 1; back <= NORMAL_YEARS; back++) {
      const span = { from: yearsBefore(from - DAY, back), to: yearsBefore(to + DAY, back) };
      // A batch that was cut short would be lost, and its rows spent again at every try.
      const allowance = back === 1 ? allowances.normals : allowances.latest;
      years.push(await feed.dailyMeans(siteIds.map(abbrevOf), span, allowance));
    }
    const byStation = groupBy(years.flat(), ({ abbrev }) => PREFIX + abbrev);
    return new Map([...byStation].map(([siteId, means]) => [siteId, toNormals(means)]));
  }

  return {
    id: 'colorado',
    name: COLORADO,
    catalog: async () => (await feed.stations(allowances.latest)).map(toSite),
    latestEveryMs: QUARTER_HOUR,
    latest,
    readings,
    // It gives whole days, so even the last hours of 30 stations can be 10,000 rows.
    perRequest: { sites: 30, seriesDays: 200 },
    keptWhole: false,
    allowance: allowances.view,
    normals: { sitesPerRequest: NORMALS_PER_BATCH, fetch: fetchNormals },
  };
}
