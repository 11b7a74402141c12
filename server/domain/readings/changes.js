// What a fetch changes in the store, for many series at once.
import { PARAMETERS } from '../../../rules/parameters.js';
import { dayOf, haveSameQualifiers, packDays, unpackReadings } from '../../db/readings.js';
import { groupBy } from '../../lib/batches.js';
import { threadedInBulk } from '../../lib/threads.js';
import { withLatest, withSpan } from './merge.js';

export const isSameReading = (a, b) =>
  a.t === b.t &&
  a.value === b.value &&
  a.provisional === b.provisional &&
  haveSameQualifiers(a.qualifiers, b.qualifiers);

const byDay = (readings) => groupBy(readings, ({ t }) => dayOf(t));

function changedDays(key, stored, merged) {
  const [before, after] = [byDay(stored), byDay(merged)];
  const isSame = (a = [], b) =>
    a.length === b.length && a.every((reading, at) => isSameReading(reading, b[at]));
  return [...new Set([...before.keys(), ...after.keys()])]
    .map((day) => ({ key, day, readings: after.get(day) ?? [] }))
    .filter(({ day, readings }) => !isSame(before.get(day), readings));
}

function hasNewLatest({ series: before, stored }, { series, readings }) {
  const valueIn = (list) => list.findLast(({ t }) => t === series.latestAt)?.value;
  const isNew = before.version === 0 || before.latestAt !== series.latestAt;
  return PARAMETERS[series.param].main && (isNew || valueIn(stored) !== valueIn(readings));
}

const hasValuesIn = ({ from, to }, series, stored) =>
  series.listed?.t >= from && stored.some(({ t, value }) => value !== null && t >= from && t <= to);

/**
 * Merges `entries`, `[{series, packed, fetched}]`. Gives the `days` and `series` to save, as JSON text, and the count of
 * `sitesWithNews`. Of the series that are `known` to have values in the span, so many were `answered`.
 */
export const changesFrom = threadedInBulk(
  import.meta.url,
  function changesFrom({ entries, span, fetchedAt, network, unbroken }) {
    const [days, merged, sitesWithNews, known] = [[], [], new Set(), []];
    for (const { series, packed, fetched } of entries) {
      const stored = unpackReadings(packed);
      if (span && hasValuesIn(span, series, stored)) known.push(fetched.length > 0);
      const after = span
        ? withSpan(series, stored, { readings: fetched, span, fetchedAt, keptWhole: network.keptWhole })
        : withLatest(series, stored, { reading: fetched[0], fetchedAt, network, unbroken });
      const changed = changedDays(series.key, stored, after.readings);
      const hasChanged = changed.length > 0 || after.series.latestAt !== series.latestAt;
      days.push(...changed);
      merged.push({ ...after.series, version: series.version + Number(hasChanged) });
      if (hasChanged && hasNewLatest({ series, stored }, after)) sitesWithNews.add(series.siteId);
    }
    return {
      days: packDays(days),
      series: JSON.stringify(merged),
      sitesWithNews: sitesWithNews.size,
      known: known.length,
      answered: known.filter(Boolean).length,
    };
  },
);
