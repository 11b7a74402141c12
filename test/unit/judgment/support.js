import { judgeGauge } from '../../../rules/judgment/index.js';
import { currentAlerts, currentOutlook } from '../../../rules/outlook/current.js';
import { HOUR } from '../../../rules/time.js';
import { US_UNITS } from '../../../rules/units.js';
import { gaugeWith, NOW } from '../chart/support.js';

export { NOW };

export const riverAt = (latestCfs, fields) =>
  gaugeWith({
    latestCfs,
    medianCfsToday: latestCfs,
    flowClass: 'normal',
    trend: 'steady',
    fetchedAt: NOW,
    ...fields,
  });

/** NOAA's own latest reading, and then a point every `stepHours`. A level is a flow, or `[flow, height]`. */
export function forecastOf(levels, stepHours = 12) {
  const [observed, ...points] = levels.map((level, step) => {
    const [flow, height = null] = [level].flat();
    return { t: NOW + step * stepHours * HOUR, flow, height };
  });
  return { issuedAt: NOW - 5 * HOUR, observed: levels[0] === null ? null : observed, points };
}

export const levels = (action, minor, moderate = null, major = null) => ({ action, minor, moderate, major });

export const alertOf = (fields) => ({
  event: 'Flood Warning',
  level: 'warning',
  onset: null,
  ends: NOW + 2 * HOUR,
  expires: NOW + HOUR,
  ...fields,
});

const EMPTY_OUTLOOK = {
  checkedAt: NOW,
  forecast: null,
  floodStages: null,
  floodCategory: null,
  floodCategoryAt: NOW,
  rain: null,
  upstream: null,
  pending: [],
  failed: [],
};

/** What the judgment takes, from the parts of an outlook and a list of alerts, both as fetched at NOW. */
export const inputOf = ({ outlook, alerts, failed = false, now = NOW, ...rest }) => ({
  units: US_UNITS,
  now,
  outlook: outlook && currentOutlook({ ...EMPTY_OUTLOOK, ...outlook }, { failed, now }),
  alerts: alerts && currentAlerts({ alerts, checkedAt: NOW }, { failed, now }),
  ...rest,
});

export const judge = (given) => judgeGauge(inputOf(given));
