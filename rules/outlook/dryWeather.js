// When the estimate of a falling river may be shown. It cannot foresee a storm, a thaw or a dam, so anything
// that hints at one, or that is not known, withholds it.
import { conditionOf, headlineOf } from '../gauges/condition.js';
import { formatRange } from '../gauges/range.js';
import { DAY, HOUR } from '../time.js';
import { formatDayName } from '../timeText.js';
import { MEASURES } from '../units.js';
import { DAYS_BEHIND, estimateFall } from './estimate.js';

export const ESTIMATE_READS = DAYS_BEHIND * DAY;
const AHEAD = 3 * DAY;
const KEPT = 3 * HOUR;
const MOST_RAIN_MM = 2.54;
const MELTS_FROM_C = 2;
const WARM_SPELL_C = 5;
const HOURS_FOR_A_MEAN = 20;
const STEP = { least: 0.1, leastCfs: 5, hours: [1, 2, 4], levelHours: 3, timesLevel: 6 };

/** The mean flow of each of the last week's hours up to `end`, oldest first, or null. */
function hourlyMeans(readings, end) {
  const hours = Array.from({ length: DAYS_BEHIND * 24 }, () => []);
  for (const { t, value } of readings) {
    if (value !== null) hours[hours.length - 1 - Math.floor((end - t) / HOUR)]?.push(value);
  }
  return hours.map((values) => (values.length > 0 ? meanOf(values) : null));
}

const meanOf = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** A gate moves a river from one level to another within hours. Weather rounds both corners. */
function hasSuddenSteps(hourly) {
  const change = (from, to) =>
    hourly[from] > 0 && hourly[to] > 0 ? Math.abs(Math.log(hourly[to] / hourly[from])) : NaN;
  const isStep = (from, to) =>
    change(from, to) > STEP.least &&
    Math.abs(hourly[to] - hourly[from]) > STEP.leastCfs &&
    change(from, to) >
      STEP.timesLevel * Math.max(change(from - STEP.levelHours, from), change(to, to + STEP.levelHours));
  return hourly.some((_, from) => STEP.hours.some((hours) => isStep(from, from + hours)));
}

function staysDry(rain, now) {
  if (!rain?.hourlyMm) return false;
  const hourAt = (time) => Math.floor((time - rain.start) / HOUR);
  const [from, to] = [hourAt(now), hourAt(now + AHEAD)];
  const [amounts, temperatures] = [rain.hourlyMm.slice(from, to), rain.hourlyTempC.slice(from, to)];
  const isKnown = (values) => values.length === to - from && !values.includes(null);
  if (!isKnown(amounts) || !isKnown(temperatures)) return false;
  const warmest = Math.max(...temperatures);
  // The snow that a warm spell melts can lie far above the gauge.
  const warmestSoFar = Math.max(...rain.hourlyTempC.slice(0, from).filter((celsius) => celsius !== null));
  const thaws = warmest > MELTS_FROM_C && (rain.snowDepthM > 0 || warmest - warmestSoFar >= WARM_SPELL_C);
  return !thaws && meanOf(amounts) * amounts.length < MOST_RAIN_MM;
}

export function isQuiet(gauge, now) {
  const { freshness, trend } = conditionOf(gauge, now);
  const isFlagged =
    gauge.caveat ||
    gauge.status ||
    gauge.belowDam ||
    gauge.floodAlert ||
    gauge.floodCategory ||
    gauge.forecastCategory;
  return (
    headlineOf(gauge)?.param === 'flow' &&
    freshness === 'fresh' &&
    ['falling', 'steady'].includes(trend) &&
    !isFlagged
  );
}

const risesUpstream = ({ upstream }, now) =>
  upstream?.some((above) => conditionOf(above, now).trend === 'rising' || above.status === 'flood');

/** Whether everything but the gauge's own week allows an estimate. `alerts` is null unless just checked. */
export function allowsEstimate({ gauge, outlook, alerts, now }) {
  const unknown = [...outlook.pending, ...outlook.failed];
  return (
    isQuiet(gauge, now) &&
    alerts?.length === 0 &&
    !['forecast', 'rain', 'upstream'].some((part) => unknown.includes(part)) &&
    !outlook.forecast &&
    !risesUpstream(outlook, now) &&
    staysDry(outlook.rain, now)
  );
}

/** `{from, days: [{at, low, flow, high}]}` from a week of flow Readings, or null. `at` is a day's middle. */
export function estimateFromReadings(readings, drainageSqMi) {
  if (readings.length === 0) return null;
  const from = readings.at(-1).t;
  const hourly = hourlyMeans(readings, from);
  const daily = Array.from({ length: DAYS_BEHIND }, (_, day) => {
    const hours = hourly.slice(day * 24, (day + 1) * 24).filter((mean) => mean !== null);
    return hours.length >= HOURS_FOR_A_MEAN ? meanOf(hours) : null;
  });
  const days = estimateFall(daily, drainageSqMi);
  if (!days || hasSuddenSteps(hourly)) return null;
  return { from, days: days.map((day, index) => ({ at: from + (index + 0.5) * DAY, ...day })) };
}

/** An outlook's estimate, unless it is old or newer readings or alerts give cause for doubt. */
export function currentEstimate({ gauge, outlook, alerts, now }) {
  const estimate = outlook?.estimate;
  if (!estimate || now - estimate.from >= KEPT || alerts?.alerts.length > 0) return null;
  return isQuiet(gauge, now) && !risesUpstream(outlook, now) ? estimate : null;
}

/** To two figures as they are shown, and outward, so that the band never narrows. */
function roundOut(cfs, round, units) {
  const shown = MEASURES.flow.toShown(cfs, units);
  const step = 10 ** (Math.floor(Math.log10(shown)) - 1);
  return MEASURES.flow.fromShown(round(shown / step) * step, units);
}

/** "900 to 1,300 cfs" */
export const formatBand = ({ low, high }, units) =>
  formatRange(
    { param: 'flow', low: roundOut(low, Math.floor, units), high: roundOut(high, Math.ceil, units) },
    units,
  );

export function estimateLine({ days }, units) {
  const last = days.at(-1);
  return {
    title: `With no rain or dam release: ${formatBand(last, units)} by ${formatDayName(last.at)}`,
    detail: 'Creekword’s estimate of that day’s mean, from the last week here. It is not a forecast.',
  };
}
