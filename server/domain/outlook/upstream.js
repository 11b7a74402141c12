// Which of the gauges upstream give early word of a rise.
import { freshnessOf, headlineOf } from '../../../rules/gauges/condition.js';
import { distanceMeters } from '../../../rules/geo.js';
import { isOnSameRiver } from '../noaa/twins.js';

const MOST_SHOWN = 3;
// Closer than this is a backup or a second sensor at the same station.
const LEAST_APART_M = 1000;
// Side creeks are indexed to the river that they join, and say little about it.
const LEAST_SHARE_OF_BASIN = 0.1;
// Published drainage areas are rounded, and surveyed decades apart.
const MOST_SHARE_OF_BASIN = 1.05;

const isLive = (gauge, now) => freshnessOf(gauge.latestAt, now) === 'fresh' && headlineOf(gauge) !== null;

function feeds(candidate, gauge) {
  if (!candidate.drainageSqMi || !gauge.drainageSqMi) return isOnSameRiver(candidate, gauge);
  const share = candidate.drainageSqMi / gauge.drainageSqMi;
  return share <= MOST_SHARE_OF_BASIN && (share >= LEAST_SHARE_OF_BASIN || isOnSameRiver(candidate, gauge));
}

/** Up to three of the `candidates`, the nearest first, each with `distanceM` in a straight line. */
export function worthWatching(gauge, candidates, now) {
  const nearestFirst = candidates
    .filter((candidate) => isLive(candidate, now) && feeds(candidate, gauge))
    .map((candidate) => ({ ...candidate, distanceM: Math.round(distanceMeters(gauge, candidate)) }))
    .sort((a, b) => a.distanceM - b.distanceM);

  const chosen = [];
  for (const candidate of nearestFirst) {
    const isApart = [gauge, ...chosen].every((other) => distanceMeters(other, candidate) >= LEAST_APART_M);
    if (isApart && chosen.length < MOST_SHOWN) chosen.push(candidate);
  }
  return chosen;
}
