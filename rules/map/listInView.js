import { riverName } from '../gauges/names/index.js';
import { gaugesNear } from '../gauges/nearby.js';
import { distanceMeters, mercatorX, mercatorY } from '../geo.js';
import { floodOf } from '../judgment/flood.js';
import { formatDistance } from '../units.js';
import { isOnScreen } from './camera.js';
import { gaugesInView } from './dots.js';
import { areasInView } from './reportCircles.js';

const dangerRank = (flood) => (flood ? 1 + flood.flooding : 0);

/**
 * All that a scene's view and filter hold, thinned away or not. Floods come first, then warnings and forecast floods,
 * then gauges nearest its center.
 */
export function listInView({ gauges, view, rankOf, areas, pins }, now) {
  return {
    gauges: gaugesInView(gauges, view)
      .filter((gauge) => rankOf(gauge) !== null)
      .map((gauge) => ({
        gauge,
        danger: dangerRank(floodOf(gauge, now)),
        meters: distanceMeters(view, gauge),
      }))
      .sort((a, b) => b.danger - a.danger || a.meters - b.meters)
      .map(({ gauge }) => gauge),
    areas: areasInView(areas, view),
    spots: pins.filter((pin) => isOnScreen(view, pin)).map((pin) => pin.spot),
  };
}

const DIRECTIONS = ['north', 'northeast', 'east', 'southeast', 'south', 'southwest', 'west', 'northwest'];
const SAME_AREA_M = 3500;

/** Tells a report area from its neighbors in a list: "6 mi east of the Sauk River gauge", or null. */
export function placeOfArea(area, gauges, units) {
  const [gauge] = gaugesNear(gauges, area);
  if (!gauge) return null;
  const landmark = `the ${riverName(gauge.name)} gauge`;
  const meters = distanceMeters(gauge, area);
  if (meters <= SAME_AREA_M) return `Near ${landmark}`;
  const bearing = Math.atan2(
    mercatorX(area.lon) - mercatorX(gauge.lon),
    mercatorY(gauge.lat) - mercatorY(area.lat),
  );
  return `${formatDistance(meters, units)} ${DIRECTIONS.at(Math.round((4 * bearing) / Math.PI))} of ${landmark}`;
}
