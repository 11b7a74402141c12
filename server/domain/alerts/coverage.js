// Which alerts cover a place.
import { clipPolyline } from 'lineclip';
import RBush from 'rbush';
import { boxAround } from '../../../rules/geo.js';
import { metersToPath, ringsContain } from '../../../rules/rivers/geometry.js';
import { countyOutline } from '../atlas.js';

// A river warning's outline hugs the river, and a county line is often the river itself.
const MARGIN_M = 1000;
const HALF_AN_AREA = 0.025;

function toShape(rings, alert) {
  const lons = rings[0].map(([lon]) => lon);
  const lats = rings[0].map(([, lat]) => lat);
  const [minX, minY] = [lons, lats].map((values) => values.reduce((a, b) => Math.min(a, b)));
  const [maxX, maxY] = [lons, lats].map((values) => values.reduce((a, b) => Math.max(a, b)));
  return { minX, minY, maxX, maxY, rings, flatRings: rings.map((ring) => ring.flat()), alert };
}

/** An alert without an outline is known only to cover part of each of its counties. */
function shapesOf({ polygons, counties, ...alert }) {
  const places =
    polygons.length > 0 ? [{ name: null, polygons }] : counties.flatMap((id) => countyOutline(id) ?? []);
  return places.flatMap((place) => {
    const placed = { ...alert, county: place.name };
    return place.polygons.map((rings) => toShape(rings, placed));
  });
}

export const hasPlace = (alert) => shapesOf(alert).length > 0;

/** `atPoint(point)` and `inArea(center)` give an alert for each shape there, those around the place first. */
export function createCoverage(alerts) {
  const index = new RBush().load(alerts.flatMap(shapesOf));

  const search = ([minX, minY, maxX, maxY], center, touchesEdge) =>
    index
      .search({ minX, minY, maxX, maxY })
      .flatMap((shape) => {
        const isInside = ringsContain(shape.flatRings, center);
        return isInside || touchesEdge(shape) ? { isInside, alert: shape.alert } : [];
      })
      .sort((a, b) => b.isInside - a.isInside)
      .map(({ alert }) => alert);

  return {
    atPoint: (point) =>
      search(boxAround(point, MARGIN_M), point, ({ flatRings }) =>
        flatRings.some((ring) => metersToPath(point, ring) <= MARGIN_M),
      ),

    inArea({ lat, lon }) {
      const box = [lon - HALF_AN_AREA, lat - HALF_AN_AREA, lon + HALF_AN_AREA, lat + HALF_AN_AREA];
      return search(box, { lat, lon }, ({ rings }) =>
        rings.some((ring) => clipPolyline(ring, box).length > 0),
      );
    },
  };
}
