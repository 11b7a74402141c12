// What two sites' readings of one moment say: whether they are one gauge, and how far apart their zeros are.
import { MAIN_PARAMS, perParam } from '../../../rules/parameters.js';
import { HOUR, MINUTE, nearestInTime } from '../../../rules/time.js';
import { AGREE_WITHIN_FT } from '../forecasts/datum.js';
import { LONGEST_USUAL_GAP } from '../readings/spans.js';

/**
 * @typedef {object} Comparison All but `gaugeId` can be missing.
 * @property {string} gaugeId The gauge that the site is compared with.
 * @property {number} at When the two were last compared.
 * @property {number[]} heights The site's and the gauge's, at that time.
 * @property {number} heightOffset What to add to the site's heights to get the gauge's.
 * @property {boolean} lacksOffset Both have heights, and none of one moment has been seen.
 * @property {{sign: string, count: number, low?: number, high?: number}} run The latest comparisons with one sign.
 * @property {'one'|'two'} verdict
 * @property {Object<string, object[]>} waiting The site's latest values, until the gauge has one of their moments.
 */

export const COMPARE_EVERY = 6 * HOUR;

/** One agency can publish a reading hours after another. */
export const WAIT_FOR_GAUGE = 3 * HOUR;

const RUN_FOR_A_VERDICT = 4;
const SAME_HEIGHT_FT = 0.015;
// Two gauges can read alike by chance at one level.
const SAME_OVER_FT = 0.2;
const STEP = { fromFt: 0.1, share: 0.2 };
// Two ratings of one gauge part in a flood, and NOAA rounds a small flow coarsely.
const FLOWS = { agree: 1.1, differ: 1.5, fromCfs: 10 };

const IS_STEADY = {
  height: (a, b) => Math.abs(a - b) <= 0.1,
  flow: (a, b) => Math.abs(a - b) <= 0.05 * Math.abs(a),
};

const isPlain = ({ value, caveat }) => value !== null && !caveat;
const isWithinReach = (reading, time) => Math.abs(reading?.t - time) <= LONGEST_USUAL_GAP;

/** Between two readings, a value is known only where the river stood all but still. */
function valueAt(param, readings, time) {
  const exact = nearestInTime(readings, time, MINUTE);
  if (exact) return exact.value;
  const [before, after] = [readings.findLast(({ t }) => t < time), readings.find(({ t }) => t > time)];
  if (!isWithinReach(before, time) || !isWithinReach(after, time)) return null;
  return IS_STEADY[param](before.value, after.value) ? (before.value + after.value) / 2 : null;
}

/** The values of both lists at the last moment that both know. */
function atOneMoment(param, lists) {
  for (const { t } of lists.flat().sort((a, b) => b.t - a.t)) {
    const values = lists.map((readings) => valueAt(param, readings, t));
    if (!values.includes(null)) return values;
  }
  return undefined;
}

/** Whether the river has moved, and as far at both. A stuck sensor or a glitch never does that. */
function movedInStep(before, after) {
  if (!before || !after) return false;
  const [own, gauge] = [after[0] - before[0], after[1] - before[1]];
  return Math.abs(own) >= STEP.fromFt && Math.abs(gauge - own) <= STEP.share * Math.abs(own);
}

function signOf({ flow, height }, isInStep) {
  const [least, most] = flow?.toSorted((a, b) => a - b) ?? [];
  const apartFt = height ? Math.abs(height[0] - height[1]) : Infinity;
  if (apartFt <= SAME_HEIGHT_FT) return 'sameHeights';
  // A tide runs both ways, and agencies filter it differently.
  if (!flow || least < 0 || most < FLOWS.fromCfs) return 'none';
  if (most <= least * FLOWS.agree) return 'flowsAgree';
  const differ = most > least * FLOWS.differ && most - least > FLOWS.fromCfs;
  return differ && !isInStep && apartFt > AGREE_WITHIN_FT ? 'flowsDiffer' : 'none';
}

function extended(run, sign, [feet] = []) {
  const { count = 0, low = feet, high = feet } = run?.sign === sign ? run : {};
  const reach = sign === 'sameHeights' && { low: Math.min(low, feet), high: Math.max(high, feet) };
  return { sign, count: count + 1, ...reach };
}

/** 'one' is final, so no pair goes back and forth. Flows that agree only confirm what the names say. */
function verdictAfter(verdict, { sign, count, low, high }, isMatched) {
  if (verdict === 'one' || count < RUN_FOR_A_VERDICT) return verdict;
  if (sign === 'sameHeights' && high - low >= SAME_OVER_FT) return 'one';
  if (sign === 'flowsAgree' && isMatched) return verdict ?? 'one';
  return sign === 'flowsDiffer' ? 'two' : verdict;
}

/** A known offset gives way only to one that has held while the river moved. */
function offsetAfter(known, heights, isInStep) {
  if (!heights) return known;
  const feet = Number((heights[1] - heights[0]).toFixed(2));
  if (known !== undefined && (!isInStep || Math.abs(feet - known) <= AGREE_WITHIN_FT)) return known;
  return Math.abs(feet) <= AGREE_WITHIN_FT ? 0 : feet;
}

const lastHoursOf = (readings) =>
  readings.filter(({ t }) => t >= readings.at(-1).t - WAIT_FOR_GAUGE).map(({ t, value }) => ({ t, value }));

const inTimeOrder = (readings) =>
  [...new Map(readings.map((reading) => [reading.t, reading])).values()].sort((a, b) => a.t - b.t);

/**
 * The Comparison that follows `before`. `own` and `gauge` have Readings for each parameter that both sites measure.
 * `isMatched` says that their names and positions make them twins.
 */
export function compare(before, { own, gauge, isMatched }, now) {
  const params = MAIN_PARAMS.filter((param) => own[param]);
  const ownOf = (param) => inTimeOrder([...(before.waiting?.[param] ?? []), ...own[param]]).filter(isPlain);
  const moment = perParam(
    (param) => atOneMoment(param, [ownOf(param), gauge[param].filter(isPlain)]),
    params,
  );
  if (!(own.height ? moment.height : moment.flow)) {
    return {
      ...before,
      lacksOffset: Boolean(own.height) && before.heightOffset === undefined,
      waiting: perParam((param) => lastHoursOf(ownOf(param)), params),
    };
  }
  const isInStep = movedInStep(before.heights, moment.height);
  const run = extended(before.run, signOf(moment, isInStep), moment.height);
  return {
    gaugeId: before.gaugeId,
    at: now,
    heights: moment.height,
    heightOffset: offsetAfter(before.heightOffset, moment.height, isInStep),
    run,
    verdict: verdictAfter(before.verdict, run, isMatched),
  };
}
