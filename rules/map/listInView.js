import { distanceMeters } from '../geo.js';
import { gaugesInView } from './dots.js';
import { isOnScreen } from './path.js';

/** All that a scene's view holds, thinned away or not. Gauges nearest its center come first. */
export function listInView({ view, circles }, gauges) {
  return {
    gauges: gaugesInView(gauges, view)
      .map((gauge) => ({ gauge, meters: distanceMeters(view, gauge) }))
      .sort((a, b) => a.meters - b.meters)
      .map(({ gauge }) => gauge),
    areas: circles.filter(({ x, y, radius }) => isOnScreen(view, x, y, radius)).map(({ area }) => area),
  };
}
