// Which gauges are drawn, and where.
import { indexesIn, positionsOf } from '../gauges/spatialIndex.js';
import { mercatorX, mercatorY } from '../geo.js';
import { CLOSE_ZOOM, scaleAt, screenX, screenY } from './camera.js';
import { dotPath } from './path.js';

// A dot whose center is this far outside a layer can still reach into it.
const WIDEST_DOT = 14;

/** From 2.5 dp over the whole country to 7 dp up close, for a river of middle size. */
export const dotRadius = (zoom) => Math.max(2.5, Math.min(7, 7 * 0.8 ** (CLOSE_ZOOM - zoom)));

function boundsOf({ x, y, width, height, scale }, margin = 0, extraDp = 0) {
  const [halfX, halfY] = [width, height].map((side) => (side * (0.5 + margin) + extraDp) / scale);
  return [x - halfX, y - halfY, x + halfX, y + halfY];
}

/** Every gauge on the screen, drawn or not. */
export const gaugesInView = (gauges, view) => indexesIn(gauges, boundsOf(view)).map((index) => gauges[index]);

// The grid is fixed to the world and changes only at half zooms, so panning never reshuffles the dots.
const gridZoomOf = (zoom) => Math.floor(zoom * 2) / 2;

/** How many cells of about `cellDp` a thinning grid has across the world. */
export const cellsAcross = (zoom, cellDp) => Math.round(scaleAt(gridZoomOf(zoom)) / cellDp);

const dotCellsAt = (zoom) => cellsAcross(zoom, Math.min(9, 2 * dotRadius(gridZoomOf(zoom)) + 1.5));

/** Keeps the gauge of the top rank in each cell, and all of an infinite rank besides. */
function thin(gauges, [left, top, right, bottom], cells, rankOf) {
  const { xs, ys } = positionsOf(gauges);
  // Whole cells are judged, so that one at the edge has the same winner after a pan.
  const toCell = (round) => (edge) => round(edge * cells) / cells;
  const bounds = [...[left, top].map(toCell(Math.floor)), ...[right, bottom].map(toCell(Math.ceil))];
  const alwaysKept = [];
  const winners = new Map();
  indexesIn(gauges, bounds).forEach((index) => {
    const rank = rankOf(gauges[index]);
    if (rank === null) return;
    if (rank === Infinity) return alwaysKept.push(index);
    const cell = ((ys[index] * cells) | 0) * cells + ((xs[index] * cells) | 0);
    const best = winners.get(cell);
    if (!best || rank > best.rank || (rank === best.rank && index < best.index))
      winners.set(cell, { index, rank });
  });
  return Array.from(winners.values(), ({ index }) => index).concat(alwaysKept);
}

/**
 * The dots of a layer with that `margin`, as `{gauge, x, y, path}`. `rankOf(gauge)` is null for a gauge that is
 * filtered out. Below zoom 9 the rest are thinned by it.
 */
export function placeDots({ gauges, view, margin, rankOf }) {
  const { xs, ys } = positionsOf(gauges);
  const bounds = boundsOf(view, margin, WIDEST_DOT);
  const indexes =
    view.zoom >= CLOSE_ZOOM
      ? indexesIn(gauges, bounds).filter((index) => rankOf(gauges[index]) !== null)
      : thin(gauges, bounds, dotCellsAt(view.zoom), rankOf);
  return indexes.map((index) => {
    const x = screenX(view, xs[index]);
    const y = screenY(view, ys[index]);
    return { gauge: gauges[index], x, y, path: dotPath(x, y) };
  });
}

/** A drawn gauge and the others of its thinning cell, the top rank first. `scene` has what `placeDots` was given. */
export function gaugesUnder({ gauges, view, rankOf }, gauge) {
  if (view.zoom >= CLOSE_ZOOM) return [gauge];
  const cells = dotCellsAt(view.zoom);
  const [column, row] = [mercatorX(gauge.lon), mercatorY(gauge.lat)].map((at) => Math.floor(at * cells));
  const cell = [column, row, column + 1, row + 1].map((edge) => edge / cells);
  return indexesIn(gauges, cell)
    .map((index) => gauges[index])
    .filter((other) => rankOf(other) !== null)
    .sort((a, b) => rankOf(b) - rankOf(a));
}
