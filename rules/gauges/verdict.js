import { formatMeasure, US_UNITS } from '../units.js';
import { currentOf } from './latest.js';

/** Where a gauge stands against the user's range: 'within', 'above' or 'below'. A stale or doubted reading gives null. */
export function verdictOf(gauge, range, now, units = US_UNITS) {
  const current = range && currentOf(gauge, range.param, now);
  if (!current) return null;
  const { value } = current;
  // 229.9 m³/s is shown as 230, and must not be called below a low of 230.
  const shown = (level) => level !== null && formatMeasure(range.param, level, units);
  if ([range.low, range.high].map(shown).includes(shown(value))) return 'within';
  if (range.high !== null && value > range.high) return 'above';
  return range.low !== null && value < range.low ? 'below' : 'within';
}
