// What a chart draws: readings, `{t, value}`, in time order, with the missing ones left out.
import { latestOf } from '../gauges/latest.js';
import { MINUTE, QUARTER_HOUR } from '../time.js';

export const JOIN_WITHIN = 75 * MINUTE;
const SLOT_REACH = QUARTER_HOUR / 2;

const slotTime = (series, slot) => series.start + slot * series.stepMinutes * MINUTE;

export const endOfSeries = (series) => slotTime(series, series.flow.length - 1);

/** A series' readings of `param`. Unless it has a newer one, they end with the gauge's latest, at its true time. */
export function readingsOf(series, param, gauge) {
  const readings = [];
  series[param].forEach((value, slot) => {
    if (value !== null) readings.push({ t: slotTime(series, slot), value });
  });
  const latest = latestOf(gauge, param);
  const last = readings.at(-1) ?? { t: -Infinity };
  if (!latest || latest.t < last.t - SLOT_REACH) return readings;

  const hasSlot = latest.t <= last.t + SLOT_REACH;
  const wasWithdrawn =
    !hasSlot && latest.t <= endOfSeries(series) + SLOT_REACH && series.fetchedAt > gauge.fetchedAt;
  if (wasWithdrawn) return readings;
  if (hasSlot && (latest.t <= last.t || latest.value === last.value)) readings.pop();
  readings.push(latest);
  return readings;
}

/** The runs of readings that one line may join. */
export function splitAtGaps(readings, joinWithin = JOIN_WITHIN) {
  const runs = [];
  readings.forEach((reading, index) => {
    if (index === 0 || reading.t - readings[index - 1].t > joinWithin) runs.push([]);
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
