import { scaleLinear } from 'd3-scale';
import { DAY } from '../time.js';
import { traceReadings } from './lines.js';
import { extremesOf } from './readings.js';

const SPAN = 2 * DAY;
const INSET = 4;
// With no axis to read, a river that hardly moved must look level.
const LEAST_SPREAD = { flow: (cfs) => Math.max(Math.abs(cfs) / 4, 1), height: () => 0.5 };

/** The two days up to `now` as a small line with its `last` point, or null with nothing to draw. */
export function layOutSparkline({ readings, param, now }, { width, height }) {
  const recent = readings.filter(({ t }) => t >= now - SPAN);
  if (recent.length < 2) return null;
  const { lowest, highest } = extremesOf(recent);
  const middle = (lowest.value + highest.value) / 2;
  const spread = Math.max(highest.value - lowest.value, LEAST_SPREAD[param](middle));
  const last = recent.at(-1);
  const x = scaleLinear([now - SPAN, Math.max(now, last.t)], [1, width - INSET]);
  const y = scaleLinear([middle - spread / 2, middle + spread / 2], [height - INSET, INSET]);
  return { ...traceReadings(recent, { x, y, floor: height }), last: { x: x(last.t), y: y(last.value) } };
}
