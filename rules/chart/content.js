// What belongs on a gauge's chart, before it has a size. Values are in each parameter's own unit.
import { headlineOf } from '../gauges/condition.js';
import { latestOf } from '../gauges/latest.js';
import { TROUT_SUFFER_FROM_C } from '../gauges/water.js';
import { isFlood, stageOf } from '../outlook/course.js';
import { forecastReadings } from '../outlook/forecast.js';
import { floodLevels } from '../outlook/words.js';
import { PARAMETERS, PARAMS, perParam } from '../parameters.js';
import { DAY } from '../time.js';
import { endOfSeries, readingsOf } from './readings.js';

export const SPANS_IN_DAYS = [2, 7, 14, 30];

export const PARAM_WORDS = { ...perParam((param) => PARAMETERS[param].name), height: 'Gage height' };

/** What the gauge has a chart of. `series` is null until it has loaded. */
export const chartedParams = (gauge, series) =>
  PARAMS.filter((param) => latestOf(gauge, param) || series?.[param].some((value) => value !== null));

/** The chart to show until the user picks one: the height in a flood or with no flow, else that of their range or the big number. */
export function firstParam({ gauge, outlook, range }) {
  const heights = [gauge.latestHeightFt, ...(outlook?.forecast?.points.map(({ height }) => height) ?? [])];
  const floods = Boolean(outlook) && heights.some((height) => isFlood(stageOf({ height }, outlook)));
  return floods || gauge.lead === 'height' ? 'height' : (range?.param ?? headlineOf(gauge)?.param);
}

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
 * The last `days` of `param`, and as many again of the `outlook`'s forecast at most. The days are counted back
 * from where the data ends, so that a saved chart is still whole long after its download. `forecastLine` sets
 * out from NOAA's own reading, since a line from the gauge's could draw a rise or fall that nobody forecast.
 */
export function chartContent({ gauge, series, param, days, now, ...context }) {
  const { normals = [], range = null, outlook = null, estimate = null } = context;
  const readings = readingsOf(series, param, gauge);
  const end = Math.max(endOfSeries(series), readings.at(-1)?.t ?? -Infinity);
  const isAhead = ({ t }) => t > Math.max(now, end) && t <= now + days * DAY;
  const forecast = PARAMETERS[param].main && outlook?.forecast;
  const ahead = forecast ? forecastReadings(forecast, param).filter(isAhead) : [];
  const from = end - days * DAY;
  const start =
    ahead.length > 0 && forecast.start?.t >= from
      ? forecastReadings({ points: [forecast.start] }, param)
      : [];
  const ifDry = param === 'flow' && estimate ? estimate.days.filter(({ at }) => isAhead({ t: at })) : [];
  const to = ahead.at(-1)?.t ?? ifDry.at(-1)?.at ?? end;
  return {
    param,
    days,
    from,
    to,
    now,
    readings: readings.filter(({ t }) => t >= from),
    forecast: ahead,
    forecastLine: [...start, ...ahead],
    estimate: ifDry,
    troutLine: param === 'temperature' ? TROUT_SUFFER_FROM_C : null,
    normals: param === 'flow' ? normalsWithin(normals, from, to) : [],
    range: range?.param === param ? range : null,
    stages: floodLevels(outlook, param),
  };
}

/** `{usual, median}` of the last measured day. `usual` is the 25th to 75th percentile, as a range. */
export function latestNormals({ normals, now }) {
  const { p25 = null, p50 = null, p75 = null } = normals.findLast(({ from }) => from <= now) ?? {};
  return { usual: p25 === null || p75 === null ? null : { param: 'flow', low: p25, high: p75 }, median: p50 };
}
