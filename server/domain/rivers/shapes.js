// Simplifying and clipping on a tile's grid. Points are `[x, y]`. Simplifying always comes first: it could
// otherwise pull a clipped outline off the tile's edge, where it would pass for a bank.
import { clipPolygon, clipPolyline } from 'lineclip';
import simplify from 'simplify-js';

const TOLERANCE_STEPS = 1;

const isSamePoint = (a, b) => a[0] === b[0] && a[1] === b[1];

export function simplifyOnGrid(positions, grid) {
  const points = positions.map(grid.place).map(([x, y]) => ({ x, y }));
  return simplify(points, TOLERANCE_STEPS, true).map(({ x, y }) => [x, y]);
}

const toWholeSteps = (points) =>
  points
    .map(([x, y]) => [Math.round(x), Math.round(y)])
    .filter((point, i, rounded) => i === 0 || !isSamePoint(point, rounded[i - 1]));

const boxOf = (grid) => [0, 0, grid.steps, grid.steps];

/** The parts of a line that lie in the tile. */
export const clipLine = (points, grid) =>
  clipPolyline(points, boxOf(grid))
    .map(toWholeSteps)
    .filter((part) => part.length > 1);

/** The closed rings that remain inside `box`. */
export const clipRingsToBox = (rings, box) =>
  rings
    .map((ring) => clipPolygon(ring, box))
    .filter((ring) => ring.length > 2)
    .map((ring) => [...ring, ring[0]]);

export const ringArea = (ring) =>
  Math.abs(ring.slice(1).reduce((sum, [x, y], i) => sum + ring[i][0] * y - x * ring[i][1], 0)) / 2;

export const clipRings = (rings, grid) =>
  clipRingsToBox(rings, boxOf(grid))
    .map(toWholeSteps)
    .filter((ring) => ringArea(ring) > 0);
