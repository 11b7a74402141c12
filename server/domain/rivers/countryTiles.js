// Which tiles hold the rivers of the lower 48, in the order in which they are filled.
import { boxAround } from '../../../rules/geo.js';
import { GAUGE_REACH_M } from '../../../rules/rivers/proximity.js';
import {
  FINE_ZOOM,
  parseTileKey,
  TILE_ZOOMS,
  tileAt,
  tileBox,
  tileKey,
  tilesInBox,
} from '../../../rules/rivers/tiles.js';
import { tilesAround } from '../../../rules/rivers/wantedTiles.js';
import { inBatches } from '../../lib/batches.js';
import { letRequestsIn } from '../../lib/letRequestsIn.js';
import { STATE_OUTLINES } from '../atlas.js';
import { clipRingsToBox, ringArea } from './shapes.js';

const [COARSEST, ...FINER] = TILE_ZOOMS;
const LAND = STATE_OUTLINES.flatMap(({ polygons }) => polygons.map(([outline]) => outline));
const MAP_REACH_M = 160_000;
const GAUGES_PER_TURN = 200;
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

/** What a phone loads around a gauge, over the sea or a border too. */
const tilesNear = (gauge, z) =>
  z === FINE_ZOOM ? tilesAround(gauge, GAUGE_REACH_M) : tilesInBox(boxAround(gauge, MAP_REACH_M), z);

/**
 * The tiles around gauges, and all land within each coarsest tile that has one. Coarse tiles come first, and at
 * each zoom those with gauges.
 */
export async function countryTiles(allGauges) {
  const gauges = allGauges.filter(({ lat, lon }) => tilesInBox([lon, lat, lon, lat], COARSEST).length > 0);
  const wanted = new Map(TILE_ZOOMS.map((z) => [z, new Set(gauges.map((gauge) => tileAt(gauge, z)))]));
  const add = (keys) => keys.forEach((key) => wanted.get(parseInt(key)).add(key));
  const regions = [...wanted.get(COARSEST)];

  for (const batch of inBatches(gauges, GAUGES_PER_TURN)) {
    await letRequestsIn();
    for (const gauge of batch) add(TILE_ZOOMS.flatMap((z) => tilesNear(gauge, z)));
  }
  for (const region of regions) {
    await letRequestsIn();
    add(tilesOnLand(region, LAND, FINER));
  }
  return [...wanted.values()].flatMap((keys) => [...keys]);
}
