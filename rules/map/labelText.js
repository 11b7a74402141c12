import { freshnessOf, headlineOf, STATUS_WORDS } from '../gauges/condition.js';
import { formatDate } from '../timeText.js';
import { measureParts } from '../units.js';

function caveatOf(gauge, now) {
  const freshness = freshnessOf(gauge.latestAt, now);
  if (freshness === 'old') return formatDate(gauge.latestAt);
  if (gauge.status === 'unconfirmed') return 'unconfirmed';
  return freshness === 'stale' ? 'stale' : '';
}

/** What a gauge's label says: `{strong: '1,240', quiet: 'cfs · stale'}`, or why it has no flow. */
export function labelTextOf(gauge, units, now) {
  const headline = headlineOf(gauge);
  const caveat = caveatOf(gauge, now);
  const hasReason = gauge.latestCfs === null && gauge.status !== null && gauge.status !== 'unavailable';
  if (hasReason || !headline)
    return { strong: STATUS_WORDS[gauge.status ?? 'unavailable'].short, quiet: caveat };
  const { number, unit } = measureParts(headline.param, headline.value, units);
  return { strong: number, quiet: caveat ? `${unit} · ${caveat}` : unit };
}
