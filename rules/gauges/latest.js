// A gauge's latest flow or height, as a reading: `{t, value}`.
import { freshnessOf } from './condition.js';

/** The reading that a gauge shows for `param`, or null. */
export function latestOf(gauge, param) {
  const latest = {
    flow: { t: gauge.latestAt, value: gauge.latestCfs },
    height: { t: gauge.heightAt, value: gauge.latestHeightFt },
  }[param];
  return latest && latest.value !== null ? latest : null;
}

/** As `latestOf`, but null if it is stale or doubted, and so says nothing about the river now. */
export function currentOf(gauge, param, now) {
  const latest = gauge.status === 'unconfirmed' ? null : latestOf(gauge, param);
  return latest && freshnessOf(latest.t, now) === 'fresh' ? latest : null;
}
