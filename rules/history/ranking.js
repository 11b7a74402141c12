// Where high water stands among a gauge's past floods. Nothing is claimed that the record cannot bear out.
import { formatMeasure } from '../units.js';
import { dateOf, dayOf, formatMonth, waterYearOf } from './days.js';
import { formatFloodLevel, hasDay, highestDays, isSameFlood, rankedBy, SAME_FLOOD_DAYS } from './floods.js';

const YEARS_FOR_A_RECORD = 10;
const WORTH_SAYING_AFTER_DAYS = 90;
// How far a crest is taken to top its day's mean, until the river's own floods say.
const USUAL_OVERSHOOT = 2;
const FLOODS_FOR_AN_OVERSHOOT = 5;
const OVERSHOOT_MARGIN = 1.2;

/** The agencies list a flood while it is still going on. */
export const floodsBefore = (floods, day) => floods.filter(({ date }) => dayOf(date) < day - SAME_FLOOD_DAYS);

const yearOfFlood = ({ date }) => Number(date.slice(0, 4));

/** The Flood that holds the record for `param`, or null if the record is short or another may have been higher. */
export function recordOf(floods, param) {
  const ranked = rankedBy(floods, param);
  const years = ranked.map(yearOfFlood);
  if (!(Math.max(...years) - Math.min(...years) >= YEARS_FOR_A_RECORD - 1)) return null;
  const [record] = ranked;
  const mayBeHigher = (flood) =>
    flood.height === null && (flood.flow && record.flow ? flood.flow > record.flow : flood.otherDatum);
  return param === 'height' && floods.some(mayBeHigher) ? null : record;
}

/** The highest that the river stood before `day`, in feet, or null if `recordOf` gives none. */
export const recordHeightBefore = (floods, day) =>
  recordOf(floodsBefore(floods, day), 'height')?.height ?? null;

function overshootOf(history, floods) {
  const crests = floods.filter(({ date, caveat }) => date >= history.start && caveat !== 'dailyMean');
  const [peaks, means] = [crests, highestDays(history)].map((list) =>
    rankedBy(list, 'flow').slice(0, FLOODS_FOR_AN_OVERSHOOT),
  );
  if (Math.min(peaks.length, means.length) < FLOODS_FOR_AN_OVERSHOOT) return USUAL_OVERSHOOT;
  const total = (list) => list.reduce((sum, { flow }) => sum + flow, 0);
  return OVERSHOOT_MARGIN * Math.max(1, total(peaks) / total(means));
}

const reaches = (flood, crest) =>
  ['flow', 'height'].some(
    (param) => crest[param] !== null && flood[param] !== null && flood[param] >= crest[param],
  );

/** NOAA lists only notable crests. It would have listed one as high as the middle of its list. */
function noaaWouldList({ crests }, crest) {
  const comparable = crests.filter(({ otherDatum }) => !otherDatum);
  const lower = comparable.filter((listed) => reaches(crest, listed));
  return comparable.length >= YEARS_FOR_A_RECORD && lower.length >= comparable.length / 2;
}

/**
 * `{date, isSure}` of the last time that the river was, or may have been, as high as `crest`, or null. A day's
 * mean hides its peak, so a day that came near, or that is missing, may have been, unless a known peak rules it out.
 */
function lastAsHigh({ history, floods, crest }) {
  let sure = floods.findLast((flood) => reaches(flood, crest))?.date;
  const isListComplete = noaaWouldList(history, crest);
  if (crest.flow === null || history.start === null) {
    return sure && isListComplete ? { date: sure, isSure: true } : null;
  }

  const startDay = dayOf(history.start);
  const nearFrom = crest.flow / overshootOf(history, floods);
  const isLower = ({ flow, caveat }) =>
    flow !== null && flow < crest.flow && !['over', 'dailyMean'].includes(caveat);
  const lowerYears = new Set(history.peaks.filter(isLower).map(({ date }) => waterYearOf(date)));
  const lowerFloods = floods.filter((flood) => isLower(flood) && hasDay(flood.date));
  const isRuledOut = (date) =>
    lowerYears.has(waterYearOf(date)) || lowerFloods.some((flood) => isSameFlood(flood, { date }));
  const firstDay = sure ? dayOf(sure) : startDay;
  let perhaps;
  for (let day = crest.highestFromDay - 1; day > firstDay; day--) {
    const mean = history.flow[day - startDay] ?? null;
    if (mean !== null && mean >= crest.flow) {
      sure = dateOf(day);
      break;
    }
    const isInDoubt = mean === null ? !isListComplete : mean >= nearFrom;
    if (isInDoubt && !perhaps && !isRuledOut(dateOf(day))) perhaps = dateOf(day);
  }
  if (sure && (!perhaps || perhaps.startsWith(sure.slice(0, 7)))) return { date: sure, isSure: true };
  return perhaps ? { date: perhaps, isSure: false } : null;
}

function againstRecord(crest, param, record, units) {
  const gap = crest[param] - record[param];
  const isMean = param === 'flow' && record.caveat === 'dailyMean';
  const name = isMean ? 'the highest daily mean on record,' : 'the record of';
  const place = gap === 0 ? 'Level with' : gap > 0 ? 'Above' : `${formatMeasure(param, -gap, units)} below`;
  return `${place} ${name} ${formatFloodLevel(record, param, units)} in ${yearOfFlood(record)}`;
}

/**
 * How `crest`, `{day, highestFromDay, flow, height}`, ranks among the floods before it, as `[{param, words, isRare}]`,
 * the worst first. Its own readings show that nothing was higher from the day `highestFromDay` on. `isRare` marks
 * a record, or the highest for a year. The last `isBelowRecord` if it only says how far off the record is.
 */
export function rankCrest({ history, floods: all, crest, units }) {
  const floods = floodsBefore(all, crest.day);
  const measured = ['height', 'flow'].filter((param) => crest[param] !== null);
  const records = Object.fromEntries(measured.map((param) => [param, recordOf(floods, param)]));
  const broken = measured.filter((param) => records[param] && crest[param] >= records[param][param]);
  const rest = measured.filter((param) => !broken.includes(param));
  const toRecord = (param) => ({
    param,
    words: againstRecord(crest, param, records[param], units),
    isRare: broken.includes(param),
  });

  const ranks = broken.map(toRecord);
  const unbroken = { ...crest, ...Object.fromEntries(broken.map((param) => [param, null])) };
  const since = rest.length > 0 ? lastAsHigh({ history, floods, crest: unbroken }) : null;
  const daysSince = since === null ? 0 : crest.day - dayOf(since.date);
  if (daysSince > WORTH_SAYING_AFTER_DAYS) {
    const what = broken.includes('height') ? 'Highest flow' : 'Highest';
    const words = `${what} since ${since.isSure ? '' : 'at least '}${formatMonth(since.date)}`;
    ranks.push({ param: rest.at(-1), words, isRare: daysSince > 365 });
  }
  const short = rest.find((param) => records[param]);
  return short && broken.length === 0 ? [...ranks, { ...toRecord(short), isBelowRecord: true }] : ranks;
}
