// "Wadeable" must not outlive the water that it described.
import { STALE_AFTER } from '../gauges/condition.js';
import { currentOf } from '../gauges/latest.js';
import { seenAt } from './delay.js';

const RISEN_FLOW_SHARE = 0.25;
const RISEN_HEIGHT_FT = 0.5;
// Keeps 4.1 - 3.6 from falling short of 0.5.
const SLACK = 1e-9;

/** The gauge's readings to keep with a report posted now. */
export function readingsAtPosting(gauge, now) {
  const valueOf = (param) => (gauge && currentOf(gauge, param, now))?.value ?? null;
  return { cfs: valueOf('flow'), heightFt: valueOf('height') };
}

const roseBy = (then, latest, amount) =>
  then !== null && latest !== null && latest > then && latest - then >= amount - SLACK;

/** Whether flow is up 25%, or height 0.5 ft, since the report was made. */
export function hasRisenSince(report, gauge) {
  // A saved reading can be older than the one that the report was stamped with.
  if (!gauge || gauge.latestAt < seenAt(report) - STALE_AFTER) return false;
  return (
    roseBy(report.cfs, gauge.latestCfs, Math.abs(report.cfs) * RISEN_FLOW_SHARE) ||
    roseBy(report.heightFt, gauge.latestHeightFt, RISEN_HEIGHT_FT)
  );
}
