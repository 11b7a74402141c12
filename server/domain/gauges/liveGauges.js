// Puts every live Gauge together from the store. Sites and summaries are read again only when they have changed.
import { describeReadings, SUMMARY_SPAN } from '../../../rules/gauges/readings.js';
import { GAUGE_DEFAULTS, gaugeSchema } from '../../../rules/gauges/schemas.js';
import { MAIN_PARAMS } from '../../../rules/parameters.js';
import { DAY } from '../../../rules/time.js';
import { readVersions } from '../../db/series.js';
import { inBatches } from '../../lib/batches.js';
import { letRequestsIn } from '../../lib/letRequestsIn.js';
import { monthDayIn, oncePerZone, onDay } from './localDays.js';
import { readGaugeSites } from './sites.js';
import { summarizeAll } from './summarize.js';

const SITES_PER_BATCH = 200;

// Copies of one object share a shape in V8. Gauges that grew field by field take ten times the time and memory.
const SERVER_FIELDS = ['source', 'tidal', 'heightIsElevation', 'usgsId', 'lids', 'twins', 'series'];
const FIELDS = [...Object.keys(gaugeSchema.shape), ...SERVER_FIELDS];
const BLANK_GAUGE = Object.fromEntries(FIELDS.map((field) => [field, GAUGE_DEFAULTS[field] ?? null]));

/** The dates that it can be somewhere. */
function possibleDays(now) {
  const days = [now - DAY / 2, now + DAY / 2].map((time) => monthDayIn('UTC', time));
  return days.includes('02-29') ? [...days, '02-28'] : days;
}

const mainSeriesOf = ({ fields }) => MAIN_PARAMS.flatMap((param) => fields.series[param] ?? []);
const mainKeysOf = (site) => mainSeriesOf(site).map(({ key }) => key);

export function createLiveGauges({ pool, networks, readings }) {
  let known = { version: null, sites: [] };
  let summaries = new Map();
  let shownTimes = new Map();
  // `[version, latestAt]` by the key of each series.
  const states = new Map();

  /** A network that has not published since the last time may be halfway through a refresh, and is not looked at. */
  async function updateStates(sites, fetchTimes) {
    const isNew = ({ key, source }) =>
      !states.has(key) || fetchTimes.get(source)?.revision !== shownTimes.get(source)?.revision;
    const keys = sites.flatMap(mainSeriesOf).flatMap((series) => (isNew(series) ? series.key : []));
    const found = keys.length > 0 ? await readVersions(pool, keys) : [];
    keys.forEach((key, at) => states.set(key, found[at] ?? [null, 0]));
  }

  /** `[version, summary]` for each site. */
  async function summarize(sites) {
    const versions = sites.map((site) =>
      mainKeysOf(site)
        .map((key) => `${key}@${states.get(key)[0]}`)
        .join(),
    );

    const spanOf = ({ key }) => ({ from: states.get(key)[1] - SUMMARY_SPAN, to: states.get(key)[1] });
    const changed = sites.flatMap(({ fields }, at) => (summaries.has(versions[at]) ? [] : fields));
    const renewed =
      changed.length > 0 && (await summarizeAll(await readings.read(changed, MAIN_PARAMS, spanOf)));
    return versions.map((version) => [version, summaries.get(version) ?? renewed.shift()]);
  }

  /** `fetchTimes` is what `readFetchTimes` gives. */
  return async function readLiveGauges(fetchTimes, now) {
    const days = possibleDays(now);
    const version = `${days} ${networks.all.map(({ name }) => fetchTimes.get(name)?.sitesRevision)}`;
    if (known.version !== version) known = { version, sites: await readGaugeSites({ pool, networks }, days) };

    const todayAt = oncePerZone((zone) => monthDayIn(zone, now));
    const gauges = [];
    const current = new Map();
    for (const sites of inBatches(known.sites, SITES_PER_BATCH)) {
      await letRequestsIn();
      await updateStates(sites, fetchTimes);
      (await summarize(sites)).forEach(([summaryVersion, summary], at) => {
        current.set(summaryVersion, summary);
        const { fields, medians } = sites[at];
        const fetchedAt = fetchTimes.get(fields.source)?.fetchedAt;
        const described =
          fetchedAt && describeReadings(summary, onDay(medians, todayAt(fields)), now, fields);
        if (described) gauges.push(Object.assign({ ...BLANK_GAUGE, fetchedAt }, fields, described));
      });
    }
    [summaries, shownTimes] = [current, fetchTimes];
    return gauges;
  };
}
