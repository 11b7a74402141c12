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
 * Nearby's two lists, each nearest first. `danger` has the gauges that are or were flooding, then those under a
 * warning, whatever their flow, age or size. `flowing` has the others that were flowing at `judgedAt`, and
 * `leftOut` counts the small creeks that it leaves out.
 */
export function nearbyLists({ gauges, point, judgedAt, now, smallCreeks = true }) {
  const near = gaugesNear(gauges, point).map((gauge) => ({ gauge, flood: floodOf(gauge, now) }));
  const those = (test) => near.filter(test).map(({ gauge }) => gauge);
  const isFlowing = (gauge) => gauge.latestCfs > 0 && judgedAt - gauge.latestAt < STALE_AFTER;
  const allFlowing = those(({ gauge, flood }) => !flood && isFlowing(gauge));
  const flowing = allFlowing.filter((gauge) => smallCreeks || !isSmallCreek(gauge));
  return {
    danger: [...those(({ flood }) => flood?.flooding), ...those(({ flood }) => flood && !flood.flooding)],
    flowing,
    leftOut: allFlowing.length - flowing.length,
  };
}
