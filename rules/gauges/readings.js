// From a site's recent readings to what its gauge shows.
import { DAY, HOUR } from '../time.js';
import { OLD_AFTER, STALE_AFTER } from './condition.js';
import { classOf } from './flowClass.js';
import { isUnconfirmedDrop, runsBothWays, withoutLoneReadings } from './glitches.js';
import { movementOf, NO_MOVEMENT, valueBefore } from './trend.js';

/**
 * @typedef {object} Reading
 * @property {number} t
 * @property {number | null} value
 * @property {string | null} status Why the value is null: a key of STATUS_WORDS.
 * @property {string | null} caveat What the agency says of the value: a key of CAVEAT_WORDS.
 */

export const SILENT_AFTER = 14 * DAY;

/** How much of each series `summarizeSite` needs, up to its last reading. */
export const SUMMARY_SPAN = DAY;

/**
 * The first of a site's series, in their order of preference, that reported within a day of the newest.
 * `lastReadAt(id)` is undefined for one with no readings.
 */
export function chooseSeries(ids, lastReadAt) {
  const newest = Math.max(...ids.map((id) => lastReadAt(id) ?? -Infinity));
  return ids.find((id) => lastReadAt(id) >= newest - DAY) ?? null;
}

/** A series' last reading, with `earlier`, its value 3 hours before. */
function summarize(param, readings) {
  if (readings.length === 0) return null;
  const { t, value, status = null, caveat = null } = readings.at(-1);
  const summary = { t, value, status, caveat, earlier: valueBefore(readings, t) };
  if (param !== 'flow') return summary;
  const lastDay = readings.filter((reading) => reading.t >= t - SUMMARY_SPAN);
  return {
    ...summary,
    status: isUnconfirmedDrop(lastDay) ? 'unconfirmed' : status,
    bothWays: runsBothWays(lastDay),
  };
}

/** All that `describeReadings` needs of a site's flow and height Readings. It does not depend on the clock. */
export function summarizeSite(readings) {
  const { flow, height } = withoutLoneReadings(readings);
  return { flow: summarize('flow', flow), height: summarize('height', height) };
}

const hasValue = (summary) => summary !== null && summary.value !== null;
const isBehind = (flow, height) => height !== null && height.t - flow.t > STALE_AFTER;

function leadOf(flow, height) {
  if (!flow) return 'height';
  return hasValue(height) && (flow.value === null || isBehind(flow, height)) ? 'height' : 'flow';
}

function statusOf(flow, height, isTidal) {
  if (!flow) return height.status;
  if (height?.status === 'flood' && (flow.value === null || isBehind(flow, height))) return 'flood';
  return isTidal && flow.status === 'unconfirmed' ? null : flow.status;
}

function caveatOf(summary, isTidal) {
  if (!hasValue(summary)) return null;
  const own = summary.caveat ?? null;
  return isTidal && (own === null || own === 'estimated') ? 'tidal' : own;
}

/**
 * A Gauge's changing fields, from `summarizeSite`. Null once both series have gone silent.
 * `tidal` says that the agency lists the site as a tidal stream.
 */
export function describeReadings(summaries, medianCfs, now, { tidal = false } = {}) {
  const unlessSilent = (summary) => (summary && now - summary.t <= SILENT_AFTER ? summary : null);
  const flow = unlessSilent(summaries.flow);
  const height = unlessSilent(summaries.height);
  if (!flow && !height) return null;

  const lead = leadOf(flow, height);
  const [leading, other] = lead === 'flow' ? [flow, height] : [height, flow];
  const isTidal = tidal || Boolean(flow?.bothWays);
  const status = statusOf(flow, height, isTidal);
  const isJudged = now - leading.t <= OLD_AFTER && !(lead === 'flow' && status === 'unconfirmed');
  const currentHeight = height?.t >= leading.t - HOUR ? height : null;
  const movement = isJudged ? movementOf({ flow, height: currentHeight }, lead) : NO_MOVEMENT;
  return {
    latestCfs: flow?.value ?? null,
    latestHeightFt: height?.value ?? null,
    latestAt: hasValue(flow) ? flow.t : leading.t,
    heightAt: height?.t ?? null,
    medianCfsToday: flow ? medianCfs : null,
    flowClass: isJudged && lead === 'flow' && !isTidal ? classOf(flow, medianCfs) : 'unknown',
    trend: movement.trend,
    risingFast: movement.risingFast && !isTidal,
    risingSlowly: movement.risingSlowly && !isTidal,
    status,
    lead,
    caveat: caveatOf(leading, isTidal),
    otherCaveat: caveatOf(other, isTidal),
  };
}
