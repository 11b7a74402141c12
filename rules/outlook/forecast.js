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

/** An outlook's flood category, or null once the reading behind it is stale. */
export const currentFloodCategory = ({ floodCategory, floodCategoryAt }, now) =>
  floodCategory !== null && now - floodCategoryAt <= STALE_AFTER ? floodCategory : null;
