// A reading is `{t, value}`, with a null value where the feed has none. `param` is 'flow' or 'height'.
import { HOUR, MINUTE, nearestInTime } from '../time.js';

export const TRENDS = ['rising', 'falling', 'steady', 'unknown'];
export const TREND_SPAN = 3 * HOUR;

const EARLIER_WITHIN = 30 * MINUTE;
const STEADY_WITHIN = { flow: 0.05, height: 0.1 };

// Keeps 3.2 - 3.1 from counting as more than 0.1.
const exact = (value) => Math.round(value * 1e9) / 1e9;

/** The value nearest to `spanMs` before `time`, within 30 minutes, or null. */
export function valueBefore(readings, time, spanMs = TREND_SPAN) {
  const known = readings.filter((reading) => reading.value !== null);
  return nearestInTime(known, time - spanMs, EARLIER_WITHIN)?.value ?? null;
}

/** Flow trends past ±5%, height past ±0.1 ft. */
export function trendBetween(param, earlier, latest) {
  if (earlier === null || latest === null) return 'unknown';
  if (earlier === latest) return 'steady';
  const change = exact((latest - earlier) / (param === 'flow' ? Math.abs(earlier) : 1));
  if (Math.abs(change) <= STEADY_WITHIN[param]) return 'steady';
  return change > 0 ? 'rising' : 'falling';
}

/** Up 50% and 20 cfs, or up 1 ft, since 3 hours earlier. */
export function isFastRise(param, earlier, latest) {
  if (earlier === null || latest === null) return false;
  const rise = exact(latest - earlier);
  return param === 'flow' ? rise >= 20 && rise >= exact(Math.abs(earlier) / 2) : rise >= 1;
}
