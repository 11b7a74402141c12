import { METERS_PER_DEGREE } from '../../../../rules/geo.js';
import { between, noise } from './random.js';

const lonScaleAt = ({ lat }) => Math.cos((lat * Math.PI) / 180);
const toMicrodegree = (degrees) => Math.round(degrees * 1e6) / 1e6;

export const pointBetween = (a, b, share) => ({
  lat: between(a.lat, b.lat, share),
  lon: between(a.lon, b.lon, share),
});

/** The point `meters` to the left of `point`, for someone heading from `behind` to `ahead`. */
export function stepAside(point, behind, ahead, meters) {
  const east = (ahead.lon - behind.lon) * lonScaleAt(point);
  const north = ahead.lat - behind.lat;
  const scale = meters / METERS_PER_DEGREE / Math.sqrt(east * east + north * north);
  return {
    lat: toMicrodegree(point.lat + east * scale),
    lon: toMicrodegree(point.lon - (north * scale) / lonScaleAt(point)),
  };
}

/** A Catmull-Rom curve from `b` to `c`, so that a river turns smoothly from one cell to the next. */
const curve = (a, b, c, d, t) =>
  b + (t / 2) * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));

/**
 * The point `share` of the way along a stream that winds between the middle two of its four `guides`.
 * Wide rivers swing in fewer, longer bends.
 */
export function meander(dice, { id, guides: [a, b, c, d], widthM }, share) {
  const lengthM = METERS_PER_DEGREE * Math.hypot(c.lat - b.lat, (c.lon - b.lon) * lonScaleAt(b));
  const bendM = 2200 + 10 * widthM;
  const bends = (share * lengthM) / bendM;
  const phase = 2 * Math.PI * (bends + dice(id) + 0.3 * noise(dice, bends, id));
  const freedom = Math.sin(Math.PI * share);
  const swingM = Math.min(bendM, lengthM) * freedom * (0.13 + 0.11 * noise(dice, 20 + 1.3 * bends, id));
  const driftM = 0.1 * lengthM * freedom * noise(dice, 40 + 2 * share, id);
  // Lingering between the bends and hurrying around them turns a zigzag into loops.
  const t = share - (0.3 * swingM * Math.sin(2 * phase)) / lengthM;
  const point = { lat: curve(a.lat, b.lat, c.lat, d.lat, t), lon: curve(a.lon, b.lon, c.lon, d.lon, t) };
  return stepAside(point, b, c, driftM + swingM * Math.sin(phase));
}
