import { riverName } from '../../../rules/gauges/names/index.js';
import { metersToPath } from '../../../rules/rivers/geometry.js';
import { isFineTile } from '../../../rules/rivers/tiles.js';
import { tileGrid } from '../../../rules/rivers/wire.js';

export const MATCH_WITHIN_M = 500;
const UNNAMED_WITHIN_M = 100;
// A coarse tile lacks the small streams, so its best match for a creek's gauge is often the wrong river.
const MOST_DRAINAGE_RATIO = { fine: 3, coarse: 1.5 };
// Such a gauge can carry the name and the drainage area of the river that it takes its water from.
const BUILT_CHANNEL =
  /\b(flume|canal|ditch|diversion|aqueduct|conduit|tunnel|penstock|tailrace|lateral|wasteway)$/;

const ratioOf = (a, b) => Math.max(a / b, b / a);

const riverIn = (name) =>
  riverName(name.toUpperCase())
    .toLowerCase()
    .replace(/[^a-z0-9 ]/g, '');

function byDrainage({ drainageSqMi }, reaches, mostRatio) {
  if (!(drainageSqMi > 0)) return undefined;
  const ratioTo = (reach) => ratioOf(drainageSqMi, reach.drainageSqMi);
  return reaches.filter((reach) => ratioTo(reach) <= mostRatio).sort((a, b) => ratioTo(a) - ratioTo(b))[0];
}

function reachOf(gauge, reaches, hasEveryStream) {
  const nearestFirst = reaches
    .map((reach) => ({ reach, meters: metersToPath(gauge, reach.coords) }))
    .filter(({ meters }) => meters <= MATCH_WITHIN_M)
    .map(({ reach, meters }) => ({ meters, ...reach }))
    .sort((a, b) => a.meters - b.meters);
  const river = riverIn(gauge.name);
  const mostRatio = MOST_DRAINAGE_RATIO[hasEveryStream ? 'fine' : 'coarse'];
  return (
    (BUILT_CHANNEL.test(river) ? undefined : byDrainage(gauge, nearestFirst, mostRatio)) ??
    nearestFirst.find(({ name }) => name && riverIn(name) === river) ??
    nearestFirst.find(({ name, meters }) => hasEveryStream && !name && meters <= UNNAMED_WITHIN_M)
  );
}

/** `[{siteId, levelPath}]` for those of the gauges whose river the tile holds. */
export function gaugeRivers(key, storedReaches, gauges) {
  if (gauges.length === 0) return [];
  const { decodePath } = tileGrid(key);
  const reaches = storedReaches
    .filter(({ levelPath }) => levelPath !== null)
    .map(({ levelPath, name, drainageSqMi, path }) => ({
      levelPath,
      name,
      drainageSqMi,
      coords: decodePath(path),
    }));
  return gauges.flatMap((gauge) => {
    const reach = reachOf(gauge, reaches, isFineTile(key));
    return reach ? [{ siteId: gauge.siteId, levelPath: reach.levelPath }] : [];
  });
}
