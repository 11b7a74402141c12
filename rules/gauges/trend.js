// A reading is `{t, value}`, with a null value where the feed has none. `param` is 'flow' or 'height'.
import { HOUR, MINUTE } from '../time.js';

export const TRENDS = ['rising', 'falling', 'steady', 'unknown'];
export const TREND_SPAN = 3 * HOUR;

const EARLIER_WITHIN = 30 * MINUTE;
const STEADY_WITHIN = { flow: 0.05, height: 0.1 };

// Keeps 3.2 - 3.1 from counting as more than 0.1.
const exact = (value) => Math.round(value * 1e9) / 1e9;

/** The value nearest to `spanMs` before `time`, within 30 minutes and the later on a tie, or null. */
export function valueBefore(readings, time, spanMs = TREND_SPAN) {
  let nearest = null;
  let nearestGap = EARLIER_WITHIN;
  for (const { t, value } of readings) {
    const gap = Math.abs(t - (time - spanMs));
    if (value === null || gap > nearestGap) continue;
    nearest = value;
    nearestGap = gap;
  }
  return nearest;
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

export const NO_MOVEMENT = { trend: 'unknown', risingFast: false, risingSlowly: false };

const isCapped = ({ caveat }) => caveat === 'over' || caveat === 'under';

function heightMovement(height) {
  if (!height) return NO_MOVEMENT;
  const trend = trendBetween('height', height.earlier, height.value);
  // A sensor at its limit reads the same while the river goes on.
  if (trend === 'steady' && isCapped(height)) return NO_MOVEMENT;
  return { trend, risingFast: isFastRise('height', height.earlier, height.value), risingSlowly: false };
}

/** `{trend, risingFast, risingSlowly}` from each quantity's `{earlier, value, caveat}`, which can be null. */
export function movementOf({ flow, height }, lead) {
  const byHeight = heightMovement(height);
  if (lead === 'height' || isCapped(flow)) return byHeight;
  const trend = trendBetween('flow', flow.earlier, flow.value);
  return {
    trend,
    risingFast: isFastRise('flow', flow.earlier, flow.value) || byHeight.risingFast,
    // A large river floods at under 5% in 3 hours.
    risingSlowly: trend === 'steady' && flow.value > flow.earlier && byHeight.trend === 'rising',
  };
}
