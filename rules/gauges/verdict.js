// Where a gauge stands against the user's range.
import { formatMeasure, US_UNITS } from '../units.js';
import { currentOf, isDoubted, latestOf } from './latest.js';

const CAVEAT_REASONS = {
  ice: 'ice at the gauge',
  backwater: 'backwater at the gauge',
  tidal: 'the river is tidal',
  over: 'the reading is off the scale',
  under: 'the reading is off the scale',
};

/** 'within', 'above' or 'below', as displayed: 229.9 m³/s is shown as 230, so it is not below a low of 230. */
export function standingOf(value, { param, low, high }, units = US_UNITS) {
  const differs = (level) => formatMeasure(param, level, units) !== formatMeasure(param, value, units);
  if (high !== null && value > high && differs(high)) return 'above';
  return low !== null && value < low && differs(low) ? 'below' : 'within';
}

/** The `standingOf` a gauge now, or null where its reading cannot tell. */
export function verdictOf(gauge, range, now, units = US_UNITS) {
  const current = range && currentOf(gauge, range.param, now);
  if (!current) return null;
  const standing = standingOf(current.value, range, units);
  const isSure = { over: standing === 'above', under: standing === 'below' }[current.caveat];
  return isSure || !CAVEAT_REASONS[current.caveat] ? standing : null;
}

/** Why `verdictOf` is null, as a clause. */
export function whyNoVerdict(gauge, { param }, now) {
  if (!latestOf(gauge, param)) return gauge.status === 'ice' ? CAVEAT_REASONS.ice : `no ${param} reading`;
  if (isDoubted(gauge, param)) return 'the drop is unconfirmed';
  const current = currentOf(gauge, param, now);
  return current ? CAVEAT_REASONS[current.caveat] : `the ${param} is stale`;
}
