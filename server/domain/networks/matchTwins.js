// Names and positions pair sites up. Their readings then have the last word.
import { isDeepStrictEqual } from 'node:util';
import { raise } from '../../../rules/gauges/twins.js';
import { MAIN_PARAMS } from '../../../rules/parameters.js';
import { saveComparisons } from '../../db/gauges.js';
import { withNetworkLock } from '../../db/networks.js';
import { readReadings } from '../../db/readings.js';
import { readSeriesOfSites } from '../../db/series.js';
import { groupBy, inBatches } from '../../lib/batches.js';
import { isFresh } from '../../lib/freshness.js';
import { LONGEST_USUAL_GAP } from '../readings/spans.js';
import { compare, COMPARE_EVERY, WAIT_FOR_GAUGE } from './comparison.js';
import { pairSites } from './twins.js';

const PAIRS_PER_BATCH = 200;

/** `{series, other, from, to}` for each parameter of both sites, around the last moment that both have reached. */
function seriesInCommon(site, gaugeSeries = []) {
  return site.series.flatMap((series) => {
    const other = gaugeSeries.find(({ param }) => param === series.param);
    if (!other || !MAIN_PARAMS.includes(series.param)) return [];
    const lastAt = Math.min(series.latest?.t ?? series.stored.latestAt, other.latestAt);
    return { series, other, from: lastAt - WAIT_FOR_GAUGE, to: lastAt + LONGEST_USUAL_GAP };
  });
}

/** One span for each stored series, since two sites can be paired with one gauge. */
function spansOf(common) {
  const spans = common.flatMap(({ series, other, from, to }) =>
    [other, series.stored].filter(Boolean).map(({ key }) => ({ key, from, to })),
  );
  return [...groupBy(spans, ({ key }) => key)].map(([key, list]) => ({
    key,
    from: Math.min(...list.map(({ from }) => from)),
    to: Math.max(...list.map(({ to }) => to)),
  }));
}

/** Renews and stores each pair's `comparison`. */
async function compareAll(pool, pairs, now) {
  const gaugeIds = pairs.map(({ twin }) => twin.gaugeId);
  const byGauge = groupBy(await readSeriesOfSites(pool, gaugeIds), ({ siteId }) => siteId);
  const common = pairs.map(({ site, twin }) => seriesInCommon(site, byGauge.get(twin.gaugeId)));
  const stored = await readReadings(pool, spansOf(common.flat()));

  pairs.forEach((pair, at) => {
    const [own, gauge] = [{}, {}];
    for (const { series, other } of common[at]) {
      own[series.param] = (stored.get(series.stored?.key) ?? []).concat(series.latest ?? []);
      gauge[series.param] = stored.get(other.key);
    }
    pair.comparison = compare(pair.comparison, { own, gauge, isMatched: pair.ground !== 'nearby' }, now);
  });
  const changed = pairs
    .filter(({ site, comparison }) => !isDeepStrictEqual(site.comparison, comparison))
    .map(({ site, comparison }) => ({ siteId: site.siteId, comparison }));
  if (changed.length > 0)
    await withNetworkLock(pool, pairs[0].site.source, (db) => saveComparisons(db, changed));
}

/** The offset of a site that already leads to the gauge, or to one that has since become its twin. */
function keptOffset({ twinOf, heightOffset }, gaugeId, shown) {
  if (twinOf === gaugeId) return heightOffset;
  const between = twinOf && shown.find(({ siteId }) => siteId === twinOf);
  return between?.twinOf === gaugeId ? raise(heightOffset, between.heightOffset) : undefined;
}

/** A phone moves its heights to a new id only once, so an id that it may hold waits until the offset is known. */
const needsOffset = (site, twin) => site.wasShown && twin.hasHeight && (site.hasHeight || !site.isLive);

/** A shared number outweighs any reading, and a dam's outflow can be a day's mean. */
function isOneGauge({ ground, comparison: { verdict } }) {
  if (ground === 'nearby') return verdict === 'one';
  return ground === 'number' || ground === 'dam' || verdict !== 'two';
}

/**
 * A Map from the id of each of one network's `sites` that is a twin to `{gaugeId, gaugeSource, hasFlow, heightOffset}`,
 * of the gauge that is shown in its place. `shown` are the sites of the networks before it.
 */
export async function matchTwins(pool, sites, shown, now) {
  const pairs = await pairSites(sites, shown);
  for (const pair of pairs) {
    const { gaugeId } = pair.twin;
    pair.comparison = pair.site.comparison?.gaugeId === gaugeId ? pair.site.comparison : { gaugeId };
  }
  const isDue = ({ site, twin, comparison }) =>
    ((site.hasHeight && twin.hasHeight) || (site.hasFlow && twin.hasFlow)) &&
    !isFresh(comparison.at, COMPARE_EVERY, now);
  for (const batch of inBatches(pairs.filter(isDue), PAIRS_PER_BATCH)) await compareAll(pool, batch, now);

  const twins = new Map();
  for (const { site, twin, comparison } of pairs.filter(isOneGauge)) {
    const { gaugeId, gaugeSource, hasFlow } = twin;
    const heightOffset = comparison.heightOffset ?? keptOffset(site, gaugeId, shown);
    if (heightOffset === undefined && needsOffset(site, twin)) continue;
    twins.set(site.siteId, { gaugeId, gaugeSource, hasFlow, heightOffset: heightOffset ?? 0 });
  }
  return twins;
}
