import { displayName } from '../gauges/names/index.js';
import { gaugesNear } from '../gauges/nearby.js';

const MOST_SUGGESTED = 8;

// The usual flow, where it is known: a creek in flood is not a large river.
const sizeOf = ({ medianCfsToday, latestCfs }) => medianCfsToday ?? latestCfs ?? 0;

/** The nearest gauge on each of the larger rivers around `point`, largest first. */
export function largerRiversNear(gauges, point) {
  const nearestByRiver = new Map();
  for (const gauge of gaugesNear(gauges, point).filter((each) => sizeOf(each) > 0)) {
    const { river } = displayName(gauge.name);
    if (!nearestByRiver.has(river)) nearestByRiver.set(river, gauge);
  }
  return [...nearestByRiver.values()].sort((a, b) => sizeOf(b) - sizeOf(a)).slice(0, MOST_SUGGESTED);
}
