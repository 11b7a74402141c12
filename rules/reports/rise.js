// "Wadeable" must not outlive the water that it described.
import { freshnessOf } from '../gauges/condition.js';

const RISEN_FLOW_SHARE = 0.25;
const RISEN_HEIGHT_FT = 0.5;
// Keeps 4.1 - 3.6 from falling short of 0.5.
const SLACK = 1e-9;

/** The gauge's readings to keep with a report posted now. A stale or doubted one says nothing about now. */
export function readingsAtPosting(gauge, now) {
  if (!gauge || gauge.status === 'unconfirmed') return { cfs: null, heightFt: null };
  const ifFresh = (value, readAt) => (readAt !== null && freshnessOf(readAt, now) === 'fresh' ? value : null);
  return {
    cfs: ifFresh(gauge.latestCfs, gauge.latestAt),
    heightFt: ifFresh(gauge.latestHeightFt, gauge.heightAt),
  };
}

const roseBy = (then, latest, amount) =>
  then !== null && latest !== null && latest > then && latest - then >= amount - SLACK;

/** Whether flow is up 25%, or height 0.5 ft, since the report was posted. */
export function hasRisenSince(report, gauge) {
  if (!gauge) return false;
  return (
    roseBy(report.cfs, gauge.latestCfs, Math.abs(report.cfs) * RISEN_FLOW_SHARE) ||
    roseBy(report.heightFt, gauge.latestHeightFt, RISEN_HEIGHT_FT)
  );
}
