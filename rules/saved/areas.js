// An area of the map that the user has saved for a trip with no signal.
import { z } from 'zod';
import { fullName } from '../gauges/names/index.js';
import { areaOf, boxContains, CELL_DEGREES, distanceMeters } from '../geo.js';
import { TILE_ZOOMS, tilesInBox } from '../rivers/tiles.js';
import { siteIdSchema } from '../schemas.js';

// No cache holds more, and listing the whole country's fine tiles would stall a phone.
const MOST_COARSE_TILES = 12;
// Each cell is a request. This many fill a large phone's screen at zoom 10.
const MOST_CELLS = 400;

/** `partial` names the answers that the server could give only in part, when the area was last saved. */
export const savedAreasSchema = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    box: z.array(z.number()).length(4),
    siteIds: z.array(siteIdSchema),
    partial: z.object({ names: z.array(z.string()), at: z.iso.datetime() }).nullable(),
  }),
);

/** Out to the 0.05° grid, so that what is asked for gives away no finer position. */
function widenToGrid([west, south, east, north]) {
  const [low, high] = [
    areaOf({ lat: south - CELL_DEGREES / 2, lon: west - CELL_DEGREES / 2 }),
    areaOf({ lat: north + CELL_DEGREES / 2, lon: east + CELL_DEGREES / 2 }),
  ];
  return [low.lon, low.lat, high.lon, high.lat];
}

function nameOf(center, gauges) {
  const { lat, lon } = areaOf(center);
  if (gauges.length === 0) return `Around ${lat}°, ${lon}°`;
  const nearest = gauges.reduce((a, b) => (distanceMeters(center, b) < distanceMeters(center, a) ? b : a));
  return `Around ${fullName(nearest.name)}`;
}

/** The area that a map's `view`, `{box, lat, lon}`, would be saved as. */
export function areaInView(view, gauges) {
  const box = widenToGrid(view.box);
  const inside = gauges.filter((gauge) => boxContains(box, gauge));
  const siteIds = inside.map(({ siteId }) => siteId);
  return { id: box.join(), name: nameOf(view, inside), box, siteIds, partial: null };
}

export const isFarTooLarge = ({ box }) => tilesInBox(box, TILE_ZOOMS[0]).length > MOST_COARSE_TILES;

export const tilesOfArea = ({ box }) => TILE_ZOOMS.flatMap((zoom) => tilesInBox(box, zoom));

const stepsBetween = (from, to) =>
  Array.from({ length: Math.round((to - from) / CELL_DEGREES) + 1 }, (_, step) => from + step * CELL_DEGREES);

/** Every 0.05° cell, for its creeks' alerts and rain. None where no creek is mapped, or where they are too many. */
export function cellsOfArea({ box }) {
  const [lons, lats] = [stepsBetween(box[0], box[2]), stepsBetween(box[1], box[3])];
  if (lons.length * lats.length > MOST_CELLS || tilesInBox(box, TILE_ZOOMS[0]).length === 0) return [];
  return lats.flatMap((lat) => lons.map((lon) => areaOf({ lat, lon })));
}
