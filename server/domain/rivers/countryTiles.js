// Which tiles hold the rivers of the lower 48, in the order in which they are filled.
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  parseTileKey,
  TILE_ZOOMS,
  isCovered,
  tileAt,
  tileBox,
  tileKey,
} from '../../../rules/rivers/tiles.js';
import { STATE_OUTLINES } from '../atlas.js';
import { clipRingsToBox, ringArea } from './shapes.js';

const [COARSEST, ...FINER] = TILE_ZOOMS;
const LAND = STATE_OUTLINES.flatMap(({ polygons }) => polygons.map(([outline]) => outline));
// Clipping leaves slivers along a box's edge, whose area is rounding error.
const LEAST_SQUARE_DEGREES = 1e-7;

function tilesWithin(key, z) {
  const parent = parseTileKey(key);
  const across = 2 ** (z - parent.z);
  return Array.from({ length: across ** 2 }, (_, n) =>
    tileKey({ z, x: parent.x * across + (n % across), y: parent.y * across + Math.floor(n / across) }),
  );
}

/** The tile and those of the `zooms` within it, as far as they touch `land`. */
function tilesOnLand(key, land, [z, ...zooms]) {
  const inside = clipRingsToBox(land, tileBox(key)).filter((ring) => ringArea(ring) > LEAST_SQUARE_DEGREES);
  if (inside.length === 0) return [];
  return [key, ...(z ? tilesWithin(key, z).flatMap((part) => tilesOnLand(part, inside, zooms)) : [])];
}

const tilesByRegion = new Map();

/** The land within each coarsest tile that has a gauge: coarse tiles first, and at each zoom those with gauges. */
export async function countryTiles(gauges) {
  const gauged = new Set(gauges.flatMap((gauge) => TILE_ZOOMS.map((z) => tileAt(gauge, z))));
  const regions = [...gauged].filter((key) => key.startsWith(`${COARSEST}/`) && isCovered(key));
  for (const key of regions.filter((region) => !tilesByRegion.has(region))) {
    tilesByRegion.set(key, await nextTurn(tilesOnLand(key, LAND, FINER)));
  }
  const keys = regions.flatMap((key) => tilesByRegion.get(key));
  return TILE_ZOOMS.flatMap((z) => {
    const level = keys.filter((key) => key.startsWith(`${z}/`));
    return [...level.filter((key) => gauged.has(key)), ...level.filter((key) => !gauged.has(key))];
  });
}
