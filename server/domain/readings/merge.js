// How a fetch changes a series. Each function gives `{series, readings}`: the series as it now stands, and
// what takes the place of `stored`, the readings of the days that the fetch touches.
import { trendBetween } from '../../../rules/gauges/trend.js';
import { PARAMETERS } from '../../../rules/parameters.js';
import { KEPT_FOR, lastPossibleAt, LONGEST_USUAL_GAP, RECENT, TAIL } from './spans.js';

/** Two lists in time order as one. Where both have a time, the later fetch wins. */
function overlay(stored, fetched) {
  const merged = [];
  let next = 0;
  for (const reading of stored) {
    while (fetched[next]?.t < reading.t) merged.push(fetched[next++]);
    if (fetched[next]?.t !== reading.t) merged.push(reading);
  }
  return merged.concat(fetched.slice(next));
}

function latestAtOf(times, fetchedAt) {
  const possible = times.filter((time) => time <= lastPossibleAt(fetchedAt));
  return possible.length > 0 ? Math.max(...possible) : fetchedAt - TAIL;
}

/** A new rating looks like a sudden rise or fall until the readings before it have been read again. */
const isJump = ({ param }, before, reading) =>
  PARAMETERS[param].main && ['rising', 'falling'].includes(trendBetween(param, before.value, reading.value));

/**
 * Takes in the network's latest value, which is undefined where it gave none, or one from the future.
 * `unbroken` says that we have missed none of its latest values since the last.
 */
export function withLatest(series, stored, { reading, fetchedAt, network, unbroken }) {
  const { keptWhole, perRequest } = network;
  if (!reading) return { series: { ...series, listed: null, sweptAt: null }, readings: stored };

  const { t, value, qualifiers, provisional } = reading;
  const same = stored.find((one) => one.t === t);
  const before = stored.findLast((one) => one.t < t && one.t >= t - LONGEST_USUAL_GAP);
  const latestAt = latestAtOf([series.latestAt, t], fetchedAt);
  const wentBack = t < series.listed?.t;
  const isSurprise = !same && (!before || isJump(series, before, reading));
  // Where there are no sweeps, an unbroken run of latest values is as whole as a series is kept.
  const carriesOn = !keptWhole && (unbroken || before) && series.wholeTo >= series.latestAt;
  const isGapWorthReading = !same && !before && !(unbroken && perRequest.givesAll);
  const needsSweep = keptWhole ? wentBack || isSurprise : isGapWorthReading;
  return {
    readings: overlay(stored, [reading]),
    series: {
      ...series,
      listed: { t, value, qualifiers, provisional },
      latestAt,
      wholeTo: carriesOn ? latestAt : Math.min(series.wholeTo, latestAt),
      doubted: series.doubted || (keptWhole && same !== undefined && same.value !== value),
      sweptAt: needsSweep ? null : series.sweptAt,
    },
  };
}

/** The stored values that the fetch should have had, and has not. */
function missingFrom(series, stored, valueAt, { readings, span, fetchedAt, keptWhole }) {
  // Other networks may keep less of the past than we do.
  const from = keptWhole ? span.from : (readings[0]?.t ?? Infinity);
  const lastFetchedAt = Math.max(readings.at(-1)?.t ?? -Infinity, fetchedAt - TAIL);
  // Latest values can run ahead of the other readings, and so can a fetch that overtook this one.
  const isStillToCome = (t) => t > lastFetchedAt && (t <= series.listed?.t || series.sweptAt > fetchedAt);
  const isDue = (t) => t >= from && t <= span.to && t !== series.listed?.t && !isStillToCome(t);
  return new Set(stored.filter(({ t, value }) => value !== null && !valueAt.has(t) && isDue(t)));
}

/**
 * Takes in all of the network's readings in a span. A value that differs or is missing casts doubt on the whole
 * series. Missing values go only when the reading of the whole, which that doubt brings about, lacks them too.
 */
export function withSpan(series, stored, fetch) {
  const { readings: fetched, span, fetchedAt } = fetch;
  const reachesNow = span.to >= fetchedAt;
  const covers = (lastMs) => reachesNow && span.from <= Math.max(series.wholeFrom, fetchedAt - lastMs);

  const valueAt = new Map(fetched.map(({ t, value }) => [t, value]));
  const isRevised = stored.some(({ t, value }) => valueAt.has(t) && valueAt.get(t) !== value);
  const missing = missingFrom(series, stored, valueAt, fetch);
  const isBelieved = series.doubted && covers(KEPT_FOR);
  const readings = overlay(isBelieved ? stored.filter((reading) => !missing.has(reading)) : stored, fetched);

  const lostLatest = isBelieved && [...missing].some(({ t }) => t === series.latestAt);
  const newest = readings.findLast(({ t }) => t <= lastPossibleAt(fetchedAt));
  const latestAt = latestAtOf(
    [newest?.t, series.listed?.t, lostLatest ? undefined : series.latestAt],
    fetchedAt,
  );
  const joins = span.from <= Math.max(series.wholeTo, fetchedAt - KEPT_FOR) && span.to >= series.wholeFrom;
  const readTo = reachesNow ? latestAt : span.to;
  const wholeTo = Math.min(latestAt, joins ? Math.max(series.wholeTo, readTo) : series.wholeTo);
  return {
    readings,
    series: {
      ...series,
      latestAt,
      wholeFrom: Math.min(series.wholeFrom, wholeTo, joins ? span.from : Infinity),
      wholeTo,
      doubted: !isBelieved && (series.doubted || missing.size > 0 || (isRevised && !covers(KEPT_FOR))),
      sweptAt: reachesNow ? fetchedAt : series.sweptAt,
      checkedAt: covers(RECENT) ? fetchedAt : series.checkedAt,
      failedAt: null,
    },
  };
}
