export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const QUARTER_HOUR = 15 * MINUTE;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const floorTo = (time, step) => Math.floor(time / step) * step;

// Writing a date is slow, and readings and forecasts all over the country share a few hundred times.
const isoTexts = new Map();
const MOST_ISO_TEXTS = 4000;

export function toIso(time) {
  if (time === null) return null;
  const minute = time / MINUTE;
  if (!Number.isInteger(minute)) return new Date(time).toISOString();
  if (isoTexts.size === MOST_ISO_TEXTS) isoTexts.clear();
  return isoTexts.get(minute) ?? isoTexts.set(minute, new Date(time).toISOString()).get(minute);
}

/** "2027-01-07" */
export const utcDate = (time) => toIso(time).slice(0, 10);

/** The reading (`{t}`) closest to `time`, the earlier on a tie, or null if none is within `withinMs`. */
export function nearestInTime(readings, time, withinMs) {
  let nearest = null;
  let nearestGap = withinMs;
  for (const reading of readings) {
    const gap = Math.abs(reading.t - time);
    if (gap < nearestGap || (gap === nearestGap && (!nearest || reading.t < nearest.t))) {
      nearest = reading;
      nearestGap = gap;
    }
  }
  return nearest;
}
