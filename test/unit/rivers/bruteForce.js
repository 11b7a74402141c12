// Slow and plain geometry, by other methods than the app's, on the feed's own unclipped positions.
import { distanceMeters } from '../../../rules/geo.js';

const pairs = (positions) => positions.slice(1).map((end, i) => [positions[i], end]);

export const between = (a, b, share) => ({
  lon: a[0] + (b[0] - a[0]) * share,
  lat: a[1] + (b[1] - a[1]) * share,
});

/** Great-circle distance to the nearest of the paths, found by narrowing down each segment. */
function metersToPaths(point, paths) {
  const segments = paths.flatMap(pairs).map(([a, b]) => ({
    metersAt: (share) => distanceMeters(point, between(a, b, share)),
    length: distanceMeters(between(a, b, 0), between(a, b, 1)),
  }));
  let least = Math.min(...segments.map(({ metersAt }) => metersAt(0)));
  for (const { metersAt, length } of segments) {
    if (metersAt(0) - length > least) continue;
    let [low, high] = [0, 1];
    while ((high - low) * length > 0.001) {
      const third = (high - low) / 3;
      if (metersAt(low + third) < metersAt(high - third)) high -= third;
      else low += third;
    }
    least = Math.min(least, metersAt(low));
  }
  return least;
}

function windsAround(ring, { lat, lon }) {
  const turned = pairs(ring.map(([x, y]) => [x - lon, y - lat])).reduce(
    (sum, [a, b]) => sum + Math.atan2(a[0] * b[1] - a[1] * b[0], a[0] * b[0] + a[1] * b[1]),
    0,
  );
  return Math.abs(turned) > Math.PI;
}

/** `polygons` are lists of rings, the outline first. */
export function metersToWater(point, { paths, polygons }) {
  const isWet = ([shore, ...islands]) =>
    windsAround(shore, point) && !islands.some((island) => windsAround(island, point));
  return polygons.some(isWet) ? 0 : metersToPaths(point, [...paths, ...polygons.flat()]);
}
