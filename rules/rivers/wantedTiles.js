// Which tiles the phone asks for. A tile's edge can cut a sliver off a 0.05° cell, so asking for the tile
// under a point would give away more than the cell. Every list here is worked out from the cell alone.
import { areaOf, boxAround, boxContains, CELL_DEGREES, distanceMeters, wrapLon } from '../geo.js';
import { GAUGE_REACH_M } from './proximity.js';
import { FINE_ZOOM, isCovered, TILE_ZOOMS, tileAt, tilesInBox } from './tiles.js';

const CELL_HALF_SIDE_M = 2800;
const CELL_HALF_DIAGONAL_M = 4000;
const SURROUNDINGS_M = 1000;

/** The fine tiles that hold everything within `meters` of the point's cell. */
export const tilesAround = (point, meters = SURROUNDINGS_M) =>
  tilesInBox(boxAround(areaOf(point), CELL_HALF_SIDE_M + meters), FINE_ZOOM);

/** The gauges that a report from anywhere in the point's cell could belong to. */
export function gaugesInReach(point, gauges) {
  const center = areaOf(point);
  const meters = GAUGE_REACH_M + CELL_HALF_DIAGONAL_M;
  const box = boxAround(center, meters);
  return gauges.filter((gauge) => boxContains(box, gauge) && distanceMeters(center, gauge) <= meters);
}

/** What judging a fix takes: the water around it, then the tiles that name each nearby gauge's river. */
export function tilesForFix(fix, gauges) {
  const gaugeTiles = gaugesInReach(fix, gauges).map((gauge) => tileAt(gauge, FINE_ZOOM));
  return [...new Set([...tilesAround(fix), ...gaugeTiles.filter(isCovered)])];
}

// From the center of the middle cell to beyond the view's edge, wherever in that cell the view is centered.
const reachFor = (span) => (Math.ceil(span / CELL_DEGREES) + 1) * (CELL_DEGREES / 2);

/** The tiles that fill a map view; none below zoom 7. */
export function tilesForView({ box: [west, south, east, north], zoom }) {
  const z = TILE_ZOOMS.findLast((tileZoom) => tileZoom <= zoom);
  if (z === undefined) return [];
  const width = east >= west ? east - west : east - west + 360;
  const { lat, lon } = areaOf({ lat: (south + north) / 2, lon: wrapLon(west + width / 2) });
  const lonReach = reachFor(width);
  const latReach = reachFor(north - south);
  return tilesInBox([lon - lonReach, lat - latReach, lon + lonReach, lat + latReach], z);
}
