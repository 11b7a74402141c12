import { readingsOf } from '../chart/readings.js';
import { MAIN_PARAMS, perParam } from '../parameters.js';
import { headlineOf, readAtOf } from './condition.js';
import { latestOf } from './latest.js';
import { describeReadings, summarizeSite, SUMMARY_SPAN } from './readings.js';

/**
 * A chart can hold a reading that the phone's copy of the gauge does not have yet. This gives the gauge as of
 * that reading, so that the big number is never behind the end of the line.
 */
export function catchUpWithSeries(gauge, series) {
  const headline = gauge && headlineOf(gauge);
  if (!headline || !series || series.fetchedAt <= gauge.fetchedAt) return gauge;
  // A chart holds bare numbers, so it cannot replace a caveat or the reason that a value is missing.
  const isPlain = !gauge.caveat && !gauge.otherCaveat && (gauge.status ?? 'unconfirmed') === 'unconfirmed';
  if (!isPlain) return gauge;

  const since = readAtOf(gauge) - SUMMARY_SPAN;
  function recentOf(param) {
    const latest = latestOf(gauge, param);
    if (!latest) return [];
    const recent = readingsOf(series, param, gauge).filter(({ t }) => t >= since);
    return recent.length > 0 ? recent : [latest];
  }

  const summaries = summarizeSite(perParam(recentOf, MAIN_PARAMS));
  if (summaries[headline.param].t <= readAtOf(gauge)) return gauge;
  return { ...gauge, ...describeReadings(summaries, gauge.medianCfsToday, series.fetchedAt) };
}
