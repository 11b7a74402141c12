// What each row of Favorites says, now or for a day ahead, and the order of the rows.
import { standingOf, verdictOf } from '../gauges/verdict.js';
import { judgeDay, judgeGauge } from '../judgment/index.js';
import { currentAlerts, currentOutlook } from '../outlook/current.js';
import { currentEstimate, formatBand } from '../outlook/dryWeather.js';
import { REPORT_LIFETIME } from '../reports/expiry.js';
import { wordLabel } from '../reports/words.js';
import { DAY, HOUR } from '../time.js';
import { formatWeekday, isToday } from '../timeText.js';
import { formatAirTemperature } from '../units.js';
import { daylightOn } from './days.js';

const TEMPERATURE_HOLDS = 6 * HOUR;

/** One short fact about the water: a report of the last day, else its temperature, else an older report. */
export function waterFact({ temperature, clarity }, { units, now, hiddenReportIds = [] }) {
  const age = clarity && !hiddenReportIds.includes(clarity.reportId) ? now - clarity.t : Infinity;
  if (age > DAY && temperature && now - temperature.t <= TEMPERATURE_HOLDS)
    return formatAirTemperature(temperature.value, units);
  if (age > REPORT_LIFETIME) return null;
  return wordLabel(clarity.word) + (isToday(clarity.t, now) ? '' : ` ${formatWeekday(clarity.t)}`);
}

/** The dry-weather estimate stands in only for "No forecast" with nothing worse than a high level, and never without its "if". */
function withEstimate(judgment, input, { from, to }, toneNow) {
  const { outlook, range, units } = input;
  const estimate = currentEstimate(input);
  const isCalm =
    (judgment.tone === 'plain' || judgment.kind === 'high') &&
    toneNow !== 'danger' &&
    outlook.forecastState === 'none';
  const day = estimate?.days.find(({ at }) => Math.abs(at - (from + to) / 2) <= DAY / 2);
  if (!isCalm || !day) return judgment;
  const ends = [day.low, day.high];
  const isWithin = range?.param === 'flow' && ends.every((end) => standingOf(end, range, units) === 'within');
  const flows = formatBand(day, units);
  return {
    ...judgment,
    short: `If dry: ${flows}${isWithin ? ', in range' : ''}`,
    verdict: isWithin ? 'ifDry' : null,
  };
}

function judge(input, daylight) {
  const present = judgeGauge(input);
  if (daylight) return withEstimate(judgeDay(input, daylight), input, daylight, present.tone);
  return { ...present, verdict: verdictOf(input.gauge, input.range, input.now, input.units) };
}

function rowOf(favorite, known) {
  const { summaries, ranges, findGauge, date, failed, checking, units, now } = known;
  const summary = summaries.get(favorite.siteId);
  const gauge = findGauge(favorite.siteId);
  const range = ranges[favorite.siteId] ?? null;
  if (!gauge) return { favorite, gauge, range };
  const outlook = currentOutlook(summary?.outlook, { failed, findGauge, now });
  const alerts = currentAlerts(summary?.alerts, { failed, checking, now });
  const daylight = date === null ? null : daylightOn(date, gauge);
  const judgment = judge({ gauge, outlook, alerts, range, units, now }, daylight);
  const fact = summary ? waterFact(summary, known) : null;
  return { favorite, gauge, range, outlook, daylight, judgment, fact, recent: summary?.recent ?? null };
}

const GOOD_VERDICTS = ['within', 'partly', 'ifDry'];

/** A danger leads the present. For a day ahead it is never among the places to go, whatever its range. */
function rankOf({ judgment, daylight }) {
  const last = GOOD_VERDICTS.length;
  if (judgment?.tone === 'danger') return daylight ? last : -1;
  return GOOD_VERDICTS.includes(judgment?.verdict) ? GOOD_VERDICTS.indexOf(judgment.verdict) : last;
}

/**
 * The rows for `date` (one of `nextDays`, or null for now): rivers in range first, and otherwise in the user's order.
 * `known` is `{summaries, ranges, findGauge, date, failed, checking, hiddenReportIds, units, now}`.
 * A favorite whose gauge is not reporting has a row whose `gauge` is null.
 */
export const favoriteRows = (favorites, known) =>
  favorites.map((favorite) => rowOf(favorite, known)).sort((a, b) => rankOf(a) - rankOf(b));
