// A camera is `{lat, lon, zoom}`; at zoom 0 the world is 256 dp wide. A size is `{width, height}` in dp.
import { latOfMercator, lonOfMercator, mercatorX, mercatorY, METERS_PER_DEGREE, wrapLon } from '../geo.js';

export const MIN_ZOOM = 2.5;
export const MAX_ZOOM = 16;

/** From this zoom on, every gauge is drawn and labeled. */
export const CLOSE_ZOOM = 9;

const WORLD_DP = 256;
const COUNTRY = { lat: 38, lon: -95.8, lonSpan: 61 };

export const scaleAt = (zoom) => WORLD_DP * 2 ** zoom;

const zoomToSpan = (lonSpan, width) => Math.log2((360 * width) / (WORLD_DP * lonSpan));

/** The contiguous states, from edge to edge. */
export const countryCamera = (width) => ({
  lat: COUNTRY.lat,
  lon: COUNTRY.lon,
  zoom: Math.max(MIN_ZOOM, zoomToSpan(COUNTRY.lonSpan, width)),
});

/** The camera behind a react-native-maps region, whose latitude is the mean of its edges, not its center. */
export function cameraOfRegion({ latitude, longitude, latitudeDelta, longitudeDelta }, width) {
  const north = mercatorY(latitude + latitudeDelta / 2);
  const south = mercatorY(latitude - latitudeDelta / 2);
  // Across 180°, Android's span is negative and iOS's longitude runs past 180.
  const zoom = zoomToSpan(longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360, width);
  // Whole pixels make a map at zoom 9 report 8.998, which would lose its labels.
  const isWhole = Math.abs(zoom - Math.round(zoom)) < 0.005;
  return {
    lat: latOfMercator((north + south) / 2),
    lon: wrapLon(longitude),
    zoom: isWhole ? Math.round(zoom) : zoom,
  };
}

/** What a camera shows: its center (`x`, `y`) in Mercator, the world's width in dp (`scale`) and its `box`. */
export function viewOf({ lat, lon, zoom }, { width, height }) {
  const scale = scaleAt(zoom);
  const [x, y] = [mercatorX(lon), mercatorY(lat)];
  const [halfX, halfY] = [width / 2 / scale, height / 2 / scale];
  const [west, east] = halfX < 0.5 ? [lonOfMercator(x - halfX), lonOfMercator(x + halfX)] : [-180, 180];
  const box = [west, latOfMercator(y + halfY), east, latOfMercator(y - halfY)];
  return { lat, lon, zoom, width, height, scale, x, y, box };
}

/** Where a Mercator x falls on the screen, going the short way around the world. */
export function screenX(view, x) {
  const east = x - view.x;
  return (east - Math.round(east)) * view.scale + view.width / 2;
}

export const screenY = (view, y) => (y - view.y) * view.scale + view.height / 2;

export const screenPoint = (view, { lat, lon }) => ({
  x: screenX(view, mercatorX(lon)),
  y: screenY(view, mercatorY(lat)),
});

export const dpOfMeters = (view, meters) =>
  (meters * view.scale) / (360 * METERS_PER_DEGREE * Math.cos((view.lat * Math.PI) / 180));

/** The `{lat, lon}` under a point of the screen. */
export const placeAt = (view, x, y) => ({
  lat: latOfMercator(view.y + (y - view.height / 2) / view.scale),
  lon: lonOfMercator(view.x + (x - view.width / 2) / view.scale),
});

/** Whether a mark `{x, y, radius}` reaches the screen, widened on each side by the share `margin`. */
export function isOnScreen({ width, height }, { x, y, radius = 0 }, margin = 0) {
  const reach = 0.5 + margin;
  return (
    Math.abs(x - width / 2) <= width * reach + radius && Math.abs(y - height / 2) <= height * reach + radius
  );
}

/** The shift, and the scale about its center, that lay a drawing made for `view` over a map now at the view `live`. */
export function driftOf(view, live) {
  'worklet';
  const east = view.x - live.x;
  return {
    x: (east - Math.round(east)) * live.scale,
    y: (view.y - live.y) * live.scale,
    scale: live.scale / view.scale,
  };
}

/** Whether a moving map has left so much of a drawing behind that it is worth drawing anew. */
export function hasOutrun(view, live) {
  const { x, y, scale } = driftOf(view, live);
  return Math.abs(x) > view.width / 3 || Math.abs(y) > view.height / 4 || scale > 1.4 || scale < 1 / 1.4;
}

/** The region that shows a camera on Apple's map, which takes the true center. */
export function regionOfCamera(camera, size) {
  const { box, scale } = viewOf(camera, size);
  return {
    latitude: camera.lat,
    longitude: camera.lon,
    latitudeDelta: box[3] - box[1],
    longitudeDelta: (360 * size.width) / scale,
  };
}

function dpBetween(a, b) {
  const { x, y } = screenPoint(viewOf(a, { width: 0, height: 0 }), b);
  return Math.hypot(x, y);
}

/** Whether two cameras differ by less than a map's own rounding. */
export const isSameCamera = (a, b) => Math.abs(a.zoom - b.zoom) < 0.005 && dpBetween(a, b) < 1;

/** Whether a map that went from one camera to the other in a frame is moving too fast to follow. */
export const isFlung = (before, after) => dpBetween(before, after) > 48;

/** The camera that slides the map up or down until a place is the share `fromTop` of the way down the screen. */
export const cameraShowing = (view, { lat }, fromTop) => ({
  lat: latOfMercator(mercatorY(lat) + ((0.5 - fromTop) * view.height) / view.scale),
  lon: view.lon,
  zoom: view.zoom,
});
