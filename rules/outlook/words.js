// What is coming, in words. None of them calls a river safe. A line is `{title, detail}`.
import { STALE_AFTER } from '../gauges/condition.js';
import { formatWeekday, isToday } from '../timeText.js';
import { formatMeasure, formatRain } from '../units.js';
import { formatGaugeMoment } from '../zoneText.js';
import { endOfAlert } from './alerts.js';
import { momentWords } from './when.js';

export const STAGE_NAMES = {
  minor: 'Minor flood',
  moderate: 'Moderate flood',
  major: 'Major flood',
};

export const CATEGORY_WORDS = {
  no_flooding: 'Below flood stage',
  // Action stage can be many feet below flood stage, or inches.
  action: 'At flood action stage',
  minor: 'Minor flooding',
  moderate: 'Moderate flooding',
  major: 'Major flooding',
};

export const LEVEL_WORDS = {
  emergency: 'Flood emergency',
  warning: 'Flood warning',
  advisory: 'Flood advisory',
  watch: 'Flood watch',
};

const PART_WORDS = { forecast: 'river forecast', rain: 'rain', upstream: 'upstream gauges' };

const LEVEL_NAMES = { minor: 'Flood stage', moderate: STAGE_NAMES.moderate, major: STAGE_NAMES.major };

/** An outlook's flood levels in `param`, as `[{name, value}]`, lowest first. */
export function floodLevels(outlook, param, names = LEVEL_NAMES) {
  const levels = { height: outlook?.floodStages, flow: outlook?.floodFlows }[param];
  return Object.entries(names)
    .map(([stage, name]) => ({ name, value: levels?.[stage] ?? null }))
    .filter(({ value }) => value !== null);
}

/** "6:00 PM today" or "Fri, Jan 8, 6:00 PM". */
function formatAhead(time, now, gaugeZone) {
  const moment = formatGaugeMoment(time, now, gaugeZone);
  return isToday(time, now) ? `${moment} today` : `${formatWeekday(time)}, ${moment}`;
}

/** NOAA's flood levels or, where those cannot be compared with the gauge, its word for the river. Null with neither. */
export function floodLevelsLine(outlook, { units }) {
  const param = floodLevels(outlook, 'height').length > 0 ? 'height' : 'flow';
  const levels = floodLevels(outlook, param, { action: 'Action stage', ...LEVEL_NAMES }).map(
    ({ name, value }) => `${name.toLowerCase()} ${formatMeasure(param, value, units)}`,
  );
  const { floodCategory } = outlook;
  if (levels.length > 0)
    return {
      title: 'NOAA’s flood levels',
      detail: `${levels.join(', ').replace(/^./, (first) => first.toUpperCase())}.`,
    };
  return floodCategory && { title: CATEGORY_WORDS[floodCategory], detail: 'From NOAA’s latest reading.' };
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

/** The Weather Service sends an emergency under the name of an ordinary warning. */
export const alertTitle = ({ event, level }) =>
  level === 'emergency' ? event.replace(/( (Warning|Statement|Emergency))?$/, ' Emergency') : event;

/** "until Sun 11 AM", "from Fri 6 AM" or "until further notice". `view` is what `momentWords` takes. */
export function alertWhen({ onset, ends }, view) {
  if (onset > view.now) return `from ${momentWords(onset, view)}`;
  return ends === null ? 'until further notice' : `until ${momentWords(ends, view)}`;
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
export const eventsOf = (alerts) => [...new Set(alerts.map(alertTitle))];

/** What the last look for flood alerts can vouch for. */
export function alertCheckWords({ alerts, state, checkedAt }, now, gaugeZone, where = 'at the gauge') {
  if (state === 'checking') return 'Checking for flood alerts.';
  if (checkedAt === null) return 'Flood alerts couldn’t be checked.';
  const when = formatGaugeMoment(checkedAt, now, gaugeZone);
  if (state === 'notChecked') return `Flood alerts were last checked at ${when}.`;
  return alerts.length > 0 ? `Flood alerts checked at ${when}.` : `No flood alerts ${where} as of ${when}.`;
}
