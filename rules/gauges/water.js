// The water's warmth and clarity in words, from a chart's readings.
import { extremesOf } from '../chart/readings.js';
import { DAY, QUARTER_HOUR } from '../time.js';
import { formatAge, formatWeekday, isToday, startOfDay } from '../timeText.js';
import { formatAirTemperature as formatDegrees, formatMeasure } from '../units.js';
import { freshnessOf } from './condition.js';

/** 68°F. */
export const TROUT_SUFFER_FROM_C = 20;

const DAYS_FOR_A_USUAL = 7;
const CLARITY = [
  { title: 'Much muddier than usual', applies: (fnu, usual) => fnu >= 3 * usual && fnu >= usual + 10 },
  { title: 'Cloudier than usual', applies: (fnu, usual) => fnu >= 1.5 * usual && fnu >= usual + 2 },
  { title: 'Clearer than usual', applies: (fnu, usual) => usual >= 1.5 * fnu && usual >= fnu + 2 },
  { title: 'Its usual clarity', applies: () => true },
];

function formatSwing(readings, units) {
  const { lowest, highest } = extremesOf(readings);
  const [low, high] = [lowest, highest].map(({ value }) => formatDegrees(value, units));
  return low === high ? high : `${Number.parseInt(low)} to ${high}`;
}

/** "52 to 58°F": the low and high of the day that holds `time`, or null. */
export function swingOn(readings, time, units) {
  const from = startOfDay(time);
  const to = startOfDay(from + 1.5 * DAY);
  const ofTheDay = readings.filter(({ t }) => t >= from && t < to);
  return ofTheDay.length > 0 ? formatSwing(ofTheDay, units) : null;
}

/** `[{title, value}]`: the low and high of each of the last `days`, newest first. */
export function dailySwings(readings, { days, units, now }) {
  const noons = Array.from({ length: days }, (_, back) => startOfDay(now) + (0.5 - back) * DAY);
  return noons
    .map((noon) => ({
      title: isToday(noon, now) ? 'Today so far' : formatWeekday(noon),
      value: swingOn(readings, noon, units),
    }))
    .filter(({ value }) => value !== null);
}

export const troutWords = (units) => `Trout suffer from ${formatDegrees(TROUT_SUFFER_FROM_C, units)}`;

/** `{title, detail}` if the water was too warm for trout in the last day, else null. */
export function warmWaterLine(readings, { units, now }) {
  const lastDay = readings.filter(({ t }) => t > now - DAY);
  const warmest = Math.max(...lastDay.map(({ value }) => value));
  if (warmest < TROUT_SUFFER_FROM_C) return null;
  return {
    title: `The water reached ${formatDegrees(warmest, units)} in the last day`,
    detail: `${troutWords(units)}, and may not survive release. Water is coolest at dawn.`,
  };
}

/** `{title, detail}` for the latest of 30 days of turbidity readings, or null. */
export function clarityLine(readings, { units, now }) {
  const latest = readings.at(-1);
  const freshness = latest ? freshnessOf(latest.t, now) : 'old';
  if (freshness === 'old') return null;
  const age = freshness === 'fresh' ? '' : ` ${formatAge(latest.t, now)}`;
  const level = `Turbidity ${formatMeasure('turbidity', latest.value, units)}${age}`;
  const days = Math.floor((now - readings[0].t + QUARTER_HOUR) / DAY);
  if (days < DAYS_FOR_A_USUAL) return { title: level, detail: 'Too few readings to say what is usual here.' };
  const usual = Float64Array.from(readings, ({ value }) => value).sort()[readings.length >> 1];
  return {
    title: CLARITY.find(({ applies }) => applies(latest.value, usual)).title,
    detail: `${level}, against a median of ${formatMeasure('turbidity', usual, units)} over its last ${days} days.`,
  };
}
