import { displayName } from '../gauges/names/index.js';
import { surelyExpiredAt } from '../reports/expiry.js';
import { formatMoment } from '../timeText.js';
import { formatAirTemperature, formatMeasure, formatNumber } from '../units.js';

const SHARING_WORDS = {
  private: 'private report',
  waiting: 'waiting to be shared',
  shared: 'shared report',
  notShared: 'not shared',
  unconfirmed: 'may have been shared',
};

/** "1 entry" or "1,200 entries". */
export const countOf = (count, one, many = `${one}s`) => `${formatNumber(count)} ${count === 1 ? one : many}`;

export const countOfEntries = (count) => countOf(count, 'entry', 'entries');

/** "a", "a and b" or "a, b and c". */
export const listed = (parts) => [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');

/** "visit", "shared report" and so on. With `now`, a report that may still be public says until when. */
export function kindWords({ kind, sharing, at }, now = Infinity) {
  if (kind !== 'report') return 'visit';
  const mayBePublic = sharing === 'unconfirmed' && now < surelyExpiredAt(at);
  return mayBePublic
    ? `may be public until ${formatMoment(surelyExpiredAt(at), now)}`
    : SHARING_WORDS[sharing];
}

/** `{river, place}`. Without a gauge, the name is a river's and is shown as it stands. */
export function titleOf({ siteId, gaugeName }) {
  if (siteId === null) return { river: gaugeName || 'On the water', place: '' };
  return gaugeName ? displayName(gaugeName) : { river: `Gauge ${siteId}`, place: '' };
}

/** A snapshot's numbers as `{param, value}`, flow first. */
export const measuresOf = ({ cfs, heightFt }) =>
  [
    { param: 'flow', value: cfs },
    { param: 'height', value: heightFt },
  ].filter(({ value }) => value !== null);

/** A snapshot's main number, such as "1,200 cfs" or "1,200 cfs (daily mean)", or null. */
export function formatSnapshot(snapshot, units) {
  const [main] = measuresOf(snapshot);
  return main
    ? formatMeasure(main.param, main.value, units) + (snapshot.cfsIsDailyMean ? ' (daily mean)' : '')
    : null;
}

/** A snapshot's temperature and turbidity, as far as it has them: ["54°F", "3.1 FNU"]. */
export const waterWords = ({ waterTempC, turbidityFnu }, units) =>
  [
    waterTempC !== null && formatAirTemperature(waterTempC, units),
    turbidityFnu !== null && formatMeasure('turbidity', turbidityFnu, units),
  ].filter(Boolean);

/** What a list says in place of the reading that an entry at a gauge lacks, or null. */
export function missingReadingWords(entry) {
  if (entry.siteId === null || measuresOf(entry).length > 0) return null;
  return entry.snapshotFinal ? 'No reading' : 'Flow to come';
}
