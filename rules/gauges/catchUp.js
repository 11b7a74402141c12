import { readingsOf } from '../chart/readings.js';
import { QUARTER_HOUR } from '../time.js';
import { headlineOf } from './condition.js';
import { latestOf } from './latest.js';
import { describeReadings, summarize } from './readings.js';

/**
 * A chart is fetched on demand, so it can hold a reading that the gauge does not have yet. This gives the gauge
 * as of that reading, so that the big number is never behind the end of the line.
 */
export function catchUpWithSeries(gauge, series) {
  const headline = gauge && headlineOf(gauge);
  if (!headline || !series || series.fetchedAt <= gauge.fetchedAt) return gauge;
  // A chart does not say why a value is missing, so it cannot replace such a reason.
  if (gauge.status !== null && gauge.status !== 'unconfirmed') return gauge;

  function summaryOf(param) {
    const latest = latestOf(gauge, param);
    if (!latest) return null;
    // A slot's time is its reading's, rounded to a quarter-hour.
    const others = readingsOf(series, param, gauge).filter(
      ({ t }) => Math.abs(t - latest.t) > QUARTER_HOUR / 2,
    );
    const readings = [...others, latest].sort((a, b) => a.t - b.t);
    return summarize(
      param,
      readings.map((reading) => ({ ...reading, status: null })),
    );
  }

  const summaries = { flow: summaryOf('flow'), height: summaryOf('height') };
  if (summaries[headline.param].t === gauge.latestAt) return gauge;
  return { ...gauge, ...describeReadings(summaries, gauge.medianCfsToday, series.fetchedAt) };
}
