// What Detail says of a river that is high, or just was: its rank among past floods, and what NOAA says floods.
import { extremesOf, readingsOf, splitAtGaps } from '../chart/readings.js';
import { conditionOf } from '../gauges/condition.js';
import { withoutLoneReadings } from '../gauges/glitches.js';
import { isDoubted, latestOf } from '../gauges/latest.js';
import { stageOf } from '../outlook/course.js';
import { MAIN_PARAMS, perParam } from '../parameters.js';
import { DAY, HOUR } from '../time.js';
import { formatDate, formatMoment } from '../timeText.js';
import { formatMeasure } from '../units.js';
import { dayAt } from './days.js';
import { rankCrest } from './ranking.js';

const STILL_THERE = 2 * HOUR;
const ONE_CREST = 2 * DAY;

const isHigh = (gauge, now) =>
  Boolean(gauge.floodCategory) ||
  gauge.status === 'flood' ||
  conditionOf(gauge, now).flowClass === 'veryHigh';

/** Whether the record has something to say now: the river is high, or is forecast to reach a flood level. */
export const isHighOrWillBe = ({ gauge, outlook, now }) =>
  isHigh(gauge, now) ||
  conditionOf(gauge, now).flowClass === 'high' ||
  Boolean(outlook.forecast?.points.some((point) => stageOf(point, outlook)));

/** Ice, backwater and tides make a flow no measure of the flood. */
const isComparable = (gauge, param) =>
  param === 'height' || [null, 'estimated'].includes(latestOf(gauge, param)?.caveat ?? null);

/** The highest flow and height readings of the chart's greatest crest, and since when readings are unbroken. */
function crestOf(gauge, series) {
  const readings = withoutLoneReadings(perParam((param) => readingsOf(series, param, gauge), MAIN_PARAMS));
  const params = MAIN_PARAMS.filter((param) => readings[param].length > 0 && isComparable(gauge, param));
  if (params.length === 0) return null;
  const highestOf = (param) => extremesOf([...readings[param]].reverse()).highest;
  const lead = params.includes(gauge.lead) ? gauge.lead : params[0];
  const { t } = highestOf(lead);
  const isOfThisCrest = (param) => params.includes(param) && Math.abs(highestOf(param).t - t) < ONE_CREST;
  const [first] = splitAtGaps(readings[lead], DAY).findLast((run) => run[0].t <= t);
  return {
    t,
    from: first.t,
    ...perParam((param) => (isOfThisCrest(param) ? highestOf(param) : null), MAIN_PARAMS),
  };
}

/** `[{title, detail}]` on where the chart's crest ranks. A crest that has passed is named only if it was rare. */
export function crestLines({ gauge, series, history, floods, units, now }) {
  const crest = crestOf(gauge, series);
  if (!crest) return [];
  const levels = perParam((param) => crest[param]?.value ?? null, MAIN_PARAMS);
  const days = { day: dayAt(crest.t), highestFromDay: dayAt(crest.from) + 1 };
  const ranks = rankCrest({ history, floods, crest: { ...days, ...levels }, units });
  if (!isHigh(gauge, now) && !ranks.some(({ isRare }) => isRare)) return [];
  const lines = ranks.map(({ param, words }) => {
    const { t, value } = crest[param];
    const level = formatMeasure(param, value, units);
    return now - t <= STILL_THERE
      ? { title: words, detail: `${level} at ${formatMoment(t, now)}` }
      : { title: `Reached ${level} on ${formatDate(t, now)}`, detail: words };
  });
  // In bold, how far a flood is below the record would read as comfort.
  if (!ranks[1]?.isBelowRecord) return lines;
  return [{ ...lines[0], detail: `${lines[0].detail}. ${ranks[1].words}.` }];
}

const levelOf = (impact) => (impact.height === null ? ['flow', impact.flow] : ['height', impact.height]);

/** NOAA's statements go on from "At 32 feet," and part their lists with dots. */
function asSentence(statement) {
  const text = statement
    .trim()
    .replace(/\s*\.{3}\s*/g, ', ')
    .replace(/\s+/g, ' ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `[{title, detail}]`: what NOAA says floods at the forecast's highest, and at the latest reading. */
export function impactLines({ gauge, impacts, forecast, units, now }) {
  const highestFirst = [...impacts].sort((a, b) => levelOf(b)[1] - levelOf(a)[1]);
  const reachedBy = (valuesOf) =>
    highestFirst.find((impact) => {
      const [param, level] = levelOf(impact);
      return valuesOf(param).some((value) => value !== null && value >= level);
    });
  const present = reachedBy((param) => (isDoubted(gauge, param) ? [] : [latestOf(gauge, param)?.value]));
  const ahead = reachedBy((param) =>
    (forecast?.points ?? []).filter(({ t }) => t > now).map((point) => point[param]),
  );
  const isWorse = ahead && (!present || highestFirst.indexOf(ahead) < highestFirst.indexOf(present));
  const line = (when, impact) => ({
    title: `${when} ${formatMeasure(...levelOf(impact), units)}`,
    detail: `NOAA: ${asSentence(impact.statement)}`,
  });
  const isFresh = conditionOf(gauge, now).freshness === 'fresh';
  return [
    isWorse && line('Forecast to pass', ahead),
    present && line(isFresh ? 'Now past' : 'Was past', present),
  ].filter(Boolean);
}
