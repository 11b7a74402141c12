// NOAA's river stations. Most are twins of USGS's gauges, which owe them their flood stages and forecasts.
import { toReadingOrAbsent } from '../../../rules/gauges/qualifiers.js';
import { MAIN_PARAMS, perParam } from '../../../rules/parameters.js';
import { DAY, MINUTE, QUARTER_HOUR } from '../../../rules/time.js';
import { createNwps, NOAA } from '../../feeds/noaa/nwps.js';
import { refuseShortAnswer } from '../../lib/errors.js';
import { isFresh } from '../../lib/freshness.js';
import { toRegions } from './noaaRegions.js';

const PREFIX = 'NWS-';
const KEPT_DAYS = 30;
const WINDOW = 5 * MINUTE;
const LISTS_LIMIT = 10;
// NOAA states no limit for requests about one gauge. This one is our own: a request a second.
const GAUGES_LIMIT = 300;

const lidOf = (siteId) => siteId.slice(PREFIX.length);
const seriesIdOf = (lid, param) => `${PREFIX}${lid}:${param}`;

const toSite = (station) => ({
  ...station,
  siteId: `${PREFIX}${station.lid}`,
  seriesIds: perParam((param) => [seriesIdOf(station.lid, param)], MAIN_PARAMS),
});

/** Each kind of request about one gauge stops once its share of the window is spent, by anyone. */
function createAllowances(budget) {
  const allowance = (service, limit, share) =>
    budget.allowance({ service, windows: [{ ms: WINDOW, limit }], share, pauseMs: WINDOW });
  return {
    lists: allowance("NOAA's list of gauges", LISTS_LIMIT, 1),
    outlooks: allowance(NOAA, GAUGES_LIMIT, 1),
    view: allowance(NOAA, GAUGES_LIMIT, 0.8),
    fill: allowance(NOAA, GAUGES_LIMIT, 0.3),
  };
}

export function createNoaa({ settings, feedClient, budget, now }) {
  const nwps = createNwps({ settings, feedClient });
  const allowances = createAllowances(budget);
  const listeners = [];
  // The regions that answered in a round that failed elsewhere. The next try asks only for the rest.
  const answered = new Map();

  async function readRegion({ key, box, stations }) {
    const at = now();
    if (isFresh(answered.get(key)?.at, QUARTER_HOUR, at)) return;
    answered.delete(key);
    const byLid = await nwps.latestInBox(box, allowances.lists);
    const listed = stations.filter(({ lid }) => byLid.has(lid));
    refuseShortAnswer(NOAA, 'gauges', { got: listed.length, expected: stations.length });
    for (const listener of listeners) await listener(byLid, at);
    const latest = listed.flatMap(({ lid }) => {
      const { observed } = byLid.get(lid);
      const readingOf = (param) => observed && toReadingOrAbsent(observed.t, observed[param]);
      return MAIN_PARAMS.map((param) => [seriesIdOf(lid, param), readingOf(param)]);
    });
    answered.set(key, { at, latest });
  }

  /** One region at a time, which is all that NOAA can take. One that fails costs only its own gauges. */
  async function latest(readCatalog) {
    const sites = await readCatalog();
    const failures = [];
    for (const region of toRegions(sites)) await readRegion(region).catch((error) => failures.push(error));
    const latestById = new Map([...answered.values()].flatMap((region) => region.latest));
    if (failures.length === 0) answered.clear();
    return { latestById, failure: failures[0] };
  }

  async function readings(series, { from, to }, priority) {
    if (to < now() - KEPT_DAYS * DAY) return new Map();
    const observed = await nwps.observed(lidOf(series[0].siteId), allowances[priority]);
    const points = observed.filter(({ t }) => t >= from && t <= to);
    const measured = series.filter(({ param }) => points.some((point) => point[param] !== null));
    const readingsOf = (param) => points.map((point) => toReadingOrAbsent(point.t, point[param]));
    return new Map(measured.map(({ seriesId, param }) => [seriesId, readingsOf(param)]));
  }

  return {
    id: 'noaa',
    name: NOAA,
    catalog: async () => (await nwps.stations()).map(toSite),
    latestEveryMs: QUARTER_HOUR,
    latest,
    readings,
    perRequest: { sites: 1, seriesDays: Infinity, givesAll: true },
    keptDays: KEPT_DAYS,
    keptWhole: false,
    allowance: allowances.view,
    idsOf: (siteIds) => ({ lids: siteIds.map(lidOf) }),

    nwps,
    allowances,
    /** `listener(entriesByLid, fetchedAt)` is given each region's list as it comes. */
    onList: (listener) => listeners.push(listener),
  };
}
