// Places filed by the block of the world that they lie in, so that a view looks only at its own few blocks.
// These loops can cover the country, so they avoid calls.
import { memoizeBySites } from '../gauges/gaugeList.js';
import { mercatorX, mercatorY } from '../geo.js';

export const BLOCKS_ACROSS = 32;

const middleOf = (ordinal) => (ordinal + 0.5) / BLOCKS_ACROSS;

/** Each place's Mercator position as `xs` and `ys`, and `blocks`: their middles likewise, and their `members`. */
export const layoutOf = memoizeBySites((places) => {
  const xs = new Float64Array(places.length);
  const ys = new Float64Array(places.length);
  const blocks = { xs: [], ys: [], members: [] };
  const rows = Array.from({ length: BLOCKS_ACROSS }, () => []);
  for (let index = 0; index < places.length; index++) {
    const column = ((xs[index] = mercatorX(places[index].lon)) * BLOCKS_ACROSS) | 0;
    const row = ((ys[index] = mercatorY(places[index].lat)) * BLOCKS_ACROSS) | 0;
    if (rows[row][column] === undefined) {
      blocks.xs.push(middleOf(column));
      blocks.ys.push(middleOf(row));
      blocks.members.push((rows[row][column] = []));
    }
    rows[row][column].push(index);
  }
  return { xs, ys, blocks };
});

/** Those of the `indexes` whose position is within `margin` dp of the screen. */
export function indexesInView({ xs, ys }, indexes, view, margin) {
  const halfWidth = (view.width / 2 + margin) / view.scale;
  const halfHeight = (view.height / 2 + margin) / view.scale;
  const [centerX, top, bottom] = [view.x, view.y - halfHeight, view.y + halfHeight];
  const inView = [];
  for (let at = 0, count = indexes.length; at < count; at++) {
    const index = indexes[at];
    const y = ys[index];
    if (y < top || y > bottom) continue;
    const away = xs[index] > centerX ? xs[index] - centerX : centerX - xs[index];
    if (away <= halfWidth || 1 - away <= halfWidth) inView.push(index);
  }
  return inView;
}

/** The members of each block that comes within `margin` dp of the screen. */
export function blocksInView({ blocks }, view, margin) {
  const halfBlock = view.scale / BLOCKS_ACROSS / 2;
  const near = indexesInView(blocks, [...blocks.members.keys()], view, margin + halfBlock);
  return near.map((block) => blocks.members[block]);
}
