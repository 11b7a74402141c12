// A gauge's latest flow or height, as a reading: `{t, value, caveat}`.
import { freshnessOf, headlineOf } from './condition.js';

/** The reading that a gauge shows for `param`, or null. */
export function latestOf(gauge, param) {
  const latest = {
    flow: { t: gauge.latestAt, value: gauge.latestCfs },
    height: { t: gauge.heightAt, value: gauge.latestHeightFt },
  }[param];
  if (!latest || latest.value === null) return null;
  const caveat = param === headlineOf(gauge).param ? gauge.caveat : gauge.otherCaveat;
  return { ...latest, caveat: caveat ?? null };
}

/** Whether `param` is in doubt. Flow is worked out from height, so a sudden drop in one is a drop in both. */
export const isDoubted = (gauge, param) =>
  gauge.status === 'unconfirmed' && (param === 'flow' || gauge.lead !== 'height');

/** As `latestOf`, but null if it is stale or doubted, and so says nothing about the river now. */
export function currentOf(gauge, param, now) {
  const latest = isDoubted(gauge, param) ? null : latestOf(gauge, param);
  return latest && freshnessOf(latest.t, now) === 'fresh' ? latest : null;
}
