import { boxAround, boxContains, distanceMeters } from '../geo.js';
import { METERS_PER_MILE } from '../units.js';
import { STALE_AFTER } from './condition.js';

const NEARBY_M = 50 * METERS_PER_MILE;

export const nearbyReach = (units) => (units.heightUnit === 'm' ? '80 km' : '50 mi');

/** The gauges within 50 miles of `point`, nearest first. */
export function gaugesNear(gauges, point) {
  const box = boxAround(point, NEARBY_M);
  return gauges
    .filter((gauge) => boxContains(box, gauge))
    .map((gauge) => ({ gauge, meters: distanceMeters(point, gauge) }))
    .filter(({ meters }) => meters <= NEARBY_M)
    .sort((a, b) => a.meters - b.meters)
    .map(({ gauge }) => gauge);
}

/** Those of them that were flowing at `judgedAt`. */
export const flowingNear = (gauges, point, judgedAt) =>
  gaugesNear(gauges, point).filter((gauge) => gauge.latestCfs > 0 && judgedAt - gauge.latestAt < STALE_AFTER);
