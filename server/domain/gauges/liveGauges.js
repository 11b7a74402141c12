// Puts every live Gauge together from the store. Only gauges whose readings have changed are summarized anew.
import { LRUCache } from 'lru-cache';
import { isNamedBelowDam } from '../../../rules/gauges/dams.js';
import { describeReadings, summarizeSite, SUMMARY_SPAN } from '../../../rules/gauges/readings.js';
import { distanceMeters } from '../../../rules/geo.js';
import { MAIN_PARAMS, perParam } from '../../../rules/parameters.js';
import { DAY } from '../../../rules/time.js';
import { readIdsInUse, readSitesInUse } from '../../db/gauges.js';
import { inBatches } from '../../lib/batches.js';
import { monthDayIn, oncePerZone, onDay } from './localDays.js';

// A request that makes several queries waits for one batch at each of them.
const SITES_PER_BATCH = 200;
const LONGEST_CHAIN = 4;

const namesBelowDam = new LRUCache({ max: 200_000, memoMethod: (name) => isNamedBelowDam(name) });

async function readAllSites(pool, now) {
  const possibleDays = [now - DAY / 2, now + DAY / 2].map((time) => monthDayIn('UTC', time));
  if (possibleDays.includes('02-29')) possibleDays.push('02-28');
  const sites = new Map();
  for (const siteIds of inBatches(await readIdsInUse(pool), SITES_PER_BATCH)) {
    for (const site of await readSitesInUse(pool, siteIds, possibleDays)) sites.set(site.siteId, site);
  }
  return sites;
}

/** For each site that is shown, a list of it and then its twins, the nearest first. */
function withTwins(sites) {
  const groups = new Map();
  for (const site of sites.values()) if (site.twinOf === null) groups.set(site, [site]);
  for (const site of sites.values()) {
    let [shown, heightOffset] = [site, 0];
    for (let step = 0; step < LONGEST_CHAIN && shown?.twinOf; step++) {
      heightOffset += shown.heightOffset;
      shown = sites.get(shown.twinOf);
    }
    if (shown !== site) groups.get(shown)?.push({ ...site, heightOffset });
  }
  return [...groups].map(([shown, group]) =>
    group.sort((a, b) => distanceMeters(shown, a) - distanceMeters(shown, b)),
  );
}

/** A gauge shows a twin's flow where it has none, or where only the twin's has a median. */
function flowSiteOf(group) {
  const withFlow = group.filter((site) => site.series.flow);
  return (
    withFlow.find((site) => Object.values(site.medians).some(Number.isFinite)) ?? withFlow[0] ?? group[0]
  );
}

function seriesAt({ siteId, source, series }, param) {
  if (!series[param]) return null;
  const [key, seriesId, version, latestAt] = series[param];
  return { key, siteId, source, param, seriesId, version, latestAt };
}

const versionOf = ({ flow, height }) => `${flow?.key} ${flow?.version} ${height?.key} ${height?.version}`;

export function createLiveGauges({ pool, networks, readings }) {
  let summaries = new Map();

  async function summarize(seriesOfGauges, into) {
    const changed = seriesOfGauges.filter((series) => !summaries.has(versionOf(series)));
    const spans = changed
      .flatMap((series) => MAIN_PARAMS.flatMap((param) => series[param] ?? []))
      .map(({ key, latestAt }) => ({ key, from: latestAt - SUMMARY_SPAN, to: latestAt }));
    const byKey = spans.length > 0 ? await readings.read(spans) : new Map();
    const summaryOf = (series) =>
      summarizeSite(perParam((param) => byKey.get(series[param]?.key), MAIN_PARAMS));
    for (const series of seriesOfGauges) {
      into.set(versionOf(series), summaries.get(versionOf(series)) ?? summaryOf(series));
    }
  }

  /** `fetchTimes` maps each network's name to its `{fetchedAt}`. */
  return async function readLiveGauges(fetchTimes, now) {
    const todayAt = oncePerZone((zone) => monthDayIn(zone, now));
    const isFetched = ([site]) => Number.isFinite(fetchTimes.get(site.source)?.fetchedAt);
    const groups = withTwins(await readAllSites(pool, now)).filter(isFetched);
    const gauges = [];
    const current = new Map();

    for (const batch of inBatches(groups, SITES_PER_BATCH)) {
      const flowSites = batch.map(flowSiteOf);
      const allSeries = batch.map(([site], at) =>
        perParam((param) => seriesAt(param === 'flow' ? flowSites[at] : site, param)),
      );
      await summarize(allSeries, current);
      batch.forEach((group, at) => {
        const [site, ...twins] = group;
        const { siteId, source, name, lat, lon, stateCd, timeZone, drainageSqMi, tidal } = site;
        const median = onDay(flowSites[at].medians, todayAt(site));
        const described = describeReadings(current.get(versionOf(allSeries[at])), median, now, { tidal });
        if (!described) return;
        gauges.push({
          ...{ siteId, source, name, lat, lon, stateCd, timeZone, drainageSqMi, tidal },
          belowDam: group.some((one) => one.belowDam) || namesBelowDam.memo(name),
          twins: Object.fromEntries(
            twins.map(({ siteId: id, heightOffset }) => [id, { siteId, heightOffset }]),
          ),
          series: allSeries[at],
          fetchedAt: fetchTimes.get(source).fetchedAt,
          ...networks.idsOf(group),
          ...described,
        });
      });
    }
    summaries = current;
    return gauges;
  };
}
