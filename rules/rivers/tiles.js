// River tiles follow the usual Web Mercator grid and are named by a key, "z/x/y".
import { latOfMercator, lonOfMercator, mercatorX, mercatorY } from '../geo.js';

export const FINE_ZOOM = 11;

/**
 * Each level's smallest stream order, and the grid that its vertices are rounded to. A fine step is under
 * 0.3 m, so that rounding and simplifying together move a river by less than half a meter.
 */
export const LEVELS = {
  7: { minOrder: 5, gridSteps: 2048 },
  9: { minOrder: 3, gridSteps: 2048 },
  [FINE_ZOOM]: { minOrder: 1, gridSteps: 65536 },
};

export const TILE_ZOOMS = Object.keys(LEVELS).map(Number);

/** The river data ends at the lower 48 states and the basins that drain into them. */
const COVERAGE = [-125, 24.5, -66.8, 52.9];

export const tileKey = ({ z, x, y }) => `${z}/${x}/${y}`;

export function parseTileKey(key) {
  const [z, x, y] = key.split('/').map(Number);
  return { z, x, y };
}

export const isFineTile = (key) => parseTileKey(key).z === FINE_ZOOM;

export function tileBox(key) {
  const { z, x, y } = parseTileKey(key);
  const size = 2 ** -z;
  return [
    lonOfMercator(x * size),
    latOfMercator((y + 1) * size),
    lonOfMercator((x + 1) * size),
    latOfMercator(y * size),
  ];
}

const column = (lon, z) => Math.floor(mercatorX(lon) * 2 ** z);
const row = (lat, z) => Math.floor(mercatorY(lat) * 2 ** z);

export const tileAt = ({ lat, lon }, z) => tileKey({ z, x: column(lon, z), y: row(lat, z) });

/** The part of a box that has river data, or null. */
function coveredPart(box) {
  const west = Math.max(box[0], COVERAGE[0]);
  const south = Math.max(box[1], COVERAGE[1]);
  const east = Math.min(box[2], COVERAGE[2]);
  const north = Math.min(box[3], COVERAGE[3]);
  return west <= east && south <= north ? [west, south, east, north] : null;
}

export const isCovered = (key) => coveredPart(tileBox(key)) !== null;

/** The tiles that touch a box, leaving out those that can hold no river data. */
export function tilesInBox(box, z) {
  const covered = coveredPart(box);
  if (!covered) return [];
  const [west, south, east, north] = covered;
  const keys = [];
  for (let y = row(north, z); y <= row(south, z); y++) {
    for (let x = column(west, z); x <= column(east, z); x++) keys.push(tileKey({ z, x, y }));
  }
  return keys;
}
