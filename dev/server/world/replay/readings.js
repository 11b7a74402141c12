import { number, orBlank, utcTime } from './fields.js';
import { readTable } from './table.js';

const PARAM_BY_CODE = new Map([
  ['00060', 'flow'],
  ['00065', 'height'],
  ['00010', 'temperature'],
]);

function parameter(text) {
  const param = PARAM_BY_CODE.get(text.padStart(5, '0'));
  if (!param) throw new Error('Expected 00060 (cfs), 00065 (ft) or 00010 (°C).');
  return param;
}

/** One site's readings of one parameter in time order, at 16 bytes each. NaN stands for no value. */
class Series {
  times = [];
  values = [];
  estimatedTimes = new Set();

  /** How many readings are at or before `time`. */
  countUpTo(time) {
    let [low, high] = [0, this.times.length];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.times[middle] <= time) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** A later row for the same time replaces the earlier, as a revision does. */
  add(time, value, isEstimated) {
    if (isEstimated) this.estimatedTimes.add(time);
    else this.estimatedTimes.delete(time);
    if (time <= this.times.at(-1)) {
      const at = this.countUpTo(time - 1);
      const replaced = this.times[at] === time ? 1 : 0;
      this.times.splice(at, replaced, time);
      this.values.splice(at, replaced, value);
    } else {
      this.times.push(time);
      this.values.push(value);
    }
  }

  /** Reading `index`, moved later by `shiftMs`. */
  reading(index, shiftMs) {
    const t = this.times[index] + shiftMs;
    const value = this.values[index];
    if (Number.isNaN(value)) return { t, value: null, qualifier: 'UNAVAIL' };
    return { t, value, qualifier: this.estimatedTimes.has(this.times[index]) ? 'ESTIMATED' : null };
  }
}

/** A Map from each wanted site that has readings by `until` to its `{flow, height, temperature}` series. */
export async function loadReadings(path, { listedSite, wantedIds, until }) {
  // Millions of rows share a few thousand times.
  const timeByText = new Map();
  const time = (text) => timeByText.get(text) ?? timeByText.set(text, utcTime(text)).get(text);
  const fields = { site_no: listedSite, parameter, time, value: orBlank(number), qualifier: String };

  const seriesBySite = new Map();
  await readTable(path, { fields, optional: ['qualifier'], wantedIds }, (row) => {
    if (row.time > until) return;
    if (!seriesBySite.has(row.site_no)) seriesBySite.set(row.site_no, {});
    const series = (seriesBySite.get(row.site_no)[row.parameter] ??= new Series());
    series.add(row.time, row.value ?? NaN, row.qualifier?.endsWith(':e'));
  });
  return seriesBySite;
}
