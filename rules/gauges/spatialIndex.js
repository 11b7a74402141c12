// Gauges by place. A scan of the country takes under a millisecond, while a tree takes a tenth of a launch to build.
import { mercatorX, mercatorY } from '../geo.js';
import { memoizeBySites } from './gaugeList.js';

/** Each gauge's Mercator position. */
export const positionsOf = memoizeBySites((gauges) => {
  const xs = new Float64Array(gauges.length);
  const ys = new Float64Array(gauges.length);
  gauges.forEach(({ lat, lon }, index) => {
    xs[index] = mercatorX(lon);
    ys[index] = mercatorY(lat);
  });
  return { xs, ys };
});

/** The indexes of the gauges in a Mercator box, which can run past 180° on either side. */
export function indexesIn(gauges, [left, top, right, bottom]) {
  const { xs, ys } = positionsOf(gauges);
  const indexes = [];
  for (let index = 0, count = ys.length; index < count; index++) {
    const y = ys[index];
    if (y < top || y > bottom) continue;
    const x = xs[index];
    if ((x >= left && x <= right) || x - 1 >= left || x + 1 <= right) indexes.push(index);
  }
  return indexes;
}

/** The gauges in a `[west, south, east, north]`. */
export function gaugesInBox(gauges, [west, south, east, north]) {
  const right = mercatorX(east) + (west > east ? 1 : 0);
  return indexesIn(gauges, [mercatorX(west), mercatorY(north), right, mercatorY(south)]).map(
    (index) => gauges[index],
  );
}
