// What a gauge may claim at the moment it is drawn. Saved data ages, so this is judged on every draw.
import { DAY, HOUR } from '../time.js';
import { formatAge, formatDate } from '../timeText.js';

export const STALE_AFTER = 2 * HOUR;
export const OLD_AFTER = DAY;

export const CLASS_WORDS = {
  veryLow: 'Very low',
  low: 'Low',
  normal: 'Normal',
  high: 'High',
  veryHigh: 'Very high',
  unknown: 'Unknown',
};

const TREND_WORDS = { rising: 'Rising', falling: 'Falling', steady: 'Steady' };

/** Why a value is missing or doubted: `short` for a row, `long` for Detail. */
export const STATUS_WORDS = {
  ice: { short: 'Ice at the gauge', long: 'Ice at the gauge' },
  equipment: { short: 'Gauge fault', long: 'Equipment fault at the gauge' },
  seasonal: { short: 'Off season', long: 'Not measured this season' },
  flood: { short: 'Flooded out', long: 'Gauge silenced by a flood' },
  dry: { short: 'Dry', long: 'Dry' },
  unavailable: { short: 'No reading', long: 'Reading unavailable' },
  unconfirmed: { short: 'Unconfirmed', long: 'Sudden drop, may be a sensor fault' },
};

/** What an agency says of a number that it still publishes. */
export const CAVEAT_WORDS = {
  estimated: { short: 'Estimated', long: 'Estimated' },
  ice: { short: 'Ice affected', long: 'Affected by ice' },
  backwater: { short: 'Backwater', long: 'Affected by backwater' },
  over: { short: 'Off the scale', long: 'More than the gauge can measure' },
  under: { short: 'Off the scale', long: 'Less than the gauge can measure' },
  tidal: { short: 'Tidal', long: 'Tidal' },
};

/** 'fresh', 'stale' (hollow, no trend) or 'old' (gray, shown with its date). */
export function freshnessOf(readAt, now) {
  if (now - readAt > OLD_AFTER) return 'old';
  return now - readAt > STALE_AFTER ? 'stale' : 'fresh';
}

/** The big number, as `{param, value, caveat}`, or null. */
export function headlineOf({ lead, latestCfs, latestHeightFt, caveat = null }) {
  if (lead !== 'height' && latestCfs !== null) return { param: 'flow', value: latestCfs, caveat };
  return latestHeightFt === null ? null : { param: 'height', value: latestHeightFt, caveat };
}

/** The time of the big number, by which a gauge's age is judged. */
export const readAtOf = (gauge) => (gauge.lead === 'height' ? gauge.heightAt : gauge.latestAt);

function wordFor(gauge, flowClass, freshness) {
  const { status, caveat, latestCfs } = gauge;
  if (status === 'unavailable' && gauge.latestHeightFt !== null) return 'No flow reading';
  if (status) return STATUS_WORDS[status].short;
  if (freshness === 'old') return 'Old reading';
  if (caveat && flowClass === 'unknown') return CAVEAT_WORDS[caveat].short;
  if (latestCfs === null && gauge.latestHeightFt === null) return 'No reading';
  if (latestCfs === null || gauge.lead === 'height') return 'Height only';
  if (latestCfs < 0) return 'Reverse flow';
  if (flowClass === 'normal' && gauge.medianCfsToday === 0) return 'Usually dry';
  return flowClass === 'unknown' ? 'Not ranked' : CLASS_WORDS[flowClass];
}

/** Where the big number is a flow and it is the height that moves, the word says so. */
function trendWordFor(gauge) {
  const { trend, risingFast, risingSlowly, caveat } = gauge;
  const word = (risingFast && 'Rising fast') || (risingSlowly && 'Rising slowly') || TREND_WORDS[trend];
  if (!word) return null;
  const isByHeight = caveat === 'over' || caveat === 'under' || (risingFast && trend !== 'rising');
  return isByHeight && headlineOf(gauge)?.param === 'flow' ? `Height ${word.toLowerCase()}` : word;
}

/**
 * The class and trend that a gauge's age still allows. `word` goes beside its color, and `trendWord`, which
 * can be null, beside its arrow. Any rise, however slow, makes `trend` 'rising'.
 */
export function conditionOf(gauge, now) {
  const freshness = freshnessOf(readAtOf(gauge), now);
  const flowClass = freshness === 'old' ? 'unknown' : gauge.flowClass;
  const isFresh = freshness === 'fresh';
  const trend = gauge.risingFast || gauge.risingSlowly ? 'rising' : gauge.trend;
  return {
    freshness,
    flowClass,
    trend: isFresh ? trend : 'unknown',
    risingFast: isFresh && gauge.risingFast,
    risingSlowly: isFresh && Boolean(gauge.risingSlowly),
    word: wordFor(gauge, flowClass, freshness),
    trendWord: isFresh ? trendWordFor(gauge) : null,
  };
}

/** "15 min ago", "3 h ago · stale" or "Dec 11 · stale". */
export function ageWords(readAt, now) {
  const freshness = freshnessOf(readAt, now);
  if (freshness === 'fresh') return formatAge(readAt, now);
  return `${freshness === 'old' ? formatDate(readAt, now) : formatAge(readAt, now)} · stale`;
}
