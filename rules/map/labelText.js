import { freshnessOf, headlineOf, readAtOf, STATUS_WORDS } from '../gauges/condition.js';
import { caveatPrefix } from '../gauges/readingWords.js';
import { floodOf, peakAheadOf } from '../judgment/flood.js';
import { stageRank } from '../outlook/course.js';
import { formatDate } from '../timeText.js';
import { measureParts } from '../units.js';

function ageWord(gauge, now) {
  const readAt = readAtOf(gauge);
  const freshness = freshnessOf(readAt, now);
  if (freshness === 'old') return formatDate(readAt);
  return freshness === 'stale' ? 'stale' : '';
}

function readingText(gauge, units, now) {
  const headline = headlineOf(gauge);
  const age = ageWord(gauge, now);
  // Where a creek is dry or iced, that says more than its height does.
  const isStill = gauge.latestCfs === null && (gauge.status === 'ice' || gauge.status === 'dry');
  if (isStill || !headline) return { strong: STATUS_WORDS[gauge.status ?? 'unavailable'].short, quiet: age };

  const { number, unit } = measureParts(headline.param, headline.value, units);
  const prefix = caveatPrefix(headline.caveat);
  const doubt = gauge.status === 'unconfirmed' ? 'unconfirmed' : !prefix && headline.caveat;
  return { strong: prefix + number, quiet: [unit, doubt, age].filter(Boolean).join(' · ') };
}

function dangerText(gauge, now) {
  const flood = floodOf(gauge, now);
  if (!flood) return '';
  const peak = peakAheadOf(gauge, now);
  const getsWorse =
    peak &&
    !peak.past &&
    stageRank(peak.stage) > Math.max(stageRank(gauge.floodCategory), stageRank('minor'));
  return flood.flooding && !flood.past && getsWorse ? `Flooding; ${peak.stage} forecast` : flood.word;
}

/** What a gauge's label says: `{strong: '69,400', quiet: 'cfs · stale', danger: 'Was flooding'}`. */
export const labelTextOf = (gauge, units, now) => ({
  ...readingText(gauge, units, now),
  danger: dangerText(gauge, now),
});
