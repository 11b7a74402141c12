// What a push says. Its body reads whole without its title. A `reader` is `{units, zone, now}`.
import { conditionOf, headlineOf } from '../gauges/condition.js';
import { formatReading } from '../gauges/readingWords.js';
import { trendBetween } from '../gauges/trend.js';
import { nextChange, rangeAhead } from '../judgment/range.js';
import { FLOOD_CATEGORIES } from '../outlook/schemas.js';
import { alertTitle, alertWhen } from '../outlook/words.js';
import { formatMeasure } from '../units.js';
import { formatGaugeMoment } from '../zoneText.js';

/** The gauge's own trend looks back three hours, so a sharp turn since the last reading overrules it. */
function directionOf(gauge, param, [previous, newest], now) {
  const { trend, trendWord } = conditionOf(gauge, now);
  const lastStep = newest ? trendBetween(param, previous.value, newest.value) : 'steady';
  if (lastStep !== 'steady' && lastStep !== trend) return lastStep;
  const isClimbingAgain = trend === 'falling' && newest?.value > previous.value;
  return isClimbingAgain ? null : trendWord?.toLowerCase();
}

/** "2,150 cfs and falling at 7:15 AM", or null with no current reading from `since` on. */
function readingWords({ gauge, readings }, param, { units, zone, now }, since = 0) {
  const current = readings.level[param]?.current ?? [];
  const newest = current.at(-1);
  if (!newest || newest.t < since) return null;
  const reading = formatReading({ param, value: newest.value, caveat: newest.caveat }, units);
  const direction = directionOf(gauge, param, current, now);
  const time = formatGaugeMoment(newest.t, now, gauge.timeZone, zone);
  return `${reading}${direction ? ` and ${direction}` : ''} at ${time}`;
}

const headlineWords = (river, reader, since) =>
  readingWords(river, headlineOf(river.gauge)?.param, reader, since);

/** A flood or a warning comes first, even for someone who did not ask about floods. */
function crossingWords(river, param, what, reader) {
  const sentence = `${river.name} ${what}: ${readingWords(river, param, reader)}`;
  return { title: river.fullName, body: river.danger ? `${river.danger}. ${sentence}` : sentence };
}

export function rangeWords(river, range, reader) {
  const { title, body } = crossingWords(river, range.param, 'is in your range', reader);
  const { changes } = rangeAhead({ gauge: river.gauge, outlook: river.outlook, range, ...reader });
  const leaving = changes.filter(({ verdict }) => verdict !== 'within');
  const ahead = nextChange('within', leaving, reader);
  return { title, body: ahead ? `${body}. Forecast to be ${ahead.next}` : body };
}

export const levelWords = (river, { param, value }, reader) =>
  crossingWords(river, param, `has passed ${formatMeasure(param, value, reader.units)}`, reader);

export function categoryWords(river, reader) {
  const { gauge, flood } = river;
  // NOAA can be ahead of the gauge's own feed, whose last number is then still below the stage.
  const reading = readingWords(river, 'height', reader, flood.at) ?? headlineWords(river, reader, flood.at);
  const asOf = formatGaugeMoment(flood.at, reader.now, gauge.timeZone, reader.zone);
  const what = `${river.name} has reached ${FLOOD_CATEGORIES[flood.category]} flood stage`;
  return { title: river.fullName, body: reading ? `${what}: ${reading}` : `${what}, as of ${asOf}` };
}

/** "Sauk River", "Sauk River and Skagit River" or "Sauk River and 3 more of your rivers". */
function listRivers(rivers) {
  const [first, ...others] = new Set(rivers.map(({ name }) => name));
  if (others.length === 0) return first;
  return `${first} and ${others.length === 1 ? others[0] : `${others.length} more of your rivers`}`;
}

/** A warning covers an area, so it is "near" a river. It may be meant for another one there. */
export function warningWords(warning, rivers, reader) {
  const [river] = rivers;
  const county = warning.county ? ` for part of ${warning.county},` : '';
  const what = `${alertTitle(warning)} ${alertWhen(warning, reader)}${county} near ${listRivers(rivers)}`;
  const reading = headlineWords(river, reader);
  const whose = rivers.every(({ name }) => name === river.name) ? '' : `. ${river.name}`;
  return { title: river.fullName, body: reading ? `${what}${whose}: ${reading}` : what };
}
