// Paths and rings are flat lists, `[lon, lat, lon, lat, ...]`. A ring ends on its first vertex.
import { METERS_PER_DEGREE } from '../geo.js';

/** Meters from a point to a path, on a plane through the point: good to a part in 1,000 across a fine tile. */
export function metersToPath({ lat, lon }, coords, skipSegment) {
  const lonScale = Math.cos((lat * Math.PI) / 180);
  let leastSquared = Infinity;
  for (let i = 0; i + 3 < coords.length; i += 2) {
    if (skipSegment?.(i)) continue;
    const startX = (coords[i] - lon) * lonScale;
    const startY = coords[i + 1] - lat;
    const runX = (coords[i + 2] - coords[i]) * lonScale;
    const runY = coords[i + 3] - coords[i + 1];
    const along = -(startX * runX + startY * runY) / (runX * runX + runY * runY || 1);
    const share = Math.max(0, Math.min(1, along));
    const x = startX + share * runX;
    const y = startY + share * runY;
    leastSquared = Math.min(leastSquared, x * x + y * y);
  }
  return Math.sqrt(leastSquared) * METERS_PER_DEGREE;
}

/** By the even-odd rule, so an island is outside. */
export function ringsContain(rings, { lat, lon }) {
  let inside = false;
  for (const ring of rings) {
    for (let i = 0; i + 3 < ring.length; i += 2) {
      const startsAbove = ring[i + 1] > lat;
      const endsAbove = ring[i + 3] > lat;
      if (startsAbove === endsAbove) continue;
      const share = (lat - ring[i + 1]) / (ring[i + 3] - ring[i + 1]);
      if (lon < ring[i] + share * (ring[i + 2] - ring[i])) inside = !inside;
    }
  }
  return inside;
}

function runsAlongEdge(ring, i, [west, south, east, north]) {
  const lon = ring[i];
  const lat = ring[i + 1];
  if (lon === ring[i + 2] && (lon === west || lon === east)) return true;
  return lat === ring[i + 3] && (lat === south || lat === north);
}

/**
 * Meters to water whose outline was clipped to `box`; 0 inside it. Clipping joins the pieces of an outline
 * along the box's edge, over dry land too, so those stretches are no bank.
 */
export function metersToBank(point, rings, box) {
  if (ringsContain(rings, point)) return 0;
  return Math.min(...rings.map((ring) => metersToPath(point, ring, (i) => runsAlongEdge(ring, i, box))));
}

/** The item with the least `meters`, the first on a tie, or null if there is none. */
export const nearestOf = (items) =>
  items.reduce((nearest, item) => (nearest === null || item.meters < nearest.meters ? item : nearest), null);
