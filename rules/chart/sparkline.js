import { scaleLinear } from 'd3-scale';
import { DAY } from '../time.js';
import { traceReadings, traceRuns } from './lines.js';
import { extremesOf } from './readings.js';

const BEHIND = 2 * DAY;
const AHEAD = 3 * DAY;
const INSET = 3;
const THINNEST_BAND = 3;
// With no axis to read, a river that hardly moved must look level.
const LEAST_SPREAD = { flow: (cfs) => Math.max(Math.abs(cfs) / 4, 1), height: () => 0.5 };

/** A range that is out of sight is a strip along that edge: stretching to reach it would flatten a rise. */
function bandOf({ low, high }, y, height) {
  const top = Math.min(Math.max(high === null ? 0 : y(high), 0), height - THINNEST_BAND);
  const bottom = Math.min(low === null ? height : y(low), height);
  return { y: top, height: Math.max(bottom - top, THINNEST_BAND) };
}

/**
 * Two days of `readings` and three of `forecast` as small lines, or null with nothing to draw. `band` places the
 * user's `range`, and `day` the span `daylight`; either can be null.
 */
export function layOutSparkline({ readings, forecast = [], range, daylight, param, now }, { width, height }) {
  const recent = readings.filter(({ t }) => t >= now - BEHIND);
  const end = Math.max(now + AHEAD, daylight?.to ?? 0);
  const ahead = forecast.filter(({ t }) => t >= now - BEHIND && t <= end);
  if (recent.length < 2 && ahead.length < 2) return null;
  const { lowest, highest } = extremesOf([...recent, ...ahead]);
  const middle = (lowest.value + highest.value) / 2;
  const spread = Math.max(highest.value - lowest.value, LEAST_SPREAD[param](middle));
  const x = scaleLinear([now - BEHIND, end], [1, width - 1]);
  const y = scaleLinear([middle - spread / 2, middle + spread / 2], [height - INSET, INSET]);
  const last = recent.at(-1);
  return {
    measured: traceReadings(recent, { x, y, floor: height }),
    forecast: ahead.length > 1 ? traceRuns([ahead], { x, y, floor: height }) : null,
    last: last ? { x: x(last.t), y: y(last.value) } : null,
    band: range?.param === param ? bandOf(range, y, height) : null,
    day: daylight ? { x: x(daylight.from), width: x(daylight.to) - x(daylight.from) } : null,
  };
}
