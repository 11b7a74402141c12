// What is known around a creek, in words. None of them gives it a flow, or a verdict on crossing.
import { riverName } from '../gauges/names/index.js';
import { dayWords, momentWords } from '../outlook/when.js';
import { DAY, floorTo, HOUR } from '../time.js';
import { formatDate, formatHour } from '../timeText.js';
import { formatArea, formatDistance, formatRain } from '../units.js';
import { zoneSuffix } from '../zoneText.js';

export const JUDGE_AT_THE_WATER = 'Judge a crossing only at the water.';

const ROUGH_FIX_M = 100;
const RAIN_IS_CURRENT_FOR = 6 * HOUR;
const RAIN_AHEAD = 3 * DAY;
const MOST_OF_THE_RAIN = 0.95;

export const creekTitle = ({ name }) => name ?? 'Unnamed creek';

/**
 * "No gauge · drains 11 sq mi · into the Sauk River". Under a spot's own `label`, the creek's name comes first.
 * `brief` keeps what a row has room for.
 */
export function creekFacts({ creek, isGauged, isMapped, neighbors }, units, { label, brief = false } = {}) {
  const { name, drainageSqMi, into } = creek;
  const facts = [
    label && label !== name && name,
    // A missing tile could be the one that names its gauge.
    isGauged === false && isMapped && (neighbors.length > 0 ? 'no gauge near' : 'no gauge'),
    !brief && drainageSqMi && `drains ${formatArea(drainageSqMi, units)}`,
    !(brief && name) && into && `into ${/\b(River|Rio)\b/.test(into) ? 'the ' : ''}${into}`,
  ];
  return facts
    .filter(Boolean)
    .join(' · ')
    .replace(/^./, (first) => first.toUpperCase());
}

/** For the water nearest to a fix. A rough fix may have found the wrong one. */
export function hereText({ meters, accuracyM }, units) {
  const distance = `The nearest mapped water, ${formatDistance(meters, units)} from you.`;
  return accuracyM > ROUGH_FIX_M
    ? `${distance} Your position is only good to ${formatDistance(accuracyM, units)}.`
    : distance;
}

/** The known hours of `rain` from one time to another, as `[{t, mm}]`. */
const hoursOf = ({ start, hourlyMm }, from, to) =>
  hourlyMm
    .map((mm, hour) => ({ t: start + hour * HOUR, mm }))
    .filter(({ t, mm }) => t >= from && t < to && mm !== null);

const totalOf = (hours) => hours.reduce((total, { mm }) => total + mm, 0);

/** When nearly all of it will have fallen; with none, the end of the forecast. */
function endOfRain(hours) {
  const most = MOST_OF_THE_RAIN * totalOf(hours);
  let fallen = 0;
  return (hours.find(({ mm }) => (fallen += mm) > most) ?? hours.at(-1)).t;
}

/** "0.90 in of rain fell in the last day; 1.40 in more by Friday." An old forecast is never passed off as rain that fell. */
export function rainText(rain, { units, now, timeZone }) {
  if (!rain?.hourlyMm?.length) return 'Rain couldn’t be checked.';
  const isCurrent = now - rain.fetchedAt <= RAIN_IS_CURRENT_FOR;
  const at = floorTo(isCurrent ? now : rain.fetchedAt, HOUR);
  const [behind, ahead] = [hoursOf(rain, at - DAY, at), hoursOf(rain, at, at + RAIN_AHEAD)];
  const [fell, coming] = [totalOf(behind), totalOf(ahead)];

  function behindWords() {
    const isWhole = behind.length === DAY / HOUR;
    if (fell === 0) return isWhole ? 'no rain in the last day' : 'recent rain unknown';
    return `${isWhole ? '' : 'at least '}${formatRain(fell, units)} of rain fell in the last day`;
  }

  function aheadWords() {
    if (ahead.length === 0) return 'no forecast';
    const day = dayWords(endOfRain(ahead), { now });
    const forecast = isCurrent ? 'forecast' : 'was forecast';
    if (coming === 0) return `none ${forecast} through ${day}`;
    return `${formatRain(coming, units)} ${fell > 0 ? 'more' : 'of rain'} ${forecast} by ${day}`;
  }

  const asOf = isCurrent ? '' : `as of ${momentWords(rain.fetchedAt, { gauge: { timeZone }, now })}: `;
  return `${asOf}${behindWords()}; ${aheadWords()}.`.replace(/^./, (first) => first.toUpperCase());
}

/**
 * For gauges that swing each day, when they have been lowest; else null. `dailyLows` is `[{siteId, hourUtc}]`.
 * It names no cause, since a sewage plant or a turbine can look just like melt.
 */
export function dailyLowText(gauges, { dailyLows, checkedAt }, now) {
  const hours = dailyLows
    .filter((low) => gauges.some(({ siteId }) => siteId === low.siteId))
    .map(({ hourUtc }) => hourUtc);
  if (hours.length === 0) return null;
  // The shortest stretch of the clock that holds them all, which can pass midnight.
  const stretches = hours.map((from) => ({
    from,
    length: Math.max(...hours.map((hour) => (hour - from + 24) % 24)),
  }));
  const [{ from, length }] = stretches.sort((a, b) => a.length - b.length);
  const clock = (hour) => formatHour(floorTo(now, DAY) + hour * HOUR);
  const when = length <= 1 ? `around ${clock(from)}` : `between ${clock(from)} and ${clock(from + length)}`;
  const only = gauges.find(({ siteId }) => dailyLows.some((low) => low.siteId === siteId));
  const several = hours.length === gauges.length ? 'They' : hours.length;
  const swing = hours.length === 1 ? `${riverName(only.name)} rises and falls` : `${several} rise and fall`;
  const lately =
    now - checkedAt > DAY
      ? `In the days to ${formatDate(checkedAt, now)} the low came`
      : 'Lately the low has come';
  return `${swing} each day. ${lately} ${when}${zoneSuffix(now, gauges[0].timeZone)}.`;
}
