// A network's latest values decide which of its series are live, and which of its sites are shown.
import pLimit from 'p-limit';
import { chooseSeries, SILENT_AFTER } from '../../../rules/gauges/readings.js';
import { isAbsent } from '../../../rules/gauges/qualifiers.js';
import { MAIN_PARAMS, PARAMETERS, PARAMS } from '../../../rules/parameters.js';
import { MINUTE } from '../../../rules/time.js';
import { readShownSites, readSites, saveTwins } from '../../db/gauges.js';
import { markSitesChanged } from '../../db/networks.js';
import { deleteSeries, readListed, startSeries } from '../../db/series.js';
import { forEachLimited, groupBy, inBatches } from '../../lib/batches.js';
import { refuseShortAnswer } from '../../lib/errors.js';
import { isFresh } from '../../lib/freshness.js';
import { letRequestsIn } from '../../lib/letRequestsIn.js';
import { matchTwins } from '../networks/matchTwins.js';
import { twinChanges } from '../networks/twinChanges.js';
import { isSameReading } from './changes.js';
import { lastPossibleAt, TAIL } from './spans.js';

// Small enough that no batch holds up requests, or takes much memory.
const PER_BATCH = 300;
// Latest values fetched further apart than this may have missed readings.
const OUTAGE_AFTER = 40 * MINUTE;

/** Fails unless the answer speaks of half the flows that were live, and half the heights. */
function refuseShortLatest(network, stored, latestById, now) {
  for (const param of MAIN_PARAMS) {
    const live = stored.filter(
      (series) => series.param === param && !(now - series.listed?.t > SILENT_AFTER),
    );
    const got = live.filter(({ seriesId }) => latestById.has(seriesId)).length;
    refuseShortAnswer(network.name, `${param} readings`, { got, expected: live.length });
  }
  // When a whole network seems silent it is our clock that is wrong, and believing it would erase every series.
  const isAnyRecent = [...latestById.values()].some((reading) => Math.abs(now - reading?.t) <= SILENT_AFTER);
  refuseShortAnswer(network.name, 'recent readings', {
    got: Number(isAnyRecent),
    expected: stored.length && 1,
  });
}

/** `{siteId, param, seriesId, stored, latest}` for the live series of a site's parameter, or nothing. */
function liveSeries(site, param, current, latestById, now) {
  // One row missing from a catalog or an answer must not hand the gauge to a lesser series.
  const listedIds = site.seriesIds[param] ?? [];
  const ids = current && !listedIds.includes(current.seriesId) ? [current.seriesId, ...listedIds] : listedIds;
  if (ids.length === 0) return [];
  const storedOf = (id) => (id === current?.seriesId ? current : undefined);

  // An absent value ends a run of values. It starts no series, and keeps none alive.
  function latestOf(id) {
    const latest = latestById.get(id) ?? undefined;
    return latest && isAbsent(latest) && (storedOf(id)?.listed?.value ?? null) === null ? undefined : latest;
  }
  function lastReadAt(id) {
    const time = latestOf(id)?.t ?? storedOf(id)?.latestAt;
    return time && Math.min(time, now);
  }

  const seriesId = chooseSeries(ids, lastReadAt);
  if (seriesId === null || now - lastReadAt(seriesId) > SILENT_AFTER) return [];
  return { siteId: site.siteId, param, seriesId, stored: storedOf(seriesId), latest: latestOf(seriesId) };
}

async function withLiveSeries(sites, stored, latestById, now) {
  const bySite = groupBy(stored, ({ siteId }) => siteId);
  for (const batch of inBatches(sites, PER_BATCH)) {
    await letRequestsIn();
    for (const site of batch) {
      const currentOf = (param) => bySite.get(site.siteId)?.find((series) => series.param === param);
      const seriesOf = (param) => liveSeries(site, param, currentOf(param), latestById, now);
      site.series = PARAMS.flatMap(seriesOf);
      site.isLive = site.series.some(({ param }) => PARAMETERS[param].main);
      site.hasHeight = site.series.some(({ param }) => param === 'height');
      site.hasFlow = site.series.some(({ param }) => param === 'flow');
    }
  }
  return sites;
}

/** A twin keeps only its flow, and only to lend it to a gauge that has none, or none with a median. */
function seriesToKeep(site, twin, networks) {
  if (!twin) return site.isLive ? site.series : [];
  const bringsMedian = networks.of(site).normals && !networks.of({ source: twin.gaugeSource }).normals;
  return twin.hasFlow && !bringsMedian ? [] : site.series.filter(({ param }) => param === 'flow');
}

/**
 * Stores a network's latest values, and gives how many series that began. `isPartial` excuses what they lack.
 * With none at all, it only matches the network's twins anew.
 */
async function store({ pool, intake, networks }, network, { latestById, isPartial, fetchedAt, unbroken }) {
  const stored = await readListed(pool, network.name);
  await letRequestsIn();
  if (!isPartial) refuseShortLatest(network, stored, latestById, fetchedAt);
  const catalog = await readSites(pool, network.name);
  const sites = await withLiveSeries(catalog, stored, latestById, fetchedAt);
  if (network === networks.first) {
    refuseShortAnswer(network.name, 'live gauges', {
      got: sites.filter((site) => site.isLive).length,
      expected: 1,
    });
  }
  const shown = await readShownSites(pool, networks.namesBefore(network));
  const twins = network === networks.first ? new Map() : await matchTwins(pool, sites, shown, fetchedAt);
  const kept = sites.flatMap((site) => seriesToKeep(site, twins.get(site.siteId), networks));

  await letRequestsIn();
  const keptKeys = new Set(kept.map((series) => series.stored?.key));
  const endedKeys = stored.map(({ key }) => key).filter((key) => !keptKeys.has(key));
  const changedTwins = twinChanges(sites, twins, shown);
  await intake.write(network, async (db) => {
    await deleteSeries(db, endedKeys);
    await saveTwins(db, changedTwins);
    if (endedKeys.length + changedTwins.length > 0) await markSitesChanged(db, network.name);
  });

  function hasNews({ stored: series, latest }) {
    if (!latest) return network.keptWhole && series.listed !== null && PARAMETERS[series.param].main;
    return !series?.listed || !isSameReading(series.listed, latest);
  }
  const toStart = ({ siteId, param, seriesId, latest: { t } }) => ({
    siteId,
    param,
    seriesId,
    latestAt: t > lastPossibleAt(fetchedAt) ? fetchedAt - TAIL : t,
  });
  await forEachLimited(inBatches(kept.filter(hasNews), PER_BATCH), 2, async (batch) => {
    await letRequestsIn();
    const started = batch.filter((series) => !series.stored).map(toStart);
    if (started.length > 0) {
      await intake.write(network, async (db) => {
        await startSeries(db, network.name, started, fetchedAt);
        await markSitesChanged(db, network.name);
      });
    }
    const readingsById = new Map(batch.map(({ seriesId, latest }) => [seriesId, latest ? [latest] : []]));
    await intake.takeIn(network, batch, { readingsById, fetchedAt, unbroken });
  });
  return kept.filter((series) => !series.stored).length;
}

/** Gives `storeLatest(network, previousAt)`, which gives `{fetchedAt, failure}`. `previousAt` is the last fetch's time. */
export function createLatestStore({ pool, intake, networks, now }) {
  // Twins are matched against what the other networks have stored, which must hold still meanwhile.
  const inTurn = pLimit(1);

  const storeAnswer = (network, answer) => store({ pool, intake, networks }, network, answer);

  return async function storeLatest(network, previousAt) {
    const fetchedAt = now();
    const { latestById, failure = null } = await network.latest(() => readSites(pool, network.name));
    if (failure && latestById.size === 0) throw failure;
    const unbroken = isFresh(previousAt, OUTAGE_AFTER, fetchedAt);

    await inTurn(async () => {
      const begun = await storeAnswer(network, {
        latestById,
        isPartial: failure !== null,
        fetchedAt,
        unbroken,
      });
      // A gauge that is new, or back, may be the twin of one that a later network shows.
      for (const later of begun > 0 ? networks.after(network) : []) {
        await storeAnswer(later, { latestById: new Map(), isPartial: true, fetchedAt });
      }
    });
    return { fetchedAt, failure };
  };
}
