import { metersToPath, nearestOf } from '../../../rules/rivers/geometry.js';
import { isFineTile } from '../../../rules/rivers/tiles.js';
import { tileGrid } from '../../../rules/rivers/wire.js';

export const MATCH_WITHIN_M = 500;
const SURE_MATCH_RATIO = 1.5;

const ratioOf = (a, b) => Math.max(a / b, b / a);

function bestDrainageMatch({ drainageSqMi }, reaches) {
  if (!(drainageSqMi > 0)) return null;
  const [best] = reaches
    .filter(({ meters, reach }) => meters <= MATCH_WITHIN_M && reach.drainageSqMi > 0)
    .map((near) => ({ ...near, ratio: ratioOf(drainageSqMi, near.reach.drainageSqMi) }))
    .sort((a, b) => a.ratio - b.ratio || a.meters - b.meters);
  return best ?? null;
}

function reachOf(gauge, reaches, hasEveryStream) {
  const measured = reaches.map((reach) => ({ reach, meters: metersToPath(gauge, reach.coords) }));
  const match = bestDrainageMatch(gauge, measured);
  if (hasEveryStream) return (match ?? nearestOf(measured))?.reach;
  // A coarse tile lacks the small streams, so its best match for a creek's gauge is the wrong river.
  return match?.ratio <= SURE_MATCH_RATIO ? match.reach : undefined;
}

/** `[{siteId, levelPath}]` for those of the gauges whose river the tile holds. */
export function gaugeRivers(key, storedReaches, gauges) {
  if (gauges.length === 0) return [];
  const { decodePath } = tileGrid(key);
  const reaches = storedReaches
    .filter(({ levelPath }) => levelPath !== null)
    .map(({ levelPath, drainageSqMi, path }) => ({ levelPath, drainageSqMi, coords: decodePath(path) }));
  return gauges.flatMap((gauge) => {
    const reach = reachOf(gauge, reaches, isFineTile(key));
    return reach ? [{ siteId: gauge.siteId, levelPath: reach.levelPath }] : [];
  });
}
