import { gaugesNear, nearbyReach } from '../gauges/nearby.js';
import { distanceMeters } from '../geo.js';
import { formatDistance } from '../units.js';
import { gaugesInView } from './dots.js';
import { FILTERS } from './filters.js';

/**
 * Why a view shows no gauge, as `{message, nearest}`, or null when it shows one. `nearest` is a gauge to go to, or
 * null. `complete` says that the whole country has downloaded, and the rest of the inputs are the filter's.
 */
export function whyNoGauge({ gauges, view, complete, filter = 'all', foundId = null, ...inputs }) {
  const inView = gaugesInView(gauges, view);
  if (inView.some((gauge) => gauge.siteId === foundId || FILTERS[filter].keeps(gauge, inputs))) return null;

  const because = (message, nearest = null) => ({ message, nearest });
  if (inView.length > 0) return because(FILTERS[filter].none);
  if (!complete) return because('The gauges here haven’t downloaded yet.');

  const [nearest] = gaugesNear(gauges, view);
  if (!nearest)
    return because(
      `No gauge within ${nearbyReach(inputs.units)}. Creekword shows the public gauges of the United States.`,
    );
  const distance = formatDistance(distanceMeters(view, nearest), inputs.units);
  return because(`No gauge in this view. The nearest is ${distance} away.`, nearest);
}
