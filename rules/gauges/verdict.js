import { freshnessOf } from './condition.js';

/** Where a gauge stands against the user's range: 'within', 'above' or 'below'. A stale or doubted reading gives null. */
export function verdictOf(gauge, range, now) {
  if (!range || gauge.status === 'unconfirmed') return null;
  const [value, readAt] =
    range.param === 'flow' ? [gauge.latestCfs, gauge.latestAt] : [gauge.latestHeightFt, gauge.heightAt];
  if (value === null || freshnessOf(readAt, now) !== 'fresh') return null;
  if (range.high !== null && value > range.high) return 'above';
  return range.low !== null && value < range.low ? 'below' : 'within';
}
