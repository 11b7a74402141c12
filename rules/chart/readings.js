// What a chart draws: readings, `{t, value}`, in time order, with the missing ones left out.
import { latestOf } from '../gauges/latest.js';
import { MINUTE, QUARTER_HOUR } from '../time.js';

export const JOIN_WITHIN = 75 * MINUTE;

const slotTime = (series, slot) => series.start + slot * series.stepMinutes * MINUTE;

export const endOfSeries = (series) => slotTime(series, series.flow.length - 1);

/** A series' readings of `param`. The gauge's latest is added when newer, so the line ends at the big number. */
export function readingsOf(series, param, gauge) {
  const readings = [];
  series[param].forEach((value, slot) => {
    if (value !== null) readings.push({ t: slotTime(series, slot), value });
  });
  const latest = latestOf(gauge, param);
  const coveredUntil = (readings.at(-1)?.t ?? -Infinity) + QUARTER_HOUR / 2;
  const wasWithdrawn = series.fetchedAt > gauge.fetchedAt;
  if (latest && latest.t > coveredUntil && !wasWithdrawn) readings.push(latest);
  return readings;
}

/** The runs of readings that one line may join. */
export function splitAtGaps(readings) {
  const runs = [];
  readings.forEach((reading, index) => {
    if (index === 0 || reading.t - readings[index - 1].t > JOIN_WITHIN) runs.push([]);
    runs.at(-1).push(reading);
  });
  return runs;
}

/** The lowest and the highest of some readings, the earlier on a tie. */
export function extremesOf(readings) {
  let [lowest] = readings;
  let highest = lowest;
  for (const reading of readings) {
    if (reading.value < lowest.value) lowest = reading;
    if (reading.value > highest.value) highest = reading;
  }
  return { lowest, highest };
}
