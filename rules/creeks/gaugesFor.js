// The gauges that say something about a creek. They are chosen on the phone, so no request tells which creek it is.
import { OLD_AFTER, readAtOf } from '../gauges/condition.js';
import { riverKey } from '../gauges/names/riverKey.js';
import { gaugesNear } from '../gauges/nearby.js';
import { basinLengthM, placeAmong, riverOf } from '../gauges/rivers.js';
import { distanceMeters } from '../geo.js';
import { METERS_PER_MILE } from '../units.js';
import { fineLinesOf, nearestPlace } from './creek.js';

const MOST_SIMILAR = 3;
const MOST_SIZE_RATIO = 10;
// Hardly any gauge is on a basin this small, so below it sizes count as much alike.
const SMALL_SQ_MI = 5;
const USUAL_CREEK_SQ_MI = 20;

// Each of these makes a gauge an equally worse guide.
const WORSE_BY = { meters: 20 * METERS_PER_MILE, sizeRatio: 4 };

// Smaller creeks share their names with too many neighbors.
const KNOWN_BY_NAME_FROM_SQ_MI = 100;
const GAUGE_TO_LINE_M = 500;

const WATERWORKS =
  /CANAL|DITCH|FLUME|DIVERSION|DRAIN$|AQUEDUCT|TUNNEL|CONDUIT|WASTEWAY|SPILLWAY|OUTFALL|OVERFLOW|POWER/;

/** How many times larger the larger basin is. */
function sizeRatio(creek, gauge) {
  const ratio =
    ((creek.drainageSqMi ?? USUAL_CREEK_SQ_MI) + SMALL_SQ_MI) / (gauge.drainageSqMi + SMALL_SQ_MI);
  return Math.max(ratio, 1 / ratio);
}

/** Whether a gauge follows the weather, as far as its own record says, and has a size to compare. */
export const runsFreely = (gauge) => gauge.drainageSqMi > 0 && !gauge.belowDam && gauge.caveat !== 'tidal';

function similarGauges(creek, nearby, ownRiver) {
  const dams = nearby.filter((gauge) => gauge.belowDam).map((dam) => ({ ...dam, key: riverKey(dam.name) }));
  function isNatural({ name, drainageSqMi }) {
    const key = riverKey(name);
    return (
      !WATERWORKS.test(key) && !dams.some((dam) => dam.key === key && !(dam.drainageSqMi > drainageSqMi))
    );
  }
  const costOf = (gauge) =>
    distanceMeters(creek, gauge) / WORSE_BY.meters +
    Math.log(sizeRatio(creek, gauge)) / Math.log(WORSE_BY.sizeRatio) +
    // With no median it can say "rising", but never "high".
    (gauge.medianCfsToday === null ? 1 : 0);
  return nearby
    .filter((gauge) => runsFreely(gauge) && sizeRatio(creek, gauge) <= MOST_SIZE_RATIO)
    .filter(
      (gauge) =>
        gauge.fetchedAt - readAtOf(gauge) <= OLD_AFTER && !ownRiver.includes(gauge) && isNatural(gauge),
    )
    .map((gauge) => ({ gauge, cost: costOf(gauge) }))
    .sort((a, b) => a.cost - b.cost)
    .slice(0, MOST_SIMILAR)
    .map(({ gauge }) => gauge);
}

/** The gauges on the creek's own river, from source to mouth. Where the tiles name a gauge's river, they decide. */
function ownRiverOf(creek, { gauges, nearby, tiles }) {
  const levelPaths = new Map(
    tiles.flatMap((tile) => tile.gauges).map((site) => [site.siteId, site.levelPath]),
  );
  const isSmall = creek.drainageSqMi !== null && creek.drainageSqMi < KNOWN_BY_NAME_FROM_SQ_MI;
  const key = creek.name && (creek.levelPath === null || !isSmall) ? riverKey(creek.name) : null;
  function isOnIt(gauge) {
    if (creek.levelPath !== null && levelPaths.has(gauge.siteId))
      return levelPaths.get(gauge.siteId) === creek.levelPath;
    const reach = basinLengthM(Math.max(creek.drainageSqMi ?? 0, gauge.drainageSqMi ?? 0));
    return key !== null && distanceMeters(creek, gauge) <= reach && riverKey(gauge.name) === key;
  }
  const [nearest, ...others] = nearby.filter(isOnIt);
  const river = nearest ? riverOf(gauges, nearest.siteId) : [];
  // A river can change its name on the way.
  for (const gauge of others) if (!river.includes(gauge)) river.splice(placeAmong(river, gauge), 0, gauge);
  return river.filter((gauge) => !levelPaths.has(gauge.siteId) || isOnIt(gauge));
}

/** Negative for a gauge upstream of the creek, positive for one downstream, and 0 where nothing says. */
function sideOf(gauge, creek, lines) {
  const [there, here] = [gauge, creek].map((point) => nearestPlace(point, lines));
  // Close by, rounded areas cannot tell, but the line's own direction can.
  if (there?.meters <= GAUGE_TO_LINE_M) {
    if (there.line === here.line) return there.share - here.share;
    if (there.sqMi && here.sqMi) return there.sqMi - here.sqMi;
  }
  return gauge.drainageSqMi && creek.drainageSqMi ? gauge.drainageSqMi - creek.drainageSqMi : 0;
}

/** `[{gauge, side}]` for the next gauge each way. `side` is 'upstream', 'downstream' or null for unknown. */
function neighborsOn(river, creek, lines) {
  if (river.length === 0) return [];
  const sides = river.map((gauge) => sideOf(gauge, creek, lines));
  if (river.length === 1 && sides[0] === 0) return [{ gauge: river[0], side: null }];
  const earliest = sides.findLastIndex((side) => side < 0) + 1;
  const firstBelow = sides.findIndex((side, at) => side > 0 && at >= earliest);
  const cut = Math.min(
    Math.max(placeAmong(river, creek), earliest),
    firstBelow < 0 ? river.length : firstBelow,
  );
  return [
    { gauge: river[cut - 1], side: 'upstream' },
    { gauge: river[cut], side: 'downstream' },
  ].filter(({ gauge }) => gauge);
}

/**
 * `{neighbors, isGauged, similar, timeZone}`, where `isGauged` is null with no `gauges` to go by.
 * A creek counts as ungauged also where its river's gauges drain over ten
 * times as much, or a tenth. Only then does it get `similar` gauges, the best first.
 */
export function gaugesFor(creek, gauges, tiles) {
  if (!gauges) return { neighbors: [], isGauged: null, similar: [], timeZone: null };
  const nearby = gaugesNear(gauges, creek);
  const river = ownRiverOf(creek, { gauges, nearby, tiles });
  const lines = fineLinesOf(tiles).filter((line) => line.levelPath === creek.levelPath);
  const neighbors = neighborsOn(river, creek, lines);
  const isGauged = neighbors.some(
    ({ gauge }) => !gauge.drainageSqMi || !creek.drainageSqMi || sizeRatio(creek, gauge) <= MOST_SIZE_RATIO,
  );
  return {
    neighbors,
    isGauged,
    similar: isGauged ? [] : similarGauges(creek, nearby, river),
    timeZone: nearby[0]?.timeZone ?? null,
  };
}
