// Which gauges are drawn, and where. These loops cover the country on every rebuild, so they avoid calls.
import { rememberAcrossReadings } from '../gauges/gaugeList.js';
import { mercatorX, mercatorY } from '../geo.js';
import { CLOSE_ZOOM, scaleAt, screenX, screenY } from './camera.js';
import { dotPath, MARGIN } from './path.js';

const positionsOf = rememberAcrossReadings((gauges) => {
  const xs = new Float64Array(gauges.length);
  const ys = new Float64Array(gauges.length);
  for (let index = 0; index < gauges.length; index++) {
    xs[index] = mercatorX(gauges[index].lon);
    ys[index] = mercatorY(gauges[index].lat);
  }
  return { xs, ys };
});

/** From 2.5 dp over the whole country to 7 dp up close. */
export const dotRadius = (zoom) => Math.max(2.5, Math.min(7, 7 * 0.8 ** (CLOSE_ZOOM - zoom)));

function indexesInView({ xs, ys }, view, margin) {
  const halfWidth = (view.width / 2 + margin) / view.scale;
  const halfHeight = (view.height / 2 + margin) / view.scale;
  const [centerX, top, bottom] = [view.x, view.y - halfHeight, view.y + halfHeight];
  const indexes = [];
  for (let index = 0, count = xs.length; index < count; index++) {
    if (ys[index] < top || ys[index] > bottom) continue;
    const away = xs[index] > centerX ? xs[index] - centerX : centerX - xs[index];
    if (away <= halfWidth || 1 - away <= halfWidth) indexes.push(index);
  }
  return indexes;
}

// The grid is fixed to the world and changes only at half zooms, so panning never reshuffles the dots.
const gridZoomOf = (zoom) => Math.floor(zoom * 2) / 2;

function thin(indexes, places, { zoom, cellDp, rankOf }) {
  const { xs, ys } = positionsOf(places);
  const cells = Math.round(scaleAt(gridZoomOf(zoom)) / cellDp);
  const winners = new Map();
  for (let at = 0; at < indexes.length; at++) {
    const index = indexes[at];
    const cell = ((ys[index] * cells) | 0) * cells + ((xs[index] * cells) | 0);
    const rank = rankOf(places[index]);
    const winner = winners.get(cell);
    if (winner === undefined || rank > winner.rank) winners.set(cell, { index, rank });
  }
  return Array.from(winners.values(), (winner) => winner.index);
}

/** Of any places, the first of the top rank in each grid cell. `thinning` is `{zoom, cellDp, rankOf}`. */
export const thinOut = (places, thinning) =>
  thin([...places.keys()], places, thinning).map((index) => places[index]);

/** Every gauge on the screen, drawn or not. */
export const gaugesInView = (gauges, view) =>
  indexesInView(positionsOf(gauges), view, 0).map((index) => gauges[index]);

/** The dots to draw, as `{gauge, x, y, path}`. Far out, each grid cell keeps its first gauge of the top rank. */
export function placeDots(gauges, view, rankOf, margin = MARGIN) {
  const positions = positionsOf(gauges);
  const near = indexesInView(positions, view, margin);
  const { zoom } = view;
  const cellDp = Math.min(9, 2 * dotRadius(gridZoomOf(zoom)) + 1.5);
  const drawn = zoom >= CLOSE_ZOOM ? near : thin(near, gauges, { zoom, cellDp, rankOf });
  return drawn.map((index) => {
    const x = screenX(view, positions.xs[index]);
    const y = screenY(view, positions.ys[index]);
    return { gauge: gauges[index], x, y, path: dotPath(x, y) };
  });
}
