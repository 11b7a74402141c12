// A list of gauges is never changed in place, so whatever is worked out from one can be kept with it.
import { remember } from '../remember.js';

const origins = new WeakMap();
const originOf = (gauges) => origins.get(gauges) ?? gauges;

/** As `remember`, for what follows from a list's ids and places alone, and so outlasts `withNewer`. */
export function rememberAcrossReadings(compute) {
  const once = remember(compute);
  return (gauges) => once(originOf(gauges));
}

const indexesById = rememberAcrossReadings((gauges) => {
  const indexes = new Map();
  for (let index = 0; index < gauges.length; index++) indexes.set(gauges[index].siteId, index);
  return indexes;
});

export const findGauge = (gauges, siteId) => gauges[indexesById(gauges).get(siteId)] ?? null;

/** A copy in which each of `newer` takes the place of its older self, or else comes last. */
export function withNewer(gauges, newer) {
  const copy = gauges.slice();
  for (const gauge of newer) copy[indexesById(gauges).get(gauge.siteId) ?? copy.length] = gauge;
  if (copy.length === gauges.length) origins.set(copy, originOf(gauges));
  return copy;
}
