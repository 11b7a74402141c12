// A creek is one place on a mapped river line, whether or not a gauge stands on that river.
import { z } from 'zod';
import { areaOf, boxAround, boxContains, distanceMeters } from '../geo.js';
import { metersToPath, nearestOf } from '../rivers/geometry.js';
import { isFineTile, tilesInBox } from '../rivers/tiles.js';
import { tilesAround } from '../rivers/wantedTiles.js';

const LISTED_CREEKS = 20;
const WATER_WITHIN_M = 800;
const FINE_TILES_M = 4000;
const COARSE_TILES_M = 16_000;
const COARSE_ZOOM = 9;

const riverName = z.string().min(1).max(200).nullable();

/** `levelPath` identifies its river, `drainageSqMi` is at this place, and `into` names the river that it joins. */
export const creekSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  levelPath: z.number().nullable(),
  name: riverName,
  drainageSqMi: z.number().positive().nullable(),
  into: riverName,
});

const vertexOf = (coords, at) => ({ lon: coords[at], lat: coords[at + 1] });

/** The place on a path that is nearest to `point`, with the `share` of the path that lies before it. */
function snapToPath(point, coords) {
  const lonScale = Math.cos((point.lat * Math.PI) / 180);
  const places = [];
  let length = 0;
  for (let at = 0; at + 3 < coords.length; at += 2) {
    const [start, end] = [vertexOf(coords, at), vertexOf(coords, at + 2)];
    const [runX, runY] = [(end.lon - start.lon) * lonScale, end.lat - start.lat];
    const run = Math.hypot(runX, runY);
    const toward = (point.lon - start.lon) * lonScale * runX + (point.lat - start.lat) * runY;
    const part = Math.max(0, Math.min(1, toward / (run * run || 1)));
    const place = { lat: start.lat + part * runY, lon: start.lon + part * (end.lon - start.lon) };
    places.push({ ...place, along: length + part * run, meters: distanceMeters(point, place) });
    length += run;
  }
  const { lat, lon, along } = nearestOf(places);
  return { lat, lon, share: along / (length || 1) };
}

/** The place on one of `lines` that is nearest to `point`, as `{line, lat, lon, share, sqMi, meters}`, or null. */
export function nearestPlace(point, lines) {
  const nearest = nearestOf(lines.map((line) => ({ line, meters: metersToPath(point, line.coords) })));
  if (!nearest) return null;
  const { coords, drainageSqMi, startSqMi } = nearest.line;
  const place = snapToPath(point, coords);
  const start = startSqMi ?? drainageSqMi;
  return { ...nearest, ...place, sqMi: drainageSqMi ? start + place.share * (drainageSqMi - start) : null };
}

const toMeter = (degrees) => Number(degrees.toFixed(5));

const creekOf = ({ line, lat, lon, sqMi }) => ({
  lat: toMeter(lat),
  lon: toMeter(lon),
  levelPath: line.levelPath,
  name: line.name || null,
  drainageSqMi: sqMi ? Number(sqMi.toPrecision(2)) : null,
  into: line.into || null,
});

/** The creek at the place on a tile's `line` that is nearest to `point`. */
export const creekAt = (point, line) => creekOf(nearestPlace(point, [line]));

export const fineLinesOf = (tiles) =>
  tiles.filter(({ key }) => isFineTile(key)).flatMap((tile) => tile.lines);

/** The nearest mapped water within half a mile of a fix, as `{creek, meters}`, or null. */
export function creekNear(fix, tiles) {
  const place = nearestPlace(fix, fineLinesOf(tiles));
  return place?.meters <= WATER_WITHIN_M ? { creek: creekOf(place), meters: place.meters } : null;
}

/** A creek that was tapped on a coarse tile can lie 150 m off its river. This moves it onto the fine line. */
export function refineCreek(creek, tiles) {
  const lines = fineLinesOf(tiles).filter(({ levelPath }) => levelPath === creek.levelPath);
  const place = nearestPlace(creek, lines);
  if (!place || place.meters > WATER_WITHIN_M) return creek;
  const refined = { ...creekOf(place), into: place.line.into || creek.into };
  // Requests for two areas would tell that it lies on their border.
  return distanceMeters(areaOf(refined), areaOf(creek)) === 0 ? refined : creek;
}

/** The tiles that hold any creek in the point's 0.05° area, and that name the rivers of the gauges around. */
export const tilesForCreek = (point) => [
  ...tilesAround(point, FINE_TILES_M),
  ...tilesInBox(boxAround(areaOf(point), COARSE_TILES_M), COARSE_ZOOM),
];

/** The named rivers in a map's view, each where it comes nearest the middle, the nearest first. */
export function creeksInView(tiles, view) {
  const nearestLines = new Map();
  for (const line of tiles.flatMap((tile) => tile.lines)) {
    if (!line.name) continue;
    const river = `${line.levelPath} ${line.name}`;
    const meters = metersToPath(view, line.coords);
    if (meters < (nearestLines.get(river)?.meters ?? Infinity)) nearestLines.set(river, { line, meters });
  }
  return [...nearestLines.values()]
    .sort((a, b) => a.meters - b.meters)
    .map(({ line }) => creekAt(view, line))
    .filter((creek) => boxContains(view.box, creek))
    .slice(0, LISTED_CREEKS);
}

/** A creek as the params of its route. They never leave the phone. */
export const creekParams = (creek) =>
  Object.fromEntries(Object.entries(creek).filter(([, value]) => value !== null));

/** The creek in a route's params, or null. */
export function creekFromParams({ name, into, ...params }) {
  const number = (key) => (params[key] ? Number(params[key]) : null);
  const numbers = Object.fromEntries(
    ['lat', 'lon', 'levelPath', 'drainageSqMi'].map((key) => [key, number(key)]),
  );
  return creekSchema.safeParse({ ...numbers, name: name || null, into: into || null }).data ?? null;
}
