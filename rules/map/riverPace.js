import { freshnessOf } from '../gauges/condition.js';
import { mercatorX, mercatorY } from '../geo.js';
import { remember } from './remember.js';

const PACE_BY_CLASS = {
  veryLow: 'slow',
  low: 'slow',
  normal: 'usual',
  high: 'fast',
  veryHigh: 'fast',
};

const bySiteId = remember((gauges) => {
  const index = new Map();
  for (const gauge of gauges) index.set(gauge.siteId, gauge);
  return index;
});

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
    const gauge = bySiteId(gauges).get(siteId);
    const pace = gauge && paceOf(gauge, now);
    if (!pace) continue;
    if (!pacers.has(levelPath)) pacers.set(levelPath, []);
    pacers.get(levelPath).push({ x: mercatorX(gauge.lon), y: mercatorY(gauge.lat), pace });
  }
  return pacers;
}

/** 'still', 'slow', 'usual' or 'fast' at a Mercator point, after the nearest of its river's gauges. */
export function paceAt(pacers, x, y) {
  let pace = 'usual';
  let nearest = Infinity;
  for (let index = 0; index < pacers.length; index++) {
    const pacer = pacers[index];
    const away = Math.abs(pacer.x - x) + Math.abs(pacer.y - y);
    if (away < nearest) {
      nearest = away;
      pace = pacer.pace;
    }
  }
  return pace;
}
