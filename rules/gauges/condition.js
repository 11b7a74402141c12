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
  ice: { short: 'Iced over', long: 'Iced over' },
  equipment: { short: 'Gauge fault', long: 'Equipment fault at the gauge' },
  seasonal: { short: 'Off season', long: 'Not measured this season' },
  flood: { short: 'Flooded out', long: 'Gauge silenced by a flood' },
  dry: { short: 'Dry', long: 'Dry' },
  unavailable: { short: 'No reading', long: 'Reading unavailable' },
  unconfirmed: { short: 'Unconfirmed', long: 'Sudden drop, may be a sensor fault' },
};

/** 'fresh', 'stale' (hollow, no trend) or 'old' (gray, shown with its date). */
export function freshnessOf(readAt, now) {
  if (now - readAt > OLD_AFTER) return 'old';
  return now - readAt > STALE_AFTER ? 'stale' : 'fresh';
}

/** The number that stands for a gauge: flow, else height, else null. */
export function headlineOf(gauge) {
  if (gauge.latestCfs !== null) return { param: 'flow', value: gauge.latestCfs };
  if (gauge.latestHeightFt !== null) return { param: 'height', value: gauge.latestHeightFt };
  return null;
}

function wordFor(gauge, flowClass, freshness) {
  if (gauge.status) return STATUS_WORDS[gauge.status].short;
  if (freshness === 'old') return 'Old reading';
  if (gauge.latestCfs === null) return gauge.latestHeightFt === null ? 'No reading' : 'Height only';
  if (gauge.latestCfs < 0) return 'Reverse flow';
  if (flowClass === 'normal' && gauge.medianCfsToday === 0) return 'Usually dry';
  return flowClass === 'unknown' ? 'Not ranked' : CLASS_WORDS[flowClass];
}

/** The class and trend that a gauge's age still allows, and the word that goes beside its color. */
export function conditionOf(gauge, now) {
  const freshness = freshnessOf(gauge.latestAt, now);
  const flowClass = freshness === 'old' ? 'unknown' : gauge.flowClass;
  return {
    freshness,
    flowClass,
    trend: freshness === 'fresh' ? gauge.trend : 'unknown',
    risingFast: freshness === 'fresh' && gauge.risingFast,
    word: wordFor(gauge, flowClass, freshness),
  };
}

/** "Rising fast", "Rising", "Falling" or "Steady" for a condition, or null. */
export const trendWord = ({ trend, risingFast }) =>
  risingFast ? 'Rising fast' : (TREND_WORDS[trend] ?? null);

/** "15 min ago", "3 h ago · stale" or "Dec 11 · stale". */
export function ageWords(readAt, now) {
  const freshness = freshnessOf(readAt, now);
  if (freshness === 'fresh') return formatAge(readAt, now);
  return `${freshness === 'old' ? formatDate(readAt, now) : formatAge(readAt, now)} · stale`;
}
