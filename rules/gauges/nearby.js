import { boxAround, distanceMeters } from '../geo.js';
import { floodOf } from '../judgment/flood.js';
import { METERS_PER_MILE } from '../units.js';
import { STALE_AFTER } from './condition.js';
import { isSmallCreek } from './riverSize.js';
import { gaugesInBox } from './spatialIndex.js';

const NEARBY_M = 50 * METERS_PER_MILE;

export const nearbyReach = (units) => (units.heightUnit === 'm' ? '80 km' : '50 mi');

/** The gauges within 50 miles of `point`, nearest first. */
export function gaugesNear(gauges, point) {
  return gaugesInBox(gauges, boxAround(point, NEARBY_M))
    .map((gauge) => ({ gauge, meters: distanceMeters(point, gauge) }))
    .filter(({ meters }) => meters <= NEARBY_M)
    .sort((a, b) => a.meters - b.meters)
    .map(({ gauge }) => gauge);
}

/**
 * Nearby's two lists, each nearest first. `danger` has the gauges that are or were flooding, forecast to
 * flood or under a warning, whatever their flow, age or size. `flowing` has the others that were flowing at
 * `judgedAt`, and `leftOut` counts the small creeks that it leaves out.
 */
export function nearbyLists({ gauges, point, judgedAt, now, hideSmallCreeks = false }) {
  const near = gaugesNear(gauges, point);
  const isFlowing = (gauge) => gauge.latestCfs > 0 && judgedAt - gauge.latestAt < STALE_AFTER;
  const allFlowing = near.filter((gauge) => isFlowing(gauge) && !floodOf(gauge, now));
  const flowing = allFlowing.filter((gauge) => !(hideSmallCreeks && isSmallCreek(gauge)));
  return {
    danger: near.filter((gauge) => floodOf(gauge, now)),
    flowing,
    leftOut: allFlowing.length - flowing.length,
  };
}
