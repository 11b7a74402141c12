import { HOUR } from '../time.js';
import { measureParts } from '../units.js';
import { valueBefore } from './trend.js';

const SPANS_IN_HOURS = [3, 24];

/** `[{hours, change}]` up to the `latest` reading, for each span with a reading at its start. */
export function paceOf(readings, latest) {
  return SPANS_IN_HOURS.flatMap((hours) => {
    const earlier = valueBefore(readings, latest.t, hours * HOUR);
    return earlier === null ? [] : [{ hours, change: latest.value - earlier }];
  });
}

/** "+1,200 cfs", "−0.35 ft" or "No change". */
export function formatChange(param, change, units) {
  const { number, unit } = measureParts(param, Math.abs(change), units);
  if (Number(number) === 0) return 'No change';
  return `${change > 0 ? '+' : '−'}${number} ${unit}`;
}
