// Turns a river's `[lon, lat, lon, lat, ...]` into path text for one view.
import { mercatorY } from '../geo.js';
import { placeAt } from './camera.js';

/** River paths are in whole tenths of a dp, which are shorter to write and to parse than fractions. */
export const RIVER_UNITS_PER_DP = 10;

// Closer vertices add cost and no shape.
const MIN_STEP_DP = 4;

/** `[west, south, east, north]` of a layer. Its longitudes may run past 180°, where there is no river data. */
function boxOf(view, margin) {
  const lonReach = (360 * view.width * (0.5 + margin)) / view.scale;
  const [north, south] = [-margin, 1 + margin].map((down) => placeAt(view, 0, down * view.height).lat);
  return [view.lon - lonReach, south, view.lon + lonReach, north];
}

/** Gives a test of whether a line's bounds touch a layer with that `margin`. It stops as soon as it knows. */
export function touchesLayer(view, margin) {
  const [west, south, east, north] = boxOf(view, margin);
  return (coords) => {
    // A bit for each side of the box that all vertices so far lie beyond.
    let beyond = 0b1111;
    for (let index = 0; index < coords.length && beyond; index += 2) {
      const lon = coords[index];
      const lat = coords[index + 1];
      beyond &= (lon < west ? 1 : 0) | (lon > east ? 2 : 0) | (lat < south ? 4 : 0) | (lat > north ? 8 : 0);
    }
    return beyond === 0;
  };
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
    const steps = [];
    let [lon, lat] = coords;
    let x = Math.round((lon - westLon) * perDegree);
    let y = Math.round((mercatorY(lat) - top) * scale);
    const start = `M${x} ${y}l`;
    for (let index = 2; index <= last; index += 2) {
      const east = (coords[index] - lon) / lonStep;
      const north = (coords[index + 1] - lat) / latStep;
      if (east * east + north * north < 1 && index < last) continue;
      lon = coords[index];
      lat = coords[index + 1];
      const nextX = Math.round((lon - westLon) * perDegree);
      const nextY = Math.round((mercatorY(lat) - top) * scale);
      steps.push(nextX - x, nextY - y);
      x = nextX;
      y = nextY;
    }
    return start + steps.join(' ');
  };
}
