// The user's range, now and along the forecast.
import { latestOf } from '../gauges/latest.js';
import { standingOf, verdictOf, whyNoVerdict } from '../gauges/verdict.js';
import { startOf } from '../outlook/course.js';
import { forecastReadings } from '../outlook/forecast.js';
import { dayWords } from '../outlook/when.js';
import { floorTo, HOUR } from '../time.js';

/** The value at `time` on straight lines between readings, or null outside them. */
export function valueAt(readings, time) {
  const next = readings.findIndex(({ t }) => t >= time);
  if (next === -1 || readings[next].t === time) return readings[next]?.value ?? null;
  if (next === 0) return null;
  const [a, b] = [readings[next - 1], readings[next]];
  return a.value + ((b.value - a.value) * (time - a.t)) / (b.t - a.t);
}

/** A forecast's readings of `param`, from where it sets out. */
export function forecastPath({ gauge, outlook, now }, param) {
  const ahead = outlook?.forecast ? forecastReadings(outlook.forecast, param) : [];
  if (ahead.length === 0) return [];
  return [...forecastReadings({ points: [startOf(outlook.forecast, gauge, now)] }, param), ...ahead];
}

/** The range is in the gauge's numbers, and NOAA's can be others. This turns NOAA's into the gauge's. */
function toGaugeTerms(path, gauge, param) {
  const latest = latestOf(gauge, param);
  const theirs = valueAt(path, latest.t) ?? (path[0].t - latest.t <= HOUR ? path[0].value : null);
  if (theirs === null) return (value) => value;
  if (param === 'flow' && theirs > 0 && latest.value > 0) return (value) => (value * latest.value) / theirs;
  return (value) => value + latest.value - theirs;
}

/** The times at which to look at a path: each of its points, and each hour between two that stand differently. */
function timesToCheck(path, standingAt, now) {
  const times = [];
  path.forEach(({ t, value }, at) => {
    if (at > 0 && standingAt(path[at - 1].value) !== standingAt(value)) {
      for (let hour = floorTo(path[at - 1].t, HOUR) + HOUR; hour < t; hour += HOUR) times.push(hour);
    }
    times.push(t);
  });
  return times.filter((time) => time > now);
}

/**
 * `{verdict, changes: [{t, verdict}], through}`: where the gauge stands now, and each time, to the hour, that the
 * forecast changes that. `through` is the forecast's end, or null without one in the range's quantity.
 */
export function rangeAhead(input) {
  const { gauge, range, units, now } = input;
  const verdict = verdictOf(gauge, range, now, units);
  const path = range ? forecastPath(input, range.param) : [];
  if (path.length === 0) return { verdict, changes: [], through: null };

  const convert = verdict ? toGaugeTerms(path, gauge, range.param) : (value) => value;
  // Converting must not argue away a rise that NOAA's own numbers put above the range.
  const risesAbove = (value) => value > path[0].value && standingOf(value, range, units) === 'above';
  const standingAt = (value) => (risesAbove(value) ? 'above' : standingOf(convert(value), range, units));
  const changes = [];
  for (const t of timesToCheck(path, standingAt, now)) {
    const next = standingAt(valueAt(path, t));
    if (next !== (changes.at(-1)?.verdict ?? verdict)) changes.push({ t, verdict: next });
  }
  return { verdict, changes, through: path.at(-1).t };
}

export const VERDICT_WORDS = { within: 'In', above: 'Above', below: 'Below' };

/** What comes next for a river that stands at `verdict`: `{next, namesRise, isLater}`, or null if nothing does. */
export function nextChange(verdict, changes, input) {
  if (changes.length === 0) return null;
  const day = (change) => dayWords(change.t, input);
  const [first] = changes;
  const above = changes.find((change) => change.verdict === 'above');
  if (verdict === 'above') {
    const next = `${first.verdict === 'within' ? 'back in' : 'below it'} ${day(first)}`;
    if (above) return { next: `${next}, above again ${day(above)}`, namesRise: true };
    return { next, isLater: true };
  }
  if (above) return { next: `above it ${day(above)}`, namesRise: true };
  if (verdict === 'within') return { next: `below it ${day(first)}` };
  return { next: `rising into it ${day(first)}`, namesRise: true, isLater: true };
}

function noVerdictFinding({ gauge, range, now }) {
  const why = whyNoVerdict(gauge, range, now);
  return {
    tone: 'notice',
    kind: 'unchecked',
    short: `Range unknown: ${why}`,
    long: `Can’t tell if it is in your range: ${why}.`,
  };
}

/** `forecast` is the forecast's finding. The short words here already hold what it must not leave unsaid. */
export function rangeFinding(input, forecast) {
  if (!input.range) return null;
  const { verdict, changes, through } = rangeAhead(input);
  if (!verdict) return noVerdictFinding(input);

  const change = nextChange(verdict, changes, input);
  const isLeaving = verdict === 'within' && change !== null;
  const mayEnd = isLeaving || (verdict === 'within' && input.outlook?.forecastState === 'notChecked');
  const until = !change && through ? ` through ${dayWords(through, input)}` : '';
  const state = (noun) => `${VERDICT_WORDS[verdict]} ${noun}${mayEnd ? ' now' : ''}`;
  const rise = forecast?.namesStage || !change?.namesRise ? forecast?.tail : null;
  const hasNone = input.outlook?.forecastState === 'none';
  const next =
    isLeaving && rise && !change.namesRise
      ? `${change.next}, ${rise}`
      : (rise ?? change?.next ?? (hasNone ? 'no forecast' : null));
  const leavesBy = changes.some((each) => each.verdict === 'above') ? 'above' : 'below';
  return {
    tone: isLeaving || verdict === 'above' || forecast?.tone === 'notice' ? 'notice' : 'plain',
    kind: (isLeaving && leavesBy) || (rise && 'rising') || (change?.isLater && 'later') || verdict,
    short: state('range') + (next ? `; ${next}` : until),
    long: `${state('your range')}${change ? `; ${change.next}` : until}.`,
    tail: state('range').toLowerCase(),
    isGoodNews: verdict === 'within' && !isLeaving,
    holdsForecast: true,
  };
}
