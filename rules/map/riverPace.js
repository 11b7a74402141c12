import { freshnessOf } from '../gauges/condition.js';
import { findGauge } from '../gauges/gaugeList.js';
import { mercatorX, mercatorY } from '../geo.js';

const PACE_BY_CLASS = {
  veryLow: 'slow',
  low: 'slow',
  normal: 'usual',
  high: 'fast',
  veryHigh: 'fast',
};

/** How fast a gauge says that its river runs downstream, or null when it cannot say. */
function paceOf(gauge, now) {
  // An iced or dry gauge often stops reporting, so these hold however old they are.
  if (gauge.status === 'ice' || gauge.status === 'dry') return 'still';
  if (freshnessOf(gauge.latestAt, now) === 'old') return null;
  if (gauge.status === 'flood') return 'fast';
  if (gauge.latestCfs !== null && gauge.latestCfs <= 0) return 'still';
  return PACE_BY_CLASS[gauge.flowClass] ?? null;
}

/** For each river (level path) in the tiles, the gauges that set its pace, as `{x, y, pace}` in Mercator. */
export function pacersByRiver(tiles, gauges, now) {
  const pacers = new Map();
  for (const { siteId, levelPath } of tiles.flatMap((tile) => tile.gauges)) {
    const gauge = findGauge(gauges, siteId);
    const pace = gauge && paceOf(gauge, now);
    if (!pace) continue;
    if (!pacers.has(levelPath)) pacers.set(levelPath, []);
    pacers.get(levelPath).push({ x: mercatorX(gauge.lon), y: mercatorY(gauge.lat), pace });
  }
  return pacers;
}

/** The nearest of the pacers whose pace is not `exceptPace`, as `{pace, distance}`. */
function nearestPacer(pacers, x, y, exceptPace) {
  let pace = 'usual';
  let least = Infinity;
  for (let index = 0; index < pacers.length; index++) {
    const pacer = pacers[index];
    const east = pacer.x - x;
    const south = pacer.y - y;
    const squared = east * east + south * south;
    if (squared < least && pacer.pace !== exceptPace) {
      least = squared;
      pace = pacer.pace;
    }
  }
  return { pace, distance: Math.sqrt(least) };
}

/** 'still', 'slow', 'usual' or 'fast' after the nearest gauge, and the `radius` in which no other pace can win. */
function paceAround(pacers, x, y) {
  const { pace, distance } = nearestPacer(pacers, x, y);
  return { x, y, pace, radius: (nearestPacer(pacers, x, y, pace).distance - distance) / 2 };
}

/** A line's vertices as `{pace, first, last}`: one river can be iced at one gauge and in flood at the next. */
export function stretchesOf({ xs, ys }, pacers) {
  const last = xs.length - 1;
  if (!pacers) return [{ pace: 'usual', first: 0, last }];
  let known = paceAround(pacers, xs[0], ys[0]);
  const stretches = [{ pace: known.pace, first: 0, last }];
  for (let index = 1; index < last && known.radius < Infinity; index++) {
    const east = xs[index] - known.x;
    const south = ys[index] - known.y;
    if (east * east + south * south < known.radius * known.radius) continue;
    known = paceAround(pacers, xs[index], ys[index]);
    if (known.pace === stretches.at(-1).pace) continue;
    stretches.at(-1).last = index;
    stretches.push({ pace: known.pace, first: index, last });
  }
  return stretches;
}
