// From a sensor's readings, `{t, value, status}` in time order, to what its gauge shows.
import { DAY, HOUR, MINUTE } from '../time.js';
import { OLD_AFTER } from './condition.js';
import { classifyFlow } from './flowClass.js';
import { isFastRise, trendBetween, valueBefore } from './trend.js';

export const SILENT_AFTER = 14 * DAY;

const DROP_WITHIN = 75 * MINUTE;
const DROP_FROM_CFS = 20;

/**
 * The first of a site's sensors, in their order of preference, that reported within a day of the newest.
 * `lastReadAt(sensor)` is undefined for one with no readings.
 */
export function chooseSensor(sensors, lastReadAt) {
  const newest = Math.max(...sensors.map((sensor) => lastReadAt(sensor) ?? -Infinity));
  return sensors.find((sensor) => lastReadAt(sensor) >= newest - DAY) ?? null;
}

/** Whether the last flow is the first one under half of a reading shortly before it. */
export function isUnconfirmedDrop(readings) {
  const latest = readings.at(-1);
  if (latest.value === null) return false;
  const before = readings.filter(
    ({ t, value }) => value !== null && t < latest.t && t >= latest.t - DROP_WITHIN,
  );
  return before.some(
    ({ value }) => value >= DROP_FROM_CFS && latest.value < value / 2 && before.at(-1).value >= value / 2,
  );
}

/** A sensor's last reading, with `earlier`, its value 3 hours before. */
export function summarize(param, readings) {
  const { t, value, status } = readings.at(-1);
  const doubted = param === 'flow' && isUnconfirmedDrop(readings);
  return { t, value, status: doubted ? 'unconfirmed' : status, earlier: valueBefore(readings, t) };
}

function risesFast(flow, height, latestAt) {
  const byFlow = flow !== null && isFastRise('flow', flow.earlier, flow.value);
  const heightIsCurrent = height !== null && height.t >= latestAt - HOUR;
  return byFlow || (heightIsCurrent && isFastRise('height', height.earlier, height.value));
}

/** A Gauge's changing fields, from its two sensors' summaries. Null once both have gone silent. */
export function describeReadings(summaries, medianCfs, now) {
  const unlessSilent = (summary) => (summary && now - summary.t <= SILENT_AFTER ? summary : null);
  const flow = unlessSilent(summaries.flow);
  const height = unlessSilent(summaries.height);
  const main = flow ?? height;
  if (!main) return null;

  const latestCfs = flow?.value ?? null;
  const latestHeightFt = height?.value ?? null;
  // The time belongs to the number that is shown, which is the height while flow has no value.
  const latestAt = latestCfs === null && latestHeightFt !== null ? height.t : main.t;
  const judged = main.status !== 'unconfirmed' && now - latestAt <= OLD_AFTER;
  return {
    latestCfs,
    latestHeightFt,
    latestAt,
    heightAt: height?.t ?? null,
    medianCfsToday: flow ? medianCfs : null,
    flowClass: judged ? classifyFlow(latestCfs, medianCfs) : 'unknown',
    trend: judged ? trendBetween(flow ? 'flow' : 'height', main.earlier, main.value) : 'unknown',
    risingFast: judged && risesFast(flow, height, latestAt),
    status: main.status,
  };
}
