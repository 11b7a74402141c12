// What NOAA's forecast and flood category may still claim. The server and the phone both judge it.
import { STALE_AFTER } from '../gauges/condition.js';
import { DAY } from '../time.js';

// Most forecasts are issued daily, so one of this age has been left to lapse.
const FORECAST_LAPSES_AFTER = 2 * DAY;

/** The forecast with only its points after `now`, or null if it has none left or has lapsed. */
export function forecastAhead(forecast, now) {
  if (!forecast || now - forecast.issuedAt > FORECAST_LAPSES_AFTER) return null;
  const points = forecast.points.filter(({ t }) => t > now);
  return points.length > 0 ? { ...forecast, points } : null;
}

/** The forecast's flows or heights, as readings. */
export const forecastReadings = ({ points }, param) =>
  points.filter((point) => point[param] !== null).map((point) => ({ t: point.t, value: point[param] }));

/**
 * The highest point still ahead, the earliest on a tie, as `{t, flow, height, isFirst, isLast}`, or null.
 * At the first point the river may already be falling, and at the last it is still rising.
 */
export function crestAhead(forecast, now) {
  const points = forecastAhead(forecast, now)?.points;
  if (!points) return null;
  // NOAA has no flow for a stage beyond its rating, and that is just when the crest matters.
  const count = (param) => forecastReadings({ points }, param).length;
  const param = count('flow') >= count('height') ? 'flow' : 'height';
  const levelOf = (point) => point[param] ?? -Infinity;
  const crest = points.reduce((highest, point) => (levelOf(point) > levelOf(highest) ? point : highest));
  return { ...crest, isFirst: crest === points[0], isLast: crest === points.at(-1) };
}

/** An outlook's flood category, or null once the reading behind it is stale. */
export const currentFloodCategory = ({ floodCategory, floodCategoryAt }, now) =>
  floodCategory !== null && now - floodCategoryAt <= STALE_AFTER ? floodCategory : null;
