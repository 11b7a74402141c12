// A point is `{lat, lon}`. A box is `[west, south, east, north]`; west above east crosses 180°.
const EARTH_RADIUS_M = 6371008.8;
const RADIANS = Math.PI / 180;
const MERCATOR_LIMIT = 85.0511;
const AREA_CELLS_PER_DEGREE = 20;

export const CELL_DEGREES = 1 / AREA_CELLS_PER_DEGREE;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

export const wrapLon = (lon) => (Math.abs(lon) <= 180 ? lon : lon - 360 * Math.round(lon / 360));

/** Great-circle distance. */
export function distanceMeters(a, b) {
  const sinLat = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const sinLon = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
  const chord = sinLat * sinLat + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * sinLon * sinLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export function boxContains(box, { lat, lon }) {
  if (lat < box[1] || lat > box[3]) return false;
  return box[0] <= box[2] ? lon >= box[0] && lon <= box[2] : lon >= box[0] || lon <= box[2];
}

/** A box that holds every point within `meters` of `point`. */
export function boxAround({ lat, lon }, meters) {
  const latSpan = meters / METERS_PER_DEGREE;
  const south = Math.max(-90, lat - latSpan);
  const north = Math.min(90, lat + latSpan);
  const lonSpan = latSpan / Math.cos(Math.max(-south, north) * RADIANS);
  if (lonSpan >= 180) return [-180, south, 180, north];
  return [wrapLon(lon - lonSpan), south, wrapLon(lon + lonSpan), north];
}

/** Boxes leave the phone only in this form, so that a view does not give away a position. */
export function widenToWholeDegrees([west, south, east, north]) {
  const endsMeet = west > east && Math.floor(west) <= Math.ceil(east);
  return [
    endsMeet ? -180 : Math.floor(west),
    Math.floor(south),
    endsMeet ? 180 : Math.ceil(east),
    Math.ceil(north),
  ];
}

// Adding 0 turns -0 into 0.
const roundToCell = (degrees) => Math.round(degrees * AREA_CELLS_PER_DEGREE) / AREA_CELLS_PER_DEGREE + 0;

/** The center of the point's 0.05° cell: the finest position that may leave the phone. */
export const areaOf = ({ lat, lon }) => ({ lat: roundToCell(lat), lon: roundToCell(lon) });

// Web Mercator, with the world as a unit square and y growing southward.
export const mercatorX = (lon) => lon / 360 + 0.5;

export function mercatorY(lat) {
  const mapped = lat > MERCATOR_LIMIT || lat < -MERCATOR_LIMIT ? Math.sign(lat) * MERCATOR_LIMIT : lat;
  return 0.5 - Math.atanh(Math.sin(mapped * RADIANS)) / (360 * RADIANS);
}

export const lonOfMercator = (x) => wrapLon((x - 0.5) * 360);

export const latOfMercator = (y) => Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS;
