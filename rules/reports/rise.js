// "Wadeable" must not outlive the water that it described.
import { freshnessOf, readAtOf, STALE_AFTER } from '../gauges/condition.js';
import { currentOf, latestOf } from '../gauges/latest.js';
import { floodOf } from '../judgment/flood.js';
import { seenAt } from './delay.js';

const RISEN_FLOW_SHARE = 0.25;
const RISEN_HEIGHT_FT = 0.5;
// Keeps 4.1 - 3.6 from falling short of 0.5.
const SLACK = 1e-9;
// High water often breaks a gauge without the agency's saying so.
const HIDES_A_RISE = ['equipment', 'unavailable', 'unconfirmed'];

/** The gauge's readings to keep with a report posted now. */
export function readingsAtPosting(gauge, now) {
  const valueOf = (param) => (gauge && currentOf(gauge, param, now))?.value ?? null;
  return { cfs: valueOf('flow'), heightFt: valueOf('height') };
}

function roseBy(report, gauge, param, then, amount) {
  const latest = latestOf(gauge, param);
  // A saved reading can be older than the one that the report was stamped with.
  if (then === null || !latest || latest.t < seenAt(report) - STALE_AFTER) return false;
  return latest.value > then && latest.value - then >= amount - SLACK;
}

/** Whether flow is up 25% or height 0.5 ft since the report was made, or a flood has silenced the gauge since. */
export function hasRisenSince(report, gauge) {
  if (!gauge) return false;
  const { cfs, heightFt } = report;
  const hasLostReading =
    (cfs !== null && gauge.latestCfs === null) || (heightFt !== null && gauge.latestHeightFt === null);
  return (
    (gauge.status === 'flood' && hasLostReading) ||
    roseBy(report, gauge, 'flow', cfs, Math.abs(cfs) * RISEN_FLOW_SHARE) ||
    roseBy(report, gauge, 'height', heightFt, RISEN_HEIGHT_FT)
  );
}

/** The worst thing that a gauge has against wading, as `{state, past}`, or null. */
function worstForWading(gauge, now) {
  const flood = floodOf(gauge, now);
  if (flood?.flooding || flood?.warned)
    return { state: flood.flooding ? 'flooding' : `under a flood ${gauge.floodAlert}`, past: flood.past };
  const states = [gauge.flowClass === 'veryHigh' && 'very high', gauge.risingFast && 'rising fast'].filter(
    Boolean,
  );
  const past = freshnessOf(readAtOf(gauge), now) !== 'fresh';
  return states.length > 0 ? { state: states.join(' and '), past } : null;
}

/** Why not to trust a report's "Wadeable", or null. With age it turns to the past tense, and never goes. */
export function wadingWarning(report, gauge, now) {
  if (!report.wadeable || !gauge) return null;
  const worst = worstForWading(gauge, now);
  if (worst?.past) return `May not be wadeable: the river was ${worst.state} when last checked`;
  if (worst) return `May not be wadeable: the river is ${worst.state}`;
  const isBlind = HIDES_A_RISE.includes(gauge.status) && !currentOf(gauge, 'height', now);
  return isBlind ? 'May not be wadeable: the gauge can’t show a rise now' : null;
}
