import { distanceMeters } from '../geo.js';
import { gaugesInView } from './dots.js';
import { circlesInView } from './reportCircles.js';

/** All that a scene's view holds, thinned away or not. Gauges nearest its center come first. */
export function listInView({ view, areas }, gauges) {
  return {
    gauges: gaugesInView(gauges, view)
      .map((gauge) => ({ gauge, meters: distanceMeters(view, gauge) }))
      .sort((a, b) => a.meters - b.meters)
      .map(({ gauge }) => gauge),
    areas: circlesInView(areas, view).map(({ area }) => area),
  };
}
