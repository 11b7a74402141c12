import { boxContains, distanceMeters } from '../../../rules/geo.js';
import { ringsContain } from '../../../rules/rivers/geometry.js';

const LONG_RUN_M = 1000;
const SHARE_OF_SMALL_OUTLINE = 1 / 8;

/** Each segment of a path as its midpoint and its length. */
export const segmentsOf = (positions) =>
  positions.slice(1).map(([lon, lat], i) => {
    const start = { lon: positions[i][0], lat: positions[i][1] };
    return {
      lon: (start.lon + lon) / 2,
      lat: (start.lat + lat) / 2,
      meters: distanceMeters(start, { lon, lat }),
    };
  });

const boundsOf = (positions) =>
  positions.reduce(
    ([west, south, east, north], [lon, lat]) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );

/**
 * The level paths of the rivers that run along an outline, longest first. `lines` is `[{levelPath, segments}]`.
 * A creek's line goes on past its mouth to the middle of a wide river, and must not claim that river's bank.
 */
export function riversAlong(rings, lines) {
  const bounds = boundsOf(rings[0]);
  const flatRings = rings.map((ring) => ring.flat());
  const metersInside = new Map();
  for (const { levelPath, segments } of lines) {
    for (const segment of segments) {
      if (!boxContains(bounds, segment) || !ringsContain(flatRings, segment)) continue;
      metersInside.set(levelPath, (metersInside.get(levelPath) ?? 0) + segment.meters);
    }
  }
  const outlineMeters = segmentsOf(rings[0]).reduce((sum, { meters }) => sum + meters, 0);
  const enough = Math.min(LONG_RUN_M, outlineMeters * SHARE_OF_SMALL_OUTLINE);
  return [...metersInside]
    .filter(([levelPath, meters]) => levelPath !== null && meters >= enough)
    .sort((a, b) => b[1] - a[1])
    .map(([levelPath]) => levelPath);
}
