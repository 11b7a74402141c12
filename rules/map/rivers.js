// River tiles as a few long paths, one for each width and pace, with every line running downstream.
import { mercatorX, mercatorY } from '../geo.js';
import { screenX, screenY } from './camera.js';
import { MARGIN, pointText } from './path.js';
import { remember } from './remember.js';
import { paceAt, pacersByRiver } from './riverPace.js';

// Vertices closer than this add cost and no shape.
const MIN_STEP_DP = 4;
const WIDTHS_DP = [1.2, 1.8, 2.6, 3.4, 4.4, 5.5];
const NO_PACERS = [];

function project(coords) {
  const xs = [];
  const ys = [];
  for (let index = 0; index < coords.length; index += 2) {
    xs.push(mercatorX(coords[index]));
    ys.push(mercatorY(coords[index + 1]));
  }
  return {
    xs,
    ys,
    left: Math.min(...xs),
    right: Math.max(...xs),
    top: Math.min(...ys),
    bottom: Math.max(...ys),
  };
}

const shapesOf = remember(({ lines, banks }) => ({
  lines: lines.map(({ order, levelPath, coords }) => ({ order, levelPath, shape: project(coords) })),
  banks: banks.map((bank) => bank.rings.map(project)),
}));

const isNear = (view, shape, margin) =>
  screenX(view, shape.right) >= -margin &&
  screenX(view, shape.left) <= view.width + margin &&
  screenY(view, shape.bottom) >= -margin &&
  screenY(view, shape.top) <= view.height + margin;

/** Calls `visit(text, index)` for both ends of a shape and the vertices between that are worth drawing. */
function trace({ xs, ys }, view, visit) {
  const minStep = MIN_STEP_DP / view.scale;
  const last = xs.length - 1;
  for (let index = 0, kept = 0; index <= last; index++) {
    const step = Math.abs(xs[index] - xs[kept]) + Math.abs(ys[index] - ys[kept]);
    if (step < minStep && index > 0 && index < last) continue;
    kept = index;
    visit(pointText(screenX(view, xs[index]), screenY(view, ys[index])), index);
  }
}

/** A line as `{pace, path}` stretches: one river can be iced at one gauge and in flood at the next. */
function stretchesOf(shape, pacers, view) {
  const stretches = [];
  let stretch = null;
  trace(shape, view, (point, index) => {
    const pace = paceAt(pacers, shape.xs[index], shape.ys[index]);
    if (stretch) stretch.path += `L${point}`;
    if (pace === stretch?.pace || index === shape.xs.length - 1) return;
    stretch = { pace, path: `M${point}` };
    stretches.push(stretch);
  });
  return stretches;
}

function outlineOf(ring, view) {
  const points = [];
  trace(ring, view, (point) => points.push(point));
  return `M${points.join('L')}Z`;
}

/** Every two zooms closer, a stream is drawn as wide as the next order was. */
function riverWidth(order, zoom) {
  const size = order - 2 + Math.floor((zoom - 9) / 2);
  return WIDTHS_DP[Math.max(0, Math.min(WIDTHS_DP.length - 1, size))];
}

/**
 * `{banks: [path], strokes: [{key, width, pace, path, dashedPath}]}`. Dashes are costly to paint, so `dashedPath` has
 * only the running water in sight. With no `gauges`, every river runs at its usual pace.
 */
export function buildRivers({ tiles, view, gauges = [], now = null }) {
  const pacers = pacersByRiver(tiles, gauges, now);
  const shapes = tiles.map(shapesOf);
  const strokes = new Map();
  for (const { order, levelPath, shape } of shapes.flatMap((tile) => tile.lines)) {
    if (!isNear(view, shape, MARGIN)) continue;
    const inSight = isNear(view, shape, 0);
    const width = riverWidth(order, view.zoom);
    for (const { pace, path } of stretchesOf(shape, pacers.get(levelPath) ?? NO_PACERS, view)) {
      const key = `${width} ${pace}`;
      if (!strokes.has(key)) strokes.set(key, { key, width, pace, path: '', dashedPath: '' });
      strokes.get(key).path += path;
      if (inSight && pace !== 'still') strokes.get(key).dashedPath += path;
    }
  }
  const banks = shapes
    .flatMap((tile) => tile.banks)
    .filter((rings) => rings.some((ring) => isNear(view, ring, MARGIN)))
    .map((rings) => rings.map((ring) => outlineOf(ring, view)).join(''));
  return { banks, strokes: [...strokes.values()] };
}
