// What the readings of a gauge and of those above it give reason to say.
import { conditionOf, headlineOf, readAtOf, STATUS_WORDS } from '../gauges/condition.js';
import { conditionWords } from '../gauges/readingWords.js';
import { greatest, isFlood, stageRank } from '../outlook/course.js';
import { momentWords } from '../outlook/when.js';
import { STAGE_NAMES } from '../outlook/words.js';
import { formatDistance } from '../units.js';
import { floodOf, peakAheadOf } from './flood.js';

export function fastRiseFinding(input) {
  const { gauge, condition } = input;
  if (!gauge.risingFast) return null;
  const finding = { tone: 'notice', kind: 'rising' };
  if (condition.risingFast)
    return {
      ...finding,
      short: condition.trendWord,
      tail: condition.trendWord.toLowerCase(),
      long: `${condition.trendWord} now.`,
    };
  const when = momentWords(readAtOf(gauge), input);
  return { ...finding, short: `Was rising fast, ${when}`, long: `Rising fast when last read, ${when}.` };
}

const upstreamWords = (what, { distanceM }, units) => ({
  tone: 'notice',
  kind: 'rising',
  short: `${what} upstream`,
  long: `${what} ${formatDistance(distanceM, units)} upstream.`,
});

/** The worst flood upstream. It has a `tail` if it is worse than `stageNow`, the flood level here. */
export function upstreamFloodFinding({ outlook, units, now }, stageNow) {
  const floods = (outlook?.upstream ?? []).map((gauge) => ({ gauge, ...floodOf(gauge, now) }));
  const worst = greatest(
    floods.filter(({ flooding }) => flooding),
    ({ past, rank }) => (past ? 0 : rank),
  );
  if (!worst) return null;
  const { gauge, past, word } = worst;
  const stage = gauge.floodCategory;
  if (past || !isFlood(stage)) return upstreamWords(past ? 'Was flooding' : 'Flooding', gauge, units);
  const tail = `${stage}${isFlood(stageNow) ? '' : ' flood'} upstream`;
  return { ...upstreamWords(word, gauge, units), ...(stageRank(stage) > stageRank(stageNow) && { tail }) };
}

/** The worst flood forecast for a gauge upstream that is not flooding yet, unless one is forecast here too. */
export function upstreamForecastFinding({ gauge: here, outlook, course, units, now }) {
  if (isFlood(here.forecastCategory) || isFlood(course?.worst?.stage)) return null;
  const peaks = (outlook?.upstream ?? [])
    .filter((gauge) => isFlood(gauge.forecastCategory) && !floodOf(gauge, now).flooding)
    .map((gauge) => ({ gauge, ...peakAheadOf(gauge, now) }));
  const worst = greatest(peaks, ({ past, stage }) => (past ? 0 : stageRank(stage)));
  if (!worst) return null;
  return upstreamWords(`${STAGE_NAMES[worst.stage]} ${worst.past ? 'was ' : ''}forecast`, worst.gauge, units);
}

export function upstreamRiseFinding({ outlook, units, now }) {
  const risen = outlook?.upstream?.filter((gauge) => gauge.risingFast) ?? [];
  if (risen.length === 0) return null;
  const rising = risen.find((gauge) => conditionOf(gauge, now).risingFast);
  return upstreamWords(rising ? 'Rising fast' : 'Was rising fast', rising ?? risen[0], units);
}

export function doubtFinding({ gauge }) {
  if (gauge.status !== 'unconfirmed' || gauge.lead === 'height') return null;
  const short = STATUS_WORDS.unconfirmed.long;
  return {
    tone: 'notice',
    kind: 'unchecked',
    short,
    long: 'Unconfirmed drop: the river may be much higher than this.',
  };
}

/** It has no short words, since a row gives a reading's age already. */
export function staleFinding(input) {
  if (input.condition.freshness === 'fresh') return null;
  const long = `No reading since ${momentWords(readAtOf(input.gauge), input)}.`;
  return { tone: 'notice', kind: 'unchecked', short: null, long };
}

function stateWords(gauge, condition) {
  const { word } = conditionWords(gauge, condition);
  if (condition.flowClass !== 'unknown')
    return word === 'Usually dry' ? 'Usually dry on this date' : `${word} for the date`;
  if (word === 'Not ranked') return 'No record to compare with';
  if (word !== 'Height only') return word;
  return gauge.latestCfs === null ? 'No flow reading' : 'No recent flow reading';
}

/** "High for the date, and falling.", for when there is nothing else to say. */
export function readingSentence({ gauge, condition }) {
  const state = stateWords(gauge, condition);
  if (!condition.trendWord) return `${state}.`;
  const trend = condition.trendWord.toLowerCase().replace('height ', '');
  const isByHeight = headlineOf(gauge)?.param === 'height' || condition.trendWord.startsWith('Height');
  if (condition.flowClass !== 'unknown' && !isByHeight) return `${state}, and ${trend}.`;
  return `${isByHeight ? 'Height' : 'Flow'} is ${trend}. ${state}.`;
}

/** Most gauges have no flood stage, so this is all that tells of their floods. A row gives the class until it is old. */
export function veryHighFinding(input) {
  const { gauge, condition } = input;
  if (gauge.flowClass !== 'veryHigh' || condition.freshness === 'stale') return null;
  const finding = { tone: 'notice', kind: 'high' };
  if (condition.freshness === 'fresh') return { ...finding, short: null, long: readingSentence(input) };
  const when = momentWords(readAtOf(gauge), input);
  return { ...finding, short: `Was very high, ${when}`, long: `Very high when last read, ${when}.` };
}
