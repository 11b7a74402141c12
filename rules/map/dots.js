// Which gauges are drawn, and where.
import { remember } from '../remember.js';
import { BLOCKS_ACROSS, blocksInView, indexesInView, layoutOf } from './blocks.js';
import { CLOSE_ZOOM, scaleAt, screenX, screenY } from './camera.js';
import { dotPath, MARGIN } from './path.js';

/** From 2.5 dp over the whole country to 7 dp up close. */
export const dotRadius = (zoom) => Math.max(2.5, Math.min(7, 7 * 0.8 ** (CLOSE_ZOOM - zoom)));

// The grid is fixed to the world and changes only at half zooms, so panning never reshuffles the dots.
const gridZoomOf = (zoom) => Math.floor(zoom * 2) / 2;

// No cell lies across two blocks, so each block can be thinned alone.
const cellsAcross = (zoom, cellDp) =>
  BLOCKS_ACROSS * Math.round(scaleAt(gridZoomOf(zoom)) / cellDp / BLOCKS_ACROSS);

function thin(indexes, places, cells, rankOf) {
  const { xs, ys } = layoutOf(places);
  const slots = new Map();
  const winners = [];
  const ranks = [];
  for (let at = 0, count = indexes.length; at < count; at++) {
    const index = indexes[at];
    const cell = ((ys[index] * cells) | 0) * cells + ((xs[index] * cells) | 0);
    const rank = rankOf(places[index]);
    let slot = slots.get(cell);
    if (slot === undefined) slots.set(cell, (slot = winners.length));
    else if (rank <= ranks[slot]) continue;
    winners[slot] = index;
    ranks[slot] = rank;
  }
  return winners;
}

/** Of any places, the first of the top rank in each grid cell. */
export const thinOut = (places, { zoom, cellDp, rankOf }) =>
  thin([...places.keys()], places, cellsAcross(zoom, cellDp), rankOf).map((index) => places[index]);

const thinnersOf = remember(() => remember(() => new Map()));

/** Gives a block's members that are drawn at a zoom. They are kept for as long as `gauges` and `rankOf` are. */
function thinnerAt(zoom, gauges, rankOf) {
  if (zoom >= CLOSE_ZOOM) return (members) => members;
  const cells = cellsAcross(zoom, Math.min(9, 2 * dotRadius(gridZoomOf(zoom)) + 1.5));
  const thinners = thinnersOf(gauges)(rankOf);
  if (!thinners.has(cells))
    thinners.set(
      cells,
      remember((members) => thin(members, gauges, cells, rankOf)),
    );
  return thinners.get(cells);
}

/** Every gauge on the screen, drawn or not. */
export function gaugesInView(gauges, view) {
  const layout = layoutOf(gauges);
  const near = [].concat(...blocksInView(layout, view, 0));
  return indexesInView(layout, near, view, 0).map((index) => gauges[index]);
}

/** The dots to draw, as `{gauge, x, y, path}`. Far out, each grid cell keeps its first gauge of the top rank. */
export function placeDots(gauges, view, rankOf, margin = MARGIN) {
  const layout = layoutOf(gauges);
  const near = [].concat(...blocksInView(layout, view, margin).map(thinnerAt(view.zoom, gauges, rankOf)));
  return indexesInView(layout, near, view, margin).map((index) => {
    const x = screenX(view, layout.xs[index]);
    const y = screenY(view, layout.ys[index]);
    return { gauge: gauges[index], x, y, path: dotPath(x, y) };
  });
}
