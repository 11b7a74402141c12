// The state's own gauges, on much of Colorado's best water.
import pLimit from 'p-limit';
import { YEARS_FOR_A_MEDIAN } from '../../../rules/gauges/flowClass.js';
import { dayAt, dayOf } from '../../../rules/history/days.js';
import { percentile } from '../../../rules/history/seasons.js';
import { MAIN_PARAMS, perParam } from '../../../rules/parameters.js';
import { DAY, HOUR, QUARTER_HOUR } from '../../../rules/time.js';
import { COLORADO, createColoradoFeed } from '../../feeds/colorado/index.js';
import { TIME_ZONE } from '../../feeds/colorado/rows.js';
import { groupBy } from '../../lib/batches.js';
import { zoneNamed } from '../../lib/zones.js';

const PREFIX = 'CODWR-';
const KEYLESS_DAY = { requests: 1000, rows: 600_000 };
// The state does not say how far a key raises its quota.
const WITH_KEY = 2;
const ROWS_PER_UNIT = 250;
// A day of latest values takes a quarter of the rows, so all else stops short of the rest. A crowd can spend the
// views' share every day, so medians have a larger one. The longest record is 9%, and still ends inside the views'.
const SHARES = { latest: 1, normals: 0.65, view: 0.6, record: 0.5, fill: 0.45 };
// Their 20 years are 4% of a day's rows.
const NORMALS_PER_BATCH = 25;
const NORMAL_YEARS = 20;
// Before any gauge in the state.
const RECORDS_FROM = dayOf('1880-01-01');
// Older days are read again only with the whole record. Waiting for their approval would cost a year of rows a day.
const SETTLED_AFTER_DAYS = 14;

const abbrevOf = (siteId) => siteId.slice(PREFIX.length);
const seriesIdOf = (abbrev, param) => `${PREFIX}${abbrev}:${param}`;

const toSite = ({ abbrev, latest, ...station }) => ({
  ...station,
  siteId: PREFIX + abbrev,
  stateCd: 'CO',
  timeZone: TIME_ZONE,
  seriesIds: perParam((param) => [seriesIdOf(abbrev, param)], MAIN_PARAMS),
});

const toRecord = ({ siteId }) => ({
  siteId,
  seriesIds: [abbrevOf(siteId)],
  startDay: RECORDS_FROM,
  peaks: [],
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

export function createColorado({ settings, feedClient, budget, now }) {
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

  /** A whole record is the published one, and the sensors' own means from where that ends. */
  async function readDailyMeans(abbrevs, fromDay, priority) {
    const spanFrom = (day) => ({ from: day * DAY + DAY / 2, to: now() });
    const allowance = priority === 'view' ? allowances.record : allowances.fill;
    const today = dayAt(now(), zoneNamed(TIME_ZONE));
    const records = new Map(abbrevs.map((abbrev) => [abbrev, []]));
    const nextDays = new Map(abbrevs.map((abbrev) => [abbrev, fromDay]));

    function append(means) {
      const firstDays = new Map(nextDays);
      for (const { abbrev, date, value } of means) {
        const day = dayOf(date);
        if (!(day >= firstDays.get(abbrev) && day < today)) continue;
        records.get(abbrev).push({ day, value, approved: day < today - SETTLED_AFTER_DAYS });
        nextDays.set(abbrev, Math.max(nextDays.get(abbrev), day + 1));
      }
    }

    const isWhole = fromDay === RECORDS_FROM;
    if (isWhole) append(await feed.dailyMeans(abbrevs, spanFrom(fromDay), allowance));
    const rest = spanFrom(Math.min(...nextDays.values()));
    append(await feed.sensorMeans(abbrevs, rest, isWhole ? allowances.latest : allowance));
    return records;
  }

  // One at a time, so that each sees what the last one has spent.
  const inTurn = pLimit(1);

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
    records: {
      onlyOpened: true,
      wholeEveryMs: 365 * DAY,
      perRequest: { sites: 30, days: 5000 },
      describe: async (sites) => sites.map(toRecord),
      dailyMeans: (...request) => inTurn(readDailyMeans, ...request),
    },
  };
}
