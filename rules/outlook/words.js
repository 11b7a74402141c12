// What is coming, in words. None of them calls a river safe. A line is `{title, detail}`.
import { STALE_AFTER } from '../gauges/condition.js';
import { currentOf } from '../gauges/latest.js';
import { trendBetween } from '../gauges/trend.js';
import { formatWeekday, isToday } from '../timeText.js';
import { formatMeasure, formatRain } from '../units.js';
import { formatGaugeMoment } from '../zoneText.js';
import { endOfAlert } from './alerts.js';
import { crestAhead } from './forecast.js';
import { FLOOD_STAGES } from './schemas.js';

const STAGE_NAMES = {
  action: 'Action',
  minor: 'Minor flood',
  moderate: 'Moderate flood',
  major: 'Major flood',
};

export const CATEGORY_WORDS = {
  no_flooding: 'Below flood stage',
  action: 'Near flood stage',
  minor: 'Minor flooding',
  moderate: 'Moderate flooding',
  major: 'Major flooding',
};

const DIRECTIONS = {
  rising: { verb: 'Rising to', timing: 'By' },
  falling: { verb: 'Falling to', timing: 'By' },
  steady: { verb: 'Forecast to stay near', timing: 'Through' },
};
const PART_WORDS = { forecast: 'river forecast', rain: 'rain', upstream: 'upstream gauges' };

/** `[{name, value}]`, lowest first. */
export const namedStages = (floodStages) =>
  FLOOD_STAGES.map((stage) => ({ name: STAGE_NAMES[stage], value: floodStages?.[stage] ?? null })).filter(
    ({ value }) => value !== null,
  );

/** "6:00 PM today" or "Fri, Jan 8, 6:00 PM". */
function formatAhead(time, now, gaugeZone) {
  const moment = formatGaugeMoment(time, now, gaugeZone);
  return isToday(time, now) ? `${moment} today` : `${formatWeekday(time)}, ${moment}`;
}

/** "3,590 cfs (7.50 ft)", or whichever of the two the point has. */
function formatLevel(point, units) {
  const [first, second] = ['flow', 'height']
    .filter((param) => point[param] !== null)
    .map((param) => formatMeasure(param, point[param], units));
  return second ? `${first} (${second})` : first;
}

/** The point that sums a forecast up: its crest if one is ahead, else its end. */
function keyPointOf(forecast, gauge, now) {
  const crest = crestAhead(forecast, now);
  const param = crest.flow === null ? 'height' : 'flow';
  const known = forecast.points.filter((point) => point[param] !== null);
  const level = currentOf(gauge, param, now)?.value ?? known[0][param];
  const isPassed = level > crest[param];
  const climbsToIt = !crest.isFirst || trendBetween(param, level, crest[param]) === 'rising';
  if (climbsToIt && !crest.isLast) return { ...crest, verb: 'Crest of', isPassed };
  const end = known.at(-1);
  const direction = trendBetween(param, level, end[param]);
  // A forecast that only climbs, but starts far under the river, has been overtaken: it predicts no fall.
  if (crest.isLast && !crest.isFirst && direction === 'falling') return { ...end, verb: 'High of', isPassed };
  return { ...end, ...DIRECTIONS[direction] };
}

/** For a forecast that has points ahead. */
export function forecastLine({ forecast, floodStages }, { gauge, units, now }) {
  const point = keyPointOf(forecast, gauge, now);
  const when = formatAhead(point.t, now, gauge.timeZone);
  const stage = namedStages(floodStages).findLast(
    ({ value }) => point.height !== null && point.height >= value,
  );
  const detail = [
    `${point.timing ?? 'Expected'} ${when}${stage ? `, in ${stage.name.toLowerCase()} stage` : ''}.`,
    point.isPassed && 'The latest reading is already higher.',
    `NOAA forecast, issued ${formatAhead(forecast.issuedAt, now, gauge.timeZone)}.`,
  ];
  return { title: `${point.verb} ${formatLevel(point, units)}`, detail: detail.filter(Boolean).join(' ') };
}

export function categoryLine({ floodCategory, floodStages }, { units }) {
  const floodsAt = floodStages?.minor ?? null;
  const level = floodsAt === null ? '' : ` Flood stage is ${formatMeasure('height', floodsAt, units)}.`;
  return { title: `${CATEGORY_WORDS[floodCategory]} now`, detail: `From NOAA.${level}` };
}

export function rainLine({ rain }, { gauge, units, now }) {
  const amount = (mm) => formatRain(mm, units).replace('a trace', 'A trace');
  const [ahead, behind] =
    now - rain.at <= STALE_AFTER
      ? ['the next 48 h', 'the last 24 h']
      : [`the 48 h from ${formatGaugeMoment(rain.at, now, gauge.timeZone)}`, 'the 24 h before'];
  return {
    title: rain.next48hMm > 0 ? `${amount(rain.next48hMm)} of rain forecast` : 'No rain forecast',
    detail: `Over ${ahead}, at the gauge. ${rain.last24hMm > 0 ? amount(rain.last24hMm) : 'None'} fell in ${behind}.`,
  };
}

/** "Unavailable right now: river forecast, rain." or null. */
export function uncheckedWords({ unchecked }) {
  const parts = unchecked.map((part) => PART_WORDS[part]).filter(Boolean);
  return parts.length > 0 ? `Unavailable right now: ${parts.join(', ')}.` : null;
}

/** "Until 6:00 PM today", with its start if that is still ahead. */
export function alertPeriod(alert, now, gaugeZone) {
  const end = formatAhead(endOfAlert(alert), now, gaugeZone);
  // Without an end of its own, it is only the message that lapses then.
  const until = alert.ends === null ? `at least ${end}` : end;
  return alert.onset > now
    ? `From ${formatAhead(alert.onset, now, gaugeZone)} until ${until}`
    : `Until ${until}`;
}

/** An alert's text, with the teletype headings ("* WHAT...") as plain ones ("What: "). */
export const alertStory = ({ description, headline }) =>
  (description ?? headline ?? '').replace(
    /^\* ([A-Z])([A-Z ]+)\.\.\. ?/gm,
    (_, first, rest) => `${first}${rest.toLowerCase()}: `,
  );

/** The distinct events among some alerts, most serious first. */
export const eventsOf = (alerts) => [...new Set(alerts.map(({ event }) => event))];

/** What the last look for flood alerts can vouch for. */
export function alertCheckWords({ alerts, state, checkedAt }, now, gaugeZone) {
  if (state === 'checking') return 'Checking for flood alerts.';
  if (checkedAt === null) return 'Flood alerts couldn’t be checked.';
  const when = formatGaugeMoment(checkedAt, now, gaugeZone);
  if (state === 'notChecked') return `Flood alerts were last checked at ${when}.`;
  return alerts.length > 0
    ? `Flood alerts checked at ${when}.`
    : `No flood alerts at the gauge as of ${when}.`;
}
