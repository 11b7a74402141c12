// A list of gauges is never changed in place, so whatever is worked out from one holds until the next.
import memoizeOne from 'memoize-one';

const isSameSite = (a, b) => a === b || (a.siteId === b.siteId && a.lat === b.lat && a.lon === b.lon);

const hasSameSites = ([gauges], [others]) =>
  gauges.length === others.length && gauges.every((gauge, index) => isSameSite(gauge, others[index]));

/**
 * Memoizes what follows from a list's ids and positions alone, and so outlasts new readings.
 * The outer memo spares the comparison while the list is the very same.
 */
export const memoizeBySites = (compute) => memoizeOne(memoizeOne(compute, hasSameSites));

const indexesById = memoizeBySites((gauges) => {
  const indexes = new Map();
  gauges.forEach((gauge, index) => indexes.set(gauge.siteId, index));
  return indexes;
});

export const findGauge = (gauges, siteId) => gauges[indexesById(gauges).get(siteId)] ?? null;

/** A copy in which each of `newer` takes the place of its older self, or else comes last. */
export function withNewer(gauges, newer) {
  const copy = gauges.slice();
  for (const gauge of newer) copy[indexesById(gauges).get(gauge.siteId) ?? copy.length] = gauge;
  return copy;
}
