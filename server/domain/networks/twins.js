// Several agencies often list one gauge, each under its own name and at a slightly different position. Those are
// twins. A twin lends its flow and its forecast, so where the evidence is thin, two sites stay two.
import { setImmediate as letRequestsIn } from 'node:timers/promises';
import RBush from 'rbush';
import { isNamedBelowDam } from '../../../rules/gauges/dams.js';
import { boxAround, distanceMeters } from '../../../rules/geo.js';
import { groupBy, inBatches } from '../../lib/batches.js';
import {
  areRivals,
  areRiverAndCreek,
  isAtSamePlace,
  isNamedAbove,
  isOnSameRiver,
  namesDam,
  riversShareWord,
} from './siteNames.js';

/** Two agencies can place one site miles apart. Further than this, one has mistyped the other's number. */
const SAME_NUMBER_WITHIN_M = 15_000;
const SAME_PLACE_WITHIN_M = 5000;
const BELOW_DAM_WITHIN_M = 2000;
const SURELY_SAME_PLACE_WITHIN_M = 1500;
const SAME_RIVER_WITHIN_M = 500;
const SAME_SPOT_WITHIN_M = 100;
const COPIED_WITHIN_M = 15;
const SITES_PER_TURN = 100;

/** Why two sites are taken for twins, the surest first. */
const GROUNDS = ['number', 'position', 'dam', 'place'];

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

/** One of GROUNDS, or false. An agency knows its own stations apart, so those must be all but identical. */
function groundFor({ site, twin: other, meters }) {
  if (site.source === other.source) {
    const reach = sharesNumber(site, other) ? SAME_RIVER_WITHIN_M : SAME_SPOT_WITHIN_M;
    if (meters > reach || areRivals(site, other) || areRiverAndCreek(site, other)) return false;
    return isOnSameRiver(site, other) && 'position';
  }
  if (sharesNumber(site, other)) return 'number';
  if (meters > SAME_PLACE_WITHIN_M) return false;
  if (site.belowDam) return measuresRelease(other, site, meters) && 'dam';
  // NOAA's "above" and "below" often say only where the town is.
  const isSurelyHere =
    meters <= SAME_SPOT_WITHIN_M && isOnSameRiver(site, other) && !isAtSamePlace(site, other);
  if (areRivals(site, other) && !isSurelyHere) return false;
  if (standsAt(site, other, meters)) return 'position';
  const hasOtherNumber = site.usgsNumber && other.usgsNumber;
  return !hasOtherNumber && isOnSameRiver(site, other) && isAtSamePlace(site, other) && 'place';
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
  const matches = (numbered.length > 0 ? numbered : near).map((pair) => ({
    ...pair,
    ground: groundFor(pair),
  }));
  return matches.filter(({ ground }) => ground).sort(bySureness)[0];
}

/**
 * A Map from the id of each of one network's `sites` that has a twin to that twin: one of `shown`, the sites of
 * the networks before it, or a live one of its own. The twin's `gaugeId` names the gauge that is shown for both.
 */
export async function matchTwins(sites, shown) {
  const index = new RBush().load(shown.map(toEntry));
  const matches = [];
  const bestFirst = sites.toSorted((a, b) => b.isLive - a.isLive || b.hasFlow - a.hasFlow);
  for (const batch of inBatches(bestFirst, SITES_PER_TURN)) {
    await letRequestsIn();
    for (const site of batch) {
      const match = bestMatch(index, site);
      if (match) matches.push(match);
      else if (site.isLive)
        index.insert(
          toEntry({ ...site, gaugeId: site.siteId, gaugeSource: site.source, gaugeHeight: site.height }),
        );
    }
  }
  // A town can have several stations on its river. From afar, its name makes a twin only where there is no better.
  const kept = [...groupBy(matches, ({ twin }) => twin.gaugeId).values()].flatMap((group) =>
    group
      .sort(bySureness)
      .filter(
        ({ ground, meters }, rank) =>
          rank === 0 || ground !== 'place' || meters <= SURELY_SAME_PLACE_WITHIN_M,
      ),
  );
  return new Map(kept.map(({ site, twin }) => [site.siteId, twin]));
}
