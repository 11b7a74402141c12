// A gauge's past floods, from USGS's annual peaks, NOAA's crests and the daily means, each flood once.
import { formatMeasure } from '../units.js';
import { dateOf, dayOf, firstDayOf, waterYearOf } from './days.js';

/** One crest can be dated this many days apart by two agencies, or by its flow and its height. */
export const SAME_FLOOD_DAYS = 2;

export const hasDay = (date) => date.length === 10;

export function isSameFlood(a, b) {
  if (hasDay(a.date) && hasDay(b.date)) return Math.abs(dayOf(a.date) - dayOf(b.date)) <= SAME_FLOOD_DAYS;
  return a.date.startsWith(b.date) || b.date.startsWith(a.date);
}

/** The highest day of each water year, as a Flood. */
export function highestDays({ start, flow }) {
  if (start === null) return [];
  const startDay = dayOf(start);
  const indexOf = (waterYear) => Math.max(firstDayOf(waterYear - 1, 9) - startDay, 0);
  const days = [];
  for (let year = waterYearOf(start); indexOf(year) < flow.length; year++) {
    const means = flow.slice(indexOf(year), indexOf(year + 1));
    const highest = Math.max(...means);
    const date = dateOf(startDay + indexOf(year) + means.indexOf(highest));
    if (highest > 0) days.push({ date, flow: highest, height: null, caveat: 'dailyMean', otherDatum: false });
  }
  return days;
}

/** The agencies' lists come a year or more late, and can miss a flood. */
function withUnlistedDays(listed, history) {
  const measured = listed.filter(({ flow }) => flow !== null);
  const isUnlisted = (day) =>
    measured.every(({ date }) => date < day.date) || measured.every(({ flow }) => flow < day.flow);
  return [...listed, ...highestDays(history).filter(isUnlisted)];
}

const byLevel = (param) => (a, b) => (b[param] ?? -Infinity) - (a[param] ?? -Infinity) || 0;

/**
 * Every Flood of a History, oldest first. USGS's figure stands before NOAA's, and either before a daily mean.
 * A height is null unless it is on today's datum, which none is from before the last one known not to be.
 */
export function floodsOf(history) {
  const listed = withUnlistedDays(
    [...history.peaks, ...[...history.crests].sort(byLevel('height'))],
    history,
  );
  const changedAfter = listed.reduce(
    (last, { date, otherDatum }) => (otherDatum && date > last ? date : last),
    '',
  );
  const byYear = new Map();
  for (const entry of listed) {
    const otherDatum = entry.date <= changedAfter;
    const flood = { ...entry, otherDatum, height: otherDatum ? null : entry.height };
    const year = Number(flood.date.slice(0, 4));
    const near = [year - 1, year, year + 1].flatMap((each) => byYear.get(each) ?? []);
    const same = near.find((other) => isSameFlood(other, flood));
    if (!same) byYear.set(year, [...(byYear.get(year) ?? []), flood]);
    if (same?.flow === null) Object.assign(same, { flow: flood.flow, caveat: flood.caveat });
    if (same?.height === null) same.height = flood.height;
  }
  return [...byYear.values()].flat().sort((a, b) => (a.date < b.date ? -1 : 1));
}

/** The floods that have a `param`, highest first. */
export const rankedBy = (floods, param) =>
  floods.filter((flood) => flood[param] !== null).sort(byLevel(param));

/** The `count` greatest floods, by flow where most have one. The one that stood highest is always among them. */
export function highestFloods(floods, count) {
  const [byFlow, byHeight] = [rankedBy(floods, 'flow'), rankedBy(floods, 'height')];
  if (byFlow.length < byHeight.length / 2) return byHeight.slice(0, count);
  const greatest = byFlow.slice(0, count);
  const [tallest] = byHeight;
  return !tallest || greatest.includes(tallest) ? greatest : [...greatest.slice(0, count - 1), tallest];
}

const CAVEAT_PREFIXES = { estimated: 'about ', over: 'over ', under: 'under ' };

/** "about 180,000 cfs" */
export const formatFloodLevel = (flood, param, units) =>
  ((param === 'flow' && CAVEAT_PREFIXES[flood.caveat]) || '') + formatMeasure(param, flood[param], units);
