// How fast each stretch of a river is drawn to run.
import { freshnessOf, readAtOf } from '../gauges/condition.js';
import { findGauge } from '../gauges/gaugeList.js';
import { floodOf } from '../judgment/flood.js';

const PACE_BY_CLASS = {
  veryLow: 'slow',
  low: 'slow',
  normal: 'usual',
  high: 'fast',
  veryHigh: 'fast',
};

/** How fast a gauge says that its river runs downstream, or null when it cannot say. */
function paceOf(gauge, now) {
  const flood = floodOf(gauge, now);
  if (flood?.flooding && !flood.past) return 'fast';
  // An iced or dry gauge often stops reporting, so these hold however old they are.
  if (gauge.status === 'ice' || gauge.status === 'dry') return 'still';
  if (freshnessOf(readAtOf(gauge), now) === 'old') return null;
  if (gauge.latestCfs !== null && gauge.latestCfs <= 0) return 'still';
  return PACE_BY_CLASS[gauge.flowClass] ?? null;
}

/** For each river (level path) in the tiles, the gauges that set its pace, as `{lat, lon, pace}`. */
export function pacersByRiver(tiles, gauges, now) {
  const pacers = new Map();
  for (const { siteId, levelPath } of tiles.flatMap((tile) => tile.gauges)) {
    const gauge = findGauge(gauges, siteId);
    const pace = gauge && paceOf(gauge, now);
    if (!pace) continue;
    if (!pacers.has(levelPath)) pacers.set(levelPath, []);
    pacers.get(levelPath).push({ lat: gauge.lat, lon: gauge.lon, pace });
  }
  return pacers;
}

/**
 * 'still', 'slow', 'usual' or 'fast' after the nearest gauge, and the `radius` around the point in which no other
 * pace can win. Distances are in degrees of latitude, of which one of longitude is the share `lonScale`.
 */
function paceAround(pacers, lon, lat, lonScale) {
  const distances = pacers.map((pacer) => Math.hypot((pacer.lon - lon) * lonScale, pacer.lat - lat));
  const least = Math.min(...distances);
  const { pace } = pacers[distances.indexOf(least)];
  const toOtherPace = Math.min(...distances.filter((_, index) => pacers[index].pace !== pace));
  return { lon, lat, pace, radius: (toOtherPace - least) / 2 };
}

/** A line as `{pace, coords}`: one river can be iced at one gauge and in flood at the next. */
export function stretchesOf(coords, pacers, lonScale) {
  if (!pacers) return [{ pace: 'usual', coords }];
  const stretches = [];
  let first = 0;
  let known = paceAround(pacers, coords[0], coords[1], lonScale);
  for (let index = 2; index < coords.length - 2 && known.radius < Infinity; index += 2) {
    const east = (coords[index] - known.lon) * lonScale;
    const north = coords[index + 1] - known.lat;
    if (east * east + north * north < known.radius * known.radius) continue;
    const { pace } = known;
    known = paceAround(pacers, coords[index], coords[index + 1], lonScale);
    if (known.pace === pace) continue;
    stretches.push({ pace, coords: coords.slice(first, index + 2) });
    first = index;
  }
  return [...stretches, { pace: known.pace, coords: coords.slice(first) }];
}
