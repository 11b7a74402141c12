import KDBush from 'kdbush';
import { mercatorX, mercatorY } from '../geo.js';
import { memoizeBySites } from './gaugeList.js';

// The index is built at launch and asked a few times a second at most, so large nodes suit it.
const NODE_SIZE = 512;

/** Each gauge's Mercator position, and a spatial index of them. */
export const positionsOf = memoizeBySites((gauges) => {
  const xs = new Float64Array(gauges.length);
  const ys = new Float64Array(gauges.length);
  const tree = new KDBush(gauges.length, NODE_SIZE);
  gauges.forEach(({ lat, lon }, index) => {
    xs[index] = mercatorX(lon);
    ys[index] = mercatorY(lat);
    tree.add(xs[index], ys[index]);
  });
  return { xs, ys, tree: tree.finish() };
});

/** The indexes of the gauges in a Mercator box, which can run past 180° on either side. */
export function indexesIn(gauges, [left, top, right, bottom]) {
  const { tree } = positionsOf(gauges);
  const shifted = (worlds) => tree.range(left + worlds, top, right + worlds, bottom);
  if (right - left >= 1) return tree.range(0, top, 1, bottom);
  return shifted(0).concat(left < 0 ? shifted(1) : [], right > 1 ? shifted(-1) : []);
}

/** The gauges in a `[west, south, east, north]`. */
export function gaugesInBox(gauges, [west, south, east, north]) {
  const right = mercatorX(east) + (west > east ? 1 : 0);
  return indexesIn(gauges, [mercatorX(west), mercatorY(north), right, mercatorY(south)]).map(
    (index) => gauges[index],
  );
}
