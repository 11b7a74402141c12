// A river's line or bank in Mercator, and its path on the screen.
import { mercatorX, mercatorY } from '../geo.js';
import { pointText, tenthsText } from './path.js';

// In tenths of a dp. Closer vertices add cost and no shape.
const MIN_STEP = 40;
// A phone's map reports its zoom a hair differently after each pan.
const SAME_ZOOM = 1e-5;

/** `coords` are longitudes and latitudes in turn. */
export function shapeOf(coords) {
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
    traced: new Map(),
  };
}

/** Relative steps through the vertices that are worth drawing. A view has some 15,000, so this avoids calls. */
function stepsAlong({ xs, ys }, scale, first, last) {
  const tenths = scale * 10;
  let atX = xs[first] * tenths;
  let atY = ys[first] * tenths;
  const steps = [];
  for (let index = first + 1; index <= last; index++) {
    let east = xs[index] * tenths - atX;
    let south = ys[index] * tenths - atY;
    if (east * east + south * south < MIN_STEP * MIN_STEP && index < last) continue;
    // Each step starts where the last one's rounding left off, so errors do not add up.
    atX += east = Math.round(east);
    atY += south = Math.round(south);
    steps.push(tenthsText(east), tenthsText(south));
  }
  return steps.length > 0 ? `l${steps.join(' ')}` : '';
}

/** The path from one vertex of a shape to another. A pan moves only its start, so its steps are kept. */
export function trace(shape, view, first = 0, last = shape.xs.length - 1) {
  const { zoom, scale } = view;
  let kept = shape.traced.get(first);
  if (kept?.last !== last || Math.abs(kept.zoom - zoom) > SAME_ZOOM) {
    kept = { zoom, last, steps: stepsAlong(shape, scale, first, last) };
    shape.traced.set(first, kept);
  }
  const x = (shape.xs[first] - view.x) * scale + view.width / 2;
  const y = (shape.ys[first] - view.y) * scale + view.height / 2;
  return `M${pointText(x, y)}${kept.steps}`;
}
