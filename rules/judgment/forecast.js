// NOAA's forecast in words.
import { headlineOf, readAtOf, STALE_AFTER } from '../gauges/condition.js';
import { currentOf, latestOf } from '../gauges/latest.js';
import { greatest, isFlood, stageOf, stageRank } from '../outlook/course.js';
import { dayPartWords, dayWords, momentWords } from '../outlook/when.js';
import { STAGE_NAMES } from '../outlook/words.js';
import { formatMeasure } from '../units.js';
import { peakAheadOf } from './flood.js';

const FLOWS_AGREE_WITHIN = 0.1;

/** A point is given in the big number's quantity, but in feet where it floods or the agencies' flows differ. */
export function paramToSay(point, { gauge, course }) {
  if (point.height === null) return 'flow';
  const flow = latestOf(gauge, 'flow')?.value;
  const flowsAgree =
    course.start.flow !== null && Math.abs(flow - course.start.flow) <= Math.abs(flow) * FLOWS_AGREE_WITHIN;
  return point.flow !== null && flowsAgree && !point.stage && headlineOf(gauge).param === 'flow'
    ? 'flow'
    : 'height';
}

function levelWords(point, input) {
  const param = paramToSay(point, input);
  return formatMeasure(param, point[param], input.units);
}

function meaningOf({ stage, height }, { recordFt = null }) {
  const isRecord = recordFt !== null && height > recordFt;
  if (isFlood(stage)) return `, a ${stage} flood${isRecord ? ' above the record' : ''}`;
  if (isRecord) return ', above the record';
  return stage ? ', at flood action stage' : '';
}

function riseClause(rise, input, isSecond) {
  const [level, when] = [levelWords(rise, input), dayPartWords(rise.t, input)];
  const how = (isSecond && ' again') || (rise.isSharp && ' sharply') || '';
  const crest = rise.fallsFirst || isSecond ? `rise${how} to a crest of` : 'crest at';
  const clause = rise.isCrest ? `${crest} ${level} ${when}` : `rise${how} to ${level} by ${when}`;
  return (rise.fallsFirst && !isSecond ? 'fall, then ' : '') + clause + meaningOf(rise, input);
}

function riseWords({ rises }, input) {
  const [first, second] = rises;
  const long = `Forecast to ${rises.map((rise) => riseClause(rise, input, rise === second)).join(', then ')}.`;
  const day = dayWords(first.t, input);
  if (second) {
    const tail = `rising ${day}, again ${dayWords(second.t, input)}`;
    return { long, tail, short: `R${tail.slice(1)}` };
  }
  const rising = first.isSharp ? 'rising sharply' : 'rising';
  const short = first.fallsFirst
    ? `Falling, then ${rising} ${day}`
    : `Rising to ${levelWords(first, input)} by ${day}`;
  return { long, short, tail: `${rising} ${first.fallsFirst ? '' : 'by '}${day}` };
}

const DRIFTS = {
  cresting: { long: 'to crest at', short: 'Cresting at', when: '' },
  rising: { long: 'to rise to', short: 'Rising to', when: 'by ' },
  falling: { long: 'to fall to', short: 'Falling to', when: 'by ' },
  dipping: { long: 'to dip briefly to', short: 'Dipping briefly to', when: '' },
  steady: { long: 'to stay near', short: 'Staying near', when: 'through ' },
  // With no reading of NOAA's own to start from, a level forecast may still be a rise.
  unknown: { long: 'to be near', short: 'Forecast near', when: 'through ' },
};

function driftWords({ drift: { direction, point }, hasStart, worst }, input, stageNow) {
  const words = DRIFTS[direction === 'steady' && !hasStart ? 'unknown' : direction];
  const rest = `${levelWords(point, input)} ${words.when}${dayWords(point.t, input)}`;
  const isUnsaid = stageRank(worst?.stage) > Math.max(stageRank(point.stage), stageRank(stageNow));
  const first = isUnsaid
    ? `to be at ${levelWords(worst, input)} ${dayPartWords(worst.t, input)}${meaningOf(worst, input)}, then `
    : '';
  const meaning = meaningOf(point, input).replace(', ', direction === 'falling' ? ', still ' : ', ');
  return {
    long: `Forecast ${first}${words.long} ${rest}${meaning}.`,
    short: `${words.short} ${rest}`,
    tail: null,
  };
}

/** A flood level ahead replaces the short words, unless the river is there already and no rise brings it back. */
function stageWords({ worst, rises }, input, stageNow) {
  const again = rises.find(({ stage, low }) => isFlood(stage) && !isFlood(low.stage));
  if (stageRank(worst?.stage) <= stageRank(stageNow)) {
    return again ? { tail: `again ${dayWords(again.t, input)}`, namesStage: true } : {};
  }
  const day = dayWords(worst.t, input);
  if (!isFlood(worst.stage))
    return { short: `Flood action stage by ${day}`, tail: `flood action stage by ${day}`, namesStage: true };
  return {
    short: `${STAGE_NAMES[worst.stage]} forecast by ${day}`,
    tail: `${worst.stage}${isFlood(stageNow) ? '' : ' flood'} by ${day}`,
    namesStage: true,
  };
}

function isOvertaken({ rises, drift }, input) {
  const point = rises[0] ?? drift.point;
  const param = paramToSay(point, input);
  const goesUp = rises.length > 0 ? !point.fallsFirst : ['rising', 'cresting'].includes(drift.direction);
  return goesUp && currentOf(input.gauge, param, input.now)?.value > point[param];
}

/** `stageNow` is the flood level that the river is at. `tail` is set when the forecast must not go unsaid. */
export function forecastFinding(input, stageNow) {
  const { course } = input;
  if (!course) return null;
  const words = course.rises.length > 0 ? riseWords(course, input) : driftWords(course, input, stageNow);
  const floods = isFlood(course.worst?.stage);
  return {
    tone: (floods && 'danger') || ((course.worst || course.climbsSharply) && 'notice') || 'plain',
    kind: (floods && 'flood') || (course.rises.length > 0 && 'rising') || 'info',
    ...words,
    ...stageWords(course, input, stageNow),
    long: words.long + (isOvertaken(course, input) ? ' The latest reading is already higher.' : ''),
  };
}

const wasForecast = (stage, day) => ({
  tone: 'danger',
  kind: 'flood',
  stage,
  short: `${STAGE_NAMES[stage]} was forecast for ${day}`,
  tail: `${stage} flood was forecast`,
  long: `A ${stage} flood was forecast for ${day}.`,
});

/** A flood in a saved forecast that has lapsed with no newer word of the river. */
function missedFloodFinding(input) {
  const { gauge, condition, outlook, course, now } = input;
  const seenUntil = condition.freshness === 'fresh' ? now : readAtOf(gauge);
  const staged = (outlook?.lapsedPoints ?? [])
    .filter(({ t }) => t > seenUntil)
    .map((point) => ({ ...point, stage: stageOf(point, outlook) }));
  const worst = greatest(staged, ({ stage }) => stageRank(stage));
  if (!isFlood(worst?.stage) || stageRank(course?.worst?.stage) >= stageRank(worst.stage)) return null;
  return wasForecast(worst.stage, dayWords(worst.t, input));
}

/** An outlook of about the same age says nothing new, and Detail must not be calmer than the gauge's row. */
const isReplacedBy = (outlook, seenAt) =>
  outlook?.checkedAt - seenAt > STALE_AFTER && ![...outlook.pending, ...outlook.failed].includes('forecast');

/** The peak that the Gauge itself carries. No day is given for one ahead, since a flood begins before its peak. */
function peakFinding(input, stageNow) {
  const { gauge, outlook, course, now } = input;
  const { stage, past, isDue } = peakAheadOf(gauge, now) ?? {};
  if (stageRank(stage) <= Math.max(stageRank(stageNow), stageRank(course?.worst?.stage))) return null;
  const seenAt = gauge.forecastSeenAt ?? gauge.fetchedAt;
  if (isReplacedBy(outlook, seenAt)) return null;

  const floods = isFlood(stage);
  const name = floods ? STAGE_NAMES[stage] : 'Flood action stage';
  const subject = floods ? `A ${stage} flood` : name;
  const finding = {
    ...(floods ? { tone: 'danger', kind: 'flood' } : { tone: 'notice', kind: 'rising' }),
    stage,
    isAhead: !past,
    namesStage: true,
    tail: `${isFlood(stageNow) ? stage : name.toLowerCase()} ${past ? 'was ' : ''}forecast`,
  };
  if (!past) return { ...finding, short: `${name} forecast`, long: `${subject} is forecast.` };
  if (isDue)
    return floods ? { ...finding, ...wasForecast(stage, dayWords(gauge.forecastPeakAt, input)) } : null;
  const when = momentWords(seenAt, input);
  return {
    ...finding,
    short: `${name} forecast as of ${when}`,
    long: `${subject} was forecast when last checked, ${when}.`,
  };
}

/**
 * A flood level that is or was forecast, and that the forecast's points ahead do not show: a row has none of them,
 * they can lapse, and some cannot be compared with NOAA's stages.
 */
export function unseenFloodFinding(input, stageNow) {
  const findings = [missedFloodFinding(input), peakFinding(input, stageNow)].filter(Boolean);
  return greatest(findings, ({ stage, isAhead }) => stageRank(stage) + (isAhead ? 0.5 : 0)) ?? null;
}
