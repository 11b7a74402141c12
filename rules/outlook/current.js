// What the phone may still claim of an outlook or an alert check, which can be saved copies of any age.
import { DAY } from '../time.js';
import { activeAlerts, isCheckCurrent } from './alerts.js';
import { currentFloodCategory, forecastAhead } from './forecast.js';
import { OUTLOOK_PARTS } from './schemas.js';

const RAIN_LAPSES_AFTER = 2 * DAY;

const NO_OUTLOOK = {
  ...Object.fromEntries(OUTLOOK_PARTS.map((part) => [part, null])),
  checkedAt: null,
  pending: [],
  failed: [],
};

/** An answer, with the `saved` one's part wherever the server could not give its own. */
export function keepSavedParts(answer, saved) {
  const kept = { ...answer };
  for (const part of OUTLOOK_PARTS) {
    const isUnknown = answer.pending?.includes(part) || answer.failed?.includes(part);
    if (!isUnknown || answer[part] !== null) continue;
    kept[part] = saved[part];
    if (part === 'floodCategory') kept.floodCategoryAt = saved.floodCategoryAt;
  }
  return kept;
}

function newestOf(upstreamGauge, listed) {
  return listed?.latestAt >= upstreamGauge.latestAt ? { ...upstreamGauge, ...listed } : upstreamGauge;
}

/**
 * The parts of an outlook, which can be null, that still hold. `unchecked` names those that are missing because
 * their service failed or is slow. `findGauge(siteId)` gives the map's reading of an upstream gauge, in case it is newer.
 */
export function currentOutlook(answer, { failed, findGauge, now }) {
  const outlook = answer ?? NO_OUTLOOK;
  const parts = {
    forecast: forecastAhead(outlook.forecast, now),
    floodStages: outlook.floodStages,
    floodCategory: currentFloodCategory(outlook, now),
    rain: outlook.rain && now - outlook.rain.at <= RAIN_LAPSES_AFTER ? outlook.rain : null,
    upstream: outlook.upstream?.map((gauge) => newestOf(gauge, findGauge(gauge.siteId))) ?? null,
  };
  const failedParts = failed ? OUTLOOK_PARTS : [...outlook.failed, ...outlook.pending];
  return {
    ...parts,
    checkedAt: outlook.checkedAt,
    unchecked: failedParts.filter((part) => parts[part] === null),
  };
}

function checkStateOf(answer, { failed, checking, now }) {
  if (failed) return 'notChecked';
  if (answer && isCheckCurrent(answer.checkedAt, now)) return 'checked';
  return checking ? 'checking' : 'notChecked';
}

/**
 * `{alerts, state, checkedAt}`. `state` is 'checked', 'checking' or 'notChecked', and only the first means that
 * there are no other alerts. A saved alert holds until it ends, whatever the state.
 */
export const currentAlerts = (answer, check) => ({
  alerts: answer ? activeAlerts(answer.alerts, check.now) : [],
  state: checkStateOf(answer, check),
  checkedAt: answer?.checkedAt ?? null,
});
