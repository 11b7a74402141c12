// A creek is one place on a mapped river line, whether or not a gauge stands on that river.
import { z } from 'zod';
import { boxContains, distanceMeters } from '../geo.js';
import { metersToPath, nearestOf } from '../rivers/geometry.js';

const LISTED_CREEKS = 20;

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

const toMeter = (degrees) => Number(degrees.toFixed(5));

/** The creek at the place on a tile's `line` that is nearest to `point`. */
export function creekAt(point, { coords, levelPath, name, drainageSqMi, startSqMi, into }) {
  const { lat, lon, share } = snapToPath(point, coords);
  const start = startSqMi ?? drainageSqMi;
  const sqMi = drainageSqMi && Number((start + share * (drainageSqMi - start)).toPrecision(2));
  return {
    lat: toMeter(lat),
    lon: toMeter(lon),
    levelPath,
    name: name || null,
    drainageSqMi: sqMi || null,
    into: into || null,
  };
}

/** `{creek, meters}` for the nearest of `lines`, or null. */
export function nearestCreek(point, lines) {
  const nearest = nearestOf(lines.map((line) => ({ line, meters: metersToPath(point, line.coords) })));
  return nearest && { creek: creekAt(point, nearest.line), meters: nearest.meters };
}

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
