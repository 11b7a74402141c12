// Several agencies often list one gauge, each under its own name and at a slightly different position. Those are
// twins. A twin lends its flow and its forecast, so where the evidence is thin, two sites stay two.
import RBush from 'rbush';
import { isNamedBelowDam } from '../../../rules/gauges/dams.js';
import { boxAround, distanceMeters } from '../../../rules/geo.js';
import { groupBy, inBatches } from '../../lib/batches.js';
import { letRequestsIn } from '../../lib/letRequestsIn.js';
import {
  areAcrossDam,
  areRivals,
  areRiverAndCreek,
  isAtSamePlace,
  isNamedAbove,
  isOnSameRiver,
  namesDam,
  placesShareWord,
  riversShareWord,
  shareLandmark,
} from './siteNames.js';

/** Two agencies can place one site miles apart. Further than this, one has mistyped the other's number. */
const SAME_NUMBER_WITHIN_M = 15_000;
const SAME_NAME_WITHIN_M = 3000;
const BELOW_DAM_WITHIN_M = 2000;
const SAME_PLACE_WITHIN_M = 1000;
const SAME_RIVER_WITHIN_M = 500;
const SAME_SPOT_WITHIN_M = 100;
// A position that was rounded to a second of arc is this far off.
const COPIED_WITHIN_M = 25;
const SITES_PER_TURN = 100;

/** Why two sites are paired, the surest first. Those that are only 'nearby' are twins if they read alike. */
const GROUNDS = ['number', 'position', 'dam', 'place', 'nearby'];

const sharesNumber = (a, b) => ['usgsNumber', 'lid'].some((field) => a[field] && a[field] === b[field]);

/** A dam has no river in its name. A gauge right at its foot needs none either, unless it would borrow the flow. */
function measuresRelease(gauge, dam, meters) {
  if (meters > BELOW_DAM_WITHIN_M || isNamedAbove(gauge)) return false;
  return (
    namesDam(gauge, dam) || isNamedBelowDam(gauge.name) || (meters <= SAME_RIVER_WITHIN_M && gauge.hasFlow)
  );
}

function standsAt(site, other, meters) {
  if (meters <= SAME_RIVER_WITHIN_M && isOnSameRiver(site, other)) return true;
  return meters <= COPIED_WITHIN_M && riversShareWord(site, other);
}

/** A town can have one station "at" it and another "near" it, so from afar that word must agree too. */
function namesSamePlace(site, other, meters) {
  if (meters > SAME_NAME_WITHIN_M || (site.usgsNumber && other.usgsNumber)) return false;
  const signs = [isAtSamePlace(site, other), shareLandmark(site, other)];
  return meters <= SAME_PLACE_WITHIN_M ? signs.some(Boolean) : signs.every(Boolean);
}

/** An agency knows its own stations apart, such as the two sides of a lock, so those must be all but identical. */
function isListedTwice(site, other, meters) {
  const isHere = sharesNumber(site, other)
    ? meters <= SAME_RIVER_WITHIN_M
    : meters <= SAME_SPOT_WITHIN_M && isAtSamePlace(site, other);
  return isHere && isOnSameRiver(site, other) && !areRivals(site, other) && !areRiverAndCreek(site, other);
}

/** One of GROUNDS, or false. */
function groundFor({ site, twin: other, meters }) {
  if (site.source === other.source) return isListedTwice(site, other, meters) && 'position';
  if (sharesNumber(site, other)) return 'number';
  if (site.belowDam) return measuresRelease(other, site, meters) && 'dam';
  const [sameRiver, samePlace] = [isOnSameRiver(site, other), isAtSamePlace(site, other)];
  // NOAA's "above" and "below" often say only where the town is.
  const isSurelyHere = meters <= SAME_SPOT_WITHIN_M && sameRiver && !samePlace;
  if (areAcrossDam(site, other) || (areRivals(site, other) && !isSurelyHere)) return false;
  if (standsAt(site, other, meters)) return 'position';
  if (!sameRiver) return meters <= SAME_SPOT_WITHIN_M && 'nearby';
  if (namesSamePlace(site, other, meters)) return 'place';
  return (meters <= SAME_PLACE_WITHIN_M || samePlace) && 'nearby';
}

const toEntry = (site) => ({ minX: site.lon, minY: site.lat, maxX: site.lon, maxY: site.lat, site });

const bySureness = (a, b) => GROUNDS.indexOf(a.ground) - GROUNDS.indexOf(b.ground) || a.meters - b.meters;

function bestMatch(index, site) {
  const [minX, minY, maxX, maxY] = boxAround(site, SAME_NUMBER_WITHIN_M);
  const near = index
    .search({ minX, minY, maxX, maxY })
    .map(({ site: twin }) => ({ site, twin, meters: distanceMeters(site, twin) }))
    .filter(({ meters }) => meters <= SAME_NUMBER_WITHIN_M);
  // Most have a number, which spares parsing their names.
  const numbered = near.filter(({ twin }) => twin.source !== site.source && sharesNumber(site, twin));
  // A station that has moved may keep its old number. Its name and its position then outvote that.
  const hasMovedTo = ({ twin, meters }) =>
    meters <= SAME_SPOT_WITHIN_M &&
    numbered.every((pair) => pair.meters > SAME_PLACE_WITHIN_M && !isAtSamePlace(site, pair.twin)) &&
    isOnSameRiver(site, twin) &&
    isAtSamePlace(site, twin);
  const bestOf = (pairs) =>
    pairs
      .map((pair) => ({ ...pair, ground: groundFor(pair) }))
      .filter(({ ground }) => ground)
      .sort(bySureness)[0];
  return numbered.length === 0 ? bestOf(near) : (bestOf(near.filter(hasMovedTo)) ?? bestOf(numbered));
}

/** Where a network has several stations for one gauge, any but the best may be another gauge. */
function withSecondsDoubted(group) {
  const numbered = group.filter(({ ground }) => ground === 'number');
  const namesOtherTown = (site, twin) =>
    !placesShareWord(site, twin) && numbered.some((other) => isAtSamePlace(other.site, twin));
  function groundAt({ site, twin, ground, meters }, rank) {
    if (ground === 'number' && numbered.length > 1 && !site.belowDam && !isAtSamePlace(site, twin)) {
      return areRivals(site, twin) || namesOtherTown(site, twin) ? 'nearby' : 'position';
    }
    const isElsewhere =
      ground === 'position' && meters > SAME_RIVER_WITHIN_M / 2 && !isAtSamePlace(site, twin);
    return rank > 0 && (ground === 'place' || isElsewhere) ? 'nearby' : ground;
  }
  return group.sort(bySureness).map((pair, rank) => ({ ...pair, ground: groundAt(pair, rank) }));
}

const asGauge = (site) => ({ ...site, gaugeId: site.siteId, gaugeSource: site.source });

/**
 * `{site, twin, ground}` for each of one network's `sites` that may have a twin: one of `shown`, the sites of the
 * networks before it, or a live one of its own. The twin's `gaugeId` names the gauge that is shown for both.
 */
export async function pairSites(sites, shown) {
  const index = new RBush().load(shown.map(toEntry));
  const pairs = [];
  const bestFirst = sites.toSorted((a, b) => b.isLive - a.isLive || b.hasFlow - a.hasFlow);
  for (const batch of inBatches(bestFirst, SITES_PER_TURN)) {
    await letRequestsIn();
    for (const site of batch) {
      const pair = bestMatch(index, site);
      if (pair) pairs.push(pair);
      if (site.isLive && (!pair || pair.ground === 'nearby')) index.insert(toEntry(asGauge(site)));
    }
  }
  return [...groupBy(pairs, ({ twin }) => twin.gaugeId).values()].flatMap(withSecondsDoubted);
}
