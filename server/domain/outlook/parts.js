// From what the sources said to the parts of the answer.
import { currentFloodCategory, forecastAhead } from '../../../rules/outlook/forecast.js';
import { floorTo, HOUR, toIso } from '../../../rules/time.js';
import { hasValue } from '../../feeds/noaa/points.js';
import { toWireGauge } from '../gauges/wire.js';
import { sharesDatum } from './datum.js';
import { worthWatching } from './upstream.js';

// A "stage" further than this from the river is an elevation, or a flow in the wrong column.
const STAGES_WITHIN_FT = 100;

function toForecast(forecast, withHeights, now) {
  if (!forecast) return null;
  const usable = forecast.points.map((point) => (withHeights ? point : { ...point, height: null }));
  const ahead = forecastAhead({ ...forecast, points: usable.filter(hasValue) }, now);
  if (!ahead) return null;
  const points = ahead.points.map((point) => ({ ...point, t: toIso(point.t) }));
  return { issuedAt: toIso(ahead.issuedAt), points };
}

function toFloodStages({ floodStages, observed }, gauge) {
  const height = observed?.height ?? gauge.latestHeightFt;
  if (!floodStages || height === null) return null;
  const isPlausible = (feet) => feet === null || Math.abs(feet - height) <= STAGES_WITHIN_FT;
  return Object.values(floodStages).every(isPlausible) ? floodStages : null;
}

function toFloodCategory(observed, now) {
  const judged = { floodCategory: observed?.floodCategory ?? null, floodCategoryAt: observed?.t };
  const floodCategory = currentFloodCategory(judged, now);
  return { floodCategory, floodCategoryAt: floodCategory && toIso(observed.t) };
}

async function toUpstream(gauges, gauge, siteIds, now) {
  const { bySiteId } = await gauges.snapshot();
  const candidates = siteIds.flatMap((siteId) => bySiteId.get(siteId) ?? []);
  return worthWatching(gauge, candidates, now).map(toWireGauge);
}

/** `found` has `{answer, fetchedAt}` from each source. */
export async function toParts(context, gauge, found) {
  const { station, forecast, rain, upstream } = found;
  const now = context.now();
  const withHeights = station.answer !== null && (await sharesDatum(context, gauge, station.answer.observed));
  return {
    forecast: toForecast(forecast.answer, withHeights, now),
    floodStages: withHeights ? toFloodStages(station.answer, gauge) : null,
    ...toFloodCategory(station.answer?.observed, now),
    rain: rain.answer && { ...rain.answer, at: toIso(floorTo(rain.fetchedAt, HOUR)) },
    upstream: upstream.answer && (await toUpstream(context.gauges, gauge, upstream.answer, now)),
  };
}
