import { parseTileKey } from './tiles.js';

function isInside(innerKey, outerKey) {
  const inner = parseTileKey(innerKey);
  const outer = parseTileKey(outerKey);
  const across = 2 ** (inner.z - outer.z);
  return across > 1 && Math.floor(inner.x / across) === outer.x && Math.floor(inner.y / across) === outer.y;
}

/**
 * A view wants `keys`, of which `tiles` have loaded. After a zoom, the level `shown` so far stays while it
 * covers a tile that is still awaited, or for good if none of the new level can be had.
 */
export function tilesToShow({ keys, tiles, awaitedKeys, shown }) {
  const gaps = tiles.length === 0 ? keys : awaitedKeys;
  const fillsGap = ({ key }) => gaps.some((gap) => isInside(gap, key) || isInside(key, gap));
  return shown.some(fillsGap) ? shown : tiles;
}
