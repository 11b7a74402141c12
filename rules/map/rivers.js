// River tiles as a few long paths, one for each width and pace, with every line running downstream.
import { boxAround } from '../geo.js';
import { metersToPath, nearestOf, ringsContain } from '../rivers/geometry.js';
import { parseTileKey, tilesInBox } from '../rivers/tiles.js';
import { screenPoint } from './camera.js';
import { LAYERS } from './layers.js';
import { pacersByRiver, stretchesOf } from './riverPace.js';
import { lonScaleOf, touchesLayer, tracerFor } from './riverTracer.js';

const WIDTHS_DP = [1.2, 1.8, 2.6, 3.4, 4.4, 5.5];

/** Every two zooms closer, a stream is drawn as wide as the next order was. */
function riverWidth(order, zoom) {
  const size = order - 2 + Math.floor((zoom - 9) / 2);
  return WIDTHS_DP[Math.max(0, Math.min(WIDTHS_DP.length - 1, size))];
}

/**
 * `{view, banks: [path], strokes: [{key, width, pace, path, dashedPath}]}`. Dashes are costly to paint, so
 * `dashedPath` has only the running water in sight. With no `gauges`, every river runs at its usual pace.
 */
export function buildRivers({ tiles, view, gauges = null, now = null }) {
  const pacers = gauges ? pacersByRiver(tiles, gauges, now) : new Map();
  const [trace, lonScale] = [tracerFor(view), lonScaleOf(view)];
  const isDrawn = touchesLayer(view, LAYERS.rivers.margin);
  const isDashed = touchesLayer(view, LAYERS.dashes.margin);
  const strokes = new Map();
  for (const line of tiles.flatMap((tile) => tile.lines).filter(({ coords }) => isDrawn(coords))) {
    const inSight = isDashed(line.coords);
    const width = riverWidth(line.order, view.zoom);
    for (const { pace, coords } of stretchesOf(line.coords, pacers.get(line.levelPath), lonScale)) {
      const path = trace(coords);
      const key = `${width} ${pace}`;
      if (!strokes.has(key)) strokes.set(key, { key, width, pace, path: '', dashedPath: '' });
      const stroke = strokes.get(key);
      stroke.path += path;
      if (inSight && pace !== 'still') stroke.dashedPath += path;
    }
  }
  const banks = tiles
    .flatMap((tile) => tile.banks)
    .filter(({ rings }) => rings.some(isDrawn))
    .map(({ rings }) => rings.map((ring) => `${trace(ring)}Z`).join(''));
  return { view, banks, strokes: [...strokes.values()] };
}

/** The nearest line within `meters` of a point, or of the wide river whose banks it lies between, or null. */
export function riverAt(tiles, point, meters) {
  const box = boxAround(point, meters);
  const near = tiles.filter(({ key }) => tilesInBox(box, parseTileKey(key).z).includes(key));
  const wideRivers = near
    .flatMap((tile) => tile.banks)
    .filter(({ rings }) => ringsContain(rings, point))
    .flatMap((bank) => bank.levelPaths);
  const lines = (wideRivers.length > 0 ? tiles : near)
    .flatMap((tile) => tile.lines)
    .map((line) => ({ line, meters: metersToPath(point, line.coords) }))
    .filter((each) => each.meters <= meters || wideRivers.includes(each.line.levelPath));
  return nearestOf(lines)?.line ?? null;
}

/** A chosen creek's whole line as a `path`, and its spot as `x` and `y`. */
export function highlightOf(creek, tiles, view) {
  const isDrawn = touchesLayer(view, LAYERS.gauges.margin);
  // A line that belongs to no river is known only by passing through the spot.
  const isCreek = ({ levelPath, coords }) =>
    levelPath === creek.levelPath && (levelPath !== null || metersToPath(creek, coords) < 2);
  const lines = tiles.flatMap((tile) => tile.lines).filter((line) => isCreek(line) && isDrawn(line.coords));
  const trace = tracerFor(view);
  return { ...screenPoint(view, creek), path: lines.map(({ coords }) => trace(coords)).join('') };
}
