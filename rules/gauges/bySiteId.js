import { remember } from '../remember.js';

/** A list's gauges as a Map, built once for all who ask. */
export const bySiteId = remember((gauges) => {
  const index = new Map();
  for (const gauge of gauges) index.set(gauge.siteId, gauge);
  return index;
});
