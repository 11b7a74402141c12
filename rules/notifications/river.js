// A gauge as notifications see it. It is worked out once for all who watch that gauge.
import { trustedReadings, withoutLoneReadings } from '../gauges/glitches.js';
import { latestOf } from '../gauges/latest.js';
import { fullName, riverName } from '../gauges/names/index.js';
import { floodOf, isWarning } from '../judgment/flood.js';
import { FLOOD_CATEGORIES } from '../outlook/schemas.js';
import { HOUR } from '../time.js';

/**
 * @typedef {object} River
 * @property {object} gauge
 * @property {string} name
 * @property {string} fullName With its place.
 * @property {string|null} danger A few words for its flood or warning.
 * @property {{range: Object<string, Readings>, level: Object<string, Readings>}} readings By param.
 * @property {Flood|null} flood Null while NOAA's category is unknown.
 * @property {object[]} warnings The warnings and emergencies in force.
 * @property {object} [outlook] A `currentOutlook`, added where somebody's range needs its forecast.
 *
 * @typedef {object} Readings
 * @property {object[]} counted The recent ones that are not ignored, and cannot yet prove a glitch. Any can re-arm.
 * @property {object[]} current Those that can fire: the newest and the one before it, as far as they are not
 *   ignored, and none when the newest is too old.
 *
 * @typedef {object} Flood Categories are indexes of FLOOD_CATEGORIES.
 * @property {number} category
 * @property {number} heldCategory The highest one that the river has not yet clearly fallen out of.
 * @property {number|null} at The time of NOAA's reading, or null if that is too old to fire.
 */

export const FIRES_WITHIN = 3 * HOUR;

const COUNTS = {
  range: (_param, { value, caveat }) => value !== null && (!caveat || caveat === 'estimated'),
  level: (param, { value, caveat }) =>
    value !== null && !(param === 'flow' && (caveat === 'ice' || caveat === 'backwater')),
};

/** Whether a value is far enough from a bound to re-arm: 5% and 1 cfs, or 0.1 ft. */
export function isClearOf(param, value, bound) {
  const margin = param === 'flow' ? Math.max(1, 0.05 * Math.abs(bound)) : 0.1;
  // The allowance keeps 8 - 7.9 from counting as under 0.1.
  return Math.abs(value - bound) >= margin - 1e-9;
}

/** Without a last reading that would be a lone one, if the next went back to where the river was. */
function withoutUnprovenJump({ flow, height }) {
  if (flow.length < 2) return { flow, height };
  const goingBack = { ...flow.at(-2), t: flow.at(-1).t + 1 };
  const kept = withoutLoneReadings({ flow: [...flow, goingBack], height });
  return { flow: kept.flow.slice(0, -1), height: kept.height };
}

function readingsFor(kind, param, { gauge, stored, trusted, proven, now }) {
  const isTidal = latestOf(gauge, param)?.caveat === 'tidal';
  const counts = (reading) => COUNTS[kind](param, reading) && !(isTidal && kind === 'range');
  const lastTwo = trusted[param].slice(-2);
  const newestAt = lastTwo.at(-1)?.t;
  const canFire = newestAt === stored[param].at(-1)?.t && now - newestAt <= FIRES_WITHIN;
  return {
    counted: proven[param].filter(counts),
    current: canFire ? lastTwo.slice(lastTwo.findLastIndex((reading) => !counts(reading)) + 1) : [],
  };
}

/** `status` is NOAA's `{category, current, observed}`. `levels` is `{flow, height}`, each by category or null. */
export function describeFlood(status, levels, now) {
  const category = FLOOD_CATEGORIES.indexOf(status?.category);
  if (category < 0) return null;
  const { current, observed } = status;
  const isNear = (name) =>
    Object.entries(levels ?? {}).some(([param, byName]) => {
      const [value, bound] = [observed?.[param] ?? null, byName?.[name] ?? null];
      return value !== null && bound !== null && !isClearOf(param, value, bound);
    });
  return {
    category,
    heldCategory: Math.max(category, FLOOD_CATEGORIES.findLastIndex(isNear)),
    at: current && now - observed?.t <= FIRES_WITHIN ? observed.t : null,
  };
}

/** `stored` is the last hours' `{flow, height}`, and `alerts` are those in force. */
export function describeRiver({ gauge, stored, flood, alerts }, now) {
  const trusted = trustedReadings(stored);
  const known = { gauge, stored, trusted, proven: withoutUnprovenJump(trusted), now };
  const forKind = (kind) => ({
    flow: readingsFor(kind, 'flow', known),
    height: readingsFor(kind, 'height', known),
  });
  return {
    gauge,
    name: riverName(gauge.name),
    fullName: fullName(gauge.name),
    danger: floodOf(gauge, now)?.word ?? null,
    readings: { range: forKind('range'), level: forKind('level') },
    flood,
    warnings: alerts.filter(({ level }) => isWarning(level)),
  };
}
