// Sensors glitch, above all in floods. These rules say which readings are not to be believed.
// Readings are `{t, value}` in time order, with a null value where the feed has none.
import { MINUTE } from '../time.js';

const NEIGHBORS_WITHIN = 75 * MINUTE;
const DROP_FROM_CFS = 20;
export const TIDAL_FROM_CFS = 250;

const isDip = (value, neighbor) => value < neighbor / 2;
const isSpike = (value, neighbor) => value > neighbor * 2;

function loneAmong(readings, standsOut) {
  const differs = (reading, neighbor) =>
    neighbor?.value > 0 &&
    Math.abs(neighbor.t - reading.t) <= NEIGHBORS_WITHIN &&
    standsOut(reading.value, neighbor.value);
  return readings.filter(
    (reading, at) =>
      reading.value > 0 && differs(reading, readings[at - 1]) && differs(reading, readings[at + 1]),
  );
}

/** Nearly every series has none, and needs no closer look. */
function hasJump(flow) {
  for (let at = 0, before = null; at < flow.length; at++) {
    const { value } = flow[at];
    if (value === null) continue;
    if (before !== null && (isDip(value, before) || isSpike(value, before))) return true;
    before = value;
  }
  return false;
}

// Dips go first, or a good reading between two of them would look like a spike.
function loneTimes(flow) {
  if (!hasJump(flow)) return new Set();
  const known = flow.filter(({ value }) => value !== null);
  const times = new Set(loneAmong(known, isDip).map(({ t }) => t));
  const others = times.size === 0 ? known : known.filter(({ t }) => !times.has(t));
  for (const { t } of loneAmong(others, isSpike)) times.add(t);
  return times;
}

function withoutTimes({ flow, height }, times) {
  if (times.size === 0) return { flow, height };
  const isKept = ({ t }) => !times.has(t);
  return { flow: flow.filter(isKept), height: height.filter(isKept) };
}

/** Both series without each flow that is under half or over twice both its neighbors, and the height read with it. */
export const withoutLoneReadings = ({ flow = [], height = [] }) =>
  withoutTimes({ flow, height }, loneTimes(flow));

/** Whether much water ran both ways. */
export const runsBothWays = (flow) =>
  flow.some(({ value }) => value < -TIDAL_FROM_CFS) && flow.some(({ value }) => value > TIDAL_FROM_CFS);

/** Whether the last flow is the first one under half of a reading shortly before it. */
export function isUnconfirmedDrop(flow) {
  const latest = flow.at(-1);
  if (!latest || latest.value === null) return false;
  const before = flow
    .slice(flow.findLastIndex(({ t }) => t < latest.t - NEIGHBORS_WITHIN) + 1)
    .filter(({ t, value }) => value !== null && t < latest.t);
  const hasDropped = before.some(
    ({ value }) => value >= DROP_FROM_CFS && latest.value < value / 2 && before.at(-1).value >= value / 2,
  );
  // A tide halves its flow each time that it turns.
  return hasDropped && !runsBothWays(flow);
}

/** As `withoutLoneReadings`, and without a last reading that is still unconfirmed. */
export function trustedReadings(readings) {
  const kept = withoutLoneReadings(readings);
  return isUnconfirmedDrop(kept.flow) ? withoutTimes(kept, new Set([kept.flow.at(-1).t])) : kept;
}
