// What the phone may still claim of an outlook or an alert check, which can be saved copies of any age.
import { STALE_AFTER } from '../gauges/condition.js';
import { newerReading } from '../gauges/newer.js';
import { DAY } from '../time.js';
import { byGravity, isCheckCurrent } from './alerts.js';
import { currentFloodCategory, forecastAhead } from './forecast.js';
import { FLOOD_STAGES, OUTLOOK_PARTS } from './schemas.js';

const RAIN_LAPSES_AFTER = 2 * DAY;

const NO_OUTLOOK = {
  ...Object.fromEntries(OUTLOOK_PARTS.map((part) => [part, null])),
  checkedAt: null,
  pending: [],
  failed: [],
};

/** An answer, with the `saved` one's part wherever the server could not give its own. */
export function keepSavedParts(answer, saved) {
  if (!saved) return answer;
  const kept = { ...answer };
  for (const part of OUTLOOK_PARTS) {
    const isUnknown = answer.pending?.includes(part) || answer.failed?.includes(part);
    if (!isUnknown || answer[part] !== null) continue;
    kept[part] = saved[part];
    if (part === 'floodCategory') kept.floodCategoryAt = saved.floodCategoryAt;
    if (part === 'floodStages') kept.floodFlows = answer.floodFlows ?? saved.floodFlows;
  }
  return kept;
}

/** The same for an area's outlook, whose saved alerts last on as the last good check. */
export function keepSavedAreaParts(answer, saved) {
  const lastAlerts = answer.lastAlerts ?? saved?.alerts ?? saved?.lastAlerts ?? null;
  return { ...keepSavedParts(answer, saved), lastAlerts: answer.alerts ? null : lastAlerts };
}

const newestOf = (upstreamGauge, listed) => ({ ...upstreamGauge, ...newerReading(upstreamGauge, listed) });

/** The points still ahead. `start` is the last that NOAA measured or expected before them. */
function currentForecast(forecast, now) {
  const ahead = forecastAhead(forecast, now);
  if (!ahead) return null;
  const passed = forecast.points.findLast(({ t }) => t <= now);
  const { observed = null } = forecast;
  return { ...ahead, start: passed && !(observed?.t >= passed.t) ? passed : observed };
}

function lastFloodOf({ lastFlood = null, floodCategory, floodCategoryAt }) {
  return FLOOD_STAGES.includes(floodCategory) && !(lastFlood?.at >= floodCategoryAt)
    ? { category: floodCategory, at: floodCategoryAt }
    : lastFlood;
}

function forecastStateOf(answer, forecast, { failed, now }) {
  if (forecast) return 'ready';
  if (!answer) return failed ? 'notChecked' : 'checking';
  if (answer.pending.includes('forecast'))
    return failed || now - answer.checkedAt > STALE_AFTER ? 'notChecked' : 'checking';
  // Many gauges are forecast only at high water, so an old "none" says little.
  const isOld = failed && now - answer.checkedAt > DAY;
  return answer.forecast || answer.failed.includes('forecast') || isOld ? 'notChecked' : 'none';
}

/**
 * An outlook, which can be null, with only the parts that still hold, and:
 * - `forecastState`: 'ready', 'none', 'checking' or 'notChecked'.
 * - `lapsedPoints`: those of the forecast that are no longer shown.
 * - `lastFlood`: the flood category that was last seen, once there is no current one.
 * - `unchecked`: the parts that are missing because their service failed or is slow.
 *
 * `findGauge(siteId)` gives the map's reading of an upstream gauge, in case it is newer.
 */
export function currentOutlook(answer, { failed = false, findGauge, now }) {
  const outlook = answer ?? NO_OUTLOOK;
  const parts = {
    forecast: currentForecast(outlook.forecast, now),
    floodStages: outlook.floodStages,
    floodCategory: currentFloodCategory(outlook, now),
    rain: outlook.rain && now - outlook.rain.at <= RAIN_LAPSES_AFTER ? outlook.rain : null,
    upstream: outlook.upstream?.map((gauge) => newestOf(gauge, findGauge?.(gauge.siteId))) ?? null,
  };
  const failedParts = failed ? OUTLOOK_PARTS : [...outlook.failed, ...outlook.pending];
  return {
    ...outlook,
    ...parts,
    forecastState: forecastStateOf(answer, parts.forecast, { failed, now }),
    lapsedPoints: outlook.forecast?.points.filter(({ t }) => !parts.forecast || t <= now) ?? [],
    lastFlood: parts.floodCategory ? null : lastFloodOf(outlook),
    unchecked: failedParts.filter((part) => parts[part] === null),
  };
}

function checkStateOf(answer, { failed, checking, now }) {
  if (failed) return 'notChecked';
  if (answer && isCheckCurrent(answer.checkedAt, now)) return 'checked';
  return checking ? 'checking' : 'notChecked';
}

/**
 * `{alerts, state, checkedAt}`. `state` is 'checked', 'checking' or 'notChecked', and only the first means
 * that `alerts` are in force and there are no others. Otherwise they are those of the last check, however old.
 */
export function currentAlerts(answer, check) {
  const state = checkStateOf(answer, check);
  const asOf = state === 'checked' ? check.now : answer?.checkedAt;
  return {
    alerts: (answer?.alerts ?? []).filter(({ ends }) => ends === null || ends > asOf).sort(byGravity),
    state,
    checkedAt: answer?.checkedAt ?? null,
  };
}

/** A `currentAlerts`, or in its place the server's last good check, if the outlook has a later one. */
export function withLastAlerts(check, { lastAlerts }, now) {
  const isLater = lastAlerts?.checkedAt > (check.checkedAt ?? -Infinity);
  return isLater ? currentAlerts(lastAlerts, { failed: true, now }) : check;
}
