import { HOUR } from '../time.js';
import { formatMeasure, measureParts, MEASURES } from '../units.js';
import { trustedReadings } from './glitches.js';
import { valueBefore } from './trend.js';

const SPANS_IN_HOURS = [3, 24];

/** `[{hours, change, t}]` up to the `latest` reading, at `t`, for each span with a reading at its start. */
export function paceOf(readings, latest) {
  return SPANS_IN_HOURS.flatMap((hours) => {
    const earlier = valueBefore(readings, latest.t, hours * HOUR);
    if (earlier === null) return [];
    return [{ hours, change: Number((latest.value - earlier).toFixed(6)), t: latest.t }];
  });
}

/** The `paceOf` each quantity in `{flow: Reading[], height: Reading[], ...}`, up to its last trusted reading. */
export function changesOf(readingsByParam) {
  const trusted = { ...readingsByParam, ...trustedReadings(readingsByParam) };
  const changesIn = (readings) => {
    const latest = readings.at(-1);
    return latest && latest.value !== null ? paceOf(readings, latest) : [];
  };
  return Object.fromEntries(Object.entries(trusted).map(([param, readings]) => [param, changesIn(readings)]));
}

/** "+1,200 cfs", "−0.35 ft" or "No change". */
export function formatChange(param, change, units) {
  const { toShown, fromShown } = MEASURES[param];
  // A change of 1°C is one of 1.8°F, though a temperature of 1°C is not.
  const size = fromShown(Math.abs(toShown(change, units) - toShown(0, units)), units);
  if (Number(measureParts(param, size, units).number) === 0) return 'No change';
  return (change > 0 ? '+' : '−') + formatMeasure(param, size, units);
}
