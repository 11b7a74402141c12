// River tiles as a few long paths, one for each width and pace, with every line running downstream.
import { remember } from '../remember.js';
import { MARGIN } from './path.js';
import { pacersByRiver, stretchesOf } from './riverPace.js';
import { shapeOf, trace } from './riverShapes.js';

const WIDTHS_DP = [1.2, 1.8, 2.6, 3.4, 4.4, 5.5];

const shapesOf = remember(({ lines, banks }) => ({
  lines: lines.map(({ order, levelPath, coords }) => ({ order, levelPath, shape: shapeOf(coords) })),
  banks: banks.map((bank) => bank.rings.map(shapeOf)),
}));

/** Gives a test of whether a shape comes within `margin` dp of the screen. No river data lies across 180°. */
function nearScreen({ x, y, width, height, scale }, margin) {
  const [halfX, halfY] = [(width / 2 + margin) / scale, (height / 2 + margin) / scale];
  return ({ left, right, top, bottom }) =>
    right >= x - halfX && left <= x + halfX && bottom >= y - halfY && top <= y + halfY;
}

/** Every two zooms closer, a stream is drawn as wide as the next order was. */
function riverWidth(order, zoom) {
  const size = order - 2 + Math.floor((zoom - 9) / 2);
  return WIDTHS_DP[Math.max(0, Math.min(WIDTHS_DP.length - 1, size))];
}

/**
 * `{banks: [path], strokes: [{key, width, pace, path, dashedPath}]}`. Dashes are costly to paint, so
 * `dashedPath` has only the running water in sight. With no `gauges`, every river runs at its usual pace.
 */
export function buildRivers({ tiles, view, gauges = [], now = null }) {
  const pacers = pacersByRiver(tiles, gauges, now);
  const shapes = tiles.map(shapesOf);
  const [isNear, isInSight] = [nearScreen(view, MARGIN), nearScreen(view, 0)];
  const strokes = new Map();
  for (const { order, levelPath, shape } of shapes.flatMap((tile) => tile.lines)) {
    if (!isNear(shape)) continue;
    const inSight = isInSight(shape);
    const width = riverWidth(order, view.zoom);
    for (const { pace, first, last } of stretchesOf(shape, pacers.get(levelPath))) {
      const path = trace(shape, view, first, last);
      const key = `${width} ${pace}`;
      if (!strokes.has(key)) strokes.set(key, { key, width, pace, path: '', dashedPath: '' });
      strokes.get(key).path += path;
      if (inSight && pace !== 'still') strokes.get(key).dashedPath += path;
    }
  }
  const banks = shapes
    .flatMap((tile) => tile.banks)
    .filter((rings) => rings.some(isNear))
    .map((rings) => rings.map((ring) => `${trace(ring, view)}Z`).join(''));
  return { banks, strokes: [...strokes.values()] };
}
