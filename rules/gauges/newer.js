import memoizeOne from 'memoize-one';
import { catchUpWithSeries } from './catchUp.js';
import { findGauge, withNewer } from './gaugeList.js';

const readAt = ({ latestAt, heightAt }) => Math.max(latestAt ?? 0, heightAt ?? 0);

/**
 * Of two copies of a gauge, either of which can be null, the one with the newer reading. Alerts and flood
 * categories change between readings, so a tie goes to the later fetch, and then to the first copy.
 */
export function newerReading(first, second) {
  if (!first || !second) return first ?? second ?? null;
  const secondLeads = readAt(second) - readAt(first) || (second.fetchedAt ?? 0) - (first.fetchedAt ?? 0);
  return secondLeads > 0 ? second : first;
}

// These can differ between copies of one reading, since the national columns are rounded.
const IGNORED_FIELDS = ['fetchedAt', 'lat', 'lon', 'drainageSqMi', 'medianCfsToday'];

const looksTheSame = (gauge, other) =>
  other !== null &&
  Object.keys(gauge).every((field) => gauge[field] === other[field] || IGNORED_FIELDS.includes(field));

// A new list redraws the map, so one is made only when a reading really differs.
const mergedList = memoizeOne(
  withNewer,
  ([list, newer], [lastList, lastNewer]) =>
    list === lastList &&
    newer.length === lastNewer.length &&
    newer.every((gauge, index) => looksTheSame(gauge, lastNewer[index])),
);

/** `gauges` with those of `ownReadings`, `{gauge, series}` by site id, that are ahead of it. */
export const withOwnReadings = memoizeOne((gauges, ownReadings) => {
  const newer = Object.entries(ownReadings).flatMap(([siteId, { gauge, series }]) => {
    const listed = findGauge(gauges, siteId);
    const fetched = newerReading(gauge, listed);
    const newest = series ? catchUpWithSeries(fetched, series) : fetched;
    return newest && !looksTheSame(newest, listed) ? [newest] : [];
  });
  return newer.length > 0 ? mergedList(gauges, newer) : gauges;
});
