// Turns a river's `[lon, lat, lon, lat, ...]` into path text for one view.
import { mercatorY } from '../geo.js';
import { placeAt } from './camera.js';

/** River paths are in whole tenths of a dp, which are shorter to write and to parse than fractions. */
export const RIVER_UNITS_PER_DP = 10;

// Closer vertices add cost and no shape.
const MIN_STEP_DP = 3.6;

/** `[west, south, east, north]` of a layer. Its longitudes may run past 180°, where there is no river data. */
function boxOf(view, margin) {
  const lonReach = (360 * view.width * (0.5 + margin)) / view.scale;
  const [north, south] = [-margin, 1 + margin].map((down) => placeAt(view, 0, down * view.height).lat);
  return [view.lon - lonReach, south, view.lon + lonReach, north];
}

/** Gives a test of whether a line's bounds touch a layer with that `margin`. It stops as soon as it knows. */
export function touchesLayer(view, margin) {
  const [west, south, east, north] = boxOf(view, margin);
  // `first` is 0 for the longitudes and 1 for the latitudes.
  function isAllUnder(coords, first, edge) {
    for (let at = first; at < coords.length; at += 2) if (coords[at] >= edge) return false;
    return true;
  }
  function isAllOver(coords, first, edge) {
    for (let at = first; at < coords.length; at += 2) if (coords[at] <= edge) return false;
    return true;
  }
  return (coords) =>
    !(
      isAllUnder(coords, 0, west) ||
      isAllOver(coords, 0, east) ||
      isAllUnder(coords, 1, south) ||
      isAllOver(coords, 1, north)
    );
}

export const lonScaleOf = (view) => Math.cos((view.lat * Math.PI) / 180);

/** Gives `trace(coords)`. A view has some 15,000 vertices, so only those worth drawing are projected. */
export function tracerFor(view) {
  const scale = view.scale * RIVER_UNITS_PER_DP;
  const perDegree = scale / 360;
  const westLon = view.lon - (180 * view.width) / view.scale;
  const top = view.y - view.height / 2 / view.scale;
  const lonStep = (360 * MIN_STEP_DP) / view.scale;
  const latStep = lonStep * lonScaleOf(view);

  return (coords) => {
    const last = coords.length - 2;
    let lon = coords[0];
    let lat = coords[1];
    let x = Math.round((lon - westLon) * perDegree);
    let y = Math.round((mercatorY(lat) - top) * scale);
    const start = `M${x} ${y}l`;
    const steps = [];
    for (let index = 2; index <= last; index += 2) {
      const left = lon - lonStep;
      const right = lon + lonStep;
      const below = lat - latStep;
      const above = lat + latStep;
      for (; ; index += 2) {
        lon = coords[index];
        lat = coords[index + 1];
        if (lon <= left || lon >= right || lat <= below || lat >= above || index >= last) break;
      }
      const nextX = Math.round((lon - westLon) * perDegree);
      const nextY = Math.round((mercatorY(lat) - top) * scale);
      steps.push(nextX - x, nextY - y);
      x = nextX;
      y = nextY;
    }
    return start + steps.join(' ');
  };
}
