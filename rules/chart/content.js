// What belongs on a gauge's chart, before it has a size. Values are in cfs, feet and °C.
import { latestOf } from '../gauges/latest.js';
import { DAY } from '../time.js';
import { endOfSeries, readingsOf } from './readings.js';

export const SPANS_IN_DAYS = [2, 7, 14];
const PARAMS = ['flow', 'height', 'temperature'];

export const PARAM_WORDS = { flow: 'Flow', height: 'Gage height', temperature: 'Water temperature' };

/** What the gauge has a chart of. `series` is null until it has loaded. */
export const chartedParams = (gauge, series) =>
  PARAMS.filter((param) => latestOf(gauge, param) || series?.[param].some((value) => value !== null));

/** Each day's percentiles with its `from` and `to`, cut to the chart's own. */
function normalsWithin(normals, from, to) {
  return normals
    .map(({ start, ...percentiles }, day) => ({
      ...percentiles,
      from: Math.max(start, from),
      to: Math.min(normals[day + 1]?.start ?? start + DAY, to),
    }))
    .filter((day) => day.from < day.to);
}

/**
 * The last `days` of `param`, and as many again of the `forecast` readings at most. The days are counted back
 * from where the data ends, so that a saved chart is still whole long after its download.
 */
export function chartContent({ gauge, series, param, days, now, ...context }) {
  const { normals = [], range = null, forecast = [], stages = [] } = context;
  const readings = readingsOf(series, param, gauge);
  const end = Math.max(endOfSeries(series), readings.at(-1)?.t ?? -Infinity);
  const isAhead = ({ t }) => t > Math.max(now, end) && t <= now + days * DAY;
  const ahead = param === 'temperature' ? [] : forecast.filter(isAhead);
  const from = end - days * DAY;
  const to = ahead.at(-1)?.t ?? end;
  return {
    param,
    days,
    from,
    to,
    now,
    readings: readings.filter(({ t }) => t >= from),
    forecast: ahead,
    normals: param === 'flow' ? normalsWithin(normals, from, to) : [],
    range: range?.param === param ? range : null,
    stages: param === 'height' ? stages : [],
  };
}

/** `{usual, median}` of the last measured day. `usual` is the 25th to 75th percentile, as a range. */
export function latestNormals({ normals, now }) {
  const { p25 = null, p50 = null, p75 = null } = normals.findLast(({ from }) => from <= now) ?? {};
  return { usual: p25 === null || p75 === null ? null : { param: 'flow', low: p25, high: p75 }, median: p50 };
}
