// From what is stored of NOAA's station to its parts of an outlook.
import { forecastAhead } from '../../../rules/outlook/forecast.js';
import { FLOOD_STAGES } from '../../../rules/outlook/schemas.js';
import { HOUR, MINUTE, toIso } from '../../../rules/time.js';
import { hasValue } from '../../feeds/noaa/points.js';
import { isFresh } from '../../lib/freshness.js';
import { showsFlood } from './statuses.js';

// A "stage" further than this from the river is an elevation, or a flow in the wrong column.
const STAGES_WITHIN_FT = 100;
// Lists come every 15 minutes, so by now two have failed.
const LIST_LATE_AFTER = 40 * MINUTE;
// Thousands of forecasts change at once, and those far from flood can wait this long for their turn.
const FORECAST_LATE_AFTER = 2 * HOUR;

/** `{floodStages, floodFlows}`. Stages are given only where they can be compared with the gauge's height. */
function toFloodLevels(levels, { gauge, observed, sharesDatum }) {
  const { floodStages = null, floodFlows = null } = levels ?? {};
  const height = observed?.height ?? gauge.latestHeightFt;
  const isPlausible = (feet) => feet === null || Math.abs(feet - height) <= STAGES_WITHIN_FT;
  const isUsable =
    sharesDatum && floodStages && height !== null && Object.values(floodStages).every(isPlausible);
  return { floodStages: isUsable ? floodStages : null, floodFlows };
}

/**
 * Until a new forecast is fetched, the old one takes in the list's new peak, if that is above all of its own. Many
 * stations have a forecast only in a flood, and there the peak stands alone.
 */
function withListedCrest(stored, status, now) {
  const forecast = forecastAhead(stored?.value, now);
  if (!status?.crest || stored?.tag === status.crest) return forecast;
  const peak = JSON.parse(status.crest);
  const willFlood = FLOOD_STAGES.indexOf(status.crestCategory) >= FLOOD_STAGES.indexOf('minor');
  if (!forecast) return willFlood ? { issuedAt: status.crestAt, points: [peak] } : null;
  const param = peak.height === null ? 'flow' : 'height';
  const isHigher = forecast.points.every((point) => point.t < status.fetchedAt || point[param] < peak[param]);
  if (!isHigher) return forecast;
  // What the old forecast says of the time after the peak no longer holds.
  return { ...forecast, points: [...forecast.points.filter(({ t }) => t < peak.t), peak] };
}

function toForecast(forecast, { observed, sharesDatum }, now) {
  if (!forecast) return null;
  const usable = (points) =>
    points.map((point) => (sharesDatum ? point : { ...point, height: null })).filter(hasValue);
  const toWire = ({ t, flow, height }) => ({ t: toIso(t), flow, height });

  const ahead = forecastAhead({ ...forecast, points: usable(forecast.points) }, now);
  if (!ahead) return null;
  return {
    issuedAt: toIso(ahead.issuedAt),
    observed: usable(observed ? [observed] : []).map(toWire)[0] ?? null,
    points: ahead.points.map(toWire),
  };
}

function toCategory(status, now) {
  const isPast = status !== null && !status.current && showsFlood(status, now);
  return {
    floodCategory: status?.current ? status.category : null,
    floodCategoryAt: status?.current ? toIso(status.categoryAt) : null,
    lastFlood: isPast ? { category: status.category, at: toIso(status.categoryAt) } : null,
  };
}

/** A forecast that is left to the job must not read as there being none. */
function forecastState({ state, stored }, { crest, crestAt }, now) {
  if (state !== 'stale' || stored?.tag === crest) return state;
  if (!isFresh(crestAt, FORECAST_LATE_AFTER, now)) return 'failed';
  return forecastAhead(stored?.value, now) ? state : 'pending';
}

function toStates({ gauge, status, forecast, levels, isStarting }, now) {
  if (gauge.lids.length === 0) return {};
  if (status === null) {
    const state = isStarting ? 'pending' : 'failed';
    return { forecast: state, floodStages: state, floodCategory: state };
  }
  const isListLate = !isFresh(status.fetchedAt, LIST_LATE_AFTER, now);
  return {
    forecast: isListLate ? 'failed' : forecastState(forecast, status, now),
    floodStages: levels.state,
    floodCategory: isListLate ? 'failed' : 'fresh',
  };
}

/** `forecast` and `levels` are as a read-through gives them. */
export function toNoaaParts(found, now) {
  const { gauge, status, forecast, levels, sharesDatum } = found;
  const station = { gauge, observed: status?.observed, sharesDatum };
  return {
    parts: {
      forecast: toForecast(withListedCrest(forecast.stored, status, now), station, now),
      ...toFloodLevels(levels.stored?.value, station),
      ...toCategory(status, now),
    },
    states: toStates(found, now),
  };
}
